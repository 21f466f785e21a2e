/** Library entities. Every `...At` field is in milliseconds since the Unix epoch. */
import type * as z from 'zod/mini';
import type { PageSpace, SourceGeometry } from './geometry/pageGeometry';
import type { inkDrawingSchema } from './ink/inkSchemas';

export interface Folder {
  readonly id: string;
  readonly name: string;
  /** Null at the library root. */
  readonly parentId: string | null;
  readonly createdAt: number;
  readonly deletedAt: number | null;
}

export interface ReadingPosition {
  readonly pageId: string;
  /** The top left of the view, as fractions of the page's displayed width and height. */
  readonly xFraction: number;
  readonly yFraction: number;
  /** 1 is fit to width. */
  readonly zoom: number;
}

export interface Document {
  readonly id: string;
  readonly kind: 'pdf' | 'notebook';
  /** A PDF's name ends in ".pdf"; a notebook's has no extension. */
  readonly name: string;
  readonly folderId: string | null;
  /** Null for a notebook. Changes when a page plan replaces the file. */
  readonly fileId: string | null;
  readonly sizeBytes: number;
  readonly createdAt: number;
  readonly modifiedAt: number;
  readonly lastOpenedAt: number | null;
  readonly readingPosition: ReadingPosition | null;
  /** 0 for an encrypted PDF that has never been unlocked. */
  readonly pageCount: number;
  /** True when opening needs a password. An owner password alone does not count. */
  readonly encrypted: boolean;
  readonly isFavourite: boolean;
  /** Whether any page has one of `NOTE_ITEM_KINDS`. */
  readonly hasNotes: boolean;
  readonly hasRecording: boolean;
  readonly deletedAt: number | null;
}

export type PaperRuling = 'blank' | 'lined' | 'grid' | 'dotted' | 'cornell' | 'music';
export type PaperColor = 'white' | 'cream' | 'dark';
/** A ruling alone is on white paper. */
export type PaperStyle = PaperRuling | `${PaperRuling}-${Exclude<PaperColor, 'white'>}`;

type PageSource =
  /** `pdfPageIndex` is the page's index in the document's file. */
  | { readonly pdfPageIndex: number; readonly paperStyle: null }
  | { readonly pdfPageIndex?: null; readonly paperStyle: PaperStyle };

/** A page's index is its position in the document's page list, which need not be the file's. */
export type Page = PageSource & {
  readonly id: string;
  /** Null for a PDF page that the engine has not measured yet. `getPageGeometry` adds `space`. */
  readonly geometry: SourceGeometry | null;
  readonly space?: PageSpace | null;
};

/** A moment of a recording that the user marked. */
export interface AudioFlag {
  readonly id: string;
  readonly offsetMs: number;
}

/** From `offsetMs` in a recording until its next visit, the user had this page in view. */
export interface PageVisit {
  readonly pageId: string;
  readonly offsetMs: number;
}

/** Where listening stopped. */
export interface ResumePoint {
  readonly offsetMs: number;
  readonly playedAt: number;
}

/** A recording, as one of its documents has it. Only `documentId` and `pageVisits` differ among them. */
export interface AudioClip {
  /** Identifies the recording. Each of its documents has it, and so does a copy of one. */
  readonly id: string;
  readonly documentId: string;
  readonly fileId: string;
  /** Null while recording, and after process termination until the clip is recovered. */
  readonly durationMs: number | null;
  readonly startedAt: number;
  /** Null until the user renames it. */
  readonly name: string | null;
  /** Ascending by `offsetMs`. */
  readonly flags: readonly AudioFlag[];
  /** Of this document, ascending by `offsetMs`. A visit may name a page that is deleted. */
  readonly pageVisits: readonly PageVisit[];
  readonly resumePoint: ResumePoint | null;
}

export interface Bookmark {
  readonly pageId: string;
  readonly label: string;
}

export type SignatureDrawing = Readonly<z.infer<typeof inkDrawingSchema>>;

export interface Signature extends SignatureDrawing {
  readonly id: string;
  readonly createdAt: number;
}
