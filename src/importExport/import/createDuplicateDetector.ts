import { MINUTE_MS, toEpochDay } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Measurement } from '@/domain/records/measurement';
import type { Session } from '@/domain/records/session';
import { convertAmount } from '@/domain/units';
import type { Tables } from '@/store/tables';

import { toNameKey } from './createNameReader';
import type { ImportedRecord } from './createRecordReader';
import { memoize } from './memoize';
import type { SourceRow } from './SourceRow';

/** `stored`: already in the app. `repeated`: identical to an earlier row of the input. */
export type DuplicateKind = 'stored' | 'repeated';

interface Fingerprint {
  /** Day, name and amount. A session has one key for each of its names. */
  keys: string[];
  minute: number;
}

function toMinute(timestamp: Timestamp): number {
  return Math.floor(timestamp / MINUTE_MS);
}

/**
 * A row duplicates a stored record of the same day, name and amount, and of the same minute if
 * the row has a time. A stored record matches only one row, so a second dose that day is kept.
 */
export function createDuplicateDetector(tables: Tables) {
  const getNameKey = memoize(toNameKey);
  const doseKeys = new Map<string, string>();

  /** Equal for 0.25 mg and 250 mcg. */
  function getDoseKey({ dose, doseUnit }: Session): string {
    if (dose === undefined || doseUnit === 'none') return '';
    const text = `${dose} ${doseUnit}`;
    const key = doseKeys.get(text) ?? String(convertAmount(dose, doseUnit, 'mcg') ?? text);
    doseKeys.set(text, key);
    return key;
  }

  function getSessionFingerprint(session: Session): Fingerprint {
    const { occurredAt, utcOffsetMinutes, substance, productName, treatmentTypeId } = session;
    const prefix = `${toEpochDay(occurredAt, utcOffsetMinutes)}|${getDoseKey(session)}|`;
    const keys = [prefix + getNameKey(substance ?? productName ?? treatmentTypeId)];
    if (substance && productName) keys.push(prefix + getNameKey(productName));
    return { keys, minute: toMinute(occurredAt) };
  }

  function getMeasurementFingerprint(measurement: Measurement): Fingerprint {
    const { measuredAt, utcOffsetMinutes, value, unit } = measurement;
    const name = measurement.kind === 'custom' ? getNameKey(measurement.name) : '';
    const key = `measurement|${toEpochDay(measuredAt, utcOffsetMinutes)}|${value}|${unit}|${name}`;
    return { keys: [key], minute: toMinute(measuredAt) };
  }

  const unmatched = new Set([
    ...tables.sessions.records.map(getSessionFingerprint),
    ...tables.measurements.records.map(getMeasurementFingerprint),
  ]);
  const storedByKey = new Map<string, Fingerprint[]>();
  for (const fingerprint of unmatched) {
    for (const key of fingerprint.keys) {
      const group = storedByKey.get(key);
      if (group) group.push(fingerprint);
      else storedByKey.set(key, [fingerprint]);
    }
  }
  const earlierRows = new Set<string>();

  return function findDuplicate(record: ImportedRecord, row: SourceRow): DuplicateKind | undefined {
    const { keys, minute } =
      record.kind === 'session'
        ? getSessionFingerprint(record.session)
        : getMeasurementFingerprint(record.measurement);
    const rowKey = `${keys[0]}|${minute}|${row.fields.site}|${row.cells.join('\n')}`;
    const isRepeated = earlierRows.has(rowKey);
    earlierRows.add(rowKey);

    for (const key of keys) {
      const match = storedByKey
        .get(key)
        ?.find((stored) => unmatched.has(stored) && (!record.hasTime || stored.minute === minute));
      if (match) {
        unmatched.delete(match);
        return 'stored';
      }
    }
    // Two equal rows without a time may well be a morning and an evening dose.
    return isRepeated && record.hasTime ? 'repeated' : undefined;
  };
}
