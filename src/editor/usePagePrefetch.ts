import { reaction, when } from 'mobx';
import { useEffect } from 'react';
import type { Editor } from './Editor';

/** Queues the prefetch after the tile requests of a new view. */
const PREFETCH_DELAY_MS = 250;

/**
 * Calls `loadPage`, which must be memoised, for each visible page of an idle view, so that a tap or
 * a drag can be hit-tested synchronously.
 */
export function usePagePrefetch(
  editor: Editor,
  loadPage: (pageIndex: number) => Promise<unknown>,
): void {
  useEffect(() => {
    const { viewport } = editor;
    const controller = new AbortController();
    const { signal } = controller;
    const loadVisiblePages = (): void => {
      if (!viewport.isIdle) return;
      // The gesture that needs a failed page loads it again, and reports the error.
      void Promise.allSettled(viewport.listPageIndexes().map((pageIndex) => loadPage(pageIndex)));
    };
    when(() => editor.hasDrawnView, loadVisiblePages, { signal });
    reaction(() => viewport.idleCamera, loadVisiblePages, { delay: PREFETCH_DELAY_MS, signal });
    return () => controller.abort();
  }, [editor, loadPage]);
}
