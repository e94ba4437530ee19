import {
  COLLECTION_NAMES,
  type Changes,
  type CollectionChange,
  type CollectionName,
  type Dataset,
  type IdentifiedRecord,
} from '@/domain/records/collections';

import type { Partition } from './format';
import { appendRecords, createWrite, type PartitionWrite } from './partitionWrites';

/** Returning false spares the search for a record. It must be true for every stored record. */
export type MayBeStored = (collection: CollectionName, id: string) => boolean;

/** The partitions of one collection. They fill in creation order and a record never moves. */
class CollectionPartitions {
  readonly partitions: Partition[] = [];

  constructor(private readonly collection: CollectionName) {}

  setPartition(partition: Partition): void {
    this.partitions[partition.index] = partition;
  }

  planWrites(
    { put = [], remove = [] }: CollectionChange<IdentifiedRecord>,
    mayBeStored: MayBeStored,
  ): PartitionWrite[] {
    const partitionIndexById = this.findPartitionIndexes(
      [...remove, ...put.map(({ id }) => id)].filter((id) => mayBeStored(this.collection, id)),
    );
    const drafts = new Map<number, Map<string, IdentifiedRecord>>();
    const getDraft = (index: number) => {
      const draft =
        drafts.get(index) ??
        new Map(this.partitions[index]?.records.map((record) => [record.id, record]));
      drafts.set(index, draft);
      return draft;
    };

    const removedIds = new Set(remove);
    for (const id of removedIds) {
      const index = partitionIndexById.get(id);
      if (index !== undefined) getDraft(index).delete(id);
    }
    const newRecords = new Map<string, IdentifiedRecord>();
    for (const record of put.filter(({ id }) => !removedIds.has(id))) {
      const index = partitionIndexById.get(record.id);
      (index === undefined ? newRecords : getDraft(index)).set(record.id, record);
    }

    const writes = new Map<number, PartitionWrite>();
    for (const [index, draft] of drafts) {
      writes.set(index, createWrite({ collection: this.collection, index }, [...draft.values()]));
    }
    // New records come last, so that replaying a partly written change gives the same partitions.
    const lastIndex = Math.max(this.partitions.length - 1, 0);
    const lastPartition = writes.get(lastIndex)?.partition ?? this.partitions[lastIndex];
    for (const write of appendRecords(this.collection, newRecords.values(), lastPartition)) {
      writes.set(write.partition.index, write);
    }

    // Ascending order, so that an interrupted write leaves no gap between partition indexes.
    return [...writes.values()].sort(
      (first, second) => first.partition.index - second.partition.index,
    );
  }

  planRewrite(index: number): PartitionWrite {
    return createWrite(
      { collection: this.collection, index },
      this.partitions[index]?.records ?? [],
    );
  }

  /** Searches from the newest partition, which most changes concern, until every ID is found. */
  private findPartitionIndexes(ids: readonly string[]): Map<string, number> {
    const remainingIds = new Set(ids);
    const partitionIndexById = new Map<string, number>();
    for (let index = this.partitions.length - 1; index >= 0 && remainingIds.size > 0; index -= 1) {
      // A recovery can leave gaps between partitions.
      for (const { id } of this.partitions[index]?.records ?? []) {
        if (remainingIds.delete(id)) partitionIndexById.set(id, index);
      }
    }
    return partitionIndexById;
  }
}

/** The in-memory image of one generation. It knows which keys a change rewrites. */
export class PartitionSet {
  private readonly collections = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, new CollectionPartitions(name)]),
  ) as Record<CollectionName, CollectionPartitions>;

  constructor(partitions: readonly Partition[] = []) {
    for (const partition of partitions)
      this.collections[partition.collection].setPartition(partition);
  }

  /** Leaves the set unchanged: pass the result to `applyWrites` once it is durable. */
  planWrites(changes: Changes, mayBeStored: MayBeStored = () => true): PartitionWrite[] {
    return COLLECTION_NAMES.flatMap((name) => {
      const change = changes[name];
      return change ? this.collections[name].planWrites(change, mayBeStored) : [];
    });
  }

  /** The writes that undo `writes`, which must not have been applied to the set. */
  planReversal(writes: readonly PartitionWrite[]): PartitionWrite[] {
    return writes.map(({ partition }) =>
      this.collections[partition.collection].planRewrite(partition.index),
    );
  }

  applyWrites(writes: readonly PartitionWrite[]): void {
    for (const { partition } of writes)
      this.collections[partition.collection].setPartition(partition);
  }

  listPartitions(): Partition[] {
    return COLLECTION_NAMES.flatMap((name) => this.collections[name].partitions.flat());
  }

  toDataset(): Dataset {
    const entries = COLLECTION_NAMES.map((name) => {
      const recordLists = this.collections[name].partitions.flatMap(({ records }) => [records]);
      return [name, ([] as IdentifiedRecord[]).concat(...recordLists)];
    });
    return Object.fromEntries(entries) as Dataset;
  }
}
