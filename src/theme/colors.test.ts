import { DARK_COLORS, LIGHT_COLORS, TONES, type ColorName } from './colors';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS: ColorName[] = [
  'background',
  'backgroundGradientEnd',
  'surface',
  'surfaceVariant',
  'accentContainer',
];
const FOREGROUNDS: ColorName[] = ['text', 'secondaryText', 'onAccentContainer', 'onErrorContainer'];
const TEXT_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...BACKGROUNDS.flatMap((background) =>
    FOREGROUNDS.map((foreground) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onAccent', background: 'destructive' },
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text colour of the %s theme has a contrast of at least 4.5', (_scheme, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ({ foreground, background }) => calculateContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
