/**
 * Identifies each of a PDF's own outline entries by a page and a rank on that page. Page plans
 * prune, sort and concatenate outlines, but change neither for an entry with a destination, and
 * neither reveals a title.
 */
import type { OutlineEntryItem } from '../items/pageItems';
import type { OutlineItem } from '../pdfContent';

export interface SourceRanking {
  /** By source index: the page on which a new edit of the entry is stored. */
  readonly pageIndexes: readonly number[];
  /** Returns the source indexes of a page's entries, by rank. */
  listPageEntries(pageIndex: number): readonly number[];
}

/** Entries are ranked by kind first, so that a less stable kind cannot shift a more stable one. */
const ENTRY_KIND = { target: 0, heading: 1, unattached: 2 };

/**
 * An entry with a destination belongs to that page. A heading without one belongs to the pages of
 * all its descendants, and any other entry to the page of the destination before it.
 */
export function rankSourceEntries(source: readonly OutlineItem[]): SourceRanking {
  const kinds: number[] = [];
  const pageIndexes: number[] = [];
  const indexesByPage = new Map<number, Set<number>>();
  const addEntry = (index: number, pageIndex: number, kind: number): void => {
    kinds[index] ??= kind;
    pageIndexes[index] ??= pageIndex;
    indexesByPage.set(pageIndex, (indexesByPage.get(pageIndex) ?? new Set<number>()).add(index));
  };
  const ancestorIndexes: number[] = [];
  source.forEach(({ depth, destination }, index) => {
    ancestorIndexes.splice(depth, Infinity, index);
    if (!destination) return;
    addEntry(index, destination.pageIndex, ENTRY_KIND.target);
    for (const ancestorIndex of ancestorIndexes) {
      if (!source[ancestorIndex].destination)
        addEntry(ancestorIndex, destination.pageIndex, ENTRY_KIND.heading);
    }
  });
  let previousPageIndex = 0;
  source.forEach(({ destination }, index) => {
    previousPageIndex = destination?.pageIndex ?? previousPageIndex;
    if (!(index in kinds)) addEntry(index, previousPageIndex, ENTRY_KIND.unattached);
  });

  const compareEntries = (first: number, second: number): number =>
    kinds[first] - kinds[second] ||
    Number(source[first].title > source[second].title) -
      Number(source[first].title < source[second].title) ||
    first - second;
  const rankedIndexesByPage = new Map(
    Array.from(indexesByPage, ([pageIndex, indexes]) => [
      pageIndex,
      [...indexes].sort(compareEntries),
    ]),
  );
  return { pageIndexes, listPageEntries: (pageIndex) => rankedIndexesByPage.get(pageIndex) ?? [] };
}

/** Returns the source indexes that `item` may edit, best first. A stored title overrides the rank. */
export function listEditedEntries(
  source: readonly OutlineItem[],
  pageEntries: readonly number[],
  { sourceRank, quotedText }: OutlineEntryItem,
): number[] {
  if (sourceRank === null) return [];
  const rankedIndexes = pageEntries.slice(sourceRank, sourceRank + 1);
  if (quotedText === null) return rankedIndexes;
  // These belong to the first page, which changes when paper is added before it.
  const leadingCount = source.findIndex(({ destination }) => destination);
  const leadingIndexes = source.slice(0, leadingCount < 0 ? undefined : leadingCount).keys();
  return [...rankedIndexes, ...pageEntries, ...leadingIndexes].filter(
    (index) => source[index].title === quotedText,
  );
}
