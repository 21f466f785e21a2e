import type { Document, Folder } from '../entities';

export type FolderEntry = Folder & { readonly type: 'folder'; readonly fileCount: number };
export type DocumentEntry = Document & { readonly type: 'document' };
/** Also usable as an `EntryRef`. */
export type LibraryEntry = FolderEntry | DocumentEntry;

export function createFolderEntry(folder: Omit<FolderEntry, 'type'>): FolderEntry {
  return { ...folder, type: 'folder' };
}

export function createDocumentEntry(document: Document): DocumentEntry {
  return { ...document, type: 'document' };
}

export function getParentId(entry: LibraryEntry): string | null {
  return entry.type === 'folder' ? entry.parentId : entry.folderId;
}
