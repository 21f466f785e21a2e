import { getRectCenter } from '../../domain/geometry/geometry';
import { transformRect } from '../../domain/geometry/matrix';
import { getPageToDisplayMatrix } from '../../domain/geometry/pageGeometry';
import type { Annotation, PageItem, TextBox } from '../../domain/items/pageItems';
import type { EmbeddedAnnotation } from '../../domain/pdfContent';
import { foldText } from '../../domain/text/foldText';
import { findGlyphOffset } from '../../domain/text/textGeometry';
import type { TextLayout } from '../../domain/text/textLayout';
import { findNoteMatches, removeHyphens } from '../../domain/text/textSearch';
import { getQuotedText } from '../../domain/text/textSelection';
import { isTextMarkupType, type MarkType } from '../../editor/annotationTypes';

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

type ListedItem = Annotation | TextBox;

export function isListedItem(item: PageItem): item is ListedItem {
  return item.kind === 'annotation' || item.kind === 'textBox';
}

export function getItemKey({ pageId, id }: ListedItem): string {
  return `${pageId}/${id}`;
}

export function createItemEntry(item: ListedItem, pageIndex: number): NoteEntry {
  const quotedText = 'quotedText' in item ? item.quotedText : null;
  const fields = { key: getItemKey(item), pageIndex, color: item.color, quotedText, author: null };
  if (item.kind === 'textBox') {
    return createEntry({
      ...fields,
      type: 'freeText',
      rects: [item.rect],
      noteText: item.text,
      annotation: null,
    });
  }
  const { type, rects, noteText } = item;
  return createEntry({ ...fields, type, rects, noteText, annotation: item });
}

export function createEmbeddedEntry(embedded: EmbeddedAnnotation, index: number): NoteEntry {
  return createEntry({ ...embedded, key: `${embedded.pageIndex}/${index}`, annotation: null });
}

/** The quoted text of an encrypted PDF is never stored, and PDFium quotes only what it decodes. */
export function lacksQuotedText({ type, quotedText }: NoteEntry): boolean {
  return isTextMarkupType(type) && quotedText === null;
}

export function locateEntry(entry: NoteEntry, layout: TextLayout): NoteEntry {
  if (entry.textOffset !== null) return entry;
  const quoted = lacksQuotedText(entry)
    ? createEntry({ ...entry, quotedText: getQuotedText(layout, entry.rects) })
    : entry;
  return { ...quoted, textOffset: findGlyphOffset(layout, getRectCenter(entry.rects[0])) ?? 0 };
}

/** Sorts one page's located entries by text offset, which follows columns. */
export function sortEntries(entries: NoteEntry[]): NoteEntry[] {
  return entries.sort(
    (first, second) =>
      (first.textOffset ?? 0) - (second.textOffset ?? 0) || first.topPt - second.topPt,
  );
}
