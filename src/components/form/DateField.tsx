import { useState } from 'react';

import type { LocalDate } from '@/domain/records/fields';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';

import { DatePickerPrompt } from './DatePickerPrompt';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps {
  value: LocalDate | undefined;
  onChange: (value: LocalDate) => void;
  /** Adds a clear button. */
  onClear?: () => void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  placeholder?: string;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder = 'Not set',
  ...fieldProps
}: DateFieldProps) {
  const formatter = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const defaultDate = clampDate(today, minimumDate, maximumDate);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        placeholder={placeholder}
        text={value ? formatter.formatDate(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerPrompt
          title={fieldProps.label}
          mode="date"
          value={{ date: value || defaultDate, time: '12:00' }}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onPick={({ date }) => onChange(date)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function clampDate(date: LocalDate, minimumDate = date, maximumDate = date): LocalDate {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}
