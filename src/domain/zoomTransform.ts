// These functions are worklets. The Babel plugin does not hoist worklets: define before use.

export interface Size {
  width: number;
  height: number;
}

export interface Position {
  x: number;
  y: number;
}

/** Scales the content about the viewport's centre, then translates it in viewport pixels. */
export interface ZoomTransform {
  scale: number;
  translateX: number;
  translateY: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, translateX: 0, translateY: 0 };

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Limits the translation so that no edge of the centred content moves into the viewport. */
export function clampTranslation(
  { scale, translateX, translateY }: ZoomTransform,
  viewportSize: Size,
  contentSize: Size,
): ZoomTransform {
  'worklet';
  if (scale <= 1) return IDENTITY_TRANSFORM;
  const maxX = Math.max(0, (contentSize.width * scale - viewportSize.width) / 2);
  const maxY = Math.max(0, (contentSize.height * scale - viewportSize.height) / 2);
  return {
    scale,
    translateX: clamp(translateX, -maxX, maxX),
    translateY: clamp(translateY, -maxY, maxY),
  };
}

/** Changes the scale while the content under `focalPosition` stays there. */
export function scaleAboutPosition(
  transform: ZoomTransform,
  scale: number,
  focalPosition: Position,
  viewportSize: Size,
): ZoomTransform {
  'worklet';
  const ratio = scale / transform.scale;
  const focalX = focalPosition.x - viewportSize.width / 2;
  const focalY = focalPosition.y - viewportSize.height / 2;
  return {
    scale,
    translateX: focalX - (focalX - transform.translateX) * ratio,
    translateY: focalY - (focalY - transform.translateY) * ratio,
  };
}

/** Converts viewport pixels to content coordinates, in which the content spans 0 to 1. */
export function toContentPosition(
  viewportPosition: Position,
  { scale, translateX, translateY }: ZoomTransform,
  viewportSize: Size,
  contentSize: Size,
): Position {
  'worklet';
  const offsetX = viewportPosition.x - viewportSize.width / 2 - translateX;
  const offsetY = viewportPosition.y - viewportSize.height / 2 - translateY;
  return {
    x: 0.5 + offsetX / (scale * contentSize.width),
    y: 0.5 + offsetY / (scale * contentSize.height),
  };
}
