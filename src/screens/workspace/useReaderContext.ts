import { when } from 'mobx';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Editor } from '../../editor/Editor';
import { createPaperContent } from '../../editor/reader/createPaperContent';
import type { Workspace } from '../../editor/reader/Workspace';
import { NavigationStore } from '../../editor/navigation/NavigationStore';
import { PanelStore } from '../../editor/reader/PanelStore';
import type { DocumentContent, ReaderContext } from '../../editor/reader/ReaderContext';
import { TextSelectionStore } from '../../editor/textSelection/TextSelectionStore';
import { usePagePrefetch } from '../../editor/usePagePrefetch';
import { showError } from '../../ui';

function reportReadError(error: unknown): void {
  showError(error, 'Couldn’t read the document');
}

/** While a page edit replaces the file, the previous content stays. */
function useDocumentContent({ session, model }: Editor): DocumentContent {
  const [content, setContent] = useState(() => session.pdfPages ?? createPaperContent(model));
  const readyContent = (session.state.status === 'ready' && session.pdfPages) || content;
  if (readyContent !== content) setContent(readyContent);
  return readyContent;
}

/** Neither argument may change while the caller is mounted. Call it from an observer. */
export function useReaderContext(editor: Editor, workspace: Workspace): ReaderContext {
  const [view] = useState(() => {
    const panels = new PanelStore();
    const navigation = new NavigationStore(
      editor,
      () => panels.handleJump(),
      () => editor.session.pdfPages?.structureSource,
    );
    return { editor, workspace, panels, navigation, reportError: reportReadError };
  });
  const content = useDocumentContent(editor);
  const reader = useMemo((): ReaderContext => {
    const { pdf, textSource, structureSource } = content;
    const textSelection = new TextSelectionStore(() => content, reportReadError);
    return { ...view, pdf, textSource, structureSource, textSelection };
  }, [view, content]);
  usePagePrefetch(
    editor,
    useCallback((pageIndex) => reader.textSource.loadLayout(pageIndex), [reader]),
  );
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const loadPageMetadata = (): void => {
      reader.navigation.loadPageLabels(reader.pdf).catch(reportReadError);
      // The scene measures a page that this call skips, and shows its failure.
      void Promise.allSettled([editor.pageMeasurer?.measureRemainingPages(signal)]);
    };
    when(() => editor.hasDrawnView, loadPageMetadata, { signal });
    return () => controller.abort();
  }, [editor, reader]);
  return reader;
}
