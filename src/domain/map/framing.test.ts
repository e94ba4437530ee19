import { LEFT_THIGH } from '@tests/support/sitePointFixtures';

import { getCloseFrame, getInitialTransform, getVisibleFrame } from './framing';

const VIEWPORT = { width: 400, height: 400 };

test('a body view starts on the torso', () => {
  const frame = getVisibleFrame(
    getInitialTransform('body_front', [LEFT_THIGH], 400),
    VIEWPORT,
    400,
    0,
  );
  expect(frame.y).toBeCloseTo(0.16);
  expect(frame.height).toBeCloseTo(0.56);
});

test('a body view starts unzoomed when a point is outside the torso', () => {
  expect(getInitialTransform('body_front', [{ ...LEFT_THIGH, y: 0.8 }], 400).scale).toBe(1);
});

test('a close frame grows to contain distant points', () => {
  const frame = getCloseFrame([{ ...LEFT_THIGH, y: 0.2 }, LEFT_THIGH], { width: 0.3, height: 0.3 });
  expect(frame.y).toBeCloseTo(0.15);
  expect(frame.height).toBeCloseTo(0.5);
});
