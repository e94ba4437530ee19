import type { Page } from '@playwright/test';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { buildSession, buildVial } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { test } from '../support/fixtures';

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test('today', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await capture('today');
  await scrollDown(page, 600);
  await capture('today-middle');
  await scrollDown(page, 3000);
  await capture('today-end');

  await app.press(/^More options/);
  await capture('today-item-sheet');
  await app.press('Close');
  await app.press(/^Log all/);
  await capture('today-undo');

  await app.press(/^Saturday/, 'tab');
  await capture('today-earlier-day');
});

test('today with skincare only', async ({ app, page, capture }) => {
  const steps = ['Cleanser', 'Vitamin C serum', 'Sunscreen SPF 50'].map((name) =>
    buildStep({ id: name, name }),
  );
  await app.open({ records: { routines: [buildRoutine({ steps, startDate: '2027-01-06' })] } });
  await app.press('Cleanser', 'checkbox');
  await capture('today-skincare');
  await app.press(/^Morning routine, Yesterday/);
  await capture('routine-checklist');
  await app.press('Back');

  await page.evaluate(() => {
    stipple.fakes.notifier.setPermission('denied');
    stipple.fakes.appLifecycle.setState('active');
  });
  await app.press(/^Log all/);
  await capture('today-done-notifications-off');
});

test('today with dose warnings', async ({ app, capture }) => {
  const vial = buildVial({
    productName: 'BPC-157 and TB-500 recovery blend',
    expiry: '2027-01-09',
  });
  const step = buildStep({
    treatmentTypeId: BUILTIN_TYPES.peptide.id,
    vialId: vial.id,
    defaultDose: 0.0625,
    timeOfDay: '06:00',
  });
  await app.open({
    records: {
      vials: [vial],
      sessions: [buildSession({ vialId: vial.id, dose: 4.8, occurredAt: vial.createdAt }, vial)],
      routines: [buildRoutine({ steps: [step] })],
    },
  });
  await capture('today-dose-warning');
});

test('empty today', async ({ app, capture }) => {
  await app.open({ records: {} });
  await capture('today-empty');
});

test('reminder settings', async ({ app, page, capture }) => {
  await app.open({ records: {} });
  await app.press('Settings');
  await app.press('Calendar sync', 'switch');
  await page.getByText('Personal · On this phone').scrollIntoViewIfNeeded();
  await capture('settings-reminders');
});

test('read-only today', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await page.evaluate(() =>
    stipple.restartApp(async () => stipple.fakes.entitlement.setAccount('expired')),
  );
  await page.getByText('Logging needs a subscription').waitFor();
  await capture('today-read-only');
  await app.press(/^Log dose/);
  await capture('paywall-from-read-only');
});
