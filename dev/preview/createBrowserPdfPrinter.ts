import type { FakePdfPrinter } from '@dev/fakes/createFakePdfPrinter';

/** A page cannot produce a PDF, so this also opens the document in a tab, to read or print there. */
export function createBrowserPdfPrinter(fake: FakePdfPrinter): FakePdfPrinter {
  return {
    ...fake,
    async printPdf(html, paperSize) {
      const bytes = await fake.printPdf(html, paperSize);
      open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
      return bytes;
    },
  };
}
