import { observer } from 'mobx-react-lite';
import { useLayoutEffect, type ReactNode } from 'react';
import type { DocumentSession } from '../../documents/DocumentSession';
import type { Document } from '../../domain/entities';
import type { LibraryRepository } from '../../storage/api/library';
import { IconButton, showTextDialog } from '../../ui';
import { EditorBody } from '../../editor/body/EditorBody';
import { useEditor } from '../../editor/useEditor';
import { useSharedFeatures } from './useSharedFeatures';
import { useServices } from '../../services/AppServices';
import { useNotebookFeatures } from './useNotebookFeatures';
import { DocumentTopBar } from './DocumentTopBar';

export interface NotebookOptions {
  /** The page to open at, instead of the reading position. */
  readonly targetPageIndex?: number;
  /** Replaces the Back button by a close button. */
  readonly onClose?: () => void;
}

function showRenameDialog(library: LibraryRepository, { id, name }: Document): void {
  void showTextDialog({
    title: 'Rename notebook',
    label: 'Name',
    initialValue: name,
    confirmLabel: 'Rename',
    async onSubmit(newName) {
      await library.renameEntry({ type: 'document', id }, newName);
    },
  });
}

export const NotebookEditor = observer(function NotebookEditor({
  session,
  targetPageIndex,
  onClose,
}: NotebookOptions & { readonly session: DocumentSession }): ReactNode {
  const { storage } = useServices();
  const editor = useEditor(session);
  useLayoutEffect(() => {
    if (targetPageIndex !== undefined) editor.viewport.scrollToPage(targetPageIndex);
  }, [editor, targetPageIndex]);
  const notebook = session.document;
  const { name } = notebook;
  const features = [...useNotebookFeatures(editor), ...useSharedFeatures(editor)];
  const subtitle = `${editor.viewport.currentPageIndex + 1} of ${editor.model.pages.length}`;
  const titleAction = {
    label: `Rename ${name}, ${subtitle}`,
    onPress: () => showRenameDialog(storage.library, notebook),
  };
  return (
    <>
      <DocumentTopBar
        features={features}
        title={name}
        subtitle={subtitle}
        titleAction={titleAction}
        onBack={onClose && null}
      >
        {onClose && <IconButton icon="close" label="Close notebook" onPress={onClose} />}
      </DocumentTopBar>
      <EditorBody editor={editor} features={features} />
    </>
  );
});
