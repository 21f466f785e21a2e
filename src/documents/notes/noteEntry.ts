/** Collects and orders the marks of a PDF, for the notes list and for the summary. */
import { compareShallow } from 'mobx';
import { getItemKey } from '../../domain/changes/changeSet';
import { listMarks } from '../../domain/comments/embeddedMark';
import { listThreads, type Thread } from '../../domain/comments/threads';
import { getRectCenter } from '../../domain/geometry/geometry';
import { transformRect } from '../../domain/geometry/matrix';
import { getUprightMatrix } from '../../domain/geometry/pageGeometry';
import { groupBy } from '../../domain/groupBy';
import { listKindsWithOperation } from '../../domain/items/itemOperations';
import { isTextMarkupType } from '../../domain/items/markTypes';
import type { PageItem } from '../../domain/items/pageItems';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { throwIfAborted } from '../../domain/task';
import { foldText } from '../../domain/text/foldText';
import { findGlyphOffset } from '../../domain/text/textGeometry';
import type { TextLayout } from '../../domain/text/textLayout';
import { findNoteMatches, removeHyphens } from '../../domain/text/textSearch';
import { getQuotedText } from '../../domain/text/textSelection';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { ItemRepository } from '../../storage/api/items';

const EMBEDDED_BATCH_PAGE_COUNT = 100;

export type NoteItemSource = Pick<ItemRepository, 'listDocumentItems'>;
export type EmbeddedNoteSource = Pick<PdfDocument, 'pageCount' | 'getEmbeddedAnnotations'>;

interface NoteFields extends Thread {
  readonly key: string;
  readonly pageIndex: number;
}

export interface NoteEntry extends NoteFields {
  /** The quoted text, the messages and their authors, folded and without hyphens. */
  readonly foldedText: string;
  /** The nearest character of the page, or null until its layout has been read. */
  readonly textOffset: number | null;
  /** The position along the direction in which lines follow each other. */
  readonly topPt: number;
}

/** What the entries of one page derive from. */
export interface PageNotes {
  readonly pageId: string;
  readonly pageIndex: number;
  readonly items: readonly PageItem[];
  readonly annotations: readonly EmbeddedAnnotation[];
}

function listSearchableTexts(thread: Thread): string[] {
  const messages = [thread, ...thread.replies].flatMap(({ noteText, author }) => [
    noteText,
    author,
  ]);
  return [thread.quotedText, ...messages].filter((text) => typeof text === 'string');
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
  const matrix = getUprightMatrix(rect.rotation);
  // No folded query contains a line break, so a match cannot span two texts.
  const foldedText = removeHyphens(listSearchableTexts(fields).map(foldText).join('\n'));
  return { ...fields, foldedText, textOffset: null, topPt: transformRect(matrix, rect).y };
}

export function readNoteItems(items: NoteItemSource, documentId: string): Promise<PageItem[]> {
  return items.listDocumentItems(documentId, listKindsWithOperation('getNote'));
}

/** Keeps what `previous` has derived from the same position and the same texts. */
function updateEntry(fields: NoteFields, previous: NoteEntry | undefined): NoteEntry {
  if (!previous || !compareShallow(previous.rects, fields.rects)) return createEntry(fields);
  const { foldedText, textOffset, topPt } = previous;
  const quoted = { ...fields, quotedText: fields.quotedText ?? previous.quotedText };
  return compareShallow(listSearchableTexts(quoted), listSearchableTexts(previous))
    ? { ...quoted, foldedText, textOffset, topPt }
    : { ...createEntry(quoted), textOffset };
}

/** Sorts by text offset, which follows columns, once every entry has one. */
function sortEntries(entries: NoteEntry[]): NoteEntry[] {
  const isLocated = entries.every(({ textOffset }) => textOffset !== null);
  return entries.sort(
    (first, second) =>
      (isLocated ? (first.textOffset ?? 0) - (second.textOffset ?? 0) : 0) ||
      first.topPt - second.topPt,
  );
}

/** Returns one entry per thread. `previousEntries` are an earlier result for the same page. */
export function createPageEntries(
  { pageId, pageIndex, items, annotations }: PageNotes,
  previousEntries: readonly NoteEntry[] = [],
): NoteEntry[] {
  const previousByKey = new Map(previousEntries.map((entry) => [entry.key, entry]));
  const entries = listThreads(items, listMarks(pageId, annotations, items)).map((thread) => {
    const key = getItemKey(thread.item);
    return updateEntry({ ...thread, key, pageIndex }, previousByKey.get(key));
  });
  return sortEntries(entries);
}

/** Reads the file's marks in batches of pages. `fraction` is the proportion of pages read. */
export async function readEmbeddedBatches(
  pdf: EmbeddedNoteSource,
  signal: AbortSignal | undefined,
  handleBatch: (
    annotationsByPageIndex: Map<number, EmbeddedAnnotation[]>,
    fraction: number,
  ) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < pdf.pageCount; startIndex += EMBEDDED_BATCH_PAGE_COUNT) {
    const batchPageCount = Math.min(EMBEDDED_BATCH_PAGE_COUNT, pdf.pageCount - startIndex);
    const annotations = await pdf.getEmbeddedAnnotations(startIndex, batchPageCount, {
      priority: 'thumbnail',
      signal,
    });
    throwIfAborted(signal);
    const annotationsByPageIndex = groupBy(annotations, ({ pageIndex }) => pageIndex);
    await handleBatch(annotationsByPageIndex, (startIndex + batchPageCount) / pdf.pageCount);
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

/** Completes one page's quoted texts, and sorts its entries in reading order. */
export function orderEntries(entries: readonly NoteEntry[], layout: TextLayout): NoteEntry[] {
  return sortEntries(entries.map((entry) => locateEntry(entry, layout)));
}
