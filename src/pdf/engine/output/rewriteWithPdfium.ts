import { concatenateBytes } from '../concatenateBytes';
import { createMemorySource } from '../pdfium/ByteSource';
import type { Pdfium } from '../pdfium/Pdfium';
import { PdfiumFile } from '../pdfium/PdfiumFile';

/** Implements `WriteContext.rewriteWithPdfium`. The result keeps its encryption. */
export function rewriteWithPdfium(
  pdfium: Pdfium,
  bytes: Uint8Array,
  { password }: { password: string | null },
): Uint8Array {
  const file = new PdfiumFile(pdfium, createMemorySource(bytes), password);
  const chunks: Uint8Array[] = [];
  try {
    file.writeCopy((chunk) => chunks.push(chunk.slice()));
  } finally {
    file.close();
  }
  return concatenateBytes(chunks);
}
