import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Locale } from './Locale';

export function createDeviceLocale(): Locale {
  return {
    getPreferences() {
      const [locale] = getLocales();
      const [calendar] = getCalendars();
      return {
        languageTag: locale.languageTag,
        decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
        uses24HourClock: calendar.uses24hourClock ?? true,
        firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
        timeZone: calendar.timeZone ?? 'UTC',
      };
    },
  };
}
