import { observer } from 'mobx-react-lite';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import type { Document } from '../../domain/entities';
import type { LibraryRepository } from '../../storage/Storage';
import { describeError, MenuButton, showTextDialog, TopBar, useIsTablet } from '../../ui';
import { EditorBody } from '../editor/EditorBody';
import { FeatureSlot } from '../editor/FeatureSlot';
import { useEditor } from '../editor/useEditor';
import { useSharedFeatures } from '../editor/useSharedFeatures';
import type { StoredDocument } from '../editor/useStoredDocument';
import { useServices } from '../shell/ServicesContext';
import { useNotebookActions } from './useNotebookActions';

interface NotebookEditorProps {
  readonly stored: StoredDocument;
  /** The page to open at, instead of the reading position. */
  readonly targetPageIndex?: number;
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
}: NotebookEditorProps): ReactNode {
  const { storage } = useServices();
  const isTablet = useIsTablet();
  const editor = useEditor(stored, null);
  useLayoutEffect(() => {
    if (targetPageIndex !== undefined) editor.viewport.scrollToPage(targetPageIndex);
  }, [editor, targetPageIndex]);
  const [name, setName] = useState(stored.document.name);
  const notebook = { ...stored.document, name };
  const sharedFeatures = useSharedFeatures(editor, notebook);
  const features = [useNotebookActions(editor, notebook, !isTablet), ...sharedFeatures];
  const subtitle = `${editor.viewport.currentPageIndex + 1} of ${editor.model.pages.length}`;
  const titleAction = {
    label: `Rename ${name}, ${subtitle}`,
    onPress: () => showRenameDialog(storage.library, notebook, setName),
  };
  return (
    <>
      <TopBar title={name} subtitle={subtitle} titleAction={titleAction}>
        <FeatureSlot features={features} slot="barActions" />
        <MenuButton items={features.flatMap(({ menuItems }) => menuItems ?? [])} />
      </TopBar>
      <EditorBody editor={editor} features={features} />
    </>
  );
});
