import type { Changes } from './collections';
import { RECORD_SCHEMAS, type PortableCollectionName } from './recordSchemas';

/** A restore rejects an invalid record, so storing one would make every later backup unusable. */
export function assertValidChanges(changes: Changes): void {
  for (const [name, schema] of Object.entries(RECORD_SCHEMAS)) {
    for (const record of changes[name as PortableCollectionName]?.put ?? []) schema.parse(record);
  }
}
