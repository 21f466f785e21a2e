import type { InkCommand } from '../../../domain/drawing/drawCommands';
import type { Rect } from '../../../domain/geometry/geometry';
import type { PdfPageFrame } from '../../../domain/geometry/pageGeometry';
import type { PageItem } from '../../../domain/items/pageItems';
import type { PageAnnotation } from '../../../domain/pdfContent';
import type { FontScript } from '../../rpc/fonts';
import type { RedactionReport } from '../../rpc/writeJob';
import type { LazyBytes } from '../bytes/LazyBytes';
import type { ServiceCaller } from '../serveMethods';

/** What the writing worker provides to a job. Node tests provide the same. */
export interface WriteContext {
  /** Opens a PDF that the job names by `FileSystem` path. */
  openFile(path: string): Promise<LazyBytes>;
  /** Reads a small file whole, such as an image. */
  readFile(path: string): Promise<Uint8Array>;
  readFont(script: FontScript): Promise<Uint8Array>;
  /** Needed for a `StoredNotebookPage`. */
  readPageItems?(pageId: string): Promise<PageItem[]>;
  /** Saves `bytes` through PDFium, which repairs most damaged files. */
  rewriteWithPdfium(bytes: LazyBytes, options: { password: string | null }): Promise<LazyBytes>;
  /** In PDFium's page order, with 0 for a page that it cannot find. */
  listPageObjectNumbers(bytes: LazyBytes, options: { password: string | null }): Promise<number[]>;
  /** Returns the deflated operations that `drawInk` writes for `commands`. */
  encodeInk(commands: readonly InkCommand[]): Promise<Uint8Array>;
  /** Returns the regions that `PdfDocument.getDarkRegions` gives the screen. */
  readDarkRegions(
    file: { bytes: LazyBytes; password: string | null },
    pageIndex: number,
    frame: PdfPageFrame,
  ): Promise<Rect[]>;
  /** Returns what `PdfDocument.getPageAnnotations` gives the screen. */
  readAnnotations(
    file: { bytes: LazyBytes; password: string | null },
    pageIndex: number,
  ): Promise<PageAnnotation[]>;
  readonly callService: ServiceCaller;
  reportProgress(fraction: number): void;
}

export interface WriteOutput {
  /** The complete file. Reading it reads the sources. */
  readonly bytes: LazyBytes;
  /** After an incremental save: the source whose bytes are a prefix of `bytes`. */
  readonly prefix: { readonly path: string; readonly sizeBytes: number } | null;
  /** What PDFium must find when it reopens `bytes`. A password must be both needed and accepted. */
  readonly expected: { readonly pageCount: number; readonly password: string | null };
  readonly redaction?: RedactionReport;
}
