export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = {
  input: 12,
  button: 16,
  card: 20,
  sheet: 24,
  full: 999,
} as const;

export const SCREEN_MARGIN = spacing.lg;
export const SURFACE_SPACING = spacing.md;
export const MIN_TOUCH_SIZE = 44;

export const durationsMs = {short: 180, medium: 240, long: 600} as const;
