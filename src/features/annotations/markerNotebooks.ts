import type { ChangeSet } from '../../domain/changes/changeSet';
import { filterItems } from '../../domain/items/itemOperations';
import type { HandwrittenInsertAnnotation } from '../../domain/items/pageItems';
import type { Storage } from '../../storage/api/Storage';

type NotebookStorage = Pick<Storage, 'library' | 'trash' | 'items' | 'clips'>;

/** Omits a marker that `change` only updates. */
export function listMarkerChanges(
  change: ChangeSet,
): Record<'added' | 'removed', HandwrittenInsertAnnotation[]> {
  const added = filterItems(change.added, 'handwrittenInsert');
  const removed = filterItems(change.removed, 'handwrittenInsert');
  return {
    added: added.filter((marker) => !removed.some(({ id }) => id === marker.id)),
    removed: removed.filter((marker) => !added.some(({ id }) => id === marker.id)),
  };
}

/**
 * Moves an empty notebook that `marker` created to the trash once no stored marker links to it,
 * and restores it when one does again. Returns true when the notebook is then in the library.
 */
export async function reconcileMarkerNotebook(
  { library, trash, items, clips }: NotebookStorage,
  { linkedNotebookId: id, hasCreatedNotebook }: HandwrittenInsertAnnotation,
): Promise<boolean> {
  const notebook = await library.getDocument(id);
  const isDisposable =
    hasCreatedNotebook &&
    notebook?.pageCount === 1 &&
    (await clips.listClips(id)).length === 0 &&
    (await items.listDocumentItems(id)).length === 0;
  if (!isDisposable) return notebook?.deletedAt === null;
  const entries = [{ type: 'document', id }] as const;
  const isLinked = (await trash.listLinkingDocuments(entries)).length > 0;
  await (isLinked ? trash.restoreEntries(entries) : trash.trashEntries(entries));
  return isLinked;
}
