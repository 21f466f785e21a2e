/**
 * Order keys alone define the order of a document's pages. `base_index` and `page_index_offsets`
 * are derived from them, so that the index of a page takes one lookup instead of a count.
 */
import { generateNKeysBetween } from 'fractional-indexing';
import { findLongestAscendingSubsequence } from '../../domain/ascendingSubsequence';
import { sql } from '../database/sql';

export interface PagePosition {
  readonly orderKey: string;
  readonly baseIndex: number;
}

type IndexOffset = readonly [orderKey: string, indexOffset: number];

/** Sorts the rows of `pages` within one document. */
export const PAGE_ORDER = sql`pages.order_key`;

/** The index of the current row of `pages`. No database index covers it. */
export const PAGE_INDEX = sql`(pages.base_index + coalesce((
  SELECT index_offset FROM page_index_offsets AS offsets
  WHERE offsets.document_id = pages.document_id AND offsets.order_key <= pages.order_key
  ORDER BY offsets.order_key DESC LIMIT 1), 0))`;

/**
 * `oldPositions` lists the pages from `startIndex` on in their new order, with undefined for a new
 * page. The result keeps the position of as many of them as possible.
 */
export function assignPositions(
  oldPositions: readonly (PagePosition | undefined)[],
  startIndex: number,
  precedingPosition: PagePosition | undefined,
): {
  positions: PagePosition[];
  indexOffsets: IndexOffset[];
} {
  const keptKeys = findLongestAscendingSubsequence(
    oldPositions.flatMap((position) => position?.orderKey ?? []),
  );
  const positions: PagePosition[] = [];
  const indexOffsets: IndexOffset[] = [];
  let indexOffset = precedingPosition ? startIndex - 1 - precedingPosition.baseIndex : 0;

  function generatePositions(endIndex: number, nextKey: string | null): void {
    if (endIndex === positions.length) return;
    const previousKey = (positions.at(-1) ?? precedingPosition)?.orderKey ?? null;
    for (const orderKey of generateNKeysBetween(
      previousKey,
      nextKey,
      endIndex - positions.length,
    )) {
      positions.push({ orderKey, baseIndex: startIndex + positions.length - indexOffset });
    }
  }

  oldPositions.forEach((position, index) => {
    if (!position || !keptKeys.has(position.orderKey)) return;
    generatePositions(index, position.orderKey);
    positions.push(position);
    if (position.baseIndex + indexOffset === startIndex + index) return;
    indexOffset = startIndex + index - position.baseIndex;
    indexOffsets.push([position.orderKey, indexOffset]);
  });
  generatePositions(oldPositions.length, null);
  return { positions, indexOffsets };
}
