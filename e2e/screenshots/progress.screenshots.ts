import type { Page } from '@playwright/test';

import { buildPhoto } from '@tests/support/photoFixtures';
import { buildSession, NOW } from '@tests/support/records';

import { test } from '../support/fixtures';

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.parentElement?.parentElement?.scrollIntoView());
}

test('progress tab', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await app.openTab('Progress');
  await app.press('Face', 'radio');
  await capture('progress');
  await app.press('6M', 'radio');
  await scrollToHeading(page, 'Trends');
  await capture('progress-dose');
  await scrollToHeading(page, 'Measurements');
  await capture('progress-measurements');
  await scrollToHeading(page, 'Adherence');
  await capture('progress-adherence');
  await app.press('All values');
  await capture('progress-values');
  await app.press('Add value');
  await capture('progress-weight-editor');
  await app.press('Other', 'radio');
  await app.press('Save value');
  await capture('progress-value-editor');
});

test('charts with five years of values', async ({ app, page, capture }) => {
  await app.open({ sample: 'fiveYears' });
  await app.openTab('Progress');
  await app.press('All', 'radio');
  await scrollToHeading(page, 'Trends');
  await capture('progress-five-years-dose');
  await scrollToHeading(page, 'Sessions per week');
  await capture('progress-five-years-weeks');
});

test('charts with one value', async ({ app, page, capture }) => {
  const session = buildSession({
    dose: 2.5,
    substance: 'Tirzepatide',
    photos: [buildPhoto('first')],
  });
  const measurement = { id: 'weight', kind: 'weight', value: 84.2, unit: 'kg' } as const;
  const times = { measuredAt: NOW, utcOffsetMinutes: 0, updatedAt: NOW };
  await app.open({
    records: { sessions: [session], measurements: [{ ...measurement, ...times }] },
  });
  await app.openTab('Progress');
  await capture('progress-one-photo');
  await scrollToHeading(page, 'Dose over time');
  await capture('progress-one-value');
});

test('empty progress tab', async ({ app, page, capture }) => {
  await app.open({ records: {} });
  await app.openTab('Progress');
  await capture('progress-empty');
  await scrollToHeading(page, 'Dose over time');
  await capture('progress-empty-charts');
});

test('timeline and comparison', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await app.openTab('Progress');
  await app.press('Face', 'radio');
  await app.press('Compare');
  await capture('photos-side-by-side');
  await app.press('Full screen');
  await app.press('Zoom in');
  await capture('photos-full-screen');
  await app.press('Close');
  await app.press('Slider', 'radio');
  await capture('photos-slider');
  await app.press('Choose other photos');
  await capture('photos-timeline-selection');
  await app.press('Cancel');
  await page
    .getByRole('button', { name: /^Check-in photo/ })
    .first()
    .click();
  await capture('photos-viewer');
  await app.press('Edit photo');
  await capture('photos-details');
});

test('check-in', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await app.openTab('Progress');
  await app.press('Face', 'radio');
  await app.press('Add to progress');
  await app.press('Photo check-in');
  await app.press('Add photo');
  await capture('check-in-add-photo');
  await app.press('Take photo');
  await capture('camera-permission');
  await app.press('Continue');
  await app.press('Timer, off');
  await capture('camera');
  await app.press('Shutter');
  await capture('camera-countdown');
  await app.press('Use photo');
  await capture('check-in');
  await page.evaluate(() => stipple.fakes.camera.setPermission('denied'));
  await app.press('Add photo');
  await capture('camera-denied');
});
