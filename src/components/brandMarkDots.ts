export interface BrandMarkDot {
  x: number;
  y: number;
  radius: number;
}

/** The side of the square canvas that the mark fills from top to bottom. */
export const BRAND_MARK_SIZE = 100;

const DOT_SPACING = 14.8;
const CENTER = { x: 50, y: 62.6 };

/** In dot spacings from the centre of the drop's round part. Mirrored about x = 0. */
const RIGHT_HALF: readonly (readonly [x: number, y: number])[] = [
  [0, -4],
  [0.56, -3],
  [0, -2],
  [1.14, -2],
  [0.56, -0.98],
  [1.7, -1],
  [0, 0],
  [1.02, 0],
  [2, 0],
  [0.54, 0.95],
  [1.73, 1],
  [1, 1.78],
  [0, 2],
];

/** A drop in halftone dots that grow towards its base. The app icon is rendered from these too. */
export const BRAND_MARK_DOTS: readonly BrandMarkDot[] = RIGHT_HALF.flatMap(([x, y]) =>
  (x === 0 ? [0] : [x, -x]).map((mirroredX) => ({
    x: CENTER.x + mirroredX * DOT_SPACING,
    y: CENTER.y + y * DOT_SPACING,
    radius: 5.2 + y * 0.55 + mirroredX * 0.3,
  })),
);
