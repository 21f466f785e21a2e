import { MAX_IMPORT_SIZE_BYTES } from '../../domain/limits';
import type { TaskOptions } from '../../domain/task';
import type { FileWriter } from '../../platform/FileSystem';
import { CloudError } from '../CloudError';
import type { DriveProtocol, ProtocolContext } from '../providers/DriveProtocol';

/** expo/fetch has no back-pressure, so only the size of a request bounds its memory. */
const RANGE_SIZE_BYTES = 4 * 1024 * 1024;

/** Turns network chunks of a few kilobytes into large writes. */
class BufferedWriter {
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

function checkSize(sizeBytes: number | undefined): number {
  if (sizeBytes === undefined)
    throw new CloudError('UNEXPECTED_REPLY', 'file metadata has no size');
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
    throw new CloudError(
      'DOWNLOAD_TOO_LARGE',
      `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_SIZE_BYTES}`,
    );
  }
  return sizeBytes;
}

/** Downloads by ranges, and resumes at the exact byte after a lost connection. */
export async function downloadFile(
  protocol: DriveProtocol,
  context: ProtocolContext,
  { fileId, path }: { fileId: string; path: string },
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const { http, fileSystem } = context;
  const file = await protocol.getFile(http, fileId, signal);
  const sizeBytes = checkSize(file.sizeBytes);
  const fileWriter = await fileSystem.openWriter(path);
  const output = new BufferedWriter(
    fileWriter,
    new Uint8Array(Math.min(sizeBytes, RANGE_SIZE_BYTES)),
  );
  let request = file.contentRequest;

  async function consumeChunk(chunk: Uint8Array): Promise<void> {
    if (output.totalBytes + chunk.length > sizeBytes) {
      throw new CloudError('CONTENT_MISMATCH', `content is longer than sizeBytes ${sizeBytes}`);
    }
    await output.appendChunk(chunk);
    onProgress?.(output.totalBytes / sizeBytes);
  }

  async function fetchNextRange(isRetry: boolean): Promise<void> {
    if (isRetry && request.isPreauthenticated)
      request = (await protocol.getFile(http, fileId, signal)).contentRequest;
    const offset = output.totalBytes;
    // The connection can fail after the last byte.
    if (offset === sizeBytes) return;
    const lastOffset = Math.min(offset + RANGE_SIZE_BYTES, sizeBytes) - 1;
    const headers = { ...request.headers, Range: `bytes=${offset}-${lastOffset}` };
    await http.sendRequestOnce({ ...request, headers, signal, consumeChunk, acceptedStatus: 416 });
    if (output.totalBytes === offset) {
      throw new CloudError(
        'CONTENT_MISMATCH',
        `content ends at ${offset}, before sizeBytes ${sizeBytes}`,
      );
    }
  }

  try {
    while (output.totalBytes < sizeBytes) await http.runWithRetries(fetchNextRange, signal);
    await output.flushBuffer();
  } finally {
    await fileWriter.close();
  }
  // The hash also catches a file that was replaced between two ranges.
  if (file.contentHash && file.contentHash !== (await protocol.computeContentHash(context, path))) {
    throw new CloudError(
      'CONTENT_MISMATCH',
      `content does not match contentHash ${file.contentHash}`,
    );
  }
}
