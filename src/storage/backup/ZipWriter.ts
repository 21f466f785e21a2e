import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { ChunkConsumer, ChunkProducer } from '../fileContent';

/** Each write is a native call, and a small entry has three or more chunks. */
const BUFFER_SIZE_BYTES = 1 << 15;

/** Streams entries into a zip, one at a time. fflate switches to ZIP64 past 4 GB. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly buffer = new Uint8Array(BUFFER_SIZE_BYTES);
  private bufferedBytes = 0;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly writeChunk: ChunkConsumer) {}

  async addEntry(
    name: string,
    method: 'store' | 'deflate',
    produceChunks: ChunkProducer,
  ): Promise<void> {
    const entry =
      method === 'store' ? new ZipPassThrough(name) : new ZipDeflate(name, { level: 1 });
    this.zip.add(entry);
    await produceChunks((chunk) => {
      entry.push(chunk);
      return this.flushChunks();
    });
    entry.push(new Uint8Array(), true);
  }

  async writeDirectory(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
    await this.flushBuffer();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      if (this.bufferedBytes + chunk.length > BUFFER_SIZE_BYTES) await this.flushBuffer();
      if (chunk.length > BUFFER_SIZE_BYTES) {
        await this.writeChunk(chunk);
      } else {
        this.buffer.set(chunk, this.bufferedBytes);
        this.bufferedBytes += chunk.length;
      }
    }
  }

  private async flushBuffer(): Promise<void> {
    if (this.bufferedBytes === 0) return;
    await this.writeChunk(this.buffer.slice(0, this.bufferedBytes));
    this.bufferedBytes = 0;
  }
}
