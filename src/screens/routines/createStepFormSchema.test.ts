import type { DoseEntry } from '@/domain/doseEntry';
import type { RoutineStep } from '@/domain/records/routine';
import { buildStep } from '@tests/support/routineFixtures';

import { createStepFormSchema } from './createStepFormSchema';
import { type StepFormValues, toStepFormValues } from './stepFormValues';

const schema = createStepFormSchema({
  stepId: 'step-1',
  startDate: '2027-01-11',
  decimalSeparator: ',',
  getVialContents: (vialId) => (vialId ? { amount: 5, amountUnit: 'mg', volumeMl: 2 } : undefined),
});

function parseValues(values: Partial<StepFormValues>, step = buildStep()) {
  return schema.safeParse({ ...toStepFormValues(step, 'mg', ','), ...values });
}

function createPhase(text: string, unit: DoseEntry['unit'], lengthDays = '') {
  return { dose: { text, unit }, lengthDays };
}

describe('a valid step', () => {
  it('is unchanged by opening and saving it', () => {
    const step: RoutineStep = buildStep({
      name: 'Protocol',
      doseUnit: 'IU',
      titration: [{ dose: 5000, lengthDays: 28 }, { dose: 1.125 }],
      durationMinutes: 2.5,
      recurrence: 'every_n',
      everyN: 3.5,
      startOffsetDays: 2,
      cycle: { onDays: 56, offDays: 28 },
      endDate: '2027-12-31',
      pauseAfter: { treatmentTypeId: 'peel', dayCount: 5 },
    });
    expect(parseValues({}, step).data).toEqual(step);
  });

  it('stores a dose typed in syringe units as an amount of substance', () => {
    const { data } = parseValues({ vialId: 'vial', phases: [createPhase('10', 'syringe_units')] });
    expect(data).toMatchObject({ defaultDose: 0.25, doseUnit: 'mg' });
  });

  it('converts every phase to the unit of the first', () => {
    const { data } = parseValues({
      phases: [createPhase('250', 'mcg', '7'), createPhase('1', 'mg')],
    });
    expect(data).toMatchObject({
      doseUnit: 'mcg',
      titration: [{ dose: 250, lengthDays: 7 }, { dose: 1000 }],
    });
  });

  it('ignores the text of fields that are switched off', () => {
    const { data } = parseValues({ everyN: 'x', onDays: '5', offDays: '2', pauseDayCount: 'x' });
    expect(data).toEqual(buildStep());
  });
});

describe('an invalid step', () => {
  it.each<[string, Partial<StepFormValues>, string]>([
    ['no treatment', { treatmentTypeId: '' }, 'treatmentTypeId'],
    ['an ambiguous dose', { phases: [createPhase('5,000', 'IU')] }, 'phases.0.dose'],
    ['IU from a mg vial', { vialId: 'vial', phases: [createPhase('5', 'IU')] }, 'phases.0.dose'],
    [
      'a phase without a length',
      { phases: [createPhase('1', 'mg'), createPhase('2', 'mg')] },
      'phases.0.lengthDays',
    ],
    [
      'a phase without a dose',
      { phases: [createPhase('1', 'mg', '7'), createPhase('', 'mg')] },
      'phases.1.dose',
    ],
    [
      'phases in two unit families',
      { phases: [createPhase('1', 'mg', '7'), createPhase('2', 'IU')] },
      'phases.1.dose',
    ],
    ['no weekday', { recurrence: 'weekdays' }, 'weekdays'],
    ['an interval of half a day', { recurrence: 'every_n', everyN: '0,5' }, 'everyN'],
    ['an interval in quarter days', { recurrence: 'every_n', everyN: '2,25' }, 'everyN'],
    ['a cycle without off days', { hasCycle: true, onDays: '5' }, 'offDays'],
    ['an end before the first day', { startOffsetDays: '3', endDate: '2027-01-13' }, 'endDate'],
    [
      'a pause without a treatment',
      { hasPauseAfter: true, pauseDayCount: '5' },
      'pauseTreatmentTypeId',
    ],
  ])('reports %s at its field', (_name, values, expectedPath) => {
    const paths = parseValues(values).error?.issues.map((issue) => issue.path.join('.'));
    expect(paths).toEqual([expectedPath]);
  });
});
