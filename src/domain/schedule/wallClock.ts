import { MINUTE_MS, toLocalDate, toTimeOfDay, type EpochDay } from '../localDate';
import type { TimeOfDay, Timestamp } from '../records/fields';
import type { LocalDateTime } from '../records/routine';

export const MINUTES_PER_DAY = 1440;

/** Minutes since 1970-01-01 00:00 on a clock without time zone or daylight saving. */
export type WallMinute = number;

export function parseWallMinute(dateTime: LocalDateTime): WallMinute {
  return Date.parse(`${dateTime}:00Z`) / MINUTE_MS;
}

export function parseMinuteOfDay(timeOfDay: TimeOfDay): number {
  return parseWallMinute(`1970-01-01T${timeOfDay}`);
}

export function getWallDay(minute: WallMinute): EpochDay {
  return Math.floor(minute / MINUTES_PER_DAY);
}

export function getWallTimeOfDay(minute: WallMinute): TimeOfDay {
  return toTimeOfDay(minute * MINUTE_MS, 0);
}

/** The instant of `minute` in the device's time zone: `toTimestamp` without parsing. */
export function resolveWallMinute(minute: WallMinute): Timestamp {
  // The constructor carries the minutes into days before it applies the time zone.
  return new Date(1970, 0, 1, 0, minute).getTime();
}

/** The first whole wall-clock minute at or after `timestamp`. */
export function toLocalDateTime(timestamp: Timestamp): LocalDateTime {
  const wholeMinute = Math.ceil(timestamp / MINUTE_MS) * MINUTE_MS;
  return `${toLocalDate(wholeMinute)}T${toTimeOfDay(wholeMinute)}`;
}
