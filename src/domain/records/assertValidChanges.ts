import type { ProgressListener } from '../progressListener';
import type { Changes } from './collections';
import { RECORD_SCHEMAS, type PortableCollectionName } from './recordSchemas';

const PROGRESS_RECORD_INTERVAL = 250;

/** A restore rejects an invalid record, so storing one would make every later backup unusable. */
export async function assertValidChanges(
  changes: Changes,
  onProgress?: ProgressListener,
): Promise<void> {
  const recordLists = Object.entries(RECORD_SCHEMAS).map(([name, schema]) => ({
    schema,
    records: changes[name as PortableCollectionName]?.put ?? [],
  }));
  const recordCount = recordLists.reduce((count, { records }) => count + records.length, 0);
  let validCount = 0;
  for (const { schema, records } of recordLists) {
    for (const record of records) {
      schema.parse(record);
      validCount += 1;
      if (validCount % PROGRESS_RECORD_INTERVAL === 0) await onProgress?.(validCount / recordCount);
    }
  }
}
