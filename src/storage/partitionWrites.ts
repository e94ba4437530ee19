import type { CollectionName, IdentifiedRecord } from '@/domain/records/collections';

import type { Partition, PartitionAddress } from './format';

/** A partition takes new records up to this length, which bounds the cost of one save. */
const FILL_LENGTH = 24_000;

export interface PartitionWrite {
  partition: Partition;
  value: string;
}

export function createWrite(
  { collection, index }: PartitionAddress,
  records: readonly IdentifiedRecord[],
): PartitionWrite {
  const value = JSON.stringify(records);
  return { partition: { collection, index, records, valueLength: value.length }, value };
}

/** Fills up `lastPartition`, then new partitions. Each is serialized only when it is requested. */
export function* appendRecords(
  collection: CollectionName,
  newRecords: Iterable<IdentifiedRecord>,
  lastPartition?: Partition,
): Generator<PartitionWrite, undefined> {
  let index = lastPartition?.index ?? 0;
  let length = lastPartition?.valueLength ?? 0;
  let storedRecords = lastPartition?.records ?? [];
  let addedRecords: IdentifiedRecord[] = [];
  const createCurrentWrite = () =>
    createWrite({ collection, index }, storedRecords.concat(addedRecords));

  for (const record of newRecords) {
    if (length >= FILL_LENGTH) {
      if (addedRecords.length > 0) yield createCurrentWrite();
      index += 1;
      length = 0;
      storedRecords = [];
      addedRecords = [];
    }
    length += JSON.stringify(record).length;
    addedRecords.push(record);
  }
  if (addedRecords.length > 0) yield createCurrentWrite();
}
