import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/Option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { StatusChip } from '@/components/ui/StatusChip';

interface SeriesPickerProps {
  title: string;
  options: readonly Option<string>[];
  value: string | undefined;
  onChange: (value: string) => void;
}

/** Names the series that a chart shows, and offers the others if there are any. */
export function SeriesPicker({ title, options, value, onChange }: SeriesPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label;
  if (label === undefined) return null;
  if (options.length === 1) return <StatusChip label={label} />;

  return (
    <>
      <Chip
        dropdown
        label={label}
        aria-label={`${title}, ${label}`}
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
