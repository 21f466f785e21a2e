import { router, useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import type { ReaderStore } from './ReaderStore';

/** Applies the `pageIndex` and `query` parameters, then removes them so that they apply once. */
export function useRouteTarget(reader: ReaderStore): void {
  const { pageIndex, query } = useLocalSearchParams<{ pageIndex?: string; query?: string }>();
  useLayoutEffect(() => {
    if (pageIndex === undefined && query === undefined) return;
    if (pageIndex !== undefined) reader.editor.viewport.scrollToPage(Number(pageIndex));
    if (query) reader.findTextOnPage(String(query), Number(pageIndex));
    router.setParams({ pageIndex: undefined, query: undefined });
  }, [reader, pageIndex, query]);
}
