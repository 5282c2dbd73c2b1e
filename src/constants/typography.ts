import type {TextStyle} from 'react-native';

/** Each name is both the font's file name (Android) and its PostScript name (iOS). */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  serif: 'SourceSerif4-Semibold',
} as const;

export type FontWeight = Exclude<keyof typeof fontFamilies, 'serif'>;

export const textVariants = {
  figure: {fontFamily: fontFamilies.serif, fontSize: 44, lineHeight: 52},
  title: {fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 40},
  cardFigure: {fontFamily: fontFamilies.serif, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: fontFamilies.serif, fontSize: 20, lineHeight: 26},
  body: {fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22},
  small: {fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Limits of the system's text size setting. */
export const maxFontScales = {
  text: 2,
  /** Text that is large already, or whose container cannot grow. */
  constrained: 1.3,
} as const;
