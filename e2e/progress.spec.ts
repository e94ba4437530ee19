import type { Locator, Page } from '@playwright/test';

import { DAY_MS } from '@/domain/localDate';
import { createSampleCheckIns } from '@dev/sampleData/createSamplePhotos';
import { buildSession } from '@tests/support/records';

import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import { dragFingers, getCenter } from './support/touch';

const NOW = Date.parse('2027-01-11T08:04:00Z');

async function openProgressWithPhotos(app: PreviewApp, photoCount: number): Promise<void> {
  const sessions = createSampleCheckIns({ now: NOW, dayCount: 1825, photoCount, areas: ['face'] });
  await app.open({ records: { sessions } });
  await app.openTab('Progress');
}

/** The scale and horizontal translation of each visible photo. */
function readPhotoTransforms(page: Page) {
  return page
    .getByTestId('zoomed-photo')
    .filter({ visible: true })
    .evaluateAll((photos) =>
      photos.map((photo) => {
        const { a: scale, e: translateX } = new DOMMatrix(getComputedStyle(photo).transform);
        return { scale: Number(scale.toFixed(1)), translateX: Math.round(translateX) };
      }),
    );
}

async function dragHorizontally(page: Page, target: Locator, distance: number): Promise<void> {
  const { x, y } = await getCenter(target);
  await dragFingers(page, [{ from: { x, y }, to: { x: x + distance, y } }]);
}

test.describe('the comparison', () => {
  test.beforeEach(async ({ app }) => {
    await openProgressWithPhotos(app, 2);
    await app.press('Compare');
  });

  test('dragging the slider reveals more of the earlier photo', async ({ app, page }) => {
    await app.press('Slider', 'radio');
    const handle = page.getByRole('slider', { name: 'Share of the earlier photo' });

    await dragHorizontally(page, handle, 120);

    await expect(handle).toHaveAttribute('aria-valuenow', /^8\d$/);
    expect((await getCenter(handle)).x).toBeGreaterThan(295);
  });

  test('the slider moves while zoomed, without panning the photos', async ({ app, page }) => {
    await app.press('Slider', 'radio');
    await app.press('Zoom in');
    const handle = page.getByRole('slider', { name: 'Share of the earlier photo' });

    await dragHorizontally(page, handle, -120);

    await expect(handle).toHaveAttribute('aria-valuenow', /^1\d$/);
    const expectedTransform = { scale: 2.5, translateX: 0 };
    await expect
      .poll(() => readPhotoTransforms(page))
      .toEqual([expectedTransform, expectedTransform]);
  });

  test('pinching one photo in full screen zooms both', async ({ app, page }) => {
    await app.press('Full screen');
    const { x, y } = await getCenter(page.getByRole('img', { name: /^Before photo/ }));

    await dragFingers(page, [
      { from: { x: x - 30, y }, to: { x: x - 130, y } },
      { from: { x: x + 30, y }, to: { x: x + 130, y } },
    ]);

    const [earlier, later] = await readPhotoTransforms(page);
    expect(earlier?.scale).toBeGreaterThan(2);
    expect(later).toEqual(earlier);
  });

  test('panning one zoomed photo moves both', async ({ app, page }) => {
    await app.press('Zoom in');
    await expect
      .poll(() => readPhotoTransforms(page))
      .toContainEqual({ scale: 2.5, translateX: 0 });

    await dragHorizontally(page, page.getByRole('img', { name: /^Before photo/ }), 60);

    const [earlier, later] = await readPhotoTransforms(page);
    expect(earlier?.translateX).toBeGreaterThan(30);
    expect(later).toEqual(earlier);
  });
});

test('a timeline of 2,000 photos mounts only the visible thumbnails', async ({ app, page }) => {
  await openProgressWithPhotos(app, 2000);
  await app.press('All 2000 photos');
  const timeline = page.getByTestId('photo-timeline');
  const thumbnails = timeline.locator('img');
  await expect(thumbnails.first()).toBeVisible();
  expect(await thumbnails.count()).toBeLessThan(40);

  await timeline.hover();
  await page.mouse.wheel(0, 50_000);

  await expect(timeline.getByRole('button', { name: /202[45]$/ }).first()).toBeAttached();
  expect(await thumbnails.count()).toBeLessThan(40);
});

test('swiping right in the viewer shows the earlier photo', async ({ app, page }) => {
  await openProgressWithPhotos(app, 2);
  await app.press('All 2 photos');
  await app.press(/^Check-in photo/);

  await dragHorizontally(page, page.getByRole('img', { name: /^Check-in photo/ }), 150);

  await expect(page.getByRole('img', { name: /^Before photo/ })).toBeVisible();
});

test('dragging across a chart reads the value under the finger', async ({ app, page }) => {
  const sessions = [2.5, 5, 7.5].map((dose, index) =>
    buildSession({ id: `dose-${dose}`, dose, occurredAt: NOW - (2 - index) * 28 * DAY_MS }),
  );
  await app.open({ records: { sessions } });
  await app.openTab('Progress');
  const chart = page.getByRole('slider', { name: /^Dose of/ });
  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  await dragHorizontally(page, chart, -110);

  await expect(chart).toHaveAttribute('aria-valuetext', '2.5 mg, 16 Nov 2026');
});
