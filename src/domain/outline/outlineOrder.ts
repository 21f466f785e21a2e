/** Orders outline entries: by page first, then by the placements that the user's moves stored. */
import type { OutlineEntryItem } from '../items/pageItems';
import type { Destination } from '../pdfContent';

interface OrderedEntry {
  readonly destination: Destination | null;
  readonly item: OutlineEntryItem | null;
}

function appendValue<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  if (!lists.get(key)?.push(value)) lists.set(key, [value]);
}

/** Ignores the rotation, which is unknown for a page that has not been measured. */
function compareDestinations(first: Destination, second: Destination): number {
  return first.pageIndex - second.pageIndex || (first.point?.y ?? 0) - (second.point?.y ?? 0);
}

/** Keeps the order of `sourceEntries`, and puts each added entry after the section that contains it. */
export function mergeInPageOrder<Entry extends OrderedEntry>(
  sourceEntries: readonly Entry[],
  addedEntries: readonly Entry[],
): Entry[] {
  if (addedEntries.length === 0) return [...sourceEntries];
  const addedSet = new Set(addedEntries);
  const targets = [...sourceEntries, ...addedEntries]
    .flatMap((entry) => (entry.destination ? { entry, destination: entry.destination } : []))
    .sort((first, second) => compareDestinations(first.destination, second.destination));
  const addedEntriesBySection = new Map<Entry | null, Entry[]>();
  let section: Entry | null = null;
  for (const { entry } of targets) {
    if (addedSet.has(entry)) appendValue(addedEntriesBySection, section, entry);
    else section = entry;
  }
  return [null, ...sourceEntries].flatMap((entry) => [
    ...(entry ? [entry] : []),
    ...(addedEntriesBySection.get(entry) ?? []),
  ]);
}

/** An entry whose neighbour is gone stays in page order. A cycle of placements goes to the end. */
export function applyPlacements<Entry extends OrderedEntry>(entries: readonly Entry[]): Entry[] {
  const entriesById = new Map<string, Entry[]>();
  for (const entry of entries) if (entry.item) appendValue(entriesById, entry.item.id, entry);
  const neighbours = { before: new Map<Entry, Entry[]>(), after: new Map<Entry, Entry[]>() };
  const rootEntries = entries.filter((entry) => {
    const { item } = entry;
    if (!item?.placement) return true;
    // A document that is merged with its copy has each ID once per copy.
    const copyIndex = entriesById.get(item.id)?.indexOf(entry) ?? 0;
    const candidates = entriesById.get(item.placement.entryId);
    const neighbour = candidates?.at(copyIndex) ?? candidates?.at(-1);
    if (neighbour) appendValue(neighbours[item.placement.side], neighbour, entry);
    return !neighbour;
  });

  const orderedEntries = new Set<Entry>();
  const expandedEntries = new Set<Entry>();
  const stack = [...rootEntries, ...entries].reverse();
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    if (expandedEntries.has(entry)) {
      orderedEntries.add(entry);
      continue;
    }
    expandedEntries.add(entry);
    const { before, after } = neighbours;
    stack.push(...[...(before.get(entry) ?? []), entry, ...(after.get(entry) ?? [])].reverse());
  }
  return [...orderedEntries];
}
