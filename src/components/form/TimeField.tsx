import { useState } from 'react';

import type { TimeOfDay } from '@/domain/records/fields';
import { useFormatter } from '@/hooks/useFormatter';

import { DatePickerPrompt } from './DatePickerPrompt';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** A day without a daylight saving change, so that the picker offers every time of day. */
const REFERENCE_DATE = '2001-01-01';

export interface TimeFieldProps extends FieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  disabled?: boolean;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        text={formatter.formatTimeOfDay(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerPrompt
          title={fieldProps.label}
          mode="time"
          value={{ date: REFERENCE_DATE, time: value }}
          onPick={({ time }) => onChange(time)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
