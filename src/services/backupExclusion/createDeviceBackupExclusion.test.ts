import { Platform } from 'react-native';

import { createDeviceBackupExclusion } from './createDeviceBackupExclusion';

const mockModule = { excludeDocumentDirectory: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

test('calls the native module on iOS only', async () => {
  await createDeviceBackupExclusion().excludeDocumentDirectory();
  expect(mockModule.excludeDocumentDirectory).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
