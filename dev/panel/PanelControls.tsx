import { useReducer } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { FakeServices } from '@dev/fakes/createFakeServices';

export interface SectionProps {
  fakes: FakeServices;
}

interface ChoiceControlProps<Value> {
  label: string;
  values: readonly Value[];
  getValue: () => Value;
  setValue: (value: Value) => void;
}

/** Selects one behaviour of a fake. */
export function ChoiceControl<Value extends string | boolean>({
  label,
  values,
  getValue,
  setValue,
}: ChoiceControlProps<Value>) {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  return (
    <View>
      <Text variant="caption">{label}</Text>
      <ChipRow>
        {values.map((value) => (
          <Chip
            key={String(value)}
            role="radio"
            label={String(value)}
            selected={value === getValue()}
            onPress={() => {
              setValue(value);
              renderAgain();
            }}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** One button per entry, labelled with its key. */
export function ActionControls({ actions }: { actions: Record<string, () => unknown> }) {
  return (
    <ChipRow>
      {Object.entries(actions).map(([label, action]) => (
        <Chip key={label} label={label} onPress={action} />
      ))}
    </ChipRow>
  );
}
