/** Places the comments of a returned copy, the old version, on the document, the new one. */
import type { PageSpace } from '../geometry/pageGeometry';
import { hasReplies } from '../comments/threads';
import { getItemBounds, isAnnotation } from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import { mapConcurrently } from '../mapConcurrently';
import type { Alignment } from './alignment/alignVersions';
import { NO_INDEX } from './alignment/IndexMap';
import {
  createAnchoringContext,
  type AnchoringContext,
  type Placement,
  type Relocation,
} from './anchoring/AnchoringContext';
import { relocateItems } from './anchoring/relocateItems';
import { ItemDistributor } from './ItemDistributor';

export interface CommentRequest {
  /** By page of the copy. The items of one page share a `pageId`. */
  readonly placements: readonly Placement[];
  /** By page of the document's file. */
  readonly spaces: readonly (PageSpace | null)[];
}

/** Returns the page that has the text of `oldPageIndex`, or else that of the nearest page before it. */
function findNearestPage(
  { successorIndexes }: Alignment,
  oldPageIndex: number,
): number | undefined {
  const indexes = Array.from(successorIndexes);
  const isPage = (pageIndex: number): boolean => pageIndex !== NO_INDEX;
  return indexes.slice(0, oldPageIndex + 1).findLast(isPage) ?? indexes.find(isPage);
}

/** Keeps a comment's text as a note beside the nearest page, and drops a mark without text. */
function detachComments(
  relocation: Relocation,
  pageIndex: number,
  pageItems: readonly PageItem[],
): Relocation[] {
  const { oldItems, missingText } = relocation;
  return oldItems
    .filter((item) => isAnnotation(item) && (item.noteText || hasReplies(pageItems, item.id)))
    .map((item) => ({
      oldItems: [item],
      placements: [],
      missingText: {
        quotedText: missingText?.quotedText ?? '',
        position: { pageIndex, rect: getItemBounds(item) },
      },
    }));
}

/** Omits the comments that have no position. */
export async function relocateComments(
  alignment: Alignment,
  { placements, spaces }: CommentRequest,
  readPage: AnchoringContext['loadPage'],
): Promise<Placement[]> {
  const context = createAnchoringContext(alignment, readPage, {
    new: spaces.map((space) => space ?? undefined),
  });
  const indexesById = new Map(
    placements.map(({ pageIndex, items }) => [items[0].pageId, pageIndex]),
  );
  const distributor = new ItemDistributor(context, indexesById, true);
  distributor.addReplies(placements.flatMap(({ items }) => items));
  const relocations = await mapConcurrently(placements, async ({ pageIndex, items }) => {
    const nearestIndex = findNearestPage(alignment, pageIndex);
    const marks = items.filter(({ kind }) => kind !== 'reply');
    return (await relocateItems(context, pageIndex, marks)).flatMap((relocation) => {
      if (relocation.placements.length > 0 || relocation.missingText?.position) return relocation;
      return nearestIndex === undefined ? [] : detachComments(relocation, nearestIndex, items);
    });
  });
  for (const relocation of relocations.flat()) await distributor.addRelocation(relocation);
  return Array.from(distributor.newPageItems, ([pageIndex, items]) => ({
    pageIndex,
    items: [...items.values()],
  }));
}
