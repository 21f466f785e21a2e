import type { CosDict } from '../objects/model';
import type { SourceFile } from '../objects/sourceFile';
import { createTargetPageFinder } from './destinations';
import type { Outline } from './outline';

/** A list with more descending pairs has an order of its own, as an alphabetical index does. */
const MAX_DESCENDING_FRACTION = 0.25;

interface PagePosition {
  readonly oldIndex: number;
  readonly newIndex: number;
}

function mapPagePositions(
  file: SourceFile,
  pages: Iterable<CosDict>,
): Map<CosDict | null, PagePosition> {
  const newIndexes = new Map(Array.from(pages, (page, index) => [page, index]));
  return new Map(
    file.pages.flatMap((page, oldIndex) => {
      const newIndex = newIndexes.get(page);
      return newIndex === undefined ? [] : [[page, { oldIndex, newIndex }] as const];
    }),
  );
}

function countDescents(positions: readonly PagePosition[], key: keyof PagePosition): number {
  return positions.filter((position, index) => position[key] < positions[index - 1]?.[key]).length;
}

/** Whether `pages` has the pages that it keeps of `file` in another order. */
export function isReordered(file: SourceFile, pages: Iterable<CosDict>): boolean {
  return countDescents([...mapPagePositions(file, pages).values()], 'newIndex') > 0;
}

/** An item without a position stays after its previous sibling. */
function sortSiblings(
  items: readonly CosDict[],
  positions: ReadonlyMap<CosDict, PagePosition>,
): readonly CosDict[] {
  let position: PagePosition = { oldIndex: -1, newIndex: -1 };
  const entries = items.map((item) => ({ item, ...(position = positions.get(item) ?? position) }));
  if (countDescents(entries, 'oldIndex') > MAX_DESCENDING_FRACTION * items.length) return items;
  return entries.sort((first, second) => first.newIndex - second.newIndex).map(({ item }) => item);
}

/** Puts each item's children in the order of `pages`. A heading sorts as its first child. */
export function sortOutline(outline: Outline, file: SourceFile, pages: Iterable<CosDict>): Outline {
  const pagePositions = mapPagePositions(file, pages);
  const findTargetPage = createTargetPageFinder(file);
  const childLists = new Map<CosDict | null, CosDict[]>();
  const positions = new Map<CosDict, PagePosition>();
  for (const [item, parent] of outline) {
    if (!childLists.get(parent)?.push(item)) childLists.set(parent, [item]);
    const position = pagePositions.get(findTargetPage(item));
    if (position) positions.set(item, position);
  }
  // Reversed, each list precedes the list that contains its parent.
  const sortedLists = [...childLists].reverse().map(([parent, children]) => {
    const sortedChildren = sortSiblings(children, positions);
    const [firstPosition] = sortedChildren.flatMap((child) => positions.get(child) ?? []);
    if (parent && firstPosition && !positions.has(parent)) positions.set(parent, firstPosition);
    return sortedChildren.map((child) => [child, parent] as const);
  });
  return new Map(sortedLists.reverse().flat());
}
