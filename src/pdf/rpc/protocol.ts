/** The calls between the app and the engine page. All arguments and results are JSON values. */
import type { ReadCall } from './readMethods';
import type { ServiceName } from './services';
import type { RequestPriority } from './types';

/** The page's first message, sent once it listens for calls. */
export const READY_MESSAGE = 'ready';

/** The size of every part of a split file but the last. */
export const PART_SIZE_BYTES = 1024 * 1024;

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

export interface ServiceCall {
  readonly service: ServiceName;
  readonly method: string;
  /** Only the service's worker parses it. */
  readonly parametersJson: string;
  readonly priority: RequestPriority;
}

/** What the app offers to a running `ServiceCall`. */
export interface CallbackApi {
  invokeCallback(requestId: number, name: string, args: unknown[]): Promise<unknown>;
}

/** What the engine page offers to every worker. The result can be binary. */
export interface WorkerHostApi {
  callService(call: ServiceCall): Promise<unknown>;
}

/** What the engine page offers to the app. */
export interface EngineApi {
  configure(fontUrls: Readonly<Record<string, string>>): void;
  checkLiveness(): void;
  probeFileAccess(url: string): Promise<FileAccess>;
  createBlobUrl(base64: string): string;
  revokeBlobUrls(urls: string[]): void;
  readDocument(requestId: number, request: ReadRequest): Promise<unknown>;
  closeDocument(documentId: number): Promise<void>;
  callService(requestId: number, call: ServiceCall): Promise<unknown>;
  cancelRequest(requestId: number): void;
}
