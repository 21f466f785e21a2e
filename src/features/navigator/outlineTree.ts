/** Views of the flat outline as a collapsible tree. */
import type { OutlineEntry } from '../../domain/outline/EditedOutline';
import type { OutlineItem } from '../../domain/pdfContent';

export interface OutlineRow<Entry = OutlineEntry> {
  readonly entry: Entry;
  readonly entryIndex: number;
  readonly hasChildren: boolean;
  readonly isExpanded: boolean;
}

/** Returns the entries whose ancestors are all expanded. */
export function listVisibleRows<Entry extends OutlineItem>(
  entries: readonly Entry[],
  isEntryExpanded: (entry: Entry) => boolean,
): OutlineRow<Entry>[] {
  const rows: OutlineRow<Entry>[] = [];
  let collapsedDepth = Infinity;
  entries.forEach((entry, entryIndex) => {
    if (entry.depth > collapsedDepth) return;
    const hasChildren = (entries.at(entryIndex + 1)?.depth ?? 0) > entry.depth;
    const isExpanded = hasChildren && isEntryExpanded(entry);
    collapsedDepth = isExpanded ? Infinity : entry.depth;
    rows.push({ entry, entryIndex, hasChildren, isExpanded });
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
