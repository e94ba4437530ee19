import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { FormNumberField, FormSegmentedField, FormTextField } from '@/components/form/FormFields';
import { Button } from '@/components/ui/Button';
import { AMOUNT_UNITS, MAX_NAME_LENGTH, type AmountUnit } from '@/domain/records/fields';
import { MAX_BLEND_COMPONENT_COUNT } from '@/domain/records/vial';
import { getCompatibleUnits } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/tokens';

import type { VialFormControl } from './vialForm';

interface ContentsFieldsProps {
  control: VialFormControl;
  /** The unit of a used vial. Only its family is on offer. */
  lockedUnit?: AmountUnit;
  /** The diluent of the vial that is being copied. */
  previousDiluentMl?: number;
}

/** The quantities of a powder or premixed vial. */
export function ContentsFields({ control, lockedUnit, previousDiluentMl }: ContentsFieldsProps) {
  const formatter = useFormatter();
  const { fields, append, remove } = useFieldArray({ control, name: 'components' });
  const [kind, amountUnit] = useWatch({ control, name: ['kind', 'amountUnit'] });
  const isBlend = fields.length > 1;
  const isPremixed = kind === 'premixed';
  const amountLabel = isPremixed ? 'Strength' : 'Amount';
  const unitOptions = (lockedUnit ? getCompatibleUnits(lockedUnit) : AMOUNT_UNITS)
    .filter((unit) => unit !== 'mL')
    .map((unit) => ({ value: unit, label: unit }));
  const diluentHint = previousDiluentMl
    ? `Once mixed. Last time: ${formatter.formatDose(previousDiluentMl, 'mL')}.`
    : 'Once you mix it.';

  return (
    <>
      {isBlend &&
        fields.map((field, index) => (
          <FieldRow key={field.id}>
            <FormTextField
              control={control}
              name={`components.${index}.substance`}
              label={`Substance ${index + 1}`}
              maxLength={MAX_NAME_LENGTH}
              autoCorrect={false}
            />
            <FormNumberField
              control={control}
              name={`components.${index}.amount`}
              label={`${amountLabel} ${index + 1}`}
              suffix={amountUnit}
            />
          </FieldRow>
        ))}
      <FieldRow>
        {!isBlend && (
          <FormNumberField
            control={control}
            name="components.0.amount"
            label={amountLabel}
            suffix={amountUnit}
            hint={isPremixed ? 'As on the label.' : 'In a full vial.'}
          />
        )}
        {isPremixed && (
          <FormNumberField
            control={control}
            name="labelVolumeMl"
            label={isBlend ? 'Strengths are per' : 'Per'}
            suffix="mL"
          />
        )}
        {!isPremixed && (
          <FormNumberField
            control={control}
            name="diluentMl"
            label="Diluent"
            suffix="mL"
            hint={diluentHint}
          />
        )}
      </FieldRow>
      <FormSegmentedField
        control={control}
        name="amountUnit"
        label="Unit on the label"
        options={unitOptions}
      />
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
      {isPremixed && (
        <FormNumberField
          control={control}
          name="fillVolumeMl"
          label="Fill volume"
          suffix="mL"
          hint="All the liquid in a full vial or pen."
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
    marginVertical: -SPACING.sm,
  },
});
