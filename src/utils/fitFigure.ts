import {textVariants} from '@constants/typography';

/** The width of a digit of the serif font, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.53;

/**
 * The font size at which `characterCount` characters fit in `width` (0 when not yet measured).
 * `adjustsFontSizeToFit` supports neither a text input nor nested font sizes.
 */
export function fitFigureFontSize(
  characterCount: number,
  width: number,
): number {
  const {fontSize} = textVariants.figure;
  return width === 0
    ? fontSize
    : Math.min(
        fontSize,
        Math.floor(width / (characterCount * DIGIT_WIDTH_RATIO)),
      );
}
