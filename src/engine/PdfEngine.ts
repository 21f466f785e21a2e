import type { Form } from '../domain/forms/formField';
import type { PageItem } from '../domain/items/pageItems';
import type { TaskOptions } from '../domain/task';
import type { PdfDocument, RequestOptions } from './PdfDocument';
import type { MethodName, MethodTypes, ServiceName } from './rpc/services';
import type { PdfSource } from './rpc/types';
import type { PagePlanJob, RedactionJob, WriteJob, WriteResult } from './rpc/writeJob';
import type { FileCallbacks } from './rpc/writingMethods';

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
  /** Keeps each file that the call locates readable until it ends. */
  serveFiles<Result>(startCall: (callbacks: FileCallbacks) => Promise<Result>): Promise<Result>;
  readFormFields(source: PdfSource): Promise<Form>;
  /** Starts the writing worker ahead of a likely write. It has no idle timeout until its first job. */
  prepareWriter(): void;
  /** Resolves once `outputPath` holds the complete file and PDFium has verified a sample of it. */
  writePdf(
    job: WriteJob | RedactionJob,
    outputPath: string,
    options?: WriteOptions,
  ): Promise<WriteResult>;
  /** Compares every page of the stored output of `job` with its source, at the lowest priority. */
  verifyAllPages(job: PagePlanJob, outputPath: string): Promise<void>;
}
