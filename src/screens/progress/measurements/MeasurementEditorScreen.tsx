import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { DateTimePill } from '@/components/form/DateTimePill';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useToast } from '@/components/ui/useToast';
import { getDisplayValue } from '@/domain/progress/measurementSeries';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routeParams';
import { deleteMeasurement, saveMeasurement } from '@/store/measurementActions';

import { MeasurementFields } from './MeasurementFields';
import {
  createMeasurementFormSchema,
  isFromHealthApp,
  type MeasurementFormOutput,
  type MeasurementFormValues,
} from './measurementForm';
import { formatMeasurement, WEIGHT_LABEL } from './measurementText';
import { useMeasurementSeries } from './useMeasurementSeries';

export function MeasurementEditorScreen({ route }: ScreenProps<'MeasurementEditor'>) {
  const { measurementId, seriesKey } = route.params ?? {};
  const context = useAppContext();
  const formatter = useFormatter();
  const today = useToday();
  const confirm = useConfirm();
  const showToast = useToast();
  const { allSeries, weightUnit } = useMeasurementSeries();
  const [stored] = useState(() => context.store.getState().measurements.getById(measurementId));
  const [id] = useState(() => stored?.id ?? context.services.idGenerator.createId());

  const [defaultValues] = useState((): MeasurementFormValues => {
    const template = stored ?? allSeries.find(({ key }) => key === seriesKey)?.measurements[0];
    return {
      kind: template?.kind ?? 'weight',
      measuredAt: stored?.measuredAt ?? context.services.clock.getNow(),
      value: formatter.formatInput(stored?.value),
      weightUnit: stored?.kind === 'weight' ? stored.unit : weightUnit,
      name: template?.kind === 'custom' ? template.name : '',
      unit: template?.kind === 'custom' ? template.unit : '',
    };
  });
  const schema = createMeasurementFormSchema(formatter.preferences.decimalSeparator);
  const form = useForm<MeasurementFormValues, unknown, MeasurementFormOutput>({
    resolver: createSchemaResolver(schema),
    defaultValues,
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const save = useAction(async (values: MeasurementFormOutput) => {
    await saveMeasurement(context, { ...values, id });
    playHaptic('success');
    showToast({ message: 'Measurement saved' });
    leaveScreen();
  });

  const remove = useAction(async () => {
    const question = { title: 'Delete this value?', confirmLabel: 'Delete', destructive: true };
    if (!(await confirm(question))) return;
    await deleteMeasurement(context, id);
    leaveScreen();
  }, 'Couldn’t delete the value. Try again.');

  const deleteButton = stored && (
    <Button label="Delete value" variant="destructiveText" onPress={remove.run} />
  );

  if (stored && isFromHealthApp(stored)) {
    return (
      <Screen title={WEIGHT_LABEL} leading="close" footer={deleteButton}>
        <Text variant="overline">
          {formatter.formatDateTime(stored.measuredAt, today, stored.utcOffsetMinutes)}
        </Text>
        <Text variant="figure">
          {formatMeasurement(getDisplayValue(stored, weightUnit), weightUnit, formatter)}
        </Text>
        <Banner message="This weight is from the health app, so it can’t be edited here." />
      </Screen>
    );
  }
  return (
    <Screen
      title={stored ? 'Edit value' : 'New value'}
      leading="close"
      headerRight={
        <Controller
          control={form.control}
          name="measuredAt"
          render={({ field }) => (
            <DateTimePill
              value={field.value}
              utcOffsetMinutes={stored?.utcOffsetMinutes}
              maximumDate={today}
              onChange={field.onChange}
            />
          )}
        />
      }
      footer={
        <Button label="Save value" loading={save.isPending} onPress={form.handleSubmit(save.run)} />
      }
    >
      <MeasurementFields form={form} allSeries={allSeries} autoFocus={!stored} />
      {deleteButton}
    </Screen>
  );
}
