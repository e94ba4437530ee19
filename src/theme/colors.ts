export const LIGHT_COLORS = {
  background: '#FCFDFF',
  backgroundGradientEnd: '#EAF2FB',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F6FD',
  border: '#E5EAF1',
  inputBorder: '#7C8696',
  text: '#080A0F',
  secondaryText: '#5D6673',
  primary: '#080A0F',
  onPrimary: '#FFFFFF',
  /** For fills and borders. Accent text uses `onAccentContainer`. */
  accent: '#0B6AEB',
  onAccent: '#FFFFFF',
  destructive: '#C23636',
  accentContainer: '#EAF4FF',
  onAccentContainer: '#075FD1',
  successContainer: '#E9F8F2',
  onSuccessContainer: '#0F6B4D',
  warningContainer: '#FFF7E6',
  onWarningContainer: '#7A540E',
  errorContainer: '#FFF0F0',
  onErrorContainer: '#9A2828',
  pointRed: '#C23636',
  pointAmber: '#B87A0E',
  pointGrey: '#7C8696',
  diagramLine: '#7A92B3',
  diagramDetail: '#B4C5DD',
  diagramFill: '#FFFFFF',
  diagramShade: '#E1EBF9',
  syringeLiquid: '#96C1FC',
  scrim: 'rgba(7, 12, 22, 0.5)',
  photoBackground: '#000000',
  photoScrim: 'rgba(8, 10, 15, 0.72)',
  onPhoto: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#070C16',
  backgroundGradientEnd: '#0B1322',
  surface: '#131C2E',
  surfaceVariant: '#0E1626',
  border: '#25314A',
  inputBorder: '#6B7890',
  text: '#F4F7FC',
  secondaryText: '#A3AEC0',
  primary: '#F4F7FC',
  onPrimary: '#080A0F',
  accentContainer: '#12284A',
  onAccentContainer: '#8DBBFF',
  successContainer: '#0F2E27',
  onSuccessContainer: '#7FD3B5',
  warningContainer: '#33280F',
  onWarningContainer: '#E8C06A',
  errorContainer: '#3A1719',
  onErrorContainer: '#F0918F',
  pointRed: '#F26B6B',
  pointAmber: '#E8B04A',
  pointGrey: '#8794AA',
  diagramLine: '#8499B8',
  diagramDetail: '#465A7C',
  diagramFill: '#182338',
  diagramShade: '#24334F',
  syringeLiquid: '#265596',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export const HIGHLIGHT_COLORS = {
  gradientStart: '#0E1A30',
  gradientEnd: '#070C16',
  glow: '#147CFF',
};

/** Each tone is a background with the text colour that is legible on it. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'secondaryText' },
  accent: { background: 'accentContainer', foreground: 'onAccentContainer' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type Tone = keyof typeof TONES;
