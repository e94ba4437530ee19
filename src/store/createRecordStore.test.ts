import { createTestContext } from '@tests/support/createTestContext';
import { buildVial } from '@tests/support/records';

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
