/** The calls between the app, the engine page and its workers. The app exchanges only JSON values. */
import type { FileAccess, ReadRequest } from './protocol';
import type { ServiceName } from './services';
import type { RequestPriority } from './types';

/** The page's first message, sent once it listens for calls. */
export const READY_MESSAGE = 'ready';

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

/** What the app offers to the page for the files of `assets.ts`. */
export interface AssetApi {
  /** Returns a URL that workers can read for each of `names`. */
  locateAssets(names: readonly string[]): Promise<Readonly<Record<string, string>>>;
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
