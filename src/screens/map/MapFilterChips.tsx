import { useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useRecords } from '@/hooks/useRecords';
import { WINDOWS_DAYS, type MapFilters } from '@/store/mapSelectors';

const ALL_TREATMENTS = { value: undefined, label: 'All treatments' };
const WINDOW_OPTIONS = WINDOWS_DAYS.map((days) => ({ value: days, label: `${days} days` }));

interface MapFilterChipsProps {
  filters: MapFilters;
  onChange: (filters: MapFilters) => void;
}

export function MapFilterChips({ filters, onChange }: MapFilterChipsProps) {
  const [openSheet, setOpenSheet] = useState<'treatment' | 'window'>();
  const treatmentTypes = useRecords((tables) => tables.treatmentTypes);
  const typeName = treatmentTypes.getById(filters.treatmentTypeId)?.name ?? ALL_TREATMENTS.label;
  const typeOptions = treatmentTypes.records
    .filter((type) => type.usesSiteMap)
    .map((type) => ({ value: type.id, label: type.name }));
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <ChipRow>
      <Chip
        dropdown
        label={typeName}
        aria-label={`Treatment, ${typeName}`}
        selected={filters.treatmentTypeId !== undefined}
        onPress={() => setOpenSheet('treatment')}
      />
      <Chip
        dropdown
        selected
        label={`${filters.windowDays} days`}
        aria-label={`Time window, ${filters.windowDays} days`}
        onPress={() => setOpenSheet('window')}
      />
      <OptionSheet<string | undefined>
        visible={openSheet === 'treatment'}
        title="Treatment"
        options={[ALL_TREATMENTS, ...typeOptions]}
        value={filters.treatmentTypeId}
        onSelect={(treatmentTypeId) => onChange({ ...filters, treatmentTypeId })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'window'}
        title="Time window"
        options={WINDOW_OPTIONS}
        value={filters.windowDays}
        onSelect={(windowDays) => onChange({ ...filters, windowDays })}
        onClose={closeSheet}
      />
    </ChipRow>
  );
}
