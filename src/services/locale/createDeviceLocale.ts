import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';

import type { Locale, LocalePreferences } from './Locale';

function readPreferences(): LocalePreferences {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    timeZone: calendar.timeZone ?? 'UTC',
  };
}

/** Every render reads the preferences, so the native calls run only when the app state changes. */
export function createDeviceLocale(): Locale {
  let preferences = readPreferences();
  AppState.addEventListener('change', () => {
    preferences = readPreferences();
  });
  return { getPreferences: () => preferences };
}
