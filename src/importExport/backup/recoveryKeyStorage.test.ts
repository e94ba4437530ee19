import { createFakeServices } from '@dev/fakes/createFakeServices';

import { loadConfirmedRecoveryKey, preparePendingRecoveryKey } from './recoveryKeyStorage';

test('offers the same code until it is confirmed', async () => {
  const services = createFakeServices();
  const firstKey = await preparePendingRecoveryKey(services);
  expect(await preparePendingRecoveryKey(services)).toEqual(firstKey);
});

test('does not use a code that the user has not confirmed', async () => {
  const services = createFakeServices();
  await preparePendingRecoveryKey(services);
  expect(await loadConfirmedRecoveryKey(services)).toBeUndefined();
});
