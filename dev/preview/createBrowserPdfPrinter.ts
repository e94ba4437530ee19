import type { FakePdfPrinter } from '@dev/fakes/createFakePdfPrinter';

/** A page cannot produce a PDF, so this also opens the document in a tab, to read or print there. */
export function createBrowserPdfPrinter(fake: FakePdfPrinter): FakePdfPrinter {
  return {
    ...fake,
    async printPdf(html, paperSize) {
      const bytes = await fake.printPdf(html, paperSize);
      // Sample photos are SVG, which needs its own media type. `PHN2` is `<sv` in base64.
      const previewHtml = html.replaceAll('image/jpeg;base64,PHN2', 'image/svg+xml;base64,PHN2');
      open(URL.createObjectURL(new Blob([previewHtml], { type: 'text/html' })));
      return bytes;
    },
  };
}
