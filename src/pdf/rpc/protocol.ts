/** The calls between the app and the engine page. All arguments and results are JSON values. */
import type { FormField } from '../../domain/forms/formField';
import type { FieldTextRequest } from '../../domain/forms/widgetAppearance';
import type { PageGeometry } from '../../domain/pageGeometry';
import type { PageItem } from '../../domain/pageItems';
import type { EmbeddedAnnotation, OutlineItem, PdfLink } from '../../domain/pdfContent';
import type { TextLayout } from '../../domain/text/textLayout';
import type { TextBoxLayout, TextBoxLayoutRequest } from '../../domain/textBox';
import type { EncodedImage, FormInfo, PdfSource, RequestPriority, TileRequest } from './types';

/** The page's first message, sent once it listens for calls. */
export const READY_MESSAGE = 'ready';

export type FontScript = 'latin' | 'arabic' | 'hebrew' | 'jp' | 'kr' | 'sc' | 'tc' | 'emoji';

export interface FileLocation {
  readonly url: string;
  readonly sizeBytes: number;
}

/** Accompanies every request, so that any worker, also a restarted one, can open the file. */
export interface DocumentDescriptor extends FileLocation {
  readonly documentId: number;
  readonly password: string | null;
}

export interface DocumentInfo extends FormInfo {
  readonly pageCount: number;
  /** The Unicode form of the password that opened the file, or null if it needs none. */
  readonly acceptedPassword: string | null;
  /** How much of the file each worker that opens it keeps in memory. */
  readonly bufferedSizeBytes: number;
}

export interface PageRange {
  readonly startIndex: number;
  readonly count: number;
}

export interface ReadMethods {
  getInfo(parameters: null): DocumentInfo;
  /** Works for one time slice, and returns true once the whole tree is loaded. */
  preloadPageTree(parameters: null): boolean;
  getPageGeometries(parameters: PageRange): PageGeometry[];
  renderTile(parameters: TileRequest): Promise<EncodedImage>;
  renderThumbnail(parameters: { pageIndex: number; maxSidePx: number }): Promise<EncodedImage>;
  getPageTexts(parameters: PageRange): string[];
  getTextLayout(parameters: { pageIndex: number }): TextLayout;
  getOutline(parameters: null): OutlineItem[];
  getPageLabels(parameters: null): string[] | null;
  getLinks(parameters: { pageIndex: number }): PdfLink[];
  getEmbeddedAnnotations(parameters: PageRange): EmbeddedAnnotation[];
}

export type ReadMethod = keyof ReadMethods;
export type ReadResult<Method extends ReadMethod> = Awaited<ReturnType<ReadMethods[Method]>>;
export type ReadCall = {
  [Method in ReadMethod]: { method: Method; parameters: Parameters<ReadMethods[Method]>[0] };
}[ReadMethod];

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

/** What the engine page offers to the app. */
export interface EngineApi {
  configure(fontUrls: Readonly<Record<string, string>>): void;
  checkLiveness(): void;
  prepareWriter(): void;
  readDocument(requestId: number, request: ReadRequest): Promise<unknown>;
  closeDocument(documentId: number): Promise<void>;
  /** `requestJson` is a serialised `InkTileRequest`. Only an ink worker parses it. */
  renderInkTile(
    requestId: number,
    requestJson: string,
    priority: RequestPriority,
  ): Promise<EncodedImage>;
  writePdf(requestId: number, request: WriteRequest): Promise<{ pageCount: number }>;
  layoutTextBox(requestId: number, request: TextBoxLayoutRequest): Promise<TextBoxLayout>;
  layoutFieldText(requestId: number, request: FieldTextRequest): Promise<TextBoxLayout>;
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
