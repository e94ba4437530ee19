export interface ClockTime {
  /** `HH:mm`. */
  timeOfDay: string;
  seconds: number;
  /** The zone that follows the time, such as `+01:00`. */
  zoneText?: string;
}

const TRAILING_TIME = /(?:T|,?\s+(?:at\s+)?)(\d{1,2}(?::\d\d|\s?[ap]\.?m\b).*)$/i;
const TIME =
  /^(\d{1,2})(?:[:.h](\d\d))?(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*((?:z|utc|gmt|[+-]).*)?$/i;
const ZONE = /^(?:z|utc|gmt)?\s*(?:([+-])(\d{1,2})(?::?([0-5]\d))?)?$/i;
const MAX_ZONE_HOURS = 14;

export function splitDateAndTime(text: string): { dateText: string; timeText?: string } {
  const match = TRAILING_TIME.exec(text);
  return match ? { dateText: text.slice(0, match.index), timeText: match[1] } : { dateText: text };
}

export function parseClockTime(text: string): ClockTime | undefined {
  const [, hourText, minuteText, secondText = '0', meridiem, zoneText] = TIME.exec(text) ?? [];
  // A bare `8` could be morning or evening.
  if (!hourText || (!minuteText && !meridiem)) return undefined;
  let hour = Number(hourText);
  if (meridiem) {
    if (hour < 1 || hour > 12) return undefined;
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  const seconds = Number(secondText);
  if (hour > 23 || Number(minuteText) > 59 || seconds > 59) return undefined;
  return { timeOfDay: `${String(hour).padStart(2, '0')}:${minuteText ?? '00'}`, seconds, zoneText };
}

/** Minutes east of UTC, from `Z`, `UTC+01:00` or `-0500`. */
export function parseUtcOffset(text: string): number | undefined {
  const match = ZONE.exec(text);
  if (!match) return undefined;
  const [, sign, hours = '0', minutes = '0'] = match;
  if (Number(hours) > MAX_ZONE_HOURS) return undefined;
  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - offsetMinutes : offsetMinutes;
}
