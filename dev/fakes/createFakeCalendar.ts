import type { Calendar } from '@/services/calendar/Calendar';

export function createFakeCalendar(): Calendar {
  return {};
}
