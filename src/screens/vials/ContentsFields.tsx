import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import {
  FormDateField,
  FormNumberField,
  FormSegmentedField,
  FormTextField,
} from '@/components/form/FormFields';
import { Button } from '@/components/ui/Button';
import { AMOUNT_UNITS, MAX_NAME_LENGTH, type AmountUnit } from '@/domain/records/fields';
import { MAX_BLEND_COMPONENT_COUNT } from '@/domain/records/vial';
import { getCompatibleUnits } from '@/domain/units';
import { useToday } from '@/hooks/useNow';

import type { VialFormControl } from './vialForm';

interface ContentsFieldsProps {
  control: VialFormControl;
  /** The unit of a used vial. Only its family is on offer. */
  lockedUnit?: AmountUnit;
  diluentHint?: string;
}

/** What is in the vial. The fields depend on its kind. */
export function ContentsFields({ control, lockedUnit, diluentHint }: ContentsFieldsProps) {
  const today = useToday();
  const { fields, append, remove } = useFieldArray({ control, name: 'components' });
  const [kind, amountUnit, diluentMl] = useWatch({
    control,
    name: ['kind', 'amountUnit', 'diluentMl'],
  });
  const isBlend = kind !== 'volume' && fields.length > 1;
  const units = lockedUnit ? getCompatibleUnits(lockedUnit) : AMOUNT_UNITS;
  const amountLabel = kind === 'premixed' ? 'Strength' : 'Amount';

  function renderSubstanceField(index: number) {
    return (
      <FormTextField
        control={control}
        name={`components.${index}.substance`}
        label={isBlend ? `Substance ${index + 1}` : 'Substance'}
        placeholder={isBlend ? undefined : 'Same as the product name'}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
      />
    );
  }

  function renderAmountField(index: number) {
    return (
      <FormNumberField
        control={control}
        name={`components.${index}.amount`}
        label={isBlend ? `${amountLabel} ${index + 1}` : amountLabel}
        suffix={amountUnit}
      />
    );
  }

  if (kind === 'volume') {
    return (
      <>
        {renderSubstanceField(0)}
        <FormNumberField control={control} name="fillVolumeMl" label="Volume" suffix="mL" />
      </>
    );
  }

  const labelVolumeField = kind === 'premixed' && (
    <FormNumberField control={control} name="labelVolumeMl" label="Per" suffix="mL" />
  );

  return (
    <>
      {fields.map((field, index) =>
        isBlend ? (
          <FieldRow key={field.id}>
            {renderSubstanceField(index)}
            {renderAmountField(index)}
          </FieldRow>
        ) : (
          <View key={field.id}>{renderSubstanceField(index)}</View>
        ),
      )}
      <View style={styles.blendActions}>
        {fields.length < MAX_BLEND_COMPONENT_COUNT && (
          <Button
            variant="text"
            icon="add"
            label={isBlend ? 'Add a substance' : 'Make it a blend'}
            onPress={() => append({ substance: '', amount: '' })}
          />
        )}
        {isBlend && (
          <Button
            variant="text"
            label="Remove last"
            aria-label="Remove last substance"
            onPress={() => remove(fields.length - 1)}
          />
        )}
      </View>
      {isBlend ? (
        labelVolumeField
      ) : (
        <FieldRow key={fields[0]?.id}>
          {renderAmountField(0)}
          {labelVolumeField}
        </FieldRow>
      )}
      <FormSegmentedField
        control={control}
        name="amountUnit"
        label="Unit on the label"
        options={units
          .filter((unit) => unit !== 'mL')
          .map((unit) => ({ value: unit, label: unit }))}
      />
      {kind === 'premixed' ? (
        <FormNumberField
          control={control}
          name="fillVolumeMl"
          label="Fill volume"
          suffix="mL"
          hint="All the liquid in a full vial or pen."
        />
      ) : (
        <FormNumberField
          control={control}
          name="diluentMl"
          label="Diluent"
          suffix="mL"
          hint={diluentHint ?? 'Leave this empty until you mix the vial.'}
        />
      )}
      {kind === 'powder' && diluentMl.trim() !== '' && (
        <FormDateField
          control={control}
          name="reconstitutedAt"
          label="Mixed on"
          maximumDate={today}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  blendActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -12,
    marginBottom: -8,
  },
});
