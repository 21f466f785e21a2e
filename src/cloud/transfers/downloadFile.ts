import { MAX_IMPORT_SIZE_BYTES } from '../../domain/limits';
import type { TaskOptions } from '../../domain/task';
import { CloudError, hasErrorCode } from '../CloudError';
import type { ResponseHead } from '../http/response';
import type { DriveProtocol, ProtocolContext } from '../providers/DriveProtocol';
import { BufferedWriter } from './BufferedWriter';

/** expo/fetch has no back-pressure, so only the size of a request bounds its memory. */
const RANGE_SIZE_BYTES = 4 * 1024 * 1024;

interface Download extends TaskOptions {
  readonly fileId: string;
  readonly path: string;
}

interface ContentRange {
  readonly startOffset: number;
  readonly totalBytes: number;
  readonly entityTag: string | null;
}

function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes <= MAX_IMPORT_SIZE_BYTES) return;
  const message = `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_SIZE_BYTES}`;
  throw new CloudError('DOWNLOAD_TOO_LARGE', message);
}

/** The size in a file's metadata can be wrong, so it counts only where the response states none. */
function parseContentRange(
  { status, headers }: ResponseHead,
  metadataSizeBytes: number,
): ContentRange {
  const entityTag = headers.get('ETag');
  if (status === 200) {
    const totalBytes = Number(headers.get('Content-Length') ?? metadataSizeBytes);
    return { startOffset: 0, totalBytes, entityTag };
  }
  const header = headers.get('Content-Range');
  const match = /^bytes (\d+)-\d+\/(\d+)$/.exec(header ?? '');
  if (!match) throw new CloudError('UNEXPECTED_REPLY', `Content-Range "${header}" has no total`);
  return { startOffset: Number(match[1]), totalBytes: Number(match[2]), entityTag };
}

/** Rejects with `CONTENT_CHANGED` when the bytes so far cannot be continued. */
async function downloadVersion(
  protocol: DriveProtocol,
  context: ProtocolContext,
  { fileId, path, signal, onProgress }: Download,
): Promise<void> {
  const { http, fileSystem } = context;
  const file = await protocol.getFile(http, fileId, signal);
  assertSizeLimit(file.sizeBytes ?? 0);
  const fileWriter = await fileSystem.openWriter(path);
  const output = new BufferedWriter(fileWriter, new Uint8Array(RANGE_SIZE_BYTES));
  let request = file.contentRequest;
  let firstRange: ContentRange | null = null;
  const isComplete = (): boolean => output.totalBytes === firstRange?.totalBytes;

  function openBody(head: ResponseHead): (chunk: Uint8Array) => Promise<void> {
    const range = parseContentRange(head, file.sizeBytes ?? 0);
    const { totalBytes } = range;
    assertSizeLimit(totalBytes);
    firstRange ??= range;
    const expected = JSON.stringify({ ...firstRange, startOffset: output.totalBytes });
    if (JSON.stringify(range) !== expected)
      throw new CloudError('CONTENT_CHANGED', `range ${JSON.stringify(range)} is not ${expected}`);
    return async (chunk) => {
      if (output.totalBytes + chunk.length > totalBytes)
        throw new CloudError('CONTENT_MISMATCH', `content is longer than totalBytes ${totalBytes}`);
      await output.appendChunk(chunk);
      onProgress?.(output.totalBytes / totalBytes);
    };
  }

  async function fetchNextRange(isRetry: boolean): Promise<void> {
    // The connection can fail after the last byte.
    if (isComplete()) return;
    if (isRetry && request.isPreauthenticated)
      request = (await protocol.getFile(http, fileId, signal)).contentRequest;
    const offset = output.totalBytes;
    const headers = {
      ...request.headers,
      Range: `bytes=${offset}-${offset + RANGE_SIZE_BYTES - 1}`,
      // A range of a compressed response would count compressed bytes.
      'Accept-Encoding': 'identity',
    };
    const rangeRequest = { ...request, headers, signal, openBody, acceptedStatuses: [416] };
    const { status } = await http.sendRequestOnce(rangeRequest);
    if (status === 416 && offset > 0)
      throw new CloudError('CONTENT_CHANGED', `content now ends before offset ${offset}`);
    // No range of an empty file is satisfiable.
    if (status === 416) firstRange = { startOffset: 0, totalBytes: 0, entityTag: null };
    if (output.totalBytes === offset && !isComplete())
      throw new CloudError('CONTENT_MISMATCH', `response for offset ${offset} has no content`);
  }

  try {
    while (!isComplete()) await http.runWithRetries(fetchNextRange, { signal });
    await output.flushBuffer();
  } finally {
    await fileWriter.close();
  }
  const { contentHash } = file;
  if (!contentHash || contentHash === (await protocol.computeContentHash(context, path))) return;
  const isReplaced = (await protocol.getFile(http, fileId, signal)).contentHash !== contentHash;
  throw new CloudError(
    isReplaced ? 'CONTENT_CHANGED' : 'CONTENT_MISMATCH',
    `content does not match contentHash ${contentHash}`,
  );
}

/** Resumes at the exact byte after a lost connection, and restarts when the file is replaced. */
export function downloadFile(
  protocol: DriveProtocol,
  context: ProtocolContext,
  download: Download,
): Promise<void> {
  const attemptDownload = (): Promise<void> =>
    downloadVersion(protocol, context, download).catch(async (error: unknown) => {
      if (hasErrorCode(error, 'CONTENT_CHANGED'))
        await context.fileSystem.deletePath(download.path);
      throw error;
    });
  const { signal } = download;
  return context.http.runWithRetries(attemptDownload, { signal, extraCodes: ['CONTENT_CHANGED'] });
}
