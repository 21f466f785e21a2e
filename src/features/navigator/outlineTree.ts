/** Views of the flat outline as a collapsible tree. */
import type { OutlineItem } from '../../domain/pdfContent';

export interface OutlineRow {
  readonly itemIndex: number;
  readonly hasChildren: boolean;
  readonly isExpanded: boolean;
}

/** Returns the items whose ancestors are all in `expandedIndexes`. */
export function listVisibleRows(
  items: readonly OutlineItem[],
  expandedIndexes: ReadonlySet<number>,
): OutlineRow[] {
  const rows: OutlineRow[] = [];
  let collapsedDepth = Infinity;
  items.forEach(({ depth }, itemIndex) => {
    if (depth > collapsedDepth) return;
    const isExpanded = expandedIndexes.has(itemIndex);
    collapsedDepth = isExpanded ? Infinity : depth;
    rows.push({
      itemIndex,
      isExpanded,
      hasChildren: (items.at(itemIndex + 1)?.depth ?? 0) > depth,
    });
  });
  return rows;
}

export function listAncestorIndexes(items: readonly OutlineItem[], itemIndex: number): number[] {
  const ancestorIndexes: number[] = [];
  let { depth } = items[itemIndex];
  for (let index = itemIndex - 1; index >= 0 && depth > 0; index--) {
    if (items[index].depth >= depth) continue;
    ancestorIndexes.push(index);
    depth = items[index].depth;
  }
  return ancestorIndexes;
}

/**
 * Returns the index of the section that contains `position`, or null before the first section. A
 * position is a page index plus the fraction of that page above it; `startPositions` need not ascend.
 */
export function findSectionIndex(
  startPositions: readonly (number | null)[],
  position: number,
): number | null {
  let sectionIndex: number | null = null;
  let sectionStart = -Infinity;
  startPositions.forEach((start, index) => {
    if (start === null || start > position || start < sectionStart) return;
    sectionIndex = index;
    sectionStart = start;
  });
  return sectionIndex;
}
