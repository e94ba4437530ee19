import type { Cipher } from '@/services/cipher/Cipher';

export function createFakeCipher(): Cipher {
  return {};
}
