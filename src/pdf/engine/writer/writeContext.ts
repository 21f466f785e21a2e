import type { InkPath } from '../../../domain/ink/inkPath';
import type { PageItem } from '../../../domain/pageItems';
import type { FontScript } from '../../rpc/fonts';

/** What the writing worker provides to a job. Node tests provide the same. */
export interface WriteContext {
  /** Reads a file that the job names by `FileSystem` path. */
  readFile(path: string): Promise<Uint8Array>;
  readFont(script: FontScript): Promise<Uint8Array>;
  /** Needed for a `StoredNotebookPage`. */
  readPageItems?(pageId: string): Promise<PageItem[]>;
  /** Saves `bytes` through PDFium, which repairs most damaged files. */
  rewriteWithPdfium(bytes: Uint8Array, options: { password: string | null }): Promise<Uint8Array>;
  /** Returns the deflated operations that `drawInk` writes for `paths`. */
  encodeInk(paths: readonly InkPath[]): Promise<Uint8Array>;
  reportProgress(fraction: number): void;
}

export interface WriteOutput {
  /** The complete file. */
  readonly bytes: Uint8Array;
  /** After an incremental save: the source whose bytes are a prefix of `bytes`. */
  readonly prefix: { readonly path: string; readonly sizeBytes: number } | null;
  /** What PDFium must find when it reopens `bytes`. A password must be both needed and accepted. */
  readonly expected: { readonly pageCount: number; readonly password: string | null };
}
