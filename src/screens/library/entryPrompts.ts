import type { Folder } from '../../domain/entities';
import { getBaseName, repairName } from '../../domain/library/names';
import type { Storage } from '../../storage/api/Storage';
import { TRASH_RETENTION_DAYS } from '../../storage/api/trash';
import { formatCount, showConfirmDialog, showError, showTextDialog, showToast } from '../../ui';
import { describePlacements } from './describePlacements';
import { formatEntryNames } from '../../features/libraryEntries/formatEntry';
import { getParentId, type LibraryEntry } from '../../domain/library/libraryEntry';

/** Reports the stored name when a conflict made it differ from `requestedName`. */
async function reportNameConflict(
  { library }: Storage,
  requestedName: string,
  { name, parentId }: Pick<Folder, 'name' | 'parentId'>,
): Promise<void> {
  if (name === requestedName) return;
  const folderName = await library.getFolderName(parentId);
  showToast(`Named “${name}”, because ${folderName} already has “${requestedName}”`);
}

/** Resolves to the new folder's ID, or to null on cancel. */
export async function promptForNewFolder(
  storage: Storage,
  parentId: string | null,
): Promise<string | null> {
  let folderId: string | null = null;
  await showTextDialog({
    title: 'New folder',
    label: 'Name',
    confirmLabel: 'Create',
    async onSubmit(name) {
      const folder = await storage.library.createFolder(name, parentId);
      folderId = folder.id;
      await reportNameConflict(storage, repairName(name, 'folder'), folder);
    },
  });
  return folderId;
}

/** Resolves to false on cancel. */
export async function promptForRename(storage: Storage, entry: LibraryEntry): Promise<boolean> {
  const kind = entry.type === 'folder' ? entry.type : entry.kind;
  const newName = await showTextDialog({
    title: 'Rename',
    label: 'Name',
    initialValue: getBaseName(entry.name, kind),
    async onSubmit(typedName) {
      const name = await storage.library.renameEntry(entry, typedName);
      const parentId = getParentId(entry);
      await reportNameConflict(storage, repairName(typedName, kind), { name, parentId });
    },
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
  const restoreEntries = async (): Promise<void> =>
    showToast(describePlacements('Restored', entries, await storage.trash.restoreEntries(entries)));
  showToast('Moved to the trash', {
    action: { label: 'Restore', onPress: () => void restoreEntries().catch(showError) },
  });
  return true;
}
