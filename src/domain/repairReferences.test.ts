import { buildSession, buildVial } from '@tests/support/records';

import { EMPTY_DATASET } from './records/collections';
import { repairReferences } from './repairReferences';

const vial = buildVial();
const session = buildSession({ dose: 1 }, vial);

test('a consistent dataset is unchanged', () => {
  const dataset = { ...EMPTY_DATASET, vials: [vial], sessions: [session] };

  expect(repairReferences(dataset)).toEqual(dataset);
});

test('a session whose vial is lost keeps everything but the link', () => {
  expect(repairReferences({ ...EMPTY_DATASET, sessions: [session] }).sessions).toEqual([
    { ...session, vialId: undefined },
  ]);
});

test('a lost treatment type is replaced under the same ID', () => {
  const sessions = [buildSession({ treatmentTypeId: 'lost' })];

  expect(repairReferences({ ...EMPTY_DATASET, sessions }).treatmentTypes).toMatchObject([
    { id: 'lost', name: 'Recovered treatment 1', builtin: false },
  ]);
});
