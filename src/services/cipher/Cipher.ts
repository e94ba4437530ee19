export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export interface CipherKey {
  /** Returns a random nonce, the ciphertext and the tag, concatenated. */
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** The inverse of `encrypt`. Rejects when authentication fails. */
  decrypt(sealedData: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** AES-256-GCM and a cryptographically secure random source. */
export interface Cipher {
  getRandomBytes(byteCount: number): Uint8Array;
  /** `keyBytes` must be 32 bytes long. */
  importKey(keyBytes: Uint8Array): Promise<CipherKey>;
}
