import { useLayoutEffect } from 'react';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { DocumentTarget } from '../../editor/reader/Workspace';
import type { SearchStore } from '../../features/search/SearchStore';

/** Moves the view to each new `target`. */
export function useDocumentTarget(
  { editor, navigation }: ReaderContext,
  search: SearchStore,
  target: DocumentTarget | null,
): void {
  useLayoutEffect(() => {
    if (!target) return;
    const { pageId, rect, query } = target;
    const pageIndex = pageId ? editor.model.getPageIndex(pageId) : (target.pageIndex ?? -1);
    if (!(pageIndex in editor.model.pages)) return;
    editor.viewport.scrollToPage(pageIndex);
    if (rect) void navigation.revealRect(pageIndex, rect);
    if (query) search.findTextOnPage(query, pageIndex);
  }, [editor, navigation, search, target]);
}
