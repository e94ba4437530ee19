import type { Locator, Page } from '@playwright/test';

import type { Position } from '@/domain/zoomTransform';

/** Longer than both the double-tap interval and the zoom animation. */
export const SETTLE_MS = 450;
const MOVE_STEP_COUNT = 12;

/** Waits until `target` is visible and has stopped moving. */
export async function getCenter(target: Locator): Promise<Position> {
  await target.scrollIntoViewIfNeeded();
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Moves one finger along each of `paths` at the same time, in page pixels. */
export async function dragFingers(
  page: Page,
  paths: readonly { from: Position; to: Position }[],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.waitForTimeout(SETTLE_MS);
}
