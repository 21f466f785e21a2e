import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { LRUCache } from 'lru-cache';
import type { FileRange, ZipFileAccess } from '../../../domain/zip';

/** One MiB of base64: small enough to transfer without blocking the app's thread. */
const BLOCK_SIZE_BYTES = 3 * 256 * 1024;
const MAX_CACHED_BLOCK_COUNT = 4;

/** Transfers whole blocks, so that many small entries share one call into the app. */
export class BufferedFiles {
  /** The file that is being written. Its size includes the buffered bytes. */
  private output: { readonly path: string; sizeBytes: number } | null = null;
  private readonly blocks = new LRUCache<string, Promise<Uint8Array>>({
    max: MAX_CACHED_BLOCK_COUNT,
  });
  private readonly buffer = new Uint8Array(BLOCK_SIZE_BYTES);
  private bufferedSizeBytes = 0;
  private lastAppend = Promise.resolve();
  private accessError: unknown = null;

  constructor(private readonly access: ZipFileAccess) {}

  /** `index` is relative to `range`. The next block of `range` is requested meanwhile. */
  async readBytes(range: FileRange, index: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, range.sizeBytes - index)));
    for (let filledSizeBytes = 0; filledSizeBytes < bytes.length;) {
      const offset = range.offset + index + filledSizeBytes;
      const start = offset % BLOCK_SIZE_BYTES;
      const block = this.readBlock(range.path, offset - start);
      const nextOffset = offset - start + BLOCK_SIZE_BYTES;
      if (nextOffset < range.offset + range.sizeBytes) void this.readBlock(range.path, nextOffset);
      const part = (await block).subarray(start, start + bytes.length - filledSizeBytes);
      if (part.length === 0)
        throw new RangeError(`offset ${offset} is past the end of ${range.path}`);
      bytes.set(part, filledSizeBytes);
      filledSizeBytes += part.length;
    }
    return bytes;
  }

  /** Returns a stream that continues the current output if it has `path`, or else starts a file. */
  async openOutput(path: string): Promise<{ stream: WritableStream<Uint8Array>; offset: number }> {
    if (this.output?.path !== path) {
      await this.flushOutput();
      await this.access.startFile(path);
      this.output = { path, sizeBytes: 0 };
    }
    const { output } = this;
    const write = (chunk: Uint8Array): Promise<void> => {
      output.sizeBytes += chunk.length;
      return this.bufferBytes(chunk);
    };
    return { stream: new WritableStream({ write }), offset: output.sizeBytes };
  }

  async flushOutput(): Promise<void> {
    if (this.bufferedSizeBytes > 0) await this.sendBuffer();
    await this.lastAppend;
  }

  /** Distinguishes a full disk or a cancellation from damage to the zip. */
  throwIfAccessFailed(): void {
    if (this.accessError) throw this.accessError;
  }

  private readBlock(path: string, offset: number): Promise<Uint8Array> {
    const key = `${offset} ${path}`;
    const range = { path, offset, sizeBytes: BLOCK_SIZE_BYTES };
    const block =
      this.blocks.get(key) ??
      this.recordFailure(this.access.readBase64(range).then((base64) => fromBase64(base64)));
    this.blocks.set(key, block);
    return block;
  }

  private async bufferBytes(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length;) {
      const part = bytes.subarray(offset, offset + BLOCK_SIZE_BYTES - this.bufferedSizeBytes);
      this.buffer.set(part, this.bufferedSizeBytes);
      this.bufferedSizeBytes += part.length;
      offset += part.length;
      if (this.bufferedSizeBytes === BLOCK_SIZE_BYTES) await this.sendBuffer();
    }
  }

  /** Each block is encoded while the app writes the previous one. */
  private async sendBuffer(): Promise<void> {
    const base64 = toBase64(this.buffer.subarray(0, this.bufferedSizeBytes));
    this.bufferedSizeBytes = 0;
    await this.lastAppend;
    this.lastAppend = this.recordFailure(this.access.appendBase64(base64));
  }

  private recordFailure<Result>(call: Promise<Result>): Promise<Result> {
    call.catch((error: unknown) => (this.accessError ??= error));
    return call;
  }
}
