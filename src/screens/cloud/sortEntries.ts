import type { CloudEntry } from '../../cloud/CloudDrive';
import { getSortKey } from '../../domain/library/names';

function getEntryKey({ kind, name }: CloudEntry): string {
  return kind === 'folder' ? `0${getSortKey(name, 'folder')}` : `1${getSortKey(name, 'pdf')}`;
}

/** Folders first, then in the library's order by name. */
export function sortEntries(entries: readonly CloudEntry[]): CloudEntry[] {
  return entries
    .map((entry) => ({ entry, key: getEntryKey(entry) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ entry }) => entry);
}
