import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileExchange } from './createDeviceFileExchange';

const mockHandle = { writeBytes: jest.fn(), readBytes: jest.fn(), close: jest.fn() };
const mockEntry = {
  size: 42,
  exists: true,
  create: jest.fn(),
  open: jest.fn(() => mockHandle),
  copy: jest.fn(),
  delete: jest.fn(),
};

jest.mock('expo-file-system', () => {
  const createEntry = (...parts: unknown[]) => ({ ...mockEntry, uri: parts.join('/') });
  return {
    File: jest.fn(createEntry),
    Directory: Object.assign(jest.fn(createEntry), { pickDirectoryAsync: jest.fn() }),
    FileMode: { ReadOnly: 'r', WriteOnly: 'w' },
    Paths: { cache: { toString: () => 'cache', list: () => [mockEntry, mockEntry] } },
  };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const fileExchange = createDeviceFileExchange();

beforeEach(() => jest.clearAllMocks());

test('creates an empty file in its cache directory', () => {
  expect(fileExchange.createFile('backup.stipple').uri).toBe('cache/exchange/backup.stipple');
  expect(mockEntry.create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
});

test('writes through a handle', () => {
  fileExchange.createFile('backup.stipple').writeBytes(Uint8Array.of(1));
  expect(mockHandle.writeBytes).toHaveBeenCalledWith(Uint8Array.of(1));
});

test('reads through a read-only handle', () => {
  fileExchange.openFile('cache/backup.stipple').readBytes(44);
  expect(mockEntry.open).toHaveBeenCalledWith('r');
  expect(mockHandle.readBytes).toHaveBeenCalledWith(44);
});

test('does not delete an absent file', () => {
  jest.mocked(File).mockReturnValueOnce({ ...mockEntry, exists: false } as unknown as File);
  fileExchange.deleteFile('cache/backup.stipple');
  expect(mockEntry.delete).not.toHaveBeenCalled();
});

test('measures the copy of a picked file', async () => {
  const assets = [{ uri: 'cache/copy', name: 'backup.stipple', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  expect(await fileExchange.pickFile()).toEqual({
    uri: 'cache/copy',
    name: 'backup.stipple',
    sizeBytes: 42,
  });
});

test('returns no file from a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await fileExchange.pickFile()).toBeUndefined();
});

test('shares with the type for each platform', async () => {
  const type = { mimeType: 'application/pdf', uniformTypeIdentifier: 'com.adobe.pdf' };
  await fileExchange.shareFile('cache/report.pdf', type);
  expect(shareAsync).toHaveBeenCalledWith('cache/report.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

describe('saveFile', () => {
  const pickDirectory = jest.mocked(Directory.pickDirectoryAsync);

  test('copies the file into the picked directory', async () => {
    const directory = new Directory('documents');
    pickDirectory.mockResolvedValue(directory);
    expect(await fileExchange.saveFile('cache/backup.stipple')).toBe('saved');
    expect(mockEntry.copy).toHaveBeenCalledWith(directory, { overwrite: true });
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'treats %s as a cancel',
    async (code) => {
      pickDirectory.mockRejectedValue(Object.assign(new Error(), { code }));
      expect(await fileExchange.saveFile('cache/backup.stipple')).toBe('cancelled');
    },
  );

  test('rejects when the copy fails', async () => {
    pickDirectory.mockResolvedValue(new Directory('documents'));
    mockEntry.copy.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(fileExchange.saveFile('cache/backup.stipple')).rejects.toThrow('ENOSPC');
  });
});

test("deletes its own directory and the document picker's", () => {
  fileExchange.deleteTemporaryFiles();
  expect(mockEntry.delete.mock.contexts).toMatchObject([
    { uri: 'cache/exchange' },
    { uri: 'cache/DocumentPicker' },
  ]);
});

test('clears the image cache', async () => {
  await fileExchange.clearCaches();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('goes on clearing the cache after an entry that it may not delete', async () => {
  mockEntry.delete.mockImplementationOnce(() => {
    throw new Error('Operation not permitted');
  });
  await fileExchange.clearCaches();
  expect(mockEntry.delete).toHaveBeenCalledTimes(2);
});
