import { PdfError } from '../../../rpc/types';
import { concatenateLazily, readWindow, sliceLazily, type LazyBytes } from '../../bytes/LazyBytes';

const HEADER_SEARCH_SIZE_BYTES = 8192;
const MAX_FIRST_OBJECT_OFFSET = 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
const DEFAULT_HEADER = new TextEncoder().encode('%PDF-1.7\n');

/**
 * Returns the file from its header on: `bytes` itself if that is at offset 0. A file that starts
 * with an object gets a header. Any other throws `NOT_PDF`.
 */
export function normaliseHeader(bytes: LazyBytes): LazyBytes {
  const text = String.fromCharCode(...readWindow(bytes, 0, HEADER_SEARCH_SIZE_BYTES));
  const headerOffset = text.indexOf('%PDF-');
  const objectOffset = text.slice(0, MAX_FIRST_OBJECT_OFFSET).search(/\d+\s+\d+\s+obj\b/);
  // An archive can store a PDF uncompressed as its first entry.
  if (Math.max(headerOffset, objectOffset) < 0 || text.startsWith(ZIP_SIGNATURE)) {
    throw new PdfError('NOT_PDF', `no PDF header or object in the first ${text.length} bytes`);
  }
  if (headerOffset >= 0) return headerOffset === 0 ? bytes : sliceLazily(bytes, headerOffset);
  // Overwriting what precedes the first object keeps the file's offsets valid.
  const bodyOffset = Math.min(objectOffset, DEFAULT_HEADER.length);
  return concatenateLazily([DEFAULT_HEADER, sliceLazily(bytes, bodyOffset)]);
}
