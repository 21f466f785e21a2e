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

/** Anything but ASCII becomes UTF-16, because PDFDocEncoding text can resemble a byte order mark. */
export function encodeText(text: string): string {
  if (/^[ -~\n]*$/.test(text)) return text;
  return `\ufeff${text}`.replace(/./gs, (unit) =>
    String.fromCharCode(unit.charCodeAt(0) >> 8, unit.charCodeAt(0) & 0xff),
  );
}
