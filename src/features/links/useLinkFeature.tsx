import { reaction } from 'mobx';
import { useCallback, useEffect, useMemo } from 'react';
import { PageCache } from '../../domain/PageCache';
import type { EditorFeature } from '../../editor/EditorFeature';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { TapeProps } from '../../editor/reflow/useTapeCovers';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';
import { usePagePrefetch } from '../../editor/usePagePrefetch';
import { useServices } from '../../services/AppServices';
import { LinkHandler } from './LinkHandler';
import { PreviewCard } from './PreviewCard';
import { PreviewStore, type PreviewOrigin } from './PreviewStore';

const CACHED_PAGE_COUNT = 12;

/** It does not consume the long press, which also selects the word. */
function createPreviewHandler(
  { editor, textSelection }: ReaderContext,
  store: PreviewStore,
): InputHandler {
  return {
    priority: INPUT_PRIORITY.preview,
    handleLongPress(pointer) {
      if (editor.tools.activeTool.targets?.pdfContent) store.showPreview(pointer);
      return null;
    },
    handleTap() {
      const wasShown = store.preview !== null;
      store.closePreview();
      if (wasShown) textSelection.clearSelection();
      return wasShown;
    },
    handleStrokeStart: () => store.closePreview(),
    handleToolChange: () => store.closePreview(),
  };
}

/** A preview closes when the view moves, and when the selected word is extended or used. */
function usePreviewClosing({ editor, textSelection }: ReaderContext, store: PreviewStore): void {
  useEffect(() => {
    const closePreview = (): void => store.closePreview();
    const disposers = [
      closePreview,
      reaction(
        () => !editor.viewport.isIdle || editor.viewport.jumpTarget,
        () => editor.viewport.isReflowed || closePreview(),
      ),
      reaction(
        () => textSelection.text,
        (text) => (text === '' || /\S\s+\S/.test(text.replace('-\n', ''))) && closePreview(),
      ),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }, [editor, textSelection, store]);
}

/**
 * Follows links, and previews the targets of links and of references such as "[12]".
 * `isTapeRevealed` must be memoised.
 */
export function useLinkFeature(
  reader: ReaderContext,
  isTapeRevealed: TapeProps['isTapeRevealed'],
): EditorFeature & { readonly showPreview: (origin: PreviewOrigin) => void } {
  const { editor, pdf, navigation } = reader;
  const { linkOpener } = useServices();
  const links = useMemo(
    () =>
      new PageCache(CACHED_PAGE_COUNT, (pageIndex) =>
        pdf.getLinks(pageIndex, { priority: 'prefetch' }),
      ),
    [pdf],
  );
  const store = useMemo(() => new PreviewStore(reader, links), [reader, links]);
  const loadLinks = useCallback((pageIndex: number) => links.loadValue(pageIndex), [links]);
  usePagePrefetch(editor, loadLinks);
  usePreviewClosing(reader, store);
  return useMemo(
    () => ({
      handlers: [
        new LinkHandler(editor, links, navigation, linkOpener),
        createPreviewHandler(reader, store),
      ],
      canvasControls: <PreviewCard {...{ reader, store, isTapeRevealed }} />,
      showPreview: (origin) => store.showPreview(origin),
    }),
    [reader, editor, links, navigation, linkOpener, store, isTapeRevealed],
  );
}
