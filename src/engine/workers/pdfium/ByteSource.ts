import type { LazyBytes } from '../bytes/LazyBytes';

/** Synchronous random access to a file, as PDFium's read callback needs. */
export interface ByteSource {
  readonly sizeBytes: number;
  /** The file's size if the source holds all of it in memory, otherwise 0. */
  readonly bufferedSizeBytes: number;
  /** The range must be inside the file. The caller must not modify the result. */
  readRange(offset: number, length: number): Uint8Array;
}

export function toByteSource(bytes: LazyBytes, bufferedSizeBytes = 0): ByteSource {
  return {
    sizeBytes: bytes.length,
    bufferedSizeBytes,
    readRange: (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function toLazyBytes(source: ByteSource): LazyBytes {
  return {
    length: source.sizeBytes,
    subarray: (start, end) => source.readRange(start, end - start),
  };
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return toByteSource(bytes, bytes.length);
}
