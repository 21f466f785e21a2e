import { throwIfAborted, type TaskOptions } from '../../domain/task';
import type { ChunkProducer } from '../fileContent';

/** Returns a wrapper that makes producers cancellable and counts their bytes towards `totalBytes`. */
export function createProgressTracker(
  totalBytes: number,
  { signal, onProgress }: TaskOptions,
): (produceChunks: ChunkProducer) => ChunkProducer {
  let completedBytes = 0;
  return (produceChunks) => (handleChunk) =>
    produceChunks(async (chunk) => {
      throwIfAborted(signal);
      await handleChunk(chunk);
      completedBytes += chunk.length;
      onProgress?.(Math.min(1, completedBytes / Math.max(1, totalBytes)));
    });
}
