import { deleteItemAsync, setItemAsync } from 'expo-secure-store';

import { createDeviceSecureStorage } from './createDeviceSecureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('stores a value that does not migrate to another device', async () => {
  await createDeviceSecureStorage().setValue('key', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('returns undefined for an absent key', async () => {
  expect(await createDeviceSecureStorage().getValue('key')).toBeUndefined();
});

test('removes a value', async () => {
  await createDeviceSecureStorage().removeValue('key');
  expect(deleteItemAsync).toHaveBeenCalledWith('key', expect.anything());
});
