import type { IdGenerator } from '@/services/idGenerator/IdGenerator';

/** Sequential IDs in the shape of a UUID. `prefix` is eight hexadecimal digits. */
export function createFakeIdGenerator(prefix = 'ffffffff'): IdGenerator {
  let idCount = 0;
  return { createId: () => `${prefix}-0000-4000-8000-${String(++idCount).padStart(12, '0')}` };
}
