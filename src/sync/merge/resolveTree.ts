/** Repairs a merged tree. The result depends on no order, so every device shows the same one. */
import { getNameKey, resolveNameConflict } from '../../domain/library/names';
import { visitInTimeSlices } from '../../domain/timeSlices';
import type { TreeEntry } from './entryValues';

/** Returns the folder of each cycle that moves to the root. */
function findCycleBreaks(foldersById: ReadonlyMap<string | null, TreeEntry>): Set<string> {
  const breakIds = new Set<string>();
  const visitedIds = new Set<string>();
  for (const start of foldersById.values()) {
    const path: string[] = [];
    let folder: TreeEntry | undefined = start;
    for (; folder && !visitedIds.has(folder.id); folder = foldersById.get(folder.parentId)) {
      visitedIds.add(folder.id);
      path.push(folder.id);
    }
    const cycleIndex = folder ? path.indexOf(folder.id) : -1;
    if (cycleIndex >= 0) breakIds.add(path.slice(cycleIndex).sort()[0]);
  }
  return breakIds;
}

/** An entry outside the trash whose folder is in it, or is missing, moves to the root. */
function attachEntry(entry: TreeEntry, parent: TreeEntry | undefined): TreeEntry {
  const parentRootId = parent?.trashRootId ?? null;
  const parentId = parent?.id ?? null;
  if (!entry.trash)
    return { ...entry, parentId: parentRootId ? null : parentId, trashRootId: null };
  const isRoot = entry.trash.isRoot || parentRootId === null;
  const trashRootId = isRoot ? entry.id : parentRootId;
  return { ...entry, parentId, trash: { ...entry.trash, isRoot }, trashRootId };
}

/** Of the siblings with one name, the lowest ID keeps it. */
async function resolveNames(entries: TreeEntry[]): Promise<void> {
  const indexesBySiblingKey = new Map<string, number[]>();
  const namesByParentId = new Map<string | null, string[]>();
  await visitInTimeSlices(entries.keys(), (index) => {
    const { trash, parentId, name } = entries[index];
    if (trash) return;
    const siblingKey = `${parentId}/${getNameKey(name)}`;
    indexesBySiblingKey.set(siblingKey, [...(indexesBySiblingKey.get(siblingKey) ?? []), index]);
    if (!namesByParentId.has(parentId)) namesByParentId.set(parentId, []);
    namesByParentId.get(parentId)!.push(name);
  });
  const compareIds = (first: number, second: number): number =>
    entries[first].id < entries[second].id ? -1 : 1;
  const renamedIndexes = [...indexesBySiblingKey.values()].flatMap((indexes) =>
    indexes.sort(compareIds).slice(1),
  );
  await visitInTimeSlices(renamedIndexes.sort(compareIds), (index) => {
    const entry = entries[index];
    const siblingNames = namesByParentId.get(entry.parentId)!;
    const name = resolveNameConflict(entry.name, entry.kind, siblingNames);
    siblingNames.push(name);
    entries[index] = { ...entry, name };
  });
}

/** Returns `entries`, in order, as a valid library: no cycle, one name per sibling and whole trash entries. */
export async function resolveTree(entries: readonly TreeEntry[]): Promise<TreeEntry[]> {
  const foldersById = new Map<string | null, TreeEntry>(
    entries.filter(({ kind }) => kind === 'folder').map((folder) => [folder.id, folder]),
  );
  const breakIds = findCycleBreaks(foldersById);
  const resolvedById = new Map<string, TreeEntry>();
  function resolveEntry(entry: TreeEntry): TreeEntry {
    const parent = breakIds.has(entry.id) ? undefined : foldersById.get(entry.parentId);
    const resolved =
      resolvedById.get(entry.id) ?? attachEntry(entry, parent && resolveEntry(parent));
    resolvedById.set(entry.id, resolved);
    return resolved;
  }
  const result: TreeEntry[] = [];
  await visitInTimeSlices(entries, (entry) => result.push(resolveEntry(entry)));
  await resolveNames(result);
  return result;
}
