import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { toLocalDate } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import { toWeekdayMask } from '@/domain/schedule/weekdays';

interface SampleRoutineOptions {
  /** The routines start on this day. Pass a time before 07:00 to include that day's items. */
  createdAt: Timestamp;
  createId: () => string;
  /** `glp1` is dosed in mg. `blend` is dosed in mcg of its total. */
  vialIds?: { glp1?: string; blend?: string };
  /** Product IDs by step name, such as `'Retinol 0.3%'`. */
  productIds?: Readonly<Record<string, string>>;
  /** Adds two items a day. */
  hasSupplementRoutine?: boolean;
}

type SampleStep = Partial<RoutineStep> & Pick<RoutineStep, 'timeOfDay'>;

const { topical, supplement, redLight, glp1, peptide, muscleRelaxant, microneedling } =
  BUILTIN_TYPES;

/** About nine items a day. The doses are sample values, not recommendations. */
export function createSampleRoutines(options: SampleRoutineOptions): Routine[] {
  const { createdAt, createId, vialIds = {}, productIds = {}, hasSupplementRoutine } = options;
  const createStep = (step: SampleStep): RoutineStep => ({
    id: createId(),
    treatmentTypeId: topical.id,
    productId: productIds[step.name ?? ''],
    area: 'face',
    doseUnit: 'none',
    recurrence: 'daily',
    weekdays: 0,
    ...step,
  });
  const createRoutine = (name: string, steps: SampleStep[]): Routine => ({
    id: createId(),
    name,
    startDate: toLocalDate(createdAt),
    active: true,
    remindersOn: true,
    calendarSyncOn: false,
    steps: steps.map(createStep),
    createdAt,
  });
  const cyclingNight = {
    timeOfDay: '21:00',
    recurrence: 'every_n',
    everyN: 4,
    pauseAfter: { treatmentTypeId: microneedling.id, dayCount: 5 },
  } as const;

  const routines = [
    createRoutine('Morning routine', [
      { name: 'Vitamin C serum', timeOfDay: '07:15' },
      { name: 'Moisturiser', timeOfDay: '07:15' },
      { name: 'Sunscreen SPF 50', timeOfDay: '07:15' },
      {
        name: 'Vitamin D',
        timeOfDay: '07:15',
        treatmentTypeId: supplement.id,
        area: 'systemic',
        defaultDose: 1000,
        doseUnit: 'IU',
      },
    ]),
    createRoutine('Evening routine', [
      { name: 'Cleanser', timeOfDay: '21:00' },
      { name: 'Glycolic toner', ...cyclingNight },
      { name: 'Retinol 0.3%', ...cyclingNight, startOffsetDays: 1 },
      { treatmentTypeId: redLight.id, timeOfDay: '21:00', durationMinutes: 10 },
      { name: 'Night cream', timeOfDay: '21:00' },
    ]),
    createRoutine('Weekly injection', [
      {
        treatmentTypeId: glp1.id,
        vialId: vialIds.glp1,
        area: 'body',
        timeOfDay: '08:00',
        recurrence: 'every_n',
        everyN: 7,
        doseUnit: 'mg',
        titration: [{ dose: 2.5, lengthDays: 28 }, { dose: 5 }],
      },
    ]),
    createRoutine('Recovery protocol', [
      {
        treatmentTypeId: peptide.id,
        vialId: vialIds.blend,
        area: 'body',
        timeOfDay: '19:00',
        recurrence: 'weekdays',
        weekdays: toWeekdayMask([1, 2, 3, 4, 5]),
        cycle: { onDays: 56, offDays: 28 },
        defaultDose: 500,
        doseUnit: 'mcg',
        doseBasis: { kind: 'total' },
      },
    ]),
    createRoutine('Clinic visits', [
      {
        treatmentTypeId: muscleRelaxant.id,
        timeOfDay: '11:00',
        recurrence: 'after_last_session',
        everyN: 90,
      },
    ]),
  ];
  if (!hasSupplementRoutine) return routines;

  const supplementStep = {
    treatmentTypeId: supplement.id,
    area: 'systemic',
    timeOfDay: '13:00',
    doseUnit: 'mg',
  } as const;
  return [
    ...routines,
    createRoutine('Supplements', [
      { ...supplementStep, name: 'Magnesium', defaultDose: 200 },
      { ...supplementStep, name: 'Zinc', defaultDose: 15 },
    ]),
  ];
}
