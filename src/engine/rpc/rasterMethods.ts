import type { Rect, Size } from '../../domain/geometry/geometry';
import type { PageSpace } from '../../domain/geometry/pageGeometry';
import type { PageItem } from '../../domain/items/pageItems';
import type { TextBlock } from '../../domain/text/pageText';
import type { TextLayout } from '../../domain/text/textLayout';
import type { PdfSource } from './types';
import type { FileCallbacks } from './writingMethods';

export interface RecompressionRequest {
  /** `pdf` is a file whose only page shows the image, and has `sizePx` as its size in points. */
  readonly format: 'jpeg' | 'pdf';
  readonly base64: string;
  readonly sourceSizePx: Size;
  readonly sizePx: Size;
  /** In [0, 1]. */
  readonly quality: number;
}

export interface FilePage {
  readonly source: PdfSource;
  readonly pageIndex: number;
}

export interface CoverRequest {
  /** Of one page. */
  readonly items: readonly PageItem[];
  readonly imagePathsByFileId: Readonly<Record<string, string>>;
}

export interface HiddenWordRequest extends FilePage, CoverRequest {
  /** `layout` and `blocks` are in source points. */
  readonly layout: TextLayout;
  readonly blocks: readonly TextBlock[];
  readonly space: PageSpace | null;
  /** In page points. Redaction removes the words in them, so those are not reported. */
  readonly markedRects: readonly Rect[];
}

export interface HiddenText {
  readonly wordCount: number;
  /** In source points. */
  readonly rects: readonly Rect[];
}

export interface PictureRedactionRequest {
  /** Of a JPEG or PNG. */
  readonly path: string;
  /** In the picture's unit square. */
  readonly unitRects: readonly Rect[];
}

export interface RasterMethods {
  warmUp(parameters: null): Promise<void>;
  /** Returns an RGB JPEG, or null if the image cannot be decoded. */
  recompressImage(request: RecompressionRequest): Promise<Uint8Array | null>;
  /** Returns the base64 of the page as displayed, with its annotations. */
  renderPagePng(page: FilePage, callbacks: FileCallbacks): Promise<string>;
  /** Returns the base64 of the picture in its own format, with `unitRects` black. */
  redactPicture(request: PictureRedactionRequest, callbacks: FileCallbacks): Promise<string>;
  /** Returns the opaque parts of `items`, in page points, without thin lines. */
  findCovers(request: CoverRequest, callbacks: FileCallbacks): Promise<Rect[]>;
  /** Finds the text whose glyphs the opaque pixels of `items` cover. */
  findHiddenText(request: HiddenWordRequest, callbacks: FileCallbacks): Promise<HiddenText>;
}
