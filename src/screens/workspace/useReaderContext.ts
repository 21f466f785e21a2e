import { when } from 'mobx';
import { useCallback, useEffect, useState } from 'react';
import type { Editor } from '../../editor/Editor';
import { createPaperContent } from '../../editor/reader/createPaperContent';
import type { Workspace } from '../../editor/reader/Workspace';
import { NavigationStore } from '../../editor/navigation/NavigationStore';
import { PanelStore } from '../../editor/reader/PanelStore';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { TextSelectionStore } from '../../editor/textSelection/TextSelectionStore';
import { usePagePrefetch } from '../../editor/usePagePrefetch';
import { showError } from '../../ui';

function reportError(error: unknown): void {
  showError(error, 'Couldn’t read the document');
}

function createReaderContext(editor: Editor, workspace: Workspace): ReaderContext {
  const { pdf, textSource } = editor.session.pdfPages ?? createPaperContent(editor.model);
  const panels = new PanelStore();
  return {
    editor,
    pdf,
    textSource,
    panels,
    workspace,
    navigation: new NavigationStore(editor, () => panels.handleJump()),
    textSelection: new TextSelectionStore(textSource, reportError),
    reportError,
  };
}

/** Neither argument nor the session's `pdfPages` may change while the caller is mounted. */
export function useReaderContext(editor: Editor, workspace: Workspace): ReaderContext {
  const [reader] = useState(() => createReaderContext(editor, workspace));
  usePagePrefetch(
    editor,
    useCallback((pageIndex) => reader.textSource.loadLayout(pageIndex), [reader]),
  );
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const loadPageMetadata = (): void => {
      reader.navigation.loadPageLabels(reader.pdf).catch(reportError);
      // The scene measures a page that this call skips, and shows its failure.
      void Promise.allSettled([editor.pageMeasurer?.measureRemainingPages(signal)]);
    };
    when(() => editor.hasDrawnView, loadPageMetadata, { signal });
    return () => controller.abort();
  }, [editor, reader]);
  return reader;
}
