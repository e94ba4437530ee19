import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PaperSize, PdfPrinter } from './PdfPrinter';

/** In points. */
const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
/** Applies on iOS only. Android takes its margins from the document's `@page` rule. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export function createDevicePdfPrinter(): PdfPrinter {
  return {
    async printPdf(html, paperSize) {
      const { uri } = await printToFileAsync({
        html,
        ...PAPER_DIMENSIONS[paperSize],
        margins: MARGINS,
      });
      const file = new File(uri);
      try {
        return await file.bytes();
      } finally {
        file.delete();
      }
    },
  };
}
