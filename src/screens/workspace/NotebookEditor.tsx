import { observer } from 'mobx-react-lite';
import { useLayoutEffect, type ReactNode } from 'react';
import type { DocumentSession } from '../../documents/DocumentSession';
import type { Document } from '../../domain/entities';
import type { LibraryRepository } from '../../storage/api/library';
import { describeError, IconButton, MenuButton, showTextDialog, TopBar } from '../../ui';
import { EditorBody } from '../../editor/EditorBody';
import { FeatureSlot } from '../../editor/FeatureSlot';
import { useEditor } from '../../editor/useEditor';
import { usePane } from '../../editor/usePane';
import { useSharedFeatures } from './useSharedFeatures';
import { useServices } from '../../services/AppServices';
import { useNotebookActions } from './useNotebookActions';

export interface NotebookOptions {
  /** The page to open at, instead of the reading position. */
  readonly targetPageIndex?: number;
  /** Replaces the Back button by a close button. */
  readonly onClose?: () => void;
}

function showRenameDialog(library: LibraryRepository, { id, name }: Document): void {
  const submitName = (newName: string): Promise<string | null> =>
    library.renameEntry({ type: 'document', id }, newName).then(() => null, describeError);
  void showTextDialog({
    title: 'Rename notebook',
    label: 'Name',
    initialValue: name,
    confirmLabel: 'Rename',
    onSubmit: submitName,
  });
}

export const NotebookEditor = observer(function NotebookEditor({
  session,
  targetPageIndex,
  onClose,
}: NotebookOptions & { readonly session: DocumentSession }): ReactNode {
  const { storage } = useServices();
  const { isWide } = usePane();
  const editor = useEditor(session);
  useLayoutEffect(() => {
    if (targetPageIndex !== undefined) editor.viewport.scrollToPage(targetPageIndex);
  }, [editor, targetPageIndex]);
  const notebook = session.document;
  const { name } = notebook;
  const sharedFeatures = useSharedFeatures(editor, notebook);
  const features = [useNotebookActions(editor, notebook, !isWide), ...sharedFeatures];
  const subtitle = `${editor.viewport.currentPageIndex + 1} of ${editor.model.pages.length}`;
  const titleAction = {
    label: `Rename ${name}, ${subtitle}`,
    onPress: () => showRenameDialog(storage.library, notebook),
  };
  return (
    <>
      <TopBar title={name} subtitle={subtitle} titleAction={titleAction} onBack={onClose && null}>
        <FeatureSlot features={features} slot="barActions" />
        <MenuButton items={features.flatMap(({ menuItems }) => menuItems ?? [])} />
        {onClose && <IconButton icon="close" label="Close notebook" onPress={onClose} />}
      </TopBar>
      <EditorBody editor={editor} features={features} />
    </>
  );
});
