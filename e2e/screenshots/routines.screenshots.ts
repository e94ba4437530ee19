import type { Page } from '@playwright/test';

import type { Vial } from '@/domain/records/vial';
import { createSampleRoutines } from '@dev/sampleData/createSampleRoutines';
import { buildVial } from '@tests/support/records';

import { test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const TIRZEPATIDE: Partial<Vial> = {
  kind: 'premixed',
  productName: 'Tirzepatide',
  substance: 'Tirzepatide',
  amount: 20,
  fillVolumeMl: 2,
  diluentMl: undefined,
  reconstitutedAt: undefined,
};

function createRecords() {
  let idCount = 0;
  return {
    vials: [
      buildVial({ ...TIRZEPATIDE, id: 'glp1', batch: 'T2611' }),
      buildVial({ ...TIRZEPATIDE, id: 'spare', batch: 'T2702', expiry: '2027-11-30' }),
      buildVial({ id: 'peptide' }),
    ],
    routines: createSampleRoutines({
      createdAt: Date.parse('2027-01-11T00:00:00Z'),
      createId: () => `id-${(idCount += 1)}`,
      vialIds: { glp1: 'glp1', blend: 'peptide' },
    }),
  };
}

async function openRoutines(app: PreviewApp) {
  await app.press('Settings');
  await app.press(/^Routines/);
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('a first routine', async ({ app, capture }) => {
  await app.open({ records: {} });
  await openRoutines(app);
  await capture('routines-empty');
  await app.press('New routine');
  await app.press('Save routine');
  await capture('routine-editor-errors');
  await app.press('Add a step');
  await capture('step-editor-new');
  await app.press('Back');
  await app.press('Close');
  await app.press(/^Skin cycling/);
  await capture('routine-editor-starter');
  await app.press('Reorder');
  await capture('routine-editor-reorder');
});

test('existing routines', async ({ app, page, capture }) => {
  await app.open({ records: createRecords() });
  await openRoutines(app);
  await capture('routines');
  await app.press('Options for Clinic visits');
  await capture('routines-menu');
  await app.press(/^Pause/);
  await page.getByText('Routine paused').waitFor();
  await page.getByText('Routine paused').waitFor({ state: 'hidden' });
  await scrollToText(page, 'Clinic visits');
  await capture('routines-paused');

  await app.press(/^Recovery protocol/);
  await app.press(/^BPC-157/);
  await capture('step-editor-dose');
  await scrollToText(page, 'Schedule');
  await capture('step-editor-schedule');
  await scrollToText(page, 'Preview');
  await capture('step-editor-preview');
});

test('titration', async ({ app, page, capture }) => {
  await app.open({ records: createRecords(), now: '2027-02-10T08:04:00Z' });
  await openRoutines(app);
  await app.press(/^Weekly injection Every/);
  await capture('routine-editor');
  await app.press(/^Tirzepatide/);
  await scrollToText(page, 'Phase 2');
  await capture('step-editor-titration');
  await scrollToText(page, 'Preview');
  await capture('step-editor-titration-preview');
});

test('moving steps', async ({ app, capture }) => {
  await app.open({ records: createRecords() });
  await app.openTab('Vials');
  await app.press(/T2611/);
  await app.press('Move to another vial');
  await capture('move-steps');
});
