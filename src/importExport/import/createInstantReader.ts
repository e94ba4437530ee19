import { getUtcOffsetMinutes, toTimestamp, toTimestampAtOffset } from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import { isTooFarInFuture } from '@/domain/session';

import {
  DATE_ORDERS,
  listValidOrders,
  parseDateReadings,
  toValidDate,
  type DateOrder,
  type DateReadings,
} from './dateText';
import { memoize } from './memoize';
import type { AskQuestion } from './questions';
import { RowError, type RowFields, type SourceRow } from './SourceRow';
import { parseClockTime, parseUtcOffset, splitDateAndTime, type ClockTime } from './timeText';

const DEFAULT_TIME: ClockTime = { timeOfDay: '12:00', seconds: 0 };

export interface RowInstant {
  timestamp: Timestamp;
  utcOffsetMinutes: number;
  /** False when the row has only a date. */
  hasTime: boolean;
}

/** The orders under which every readable date of the input is valid. */
function listConsistentOrders(allReadings: readonly DateReadings[]): DateOrder[] {
  const validReadings = allReadings.filter((readings) => listValidOrders(readings).length > 0);
  return DATE_ORDERS.filter((order) => validReadings.every((readings) => readings[order]));
}

/** Returns a parser of a row's date and time that takes the order of day and month from `rows`. */
export function createInstantReader(rows: readonly SourceRow[], now: Timestamp, ask: AskQuestion) {
  const splitDateCell = memoize(splitDateAndTime);
  const getReadings = memoize(parseDateReadings);
  const getClockTime = memoize(parseClockTime);
  const getUtcOffset = memoize(parseUtcOffset);
  const dateTexts = new Set(rows.map(({ fields }) => splitDateCell(fields.date ?? '').dateText));
  const consistentOrders = listConsistentOrders([...dateTexts].map(getReadings));

  function chooseReading(dateText: string) {
    const readings = getReadings(dateText);
    const orders = listValidOrders(readings).filter(
      (order) => consistentOrders.length === 0 || consistentOrders.includes(order),
    );
    const [firstOrder] = orders;
    if (!firstOrder) return undefined;
    const first = readings[firstOrder];
    const isAmbiguous = orders.some((order) => {
      const other = readings[order];
      return other?.day !== first?.day || other?.month !== first?.month;
    });
    if (!isAmbiguous) return first;
    const choices = Object.fromEntries(orders.map((order) => [order, readings[order]]));
    return readings[
      ask({ id: 'dateOrder', kind: 'dateOrder', example: dateText, readings: choices }, firstOrder)
    ];
  }

  const readDate = memoize((dateText): LocalDate | undefined => {
    const parts = chooseReading(dateText);
    if (!parts) return undefined;
    const year = parts.year ?? Number(ask({ id: 'year', kind: 'year', example: dateText }, '2000'));
    return toValidDate(year, parts.month, parts.day);
  });

  function toInstant(date: LocalDate, time: ClockTime, offsetText: string | undefined) {
    const zoneText = offsetText ?? time.zoneText;
    if (zoneText === undefined) {
      const timestamp = toTimestamp(date, time.timeOfDay) + time.seconds * 1000;
      return { timestamp, utcOffsetMinutes: getUtcOffsetMinutes(timestamp) };
    }
    const offset = getUtcOffset(zoneText);
    if (offset === undefined) throw new RowError('invalid_time', zoneText);
    const timestamp = toTimestampAtOffset(date, time.timeOfDay, offset) + time.seconds * 1000;
    // A time written in UTC says nothing about where the user was.
    const isBareUtc = offsetText === undefined && offset === 0;
    return { timestamp, utcOffsetMinutes: isBareUtc ? getUtcOffsetMinutes(timestamp) : offset };
  }

  return function readInstant(fields: RowFields): RowInstant {
    if (!fields.date) throw new RowError('no_date');
    const { dateText, timeText: timeInDateCell } = splitDateCell(fields.date);
    const date = readDate(dateText);
    if (!date) throw new RowError('invalid_date', fields.date);

    const timeText = fields.time ?? timeInDateCell;
    const time = timeText === undefined ? DEFAULT_TIME : getClockTime(timeText);
    if (!time) throw new RowError('invalid_time', timeText);

    const { timestamp, utcOffsetMinutes } = toInstant(date, time, fields.utcOffset);
    if (isTooFarInFuture(timestamp, now)) throw new RowError('future_date', fields.date);
    return { timestamp, utcOffsetMinutes, hasTime: timeText !== undefined };
  };
}
