import { printToFileAsync } from 'expo-print';

import { createDevicePdfPrinter } from './createDevicePdfPrinter';

const mockFile = { bytes: jest.fn(), delete: jest.fn() };
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

beforeEach(() => {
  mockFile.bytes.mockResolvedValue(Uint8Array.of(1));
  mockFile.delete.mockClear();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///Print/a.pdf', numberOfPages: 1 });
});

test('prints the document at the paper size in points', async () => {
  await createDevicePdfPrinter().printPdf('<p>', 'a4');
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842 }),
  );
});

test('returns the bytes of the printed file', async () => {
  expect(await createDevicePdfPrinter().printPdf('<p>', 'a4')).toEqual(Uint8Array.of(1));
});

test('deletes the printed file even when reading it fails', async () => {
  mockFile.bytes.mockRejectedValue(new Error('EIO'));
  await expect(createDevicePdfPrinter().printPdf('<p>', 'a4')).rejects.toThrow('EIO');
  expect(mockFile.delete).toHaveBeenCalledTimes(1);
});
