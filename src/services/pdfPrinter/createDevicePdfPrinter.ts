import type { PdfPrinter } from './PdfPrinter';

export function createDevicePdfPrinter(): PdfPrinter {
  return {};
}
