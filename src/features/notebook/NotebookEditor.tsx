import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import type { Document } from '../../domain/entities';
import type { LibraryRepository } from '../../storage/api/library';
import { describeError, IconButton, MenuButton, showTextDialog, TopBar } from '../../ui';
import { EditorBody } from '../editor/EditorBody';
import { FeatureSlot } from '../editor/FeatureSlot';
import { useEditor } from '../editor/useEditor';
import { usePane } from '../editor/usePane';
import { useSharedFeatures } from '../editor/useSharedFeatures';
import type { StoredDocument } from '../editor/useStoredDocument';
import { useServices } from '../shell/ServicesContext';
import { useNotebookActions } from './useNotebookActions';

export interface NotebookOptions {
  /** The page to open at, instead of the reading position. */
  readonly targetPageIndex?: number;
  /** Replaces the Back button by a close button. */
  readonly onClose?: () => void;
}

function showRenameDialog(
  library: LibraryRepository,
  { id, name }: Document,
  onRename: (name: string) => void,
): void {
  const submitName = (newName: string): Promise<string | null> =>
    library
      .renameEntry({ type: 'document', id }, newName)
      .then(onRename)
      .then(() => null, describeError);
  void showTextDialog({
    title: 'Rename notebook',
    label: 'Name',
    initialValue: name,
    confirmLabel: 'Rename',
    onSubmit: submitName,
  });
}

export const NotebookEditor = observer(function NotebookEditor({
  stored,
  targetPageIndex,
  onClose,
}: NotebookOptions & { readonly stored: StoredDocument }): ReactNode {
  const { storage } = useServices();
  const { isWide } = usePane();
  const editor = useEditor(stored, null);
  useLayoutEffect(() => {
    if (targetPageIndex !== undefined) editor.viewport.scrollToPage(targetPageIndex);
  }, [editor, targetPageIndex]);
  const [name, setName] = useState(stored.document.name);
  const notebook = { ...stored.document, name };
  const sharedFeatures = useSharedFeatures(editor, notebook);
  const features = [useNotebookActions(editor, notebook, !isWide), ...sharedFeatures];
  const subtitle = `${editor.viewport.currentPageIndex + 1} of ${editor.model.pages.length}`;
  const titleAction = {
    label: `Rename ${name}, ${subtitle}`,
    onPress: () => showRenameDialog(storage.library, notebook, setName),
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
