import type { Editor } from '../../canvas/Editor';
import type { Storage } from '../../storage/Storage';
import { UserFacingError } from '../../ui';
import { runAfterSaving } from '../editor/runAfterSaving';
import { openNotebookBeside } from '../splitView/openNotebookBeside';

/** Opens the notebook beside or over the reader, which keeps its position. */
export function openLinkedNotebook(
  editor: Editor,
  { library }: Pick<Storage, 'library'>,
  notebookId: string,
): void {
  runAfterSaving(editor, 'Couldn’t open the notebook', async () => {
    const notebook = await library.getDocument(notebookId);
    if (notebook === null) throw new UserFacingError('It is no longer in your library.');
    editor.selection.clear();
    openNotebookBeside(notebook);
  });
}
