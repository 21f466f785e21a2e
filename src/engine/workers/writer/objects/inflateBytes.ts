import { Unzlib, unzlibSync } from 'fflate';
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { MAX_DECODED_STREAM_SIZE_BYTES } from '../../../../domain/limits';
import { PdfError } from '../../../rpc/types';

/** Deflate expands at most 1,032 times, so one slice inflates to at most 34 MB. */
const SLICE_SIZE_BYTES = 32 * 1024;

/** Reused, because fflate otherwise allocates 128 KB for each stream, however small. */
const inflateBuffer = new Uint8Array(1 << 20);

export function checkDecodedSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_DECODED_STREAM_SIZE_BYTES) return;
  const message = `decoded sizeBytes ${sizeBytes} exceeds ${MAX_DECODED_STREAM_SIZE_BYTES}`;
  throw new PdfError('STREAM_TOO_LARGE', message);
}

/** Accepts truncated data, as viewers do. Throws on corrupt data, which libpdf would discard. */
export function inflateBytes(data: Uint8Array): Uint8Array {
  try {
    const bytes = data.length <= SLICE_SIZE_BYTES && unzlibSync(data, { out: inflateBuffer });
    if (bytes && bytes.length < inflateBuffer.length) return bytes.slice();
  } catch {
    // The streaming decoder distinguishes truncated data from corrupt data.
  }
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const decoder = new Unzlib((chunk) => {
    checkDecodedSize((sizeBytes += chunk.length));
    chunks.push(chunk);
  });
  for (let offset = 0; offset < data.length; offset += SLICE_SIZE_BYTES) {
    decoder.push(data.subarray(offset, offset + SLICE_SIZE_BYTES));
  }
  return concatenateBytes(chunks);
}
