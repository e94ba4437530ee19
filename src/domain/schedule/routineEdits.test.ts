import { NOW } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import {
  applyRoutineActive,
  applyRoutineInput,
  clearVialFromSteps,
  copyRoutineInput,
} from './routineEdits';

describe('applyRoutineInput', () => {
  const step = buildStep({ effectiveFrom: '2027-01-01T07:00' });
  const routine = buildRoutine({ startDate: '2027-01-01', steps: [step] });

  it('keeps effectiveFrom when only the dose changes', () => {
    const input = { ...routine, steps: [{ ...step, defaultDose: 2 }] };
    expect(applyRoutineInput(routine, input, NOW).steps[0]?.effectiveFrom).toBe('2027-01-01T07:00');
  });

  it('moves effectiveFrom to now when the start date changes', () => {
    const input = { ...routine, startDate: '2026-12-01' };
    expect(applyRoutineInput(routine, input, NOW).steps[0]?.effectiveFrom).toBe('2027-01-11T08:04');
  });

  it('keeps a paused routine paused', () => {
    const paused = { ...routine, active: false, pauses: [{ start: '2027-01-05T10:00' }] };
    expect(applyRoutineInput(paused, routine, NOW)).toMatchObject({
      active: false,
      pauses: [{ start: '2027-01-05T10:00' }],
    });
  });
});

it('resuming ends only the open pause', () => {
  const earlierPause = { start: '2027-01-02T10:00', end: '2027-01-03T10:00' };
  const paused = buildRoutine({
    active: false,
    pauses: [earlierPause, { start: '2027-01-05T10:00' }],
  });
  expect(applyRoutineActive(paused, true, NOW).pauses).toEqual([
    earlierPause,
    { start: '2027-01-05T10:00', end: '2027-01-11T08:04' },
  ]);
});

describe('copyRoutineInput', () => {
  const routine = buildRoutine({
    startDate: '2026-10-01',
    steps: [buildStep({ endDate: '2026-12-01' })],
  });
  const copy = copyRoutineInput(routine, () => 'new-id', NOW);

  it('gives the routine and its steps new IDs', () => {
    expect([copy.id, copy.steps[0]?.id]).toEqual(['new-id', 'new-id']);
  });

  it('starts today, without an end date that has passed', () => {
    expect([copy.startDate, copy.steps[0]?.endDate]).toEqual(['2027-01-11', undefined]);
  });
});

describe('clearVialFromSteps', () => {
  const vial = { id: 'vial-1', productName: 'BPC-157' };

  it('keeps the dose and the name of the step', () => {
    const routine = buildRoutine({ steps: [buildStep({ vialId: 'vial-1', defaultDose: 0.25 })] });
    expect(clearVialFromSteps([routine], vial).routines?.put?.[0]?.steps).toEqual([
      buildStep({ name: 'BPC-157', defaultDose: 0.25 }),
    ]);
  });

  it('changes nothing when no step uses the vial', () => {
    expect(clearVialFromSteps([buildRoutine()], vial)).toEqual({});
  });
});
