import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { dateToEpochDay } from '../localDate';
import type { Routine } from '../records/routine';
import { getCyclePosition, getScheduledDose } from './stepProgress';
import { createStepSchedule } from './stepSchedule';

describe('getScheduledDose', () => {
  const titration = [{ dose: 2.5, lengthDays: 28 }, { dose: 5, lengthDays: 28 }, { dose: 7.5 }];
  const getDose = (date: string, pauses?: Routine['pauses']) =>
    getScheduledDose(
      createStepSchedule(buildRoutine({ pauses }), buildStep({ titration })),
      dateToEpochDay(date),
    );

  it.each([
    ['2027-01-11', 2.5],
    ['2027-02-07', 2.5],
    ['2027-02-08', 5],
    ['2027-03-07', 5],
    ['2027-03-08', 7.5],
    ['2030-01-01', 7.5],
  ])('on %s is %d', (date, expectedDose) => {
    expect(getDose(date)).toBe(expectedDose);
  });

  it('does not count the days of a routine pause', () => {
    const pauses = [{ start: '2027-01-19T10:00', end: '2027-02-02T10:00' }];
    expect([getDose('2027-02-21', pauses), getDose('2027-02-22', pauses)]).toEqual([2.5, 5]);
  });

  it('ignores a pause that ended before the start date', () => {
    const pauses = [{ start: '2027-01-01T10:00', end: '2027-01-08T10:00' }];
    expect([getDose('2027-02-07', pauses), getDose('2027-02-08', pauses)]).toEqual([2.5, 5]);
  });

  it('ignores a later pause', () => {
    expect(getDose('2027-02-08', [{ start: '2027-03-01T10:00', end: '2027-03-20T10:00' }])).toBe(5);
  });

  it('continues the last phase beyond its length', () => {
    const step = buildStep({ titration: [{ dose: 2.5, lengthDays: 28 }] });
    const schedule = createStepSchedule(buildRoutine(), step);
    expect(getScheduledDose(schedule, dateToEpochDay('2030-01-01'))).toBe(2.5);
  });

  it('does not count the days of a pause after another treatment', () => {
    const step = buildStep({ titration, pauseAfter: { treatmentTypeId: 'peel', dayCount: 6 } });
    const pauseTriggerDays = [dateToEpochDay('2027-01-20')];
    const schedule = createStepSchedule(buildRoutine(), step, { pauseTriggerDays });
    const doses = ['2027-02-14', '2027-02-15'].map((date) =>
      getScheduledDose(schedule, dateToEpochDay(date)),
    );
    expect(doses).toEqual([2.5, 5]);
  });
});

describe('getCyclePosition', () => {
  const day = dateToEpochDay('2027-01-20');
  const firstNight = buildStep({ recurrence: 'every_n', everyN: 4 });
  const secondNight = { ...firstNight, id: 'step-2', startOffsetDays: 1 };

  it('counts the on days of a cycle', () => {
    const step = buildStep({ cycle: { onDays: 5, offDays: 2 } });
    const schedule = createStepSchedule(buildRoutine({ steps: [step] }), step);
    expect(getCyclePosition(schedule, day)).toEqual({ index: 3, count: 5 });
  });

  it('numbers steps that take turns', () => {
    const routine = buildRoutine({ steps: [firstNight, secondNight] });
    const schedule = createStepSchedule(routine, secondNight);
    expect(getCyclePosition(schedule, day)).toEqual({ index: 2, count: 4 });
  });

  it('is undefined for an interval step on its own', () => {
    const schedule = createStepSchedule(buildRoutine({ steps: [secondNight] }), secondNight);
    expect(getCyclePosition(schedule, day)).toBeUndefined();
  });
});
