import type { Dataset } from '@/domain/records/collections';
import type { AppContext } from '@/store/AppContext';
import { loadRecords } from '@/store/loadRecords';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { seedRecords } from '@dev/sampleData/seedRecords';

export interface TestContext extends AppContext {
  services: FakeServices;
}

/** Loads what `services` has stored, as a restart does. */
export async function loadContext(services: FakeServices): Promise<TestContext> {
  const result = await loadRecords(services);
  if (result.status !== 'loaded') throw new Error(`loadRecords returned status ${result.status}`);
  return { services, store: result.context.store };
}

/** A store over fakes, without React and without running reconcilers. */
export async function createTestContext(
  records?: Partial<Dataset>,
  services = createFakeServices(),
): Promise<TestContext> {
  await seedRecords(services, records);
  return loadContext(services);
}
