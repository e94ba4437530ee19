import type { LocalePreferences } from '@/services/locale/Locale';

export function createFakeLocale() {
  let preferences: LocalePreferences = {
    languageTag: 'en-GB',
    decimalSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  return {
    getPreferences: () => preferences,
    setPreferences(update: Partial<LocalePreferences>) {
      preferences = { ...preferences, ...update };
    },
  };
}
