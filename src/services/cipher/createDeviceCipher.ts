import type { Cipher } from './Cipher';

export function createDeviceCipher(): Cipher {
  return {};
}
