/** How a request tells the engine which file to read. All of these are JSON values. */
import type { ReadCall } from './readMethods';
import type { RequestPriority } from './types';

/** Of every part of a split file but the last. Reading one byte loads its whole part. */
export const PART_SIZE_BYTES = 256 * 1024;

/** What a worker receives when it requests a range of one of the app's files. */
export type FileAccess = 'ranges' | 'wholeFiles' | 'none';

export interface FileLocation {
  readonly url: string;
  readonly sizeBytes: number;
  /** If set, `url` holds a JSON array of the URLs of the file's parts. */
  readonly isSplit?: boolean;
}

/** Accompanies every request, so that any worker, also a restarted one, can open the file. */
export interface DocumentDescriptor extends FileLocation {
  readonly documentId: number;
  readonly password: string | null;
  /** Pages that have failed with `STREAM_TOO_LARGE` before. */
  readonly oversizedPageIndexes?: readonly number[];
}

export interface ReadRequest {
  readonly document: DocumentDescriptor;
  readonly call: ReadCall;
  readonly priority: RequestPriority;
}
