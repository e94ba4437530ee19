import { useWindowDimensions } from 'react-native';

/** Above this text size, text that normally shares a line is stacked. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.4;

/** The window's width divided by the text size, so one breakpoint serves small phones and large text. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_SINGLE_LINE_FONT_SCALE;
}
