import {
  COLLECTION_NAMES,
  type Changes,
  type CollectionChange,
  type CollectionName,
  type Dataset,
  type IdentifiedRecord,
} from '@/domain/records/collections';

import type { Partition } from './format';

/** A partition takes new records up to this length, which bounds the cost of one save. */
const FILL_LENGTH = 24_000;

export interface PartitionWrite {
  partition: Partition;
  value: string;
}

/** The partitions of one collection. They fill in creation order and a record never moves. */
class CollectionPartitions {
  readonly partitions: Partition[] = [];
  /** Built by the first change that needs it, so that a load does not visit every record. */
  private partitionIndexById: Map<string, number> | undefined;

  constructor(private readonly collection: CollectionName) {}

  setPartition(partition: Partition): void {
    const { partitionIndexById } = this;
    if (partitionIndexById) {
      for (const { id } of this.partitions[partition.index]?.records ?? [])
        partitionIndexById.delete(id);
      for (const { id } of partition.records) partitionIndexById.set(id, partition.index);
    }
    this.partitions[partition.index] = partition;
  }

  planWrites({ put = [], remove = [] }: CollectionChange<IdentifiedRecord>): PartitionWrite[] {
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
      const index = this.findPartitionIndex(id);
      if (index !== undefined) getDraft(index).delete(id);
    }
    const newRecords = new Map<string, IdentifiedRecord>();
    for (const record of put.filter(({ id }) => !removedIds.has(id))) {
      const index = this.findPartitionIndex(record.id);
      (index === undefined ? newRecords : getDraft(index)).set(record.id, record);
    }

    // New records come last, so that replaying a partly written change gives the same partitions.
    let lastIndex = Math.max(this.partitions.length - 1, 0);
    const lastDraft = newRecords.size > 0 ? drafts.get(lastIndex) : undefined;
    let lastLength = lastDraft
      ? JSON.stringify([...lastDraft.values()]).length
      : (this.partitions[lastIndex]?.valueLength ?? 0);
    for (const [id, record] of newRecords) {
      if (lastLength >= FILL_LENGTH) {
        lastIndex += 1;
        lastLength = 0;
      }
      lastLength += JSON.stringify(record).length;
      getDraft(lastIndex).set(id, record);
    }

    // Ascending order, so that an interrupted write leaves no gap between partition indexes.
    return [...drafts]
      .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
      .map(([index, draft]) => this.createWrite(index, [...draft.values()]));
  }

  planRewrite(index: number): PartitionWrite {
    return this.createWrite(index, this.partitions[index]?.records ?? []);
  }

  private findPartitionIndex(id: string): number | undefined {
    this.partitionIndexById ??= indexPartitions(this.partitions);
    return this.partitionIndexById.get(id);
  }

  private createWrite(index: number, records: readonly IdentifiedRecord[]): PartitionWrite {
    const value = JSON.stringify(records);
    return {
      partition: { collection: this.collection, index, records, valueLength: value.length },
      value,
    };
  }
}

function indexPartitions(partitions: readonly Partition[]): Map<string, number> {
  const partitionIndexById = new Map<string, number>();
  // Unlike `for...of`, `forEach` skips the gaps that a recovery leaves.
  partitions.forEach(({ index, records }) => {
    for (const { id } of records) partitionIndexById.set(id, index);
  });
  return partitionIndexById;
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
  planWrites(changes: Changes): PartitionWrite[] {
    return COLLECTION_NAMES.flatMap((name) => {
      const change = changes[name];
      return change ? this.collections[name].planWrites(change) : [];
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
