import type { Page } from '@playwright/test';
import { buildSession, buildVial } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';
import { BLEND_CONTENTS } from '@tests/support/vialFixtures';

import { DAY_MS } from '@/domain/localDate';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';

import { test } from '../support/fixtures';

const UNMIXED = { diluentMl: undefined, reconstitutedAt: undefined };

function buildNamedVial(name: string, overrides: Parameters<typeof buildVial>[0]) {
  return buildVial({ id: name, productName: name, substance: name, ...overrides });
}

const peptide = buildVial({ vendor: 'Northfield Labs', batch: 'B2612', discardAfterDays: 28 });
const oil = buildNamedVial('Testosterone cypionate', {
  ...UNMIXED,
  kind: 'premixed',
  amount: 2000,
  fillVolumeMl: 10,
});

const RECORDS = {
  vials: [
    peptide,
    oil,
    { ...oil, id: 'spare', batch: 'T2611' },
    buildNamedVial('Repair blend', { amount: 10, components: BLEND_CONTENTS.components }),
    buildNamedVial('Toxin', {
      amount: 100,
      amountUnit: 'units',
      diluentMl: 2.5,
      expiry: '2027-01-08',
    }),
    buildNamedVial('GHK-Cu', { ...UNMIXED, amount: 50, expiry: '2026-12-31' }),
    buildNamedVial('Semaglutide', { discardedAt: 0 }),
  ],
  sessions: [
    ...[1, 2, 3, 4].map((dayCount) =>
      buildSession(
        {
          id: `session-${dayCount}`,
          dose: 1,
          occurredAt: Date.UTC(2027, 0, 11, 8) - dayCount * DAY_MS,
        },
        peptide,
      ),
    ),
    buildSession({ id: 'session-oil', dose: 900 }, oil),
  ],
  routines: [
    buildRoutine({
      steps: [
        buildStep({ vialId: peptide.id, defaultDose: 0.25 }),
        buildStep({
          id: 'step-2',
          vialId: oil.id,
          defaultDose: 100,
          recurrence: 'every_n',
          everyN: 7,
        }),
      ],
    }),
  ],
  products: [
    { id: 'product-1', name: 'Retinol 0.3%', brand: 'Northfield', category: 'Serum' },
    { id: 'product-2', name: 'LED mask', category: 'Device' },
    { id: 'product-3', name: 'Vitamin D', category: 'Supplement' },
  ],
};

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .last()
    .evaluate((heading) => heading.scrollIntoView());
}

test('vials and products', async ({ app, page, capture }) => {
  await app.open({ records: RECORDS });
  await app.openTab('Vials');
  await capture('vials');
  await app.press('Show finished vials');
  await scrollToHeading(page, 'Sealed');
  await capture('vials-sealed-and-finished');
  await app.press('Products', 'radio');
  await capture('products');
  await app.press(/Vitamin D/);
  await capture('product-editor');
});

test('vial detail', async ({ app, page, capture }) => {
  await app.open({ records: RECORDS });
  await app.openTab('Vials');
  await app.press(/^BPC-157/);
  await capture('vial-detail');
  await scrollToHeading(page, 'Sessions');
  await capture('vial-detail-sessions');
  await app.press('Adjust supply');
  await capture('vial-adjustment');
  await app.typeText('Amount really left', '0.8');
  await app.press('Save adjustment');
  await scrollToHeading(page, 'Details');
  await capture('vial-detail-facts');
  await app.press('Delete vial');
  await capture('vial-delete');
});

test('dose calculator', async ({ app, page, capture }) => {
  await app.open({ records: RECORDS });
  await app.openTab('Vials');
  await app.press(/^Repair blend/);
  await app.typeText('Dose', '250');
  await app.press('mcg', 'radio');
  await app.press('TB-500', 'radio');
  await scrollToHeading(page, 'Dose calculator');
  await capture('calculator-blend');
  await app.press('Back');

  await app.press(/^Toxin/);
  await capture('vial-detail-expired');
  await app.press('syringe units', 'radio');
  await app.typeText('Dose', '2.5');
  await scrollToHeading(page, 'Dose calculator');
  await capture('calculator-toxin');
  await app.typeText('Dose', '120');
  await capture('calculator-above-capacity');
});

test('vial editor', async ({ app, page, capture }) => {
  await app.open({ records: {} });
  await app.openTab('Vials');
  await capture('vials-empty');
  await app.press('Add vial');
  await app.typeText('Amount', '5,000');
  await app.press('Save vial');
  await capture('vial-editor-errors');
  await app.typeText('Product name', 'BPC-157');
  await app.typeText('Amount', '5');
  await app.typeText('Diluent', '2');
  await capture('vial-editor');
  await app.typeText('Dose', '1.25');
  await page
    .getByText('Concentration', { exact: true })
    .evaluate((label) => label.scrollIntoView());
  await capture('vial-editor-calculator');
  await scrollToHeading(page, 'Details');
  await capture('vial-editor-details');
  await page.evaluate(() => stipple.fakes.substanceLookup.setBehavior('unavailable'));
  await app.press('Send name to PubChem');
  await scrollToHeading(page, 'Reference');
  await capture('vial-lookup-offline');
  await page.evaluate(() => stipple.fakes.substanceLookup.setBehavior('found'));
  await app.press('Send name to PubChem');
  await capture('vial-lookup-found');
  await app.press('Premixed', 'radio');
  await capture('vial-editor-premixed');
  await app.press('Powder', 'radio');
  await app.press('Make it a blend');
  await capture('vial-editor-blend');
});

test('treatment types', async ({ app, capture }) => {
  await app.open({ records: {} });
  await app.press('Settings');
  await app.press(/Treatment types/);
  await capture('treatment-types');
  await app.press(/Muscle relaxant/);
  await capture('treatment-type-editor');
});

test('vial picker', async ({ app, capture }) => {
  await app.open({ records: RECORDS });
  await app.openTab('Log');
  await app.press('New session');
  await app.press('Peptide', 'radio');
  await app.press(/^Vial/);
  await capture('vial-picker');
  await app.press(/^Toxin/, 'radio');
  await capture('vial-picker-expired');
});

for (const syringeCapacityMl of [0.3, 3] as const) {
  test(`${syringeCapacityMl} mL syringe`, async ({ app, page, capture }) => {
    const settings = { ...DEFAULT_SETTINGS, disclaimerAcceptedAt: 1, syringeCapacityMl };
    await app.open({ records: { ...RECORDS, settings: [settings] } });
    await app.openTab('Vials');
    await app.press(/^Testosterone cypionate, 200 mg\/mL · 1 sealed/);
    await app.typeText('Dose', syringeCapacityMl === 3 ? '250' : '35');
    await scrollToHeading(page, 'Dose calculator');
    await capture(`calculator-syringe-${syringeCapacityMl}`);
  });
}
