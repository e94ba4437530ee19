import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { AmountUnit } from '@/domain/records/fields';
import type { RoutineStep } from '@/domain/records/routine';
import { getVialContents } from '@/domain/vial';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/routeParams';
import { selectDefaultUnit } from '@/store/settings';
import type { Tables } from '@/store/tables';

import { createStepFormSchema } from './createStepFormSchema';
import { CurrentPhaseNotice } from './CurrentPhaseNotice';
import { SchedulePreview } from './SchedulePreview';
import { StepDoseFields } from './StepDoseFields';
import { type StepFormValues, toStepFormValues } from './stepFormValues';
import { StepOptionFields } from './StepOptionFields';
import { StepRecurrenceFields } from './StepRecurrenceFields';
import { StepTreatmentFields } from './StepTreatmentFields';

/** Steps of one routine usually share their treatment and time. */
function getNewStepDefaults(previousStep: RoutineStep | undefined): Partial<RoutineStep> {
  if (!previousStep) return {};
  const { treatmentTypeId, area, recurrence, everyN, weekdays, timeOfDay } = previousStep;
  return { treatmentTypeId, area, recurrence, everyN, weekdays, timeOfDay };
}

function getDefaultUnit(tables: Tables, { treatmentTypeId }: Partial<RoutineStep>): AmountUnit {
  return selectDefaultUnit(tables, tables.treatmentTypes.getById(treatmentTypeId)?.category);
}

/** Stores nothing: it hands the step back to the routine editor, which saves the routine. */
export function StepEditorScreen({ navigation, route }: ScreenProps<'StepEditor'>) {
  const { draft, stepId } = route.params;
  const { store } = useAppContext();
  const { decimalSeparator } = useFormatter().preferences;
  const existingStep = draft.steps.find(({ id }) => id === stepId);
  const initialStep = existingStep ?? getNewStepDefaults(draft.steps.at(-1));

  const [schema] = useState(() =>
    createStepFormSchema({
      stepId,
      startDate: draft.startDate,
      decimalSeparator,
      getVialContents(vialId) {
        const vial = store.getState().vials.getById(vialId);
        return vial && getVialContents(vial);
      },
    }),
  );
  const form = useForm<StepFormValues, unknown, RoutineStep>({
    resolver: createSchemaResolver(schema),
    defaultValues: toStepFormValues(
      initialStep,
      getDefaultUnit(store.getState(), initialStep),
      decimalSeparator,
    ),
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const previewSource = { control: form.control, schema, draft };

  function closeWithStep(step: RoutineStep | undefined) {
    const stepChange = { stepId, step };
    leaveScreen(() => navigation.popTo('RoutineEditor', { stepChange }, { merge: true }));
  }

  return (
    <Screen
      title={existingStep ? 'Edit step' : 'New step'}
      footer={
        <Button
          label={existingStep ? 'Update step' : 'Add to routine'}
          onPress={() => form.handleSubmit(closeWithStep)()}
        />
      }
    >
      <StepTreatmentFields form={form} />
      <StepDoseFields form={form} />
      <CurrentPhaseNotice {...previewSource} />
      <StepRecurrenceFields control={form.control} />
      <StepOptionFields form={form} startDate={draft.startDate} />
      <SchedulePreview {...previewSource} />
      {existingStep && (
        <Button
          label="Remove step"
          variant="destructiveText"
          onPress={() => closeWithStep(undefined)}
        />
      )}
    </Screen>
  );
}
