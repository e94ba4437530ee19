import type { Clock } from '@/services/clock/Clock';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import {
  FORMAT_VERSION,
  getPartitionKey,
  listStaleKeys,
  MANIFEST_KEY,
  type Manifest,
  type Partition,
} from './format';
import type { StoredGeneration } from './Repository';

/** Keeps a second copy of every partition, under the same keys. Calls must not overlap. */
export class SnapshotWriter {
  private readonly verifiedPartitions = new WeakSet<Partition>();
  private completeGeneration: string | undefined;

  constructor(
    private readonly snapshotStorage: KeyValueStorage,
    private readonly clock: Clock,
  ) {}

  async refresh({ generation, partitions }: StoredGeneration): Promise<void> {
    const unverifiedPartitions = partitions.filter(
      (partition) => !this.verifiedPartitions.has(partition),
    );
    if (unverifiedPartitions.length === 0 && this.completeGeneration === generation) return;

    for (const partition of unverifiedPartitions) {
      await this.writeIfDifferent(
        getPartitionKey(generation, partition),
        JSON.stringify(partition.records),
      );
    }
    const manifest: Manifest = {
      formatVersion: FORMAT_VERSION,
      generation,
      savedAt: this.clock.getNow(),
    };
    await this.snapshotStorage.setValue(MANIFEST_KEY, JSON.stringify(manifest));
    for (const partition of unverifiedPartitions) this.verifiedPartitions.add(partition);

    if (this.completeGeneration === generation) return;
    await this.snapshotStorage.removeValues(
      listStaleKeys(await this.snapshotStorage.getKeys(), generation),
    );
    this.completeGeneration = generation;
  }

  private async writeIfDifferent(key: string, value: string): Promise<void> {
    const [storedValue] = await this.snapshotStorage.getValues([key]).catch(() => []);
    if (storedValue !== value) await this.snapshotStorage.setValue(key, value);
  }
}
