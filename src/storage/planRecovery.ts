import type { Dataset } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';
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

export interface RecoveryPlan {
  dataset: Dataset;
  /** Defined when at least one partition comes from the snapshot and its date is known. */
  snapshotSavedAt?: Timestamp;
  /** Known partitions that are readable in neither storage. */
  lostPartitionCount: number;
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
  let snapshotSavedAt: Timestamp | undefined;
  const addresses = listPartitionAddresses(keys, generation);
  for (const address of addresses) {
    const read = (source: KeyValueStorage) =>
      readIfValid(source, getPartitionKey(generation, address), (value) =>
        parsePartition(address, value),
      );
    const storedPartition = await read(storage);
    const partition = storedPartition ?? (await read(snapshotStorage));
    if (partition) partitions.push(partition);
    if (partition && !storedPartition) snapshotSavedAt = snapshotManifest?.savedAt;
  }

  const partitionSet = new PartitionSet(partitions);
  const journal = await readIfValid(storage, getJournalKey(generation), parseJournal);
  if (journal) partitionSet.applyWrites(partitionSet.planWrites(journal));

  const partitionCounts = new Map(
    addresses.map(({ collection, index }) => [collection, index + 1]),
  );
  const expectedCount = [...partitionCounts.values()].reduce((sum, count) => sum + count, 0);
  return {
    dataset: partitionSet.toDataset(),
    snapshotSavedAt,
    lostPartitionCount: expectedCount - partitions.length,
  };
}

async function readIfValid<Value>(
  source: KeyValueStorage,
  key: string,
  parse: (value: string | null | undefined) => Value,
): Promise<Value | undefined> {
  try {
    return parse((await source.getValues([key]))[0]);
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
