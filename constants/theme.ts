export const Color = {
  text: '#1C1A17',
  textSecondary: '#5E5A53',
  background: '#FBF8F1',
  sheet: '#FFFFFF',
  divider: '#DDD8CE',
  fieldLine: '#8B867D',
  accent: '#C2371F',
  error: '#9E1F17',
  /** A pressed row, and the ground of a photo that is still loading. */
  wash: '#F0EBDF',
  scrim: 'rgba(28, 26, 23, 0.5)',
} as const;

export const Space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const Size = {
  target: 48,
  row: 56,
  button: 56,
  /** The centred column on tablets and desktop browsers. */
  column: 560,
  thinRule: 1,
  thickRule: 2,
} as const;

/** Milliseconds. All motion eases out. */
export const Duration = { short: 160, medium: 220, long: 260 } as const;
