import { encodeText } from '../objects/byteStrings';
import { CosString, createDict, type CosDict, type CosValue } from '../objects/model';
import type { PlanSource } from './planSource';

/** Maps each item to its parent, or to null at the top level. It follows its parent and earlier siblings. */
export type Outline = ReadonlyMap<CosDict, CosDict | null>;

export function readOutline(catalog: CosDict): Outline {
  const root = catalog.getDict('Outlines');
  const outline = new Map<CosDict, CosDict | null>();
  const pending: [CosDict | null, CosDict | null][] = [[root?.getDict('First') ?? null, null]];
  for (let next = pending.pop(); next; next = pending.pop()) {
    const [item, parent] = next;
    if (!item || item === root || outline.has(item)) continue;
    outline.set(item, parent);
    pending.push([item.getDict('Next'), parent], [item.getDict('First'), item]);
  }
  return outline;
}

/**
 * Removes `danglingItems`, and each heading without a target whose descendants are all removed.
 * The children of a removed item move up to its parent.
 */
export function pruneOutline(outline: Outline, danglingItems: ReadonlySet<CosDict>): Outline {
  const parents = new Set(outline.values());
  const keptAncestors = new Set<CosDict | null>();
  for (const [item, parent] of [...outline].reverse()) {
    const isHeading = parents.has(item) && !item.get('A') && !item.get('Dest');
    item.isRemoved = danglingItems.has(item) || (isHeading && !keptAncestors.has(item));
    if (!item.isRemoved || keptAncestors.has(item)) keptAncestors.add(parent);
  }
  const keptParents = new Map<CosDict, CosDict | null>();
  for (const [item, parent] of outline) {
    keptParents.set(item, parent?.isRemoved ? (keptParents.get(parent) ?? null) : parent);
  }
  return new Map([...keptParents].filter(([item]) => !item.isRemoved));
}

/** Puts `outline` under a closed item that leads to the first kept page of `source`. */
export function nestOutline(outline: Outline, title: string, source: PlanSource): Outline {
  const [page] = source.keptPages;
  const root = createDict({
    Title: new CosString(encodeText(title)),
    Dest: [page.toReference(), '/Fit'],
  });
  return new Map([
    [root, null],
    ...Array.from(outline, ([item, parent]) => [item, parent ?? root] as const),
  ]);
}

/** Links the items of `outlines` under one root. Returns null when there are none. */
export function buildOutline(outlines: readonly Outline[]): CosValue {
  const root = createDict({ Type: '/Outlines' });
  const links = outlines.flatMap((outline) =>
    [...outline].map(([item, parent]) => ({ item, parent: parent ?? root })),
  );
  for (const { item, parent } of links) {
    const previous = parent.getDict('Last');
    item.deleteKeys('First', 'Last', 'Next');
    item.set('Parent', parent.toReference());
    item.set('Prev', previous && previous.toReference());
    if (previous) previous.set('Next', item.toReference());
    else parent.set('First', item.toReference());
    parent.set('Last', item.toReference());
  }
  // /Count is the number of visible descendants, negated for a closed item.
  const counts = new Map<CosDict, number>();
  for (const { item, parent } of links.reverse()) {
    const count = counts.get(item) ?? 0;
    const isOpen = (item.getNumber('Count') ?? 0) > 0;
    item.set('Count', count === 0 ? null : String(isOpen ? count : -count));
    counts.set(parent, (counts.get(parent) ?? 0) + 1 + (isOpen ? count : 0));
  }
  root.set('Count', String(counts.get(root) ?? 0));
  return links.length > 0 ? root.toReference() : null;
}
