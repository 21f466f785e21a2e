import type { Form } from '../../domain/forms/formField';
import type { DocumentDescriptor, FileLocation } from './protocol';
import type { ItemRun } from './strokeRuns';
import type { PdfSource } from './types';
import type { PageIndexList, RedactedPage, RedactionJob, WriteJob, WriteResult } from './writeJob';

export interface FileCallbacks {
  /** The location stays readable until the call ends. */
  locateFile(path: string): Promise<FileLocation>;
}

export interface OutputCallbacks extends FileCallbacks {
  readPageItems(pageId: string): Promise<ItemRun[]>;
  reportProgress(fraction: number): Promise<void>;
  /** Starts the output as an empty file, or as a copy of `prefixPath`. */
  startOutput(prefixPath: string | null): Promise<void>;
  appendOutput(base64: string): Promise<void>;
  appendFileRange(path: string, offset: number, length: number): Promise<void>;
}

export interface PageReference {
  /** An index into `PageComparison.documents`. */
  readonly documentIndex: number;
  readonly pageIndex: number;
}

export interface PagePair {
  readonly actual: PageReference;
  /** Null for a generated page, which need only load. */
  readonly expected: PageReference | null;
}

export interface PageComparison {
  readonly documents: readonly DocumentDescriptor[];
  readonly pairs: readonly PagePair[];
}

/** What a file holds besides its pages. */
export interface FileInspection {
  /** `pageIndex` is null for a file that is attached to the document. */
  readonly attachments: readonly { readonly name: string; readonly pageIndex: number | null }[];
  /** One entry per comment. */
  readonly commentPageIndexes: readonly number[];
  /** One entry per /Redact annotation, which another app has marked and not applied. */
  readonly redactions: readonly Pick<RedactedPage, 'pageIndex' | 'rects'>[];
}

export interface WritingMethods {
  warmUp(parameters: null): Promise<void>;
  readFormFields(source: PdfSource, callbacks: FileCallbacks): Promise<Form>;
  inspectFile(source: PdfSource, callbacks: FileCallbacks): Promise<FileInspection>;
  /** Returns the index of the page with the most image data. */
  findImagePage(source: PdfSource, callbacks: FileCallbacks): Promise<number>;
  /** Returns the indexes in /Annots of the annotations that `job` would remove. */
  listRedactedAnnotations(job: RedactionJob, callbacks: FileCallbacks): Promise<PageIndexList[]>;
  writePdf(job: WriteJob | RedactionJob, callbacks: OutputCallbacks): Promise<WriteResult>;
  /** Rejects with `VERIFICATION_FAILED` if the pages of a pair differ. */
  comparePages(comparison: PageComparison): Promise<void>;
}
