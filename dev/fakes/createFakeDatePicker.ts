import type { DatePicker } from '@/services/datePicker/DatePicker';

export function createFakeDatePicker(): DatePicker {
  return {};
}
