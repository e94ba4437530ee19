import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod/v3';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { DateTimePill } from '@/components/form/DateTimePill';
import { FormSegmentedField, FormTextField } from '@/components/form/FormFields';
import { PhotosField } from '@/components/photos/PhotosField';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { toOptions } from '@/components/ui/Option';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useToast } from '@/components/ui/useToast';
import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { MAX_NOTES_LENGTH } from '@/domain/records/fields';
import { sessionSchema } from '@/domain/records/session';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routeParams';
import { saveSessions } from '@/store/sessionActions';
import { PHOTO_AREA_LABELS } from '@/strings/photoDescriptions';

const AREA_OPTIONS = toOptions(PHOTO_AREA_LABELS);

const checkInSchema = sessionSchema
  .pick({ occurredAt: true, area: true, notes: true })
  .extend({ photos: sessionSchema.shape.photos.min(1, 'Add at least one photo.') });
type CheckInValues = z.infer<typeof checkInSchema>;

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  const context = useAppContext();
  const today = useToday();
  const showToast = useToast();
  const [id] = useState(() => context.services.idGenerator.createId());
  const [openedAt] = useState(() => context.services.clock.getNow());
  const { control, handleSubmit, formState } = useForm<CheckInValues>({
    resolver: createSchemaResolver(checkInSchema),
    defaultValues: {
      occurredAt: openedAt,
      area: route.params?.area ?? 'face',
      notes: '',
      photos: [],
    },
  });
  const [area, occurredAt] = useWatch({ control, name: ['area', 'occurredAt'] });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const save = useAction(async (values: CheckInValues) => {
    const treatmentTypeId = BUILTIN_TYPES.checkIn.id;
    await saveSessions(context, [{ ...values, id, treatmentTypeId, doseUnit: 'none' }]);
    playHaptic('success');
    showToast({ message: 'Check-in saved' });
    leaveScreen();
  });

  return (
    <Screen
      title="Check-in"
      leading="close"
      headerRight={
        <Controller
          control={control}
          name="occurredAt"
          render={({ field }) => (
            <DateTimePill value={field.value} maximumDate={today} onChange={field.onChange} />
          )}
        />
      }
      footer={
        <Button label="Save check-in" loading={save.isPending} onPress={handleSubmit(save.run)} />
      }
    >
      <FormSegmentedField control={control} name="area" label="Area" options={AREA_OPTIONS} />
      <Controller
        control={control}
        name="photos"
        render={({ field, fieldState }) => (
          <PhotosField
            photos={field.value}
            onChange={field.onChange}
            area={area}
            occurredAt={occurredAt}
            defaultKind="checkin"
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What has changed?"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </Screen>
  );
}
