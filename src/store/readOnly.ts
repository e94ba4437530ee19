import type { Changes } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';

import type { Tables } from './tables';

export class ReadOnlyError extends Error {}

/** Runs before every commit. */
export const assertChangesAllowed: (
  tables: Tables,
  changes: Changes,
  now: Timestamp,
) => void = () => undefined;
