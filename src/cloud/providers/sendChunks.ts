import { CloudError } from '../CloudError';
import type { HttpRequest } from '../http/fetchWithIdleTimeout';
import type { HttpClient } from '../http/HttpClient';
import type { Upload } from './DriveProtocol';

const MAX_CHUNK_SIZE_BYTES = 4 * 1024 * 1024;
/** Well inside the idle timeout, because a finished chunk is the only sign of upload progress. */
const TARGET_CHUNK_DURATION_MS = 5000;

/** Both methods return the number of bytes that the server holds. */
export interface UploadSession {
  /** Every chunk but the last is a multiple of this. */
  readonly chunkUnitBytes: number;
  sendChunk(chunk: Uint8Array, offset: number): Promise<number>;
  /** Absent where `sendChunk` itself corrects a wrong offset. */
  queryOffset?(): Promise<number>;
}

export function formatContentRange(chunk: Uint8Array, offset: number, totalBytes: number): string {
  return `bytes ${offset}-${offset + chunk.length - 1}/${totalBytes}`;
}

/** Frees the name and space of a failed session. If this fails too, the server expires the session. */
export function discardSession(
  http: HttpClient,
  request: Pick<HttpRequest, 'url' | 'isPreauthenticated' | 'resourceOrigin'>,
): void {
  void Promise.allSettled([http.sendRequestOnce({ ...request, method: 'DELETE' })]);
}

/** Sends the file in chunks sized to the measured speed, and resumes after a failure. */
export async function sendChunks(
  http: HttpClient,
  upload: Upload,
  session: UploadSession,
): Promise<void> {
  const { reader, signal, onProgress } = upload;
  const { chunkUnitBytes } = session;
  let chunkSizeBytes = chunkUnitBytes;
  let offset = 0;

  async function sendNextChunk(isRetry: boolean): Promise<void> {
    if (isRetry && session.queryOffset) offset = await session.queryOffset();
    if (offset >= reader.sizeBytes) return;
    const startTimeMs = Date.now();
    const nextOffset = await session.sendChunk(
      await reader.readBytes(offset, chunkSizeBytes),
      offset,
    );
    if (!(nextOffset > offset)) {
      throw new CloudError(
        'UNAVAILABLE',
        `upload offset ${nextOffset} did not advance from ${offset}`,
      );
    }
    const bytesPerMs = (nextOffset - offset) / Math.max(1, Date.now() - startTimeMs);
    const targetSizeBytes = Math.min(bytesPerMs * TARGET_CHUNK_DURATION_MS, MAX_CHUNK_SIZE_BYTES);
    chunkSizeBytes = Math.max(1, Math.floor(targetSizeBytes / chunkUnitBytes)) * chunkUnitBytes;
    offset = nextOffset;
  }

  while (offset < reader.sizeBytes) {
    await http.runWithRetries(sendNextChunk, { signal });
    onProgress?.(offset / reader.sizeBytes);
  }
}
