import { PdfString } from '@libpdf/core';
import { strFromU8, strToU8 } from 'fflate';

export function toBytes(byteString: string): Uint8Array {
  return strToU8(byteString, true);
}

export function toByteString(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

/** Decodes a PDF text string: PDFDocEncoding, or Unicode with a byte order mark. */
export function decodeText(byteString: string): string {
  return PdfString.fromBytes(toBytes(byteString)).asString();
}

export function encodeText(text: string): string {
  return toByteString(PdfString.fromString(text).bytes);
}
