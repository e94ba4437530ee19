import { setStringAsync } from 'expo-clipboard';

import { createDeviceClipboard } from './createDeviceClipboard';

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => 'copied text',
  setStringAsync: jest.fn(),
}));

test('reads the text', async () => {
  expect(await createDeviceClipboard().getText()).toBe('copied text');
});

test('writes the text', async () => {
  await createDeviceClipboard().setText('code');
  expect(setStringAsync).toHaveBeenCalledWith('code');
});
