import { useIsFocused } from 'expo-router';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { readDocument } from '../../documents/DocumentSession';
import { EditorBody } from '../../editor/body/EditorBody';
import type { Editor } from '../../editor/Editor';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { Workspace } from '../../editor/reader/Workspace';
import { openDocument } from '../../features/routing/documentRoutes';
import { useServices } from '../../services/AppServices';
import type { Storage } from '../../storage/api/Storage';
import { showError, useBackHandler } from '../../ui';
import { DocumentTopBar } from './DocumentTopBar';
import { openNotebookBeside } from './openNotebookBeside';
import { useFeatures } from './useFeatures';
import { useReaderContext } from './useReaderContext';

function createWorkspace(storage: Storage): Workspace {
  return {
    openTab: (documentId, { pageIndex = 0 } = {}) =>
      void readDocument(storage, documentId).then(
        (document) => openDocument(document, { pageIndex }),
        showError,
      ),
    openBeside: (documentId) =>
      void readDocument(storage, documentId).then(openNotebookBeside, showError),
  };
}

/** Back and Escape exit the most recently entered of these modes. */
function useModeBackHandlers({ editor, textSelection }: ReaderContext): void {
  const { tools, pdf } = editor;
  const isFocused = useIsFocused();
  const hasSelection = computed(() => textSelection.activeSelection !== null).get();
  useBackHandler(isFocused && pdf !== null && !tools.isReading, () => tools.selectTool(tools.read));
  useBackHandler(isFocused && hasSelection, () => textSelection.clearSelection());
}

/** Composes a view from features. A PDF's is mounted once for each `pdfPages.key`. */
export const DocumentView = observer(function DocumentView({
  editor,
  onClose,
}: {
  readonly editor: Editor;
  readonly onClose?: () => void;
}): ReactNode {
  const { storage } = useServices();
  const [workspace] = useState(() => createWorkspace(storage));
  const reader = useReaderContext(editor, workspace);
  useModeBackHandlers(reader);
  const features = useFeatures(reader);
  return (
    <>
      {features.find(({ topBar }) => topBar)?.topBar ?? (
        <DocumentTopBar reader={reader} features={features} onClose={onClose} />
      )}
      <EditorBody
        editor={editor}
        features={features}
        getPageLabel={(pageIndex) => reader.navigation.getPageLabel(pageIndex)}
      />
    </>
  );
});
