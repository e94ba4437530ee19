import { useController, useWatch } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { toSubstanceKey } from '@/domain/dose';
import type { Vial } from '@/domain/records/vial';
import { useRecords } from '@/hooks/useRecords';

import type { VialFormControl } from './vialForm';

const MAX_SUBSTANCE_COUNT = 4;

/** The distinct substances of the newest vials that are not blends. */
function listRecentSubstances(vials: readonly Vial[]): string[] {
  const entries = vials
    .filter((vial) => !vial.components)
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(({ substance }) => [toSubstanceKey(substance), substance] as const);
  return [...new Map(entries).values()].slice(0, MAX_SUBSTANCE_COUNT);
}

/** Dose and concentration warnings compare by substance, which a refill's name may not match. */
export function SameSubstanceField({ control }: { control: VialFormControl }) {
  const substances = listRecentSubstances(useRecords((tables) => tables.vials.records));
  const [productName, components] = useWatch({ control, name: ['productName', 'components'] });
  const { field } = useController({ control, name: 'components.0.substance' });
  if (substances.length === 0 || components.length > 1) return null;

  const selectedKey = toSubstanceKey(field.value || productName);
  return (
    <Field label="Same substance as" hint="Stipple then warns you if the strength has changed.">
      <ChipRow>
        {substances.map((substance) => (
          <Chip
            key={substance}
            role="radio"
            label={substance}
            selected={toSubstanceKey(substance) === selectedKey}
            onPress={() => field.onChange(field.value === substance ? '' : substance)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
