import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useVisibleResult } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { toSubstanceKey } from '@/domain/dose';
import {
  changeDoseEntryUnit,
  getDisplayedEntry,
  getDoseEntryUnits,
  resolveDose,
  type DoseEntry,
  type DoseEntryError,
} from '@/domain/doseEntry';
import type { BlendComponent, DoseBasis, VialContents } from '@/domain/records/vial';
import { useFormatter } from '@/hooks/useFormatter';
import { describeDose, describeDoseEntryError, getUnitLabel } from '@/strings/doseDescriptions';
import { SPACING } from '@/theme/tokens';

/** Errors that typing more digits does not resolve, so they show before the form is submitted. */
const IMMEDIATE_ERRORS: readonly DoseEntryError[] = [
  'invalid',
  'ambiguous',
  'out_of_range',
  'incompatible_unit',
  'volume_required',
  'basis_required',
];

interface DoseFieldProps extends Partial<FieldProps> {
  value: DoseEntry;
  onChange: (value: DoseEntry) => void;
  /** Of the chosen vial. It decides the units on offer and adds a blend's basis. */
  contents: VialContents | undefined;
}

export function DoseField({
  label = 'Dose',
  value,
  onChange,
  contents,
  error,
  style,
  ...fieldProps
}: DoseFieldProps) {
  const formatter = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  useVisibleResult(isFocused);
  const { decimalSeparator } = formatter.preferences;
  const { text, unit } = getDisplayedEntry(value, contents, decimalSeparator);
  const units = getDoseEntryUnits(contents);
  const resolution = resolveDose(value, contents, decimalSeparator);
  const immediateError =
    'error' in resolution && IMMEDIATE_ERRORS.includes(resolution.error)
      ? describeDoseEntryError(resolution.error, value, contents, decimalSeparator)
      : undefined;

  return (
    <View style={[styles.field, style]}>
      <NumberField
        {...fieldProps}
        label={label}
        suffix={getUnitLabel(unit)}
        error={immediateError ?? error}
        value={text}
        onChangeText={(nextText) => onChange({ text: nextText, unit, basis: value.basis })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <SegmentedControl
        label={`${label} unit`}
        options={units.map((option) => ({ value: option, label: getUnitLabel(option) }))}
        value={unit}
        onChange={(nextUnit) => onChange(changeDoseEntryUnit(value, nextUnit, contents))}
      />
      {'dose' in resolution && resolution.dose.unit !== unit && (
        <Text variant="rowTitle" tabular aria-live="polite">
          That is a dose of {describeDose(resolution.dose, formatter)}.
        </Text>
      )}
      {units.includes('units') && units.includes('syringe_units') && (
        <Text variant="caption">
          “Units” are the product’s own, as on its label. “Syringe units” are the marks on a
          syringe.
        </Text>
      )}
      {contents?.components && (
        <BasisField
          components={contents.components}
          value={value.basis}
          onChange={(basis) => onChange({ ...value, basis })}
        />
      )}
    </View>
  );
}

interface BasisFieldProps {
  components: readonly BlendComponent[];
  value: DoseBasis | undefined;
  onChange: (value: DoseBasis) => void;
}

function BasisField({ components, value, onChange }: BasisFieldProps) {
  const selectedKey = value?.kind === 'component' ? toSubstanceKey(value.substance) : undefined;
  return (
    <Field label="This dose measures" style={styles.basis}>
      <ChipRow>
        {components.map(({ substance }) => (
          <Chip
            key={substance}
            role="radio"
            label={substance}
            selected={toSubstanceKey(substance) === selectedKey}
            onPress={() => onChange({ kind: 'component', substance })}
          />
        ))}
        <Chip
          role="radio"
          label="Whole blend"
          selected={value?.kind === 'total'}
          onPress={() => onChange({ kind: 'total' })}
        />
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  basis: { gap: SPACING.xs, marginTop: SPACING.sm },
});
