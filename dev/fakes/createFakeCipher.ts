import { concatBytes } from '@noble/hashes/utils.js';

import { NONCE_BYTES, type Cipher } from '@/services/cipher/Cipher';

/**
 * Real AES-256-GCM through Web Crypto, so its files open on a phone. Hermes has no Web Crypto:
 * there the development entry point uses the device cipher.
 */
export function createFakeCipher(): Cipher {
  const getRandomBytes = (byteCount: number) => crypto.getRandomValues(new Uint8Array(byteCount));
  return {
    getRandomBytes,
    async importKey(keyBytes) {
      const key = await crypto.subtle.importKey('raw', keyBytes.slice(), 'AES-GCM', false, [
        'encrypt',
        'decrypt',
      ]);
      return {
        async encrypt(plaintext, additionalData) {
          const iv = getRandomBytes(NONCE_BYTES);
          const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
          const ciphertext = await crypto.subtle.encrypt(algorithm, key, plaintext.slice());
          return concatBytes(iv, new Uint8Array(ciphertext));
        },
        async decrypt(sealedData, additionalData) {
          const iv = sealedData.slice(0, NONCE_BYTES);
          const algorithm = { name: 'AES-GCM', iv, additionalData: additionalData.slice() };
          const ciphertext = sealedData.slice(NONCE_BYTES);
          return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, ciphertext));
        },
      };
    },
  };
}
