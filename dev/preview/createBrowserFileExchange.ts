import type { FakeFile, FakeFileExchange } from '@dev/fakes/createFakeFileExchange';

/** Connects `fake` to the browser: picking opens a file input, and sharing or saving downloads. */
export function createBrowserFileExchange(fake: FakeFileExchange): FakeFileExchange {
  function downloadLastExport(): void {
    const file = fake.getExportedFiles().at(-1);
    if (!file) return;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file.bytes.slice()]));
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    ...fake,
    async pickFile() {
      const file = await pickBrowserFile();
      return file && fake.addTemporaryFile(file);
    },
    async shareFile(uri, type) {
      await fake.shareFile(uri, type);
      downloadLastExport();
    },
    async saveFile(uri) {
      const result = await fake.saveFile(uri);
      downloadLastExport();
      return result;
    },
  };
}

async function pickBrowserFile(): Promise<FakeFile | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
