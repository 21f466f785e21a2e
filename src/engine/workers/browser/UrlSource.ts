import { LRUCache } from 'lru-cache';
import { PART_SIZE_BYTES, type FileLocation } from '../../rpc/protocol';
import { concatenateLazily, type LazyBytes } from '../bytes/LazyBytes';
import type { ByteSource } from '../pdfium/ByteSource';

/** Up to this size, one request for the whole file is faster than many range requests. */
const MAX_PRELOADED_SIZE_BYTES = 16_000_000;
const RANGE_BLOCK_SIZE_BYTES = 32 * 1024;
/** A cached part serves neighbouring reads, so the block cache can hold more, smaller blocks. */
const PART_BLOCK_SIZE_BYTES = 2048;
/** Blocks overlap by this much, so that no parser read spans two of them. */
const BLOCK_OVERLAP_BYTES = 4096;
/** A scan has each page dictionary in a different block. */
const BLOCK_CACHE_SIZE_BYTES = 14_000_000;
const MAX_CACHED_PART_COUNT = 32;

/** Synchronous, because PDFium's read callback cannot wait. */
export function requestBytes(
  url: string,
  range?: { start: number; end: number },
): Uint8Array<ArrayBuffer> {
  const request = new XMLHttpRequest();
  request.open('GET', url, false);
  request.responseType = 'arraybuffer';
  if (range) request.setRequestHeader('Range', `bytes=${range.start}-${range.end - 1}`);
  request.send();
  // A `file:` response has status 0 in WebKit.
  if (request.status >= 400) throw new Error(`GET ${url} returned status ${request.status}`);
  return new Uint8Array(request.response as ArrayBuffer);
}

function checkLength(bytes: Uint8Array, expectedLength: number): Uint8Array {
  if (bytes.length === expectedLength) return bytes;
  throw new Error(`response length ${bytes.length} differs from expectedLength ${expectedLength}`);
}

function openParts({ url, sizeBytes }: FileLocation, requestPart: typeof requestBytes): LazyBytes {
  const partUrls = JSON.parse(new TextDecoder().decode(requestBytes(url))) as string[];
  const cache = new LRUCache<string, Uint8Array>({ max: MAX_CACHED_PART_COUNT });
  return concatenateLazily(
    partUrls.map((partUrl, index) => {
      const length = Math.min(PART_SIZE_BYTES, sizeBytes - index * PART_SIZE_BYTES);
      const subarray = (start: number, end: number): Uint8Array => {
        const part = cache.get(partUrl) ?? checkLength(requestPart(partUrl), length);
        cache.set(partUrl, part);
        return part.subarray(start, end);
      };
      return { length, subarray };
    }),
  );
}

/** Reads ranges of a `file:` or `blob:` URL, or of a series of them. */
export class UrlSource implements ByteSource {
  readonly sizeBytes: number;
  private fileBytes: Uint8Array | null = null;
  private readonly parts: LazyBytes | null;
  private readonly blocks = new LRUCache<number, Uint8Array>({
    maxSize: BLOCK_CACHE_SIZE_BYTES,
    sizeCalculation: ({ length }) => length,
  });

  constructor(private readonly location: FileLocation, private readonly request = requestBytes) {
    this.sizeBytes = location.sizeBytes;
    this.parts = location.isSplit ? openParts(location, request) : null;
    if (!this.parts && this.sizeBytes <= MAX_PRELOADED_SIZE_BYTES) {
      this.fileBytes = checkLength(requestBytes(location.url), this.sizeBytes);
    }
  }

  get bufferedSizeBytes(): number {
    return this.fileBytes?.length ?? 0;
  }

  readRange(offset: number, length: number): Uint8Array {
    const end = offset + length;
    if (this.fileBytes) return this.fileBytes.subarray(offset, end);
    if (length === 0) return new Uint8Array();
    const blockSizeBytes = this.parts ? PART_BLOCK_SIZE_BYTES : RANGE_BLOCK_SIZE_BYTES;
    const blockStart = offset - (offset % blockSizeBytes);
    const blockEnd = Math.min(blockStart + blockSizeBytes + BLOCK_OVERLAP_BYTES, this.sizeBytes);
    if (end > blockEnd) return this.requestRange(offset, end);
    // A copy, so that a cached block does not retain its whole part.
    const block = this.blocks.get(blockStart) ?? this.requestRange(blockStart, blockEnd).slice();
    this.blocks.set(blockStart, block);
    return block.subarray(offset - blockStart, end - blockStart);
  }

  private requestRange(start: number, end: number): Uint8Array {
    if (this.parts) return this.parts.subarray(start, end);
    const bytes = this.request(this.location.url, { start, end });
    if (bytes.length !== this.sizeBytes) return checkLength(bytes, end - start);
    // WebKit ignores the Range header of a `file:` request.
    this.fileBytes = bytes;
    return bytes.subarray(start, end);
  }
}
