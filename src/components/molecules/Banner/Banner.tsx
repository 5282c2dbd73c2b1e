import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AlertText} from '@components/atoms/AlertText';
import {Icon} from '@components/atoms/Icon';
import {TextButton} from '@components/atoms/TextButton';
import type {IconName} from '@constants/icons';
import {MIN_TOUCH_SIZE, radius, spacing} from '@constants/layout';
import {tones, type Tone} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';
import type {Action} from '@interfaces/action';

interface BannerProps {
  text: string;
  tone: Tone;
  icon: IconName;
  action?: Action;
}

export function Banner({text, tone, icon, action}: BannerProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color={foreground} size={14} />
      <AlertText
        variant="small"
        weight="medium"
        color={foreground}
        style={styles.text}>
        {text}
      </AlertText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  text: {flex: 1, paddingVertical: spacing.sm},
});
