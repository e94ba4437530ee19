import fc from 'fast-check';

import { clampTranslation, scaleAboutPosition, toContentPosition } from './zoomTransform';

const VIEWPORT = { width: 300, height: 400 };
const CONTENT = { width: 400, height: 400 };

test('a viewport position maps into content that the viewport crops', () => {
  const transform = { scale: 1, translateX: 0, translateY: 0 };
  expect(toContentPosition({ x: 50, y: 100 }, transform, VIEWPORT, CONTENT)).toEqual({
    x: 0.25,
    y: 0.25,
  });
});

test('a viewport position maps into zoomed and panned content', () => {
  const transform = { scale: 2, translateX: 100, translateY: -200 };
  expect(toContentPosition({ x: 50, y: 200 }, transform, VIEWPORT, CONTENT)).toEqual({
    x: 0.25,
    y: 0.75,
  });
});

test('scaling keeps the content under the focal position', () => {
  const scale = fc.double({ min: 1, max: 8, noNaN: true });
  const offset = fc.integer({ min: -500, max: 500 });
  const transforms = fc.record({ scale, translateX: offset, translateY: offset });
  const positions = fc.record({ x: fc.nat(300), y: fc.nat(400) });
  fc.assert(
    fc.property(transforms, scale, positions, (transform, nextScale, focus) => {
      const scaled = scaleAboutPosition(transform, nextScale, focus, VIEWPORT);
      const expected = toContentPosition(focus, transform, VIEWPORT, CONTENT);
      const actual = toContentPosition(focus, scaled, VIEWPORT, CONTENT);
      expect(actual.x).toBeCloseTo(expected.x, 9);
      expect(actual.y).toBeCloseTo(expected.y, 9);
    }),
    { seed: 1 },
  );
});

test('a pan stops at the edges of the content', () => {
  const transform = { scale: 2, translateX: 900, translateY: -900 };
  expect(clampTranslation(transform, VIEWPORT, CONTENT)).toEqual({
    scale: 2,
    translateX: 250,
    translateY: -200,
  });
});

test('content at scale 1 is centred', () => {
  const transform = { scale: 1, translateX: 30, translateY: 0 };
  expect(clampTranslation(transform, VIEWPORT, CONTENT).translateX).toBe(0);
});
