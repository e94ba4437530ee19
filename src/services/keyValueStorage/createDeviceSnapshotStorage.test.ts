import { File } from 'expo-file-system';

import { createDeviceSnapshotStorage } from './createDeviceSnapshotStorage';

const mockFiles = new Map<string, string>();

jest.mock('expo-file-system', () => ({
  Paths: { document: 'document' },
  Directory: class {
    get exists() {
      return mockFiles.size > 0;
    }
    list = () => [...mockFiles.keys()].map((name) => ({ name }));
  },
  File: class {
    name: string;
    constructor(_directory: unknown, name: string) {
      this.name = name;
    }
    get exists() {
      return mockFiles.has(this.name);
    }
    create = () => mockFiles.set(this.name, '');
    write(value: string) {
      mockFiles.set(this.name, value);
    }
    text = async () => mockFiles.get(this.name);
    delete = () => mockFiles.delete(this.name);
    move = async (destination: { name: string }) => {
      mockFiles.set(destination.name, mockFiles.get(this.name) ?? '');
      mockFiles.delete(this.name);
    };
  },
}));

beforeEach(() => mockFiles.clear());

test('a written value is one file named after its key', async () => {
  const storage = createDeviceSnapshotStorage();
  await storage.setValue('manifest', 'value');

  expect(await storage.getKeys()).toEqual(['manifest']);
  expect(await storage.getValues(['manifest', 'absent'])).toEqual(['value', null]);
});

test('a full disk leaves the previous value intact', async () => {
  const storage = createDeviceSnapshotStorage();
  await storage.setValue('manifest', 'old');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(storage.setValue('manifest', 'new')).rejects.toThrow('No space');
  expect(await storage.getValues(['manifest'])).toEqual(['old']);
});

test('removeValues ignores an absent key', async () => {
  const storage = createDeviceSnapshotStorage();
  await storage.setValue('manifest', 'value');
  await storage.removeValues(['absent', 'manifest']);

  expect(await storage.getKeys()).toEqual([]);
});
