import type { Form } from '../domain/forms/formField';
import type { ReadArguments, ReadMethods, ReadResult } from './rpc/readMethods';
import type { RecognisedPage, RecognitionRequest } from './rpc/recognitionMethods';
import type { FormInfo, PdfSource, RequestPriority } from './rpc/types';

export interface RequestOptions {
  /** Defaults to the method's entry in `READ_METHODS`, and to `visible` for a service. */
  readonly priority?: RequestPriority;
  readonly signal?: AbortSignal;
}

export type RemoteReadMethods = {
  [Method in keyof ReadMethods]: (
    ...args: [...ReadArguments<Method>, options?: RequestOptions]
  ) => Promise<ReadResult<Method>>;
};

/** An open file. It stays valid across engine restarts. Methods reject with `PdfError` or `AbortError`. */
export interface PdfDocument extends Omit<RemoteReadMethods, 'getInfo' | 'preloadPageTree'> {
  readonly pageCount: number;
  /** For write jobs: has the password in the Unicode form that the file accepts, or null if it needs none. */
  readonly source: PdfSource;
  /** Rejects if the file does not open. */
  getFormInfo(): Promise<FormInfo>;
  readForm(): Promise<Form>;
  recognisePage(
    request: Omit<RecognitionRequest, 'source'>,
    signal?: AbortSignal,
  ): Promise<RecognisedPage>;
  close(): void;
}
