import { useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { toOptions, type Option } from '@/components/ui/Option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAction } from '@/components/ui/useAction';
import type { AmountUnit } from '@/domain/records/fields';
import type { WeightUnit } from '@/domain/records/measurement';
import { SYRINGE_CAPACITIES_ML, type Settings } from '@/domain/records/settings';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { selectSettings, updateSettings } from '@/store/settings';
import { APPEARANCE_LABELS } from '@/strings/labels';

const DOSE_UNIT_OPTIONS: Option<AmountUnit>[] = [
  { value: 'mg', label: 'mg', caption: 'Milligrams' },
  { value: 'mcg', label: 'mcg', caption: 'Micrograms' },
  { value: 'g', label: 'g', caption: 'Grams' },
  { value: 'IU', label: 'IU', caption: 'International units' },
  { value: 'units', label: 'units', caption: 'As on a toxin label, not syringe units' },
  { value: 'mL', label: 'mL', caption: 'Millilitres' },
];

const WEIGHT_UNIT_OPTIONS: Option<WeightUnit>[] = [
  { value: 'kg', label: 'kg', caption: 'Kilograms' },
  { value: 'lb', label: 'lb', caption: 'Pounds' },
];

export function PreferenceSections() {
  const context = useAppContext();
  const formatter = useFormatter();
  const settings = useRecords(selectSettings);
  const update = useAction((changes: Partial<Settings>) => updateSettings(context, changes));
  const syringeOptions = SYRINGE_CAPACITIES_ML.map((capacityMl) => ({
    value: capacityMl,
    label: formatter.formatDose(capacityMl, 'mL'),
  }));

  return (
    <>
      <Section title="Units" footnote="Syringe units are U-100: 100 syringe units make 1 mL.">
        <RowGroup>
          <OptionRow
            icon="flask-outline"
            title="Default dose unit"
            options={DOSE_UNIT_OPTIONS}
            value={settings.defaultUnit}
            onChange={(defaultUnit) => update.run({ defaultUnit })}
          />
          <OptionRow
            icon="syringe"
            title="Syringe size"
            options={syringeOptions}
            value={settings.syringeCapacityMl}
            onChange={(syringeCapacityMl) => update.run({ syringeCapacityMl })}
          />
          <OptionRow
            icon="scale-outline"
            title="Weight unit"
            options={WEIGHT_UNIT_OPTIONS}
            value={settings.weightUnit}
            onChange={(weightUnit) => update.run({ weightUnit })}
          />
        </RowGroup>
      </Section>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={toOptions(APPEARANCE_LABELS)}
          value={settings.appearance}
          onChange={(appearance) => void update.run({ appearance })}
        />
      </Section>
    </>
  );
}

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

function OptionRow<Value extends string | number>({
  icon,
  title,
  options,
  value,
  onChange,
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={valueLabel}
        aria-label={`${title}, ${valueLabel}`}
        chevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
