/** Collects and orders the marks of a PDF, for the notes list and for the summary. */
import { getRectCenter } from '../../domain/geometry/geometry';
import { transformRect } from '../../domain/geometry/matrix';
import { getPageToDisplayMatrix } from '../../domain/geometry/pageGeometry';
import {
  getItemNote,
  isAnnotation,
  listKindsWithOperation,
} from '../../domain/items/itemOperations';
import { isTextMarkupType, type MarkType } from '../../domain/items/markTypes';
import type { Annotation, PageItem } from '../../domain/items/pageItems';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { throwIfAborted } from '../../domain/task';
import { foldText } from '../../domain/text/foldText';
import { findGlyphOffset } from '../../domain/text/textGeometry';
import type { TextLayout } from '../../domain/text/textLayout';
import { findNoteMatches, removeHyphens } from '../../domain/text/textSearch';
import { getQuotedText } from '../../domain/text/textSelection';
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { ItemRepository } from '../../storage/api/items';

const EMBEDDED_BATCH_PAGE_COUNT = 100;

export type NoteItemSource = Pick<ItemRepository, 'listDocumentItems'>;
export type EmbeddedNoteSource = Pick<PdfDocument, 'pageCount' | 'getEmbeddedAnnotations'>;

interface NoteFields extends Omit<EmbeddedAnnotation, 'type'> {
  readonly key: string;
  readonly type: MarkType;
  /** Null for a text box, and for a mark that another app left in the file. */
  readonly annotation: Annotation | null;
}

export interface NoteEntry extends NoteFields {
  /** The quoted text, the note and the author, folded and without hyphens. */
  readonly foldedText: string;
  /** The nearest character of the page, or null until its layout has been read. */
  readonly textOffset: number | null;
  /** The position along the direction in which lines follow each other. */
  readonly topPt: number;
}

function listSearchableTexts({ quotedText, noteText, author }: NoteFields): string[] {
  return [quotedText, noteText, author].filter((text) => text !== null);
}

export function matchesEntry(entry: NoteEntry, foldedQuery: string): boolean {
  if (!entry.foldedText.includes(removeHyphens(foldedQuery))) return false;
  // A single word needs no second check, which keeps the first keystrokes fast in a long list.
  return (
    /^\p{L}+$/u.test(foldedQuery) ||
    listSearchableTexts(entry).some((text) => findNoteMatches(text, foldedQuery).length > 0)
  );
}

function createEntry(fields: NoteFields): NoteEntry {
  const [rect] = fields.rects;
  const matrix = getPageToDisplayMatrix({ widthPt: 0, heightPt: 0, rotation: rect.rotation });
  // No folded query contains a line break, so a match cannot span two texts.
  const foldedText = removeHyphens(listSearchableTexts(fields).map(foldText).join('\n'));
  return { ...fields, foldedText, textOffset: null, topPt: transformRect(matrix, rect).y };
}

export function readNoteItems(items: NoteItemSource, documentId: string): Promise<PageItem[]> {
  return items.listDocumentItems(documentId, listKindsWithOperation('getNote'));
}

/** Omits the items that are not listed, such as strokes. */
export function createItemEntries(
  items: readonly PageItem[],
  getPageIndex: (pageId: string) => number,
): NoteEntry[] {
  return items.flatMap((item) => {
    const note = getItemNote(item);
    if (note === null) return [];
    return createEntry({
      ...note,
      key: `${item.pageId}/${item.id}`,
      pageIndex: getPageIndex(item.pageId),
      author: null,
      annotation: isAnnotation(item) ? item : null,
    });
  });
}

export function createEmbeddedEntry(embedded: EmbeddedAnnotation, index: number): NoteEntry {
  return createEntry({ ...embedded, key: `${embedded.pageIndex}/${index}`, annotation: null });
}

/** Reads other apps' marks in batches of pages. `fraction` is the proportion of pages read. */
export async function readEmbeddedEntries(
  pdf: EmbeddedNoteSource,
  signal: AbortSignal | undefined,
  handleBatch: (entries: NoteEntry[], fraction: number) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < pdf.pageCount; startIndex += EMBEDDED_BATCH_PAGE_COUNT) {
    const batchPageCount = Math.min(EMBEDDED_BATCH_PAGE_COUNT, pdf.pageCount - startIndex);
    const marks = await pdf.getEmbeddedAnnotations(startIndex, batchPageCount, {
      priority: 'thumbnail',
      signal,
    });
    const entries: NoteEntry[] = [];
    await visitInTimeSlices(marks.entries(), ([index, mark]) => {
      entries.push(createEmbeddedEntry(mark, index));
    });
    throwIfAborted(signal);
    await handleBatch(entries, (startIndex + batchPageCount) / pdf.pageCount);
  }
}

/** The quoted text of an encrypted PDF is never stored, and PDFium quotes only what it decodes. */
export function lacksQuotedText({ type, quotedText }: NoteEntry): boolean {
  return isTextMarkupType(type) && quotedText === null;
}

function locateEntry(entry: NoteEntry, layout: TextLayout): NoteEntry {
  if (entry.textOffset !== null) return entry;
  const quoted = lacksQuotedText(entry)
    ? createEntry({ ...entry, quotedText: getQuotedText(layout, entry.rects) })
    : entry;
  return { ...quoted, textOffset: findGlyphOffset(layout, getRectCenter(entry.rects[0])) ?? 0 };
}

/** Whether one page's entries need its layout, for their order or their quoted text. */
export function needsLayout(entries: readonly NoteEntry[]): boolean {
  return entries.some(
    (entry) => lacksQuotedText(entry) || (entries.length > 1 && entry.textOffset === null),
  );
}

/** Completes one page's quoted texts, and sorts by text offset, which follows columns. */
export function orderEntries(entries: readonly NoteEntry[], layout: TextLayout): NoteEntry[] {
  return entries
    .map((entry) => locateEntry(entry, layout))
    .sort(
      (first, second) =>
        (first.textOffset ?? 0) - (second.textOffset ?? 0) || first.topPt - second.topPt,
    );
}
