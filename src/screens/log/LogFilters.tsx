import { memo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getTreatmentIcon } from '@/components/TreatmentIcon';
import { Chip } from '@/components/ui/Chip';
import { toOptions, type Option } from '@/components/ui/Option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { toLocalDate } from '@/domain/localDate';
import type { Area } from '@/domain/records/fields';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { selectProductNames, type LogFilter } from '@/store/logSelectors';
import { SESSIONS_BY_TREATMENT_TYPE } from '@/store/sessionIndexes';
import type { Tables } from '@/store/tables';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { AREA_LABELS } from '@/strings/labels';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

interface ProductOption extends Option<string> {
  filter: Pick<LogFilter, 'productName' | 'vialId'>;
}

function getProductKey({ productName, vialId }: LogFilter): string | undefined {
  if (vialId !== undefined) return `vial:${vialId}`;
  return productName === undefined ? undefined : `name:${productName}`;
}

function createTreatmentOptions(tables: Tables): Option<string>[] {
  const sessionsByType = tables.sessions.getGroups(SESSIONS_BY_TREATMENT_TYPE);
  const types = tables.treatmentTypes.records;
  return [
    ...types.filter((type) => sessionsByType.has(type.id)),
    ...types.filter((type) => !sessionsByType.has(type.id) && !type.archived),
  ].map((type) => ({ value: type.id, label: type.name, icon: getTreatmentIcon(type) }));
}

/** Every name, then the single vials that share a name with another. */
function createProductOptions(tables: Tables, formatter: Formatter): ProductOption[] {
  const vials = tables.vials.records;
  const countVials = (name: string) => vials.filter((vial) => vial.productName === name).length;
  const nameOptions = selectProductNames(tables).map((productName) => ({
    value: `name:${productName}`,
    label: productName,
    caption: countVials(productName) > 1 ? `All ${countVials(productName)} vials` : undefined,
    filter: { productName },
  }));
  const vialOptions = vials
    .filter((vial) => countVials(vial.productName) > 1)
    .reverse()
    .map(({ id, productName, createdAt, batch }) => ({
      value: `vial:${id}`,
      label: productName,
      caption: joinCaption(
        `Vial added ${formatter.formatDate(toLocalDate(createdAt))}`,
        batch && `batch ${batch}`,
      ),
      filter: { productName, vialId: id },
    }));
  return [...nameOptions, ...vialOptions];
}

interface FilterChipProps<Choice extends Option<string>> {
  name: string;
  allLabel: string;
  value: Choice['value'] | undefined;
  valueLabel: string | undefined;
  /** Called when the sheet opens, so that typing a search does not rebuild the options. */
  createOptions: () => Choice[];
  onSelect: (option: Choice | undefined) => void;
}

function FilterChip<Choice extends Option<string>>({
  name,
  allLabel,
  value,
  valueLabel,
  createOptions,
  onSelect,
}: FilterChipProps<Choice>) {
  const [options, setOptions] = useState<Choice[]>();
  return (
    <>
      <Chip
        dropdown
        label={valueLabel ?? name}
        aria-label={`${name} filter, ${valueLabel ?? allLabel}`}
        selected={value !== undefined}
        onPress={() => setOptions(createOptions())}
      />
      {options && (
        <OptionSheet<string | undefined>
          visible
          title={name}
          options={[
            { value: undefined, label: allLabel, icon: options[0]?.icon && 'apps-outline' },
            ...options,
          ]}
          value={value}
          onSelect={(selected) => onSelect(options.find((option) => option.value === selected))}
          onClose={() => setOptions(undefined)}
        />
      )}
    </>
  );
}

interface LogFiltersProps {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

export const LogFilters = memo(function LogFilters({ filter, onChange }: LogFiltersProps) {
  const { store } = useAppContext();
  const treatmentTypes = useRecords((tables) => tables.treatmentTypes);
  const formatter = useFormatter();
  const { treatmentTypeId, area, productName, vialId } = filter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        name="Treatment"
        allLabel="All treatments"
        value={treatmentTypeId}
        valueLabel={treatmentTypes.getById(treatmentTypeId)?.name}
        createOptions={() => createTreatmentOptions(store.getState())}
        onSelect={(option) => onChange({ ...filter, treatmentTypeId: option?.value })}
      />
      <FilterChip<Option<Area>>
        name="Area"
        allLabel="All areas"
        value={area}
        valueLabel={area && AREA_LABELS[area]}
        createOptions={() => toOptions(AREA_LABELS)}
        onSelect={(option) => onChange({ ...filter, area: option?.value })}
      />
      <FilterChip
        name="Product"
        allLabel="All products"
        value={getProductKey(filter)}
        valueLabel={productName && joinCaption(productName, vialId && 'one vial')}
        createOptions={() => createProductOptions(store.getState(), formatter)}
        onSelect={(option) =>
          onChange({
            ...filter,
            productName: option?.filter.productName,
            vialId: option?.filter.vialId,
          })
        }
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_MARGIN },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
