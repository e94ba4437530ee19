import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from './IdGenerator';

export function createDeviceIdGenerator(): IdGenerator {
  return { createId: () => randomUUID() };
}
