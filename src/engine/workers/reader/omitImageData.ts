import type { ByteSource } from '../pdfium/ByteSource';

/** PDFium parses through a much smaller window, so only the data of a stream is read at this size. */
const MIN_OMITTED_SIZE_BYTES = 32 * 1024;
const MAX_DICTIONARY_SIZE_BYTES = 1024;
const IMAGE_STREAM_HEADER = /\/Subtype\s*\/Image\b(?:(?!endobj|stream)[^])*>>\s*stream\r?\n$/;

const latin1Decoder = new TextDecoder('latin1');

/**
 * Returns `source` with zeros in place of the data of large images. Loading a page reads all of
 * its images, so extracting the text of a scan would otherwise read the whole file.
 */
export function omitImageData(source: ByteSource): ByteSource {
  let zeros = new Uint8Array();

  function isImageData(offset: number): boolean {
    const length = Math.min(offset, MAX_DICTIONARY_SIZE_BYTES);
    return IMAGE_STREAM_HEADER.test(
      latin1Decoder.decode(source.readRange(offset - length, length)),
    );
  }

  return {
    sizeBytes: source.sizeBytes,
    get bufferedSizeBytes(): number {
      return source.bufferedSizeBytes;
    },
    readRange(offset, length) {
      if (length < MIN_OMITTED_SIZE_BYTES || !isImageData(offset)) {
        return source.readRange(offset, length);
      }
      if (zeros.length < length) zeros = new Uint8Array(length);
      return zeros.subarray(0, length);
    },
  };
}
