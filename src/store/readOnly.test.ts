import { DAY_MS } from '@/domain/localDate';
import type { Changes } from '@/domain/records/collections';
import { createTestContext } from '@tests/support/createTestContext';
import { buildSession, buildVial } from '@tests/support/records';
import { buildRoutine } from '@tests/support/routineFixtures';

import { refreshEntitlement } from './entitlementActions';
import { ReadOnlyError } from './readOnly';

async function commitInReadOnlyMode(changes: Changes): Promise<void> {
  const context = await createTestContext({
    sessions: [buildSession()],
    vials: [buildVial()],
    routines: [buildRoutine({ id: 'routine-1' })],
  });
  context.services.entitlement.setAccount('expired');
  await refreshEntitlement(context);
  await context.store.commit(() => changes);
}

test.each<[string, Changes]>([
  ['a session', { sessions: { put: [buildSession({ id: 'new' })] } }],
  ['a vial', { vials: { put: [buildVial({ id: 'new' })] } }],
  ['a routine', { routines: { put: [buildRoutine({ id: 'new' })] } }],
])('read-only mode rejects creating %s', async (_name, changes) => {
  await expect(commitInReadOnlyMode(changes)).rejects.toThrow(ReadOnlyError);
});

test.each<[string, Changes]>([
  ['editing a session', { sessions: { put: [buildSession({ notes: 'Edited' })] } }],
  ['editing a vial', { vials: { put: [buildVial({ reorderDays: 3 })] } }],
  ['editing a routine', { routines: { put: [buildRoutine({ id: 'routine-1', name: 'PM' })] } }],
  ['deleting a session', { sessions: { remove: ['session-1'] } }],
  ['creating a product', { products: { put: [{ id: 'new', name: 'Zinc', category: 'Other' }] } }],
])('read-only mode allows %s', async (_name, changes) => {
  await expect(commitInReadOnlyMode(changes)).resolves.toBeUndefined();
});

test('a cache that is older than 7 days rejects creating a session', async () => {
  const { services, store } = await createTestContext();
  services.clock.advance(8 * DAY_MS);
  const commit = store.commit(() => ({ sessions: { put: [buildSession()] } }));
  await expect(commit).rejects.toThrow(ReadOnlyError);
});
