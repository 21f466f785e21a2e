import { strToU8 } from 'fflate';
import type { FileReader } from '../../platform/FileSystem';
import type { HttpRequest } from '../http/fetchWithIdleTimeout';
import { visitBlocks } from './fileBlocks';

const READ_BLOCK_SIZE_BYTES = 256 * 1024;
/** A request of a fixed size gets one idle timeout for each of these. */
const BYTES_PER_IDLE_TIMEOUT = 1024 * 1024;

interface MultipartFields {
  readonly metadata: object;
  readonly metadataHeader: string;
  readonly contentHeaders: readonly string[];
}

export function buildBodyOptions(body: Uint8Array): Pick<HttpRequest, 'body' | 'timeoutFactor'> {
  return { body, timeoutFactor: Math.ceil(body.length / BYTES_PER_IDLE_TIMEOUT) };
}

/** Builds a JSON part and a file part in one buffer: React Native's `FormData` cannot hold bytes. */
export async function buildMultipartBody(
  boundary: string,
  reader: FileReader,
  { metadata, metadataHeader, contentHeaders }: MultipartFields,
): Promise<Uint8Array> {
  const head = strToU8(
    [
      `--${boundary}`,
      metadataHeader,
      '',
      JSON.stringify(metadata),
      `--${boundary}`,
      ...contentHeaders,
      'Content-Type: application/octet-stream',
      '\r\n',
    ].join('\r\n'),
  );
  const tail = strToU8(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + reader.sizeBytes + tail.length);
  body.set(head);
  await visitBlocks(reader, READ_BLOCK_SIZE_BYTES, (block, offset) =>
    body.set(block, head.length + offset),
  );
  body.set(tail, body.length - tail.length);
  return body;
}
