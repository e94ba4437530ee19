import { countDaysBetween, toLocalDate, toTimeOfDay } from '@/domain/localDate';
import type { LocalDate, TimeOfDay, Timestamp } from '@/domain/records/fields';
import type { LocalePreferences } from '@/services/locale/Locale';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const ADJACENT_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

function getAdjacentDayName(date: LocalDate, today: LocalDate): string | undefined {
  return ADJACENT_DAY_NAMES[countDaysBetween(today, date)];
}

function isSameYear(date: LocalDate, today: LocalDate | undefined): boolean {
  return date.slice(0, 4) === today?.slice(0, 4);
}

export function createDateFormatter({ languageTag, uses24HourClock }: LocalePreferences) {
  // The app's text is English, so month and weekday names are too.
  const dateLocale = languageTag.startsWith('en') ? languageTag : 'en-GB';
  const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatInStyle(date: LocalDate, style: DateStyle): string {
    formats[style] ??= new Intl.DateTimeFormat(dateLocale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return formats[style].format(Date.parse(date));
  }

  /** `8 Jan 2027`, or `8 Jan` in the year of `today`. */
  function formatDate(date: LocalDate, today?: LocalDate): string {
    return formatInStyle(date, isSameYear(date, today) ? 'short' : 'shortWithYear');
  }

  /** `Friday 8 January 2027`, or `Friday 8 January` in the year of `today`. */
  function formatLongDate(date: LocalDate, today?: LocalDate): string {
    return formatInStyle(date, isSameYear(date, today) ? 'long' : 'longWithYear');
  }

  /** `Today`, `Yesterday`, `Tomorrow` or `8 Jan`. */
  function formatDay(date: LocalDate, today: LocalDate): string {
    return getAdjacentDayName(date, today) ?? formatDate(date, today);
  }

  /** `20:04` or `8:04 PM`. */
  function formatTimeOfDay(time: TimeOfDay): string {
    if (uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  function formatTime(timestamp: Timestamp, utcOffsetMinutes?: number): string {
    return formatTimeOfDay(toTimeOfDay(timestamp, utcOffsetMinutes));
  }

  return {
    formatDate,
    formatLongDate,
    formatDay,
    formatTimeOfDay,
    formatTime,

    /** `January 2027`. */
    formatMonth: (date: LocalDate) => formatInStyle(date, 'month'),

    /** `Today`, `Yesterday`, `Tomorrow` or `Friday 8 January`. */
    formatDayHeading: (date: LocalDate, today: LocalDate) =>
      getAdjacentDayName(date, today) ?? formatLongDate(date, today),

    /** `Today, 08:04` or `8 Jan, 14:30`. */
    formatDateTime(timestamp: Timestamp, today: LocalDate, utcOffsetMinutes?: number): string {
      const day = formatDay(toLocalDate(timestamp, utcOffsetMinutes), today);
      return `${day}, ${formatTime(timestamp, utcOffsetMinutes)}`;
    },

    /** `today`, `yesterday`, `tomorrow`, `3 days ago` or `in 3 days`. */
    formatRelativeDay(date: LocalDate, today: LocalDate): string {
      const dayCount = countDaysBetween(today, date);
      const distance = dayCount < 0 ? `${-dayCount} days ago` : `in ${dayCount} days`;
      return getAdjacentDayName(date, today)?.toLowerCase() ?? distance;
    },
  };
}
