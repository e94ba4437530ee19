import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, TimeOfDay, Timestamp } from './records/fields';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Calendar days since 1970-01-01. */
export type EpochDay = number;

/** Minutes east of UTC in the device's time zone at `timestamp`. */
export function getUtcOffsetMinutes(timestamp: Timestamp): number {
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/** Days from 1970-01-01 to the calendar day of `timestamp`. Cheaper than `toLocalDate` in a loop. */
export function toEpochDay(
  timestamp: Timestamp,
  utcOffsetMinutes = getUtcOffsetMinutes(timestamp),
): number {
  return Math.floor((timestamp + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

export function toLocalDate(
  timestamp: Timestamp,
  utcOffsetMinutes = getUtcOffsetMinutes(timestamp),
): LocalDate {
  return new Date(timestamp + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function toTimeOfDay(
  timestamp: Timestamp,
  utcOffsetMinutes = getUtcOffsetMinutes(timestamp),
): TimeOfDay {
  return new Date(timestamp + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16);
}

/**
 * The instant of a wall-clock time in the device's time zone. A time that daylight saving skips
 * moves forward, and a repeated time resolves to its first occurrence.
 */
export function toTimestamp(date: LocalDate, timeOfDay: TimeOfDay = '00:00'): Timestamp {
  return parseISO(`${date}T${timeOfDay}`).getTime();
}

/** The instant of a wall-clock time at a fixed offset from UTC. */
export function toTimestampAtOffset(
  date: LocalDate,
  timeOfDay: TimeOfDay,
  utcOffsetMinutes: number,
): Timestamp {
  return Date.parse(`${date}T${timeOfDay}:00Z`) - utcOffsetMinutes * MINUTE_MS;
}

export function dateToEpochDay(date: LocalDate): EpochDay {
  return Date.parse(date) / DAY_MS;
}

export function epochDayToDate(day: EpochDay): LocalDate {
  return toLocalDate(day * DAY_MS, 0);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return epochDayToDate(dateToEpochDay(date) + dayCount);
}

/** Positive when `endDate` is after `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dateToEpochDay(endDate) - dateToEpochDay(startDate);
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: LocalDate): number {
  return getDay(parseISO(date));
}

/** `getWeekday` without parsing, for loops over days. */
export function getEpochWeekday(day: EpochDay): number {
  return (((day + EPOCH_WEEKDAY) % 7) + 7) % 7;
}
