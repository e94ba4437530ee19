import type { CollectionChange, IdentifiedRecord } from '@/domain/records/collections';

/** Returns the group that a record belongs to, if any. Define it once, at module level. */
export type RecordIndex<Item> = (record: Item) => string | undefined;

type SortKey = number | string;

/** Above this many changed records, sorting again is cheaper than inserting one by one. */
const MAX_INCREMENTAL_CHANGE_COUNT = 200;
const NO_RECORDS: readonly never[] = [];

/**
 * A sorted collection with lookups by ID, sort key range and group.
 *
 * Returned arrays are immutable and keep their identity until their content changes, so they are
 * safe as selector results and memo dependencies. `applyChange` hands its lookup maps to the
 * table that it returns: read only the newest table.
 */
export class RecordTable<Item extends IdentifiedRecord> {
  private constructor(
    /** Ascending by sort key, then by `id`. */
    readonly records: readonly Item[],
    private readonly getSortKey: (record: Item) => SortKey,
    private readonly recordsById: Map<string, Item>,
    private readonly groupsByIndex: Map<RecordIndex<Item>, Map<string, readonly Item[]>>,
  ) {}

  static create<Item extends IdentifiedRecord>(
    records: readonly Item[],
    getSortKey: (record: Item) => SortKey,
  ): RecordTable<Item> {
    const recordsById = new Map<string, Item>();
    for (const record of records) recordsById.set(record.id, record);
    const sortedRecords = [...recordsById.values()].sort(createComparator(getSortKey));
    return new RecordTable(sortedRecords, getSortKey, recordsById, new Map());
  }

  getById(id: string | undefined): Item | undefined {
    return id === undefined ? undefined : this.recordsById.get(id);
  }

  /** Records with `startKey <= sort key < endKey`, as a new array. */
  getRange(startKey: SortKey, endKey: SortKey): readonly Item[] {
    return this.records.slice(
      findFirstIndex(this.records, (record) => this.getSortKey(record) >= startKey),
      findFirstIndex(this.records, (record) => this.getSortKey(record) >= endKey),
    );
  }

  /** The sorted records for which `index` returns `groupKey`. */
  getGroup(index: RecordIndex<Item>, groupKey: string): readonly Item[] {
    return this.getGroups(index).get(groupKey) ?? NO_RECORDS;
  }

  /** The non-empty groups of `index`. The first call scans the table; later changes update the map in place. */
  getGroups(index: RecordIndex<Item>): ReadonlyMap<string, readonly Item[]> {
    const groups = this.groupsByIndex.get(index) ?? groupRecords(this.records, index);
    this.groupsByIndex.set(index, groups);
    return groups;
  }

  applyChange({ put = [], remove = [] }: CollectionChange<Item>): RecordTable<Item> {
    if (put.length + remove.length > MAX_INCREMENTAL_CHANGE_COUNT) {
      const removedIds = new Set(remove);
      const records = [...this.records, ...put].filter((record) => !removedIds.has(record.id));
      return RecordTable.create(records, this.getSortKey);
    }
    const records = this.records.slice();
    for (const record of put) {
      this.removeRecord(records, record.id);
      this.insertRecord(records, record);
    }
    for (const id of remove) this.removeRecord(records, id);
    return new RecordTable(records, this.getSortKey, this.recordsById, this.groupsByIndex);
  }

  private insertRecord(records: Item[], record: Item): void {
    this.recordsById.set(record.id, record);
    const insert = (list: Item[]) => list.splice(this.findPosition(list, record), 0, record);
    insert(records);
    this.updateGroups(record, insert);
  }

  private removeRecord(records: Item[], id: string): void {
    const record = this.recordsById.get(id);
    if (!record) return;
    this.recordsById.delete(id);
    const remove = (list: Item[]) => list.splice(this.findPosition(list, record), 1);
    remove(records);
    this.updateGroups(record, remove);
  }

  private updateGroups(record: Item, update: (group: Item[]) => void): void {
    for (const [index, groups] of this.groupsByIndex) {
      const groupKey = index(record);
      if (groupKey === undefined) continue;
      const group = groups.get(groupKey)?.slice() ?? [];
      update(group);
      if (group.length > 0) groups.set(groupKey, group);
      else groups.delete(groupKey);
    }
  }

  private findPosition(records: readonly Item[], record: Item): number {
    const compare = createComparator(this.getSortKey);
    return findFirstIndex(records, (other) => compare(other, record) >= 0);
  }
}

function createComparator<Item extends IdentifiedRecord>(getSortKey: (record: Item) => SortKey) {
  return (first: Item, second: Item): number => {
    const firstKey = getSortKey(first);
    const secondKey = getSortKey(second);
    if (firstKey !== secondKey) return firstKey < secondKey ? -1 : 1;
    if (first.id === second.id) return 0;
    return first.id < second.id ? -1 : 1;
  };
}

/** Binary search. `predicate` must be false for a prefix of `items` and true for the rest. */
function findFirstIndex<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function groupRecords<Item>(
  records: readonly Item[],
  index: RecordIndex<Item>,
): Map<string, readonly Item[]> {
  const groups = new Map<string, Item[]>();
  for (const record of records) {
    const groupKey = index(record);
    if (groupKey === undefined) continue;
    const group = groups.get(groupKey);
    if (group) group.push(record);
    else groups.set(groupKey, [record]);
  }
  return groups;
}
