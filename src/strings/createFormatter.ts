import type { LocalePreferences } from '@/services/locale/Locale';

import { createDateFormatter } from './createDateFormatter';
import { createNumberFormatter } from './createNumberFormatter';

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(preferences: LocalePreferences) {
  return {
    preferences,
    ...createNumberFormatter(preferences),
    ...createDateFormatter(preferences),
  };
}

/** Joins the parts of a caption with middle dots, leaving out the empty ones. */
export function joinCaption(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessible name with commas, leaving out the empty ones. */
export function joinLabel(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
