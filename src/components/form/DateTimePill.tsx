import { useState } from 'react';

import { toLocalDate, toTimeOfDay, toTimestamp, toTimestampAtOffset } from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import type { WallClockTime } from '@/services/datePicker/DatePicker';

import { Chip } from '../ui/Chip';
import { DatePickerPrompt } from './DatePickerPrompt';

interface DateTimePillProps {
  label?: string;
  value: Timestamp;
  /** The offset in which `value` is shown and picked. Defaults to the device's time zone. */
  utcOffsetMinutes?: number;
  maximumDate?: LocalDate;
  onChange: (value: Timestamp) => void;
}

export function DateTimePill({
  label = 'Date and time',
  value,
  utcOffsetMinutes,
  maximumDate,
  onChange,
}: DateTimePillProps) {
  const today = useToday();
  const text = useFormatter().formatDateTime(value, today, utcOffsetMinutes);
  const [isOpen, setIsOpen] = useState(false);
  const shownTime = {
    date: toLocalDate(value, utcOffsetMinutes),
    time: toTimeOfDay(value, utcOffsetMinutes),
  };

  function handlePick({ date, time }: WallClockTime) {
    if (date === shownTime.date && time === shownTime.time) return;
    onChange(
      utcOffsetMinutes === undefined
        ? toTimestamp(date, time)
        : toTimestampAtOffset(date, time, utcOffsetMinutes),
    );
  }

  return (
    <>
      <Chip label={text} aria-label={`${label}, ${text}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePickerPrompt
          title={label}
          mode="datetime"
          value={shownTime}
          maximumDate={maximumDate}
          onPick={handlePick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
