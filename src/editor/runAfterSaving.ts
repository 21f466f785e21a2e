import type { Editor } from './Editor';
import { showError } from '../ui';

/** Runs an action that reads the document from storage, once all of its changes are there. */
export function runAfterSaving(editor: Editor, errorTitle: string, runAction: () => unknown): void {
  editor.model.saveQueue
    .flush()
    .then(runAction)
    .catch((error: unknown) => showError(error, errorTitle));
}
