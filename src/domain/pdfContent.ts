/** What the engine reads from a PDF. All geometry is in page points. */
import type { Point, Rect } from './geometry/geometry';
import type { OrientedRect } from './geometry/pageGeometry';
import type { PageAction } from './pageActions';

export interface Destination {
  readonly pageIndex: number;
  /** Null when the destination is the whole page. */
  readonly point: Point | null;
}

/** The outline is a flat list in document order; `depth` starts at 0. */
export interface OutlineItem {
  readonly title: string;
  readonly depth: number;
  readonly destination: Destination | null;
  /** Set instead of `destination`, because its target can depend on the current page. */
  readonly pageAction?: PageAction;
}

export interface PdfLink {
  readonly rect: Rect;
  readonly target:
    | { readonly type: 'internal'; readonly destination: Destination }
    | { readonly type: 'external'; readonly uri: string };
}

/** A connected part of what a page draws besides its text. */
export interface PageGraphic {
  readonly rect: Rect;
  /** The number of thin horizontal lines that span it: two for a frame, more for a table. */
  readonly ruleCount: number;
}

/** A comment or mark that is part of the file's bytes. Tiles already show it. */
export interface EmbeddedAnnotation {
  readonly pageIndex: number;
  readonly type:
    'highlight' | 'underline' | 'squiggly' | 'strikeout' | 'sticky' | 'ink' | 'freeText' | 'other';
  readonly color: string | null;
  readonly rects: readonly OrientedRect[];
  /** Null for text markup too, if the quote must be taken from the page's layout. */
  readonly quotedText: string | null;
  readonly noteText: string | null;
  readonly author: string | null;
}
