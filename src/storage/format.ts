import {
  COLLECTION_NAMES,
  type Changes,
  type CollectionName,
  type IdentifiedRecord,
} from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';

/** Increment with a migration whenever stored records change incompatibly. */
export const FORMAT_VERSION = 1;

export const MANIFEST_KEY = 'manifest';

/** In UTF-16 code units, each at most 3 bytes of UTF-8, so that no value exceeds 500 KB. */
export const MAX_VALUE_LENGTH = 160_000;

export interface Manifest {
  formatVersion: number;
  /** The prefix of the keys that hold the current records. */
  generation: string;
  /** Snapshot only: when it last changed. */
  savedAt?: Timestamp;
}

export interface PartitionAddress {
  collection: CollectionName;
  index: number;
}

export interface Partition extends PartitionAddress {
  records: readonly IdentifiedRecord[];
  /** Length of the serialized records. */
  valueLength: number;
}

export function getPartitionKey(
  generation: string,
  { collection, index }: PartitionAddress,
): string {
  return `${generation}.${collection}.${index}`;
}

export function getJournalKey(generation: string): string {
  return `${generation}.journal`;
}

export function parsePartitionKey(
  key: string,
): (PartitionAddress & { generation: string }) | undefined {
  const [generation, collectionName, index] = key.split('.');
  const collection = COLLECTION_NAMES.find((name) => name === collectionName);
  return generation && collection && index
    ? { generation, collection, index: Number(index) }
    : undefined;
}

/** The distinct partitions of `generation` among `keys`, in index order. */
export function listPartitionAddresses(
  keys: readonly string[],
  generation: string,
): PartitionAddress[] {
  return [...new Set(keys)]
    .flatMap((key) => parsePartitionKey(key) ?? [])
    .filter((address) => address.generation === generation)
    .sort((first, second) => first.index - second.index);
}

export function listStaleKeys(keys: readonly string[], generation: string): string[] {
  return keys.filter((key) => key !== MANIFEST_KEY && !key.startsWith(`${generation}.`));
}

export class NewerFormatError extends Error {}

export function parseManifest(value: string | null | undefined): Manifest {
  const { formatVersion, generation, savedAt } = JSON.parse(value ?? '') as Partial<Manifest>;
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  if (formatVersion !== FORMAT_VERSION || typeof generation !== 'string') {
    throw new Error('The manifest has no valid formatVersion or generation');
  }
  return { formatVersion, generation, savedAt };
}

export function parsePartition(
  { collection, index }: PartitionAddress,
  value: string | null | undefined,
): Partition {
  const text = value ?? '';
  const records: unknown = JSON.parse(text);
  if (!Array.isArray(records))
    throw new Error(`Partition ${index} of ${collection} is not an array`);
  return { collection, index, records: records as IdentifiedRecord[], valueLength: text.length };
}

export function parseJournal(value: string | null | undefined): Changes {
  return JSON.parse(value ?? '') as Changes;
}
