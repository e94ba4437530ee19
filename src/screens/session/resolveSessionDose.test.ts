import { createDoseEntry } from '@/domain/doseEntry';
import { EMPTY_DATASET } from '@/domain/records/collections';
import { createTables } from '@/store/tables';
import { buildSession, buildVial } from '@tests/support/records';

import { resolveSessionDose } from './resolveSessionDose';

describe('a session that was drawn at 2 mL, from a vial that now states 1 mL', () => {
  const previous = buildSession({ dose: 0.25 }, buildVial());
  const tables = createTables({ ...EMPTY_DATASET, vials: [buildVial({ diluentMl: 1 })] });

  test.each([
    [0.25, 2],
    [0.5, 1],
  ])('is edited to %d mg with a volume of %d mL', (amount, expectedVolumeMl) => {
    const dose = createDoseEntry({ amount, unit: 'mg' }, 'mg');
    const values = { vialId: 'vial-1', dose, wasteMl: '' };
    expect(resolveSessionDose(values, tables, previous, '.').contents?.volumeMl).toBe(
      expectedVolumeMl,
    );
  });
});
