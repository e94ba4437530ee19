import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { toOptions } from '@/components/ui/Option';
import type { Area } from '@/domain/records/fields';
import { PHOTO_AREA_LABELS } from '@/strings/photoDescriptions';

const AREA_OPTIONS = toOptions(PHOTO_AREA_LABELS);

export function AreaChips({ value, onChange }: { value: Area; onChange: (area: Area) => void }) {
  return (
    <View role="radiogroup" aria-label="Area">
      <ChipRow>
        {AREA_OPTIONS.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
