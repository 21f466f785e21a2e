import { reaction, when } from 'mobx';
import { useEffect, useMemo, useRef } from 'react';
import { waitUntilUserIdle } from '../../domain/userActivity';
import type { EditorFeature } from '../../editor/EditorFeature';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { useShortcut } from '../../editor/useShortcut';
import { useServices } from '../../services/AppServices';
import { DocumentRecognition } from './DocumentRecognition';
import { createHandwritingHitSource, type HandwritingContext } from './handwritingHits';
import type { HitSource } from './HitSource';
import { createPageBreakHitSource } from './pageBreakHits';
import { createPageTextHitSource } from './pageTextHits';
import { createSearchOverlay } from './searchOverlay';
import { SearchStore } from './SearchStore';
import { TapedPages } from './TapedPages';
import { createTextBoxHitSource } from './textBoxHits';

/** Lets a new view's tile requests precede indexing in the engine's queue. */
const INDEXING_DELAY_MS = 1000;

/** A search extracts the pages that this leaves unindexed, and reports their failure. */
function useBackgroundIndexing({ editor, textSource }: ReaderContext): void {
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const waitUntilIdle = (): Promise<void> => waitUntilUserIdle(signal);
    const indexPages = (): void =>
      void Promise.allSettled([textSource.indexMissingPages(signal, waitUntilIdle)]);
    let timer: ReturnType<typeof setTimeout> | undefined;
    when(
      () => editor.hasDrawnView,
      () => (timer = setTimeout(indexPages, INDEXING_DELAY_MS)),
      { signal },
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [editor, textSource]);
}

/** A PDF's text boxes are found in the Notes tab. */
function listHitSources(
  { editor, textSource }: ReaderContext,
  context: HandwritingContext,
): HitSource[] {
  const handwriting = createHandwritingHitSource(context);
  return editor.session.document.kind === 'pdf'
    ? [
        createPageTextHitSource(textSource, editor.model),
        handwriting,
        createPageBreakHitSource(textSource),
      ]
    : [createTextBoxHitSource(editor.model, context.storage.items), handwriting];
}

/** Searches the open document. Leaving the search panel ends the search. */
export function useSearchFeature(
  reader: ReaderContext,
  playItem: HandwritingContext['playItem'],
): EditorFeature & { readonly store: SearchStore } {
  const { storage, textRecogniser, handwritingIndexer } = useServices();
  const feature = useMemo(() => {
    const { session } = reader.editor;
    const recognition = new DocumentRecognition(textRecogniser, reader.editor);
    const sources = listHitSources(reader, { session, storage, handwritingIndexer, playItem });
    const tapedPages = new TapedPages(session.model, storage.items);
    const store = new SearchStore(reader, session.document.kind, sources, recognition, tapedPages);
    return { store, overlays: [createSearchOverlay(store, session.model)] };
  }, [reader, storage, textRecogniser, handwritingIndexer, playItem]);
  const { store } = feature;
  useShortcut('find', () => store.focusField());
  useBackgroundIndexing(reader);
  // A change of the pages replaces the store, and the open search runs again.
  const lastQuery = useRef('');
  useEffect(() => {
    if (lastQuery.current) store.setQuery(lastQuery.current);
    const unsubscribe = reaction(
      () => reader.panels.activePanel === 'search',
      (isOpen) => isOpen || store.resetSearch(),
    );
    return () => {
      unsubscribe();
      lastQuery.current = store.query;
      store.resetSearch();
    };
  }, [reader, store]);
  // A search does not wait for the other documents in the recognition queue.
  useEffect(
    () =>
      reaction(
        () => store.isRecognising,
        (isRecognising) => isRecognising && store.recognition?.startAtCurrentPage(),
      ),
    [store],
  );
  return feature;
}
