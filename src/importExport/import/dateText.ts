import { strict as strictChrono, type ParsedResult } from 'chrono-node/en';

import { addLocalDays } from '@/domain/localDate';
import type { LocalDate } from '@/domain/records/fields';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateParts {
  /** Absent when the text states no year. */
  year?: number;
  month: number;
  day: number;
}

/** The date that a text means under each order in which it is valid. */
export type DateReadings = Partial<Record<DateOrder, DateParts>>;

const NUMERIC_DATE = /^(\d{1,4}) ?[-/.] ?(\d{1,2})(?: ?[-/.] ?(\d{4}|\d{1,2}))?\.?$/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
/** A spreadsheet's day count, which a date cell exports as once it loses its format. */
const SERIAL_DATE = /^4\d{4}$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
const LEADING_WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/i;
const MIN_YEAR = 1950;
/** Completes a date without a year, so that 29 February is valid. */
const LEAP_YEAR = 2000;
const CHRONO_REFERENCE_DATE = new Date(LEAP_YEAR, 6, 1);

/** `undefined` when no such day exists. */
export function toValidDate(year: number, month: number, day: number): LocalDate | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid = year >= MIN_YEAR && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : undefined;
}

function toParts(yearText: string | undefined, month: string, day: string): DateParts | undefined {
  const year = yearText ? Number(yearText.length === 2 ? `20${yearText}` : yearText) : undefined;
  const parts = { year, month: Number(month), day: Number(day) };
  return toValidDate(year ?? LEAP_YEAR, parts.month, parts.day) ? parts : undefined;
}

function createUnambiguousReadings(parts: DateParts | undefined): DateReadings {
  return { dayFirst: parts, monthFirst: parts, yearFirst: parts };
}

/** Finds dates with a month name, such as `3 Oct 2026`. */
export function findNamedDates(text: string): ParsedResult[] {
  return strictChrono
    .parse(text, CHRONO_REFERENCE_DATE)
    .filter(
      ({ start, text: dateText }) =>
        start.isCertain('day') &&
        start.isCertain('month') &&
        /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i.test(dateText),
    );
}

function parseNamedDate(text: string): DateParts | undefined {
  const [result] = findNamedDates(text);
  if (!result || result.end || result.text.length < text.length) return undefined;
  const { start } = result;
  const year = start.isCertain('year') ? String(start.get('year')) : undefined;
  return toParts(year, String(start.get('month')), String(start.get('day')));
}

/** `dateText` holds a date and nothing else. No reading exists for any other text. */
export function parseDateReadings(dateText: string): DateReadings {
  const text = dateText.replace(/\s+/g, ' ').replace(LEADING_WEEKDAY, '');
  if (SERIAL_DATE.test(text))
    return parseDateReadings(addLocalDays(SERIAL_DATE_EPOCH, Number(text)));
  const match = NUMERIC_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (!match) return createUnambiguousReadings(parseNamedDate(text.replace(/\./g, ' ').trim()));

  const [, first = '', second = '', third] = match;
  if (first.length > 2)
    return createUnambiguousReadings(third ? toParts(first, second, third) : undefined);
  const canStartWithYear = first.length === 2 && third?.length === 2;
  return {
    dayFirst: toParts(third, second, first),
    monthFirst: toParts(third, first, second),
    yearFirst: canStartWithYear ? toParts(first, second, third) : undefined,
  };
}

export function listValidOrders(readings: DateReadings): DateOrder[] {
  return DATE_ORDERS.filter((order) => readings[order]);
}
