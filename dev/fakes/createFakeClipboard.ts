import type { Clipboard } from '@/services/clipboard/Clipboard';

export function createFakeClipboard(): Clipboard {
  return {};
}
