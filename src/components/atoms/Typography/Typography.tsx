import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';
import type {ColorName} from '@constants/theme';
import {
  fontFamilies,
  maxFontScales,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '@constants/typography';
import {useTheme} from '@context/ThemeContext';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Tabular digits. For figures only, since they widen hyphens in prose. */
  isNumeric?: boolean;
  /** Keeps the text on one line by shrinking it. */
  isFitted?: boolean;
}

const FITTED_PROPS: TextProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: maxFontScales.constrained,
};

export function Typography({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isNumeric,
  isFitted,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.text}
      {...(isFitted && FITTED_PROPS)}
      {...textProps}
      style={[
        textVariants[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fontFamilies[weight]},
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: {fontVariant: ['tabular-nums']},
});
