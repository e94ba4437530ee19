import { useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { FormDateField, FormNumberField, FormTextField } from '@/components/form/FormFields';
import { Section } from '@/components/ui/Section';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/records/fields';
import { useToday } from '@/hooks/useNow';

import type { VialFormControl } from './vialForm';

/** Substance, origin, dates and supply settings. Only a new vial has an opening amount. */
export function DetailsFields({ control, isNew }: { control: VialFormControl; isNew: boolean }) {
  const today = useToday();
  const [kind, amountUnit, diluentMl, components] = useWatch({
    control,
    name: ['kind', 'amountUnit', 'diluentMl', 'components'],
  });
  return (
    <>
      <Section title="Details" />
      {kind === 'powder' && diluentMl.trim() !== '' && (
        <FormDateField
          control={control}
          name="reconstitutedAt"
          label="Mixed on"
          maximumDate={today}
        />
      )}
      {(kind === 'volume' || components.length === 1) && (
        <FormTextField
          control={control}
          name="components.0.substance"
          label="Substance"
          placeholder="Same as the product name"
          hint="Doses are compared and charted by substance."
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
        />
      )}
      <FieldRow>
        <FormTextField control={control} name="vendor" label="Vendor" maxLength={MAX_NAME_LENGTH} />
        <FormTextField
          control={control}
          name="batch"
          label="Batch"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
        />
      </FieldRow>
      <FormDateField control={control} name="expiry" label="Expiry" clearable />
      <FieldRow>
        <FormNumberField
          control={control}
          name="discardAfterDays"
          label="Discard after"
          suffix="days"
          integer
          hint={kind === 'powder' ? 'Counted from mixing.' : 'Counted from first use.'}
        />
        <FormNumberField
          control={control}
          name="reorderDays"
          label="Reorder at"
          suffix="days"
          integer
          hint="Days of supply left."
        />
      </FieldRow>
      {isNew && (
        <FormNumberField
          control={control}
          name="openingAmount"
          label="Left now"
          suffix={kind === 'volume' ? 'mL' : amountUnit}
          hint="Only for a vial that is already partly used."
        />
      )}
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </>
  );
}
