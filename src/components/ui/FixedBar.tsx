import { createContext, use, type ReactNode } from 'react';

import { MAX_FONT_SCALE } from '@/theme/typography';

const MAX_BAR_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size of a header or footer, which would otherwise cover the scrollable area. */
export function FixedBar({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}
