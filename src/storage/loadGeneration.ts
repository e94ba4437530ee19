import type { Services } from '@/services/Services';

import {
  getJournalKey,
  getPartitionKey,
  listPartitionAddresses,
  MANIFEST_KEY,
  parseJournal,
  parseManifest,
  parsePartition,
  parsePartitionKey,
  type PartitionAddress,
} from './format';
import type { StoredGeneration } from './Repository';

/**
 * Reads the current generation without writing anything. Returns `undefined` on a fresh install
 * and rejects when any stored record is missing or unreadable.
 */
export async function loadGeneration({
  storage,
  snapshotStorage,
  photoFiles,
}: Services): Promise<StoredGeneration | undefined> {
  const keys = await storage.getKeys();
  if (keys.length === 0) {
    // AsyncStorage replaces a corrupt database with an empty one and reports no error.
    const hasSnapshot = (await snapshotStorage.getKeys()).some(parsePartitionKey);
    if (hasSnapshot || (await photoFiles.listFileNames()).length > 0) {
      throw new Error('The storage is empty although a snapshot or photo files exist');
    }
    return undefined;
  }

  const { generation } = parseManifest((await storage.getValues([MANIFEST_KEY]))[0]);
  const journalKey = getJournalKey(generation);
  const journal = keys.includes(journalKey)
    ? parseJournal((await storage.getValues([journalKey]))[0])
    : undefined;

  const addresses = listPartitionAddresses(keys, generation);
  const values = await storage.getValues(
    addresses.map((address) => getPartitionKey(generation, address)),
  );
  // A journal's partitions can reach the snapshot before they reach the storage.
  const snapshotKeys = journal ? [] : await snapshotStorage.getKeys().catch(() => []);
  assertNoPartitionMissing(addresses, listPartitionAddresses(snapshotKeys, generation));

  const partitions = addresses.map((address, position) =>
    parsePartition(address, values[position]),
  );
  return { generation, partitions, journal };
}

/** Partitions are never deleted, so every index up to the highest known one must be stored. */
function assertNoPartitionMissing(
  storedAddresses: PartitionAddress[],
  snapshotAddresses: PartitionAddress[],
): void {
  const partitionCounts = new Map<string, number>();
  for (const { collection } of storedAddresses) {
    partitionCounts.set(collection, (partitionCounts.get(collection) ?? 0) + 1);
  }
  for (const { collection, index } of [...storedAddresses, ...snapshotAddresses]) {
    if (index >= (partitionCounts.get(collection) ?? 0)) {
      throw new Error(`A partition of ${collection} at or below index ${index} is missing`);
    }
  }
}
