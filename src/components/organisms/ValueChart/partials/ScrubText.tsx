import type {ReactElement} from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import {fontFamilies, maxFontScales, textVariants} from '@constants/typography';
import {useTheme} from '@context/ThemeContext';
import type {ScrubPoint} from '@domain/scrubData';
import type {Scrub} from '../useScrub';

// Unlike Text, a TextInput has its text in a native property, which the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface ScrubTextProps {
  scrub: Scrub;
  /** A worklet. */
  formatPoint: (point: ScrubPoint) => string;
  isMuted?: boolean;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

export function ScrubText({
  scrub: {point, lastPoint},
  formatPoint,
  isMuted,
  style,
  testID,
}: ScrubTextProps): ReactElement {
  const {colors} = useTheme();
  const animatedProps = useAnimatedProps(() => {
    const text = formatPoint(point.get());
    return {text, defaultValue: text};
  });
  return (
    <AnimatedTextInput
      readOnly
      tabIndex={-1}
      testID={testID}
      defaultValue={formatPoint(lastPoint)}
      animatedProps={animatedProps}
      maxFontSizeMultiplier={maxFontScales.constrained}
      style={[
        styles.text,
        isMuted && styles.muted,
        {color: isMuted ? colors.textMuted : colors.text},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: textVariants.small.lineHeight,
    padding: 0,
    fontFamily: fontFamilies.semibold,
    fontSize: textVariants.small.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  muted: {fontFamily: fontFamilies.regular},
});
