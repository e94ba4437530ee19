import type { LocalePreferences } from '@/services/locale/Locale';
import { createFormatter, type Formatter } from '@/strings/createFormatter';

import { usePausableSnapshot } from './usePausableSnapshot';
import { useServices } from './useServices';

/** Shared by all components, because each formatter constructs its own costly Intl objects. */
const formattersByPreferences = new Map<string, Formatter>();

function getFormatter(preferences: LocalePreferences): Formatter {
  const key = JSON.stringify(preferences);
  const formatter = formattersByPreferences.get(key) ?? createFormatter(preferences);
  formattersByPreferences.set(key, formatter);
  return formatter;
}

/** The result keeps its identity until the locale preferences change. */
export function useFormatter(): Formatter {
  const { clock, locale } = useServices();
  // The preferences change in the phone's settings, and the clock ticks when the app resumes.
  return usePausableSnapshot(clock.subscribe, () => getFormatter(locale.getPreferences()));
}
