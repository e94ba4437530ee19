import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { epochDayToDate, toTimestamp } from '@/domain/localDate';
import { EMPTY_DATASET } from '@/domain/records/collections';
import type { RoutineStep } from '@/domain/records/routine';
import type { SessionInput } from '@/domain/session';
import { buildSession, buildVial } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { selectStepSchedule } from './stepSelectors';
import { createTables } from './tables';

const EARLIER = { occurredAt: toTimestamp('2027-01-02', '10:00') };
const LATER = { occurredAt: toTimestamp('2027-01-09', '10:00') };

function getLastSessionDate(overrides: Partial<RoutineStep>, ...inputs: Partial<SessionInput>[]) {
  const step = buildStep({
    treatmentTypeId: BUILTIN_TYPES.peptide.id,
    recurrence: 'after_last_session',
    everyN: 30,
    ...overrides,
  });
  const sessions = inputs.map((input, index) => buildSession({ ...input, id: `session-${index}` }));
  const tables = createTables({ ...EMPTY_DATASET, vials: [buildVial()], sessions });
  const { lastSessionDay } = selectStepSchedule(tables, buildRoutine({ steps: [step] }), step);
  return lastSessionDay && epochDayToDate(lastSessionDay);
}

describe('the last session of a step', () => {
  it('is the latest of its treatment type', () => {
    expect(getLastSessionDate({}, EARLIER, LATER)).toBe('2027-01-09');
  });

  it('is not one of another product', () => {
    const sessions = [
      { ...EARLIER, productId: 'serum' },
      { ...LATER, productId: 'cream' },
    ];
    expect(getLastSessionDate({ productId: 'serum' }, ...sessions)).toBe('2027-01-02');
  });

  it('is not one of another substance', () => {
    const sessions = [
      { ...EARLIER, substance: 'BPC-157' },
      { ...LATER, substance: 'TB-500' },
    ];
    expect(getLastSessionDate({ vialId: 'vial-1' }, ...sessions)).toBe('2027-01-02');
  });

  it('stays on the day of its own time zone', () => {
    const inTokyo = { occurredAt: Date.parse('2027-01-05T07:00+09:00'), utcOffsetMinutes: 540 };
    expect(getLastSessionDate({}, inTokyo)).toBe('2027-01-05');
  });
});
