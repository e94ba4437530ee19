import { useState } from 'react';

import { Field } from '@/components/form/Field';
import { FormNumberField, FormSwitchRow, FormTextField } from '@/components/form/FormFields';
import { PhotosField } from '@/components/photos/PhotosField';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { ROUTES } from '@/domain/records/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords, useTables } from '@/hooks/useRecords';
import { selectIsHealthSyncOn } from '@/store/healthSelectors';
import { selectRecentClinics } from '@/store/sessionPrefill';
import { joinCaption } from '@/strings/createFormatter';
import { ROUTE_LABELS } from '@/strings/labels';

import { SideEffectsField } from './SideEffectsField';
import type { SessionForm } from './useSessionForm';

/** The fields that most sessions leave empty. A new session shows them after one tap. */
export function DetailsSection({ form }: { form: SessionForm }) {
  const { values, sessionDose } = form;
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(
    form.previous !== undefined || form.type.id === BUILTIN_TYPES.checkIn.id,
  );
  if (isExpanded) return <DetailFields form={form} />;

  const prefilledValues = joinCaption(
    values.route && ROUTE_LABELS[values.route],
    sessionDose.wasteMl !== undefined && `${formatter.formatVolume(sessionDose.wasteMl)} waste`,
    values.clinic,
  );
  return (
    <RowGroup>
      <ListRow
        aria-label="Photos, clinic and notes"
        aria-expanded={false}
        icon="camera-outline"
        title="Photos, clinic and notes"
        caption={prefilledValues || 'Optional'}
        trailing={<Icon name="add" size={22} color="secondaryText" />}
        onPress={() => setIsExpanded(true)}
      />
    </RowGroup>
  );
}

function DetailFields({ form }: { form: SessionForm }) {
  const { control, values, sessionDose, setValues } = form;
  const isHealthSyncOn = useRecords(selectIsHealthSyncOn);
  const clinics = selectRecentClinics(useTables());
  const hasOwnName = !sessionDose.vial && !values.productId;

  return (
    <>
      <PhotosField
        photos={values.photos}
        onChange={(photos) => setValues({ photos })}
        area={values.area}
        occurredAt={values.occurredAt}
      />
      {hasOwnName && form.showsField('product', 'productName') && (
        <FormTextField
          control={control}
          name="productName"
          label="Name"
          placeholder="What you used"
        />
      )}
      {!sessionDose.vial && form.showsField('substance', 'batch') && (
        <FormTextField
          control={control}
          name="batch"
          label="Batch"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {form.showsField('route', 'route') && (
        <Field label="Route">
          <ChipRow>
            {ROUTES.map((route) => (
              <Chip
                key={route}
                role="radio"
                label={ROUTE_LABELS[route]}
                selected={values.route === route}
                onPress={() => setValues({ route: values.route === route ? '' : route })}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {sessionDose.contents?.volumeMl !== undefined && (
        <FormNumberField
          control={control}
          name="wasteMl"
          label="Waste"
          suffix="mL"
          hint="Lost in the needle or spilled. It leaves the vial but is not part of the dose."
        />
      )}
      <FormTextField
        control={control}
        name="clinic"
        label="Clinic"
        autoCapitalize="words"
        footer={
          clinics.length > 0 && (
            <ChipRow>
              {clinics.map((clinic) => (
                <Chip
                  key={clinic}
                  role="radio"
                  label={clinic}
                  selected={values.clinic === clinic}
                  onPress={() => setValues({ clinic })}
                />
              ))}
            </ChipRow>
          )
        }
      />
      <SideEffectsField
        value={values.sideEffects}
        onChange={(sideEffects) => setValues({ sideEffects })}
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
      {(values.isMindful || (isHealthSyncOn && values.durationMinutes !== '')) && (
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="isMindful"
            icon="heart-outline"
            title="Count as mindful minutes"
            caption="Writes the duration to your health app"
          />
        </RowGroup>
      )}
    </>
  );
}
