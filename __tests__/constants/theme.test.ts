import {cross} from 'd3-array';
import {
  brandTheme,
  darkTheme,
  gradients,
  lightTheme,
  tones,
} from '@constants/theme';

/** WCAG 2 level AA for body text. */
const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Each colour of a pair is a name in `colors` or a literal. */
function findLowContrastPairs({colors}, pairs) {
  return pairs
    .map(pair => ({
      pair,
      ratio: calculateContrastRatio(
        ...pair.map(color => colors[color] ?? color),
      ),
    }))
    .filter(({ratio}) => Number.isNaN(ratio) || ratio < MIN_CONTRAST_RATIO);
}

const TEXT_COLORS = ['text', 'textMuted', 'primary', 'gain', 'loss'];

test('the contrast formula gives the reference ratio of #767676 on white', () => {
  expect(calculateContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_themeName, theme) => {
  test.each(
    Object.entries({
      'pages and cards': cross(
        [...TEXT_COLORS, 'warning'],
        ['background', 'surface'],
      ),
      'badges, banners and tinted buttons': Object.values(tones).map(tone => [
        tone.foreground,
        tone.background,
      ]),
      'banner actions': Object.values(tones).map(tone => [
        'primary',
        tone.background,
      ]),
      'filled buttons': cross(['onPrimary'], ['primary', 'loss']),
      'the selected segment': [['text', 'thumb']],
      snackbars: cross(['background'], ['text', 'loss']),
      'rank badges': cross(['onPrimary'], theme.seriesColors),
    }),
  )('has a text contrast of at least 4.5 on %s', (_usage, pairs) => {
    expect(findLowContrastPairs(theme, pairs)).toEqual([]);
  });
});

describe('the brand theme', () => {
  test.each(
    Object.entries({
      'both ends of the gradient': cross(TEXT_COLORS, gradients.brand),
      'the tab bar and chips': cross(
        ['text', 'textMuted'],
        ['surface', 'background'],
      ),
      'filled buttons': [['onPrimary', 'primary']],
    }),
  )('has a text contrast of at least 4.5 on %s', (_usage, pairs) => {
    expect(findLowContrastPairs(brandTheme, pairs)).toEqual([]);
  });
});

test('the share card has a text contrast of at least 4.5', () => {
  expect(
    findLowContrastPairs(lightTheme, cross(TEXT_COLORS, gradients.shareCard)),
  ).toEqual([]);
});
