import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  serif: 'InstrumentSerif_400Regular',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const MAX_FONT_SCALE = 2;

const { serif, regular, medium, semibold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: serif, fontSize: 56, lineHeight: 58, letterSpacing: -1.2 },
  screenTitle: { fontFamily: serif, fontSize: 36, lineHeight: 42, letterSpacing: -0.7 },
  cardTitle: { fontFamily: serif, fontSize: 28, lineHeight: 32, letterSpacing: -0.4 },
  sectionTitle: { fontFamily: serif, fontSize: 22, lineHeight: 26, letterSpacing: -0.2 },
  overline: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  figure: { fontFamily: semibold, fontSize: 32, lineHeight: 40, fontVariant: ['tabular-nums'] },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Text that is already large grows less than body text, as in the phones' own type scales. */
export const MAX_VARIANT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  screenTitle: 1.4,
  cardTitle: 1.4,
  sectionTitle: 1.6,
  figure: 1.5,
};
