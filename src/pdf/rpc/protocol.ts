/** The calls between the app and the engine page. All arguments and results are JSON values. */
import type { FormField } from '../../domain/forms/formField';
import type { PageItem } from '../../domain/pageItems';
import type { ReadCall } from './readMethods';
import type { ServiceName } from './services';
import type { PdfSource, RequestPriority } from './types';

/** The page's first message, sent once it listens for calls. */
export const READY_MESSAGE = 'ready';

export interface FileLocation {
  readonly url: string;
  readonly sizeBytes: number;
}

/** Accompanies every request, so that any worker, also a restarted one, can open the file. */
export interface DocumentDescriptor extends FileLocation {
  readonly documentId: number;
  readonly password: string | null;
}

export interface ReadRequest {
  readonly document: DocumentDescriptor;
  readonly call: ReadCall;
  readonly priority: RequestPriority;
}

export interface WriteRequest {
  /** A serialised `WriteJob`. Only the writing worker parses it. */
  readonly jobJson: string;
  readonly inputSizeBytes: number;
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

/** What the engine page offers to the app. */
export interface EngineApi {
  configure(fontUrls: Readonly<Record<string, string>>): void;
  checkLiveness(): void;
  prepareWriter(): void;
  readDocument(requestId: number, request: ReadRequest): Promise<unknown>;
  closeDocument(documentId: number): Promise<void>;
  callService(requestId: number, call: ServiceCall): Promise<unknown>;
  writePdf(requestId: number, request: WriteRequest): Promise<{ pageCount: number }>;
  readFormFields(requestId: number, source: PdfSource): Promise<FormField[]>;
  cancelRequest(requestId: number): void;
}

/** What the app offers to a running write. */
export interface WriteCallbacks {
  locateFile(path: string): Promise<FileLocation>;
  readPageItems(requestId: number, pageId: string): Promise<PageItem[]>;
  reportProgress(requestId: number, fraction: number): void;
  /** Starts the output as an empty file, or as a copy of `prefixPath`. */
  startOutput(requestId: number, prefixPath: string | null): Promise<void>;
  appendOutput(requestId: number, base64: string): Promise<void>;
}
