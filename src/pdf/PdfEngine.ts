import type { FormField } from '../domain/forms/formField';
import type { PageItem } from '../domain/pageItems';
import type { TaskOptions } from '../domain/task';
import type { PdfDocument, RequestOptions } from './PdfDocument';
import type { MethodName, MethodTypes, ServiceName } from './rpc/services';
import type { PdfSource } from './rpc/types';
import type { WriteJob } from './rpc/writeJob';

export interface WriteOptions extends TaskOptions {
  /** Needed for a job with a `StoredNotebookPage`. */
  readonly readPageItems?: (pageId: string) => Promise<PageItem[]>;
}

export interface ServiceCallOptions<Callbacks> extends RequestOptions {
  /** If one rejects and the call then fails, the call rejects with that error. */
  readonly callbacks?: Callbacks;
}

export interface PdfEngine {
  /**
   * With the `knownPageCount` of an unencrypted file that has opened before, it resolves while the
   * engine is still opening the file, and the document's methods report a failure.
   */
  openDocument(source: PdfSource, knownPageCount?: number): Promise<PdfDocument>;
  /** A call that crashes or times out runs once more, so its callbacks must allow a restart. */
  callService<Service extends ServiceName, Method extends MethodName<Service>>(
    service: Service,
    method: Method,
    parameters: MethodTypes<Service, Method>['parameters'],
    options?: ServiceCallOptions<MethodTypes<Service, Method>['callbacks']>,
  ): Promise<MethodTypes<Service, Method>['result']>;
  /** Loads the whole file. Rejects with `FILE_TOO_LARGE` for a file that cannot be exported. */
  readFormFields(source: PdfSource): Promise<FormField[]>;
  /** Starts the writing worker while the user is still choosing what to write. */
  prepareWriter(): void;
  /** Resolves once `outputPath` holds the complete file and PDFium has verified it. */
  writePdf(
    job: WriteJob,
    outputPath: string,
    options?: WriteOptions,
  ): Promise<{ pageCount: number }>;
}
