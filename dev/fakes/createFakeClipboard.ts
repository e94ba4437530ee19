import type { Clipboard } from '@/services/clipboard/Clipboard';

export function createFakeClipboard(): Clipboard {
  let clipboardText = '';
  return {
    getText: async () => clipboardText,
    async setText(text) {
      clipboardText = text;
    },
  };
}
