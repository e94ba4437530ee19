import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

import { NONCE_BYTES, TAG_BYTES, type Cipher } from './Cipher';

export function createDeviceCipher(): Cipher {
  return {
    // The library's own getRandomBytes can fall back to Math.random in development.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

    async importKey(keyBytes) {
      const key = await AESEncryptionKey.import(keyBytes);
      return {
        async encrypt(plaintext, additionalData) {
          const sealedData = await aesEncryptAsync(plaintext, key, {
            nonce: { length: NONCE_BYTES },
            tagLength: TAG_BYTES,
            additionalData,
          });
          return sealedData.combined();
        },

        async decrypt(sealedBytes, additionalData) {
          const sealedData = AESSealedData.fromCombined(sealedBytes, {
            ivLength: NONCE_BYTES,
            tagLength: TAG_BYTES,
          });
          const plaintext = await aesDecryptAsync(sealedData, key, { additionalData });
          // Android can return its whole output buffer, with trailing zero bytes.
          return plaintext.subarray(0, sealedBytes.length - NONCE_BYTES - TAG_BYTES);
        },
      };
    },
  };
}
