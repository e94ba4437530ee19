import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from './createDeviceStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  multiGet: jest.fn(),
  multiRemove: jest.fn(),
}));

const asyncStorage = jest.mocked(AsyncStorage);

beforeEach(() => jest.resetAllMocks());

test('getValues returns the values in the order of the keys', async () => {
  asyncStorage.multiGet.mockResolvedValue([
    ['b', '2'],
    ['c', null],
    ['a', '1'],
  ]);

  expect(await createDeviceStorage().getValues(['a', 'b', 'c'])).toEqual(['1', '2', null]);
});

test('an empty key list does not reach the library', async () => {
  await createDeviceStorage().getValues([]);
  await createDeviceStorage().removeValues([]);

  expect(asyncStorage.multiGet).not.toHaveBeenCalled();
  expect(asyncStorage.multiRemove).not.toHaveBeenCalled();
});
