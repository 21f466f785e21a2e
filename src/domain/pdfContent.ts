/** What the engine reads from a PDF. All geometry is in page points. */
import type { Point, Rect } from './geometry/geometry';
import type { OrientedRect } from './geometry/pageGeometry';
import type { PageAction } from './pageActions';
import type { InkPath } from './ink/inkPath';

export type EmbeddedType =
  | 'highlight'
  | 'underline'
  | 'squiggly'
  | 'strikeout'
  | 'sticky'
  | 'caret'
  | 'ink'
  | 'freeText'
  | 'shape'
  | 'stamp'
  | 'other';

/** Vertices are in the unit square of the annotation's rectangle. */
export interface TextFrame {
  readonly fontSizePt: number;
  /** The corners of the box around the text. */
  readonly vertices: readonly Point[];
  readonly calloutVertices: readonly Point[];
  readonly lineWidthPt: number;
  readonly lineColor: string;
  readonly fillColor: string | null;
}

export interface ShapeGeometry {
  readonly subtype: 'Line' | 'PolyLine' | 'Polygon' | 'Square' | 'Circle';
  /** In the unit square of the annotation's rectangle. For a square or a circle, its box's corners. */
  readonly vertices: readonly Point[];
  /** 0 for a shape that is only filled. */
  readonly lineWidthPt: number;
  readonly fillColor: string | null;
  readonly opacity: number;
  /** The PDF names of a line's first and last ending. */
  readonly lineEndings: readonly string[];
}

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

/** A comment or a reply that is part of the file's bytes. */
export interface EmbeddedMessage {
  /** Its index among the comments of its page. Unlike its index in /Annots, a page plan keeps it. */
  readonly rank: number;
  /** /NM */
  readonly name: string | null;
  readonly noteText: string | null;
  readonly author: string | null;
  readonly createdAt: number | null;
  readonly updatedAt: number | null;
  readonly isLocked: boolean;
  readonly isNoteLocked: boolean;
}

/** A mark in the file, with its thread. Tiles already show it. */
export interface EmbeddedAnnotation extends EmbeddedMessage {
  readonly pageIndex: number;
  readonly type: EmbeddedType;
  /** For free text, that of the text. */
  readonly color: string | null;
  readonly rects: readonly OrientedRect[];
  /** Null for text markup too, if the quote must be taken from the page's layout. */
  readonly quotedText: string | null;
  /** Oldest first, with the replies to replies. */
  readonly replies: readonly EmbeddedMessage[];
  /** The latest review state of any author. */
  readonly review: (EmbeddedMessage & { readonly state: 'resolved' | 'reopened' }) | null;
  /** The marks that are grouped under it, such as the strikeout of a replacement. */
  readonly groupRanks: readonly number[];
}

/** Has what is needed to redraw it, where the file gives that. */
export interface PageAnnotation extends EmbeddedAnnotation {
  readonly paths?: readonly InkPath[];
  readonly geometry?: ShapeGeometry;
  readonly frame?: TextFrame;
}
