import type { Rect } from '../../domain/geometry/geometry';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { EmbeddedAnnotation, OutlineItem, PdfLink } from '../../domain/pdfContent';
import type { PageText } from '../../domain/text/pageText';
import type { TextLayout } from '../../domain/text/textLayout';
import type { EncodedImage, FormInfo, TileRequest } from './types';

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

export interface ExtractedLayout {
  readonly layout: TextLayout;
  /** True if PDFium could not decode some of the page's words. */
  readonly hasUndecodedText: boolean;
}

export interface ExtractedPage {
  readonly pageText: PageText;
  /** The page's layout, if it has undecoded text. */
  readonly undecodedLayout: TextLayout | null;
}

/** What a reading worker offers. */
export interface ReadMethods {
  getInfo(parameters: null): DocumentInfo;
  getAttachmentNames(parameters: null): string[];
  /** Works for one time slice, and returns true once the whole tree is loaded. */
  preloadPageTree(parameters: null): boolean;
  getPageGeometries(parameters: PageRange): PageGeometry[];
  getDarkRegions(parameters: { pageIndex: number }): Promise<Rect[]>;
  renderTile(parameters: TileRequest): Promise<EncodedImage>;
  renderThumbnail(parameters: { pageIndex: number; maxSidePx: number }): Promise<EncodedImage>;
  getPageTexts(parameters: PageRange): ExtractedPage[];
  getTextLayout(parameters: { pageIndex: number }): ExtractedLayout;
  getOutline(parameters: null): OutlineItem[];
  getPageLabels(parameters: null): string[] | null;
  getLinks(parameters: { pageIndex: number }): PdfLink[];
  getEmbeddedAnnotations(parameters: PageRange): EmbeddedAnnotation[];
}

export type ReadMethod = keyof ReadMethods;

/** The results that the scheduler completes with the text service before the app receives them. */
interface DecodedResults {
  getPageTexts: PageText[];
  getTextLayout: TextLayout;
}

export type ReadResult<Method extends ReadMethod> = Method extends keyof DecodedResults
  ? DecodedResults[Method]
  : Awaited<ReturnType<ReadMethods[Method]>>;
export type ReadCall = {
  [Method in ReadMethod]: { method: Method; parameters: Parameters<ReadMethods[Method]>[0] };
}[ReadMethod];
