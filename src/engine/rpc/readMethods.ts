import type { Rect } from '../../domain/geometry/geometry';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type {
  EmbeddedAnnotation,
  OutlineItem,
  PageAnnotation,
  PageGraphic,
  PdfLink,
} from '../../domain/pdfContent';
import type { Heading } from '../../domain/structure/headings';
import type { PageText } from '../../domain/text/pageText';
import type { TextLayout } from '../../domain/text/textLayout';
import type { EncodedImage, FormInfo, RequestPriority, TileRequest } from './types';

/** An annotation that hides a part of the page. */
export interface AnnotationCover {
  /** For a stamp that only adds to the appearance of a mark, that of the mark. Null without one. */
  readonly rank: number | null;
  /** Whether a copy without comments omits it. */
  readonly isComment: boolean;
  /** Its opaque parts, in source points. */
  readonly rects: readonly Rect[];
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

/** What a reading worker offers. Ranges are clamped to the last page. */
export interface ReadMethods {
  getInfo(parameters: null): DocumentInfo;
  /** Works for one time slice, and returns true once the whole tree is loaded. */
  preloadPageTree(parameters: null): boolean;
  /** The files that are attached to the document, not to a page. */
  getAttachmentNames(parameters: null): string[];
  /** A page that cannot be loaded has the size of US Letter. */
  getPageGeometries(parameters: PageRange): PageGeometry[];
  /** Disjoint rectangles, in page points, where the page's background is dark. */
  getDarkRegions(parameters: { pageIndex: number }): Promise<Rect[]>;
  /** The bounding box of everything that a tile shows of the page, or null if it is blank. */
  getContentBounds(parameters: { pageIndex: number }): Promise<Rect | null>;
  /** What the page's content draws outside `textRects`. */
  getGraphics(parameters: { pageIndex: number; textRects: readonly Rect[] }): PageGraphic[];
  renderTile(parameters: TileRequest): Promise<EncodedImage>;
  /** Renders the whole page as displayed, with its rotation, as JPEG or PNG. */
  renderThumbnail(parameters: { pageIndex: number; maxSidePx: number }): Promise<EncodedImage>;
  /** Like `renderThumbnail`, without the comments that have `hiddenRanks`. */
  renderEditedThumbnail(parameters: {
    pageIndex: number;
    maxSidePx: number;
    hiddenRanks: readonly number[];
  }): Promise<EncodedImage>;
  /** Renders one comment in the bounds of its rectangles, as a PNG with transparency. */
  renderAnnotation(parameters: {
    pageIndex: number;
    rank: number;
    maxSidePx: number;
  }): Promise<EncodedImage>;
  /** Examines the entries of /Annots at `annotationIndexes`, or all of the page's comments. */
  getCovers(parameters: {
    pageIndex: number;
    annotationIndexes?: readonly number[];
  }): Promise<AnnotationCover[]>;
  /** The base64 of the page's fingerprint, by which versions of a page without text are matched. */
  renderFingerprint(parameters: { pageIndex: number }): string;
  /** The text of a page that fails is `FAILED_PAGE_TEXT`. */
  extractPageTexts(parameters: PageRange): ExtractedPage[];
  getTextLayout(parameters: { pageIndex: number }): ExtractedLayout;
  getOutline(parameters: null): OutlineItem[];
  /** Null for a page whose text must come from elsewhere: it has none, or some is undecoded. */
  findHeadings(parameters: PageRange): (Heading[] | null)[];
  /** One label per page, or null when the file defines none. */
  getPageLabels(parameters: null): string[] | null;
  getLinks(parameters: { pageIndex: number }): PdfLink[];
  getEmbeddedAnnotations(parameters: PageRange): EmbeddedAnnotation[];
  getPageAnnotations(parameters: { pageIndex: number }): PageAnnotation[];
}

type ReadMethod = keyof ReadMethods;
type ReadParameters<Method extends ReadMethod> = Parameters<ReadMethods[Method]>[0];

export interface ReadMethodOptions<Name = string> {
  /** The parameters that the app passes by position. If omitted, it passes them as one object. */
  readonly argumentNames?: readonly Name[];
  /** The default for `RequestOptions.priority`. */
  readonly priority: RequestPriority;
  /** `byPageCount` selects a background worker only if the call exceeds that worker's start-up time. */
  readonly worker: 'render' | 'background' | 'byPageCount';
}

const PAGE_ARGUMENTS = ['pageIndex'] as const;
const RANGE_ARGUMENTS = ['startIndex', 'count'] as const;

/** `PdfDocument` gets its methods from this table, and the scheduler their routing. */
export const READ_METHODS = {
  getInfo: { argumentNames: [], priority: 'visible', worker: 'render' },
  preloadPageTree: { argumentNames: [], priority: 'index', worker: 'render' },
  getAttachmentNames: { argumentNames: [], priority: 'visible', worker: 'render' },
  getPageGeometries: { argumentNames: RANGE_ARGUMENTS, priority: 'visible', worker: 'render' },
  getDarkRegions: { argumentNames: PAGE_ARGUMENTS, priority: 'visible', worker: 'render' },
  getContentBounds: { argumentNames: PAGE_ARGUMENTS, priority: 'visible', worker: 'render' },
  getGraphics: {
    argumentNames: [...PAGE_ARGUMENTS, 'textRects'],
    priority: 'visible',
    worker: 'render',
  },
  renderTile: { priority: 'visible', worker: 'render' },
  renderThumbnail: {
    argumentNames: [...PAGE_ARGUMENTS, 'maxSidePx'],
    priority: 'visible',
    worker: 'render',
  },
  renderEditedThumbnail: { priority: 'thumbnail', worker: 'render' },
  renderAnnotation: { priority: 'visible', worker: 'render' },
  getCovers: { priority: 'visible', worker: 'render' },
  renderFingerprint: { argumentNames: PAGE_ARGUMENTS, priority: 'prefetch', worker: 'render' },
  extractPageTexts: { argumentNames: RANGE_ARGUMENTS, priority: 'visible', worker: 'background' },
  getTextLayout: { argumentNames: PAGE_ARGUMENTS, priority: 'visible', worker: 'render' },
  getOutline: { argumentNames: [], priority: 'prefetch', worker: 'byPageCount' },
  findHeadings: { argumentNames: RANGE_ARGUMENTS, priority: 'prefetch', worker: 'background' },
  getPageLabels: { argumentNames: [], priority: 'prefetch', worker: 'byPageCount' },
  getLinks: { argumentNames: PAGE_ARGUMENTS, priority: 'visible', worker: 'render' },
  getEmbeddedAnnotations: {
    argumentNames: RANGE_ARGUMENTS,
    priority: 'visible',
    worker: 'background',
  },
  getPageAnnotations: { argumentNames: PAGE_ARGUMENTS, priority: 'prefetch', worker: 'render' },
} as const satisfies { [Method in ReadMethod]: ReadMethodOptions<keyof ReadParameters<Method>> };

type PickValues<Values, Names extends readonly unknown[]> = {
  -readonly [Index in keyof Names]: Values[Names[Index] & keyof Values];
};

export type ReadArguments<Method extends ReadMethod> = (typeof READ_METHODS)[Method] extends {
  argumentNames: infer Names extends readonly unknown[];
}
  ? PickValues<ReadParameters<Method>, Names>
  : [parameters: ReadParameters<Method>];

/** The results that the scheduler completes with the text service before the app receives them. */
interface DecodedResults {
  extractPageTexts: PageText[];
  getTextLayout: TextLayout;
}

export type ReadResult<Method extends ReadMethod> = Method extends keyof DecodedResults
  ? DecodedResults[Method]
  : Awaited<ReturnType<ReadMethods[Method]>>;

export type ReadCall = {
  [Method in ReadMethod]: { method: Method; parameters: ReadParameters<Method> };
}[ReadMethod];
