import type { FormField } from '../domain/forms/formField';
import type { FieldTextRequest } from '../domain/forms/widgetAppearance';
import type { PageGeometry } from '../domain/pageGeometry';
import type { PageItem } from '../domain/pageItems';
import type { EmbeddedAnnotation, OutlineItem, PdfLink } from '../domain/pdfContent';
import type { TaskOptions } from '../domain/task';
import type { TextLayout } from '../domain/text/textLayout';
import type { TextBoxLayout, TextBoxLayoutRequest } from '../domain/textBox';
import type {
  EncodedImage,
  FormInfo,
  InkTileRequest,
  PdfSource,
  RequestPriority,
  TileRequest,
} from './rpc/types';
import type { WriteJob } from './rpc/writeJob';

export interface RequestOptions {
  /** Defaults to `visible`. */
  readonly priority?: RequestPriority;
  readonly signal?: AbortSignal;
}

export interface WriteOptions extends TaskOptions {
  /** Needed for a job with a `StoredNotebookPage`. */
  readonly readPageItems?: (pageId: string) => Promise<PageItem[]>;
}

/** An open file. It stays valid across engine restarts. Methods reject with `PdfError` or `AbortError`. */
export interface PdfDocument {
  readonly pageCount: number;

  /** For write jobs: has the password in the Unicode form that the file accepts, or null if it needs none. */
  readonly source: PdfSource;
  /** Rejects if the file does not open. */
  getFormInfo(): Promise<FormInfo>;
  /** Ranges are cut at the last page. A page that cannot be loaded has the size of US Letter. */
  getPageGeometries(
    startIndex: number,
    count: number,
    options?: RequestOptions,
  ): Promise<PageGeometry[]>;
  renderTile(request: TileRequest, options?: RequestOptions): Promise<EncodedImage>;
  /** Renders the whole page as displayed, with its rotation, as JPEG or PNG. */
  renderThumbnail(
    pageIndex: number,
    maxSidePx: number,
    options?: RequestOptions,
  ): Promise<EncodedImage>;
  /** Each string equals the `text` of that page's layout. A page that fails yields "". */
  getPageTexts(startIndex: number, count: number, options?: RequestOptions): Promise<string[]>;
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

export interface PdfEngine {
  /**
   * With the `knownPageCount` of an unencrypted file that has opened before, it resolves while the
   * engine is still opening the file, and the document's methods report a failure.
   */
  openDocument(source: PdfSource, knownPageCount?: number): Promise<PdfDocument>;
  renderInkTile(request: InkTileRequest, options?: RequestOptions): Promise<EncodedImage>;
  /** Uses the fonts and line breaks of an export. */
  layoutTextBox(request: TextBoxLayoutRequest, signal?: AbortSignal): Promise<TextBoxLayout>;
  /** The layout's `sizeEm` corresponds to `request.size`. */
  layoutFieldText(request: FieldTextRequest): Promise<TextBoxLayout>;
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
