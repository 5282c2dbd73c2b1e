const lightColors = {
  background: '#F7F2E7',
  surface: '#FFFDF8',
  /** The selected segment, on `track`. */
  thumb: '#FFFDF8',
  track: '#ECE5D5',
  border: '#E4DCC9',
  /** The track of a switch that is off. */
  inactive: '#958D78',
  text: '#1D1B33',
  textMuted: '#625F73',
  primary: '#2B2A6B',
  onPrimary: '#FFFDF8',
  primaryTint: '#E7E5F3',
  gain: '#43694E',
  gainTint: '#E3EBDD',
  loss: '#A0463F',
  lossTint: '#F5E2DC',
  warning: '#7A5A14',
  warningTint: '#F4E7C6',
  backdrop: 'rgba(20, 19, 31, 0.5)',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** One for each line of a comparison, by rank. */
  seriesColors: readonly string[];
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  seriesColors: ['#2B2A6B', '#96620F', '#2A7590', '#9A5B8F', '#467855'],
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#14131F',
    surface: '#1F1E2E',
    thumb: '#45435F',
    track: '#2B2A3D',
    border: '#2F2E42',
    inactive: '#74718A',
    text: '#F3EEE2',
    textMuted: '#A7A4B8',
    primary: '#B4B2F5',
    onPrimary: '#14131F',
    primaryTint: '#2B2A4F',
    gain: '#9CC7A2',
    gainTint: '#223129',
    loss: '#E59A91',
    lossTint: '#3A2628',
    warning: '#E3C478',
    warningTint: '#352D1A',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  seriesColors: ['#B4B2F5', '#E3B766', '#7CC4DC', '#D9A3CF', '#9CC7A2'],
};

/** For content on indigo (the summary card, the tab bar), under either theme. */
export const brandTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    background: '#403F77',
    surface: '#1E1D4F',
    track: '#46457F',
    border: '#4B4A84',
    text: '#FFFDF8',
    textMuted: '#BDBBE0',
    primary: '#FFFDF8',
    onPrimary: '#2B2A6B',
    gain: '#B5D6B4',
    loss: '#F0B1A8',
  },
};

export const gradients = {
  brand: ['#33327D', '#1E1D4F'],
  shareCard: ['#FFFDF8', '#F3ECDC'],
} as const;

export const shadows = {
  card: '0 1px 2px rgba(29, 27, 51, 0.06)',
  raised: '0 6px 14px rgba(29, 27, 51, 0.18)',
} as const;

/** A foreground colour and its background tint. */
export const tones = {
  primary: {foreground: 'primary', background: 'primaryTint'},
  neutral: {foreground: 'textMuted', background: 'track'},
  gain: {foreground: 'gain', background: 'gainTint'},
  loss: {foreground: 'loss', background: 'lossTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
} as const;

export type Tone = keyof typeof tones;
