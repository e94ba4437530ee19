import { useEffect, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { FormDateField, FormSwitchRow, FormTextField } from '@/components/form/FormFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/components/ui/useAction';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { toLocalDate } from '@/domain/localDate';
import { routineSchema } from '@/domain/records/routine';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import { copyRoutineInput, putStep, type RoutineInput } from '@/domain/schedule/routineEdits';
import { createRoutineInput } from '@/domain/schedule/starterLayouts';
import { useAppContext } from '@/hooks/useAppContext';
import { useCalendarSync } from '@/hooks/useCalendarSync';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import type { AppContext } from '@/store/AppContext';
import { saveRoutine } from '@/store/routineActions';

import { RoutineStepsField } from './RoutineStepsField';
import { useRoutineActions } from './useRoutineActions';

type Props = ScreenProps<'RoutineEditor'>;

const routineFormSchema = routineSchema
  .pick({ id: true, startDate: true, remindersOn: true, calendarSyncOn: true })
  .extend({
    name: z.string().trim().min(1, 'Enter a name.'),
    steps: routineSchema.shape.steps.min(1, 'Add at least one step.'),
  });

function createInitialInput(
  { services: { clock, idGenerator }, store }: AppContext,
  params: Props['route']['params'],
): RoutineInput {
  const { routines } = store.getState();
  const createId = () => idGenerator.createId();
  const original = routines.getById(params?.copyOfRoutineId);
  if (original) return copyRoutineInput(original, createId, clock.getNow());
  return (
    routines.getById(params?.routineId) ??
    createRoutineInput(params?.starterLayoutId, createId, toLocalDate(clock.getNow()))
  );
}

export function RoutineEditorScreen({ navigation, route: { params } }: Props) {
  const context = useAppContext();
  const [defaultValues] = useState(() => createInitialInput(context, params));
  const routine = useRecords((tables) => tables.routines.getById(params?.routineId));
  const { control, formState, getValues, setValue, handleSubmit } = useForm<RoutineInput>({
    resolver: createSchemaResolver(routineFormSchema),
    defaultValues,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const actions = useRoutineActions();

  const stepChange = params?.stepChange;
  useEffect(() => {
    if (!stepChange) return;
    const steps = getValues('steps');
    const { stepId, step } = stepChange;
    const nextSteps = step ? putStep(steps, step) : steps.filter(({ id }) => id !== stepId);
    setValue('steps', nextSteps, { shouldDirty: true, shouldValidate: step !== undefined });
  }, [stepChange, getValues, setValue]);

  const save = useAction(async (input: RoutineInput) => {
    await saveRoutine(context, input);
    playHaptic('success');
    leaveScreen();
  });

  function openStepEditor(stepId = context.services.idGenerator.createId()) {
    navigation.navigate('StepEditor', { draft: getValues(), stepId });
  }

  return (
    <Screen
      title={params?.routineId ? 'Edit routine' : 'New routine'}
      leading="close"
      footer={
        <Button
          label="Save routine"
          loading={save.isPending}
          onPress={() => handleSubmit((input) => save.run(input))()}
        />
      }
    >
      {routine && !routine.active && (
        <Banner
          tone="neutral"
          icon="pause-circle-outline"
          message="This routine is paused. No further steps fall due until you resume it."
          action={{ label: 'Resume', onPress: () => actions.toggleActive(routine) }}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Routine name"
        placeholder="Evening skincare"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormDateField control={control} name="startDate" label="Start date" />
      <RoutineStepsField control={control} onOpenStep={openStepEditor} />
      <ReminderFields control={control} />
      {routine && (
        <Button
          label="Delete routine"
          variant="destructiveText"
          onPress={async () => {
            if (await actions.confirmDelete(routine)) leaveScreen();
          }}
        />
      )}
    </Screen>
  );
}

function ReminderFields({ control }: { control: Control<RoutineInput> }) {
  const calendarSync = useCalendarSync();
  const { value, onChange } = useController({ control, name: 'calendarSyncOn' }).field;
  const [wasRequested, setWasRequested] = useState(value);

  async function changeCalendarSync(isOn: boolean) {
    setWasRequested(isOn);
    onChange(isOn && (await calendarSync.enable()));
  }

  return (
    <>
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="remindersOn"
          icon="notifications-outline"
          title="Reminders"
          caption="A notification when a step is due"
        />
        <SwitchRow
          icon="calendar-outline"
          title="Calendar sync"
          caption="Adds the steps to your calendar"
          value={value && calendarSync.isEnabled}
          onChange={changeCalendarSync}
        />
      </RowGroup>
      {wasRequested && calendarSync.explanation && (
        <Banner tone="warning" message={calendarSync.explanation} />
      )}
    </>
  );
}
