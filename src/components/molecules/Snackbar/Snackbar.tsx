import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AlertText} from '@components/atoms/AlertText';
import {TextButton} from '@components/atoms/TextButton';
import {durationsMs, radius, SCREEN_MARGIN, spacing} from '@constants/layout';
import {shadows} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';
import type {Action} from '@interfaces/action';

/** Clears both the tab bar and a page's footer. */
const BOTTOM_OFFSET = 88;

interface SnackbarProps {
  text: string;
  isError?: boolean;
  action?: Action;
}

export function Snackbar({text, isError, action}: SnackbarProps): ReactElement {
  const {colors} = useTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.short)}
      style={[
        styles.snackbar,
        {bottom, backgroundColor: isError ? colors.loss : colors.text},
        !action && styles.passive,
      ]}>
      <AlertText
        variant="small"
        weight="medium"
        color="background"
        style={styles.text}>
        {text}
      </AlertText>
      {action && <TextButton {...action} color="background" />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    boxShadow: shadows.raised,
  },
  passive: {pointerEvents: 'none'},
  text: {flex: 1, paddingVertical: 14},
});
