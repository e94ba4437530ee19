import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { createDecimalSchema } from '@/components/form/decimalSchemas';
import { FormNumberField, FormSwitchRow, FormTextField } from '@/components/form/FormFields';
import { SelectField } from '@/components/form/SelectField';
import { CATEGORY_ICONS } from '@/components/TreatmentIcon';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { toOptions } from '@/components/ui/Option';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { getCategoryDefaults } from '@/domain/builtinTreatmentTypes';
import type { DecimalSeparator } from '@/domain/decimalInput';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import {
  MAX_INTERVAL_DAYS,
  TREATMENT_CATEGORIES,
  type TreatmentCategory,
  type TreatmentType,
} from '@/domain/records/treatmentType';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import { saveTreatmentType } from '@/store/treatmentTypeActions';
import { CATEGORY_LABELS } from '@/strings/labels';

const CATEGORY_OPTIONS = toOptions(CATEGORY_LABELS).map((option) => ({
  ...option,
  icon: CATEGORY_ICONS[option.value],
}));

function createFormSchema(otherTypes: readonly TreatmentType[], separator: DecimalSeparator) {
  const isUnique = (name: string) =>
    otherTypes.every((type) => type.name.toLowerCase() !== name.toLowerCase());
  return z.object({
    name: z.string().trim().min(1, 'Enter a name.').refine(isUnique, 'Another type has this name.'),
    category: z.enum(TREATMENT_CATEGORIES),
    minIntervalDays: createDecimalSchema(separator, {
      isInteger: true,
      min: 0,
      max: MAX_INTERVAL_DAYS,
    }),
    usesSiteMap: z.boolean(),
    archived: z.boolean(),
  });
}

export function TreatmentTypeEditorScreen({ route }: ScreenProps<'TreatmentTypeEditor'>) {
  const context = useAppContext();
  const { decimalSeparator } = useFormatter().preferences;
  const types = useRecords((tables) => tables.treatmentTypes);
  const type = types.getById(route.params?.treatmentTypeId);
  const schema = createFormSchema(
    types.records.filter((other) => other !== type),
    decimalSeparator,
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: {
      name: type?.name ?? '',
      category: type?.category ?? 'other',
      minIntervalDays: String(type?.minIntervalDays ?? 0),
      usesSiteMap: type?.usesSiteMap ?? false,
      archived: type?.archived ?? false,
    },
    resolver: createSchemaResolver(schema),
  });
  const usesSiteMap = useWatch({ control, name: 'usesSiteMap' });
  const { isDirty, dirtyFields, errors } = formState;
  const leaveScreen = useDiscardGuard(isDirty);

  /** A new type follows its category's defaults until the user sets its own. */
  function applyCategoryDefaults(category: TreatmentCategory) {
    if (type) return;
    const defaults = getCategoryDefaults(category);
    if (!dirtyFields.minIntervalDays) setValue('minIntervalDays', String(defaults.minIntervalDays));
    if (!dirtyFields.usesSiteMap) setValue('usesSiteMap', defaults.usesSiteMap);
  }

  const save = useAction(async (values: z.output<typeof schema>) => {
    await saveTreatmentType(context, {
      ...values,
      id: type?.id ?? context.services.idGenerator.createId(),
      builtin: type?.builtin ?? false,
    });
    playHaptic('success');
    leaveScreen();
  });

  return (
    <Screen
      title={type?.name ?? 'New treatment type'}
      leading="close"
      footer={
        <Button label="Save type" loading={save.isPending} onPress={handleSubmit(save.run)} />
      }
    >
      {!type?.builtin && (
        <>
          <FormTextField control={control} name="name" label="Name" maxLength={MAX_NAME_LENGTH} />
          <Controller
            control={control}
            name="category"
            render={({ field }) => (
              <SelectField
                label="Category"
                hint="Decides which fields a session shows."
                options={CATEGORY_OPTIONS}
                value={field.value}
                onChange={(category) => {
                  field.onChange(category);
                  applyCategoryDefaults(category);
                }}
              />
            )}
          />
        </>
      )}
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="usesSiteMap"
          icon="locate-outline"
          title="Site map"
          caption="Mark points on the face and body"
        />
      </RowGroup>
      {(usesSiteMap || errors.minIntervalDays) && (
        <FormNumberField
          control={control}
          name="minIntervalDays"
          label="Over-treatment interval"
          suffix="days"
          integer
          hint="The map warns when you mark a site again sooner. 0 turns the warning off."
        />
      )}
      {type && (
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="archived"
            icon="archive-outline"
            title="Archived"
            caption="Hidden from pickers, kept in your history"
          />
        </RowGroup>
      )}
    </Screen>
  );
}
