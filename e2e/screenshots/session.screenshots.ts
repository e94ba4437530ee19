import { test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

async function openTreatmentChoice(app: PreviewApp) {
  await app.open({ sample: 'sixMonths' });
  await app.openTab('Log');
  await app.press('New session');
}

test('new session with a vial', async ({ app, page, capture }) => {
  await openTreatmentChoice(app);
  await capture('session-choice');
  await app.press(/^Tirzepatide/);
  await capture('session-form');
  await app.press(/^Vial/);
  await capture('session-vial-picker');
  await app.press(/^Tirzepatide/, 'radio');
  await app.typeText('Dose', '5,000');
  await capture('session-form-error');
  await app.typeText('Dose', '25');
  await app.press('Save session');
  await capture('session-warning');
  await app.press('Go back');
  await app.press('Photos, clinic and notes');
  await page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded();
  await capture('session-form-details');
  await app.press('Close');
  await capture('session-discard');
});

test('new session without a vial', async ({ app, capture }) => {
  await openTreatmentChoice(app);
  await app.press('Microneedling', 'radio');
  await capture('session-form-microneedling');
});

test('session detail', async ({ app, page, capture }) => {
  await app.open({ sample: 'sixMonths' });
  await app.openTab('Log');
  await page.getByRole('searchbox').fill('Tirzepatide');
  await app.page
    .getByRole('button', { name: /^Tirzepatide, 5 mg/ })
    .first()
    .click();
  await capture('session-detail');
  await page.getByRole('button', { name: 'Delete session' }).scrollIntoViewIfNeeded();
  await capture('session-detail-end');
  await app.press('Delete session');
  await capture('session-delete');
});

test('session pickers', async ({ app, capture }) => {
  await app.open({ records: {} });
  await app.openTab('Log');
  await app.press('New session');
  await capture('session-choice-first');
  await app.press('Topical', 'radio');
  await app.press(/^Treatment,/);
  await capture('session-treatment-picker');
  await app.press('Close');
  await app.press(/^Product,/);
  await capture('session-product-picker-empty');
  await app.press('Close');
  await app.press(/^Area,/);
  await capture('session-area-picker');
  await app.press('Close');
  await app.press(/^Date and time/);
  await capture('session-date-picker');
  await app.press('Close');
  await app.press('Photos, clinic and notes');
  await app.press('Add another side effect');
  await capture('session-side-effect');
});

test('failed save', async ({ app, page, capture }) => {
  await openTreatmentChoice(app);
  await app.press(/^Tirzepatide/);
  await page.evaluate(() => stipple.fakes.storage.setFailure('write'));
  await app.press('Save session');
  await capture('session-save-failed');
});
