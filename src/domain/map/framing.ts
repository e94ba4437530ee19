import { SITE_VIEWS, type SitePosition, type SiteView } from '../records/sitePoint';
import {
  clamp,
  IDENTITY_TRANSFORM,
  toContentPosition,
  type Size,
  type ZoomTransform,
} from '../zoomTransform';

import { CANVAS_SIZE, DIAGRAMS } from './diagrams';

/** A part of the canvas, in normalized coordinates. */
export interface Frame extends Size {
  x: number;
  y: number;
}

export const FULL_FRAME: Frame = { x: 0, y: 0, width: 1, height: 1 };

/** From the shoulders to the knees, where most body injections are. */
const TORSO = { top: 0.16, bottom: 0.72 };
const HEAD = { top: 0.02, bottom: 0.84 };

export function toViewBox({ x, y, width, height }: Frame): string {
  return [x, y, width, height].map((value) => value * CANVAS_SIZE).join(' ');
}

export function listUsedViews(positions: readonly SitePosition[]): SiteView[] {
  return SITE_VIEWS.filter((view) => positions.some((position) => position.view === view));
}

/** The side of the largest square canvas whose figure fits the viewport, in pixels. */
export function getCanvasSide(view: SiteView, { width, height }: Size): number {
  return Math.min(height, width / DIAGRAMS[view].figureWidth);
}

function areAllBetween(positions: readonly SitePosition[], { top, bottom }: typeof TORSO) {
  return positions.every(({ y }) => y > top && y < bottom);
}

/** A body view starts on the torso, unless that would hide one of `positions`. */
export function shouldStartOnTorso(view: SiteView, positions: readonly SitePosition[]): boolean {
  return view !== 'face' && areAllBetween(positions, TORSO);
}

export function getInitialTransform(
  view: SiteView,
  positions: readonly SitePosition[],
  canvasSide: number,
): ZoomTransform {
  if (!shouldStartOnTorso(view, positions)) return IDENTITY_TRANSFORM;
  const scale = 1 / (TORSO.bottom - TORSO.top);
  const centerY = (TORSO.top + TORSO.bottom) / 2;
  return { scale, translateX: 0, translateY: (0.5 - centerY) * canvasSide * scale };
}

/** A square frame around the head, the torso or, if `positions` need it, the whole canvas. */
export function getOverviewFrame(view: SiteView, positions: readonly SitePosition[]): Frame {
  const range = view === 'face' ? HEAD : TORSO;
  if (!areAllBetween(positions, range)) return FULL_FRAME;
  const side = range.bottom - range.top;
  return { x: 0.5 - side / 2, y: range.top, width: side, height: side };
}

/** A frame of `size` on the midline, enlarged until it contains `positions`. */
export function getCloseFrame(positions: readonly SitePosition[], size: Size): Frame {
  const top = Math.min(...positions.map(({ y }) => y));
  const bottom = Math.max(...positions.map(({ y }) => y));
  const maxOffsetX = Math.max(...positions.map(({ x }) => Math.abs(x - 0.5)));
  const margin = 0.05;
  const scale = Math.max(
    1,
    (bottom - top + 2 * margin) / size.height,
    (2 * (maxOffsetX + margin)) / size.width,
  );
  const width = size.width * scale;
  const height = size.height * scale;
  const y = clamp((top + bottom - height) / 2, 0, Math.max(0, 1 - height));
  return { x: 0.5 - width / 2, y, width, height };
}

/** The part of the canvas in the viewport, extended by `margin` pixels on every side. */
export function getVisibleFrame(
  transform: ZoomTransform,
  viewportSize: Size,
  canvasSide: number,
  margin: number,
): Frame {
  const canvasSize = { width: canvasSide, height: canvasSide };
  const origin = toContentPosition({ x: -margin, y: -margin }, transform, viewportSize, canvasSize);
  const pixelsPerCanvas = canvasSide * transform.scale;
  return {
    ...origin,
    width: (viewportSize.width + 2 * margin) / pixelsPerCanvas,
    height: (viewportSize.height + 2 * margin) / pixelsPerCanvas,
  };
}
