import { z } from 'zod/v3';

import { assertValidChanges } from '@/domain/records/assertValidChanges';
import type { CollectionName, Dataset } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';
import { RECORD_SCHEMAS } from '@/domain/records/recordSchemas';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import type { Services } from '@/services/Services';

import {
  getJournalKey,
  getPartitionKey,
  listPartitionAddresses,
  MANIFEST_KEY,
  NewerFormatError,
  parseJournal,
  parseManifest,
  parsePartition,
  parsePartitionKey,
  type Partition,
} from './format';
import { PartitionSet } from './PartitionSet';

const identifiedRecordSchema = z.object({ id: z.string() });

export interface RecoveryPlan {
  dataset: Dataset;
  /** Defined when at least one partition comes from the snapshot and its date is known. */
  snapshotSavedAt?: Timestamp;
  /** Known partitions that are whole in neither storage. An unreadable journal counts as one. */
  lostPartitionCount: number;
  /** False only when the newest device state is readable and has the app lock off. */
  mayBeLocked: boolean;
}

/** Collects every readable partition, from the storage if possible, otherwise from the snapshot. Writes nothing. */
export async function planRecovery({ storage, snapshotStorage }: Services): Promise<RecoveryPlan> {
  const keys = [
    ...(await storage.getKeys().catch(() => [])),
    ...(await snapshotStorage.getKeys().catch(() => [])),
  ];
  const manifest = await readIfValid(storage, MANIFEST_KEY, parseManifest);
  const snapshotManifest = await readIfValid(snapshotStorage, MANIFEST_KEY, parseManifest);
  const generation =
    manifest?.generation ?? snapshotManifest?.generation ?? findLargestGeneration(keys);

  const partitions: Partition[] = [];
  let wholePartitionCount = 0;
  let snapshotSavedAt: Timestamp | undefined;
  let isDeviceStateStored = false;
  const addresses = listPartitionAddresses(keys, generation);
  for (const address of addresses) {
    const read = (source: KeyValueStorage) =>
      readIfValid(source, getPartitionKey(generation, address), (value) =>
        parsePartition(address, value),
      );
    const copies = [await read(storage), await read(snapshotStorage)];
    const [storedCopy] = copies;
    const wholeCopy = copies.find((copy) => copy && hasOnlyValidRecords(copy));
    const copy = wholeCopy ?? copies.find((other) => other !== undefined);
    if (!copy) continue;
    partitions.push(wholeCopy ?? omitInvalidRecords(copy));
    if (wholeCopy) wholePartitionCount += 1;
    if (copy !== storedCopy) snapshotSavedAt = snapshotManifest?.savedAt;
    else if (address.collection === 'deviceState') isDeviceStateStored = true;
  }

  const partitionSet = new PartitionSet(partitions);
  const journalKey = getJournalKey(generation);
  const journalWrites = await readIfValid(storage, journalKey, async (value) => {
    const journal = parseJournal(value);
    await assertValidChanges(journal);
    return partitionSet.planWrites(journal);
  });
  partitionSet.applyWrites(journalWrites ?? []);

  const partitionCounts = new Map(
    addresses.map(({ collection, index }) => [collection, index + 1]),
  );
  const expectedCount = [...partitionCounts.values()].reduce((sum, count) => sum + count, 0);
  const isJournalLost = keys.includes(journalKey) && !journalWrites;
  const dataset = partitionSet.toDataset();
  // The snapshot, another generation or the state before a lost journal can predate the lock.
  const isDeviceStateCurrent = isDeviceStateStored && manifest !== undefined && !isJournalLost;
  const deviceState = isDeviceStateCurrent ? dataset.deviceState[0] : undefined;
  return {
    dataset,
    snapshotSavedAt,
    lostPartitionCount: expectedCount - wholePartitionCount + (isJournalLost ? 1 : 0),
    mayBeLocked: !deviceState || deviceState.appLock === true,
  };
}

/** False when `dataset` holds no more than settings and derived records. */
export function hasUserRecords(dataset: Dataset): boolean {
  const { sessions, vials, routines, products, measurements } = dataset;
  return [sessions, vials, routines, products, measurements].some((records) => records.length > 0);
}

/** A value can be damaged and still be JSON. Recovering such a record would fail every load. */
function isValidRecord(collection: CollectionName, record: unknown): boolean {
  const schemas: Partial<Record<CollectionName, z.ZodTypeAny>> = RECORD_SCHEMAS;
  return (schemas[collection] ?? identifiedRecordSchema).safeParse(record).success;
}

function hasOnlyValidRecords({ collection, records }: Partition): boolean {
  return records.every((record) => isValidRecord(collection, record));
}

function omitInvalidRecords(partition: Partition): Partition {
  const records = partition.records.filter((record) => isValidRecord(partition.collection, record));
  return { ...partition, records };
}

async function readIfValid<Value>(
  source: KeyValueStorage,
  key: string,
  parse: (value: string | null | undefined) => Value | Promise<Value>,
): Promise<Value | undefined> {
  try {
    return await parse((await source.getValues([key]))[0]);
  } catch (error) {
    if (error instanceof NewerFormatError) throw error;
    return undefined;
  }
}

function findLargestGeneration(keys: readonly string[]): string {
  const generations = new Set(keys.flatMap((key) => parsePartitionKey(key)?.generation ?? []));
  const countPartitions = (generation: string) => listPartitionAddresses(keys, generation).length;
  return (
    [...generations].sort((first, second) => countPartitions(second) - countPartitions(first))[0] ??
    ''
  );
}
