import PQueue from 'p-queue';
import type { Editor } from '../../editor/Editor';
import type { Unsubscribe } from '../../domain/task';
import type { Storage } from '../../storage/api/Storage';
import { showToast, UserFacingError } from '../../ui';
import { runAfterSaving } from '../../editor/runAfterSaving';
import { listMarkerChanges, reconcileMarkerNotebook } from './markerNotebooks';
import type { Document } from '../../domain/entities';

/** Calls `onOpenNotebook` once the editor's changes are saved. */
export function openLinkedNotebook(
  editor: Editor,
  { library }: Pick<Storage, 'library'>,
  notebookId: string,
  onOpenNotebook: (notebook: Document) => void,
): void {
  runAfterSaving(editor, 'Couldn’t open the notebook', async () => {
    const notebook = await library.getDocument(notebookId);
    if (notebook === null) throw new UserFacingError('It is no longer in your library.');
    editor.selection.clear();
    onOpenNotebook(notebook);
  });
}

/** Removes an empty notebook together with its marker, also on undo, and restores it on redo. */
export function startMarkerTracking({ model, reportError }: Editor, storage: Storage): Unsubscribe {
  const queue = new PQueue({ concurrency: 1 });
  return model.subscribe((change) => {
    const { added, removed } = listMarkerChanges(change);
    for (const marker of [...added, ...removed]) {
      const updateNotebook = async (): Promise<void> => {
        await model.saveQueue.flush();
        if ((await reconcileMarkerNotebook(storage, marker)) && removed.includes(marker))
          showToast('Marker removed. Its notebook is still in your library.');
      };
      queue.add(updateNotebook).catch(reportError);
    }
  });
}
