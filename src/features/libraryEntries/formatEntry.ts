import type { Document } from '../../domain/entities';
import type { LibraryEntry } from '../../domain/library/libraryEntry';
import { formatCount, formatDate, formatSize } from '../../ui/formatting/format';

export function formatEntryKind(entry: LibraryEntry): string {
  if (entry.type === 'folder') return 'Folder';
  if (entry.kind === 'notebook') return 'Notebook';
  return entry.encrypted ? 'Protected PDF' : 'PDF';
}

/** "3 pages · 12 KB". An encrypted PDF has a `pageCount` of 0 until it is first unlocked. */
export function formatDocumentSize({ pageCount, sizeBytes }: Document): string {
  return `${pageCount > 0 ? formatCount(pageCount, 'page') : 'Locked'} · ${formatSize(sizeBytes)}`;
}

/** The captions under an entry's name. */
export function formatEntryDetails(entry: LibraryEntry): string[] {
  if (entry.type === 'folder') return [formatCount(entry.fileCount, 'file')];
  return [formatDocumentSize(entry), formatDate(entry.modifiedAt)];
}

/** “Name” for one entry, "3 items" for several. */
export function formatEntryNames(entries: readonly { name: string }[]): string {
  return entries.length === 1 ? `“${entries[0].name}”` : formatCount(entries.length, 'item');
}
