import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import type { ChunkConsumer, ChunkProducer } from '../fileContent';

/** Streams entries into a zip, one at a time. fflate switches to ZIP64 past 4 GB. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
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

  writeDirectory(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      if (chunk.length > 0) await this.writeChunk(chunk);
    }
  }
}
