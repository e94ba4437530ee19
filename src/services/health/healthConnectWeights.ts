import { getChanges, readRecords, type RecordResult } from 'react-native-health-connect';

import { DAY_MS } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';

import { applicationId } from '../../../storeConfig.json';
import type { ExternalWeight, WeightChanges } from './Health';

/** Without the history permission, an app reads at most 30 days before its first grant. */
const INITIAL_READ_DAYS = 30;

interface Cursor {
  changesToken: string;
  readAt: Timestamp;
}

export async function getHealthConnectWeightChanges(
  serializedCursor: string | undefined,
  now: Timestamp,
): Promise<WeightChanges> {
  if (!serializedCursor) return readWeightsSince(now - INITIAL_READ_DAYS * DAY_MS, now);
  const cursor = JSON.parse(serializedCursor) as Cursor;
  // A token expires after 30 days without use.
  return (await readChanges(cursor.changesToken, now)) ?? readWeightsSince(cursor.readAt, now);
}

/** Returns `undefined` when `initialToken` has expired. */
async function readChanges(
  initialToken: string,
  now: Timestamp,
): Promise<WeightChanges | undefined> {
  const weights: ExternalWeight[] = [];
  const deletedSampleIds: string[] = [];
  let changesToken = initialToken;
  let hasMore = true;
  while (hasMore) {
    const page = await getChanges({ changesToken });
    if (page.changesTokenExpired) return undefined;
    for (const { record } of page.upsertionChanges) {
      if (record.recordType === 'Weight') weights.push(...toExternalWeights(record));
    }
    deletedSampleIds.push(...page.deletionChanges.map(({ recordId }) => recordId));
    changesToken = page.nextChangesToken;
    hasMore = page.hasMore;
  }
  return { weights, deletedSampleIds, cursor: serializeCursor({ changesToken, readAt: now }) };
}

async function readWeightsSince(startAt: Timestamp, now: Timestamp): Promise<WeightChanges> {
  // The token comes first, so that a weight added during the read appears in the next changes.
  const { nextChangesToken: changesToken } = await getChanges({ recordTypes: ['Weight'] });
  const timeRangeFilter = {
    operator: 'after',
    startTime: new Date(startAt).toISOString(),
  } as const;
  const weights: ExternalWeight[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('Weight', { timeRangeFilter, pageToken });
    weights.push(...page.records.flatMap(toExternalWeights));
    pageToken = page.pageToken;
  } while (pageToken);
  return { weights, deletedSampleIds: [], cursor: serializeCursor({ changesToken, readAt: now }) };
}

function toExternalWeights({ metadata, time, weight }: RecordResult<'Weight'>): ExternalWeight[] {
  if (!metadata?.id || metadata.dataOrigin === applicationId) return [];
  return [{ sampleId: metadata.id, measuredAt: Date.parse(time), kilograms: weight.inKilograms }];
}

function serializeCursor(cursor: Cursor): string {
  return JSON.stringify(cursor);
}
