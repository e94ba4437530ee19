import type { ComponentType } from 'react';

import type { LocalDate, TimeOfDay } from '@/domain/records/fields';

export interface WallClockTime {
  date: LocalDate;
  time: TimeOfDay;
}

export interface DatePickerRequest {
  /** The part of `value` that the user can change. */
  mode: 'date' | 'time' | 'datetime';
  value: WallClockTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
}

export interface InlinePickerProps extends DatePickerRequest {
  onChange: (value: WallClockTime) => void;
  colorScheme: 'light' | 'dark';
  accentColor: string;
}

/** A view that the app shows in its own sheet. */
export interface InlineDatePicker {
  kind: 'inline';
  Picker: ComponentType<InlinePickerProps>;
}

/** A dialog that the system shows. */
export interface DialogDatePicker {
  kind: 'dialog';
  /** Resolves to `undefined` when the user cancels. */
  open(request: DatePickerRequest): Promise<WallClockTime | undefined>;
}

export type DatePicker = InlineDatePicker | DialogDatePicker;
