import type { DatePicker } from './DatePicker';

export function createDeviceDatePicker(): DatePicker {
  return {};
}
