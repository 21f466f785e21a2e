import type { FileWriter } from '../../platform/FileSystem';

/** Turns network chunks of a few kilobytes into large writes. */
export class BufferedWriter {
  /** Includes the bytes that are still in the buffer. */
  totalBytes = 0;
  private bufferedBytes = 0;

  constructor(
    private readonly writer: FileWriter,
    private readonly buffer: Uint8Array,
  ) {}

  async appendChunk(chunk: Uint8Array): Promise<void> {
    const head = chunk.subarray(0, this.buffer.length - this.bufferedBytes);
    this.buffer.set(head, this.bufferedBytes);
    this.bufferedBytes += head.length;
    this.totalBytes += head.length;
    if (head.length === chunk.length) return;
    await this.flushBuffer();
    await this.appendChunk(chunk.subarray(head.length));
  }

  async flushBuffer(): Promise<void> {
    await this.writer.appendBytes(this.buffer.subarray(0, this.bufferedBytes));
    this.bufferedBytes = 0;
  }
}
