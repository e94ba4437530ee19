import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormNumberField, FormSegmentedField, FormTextField } from '@/components/form/FormFields';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { toOptions } from '@/components/ui/Option';
import type { MeasurementSeries } from '@/domain/progress/measurementSeries';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import { MAX_UNIT_LENGTH, type Measurement, type WeightUnit } from '@/domain/records/measurement';
import { joinCaption } from '@/strings/createFormatter';
import { SPACING } from '@/theme/tokens';

import type { MeasurementFormOutput, MeasurementFormValues } from './measurementForm';
import { WEIGHT_LABEL } from './measurementText';

const KIND_OPTIONS = toOptions<Measurement['kind']>({ weight: WEIGHT_LABEL, custom: 'Other' });
const WEIGHT_UNIT_OPTIONS = toOptions<WeightUnit>({ kg: 'kg', lb: 'lb' });

interface MeasurementFieldsProps {
  form: UseFormReturn<MeasurementFormValues, unknown, MeasurementFormOutput>;
  allSeries: readonly MeasurementSeries[];
  /** Opens the keyboard on the value. */
  autoFocus: boolean;
}

export function MeasurementFields({ form, allSeries, autoFocus }: MeasurementFieldsProps) {
  const { control, setValue, clearErrors } = form;
  const [kind, name, unit] = useWatch({ control, name: ['kind', 'name', 'unit'] });
  const namedSeries = allSeries.filter((series) => series.name !== undefined);

  function fillFromSeries(series: MeasurementSeries) {
    setValue('name', series.name ?? '', { shouldDirty: true });
    setValue('unit', series.unit, { shouldDirty: true });
    clearErrors('name');
  }

  return (
    <>
      <FormSegmentedField
        control={control}
        name="kind"
        label="Measurement"
        options={KIND_OPTIONS}
      />
      {kind === 'custom' && (
        <View style={styles.nameGroup}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder="Waist, HbA1c, body fat"
            maxLength={MAX_NAME_LENGTH}
          />
          <ChipRow>
            {namedSeries.map((series) => (
              <Chip
                key={series.key}
                label={joinCaption(series.name, series.unit)}
                selected={series.name === name && series.unit === unit}
                onPress={() => fillFromSeries(series)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <View style={styles.row}>
        <FormNumberField
          control={control}
          name="value"
          label="Value"
          autoFocus={autoFocus}
          style={styles.column}
        />
        {kind === 'weight' ? (
          <FormSegmentedField
            control={control}
            name="weightUnit"
            label="Unit"
            options={WEIGHT_UNIT_OPTIONS}
            style={styles.column}
          />
        ) : (
          <FormTextField
            control={control}
            name="unit"
            label="Unit"
            placeholder="Optional"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_UNIT_LENGTH}
            style={styles.column}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  nameGroup: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  column: { flex: 1 },
});
