import { DAY_MS } from '@/domain/localDate';
import { EMPTY_DATASET } from '@/domain/records/collections';
import { createTables } from '@/store/tables';
import { buildSession, buildVial, NOW } from '@tests/support/records';

import { createSessionSchema } from './createSessionSchema';
import { resolveSessionDose } from './resolveSessionDose';
import { toFormValues, type SessionFormValues } from './sessionFormValues';

const tables = createTables({ ...EMPTY_DATASET, vials: [buildVial()] });

function parseForm(overrides: Partial<SessionFormValues>) {
  const values = { ...toFormValues(buildSession(), 'mg', '.'), ...overrides };
  const sessionDose = resolveSessionDose(values, tables, undefined, '.');
  const schema = createSessionSchema({ values, sessionDose, decimalSeparator: '.', now: NOW });
  return schema.safeParse(values);
}

test('a dose is optional without a vial', () => {
  expect(parseForm({}).data).toMatchObject({ dose: undefined, doseUnit: 'none' });
});

test('a dose is required with a vial', () => {
  expect(parseForm({ vialId: 'vial-1' }).error?.issues).toMatchObject([
    { path: ['dose'], message: 'Enter the dose.' },
  ]);
});

test('a time more than one day ahead is an error at its field', () => {
  expect(parseForm({ occurredAt: NOW + DAY_MS + 1 }).error?.issues).toMatchObject([
    { path: ['occurredAt'] },
  ]);
});

test('the doses of points are converted into the unit of the session', () => {
  const { data } = parseForm({
    dose: { text: '0.5', unit: 'mg' },
    points: [{ id: 'point-1', view: 'face', x: 0.5, y: 0.5, dose: 250 }],
    pointDoseUnit: 'mcg',
  });
  expect(data?.points).toMatchObject([{ dose: 0.25 }]);
});
