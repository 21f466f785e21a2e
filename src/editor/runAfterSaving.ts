import type { Editor } from './Editor';
import { showError } from '../ui';

/** Flushes the save queue, then calls `runAction`, which may read the document from storage. */
export function runAfterSaving(editor: Editor, errorTitle: string, runAction: () => unknown): void {
  editor.model.saveQueue
    .flush()
    .then(runAction)
    .catch((error: unknown) => showError(error, errorTitle));
}
