import type { PdfPrinter } from '@/services/pdfPrinter/PdfPrinter';

export interface FakePdfPrinter extends PdfPrinter {
  /** The HTML of each request, oldest first. */
  getPrintedDocuments(): readonly string[];
  setFailing(isFailing: boolean): void;
}

const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`;

/** Records the document and returns one blank page. */
export function createFakePdfPrinter(): FakePdfPrinter {
  const documents: string[] = [];
  let shouldFail = false;
  return {
    async printPdf(html) {
      if (shouldFail) throw new Error('The fake PDF printer is set to fail');
      documents.push(html);
      return new TextEncoder().encode(BLANK_PDF);
    },
    getPrintedDocuments: () => documents,
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
  };
}
