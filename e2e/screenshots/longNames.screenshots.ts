import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS } from '@/domain/localDate';
import { buildSession, buildVial, NOW } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { test } from '../support/fixtures';

const NAME = 'Compounded tirzepatide with cyanocobalamin and niacinamide, multi-dose vial';
const ROUTINE_NAME = 'Autumn and winter weight management and recovery protocol';
const CLINIC = 'The Northfield Dermatology and Aesthetic Medicine Centre, Harbour Street';

const type = {
  ...BUILTIN_TYPES.peptide,
  id: 'long-type',
  name: 'Subcutaneous weight management injection',
  builtin: false,
};
const vial = buildVial({ productName: NAME, substance: NAME, batch: 'LOT-2027-0001-A-55821-EU' });
const RECORDS = {
  treatmentTypes: [...Object.values(BUILTIN_TYPES), type],
  vials: [vial],
  sessions: [
    buildSession(
      { treatmentTypeId: type.id, dose: 1.125, clinic: CLINIC, occurredAt: NOW - DAY_MS },
      vial,
    ),
  ],
  routines: [
    buildRoutine({
      name: ROUTINE_NAME,
      steps: [
        buildStep({ treatmentTypeId: type.id, vialId: vial.id, defaultDose: 1.125 }),
        buildStep({ id: 'serum', name: 'Encapsulated retinaldehyde and ceramide night serum' }),
      ],
    }),
  ],
};

test('long names', async ({ app, page, capture }) => {
  await app.open({ records: RECORDS });
  await capture('long-today');
  await app.press('All routines');
  await capture('long-routines');
  await app.press('Back');

  await app.openTab('Vials');
  await capture('long-vials');
  await app.press(/^Compounded/);
  await capture('long-vial-detail');
  await app.press('Back');

  await app.openTab('Log');
  await capture('long-log');
  await app.press(/^Compounded.*1\.125/);
  await capture('long-session-detail');
  await page.getByText(CLINIC).scrollIntoViewIfNeeded();
  await capture('long-session-facts');
  await app.press('Edit');
  await capture('long-session-form');
});
