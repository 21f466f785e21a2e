import type { Rect } from '../../domain/geometry';
import type { PageGeometry } from '../../domain/pageGeometry';
import type { EmbeddedAnnotation, OutlineItem, PdfLink } from '../../domain/pdfContent';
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

export interface ReadMethods {
  getInfo(parameters: null): DocumentInfo;
  getAttachmentNames(parameters: null): string[];
  /** Works for one time slice, and returns true once the whole tree is loaded. */
  preloadPageTree(parameters: null): boolean;
  getPageGeometries(parameters: PageRange): PageGeometry[];
  getDarkRegions(parameters: { pageIndex: number }): Promise<Rect[]>;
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
