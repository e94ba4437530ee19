import { loadRecords, recoverRecords } from '@/store/loadRecords';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { loadContext } from '@tests/support/createTestContext';

import { createInitialContext } from './actions';
import { createFaultInjector, FAULT_KINDS, type Fault } from './createFaultInjector';
import { readState } from './readState';

type Damage = (services: FakeServices) => Promise<void>;

const DAMAGES: Record<string, Damage> = {
  'an empty storage': ({ storage }) => storage.clear(),
  'a corrupt manifest': ({ storage }) => storage.setValue('manifest', '{"format'),
  'a corrupt manifest and no snapshot': async ({ storage, snapshotStorage }) => {
    await storage.setValue('manifest', '{"format');
    await snapshotStorage.clear();
  },
  'a corrupt partition': async ({ storage }) => {
    const keys = (await storage.getKeys()).filter((key) => key.endsWith('.sessions.1'));
    for (const key of keys) await storage.setValue(key, '[{"id":');
  },
};

/** Launches, accepts the recovery if the app offers it, and lets the snapshot catch up. */
async function launchAndRecover(services: FakeServices): Promise<void> {
  let result = await loadRecords(services);
  if (result.status === 'failed') result = await recoverRecords(services, result.recoveryPlan);
  if (result.status === 'loaded') await result.context.store.refreshSnapshot();
}

async function recoverTwice(damage: Damage, fault?: Fault) {
  const { services } = await createInitialContext();
  await damage(services);
  const injector = createFaultInjector(services);
  injector.setFault(fault);
  await injector.getOutcome(launchAndRecover(injector.services));
  await launchAndRecover(services);
  return {
    state: await readState(await loadContext(services)),
    writeCount: injector.getWriteCount(),
  };
}

describe.each(Object.entries(DAMAGES))('a recovery from %s', (_name, damage) => {
  test('brings back every record and photo', async () => {
    const { records, photos } = await readState(await createInitialContext());

    expect((await recoverTwice(damage)).state).toEqual({
      records: { ...records, 'deviceState/deviceState': expect.any(String) as unknown },
      photos,
    });
  });

  test.each(FAULT_KINDS)('can be repeated after a %s', async (kind) => {
    const { state, writeCount } = await recoverTwice(damage);
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
      expect((await recoverTwice(damage, { kind, writeIndex })).state).toEqual(state);
    }
  });
});
