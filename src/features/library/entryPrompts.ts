import type { Storage } from '../../storage/Storage';
import { TRASH_RETENTION_DAYS } from '../../storage/api/trash';
import { formatCount, showConfirmDialog, showError, showTextDialog, showToast } from '../../ui';
import { formatEntryNames, type LibraryEntry } from './libraryEntry';

export async function promptForNewFolder(
  { library }: Storage,
  parentId: string | null,
): Promise<void> {
  await showTextDialog({
    title: 'New folder',
    label: 'Name',
    confirmLabel: 'Create',
    onSubmit: async (name) => void (await library.createFolder(name, parentId)),
  });
}

/** Resolves to false on cancel. */
export async function promptForRename({ library }: Storage, entry: LibraryEntry): Promise<boolean> {
  const isPdf = entry.type === 'document' && entry.kind === 'pdf';
  const newName = await showTextDialog({
    title: 'Rename',
    label: 'Name',
    initialValue: isPdf ? entry.name.replace(/\.pdf$/, '') : entry.name,
    onSubmit: async (name) => void (await library.renameEntry(entry, name)),
  });
  return newName !== null;
}

async function describeDeletion(
  { library, trash }: Storage,
  entries: readonly LibraryEntry[],
): Promise<string> {
  const sentences: string[] = [];
  const folders = entries.filter((entry) => entry.type === 'folder');
  if (folders.length > 0) {
    const counts = await Promise.all(folders.map(({ id }) => library.countDescendantFiles(id)));
    const fileCount = counts.reduce((sum, count) => sum + count, entries.length - folders.length);
    sentences.push(`This deletes ${formatCount(fileCount, 'file')}, counting all subfolders.`);
  }
  const linkingDocuments = await trash.listLinkingDocuments(entries);
  if (linkingDocuments.length > 0) {
    sentences.push(
      `This includes handwritten pages used in ${formatEntryNames(linkingDocuments)}.`,
    );
  }
  sentences.push(`Deleted items stay in the trash for ${TRASH_RETENTION_DAYS} days.`);
  return sentences.join(' ');
}

/** Resolves to false on cancel. */
export async function promptForDeletion(
  storage: Storage,
  entries: readonly LibraryEntry[],
): Promise<boolean> {
  const isConfirmed = await showConfirmDialog({
    title: `Delete ${formatEntryNames(entries)}?`,
    message: await describeDeletion(storage, entries),
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await storage.trash.trashEntries(entries);
  showToast('Moved to the trash', {
    action: {
      label: 'Restore',
      onPress: () => void storage.trash.restoreEntries(entries).catch(showError),
    },
  });
  return true;
}
