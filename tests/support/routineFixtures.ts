import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { toTimestamp } from '@/domain/localDate';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { getItemId } from '@/domain/schedule/planStepItems';

/** By default, a daily topical step on the face at 08:00, without a dose. */
export function buildStep(overrides: Partial<RoutineStep> = {}): RoutineStep {
  const hasDose = (overrides.defaultDose ?? overrides.titration) !== undefined;
  return {
    id: 'step-1',
    treatmentTypeId: BUILTIN_TYPES.topical.id,
    area: 'face',
    doseUnit: hasDose ? 'mg' : 'none',
    recurrence: 'daily',
    weekdays: 0,
    timeOfDay: '08:00',
    ...overrides,
  };
}

/** By default, one step from the fake clock's first day. It is created at midnight of `startDate`. */
export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  const { startDate = '2027-01-11' } = overrides;
  return {
    id: 'routine-1',
    name: 'Morning routine',
    startDate,
    active: true,
    remindersOn: true,
    calendarSyncOn: false,
    steps: [buildStep()],
    createdAt: toTimestamp(startDate),
    ...overrides,
  };
}

export function buildScheduleItem(overrides: Partial<ScheduleItem> = {}): ScheduleItem {
  const { stepId = 'step-1', date = '2027-01-11' } = overrides;
  return {
    id: getItemId(stepId, date),
    routineId: 'routine-1',
    stepId,
    date,
    dueAt: toTimestamp(date, '08:00'),
    title: 'Topical',
    treatmentTypeId: BUILTIN_TYPES.topical.id,
    area: 'face',
    ...overrides,
  };
}

/** 250 mcg from `buildVial`'s vial, daily at 08:00. */
export const INJECTION_ROUTINE = buildRoutine({
  steps: [
    buildStep({
      treatmentTypeId: BUILTIN_TYPES.peptide.id,
      vialId: 'vial-1',
      defaultDose: 250,
      doseUnit: 'mcg',
    }),
  ],
});
