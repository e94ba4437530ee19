export type PaperSize = 'a4' | 'letter';

export interface PdfPrinter {
  /** Lays out a self-contained HTML document and returns the PDF. Leaves no file behind. */
  printPdf(html: string, paperSize: PaperSize): Promise<Uint8Array>;
}
