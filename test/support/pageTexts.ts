import type { PdfDocument } from '../../src/engine/PdfDocument';

/** Returns null for a page whose extraction failed. */
export async function readPageTexts(pdf: PdfDocument, startIndex: number, count: number) {
  const pages = await pdf.extractPageTexts(startIndex, count);
  return pages.map(({ source, text }) => source && text);
}
