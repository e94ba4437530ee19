import { useState } from 'react';

import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import { MAX_SIDE_EFFECT_COUNT } from '@/domain/records/session';

const COMMON_SIDE_EFFECTS = [
  'Redness',
  'Swelling',
  'Bruising',
  'Itching',
  'Peeling',
  'Nausea',
  'Headache',
  'Fatigue',
];

interface SideEffectsFieldProps {
  value: string[];
  onChange: (value: string[]) => void;
}

export function SideEffectsField({ value, onChange }: SideEffectsFieldProps) {
  const [customText, setCustomText] = useState<string>();
  const isFull = value.length >= MAX_SIDE_EFFECT_COUNT;

  function addCustomSideEffect() {
    const name = customText?.trim();
    if (name && !value.includes(name)) onChange([...value, name]);
    setCustomText(undefined);
  }

  return (
    <Field label="Side effects">
      <ChipRow>
        {[...new Set([...COMMON_SIDE_EFFECTS, ...value])].map((name) => {
          const isSelected = value.includes(name);
          return (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              selected={isSelected}
              disabled={isFull && !isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((other) => other !== name) : [...value, name])
              }
            />
          );
        })}
        <Chip
          label="Other"
          aria-label="Add another side effect"
          icon="add"
          disabled={isFull}
          onPress={() => setCustomText('')}
        />
      </ChipRow>
      <Sheet
        visible={customText !== undefined}
        title="Another side effect"
        onClose={() => setCustomText(undefined)}
        footer={<Button label="Add" onPress={addCustomSideEffect} />}
      >
        <TextField
          label="Side effect"
          autoFocus
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setCustomText}
          onSubmitEditing={addCustomSideEffect}
        />
      </Sheet>
    </Field>
  );
}
