/**
 * Edits of an outline as a flat list. An entry moves with its descendants. A function returns null
 * where its edit does not apply.
 */
import { MAX_OUTLINE_DEPTH } from '../limits';

interface Entry {
  readonly depth: number;
}

export type OutlineEdit = <Item extends Entry>(
  entries: readonly Item[],
  index: number,
) => Item[] | null;

/** Returns the index after the last descendant. */
function findSubtreeEnd(entries: readonly Entry[], index: number): number {
  let endIndex = index + 1;
  while (endIndex < entries.length && entries[endIndex].depth > entries[index].depth) endIndex++;
  return endIndex;
}

/** Returns the nearest preceding entry whose depth is at most `maxDepth`, or -1. */
function findPrecedingEntry(entries: readonly Entry[], index: number, maxDepth: number): number {
  let precedingIndex = index - 1;
  while (precedingIndex >= 0 && entries[precedingIndex].depth > maxDepth) precedingIndex--;
  return precedingIndex;
}

function findPreviousSibling(entries: readonly Entry[], index: number): number | null {
  const { depth } = entries[index];
  const precedingIndex = findPrecedingEntry(entries, index, depth);
  return precedingIndex >= 0 && entries[precedingIndex].depth === depth ? precedingIndex : null;
}

/** `targetIndex` is an index into `entries`, outside the subtree or at either end of it. */
function moveSubtree<Item extends Entry>(
  entries: readonly Item[],
  index: number,
  targetIndex: number,
  depthOffset: number,
): Item[] {
  const endIndex = findSubtreeEnd(entries, index);
  const subtree = entries
    .slice(index, endIndex)
    .map((entry) => ({ ...entry, depth: entry.depth + depthOffset }));
  const others = deleteEntry(entries, index);
  const splitIndex = targetIndex > index ? targetIndex - subtree.length : targetIndex;
  return [...others.slice(0, splitIndex), ...subtree, ...others.slice(splitIndex)];
}

/** The entry takes a depth at which no existing entry becomes its child. */
export function insertEntry<Item extends Entry>(
  entries: readonly Item[],
  index: number,
  entry: Item,
): Item[] {
  const depth = Math.max(entries[index - 1]?.depth ?? 0, entries[index]?.depth ?? 0);
  return [...entries.slice(0, index), { ...entry, depth }, ...entries.slice(index)];
}

export function deleteEntry<Item extends Entry>(entries: readonly Item[], index: number): Item[] {
  return [...entries.slice(0, index), ...entries.slice(findSubtreeEnd(entries, index))];
}

/** A first child leaves its parent and precedes it. */
export const moveEntryUp: OutlineEdit = (entries, index) => {
  if (index === 0) return null;
  const siblingIndex = findPreviousSibling(entries, index);
  return moveSubtree(entries, index, siblingIndex ?? index - 1, siblingIndex === null ? -1 : 0);
};

/** A last child leaves its parent and follows it. */
export const moveEntryDown: OutlineEdit = (entries, index) => {
  const endIndex = findSubtreeEnd(entries, index);
  return entries[endIndex]?.depth === entries[index].depth
    ? moveSubtree(entries, index, findSubtreeEnd(entries, endIndex), 0)
    : outdentEntry(entries, index);
};

/** Makes the entry the last child of its previous sibling. */
export const indentEntry: OutlineEdit = (entries, index) => {
  const subtree = entries.slice(index, findSubtreeEnd(entries, index));
  const isTooDeep = subtree.some(({ depth }) => depth + 1 >= MAX_OUTLINE_DEPTH);
  if (isTooDeep || findPreviousSibling(entries, index) === null) return null;
  return moveSubtree(entries, index, index, 1);
};

/** Makes the entry the next sibling of its parent. */
export const outdentEntry: OutlineEdit = (entries, index) => {
  const parentIndex = findPrecedingEntry(entries, index, entries[index].depth - 1);
  if (parentIndex < 0) return null;
  return moveSubtree(entries, index, findSubtreeEnd(entries, parentIndex), -1);
};
