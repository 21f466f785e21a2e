import { LRUCache } from 'lru-cache';
import { PART_SIZE_BYTES, type FileLocation } from '../../rpc/protocol';
import type { ByteSource } from '../pdfium/ByteSource';
import { freeBytes } from './responseMemory';

/** Up to this size, one request for the whole file is faster than many range requests. */
const MAX_PRELOADED_SIZE_BYTES = 16_000_000;
/** A file that is read by range is requested in parts of this size, or in one larger range. */
const RANGE_PART_SIZE_BYTES = 32 * 1024;
/** A cached part serves neighbouring reads, so the block cache can hold more, smaller blocks. */
const BLOCK_SIZE_BYTES = 2048;
/** Blocks overlap by this much, so that no parser read spans two of them. */
const BLOCK_OVERLAP_BYTES = 4096;
/** A scan has each page dictionary in a different part. */
const BLOCK_CACHE_SIZE_BYTES = 14_000_000;
const DEFAULT_PART_CACHE_SIZE_BYTES = 8_400_000;

interface UrlSourceOptions {
  readonly partCacheSizeBytes?: number;
  readonly onResponse?: (sizeBytes: number) => void;
}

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

function createByteCache(
  maxSize: number,
  dispose?: (bytes: Uint8Array) => void,
): LRUCache<number, Uint8Array> {
  return new LRUCache({ maxSize, sizeCalculation: ({ length }) => length, dispose });
}

/** Reads ranges of a `file:` or `blob:` URL, or of a series of them. */
export class UrlSource implements ByteSource {
  readonly sizeBytes: number;
  private fileBytes: Uint8Array | null = null;
  private readonly partUrls: readonly string[] | null = null;
  private readonly partSizeBytes: number;
  private readonly partsByOffset: LRUCache<number, Uint8Array>;
  private readonly blocksByOffset = createByteCache(BLOCK_CACHE_SIZE_BYTES);

  constructor(
    private readonly location: FileLocation,
    private readonly options: UrlSourceOptions = {},
  ) {
    const { url, sizeBytes, isSplit } = location;
    this.sizeBytes = sizeBytes;
    this.partSizeBytes = isSplit ? PART_SIZE_BYTES : RANGE_PART_SIZE_BYTES;
    this.partsByOffset = createByteCache(
      options.partCacheSizeBytes ?? DEFAULT_PART_CACHE_SIZE_BYTES,
      // Otherwise a part can be a view of `fileBytes`.
      isSplit ? freeBytes : undefined,
    );
    if (isSplit)
      this.partUrls = JSON.parse(new TextDecoder().decode(requestBytes(url))) as string[];
    else if (sizeBytes <= MAX_PRELOADED_SIZE_BYTES)
      this.fileBytes = checkLength(requestBytes(url), sizeBytes);
  }

  get bufferedSizeBytes(): number {
    return this.fileBytes?.length ?? 0;
  }

  readRange(offset: number, length: number): Uint8Array {
    const end = offset + length;
    if (this.fileBytes) return this.fileBytes.subarray(offset, end);
    if (length === 0) return new Uint8Array();
    if (!this.partUrls && length > this.partSizeBytes) return this.requestRange(offset, end);
    const blockStart = offset - (offset % BLOCK_SIZE_BYTES);
    const blockEnd = Math.min(blockStart + BLOCK_SIZE_BYTES + BLOCK_OVERLAP_BYTES, this.sizeBytes);
    if (end > blockEnd) return this.copyFromParts(offset, end);
    const block = this.blocksByOffset.get(blockStart) ?? this.copyFromParts(blockStart, blockEnd);
    this.blocksByOffset.set(blockStart, block);
    return block.subarray(offset - blockStart, end - blockStart);
  }

  private copyFromParts(start: number, end: number): Uint8Array {
    const { partSizeBytes, sizeBytes } = this;
    const bytes = new Uint8Array(end - start);
    for (let offset = start - (start % partSizeBytes); offset < end; offset += partSizeBytes) {
      const part =
        this.partsByOffset.get(offset) ??
        this.requestRange(offset, Math.min(offset + partSizeBytes, sizeBytes));
      this.partsByOffset.set(offset, part);
      const chunk = part.subarray(Math.max(start - offset, 0), end - offset);
      bytes.set(chunk, Math.max(offset - start, 0));
    }
    return bytes;
  }

  /** Of a split file, the range must be one part. */
  private requestRange(start: number, end: number): Uint8Array {
    if (this.fileBytes) return this.fileBytes.subarray(start, end);
    const bytes = this.partUrls
      ? requestBytes(this.partUrls[start / PART_SIZE_BYTES])
      : requestBytes(this.location.url, { start, end });
    this.options.onResponse?.(bytes.length);
    if (bytes.length !== this.sizeBytes) return checkLength(bytes, end - start);
    // WebKit ignores the Range header of a `file:` request.
    this.fileBytes = bytes;
    return bytes.subarray(start, end);
  }
}
