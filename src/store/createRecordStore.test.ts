import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { CollectionName } from '@/domain/records/collections';
import { loadGeneration } from '@/storage/loadGeneration';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';
import { buildSession, buildVial } from '@tests/support/records';

test('a failed write leaves the state unchanged', async () => {
  const { services, store } = await createTestContext();
  services.storage.setFailure('write');

  await expect(store.commit(() => ({ vials: { put: [buildVial()] } }))).rejects.toThrow();
  expect(store.getState().vials.records).toEqual([]);
});

test('an invalid record is rejected', async () => {
  const { store } = await createTestContext();

  await expect(
    store.commit(() => ({ vials: { put: [buildVial({ amount: NaN })] } })),
  ).rejects.toThrow('amount');
});

test('concurrent commits each see the result of the previous one', async () => {
  const { store } = await createTestContext();
  const addVial = () =>
    store.commit(({ vials }) => ({
      vials: { put: [buildVial({ id: `vial-${vials.records.length}` })] },
    }));

  await Promise.all([addVial(), addVial(), addVial()]);

  expect(store.getState().vials.records.map(({ id }) => id)).toEqual([
    'vial-0',
    'vial-1',
    'vial-2',
  ]);
});

test('an empty commit notifies no subscriber', async () => {
  const { store } = await createTestContext();
  const listener = jest.fn();
  store.subscribe(listener);

  await store.commit(() => ({ vials: { put: [] } }));

  expect(listener).not.toHaveBeenCalled();
});

async function listStoredRecords({ services }: TestContext, collection: CollectionName) {
  const { partitions = [] } = (await loadGeneration(services)) ?? {};
  return partitions
    .filter((partition) => partition.collection === collection)
    .flatMap(({ records }) => records);
}

function buildSessions(count: number) {
  return Array.from({ length: count }, (_, index) => buildSession({ id: `session-${index}` }));
}

test('an edit replaces a record in an early partition', async () => {
  const sessions = buildSessions(500);
  const context = await createTestContext({ sessions });
  const editedSession = buildSession({ id: 'session-0', notes: 'Edited' });

  await context.store.commit(() => ({ sessions: { put: [editedSession] } }));

  expect(await listStoredRecords(context, 'sessions')).toEqual([
    editedSession,
    ...sessions.slice(1),
  ]);
});

test('the first edit of a built-in type stores it', async () => {
  const context = await createTestContext();
  const editedType = { ...BUILTIN_TYPES.topical, minIntervalDays: 3 };

  await context.store.commit(() => ({ treatmentTypes: { put: [editedType] } }));

  expect(await listStoredRecords(context, 'treatmentTypes')).toEqual([editedType]);
});
