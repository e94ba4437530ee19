import type { ProgressListener } from '@/domain/progressListener';
import {
  COLLECTION_NAMES,
  type Changes,
  type CollectionChange,
  type Dataset,
  type IdentifiedRecord,
} from '@/domain/records/collections';
import type { IdGenerator } from '@/services/idGenerator/IdGenerator';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import {
  FORMAT_VERSION,
  getJournalKey,
  getPartitionKey,
  listStaleKeys,
  MANIFEST_KEY,
  MAX_VALUE_LENGTH,
  type Manifest,
  type Partition,
} from './format';
import { PartitionSet, type MayBeStored } from './PartitionSet';
import { appendRecords, type PartitionWrite } from './partitionWrites';

/** More records than this are too long for a journal, which is known without serializing them. */
const MAX_JOURNAL_RECORD_COUNT = 2000;

export interface StoredGeneration {
  generation: string;
  partitions: readonly Partition[];
  /** A committed change that may not have reached all of its partitions. */
  journal?: Changes;
}

interface CommitOptions {
  mayBeStored?: MayBeStored;
  /** Called only by a change that writes a new generation, and only before its commit point. */
  onProgress?: ProgressListener;
}

/**
 * Writes records to a key-value storage, each change all or nothing. The caller must let one
 * method settle before it calls the next.
 */
export class Repository {
  private generation: string;
  private partitionSet: PartitionSet;
  private isManifestStored: boolean;
  /**
   * Defined while the storage may differ from `partitionSet` or hold a journal: the writes that
   * must precede the journal's removal and the next commit.
   */
  private pendingWrites: readonly PartitionWrite[] | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly idGenerator: IdGenerator,
    stored?: StoredGeneration,
  ) {
    this.generation = stored?.generation ?? idGenerator.createId();
    this.partitionSet = new PartitionSet(stored?.partitions);
    this.isManifestStored = stored !== undefined;
    if (stored?.journal) {
      this.pendingWrites = this.partitionSet.planWrites(stored.journal);
      this.partitionSet.applyWrites(this.pendingWrites);
    }
  }

  getDataset(): Dataset {
    return this.partitionSet.toDataset();
  }

  getGeneration(): StoredGeneration {
    return { generation: this.generation, partitions: this.partitionSet.listPartitions() };
  }

  async commit(changes: Changes, { mayBeStored, onProgress }: CommitOptions = {}): Promise<void> {
    if (countPutRecords(changes) > MAX_JOURNAL_RECORD_COUNT) {
      return this.commitThroughGeneration(changes, onProgress);
    }
    const writes = this.partitionSet.planWrites(changes, mayBeStored);
    if (writes.length === 0) return;

    const journal = writes.length > 1 ? JSON.stringify(changes) : undefined;
    const values = [journal ?? '', ...writes.map(({ value }) => value)];
    if (values.some((value) => value.length > MAX_VALUE_LENGTH)) {
      await this.commitThroughGeneration(changes, onProgress);
    } else if (journal) {
      await this.commitThroughJournal(journal, writes);
    } else {
      await this.commitOnePartition(writes);
    }
  }

  replaceAll(dataset: Dataset): Promise<void> {
    return this.writeGeneration(dataset, {});
  }

  /** Finishes an interrupted commit, undoes a rejected one and deletes the keys of other generations. */
  async cleanUp(): Promise<void> {
    await this.completePendingWrites();
    const staleKeys = listStaleKeys(await this.storage.getKeys(), this.generation);
    if (staleKeys.length > 0) await this.storage.removeValues(staleKeys);
  }

  private async commitOnePartition(writes: PartitionWrite[]): Promise<void> {
    await this.completePendingWrites();
    try {
      await this.writePartitions(this.generation, writes);
    } catch (error) {
      // On iOS, AsyncStorage keeps a rejected value in memory and stores it with the next write.
      this.pendingWrites = this.partitionSet.planReversal(writes);
      throw error;
    }
    this.partitionSet.applyWrites(writes);
  }

  private async commitThroughJournal(journal: string, writes: PartitionWrite[]): Promise<void> {
    await this.completePendingWrites();
    // A rejected write may still have been stored, so the key counts as present from here on.
    this.pendingWrites = [];
    await this.storage.setValue(getJournalKey(this.generation), journal);

    // The change is durable: a load replays the journal.
    this.pendingWrites = writes;
    this.partitionSet.applyWrites(writes);
    await this.completePendingWrites().catch(deferToNextCleanUp);
  }

  private async commitThroughGeneration(
    changes: Changes,
    onProgress?: ProgressListener,
  ): Promise<void> {
    await this.completePendingWrites();
    await this.writeGeneration(this.getDataset(), changes, onProgress);
  }

  /** Writes `dataset` with `changes` as a new generation, switches the manifest, then deletes the old one. */
  private async writeGeneration(
    dataset: Dataset,
    changes: Changes,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const generation = this.idGenerator.createId();
    const partitionSet = new PartitionSet();
    const recordLists = COLLECTION_NAMES.map((name) => ({
      name,
      records: applyChange(dataset[name], changes[name]),
    }));
    const recordCount = recordLists.reduce((count, { records }) => count + records.length, 0);
    let writtenCount = 0;
    for (const { name, records } of recordLists) {
      for (const write of appendRecords(name, records)) {
        await this.writePartitions(generation, [write]);
        partitionSet.applyWrites([write]);
        writtenCount += write.partition.records.length;
        await onProgress?.(writtenCount / recordCount);
      }
    }
    await this.writeManifest(generation);

    this.generation = generation;
    this.partitionSet = partitionSet;
    this.pendingWrites = undefined;
    await this.cleanUp().catch(deferToNextCleanUp);
  }

  private async completePendingWrites(): Promise<void> {
    if (!this.isManifestStored) await this.writeManifest(this.generation);
    if (!this.pendingWrites) return;
    await this.writePartitions(this.generation, this.pendingWrites);
    await this.storage.removeValues([getJournalKey(this.generation)]);
    this.pendingWrites = undefined;
  }

  private async writePartitions(
    generation: string,
    writes: readonly PartitionWrite[],
  ): Promise<void> {
    for (const { partition, value } of writes) {
      const key = getPartitionKey(generation, partition);
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(
          `The value of ${key} has length ${value.length}, above ${MAX_VALUE_LENGTH}`,
        );
      }
      await this.storage.setValue(key, value);
    }
  }

  private async writeManifest(generation: string): Promise<void> {
    const manifest: Manifest = { formatVersion: FORMAT_VERSION, generation };
    this.isManifestStored = false;
    await this.storage.setValue(MANIFEST_KEY, JSON.stringify(manifest));
    this.isManifestStored = true;
  }
}

function countPutRecords(changes: Changes): number {
  return COLLECTION_NAMES.reduce((count, name) => count + (changes[name]?.put?.length ?? 0), 0);
}

/** Of records with one ID, the last takes the position of the first. */
function applyChange(
  records: readonly IdentifiedRecord[],
  { put = [], remove = [] }: CollectionChange<IdentifiedRecord> = {},
): IdentifiedRecord[] {
  const recordsById = new Map<string, IdentifiedRecord>();
  for (const record of records.concat(put)) recordsById.set(record.id, record);
  for (const id of remove) recordsById.delete(id);
  return [...recordsById.values()];
}

/** The change has already committed, so a failure after it must not reject the caller. */
function deferToNextCleanUp(): void {}
