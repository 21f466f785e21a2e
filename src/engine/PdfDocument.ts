import type { Rect } from '../domain/geometry/geometry';
import type { PageGeometry } from '../domain/geometry/pageGeometry';
import type { EmbeddedAnnotation, OutlineItem, PdfLink } from '../domain/pdfContent';
import type { PageText } from '../domain/text/pageText';
import type { TextLayout } from '../domain/text/textLayout';
import type { EncodedImage, FormInfo, PdfSource, RequestPriority, TileRequest } from './rpc/types';

export interface RequestOptions {
  /** Defaults to `visible`. */
  readonly priority?: RequestPriority;
  readonly signal?: AbortSignal;
}

/** An open file. It stays valid across engine restarts. Methods reject with `PdfError` or `AbortError`. */
export interface PdfDocument {
  readonly pageCount: number;

  /** For write jobs: has the password in the Unicode form that the file accepts, or null if it needs none. */
  readonly source: PdfSource;
  /** Rejects if the file does not open. */
  getFormInfo(): Promise<FormInfo>;
  /** The files that are attached to the document, not to a page. */
  getAttachmentNames(): Promise<string[]>;
  /** Ranges are cut at the last page. A page that cannot be loaded has the size of US Letter. */
  getPageGeometries(
    startIndex: number,
    count: number,
    options?: RequestOptions,
  ): Promise<PageGeometry[]>;
  /** Disjoint rectangles, in page points, where the page's background is dark. */
  getDarkRegions(pageIndex: number, options?: RequestOptions): Promise<Rect[]>;
  renderTile(request: TileRequest, options?: RequestOptions): Promise<EncodedImage>;
  /** Renders the whole page as displayed, with its rotation, as JPEG or PNG. */
  renderThumbnail(
    pageIndex: number,
    maxSidePx: number,
    options?: RequestOptions,
  ): Promise<EncodedImage>;
  /** A page that fails yields `FAILED_PAGE_TEXT`. */
  extractPageTexts(
    startIndex: number,
    count: number,
    options?: RequestOptions,
  ): Promise<PageText[]>;
  getTextLayout(pageIndex: number, options?: RequestOptions): Promise<TextLayout>;
  getOutline(): Promise<OutlineItem[]>;
  /** One label per page, or null when the file defines none. */
  getPageLabels(): Promise<string[] | null>;
  getLinks(pageIndex: number, options?: RequestOptions): Promise<PdfLink[]>;
  getEmbeddedAnnotations(
    startIndex: number,
    count: number,
    options?: RequestOptions,
  ): Promise<EmbeddedAnnotation[]>;
  close(): void;
}
