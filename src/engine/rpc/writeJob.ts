import type { PaperStyle } from '../../domain/entities';
import type { Rect, Size } from '../../domain/geometry/geometry';
import type { PageGeometry, PageSpace, Rotation } from '../../domain/geometry/pageGeometry';
import type { EmbeddedEdit, PageItem } from '../../domain/items/pageItems';
import type { PlannedPage } from '../../domain/pages/pagePlan';
import type { OutlineItem } from '../../domain/pdfContent';
import type { RedactedTerms } from '../../domain/redaction/TextRedactor';
import type { RecognisedLine } from '../../domain/text/recognisedText';
import type { PdfSource } from './types';

export interface NotebookExportPage {
  readonly geometry: PageGeometry;
  readonly paperStyle: PaperStyle;
  readonly items: readonly PageItem[];
}

/** The writer requests the items when it needs them, so no message holds a whole notebook. */
interface StoredNotebookPage extends Omit<NotebookExportPage, 'items'> {
  readonly pageId: string;
}

export interface AnnotatedExportPage {
  /** In the file. */
  readonly pageIndex: number;
  readonly space?: PageSpace | null;
  readonly items: readonly PageItem[];
  /** Pages of linked notebooks, placed after this page. */
  readonly insertedPages: readonly NotebookExportPage[];
}

/** Paper that the user added to a PDF. Its items are exported like those of the file's pages. */
export interface PaperExportPage extends NotebookExportPage {
  /** The page of the file that it follows, or -1. */
  readonly precedingPageIndex: number;
  readonly insertedPages: readonly NotebookExportPage[];
}

/** Replaces the file's outline. Destinations have the document's page indexes and page points. */
export interface ExportOutline {
  /** An item with a `sourceIndex` keeps the target and the style of that item of the file. */
  readonly items: readonly (OutlineItem & { readonly sourceIndex: number | null })[];
  /** The number of items that the reader found in the file. */
  readonly sourceItemCount: number;
}

export interface NotebookJob {
  readonly type: 'notebook';
  readonly outline?: ExportOutline;
  readonly title: string;
  readonly pages: readonly (NotebookExportPage | StoredNotebookPage)[];
  readonly imagePathsByFileId: Readonly<Record<string, string>>;
}

export interface AnnotatedJob {
  readonly type: 'annotated';
  readonly outline?: ExportOutline;
  readonly source: PdfSource;
  /** `print` flattens, numbers and appends the notes, and removes encryption. */
  readonly mode: 'notes' | 'flattened' | 'print';
  /** Without it, a job that would remove a digital signature fails with SIGNATURE_AT_RISK. */
  readonly canRemoveSignatures?: boolean;
  /** The author of the user's comments. */
  readonly userName?: string | null;
  /** Only the pages that have items or space. */
  readonly pages: readonly AnnotatedExportPage[];
  /** Written as invisible text. `pageIndex` is in the file. */
  readonly recognisedPages?: readonly (readonly [pageIndex: number, readonly RecognisedLine[]])[];
  /** In page order. */
  readonly paperPages?: readonly PaperExportPage[];
  readonly imagePathsByFileId: Readonly<Record<string, string>>;
}

/** Rectangles are in source points. */
export interface RedactedPage {
  /** In the file. */
  readonly pageIndex: number;
  readonly rects: readonly Rect[];
  /** Cleared like `rects`, but not painted black. */
  readonly unmarkedRects: readonly Rect[];
}

/** Some annotations of one page, by their ranks or by their indexes in /Annots. */
export type PageIndexList = readonly [pageIndex: number, indexes: readonly number[]];

/** A complete rewrite without the covered content. It keeps the password, and no digital signature. */
export interface RedactionJob {
  readonly type: 'redaction';
  readonly source: PdfSource;
  readonly pages: readonly RedactedPage[];
  /** The ranks of comments to remove wherever the file has them. */
  readonly coveredComments: readonly PageIndexList[];
  /** The deleted comments are removed, and the rewritten ones lose their old text. */
  readonly commentEdits: readonly (readonly [pageIndex: number, readonly EmbeddedEdit[]])[];
  readonly terms: RedactedTerms;
  readonly shouldKeepAttachments: boolean;
}

export interface RedactionReport {
  /** The pages that are replaced with images. */
  readonly rasterisedPageIndexes: readonly number[];
  /** By their ranks in the source. */
  readonly removedComments: readonly PageIndexList[];
}

export interface WriteResult {
  readonly pageCount: number;
  /** Of a `RedactionJob`. */
  readonly redaction?: RedactionReport;
}

/** A copy without encryption, which printing needs. */
export interface DecryptedJob {
  readonly type: 'decrypted';
  readonly source: PdfSource;
}

/** The output keeps the protection of the first source that has a password. */
export interface PagePlanJob {
  readonly type: 'pagePlan';
  readonly sources: readonly PdfSource[];
  readonly pages: readonly PlannedPage[];
  readonly shouldRemoveAttachments?: boolean;
  /** The other sources give only their pages to the first: no protection and no attachments. */
  readonly isInsertion?: boolean;
}

interface CopyPart {
  readonly source: PdfSource;
  /** Of its outline item, which it gets if there are several parts. */
  readonly title: string;
  /** Ascending. Omitted for all pages. */
  readonly pageIndexes?: readonly number[];
}

/** A full rewrite of exported files, so without earlier revisions and digital signatures. */
export interface CopyJob {
  readonly type: 'copy';
  readonly parts: readonly CopyPart[];
  readonly shouldRemoveComments?: boolean;
  /** Those of the document and those of its pages. */
  readonly shouldRemoveAttachments?: boolean;
  readonly shouldRemoveMetadata?: boolean;
  /** Null removes the encryption. If omitted, the first part with a password protects the output. */
  readonly password?: string | null;
  /** Recompresses the images, as far as is needed for this size and still legible. */
  readonly maxSizeBytes?: number;
}

/** Describes the data of a PDF image. `bilevel` is deflated rows of one bit per pixel. */
export interface PageImageFormat {
  readonly encoding: 'jpeg' | 'bilevel';
  readonly sizePx: Size;
  readonly sizePt: Size;
}

export interface ImagePage extends PageImageFormat {
  /** Of the image's data. */
  readonly path: string;
  readonly rotation: Rotation;
}

/** A scan: each page is one image. */
export interface ImagesJob {
  readonly type: 'images';
  readonly pages: readonly ImagePage[];
}

export type WriteJob =
  NotebookJob | AnnotatedJob | DecryptedJob | ImagesJob | PagePlanJob | CopyJob;
