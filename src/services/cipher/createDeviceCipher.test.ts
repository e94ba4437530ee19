import { aesDecryptAsync, aesEncryptAsync, AESSealedData } from 'expo-crypto';

import { createDeviceCipher } from './createDeviceCipher';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  AESEncryptionKey: { import: async () => 'key' },
  AESSealedData: { fromCombined: jest.fn(() => 'sealedData') },
  aesEncryptAsync: jest.fn(async () => ({ combined: async () => Uint8Array.of(9) })),
  aesDecryptAsync: jest.fn(async () => Uint8Array.of(1, 0, 0, 0)),
}));

const additionalData = Uint8Array.of(5);
const importKey = () => createDeviceCipher().importKey(new Uint8Array(32));

test('takes random bytes from getRandomValues', () => {
  expect(createDeviceCipher().getRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
});

test('encrypts with a generated 12-byte nonce and a 16-byte tag', async () => {
  const key = await importKey();
  expect(await key.encrypt(Uint8Array.of(1), additionalData)).toEqual(Uint8Array.of(9));
  expect(aesEncryptAsync).toHaveBeenCalledWith(Uint8Array.of(1), 'key', {
    nonce: { length: 12 },
    tagLength: 16,
    additionalData,
  });
});

test('decrypts from bytes with the additional data', async () => {
  const sealedBytes = new Uint8Array(30);
  await (await importKey()).decrypt(sealedBytes, additionalData);
  expect(AESSealedData.fromCombined).toHaveBeenCalledWith(sealedBytes, {
    ivLength: 12,
    tagLength: 16,
  });
  expect(aesDecryptAsync).toHaveBeenCalledWith('sealedData', 'key', { additionalData });
});

test("removes Android's trailing zero bytes and keeps the plaintext's own", async () => {
  const plaintext = await (await importKey()).decrypt(new Uint8Array(30), additionalData);
  expect(plaintext).toEqual(Uint8Array.of(1, 0));
});
