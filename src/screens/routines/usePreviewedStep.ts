import { useWatch } from 'react-hook-form';

import type { Routine, RoutineStep } from '@/domain/records/routine';
import { applyRoutineInput, putStep, type RoutineInput } from '@/domain/schedule/routineEdits';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';

import type { createStepFormSchema } from './createStepFormSchema';
import type { StepFormControl } from './stepFormValues';

export interface PreviewSource {
  control: StepFormControl;
  schema: ReturnType<typeof createStepFormSchema>;
  draft: RoutineInput;
}

export interface PreviewedStep {
  routine: Routine;
  step: RoutineStep;
}

/** The step and its routine as saving them now would store them. `undefined` while the form is invalid. */
export function usePreviewedStep({
  control,
  schema,
  draft,
}: PreviewSource): PreviewedStep | undefined {
  const now = useNow();
  const storedRoutine = useRecords((tables) => tables.routines.getById(draft.id));
  const { data: parsedStep } = schema.safeParse(useWatch({ control }));
  if (!parsedStep) return undefined;

  const input = { ...draft, steps: putStep(draft.steps, parsedStep) };
  const routine = applyRoutineInput(storedRoutine, input, now);
  const step = routine.steps.find(({ id }) => id === parsedStep.id);
  return step && { routine, step };
}
