import type { Position } from '@/domain/zoomTransform';

import { expect, test } from './support/fixtures';
import { MapCanvas, openPickMode } from './support/MapCanvas';
import type { PreviewApp } from './support/PreviewApp';

const FOREHEAD = { x: 0.55, y: 0.28 };

async function startPicking(app: PreviewApp, treatmentName = 'Muscle relaxant') {
  await app.open({ records: {} });
  await openPickMode(app, treatmentName);
  await expect(app.page.getByText('No points yet')).toBeVisible();
  return new MapCanvas(app.page);
}

/** Saves the session and compares its stored coordinates, to within 0.005. */
async function expectStoredPositions(app: PreviewApp, expectedPositions: Position[]) {
  await app.press('Done');
  await app.press('Save session');
  await expect
    .poll(async () => (await app.readStoredRecords()).sessions[0]?.points)
    .toMatchObject(
      expectedPositions.map(({ x, y }) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) })),
    );
}

for (const viewport of [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
]) {
  test.describe(`${viewport.width} pixels wide`, () => {
    test.use({ viewport });

    test('a point lands under the finger', async ({ app }) => {
      const canvas = await startPicking(app);
      await canvas.tapPosition({ x: 0.3, y: 0.45 });

      await expectStoredPositions(app, [{ x: 0.3, y: 0.45 }]);
    });

    test('a point lands under the finger after a pinch and a pan', async ({ app }) => {
      const canvas = await startPicking(app);
      await canvas.pinchOpen(FOREHEAD);
      await canvas.dragFinger({ x: 0.58, y: 0.3 }, { x: 0.52, y: 0.34 });
      await canvas.tapPosition({ x: 0.62, y: 0.24 });

      await expectStoredPositions(app, [{ x: 0.62, y: 0.24 }]);
    });

    test('a point follows a drag while zoomed', async ({ app }) => {
      const canvas = await startPicking(app);
      await canvas.tapPosition(FOREHEAD, 2);
      await canvas.tapPosition({ x: 0.6, y: 0.25 });
      await canvas.dragFinger({ x: 0.6, y: 0.25 }, { x: 0.48, y: 0.33 });

      await expectStoredPositions(app, [{ x: 0.48, y: 0.33 }]);
    });
  });
}

test('a point lands under the finger on the torso crop', async ({ app }) => {
  const canvas = await startPicking(app, 'GLP-1');
  await canvas.tapPosition({ x: 0.47, y: 0.45 });

  await expectStoredPositions(app, [{ x: 0.47, y: 0.45 }]);
});

test('a double tap zooms to three times the size', async ({ app }) => {
  const canvas = await startPicking(app);
  const side = await canvas.measureSide();
  await canvas.tapPosition(FOREHEAD, 2);

  expect((await canvas.measureSide()) / side).toBeCloseTo(3);
});

test('a double tap drops no point', async ({ app, page }) => {
  const canvas = await startPicking(app);
  await canvas.tapPosition(FOREHEAD, 2);

  await expect(page.getByText('No points yet')).toBeVisible();
});

test('a pinch zooms in', async ({ app }) => {
  const canvas = await startPicking(app);
  const side = await canvas.measureSide();
  await canvas.pinchOpen(FOREHEAD);

  expect((await canvas.measureSide()) / side).toBeGreaterThan(1.5);
});

test('a pinch keeps the position between the fingers in place', async ({ app }) => {
  const canvas = await startPicking(app);
  const { x, y } = await canvas.locatePosition(FOREHEAD);
  await canvas.pinchOpen(FOREHEAD);

  const position = await canvas.locatePosition(FOREHEAD);
  expect(Math.hypot(position.x - x, position.y - y)).toBeLessThan(10);
});

test('a drag beside the points pans a zoomed map', async ({ app }) => {
  const canvas = await startPicking(app);
  await canvas.tapPosition(FOREHEAD, 2);
  const { x } = await canvas.locatePosition(FOREHEAD);
  await canvas.dragFinger(FOREHEAD, { ...FOREHEAD, x: 0.47 });

  expect((await canvas.locatePosition(FOREHEAD)).x).toBeLessThan(x - 50);
});

test('dragging a point does not pan the map', async ({ app }) => {
  const canvas = await startPicking(app);
  await canvas.tapPosition(FOREHEAD, 2);
  await canvas.tapPosition(FOREHEAD);
  const expectedPosition = await canvas.locatePosition(FOREHEAD);
  await canvas.dragFinger(FOREHEAD, { ...FOREHEAD, x: 0.47 });

  expect(await canvas.locatePosition(FOREHEAD)).toEqual(expectedPosition);
});
