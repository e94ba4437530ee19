import { BUILTIN_TYPES } from '../builtinTreatmentTypes';
import { getWeekday } from '../localDate';
import type { LocalDate } from '../records/fields';
import type { RoutineStep } from '../records/routine';
import type { RoutineInput } from './routineEdits';
import { toWeekdayMask } from './weekdays';

export type StarterLayoutId = 'morning' | 'evening' | 'skinCycling' | 'weeklyInjection';

/** A layout never holds a dose: the app recommends none. */
type StarterStep = Partial<
  Pick<
    RoutineStep,
    'name' | 'treatmentTypeId' | 'area' | 'recurrence' | 'everyN' | 'startOffsetDays'
  >
>;

interface StarterLayout {
  name: string;
  timeOfDay: string;
  steps: StarterStep[];
}

export const STARTER_LAYOUTS: Record<StarterLayoutId, StarterLayout> = {
  morning: {
    name: 'Morning skincare',
    timeOfDay: '07:30',
    steps: ['Cleanser', 'Serum', 'Moisturiser', 'Sunscreen'].map((name) => ({ name })),
  },
  evening: {
    name: 'Evening skincare',
    timeOfDay: '21:00',
    steps: ['Cleanser', 'Treatment', 'Moisturiser'].map((name) => ({ name })),
  },
  skinCycling: {
    name: 'Skin cycling',
    timeOfDay: '21:00',
    steps: ['Exfoliant', 'Retinoid', 'First recovery night', 'Second recovery night'].map(
      (name, index) => ({ name, recurrence: 'every_n', everyN: 4, startOffsetDays: index }),
    ),
  },
  weeklyInjection: {
    name: 'Weekly injection',
    timeOfDay: '19:00',
    steps: [{ treatmentTypeId: BUILTIN_TYPES.glp1.id, area: 'body', recurrence: 'weekdays' }],
  },
};

/** An empty routine that starts `today`, or one with the steps of a starter layout. */
export function createRoutineInput(
  layoutId: StarterLayoutId | undefined,
  createId: () => string,
  today: LocalDate,
): RoutineInput {
  const layout = layoutId && STARTER_LAYOUTS[layoutId];
  const steps = layout?.steps.map((step): RoutineStep => ({
    id: createId(),
    treatmentTypeId: BUILTIN_TYPES.topical.id,
    area: 'face',
    doseUnit: 'none',
    recurrence: 'daily',
    weekdays: step.recurrence === 'weekdays' ? toWeekdayMask([getWeekday(today)]) : 0,
    timeOfDay: layout.timeOfDay,
    ...step,
  }));
  return {
    id: createId(),
    name: layout?.name ?? '',
    startDate: today,
    remindersOn: true,
    calendarSyncOn: false,
    steps: steps ?? [],
  };
}
