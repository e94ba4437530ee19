export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

/** `control` makes a pill of one line of text, and a rounded rectangle of several. */
export const RADIUS = {
  input: 14,
  tile: 14,
  banner: 18,
  card: 24,
  control: 28,
  sheet: 30,
  pill: 999,
} as const;

export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
/** The height of buttons and inputs. */
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 66;

export const SHADOWS = {
  card: '0 6px 16px rgba(10, 26, 47, 0.09)',
  floating: '0 10px 24px rgba(10, 26, 47, 0.14)',
} as const;
