import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '@constants/icons';
import {radius, spacing} from '@constants/layout';
import {tones, type Tone} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';
import {Icon} from '../Icon';
import {Typography} from '../Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isLarge,
}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.large,
        {backgroundColor: colors[background]},
      ]}>
      {icon && <Icon name={icon} color={foreground} size={10} />}
      <Typography
        isFitted
        variant={isLarge ? 'small' : 'caption'}
        weight="semibold"
        color={foreground}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
  large: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
});
