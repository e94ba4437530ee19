import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { EMPTY_DATASET } from '@/domain/records/collections';
import type { Session } from '@/domain/records/session';
import { buildSession, buildVial } from '@tests/support/records';
import { buildRoutine, buildScheduleItem, buildStep } from '@tests/support/routineFixtures';

import { createTables } from './tables';
import { selectVialToReplace } from './vialReplacement';

const vial = buildVial();
const spareVial = buildVial({ id: 'spare' });
const item = buildScheduleItem();
const step = buildStep({ treatmentTypeId: BUILTIN_TYPES.peptide.id, vialId: vial.id });

function findVialId(session: Session) {
  const tables = createTables({
    ...EMPTY_DATASET,
    vials: [vial, spareVial],
    routines: [buildRoutine({ steps: [step] })],
    scheduleItems: [item],
    sessions: [session],
  });
  return selectVialToReplace(tables, session)?.id;
}

test('a vial with exactly one more dose needs no replacement', () => {
  expect(findVialId(buildSession({ dose: 2.5, scheduleItemId: item.id }, vial))).toBeUndefined();
});

test('a vial with less than one more dose needs a replacement', () => {
  expect(findVialId(buildSession({ dose: 2.6 }, vial))).toBe('vial-1');
});

test('an empty vial without steps needs no replacement', () => {
  expect(findVialId(buildSession({ dose: 5 }, spareVial))).toBeUndefined();
});

test('a scheduled dose from another vial offers to replace the vial of its step', () => {
  expect(findVialId(buildSession({ dose: 1, scheduleItemId: item.id }, spareVial))).toBe('vial-1');
});
