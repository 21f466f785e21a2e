import type { LibraryEntry } from '../../domain/library/libraryEntry';
import { formatCount, formatDate, formatSize } from '../../ui/formatting/format';

export function formatEntryKind(entry: LibraryEntry): string {
  if (entry.type === 'folder') return 'Folder';
  if (entry.kind === 'notebook') return 'Notebook';
  return entry.encrypted ? 'Protected PDF' : 'PDF';
}

/** The captions under an entry's name. */
export function formatEntryDetails(entry: LibraryEntry): string[] {
  if (entry.type === 'folder') return [formatCount(entry.fileCount, 'file')];
  const pages = entry.pageCount > 0 ? formatCount(entry.pageCount, 'page') : 'Locked';
  return [`${pages} · ${formatSize(entry.sizeBytes)}`, formatDate(entry.modifiedAt)];
}

/** “Name” for one entry, "3 items" for several. */
export function formatEntryNames(entries: readonly { name: string }[]): string {
  return entries.length === 1 ? `“${entries[0].name}”` : formatCount(entries.length, 'item');
}
