import { router, useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import type { Editor } from '../../editor/Editor';
import type { SearchStore } from '../../features/search/SearchStore';

/** Applies the `pageIndex` and `query` parameters, then removes them so that they apply once. */
export function useRouteTarget(editor: Editor, search: SearchStore): void {
  const { pageIndex, query } = useLocalSearchParams<{ pageIndex?: string; query?: string }>();
  useLayoutEffect(() => {
    if (pageIndex === undefined && query === undefined) return;
    if (pageIndex !== undefined) editor.viewport.scrollToPage(Number(pageIndex));
    if (query) search.findTextOnPage(String(query), Number(pageIndex));
    router.setParams({ pageIndex: undefined, query: undefined });
  }, [editor, search, pageIndex, query]);
}
