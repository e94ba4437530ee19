import type { Clipboard } from './Clipboard';

export function createDeviceClipboard(): Clipboard {
  return {};
}
