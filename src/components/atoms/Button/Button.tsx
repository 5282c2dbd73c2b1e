import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {IconName} from '@constants/icons';
import {radius, spacing} from '@constants/layout';
import {tones} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';
import type {Action} from '@interfaces/action';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';

const VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: tones.primary,
  success: tones.gain,
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = isDisabled
    ? tones.neutral
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <Typography
        isFitted
        weight="semibold"
        color={foreground}
        style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
  },
  label: {flexShrink: 1},
});
