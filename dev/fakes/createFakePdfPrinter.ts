import type { PdfPrinter } from '@/services/pdfPrinter/PdfPrinter';

export function createFakePdfPrinter(): PdfPrinter {
  return {};
}
