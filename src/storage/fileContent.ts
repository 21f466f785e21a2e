import { DecodeUTF8, strToU8 } from 'fflate';
import type { FileSystem } from '../platform/FileSystem';

export type ChunkConsumer = (chunk: Uint8Array) => Promise<void> | void;
/** Passes a stream's chunks to `handleChunk` in order, and awaits each call. */
export type ChunkProducer<Result = void> = (handleChunk: ChunkConsumer) => Promise<Result>;

export const CHUNK_SIZE_BYTES = 1 << 20;

export function streamText(text: string): ChunkProducer {
  return async (handleChunk) => handleChunk(strToU8(text));
}

export function streamFile(fileSystem: FileSystem, path: string): ChunkProducer {
  return async (handleChunk) => {
    const reader = await fileSystem.openReader(path);
    try {
      for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_SIZE_BYTES) {
        await handleChunk(await reader.readBytes(offset, CHUNK_SIZE_BYTES));
      }
    } finally {
      await reader.close();
    }
  };
}

export async function readText(produceChunks: ChunkProducer): Promise<string> {
  const parts: string[] = [];
  const decoder = new DecodeUTF8((text) => parts.push(text));
  await produceChunks((chunk) => decoder.push(chunk));
  return parts.join('');
}

/** Replaces any file at `path`. The write is not atomic. */
export async function writeFile<Result>(
  fileSystem: FileSystem,
  path: string,
  produceChunks: ChunkProducer<Result>,
): Promise<Result> {
  await fileSystem.deletePath(path);
  const writer = await fileSystem.openWriter(path);
  try {
    return await produceChunks((chunk) => writer.appendBytes(chunk));
  } finally {
    await writer.close();
  }
}

/** Replaces any file at `path` with `sizeBytes` of zeros. A failure leaves no file. */
export async function allocateFile(
  fileSystem: FileSystem,
  path: string,
  sizeBytes: number,
): Promise<void> {
  try {
    await writeFile(fileSystem, path, async (writeChunk) => writeChunk(new Uint8Array(sizeBytes)));
  } catch (error) {
    await fileSystem.deletePath(path);
    throw error;
  }
}

/** Creates an empty file that survives a power cut. */
export async function writeMarker(fileSystem: FileSystem, path: string): Promise<void> {
  await (await fileSystem.openWriter(path)).close();
  await fileSystem.syncFile(path);
}
