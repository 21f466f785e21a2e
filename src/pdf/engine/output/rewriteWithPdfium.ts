import { createMemorySource } from '../pdfium/ByteSource';
import type { Pdfium } from '../pdfium/Pdfium';
import { PdfiumFile } from '../pdfium/PdfiumFile';

/** Implements `WriteContext.rewriteWithPdfium`. */
export function rewriteWithPdfium(
  pdfium: Pdfium,
  bytes: Uint8Array,
  { password, shouldDecrypt }: { password: string | null; shouldDecrypt: boolean },
): Uint8Array {
  const file = new PdfiumFile(pdfium, createMemorySource(bytes), password);
  const chunks: Uint8Array[] = [];
  try {
    if (shouldDecrypt) pdfium.api.EPDF_RemoveEncryption(file.handle);
    file.writeCopy((chunk) => chunks.push(chunk.slice()));
  } finally {
    file.close();
  }
  const output = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}
