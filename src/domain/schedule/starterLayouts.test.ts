import { createRoutineInput, STARTER_LAYOUTS, type StarterLayoutId } from './starterLayouts';

it.each(Object.keys(STARTER_LAYOUTS) as StarterLayoutId[])(
  'the layout %s has no dose',
  (layoutId) => {
    const { steps } = createRoutineInput(layoutId, () => 'id', '2027-01-11');
    expect(steps.filter((step) => step.defaultDose ?? step.titration)).toEqual([]);
  },
);
