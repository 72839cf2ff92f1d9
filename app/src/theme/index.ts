export const colors = {
  page: '#F5F9FF',
  surface: '#FFFFFF',
  primary: '#2563EB',
  link: '#1D4ED8',
  tint: '#EAF2FF',
  teal: '#0F766E',
  heading: '#24406D',
  text: '#1E293B',
  muted: '#5A6A84',
  border: '#DDE5EF',
  outline: '#8090A8',
  good: '#047857',
  caution: '#B45309',
  error: '#C81E1E',
  scrim: 'rgba(15, 23, 42, 0.55)',
  glow: 'rgba(255, 255, 255, 0.08)',
} as const;
export type ColorName = keyof typeof colors;

/** An ink and the pale ground that it can be read on. */
export const tones = {
  info: { ink: colors.link, ground: colors.tint },
  good: { ink: colors.good, ground: '#E7F8F0' },
  caution: { ink: colors.caution, ground: '#FFF7E6' },
  error: { ink: colors.error, ground: '#FEF2F2' },
  neutral: { ink: colors.muted, ground: '#EEF2F7' },
  teal: { ink: colors.teal, ground: '#DFF7F3' },
  violet: { ink: '#6D28D9', ground: '#F1EBFF' },
} as const;
export type Tone = keyof typeof tones;

export const gradients = {
  deep: [colors.primary, colors.teal],
  bright: ['#4480DF', '#4FD0BA'],
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const corners = { control: 12, card: 16, sheet: 28, pill: 999 } as const;
export const sizes = { control: 48, content: 480 } as const;
export const cardShadow = '0 6px 18px rgba(96, 112, 138, 0.12)';

/** Centres content and keeps it phone-wide on a tablet. */
export const column = { width: '100%', maxWidth: sizes.content, alignSelf: 'center' } as const;

// Lines are tall because Indic vowel marks reach well above and below the letters.
export const typeScale = {
  display: { fontSize: 28, lineHeight: 42 },
  title: { fontSize: 18, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 25 },
  small: { fontSize: 14, lineHeight: 22 },
  caption: { fontSize: 12, lineHeight: 18 },
} as const;
