/** Relates items to the comments of the file. Two devices derive the same ID for the same comment. */
import { filterItems } from '../items/itemOperations';
import type { EmbeddedEdit, PageItem } from '../items/pageItems';

export const EMBEDDED_ID_PREFIX = 'embedded-';

const EMBEDDED_ID = new RegExp(`^${EMBEDDED_ID_PREFIX}(\\d+)$`);

export function getEmbeddedId(rank: number): string {
  return EMBEDDED_ID_PREFIX + rank;
}

/** Returns null for the ID of an item of the user's. */
export function parseEmbeddedId(id: string): number | null {
  const digits = EMBEDDED_ID.exec(id)?.[1];
  return digits === undefined ? null : Number(digits);
}

/** Returns the rank of the comment that `item` edits or answers, if any. */
export function findTargetRank(item: PageItem): number | null {
  if (item.kind === 'embeddedEdit') return item.rank;
  return item.kind === 'reply' ? parseEmbeddedId(item.parentId) : null;
}

/** `item` must have a target rank. */
export function setTargetRank(item: PageItem, rank: number): PageItem {
  const id = getEmbeddedId(rank);
  if (item.kind === 'reply') return { ...item, parentId: id };
  return item.kind === 'embeddedEdit' ? { ...item, id, rank } : item;
}

/** Returns one page's `items` for a file from which the comments with `removedRanks` are gone. */
export function removeEmbeddedRanks(
  items: readonly PageItem[],
  removedRanks: readonly number[],
): PageItem[] {
  return items.flatMap((item) => {
    const rank = findTargetRank(item);
    if (rank === null) return item;
    if (removedRanks.includes(rank)) return [];
    const shift = removedRanks.filter((other) => other < rank).length;
    return shift === 0 ? item : setTargetRank(item, rank - shift);
  });
}

/** Whether the annotation's own appearance no longer shows it. */
export function isRestyled({
  markType,
  color,
  noteText,
  erasedStrokeIndexes,
}: EmbeddedEdit): boolean {
  const hasNewText = markType === 'freeText' && noteText !== null;
  return color !== null || erasedStrokeIndexes.length > 0 || hasNewText;
}

/** Whether the file still holds a comment or a text that the user has removed. */
export function replacesContent({ isDeleted, noteText }: EmbeddedEdit): boolean {
  return isDeleted || noteText !== null;
}

/** Whether PDFium must leave the annotation out of the page. */
export function isHiddenInFile(edit: EmbeddedEdit): boolean {
  return edit.isDeleted || edit.isMoved || isRestyled(edit);
}

/** `items` are those of one page. Ascending. */
export function listHiddenRanks(items: readonly PageItem[]): number[] {
  return filterItems(items, 'embeddedEdit')
    .filter(isHiddenInFile)
    .map(({ rank }) => rank)
    .sort((first, second) => first - second);
}
