import { useLayoutEffect } from 'react';
import { getRectUnion } from '../../domain/geometry/geometry';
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
    const { pageId, rects, query, fieldName } = target;
    const pageIndex = pageId ? editor.model.getPageIndex(pageId) : (target.pageIndex ?? -1);
    if (!(pageIndex in editor.model.pages)) return;
    const { viewport, session } = editor;
    // The text view has no form fields.
    if (fieldName !== undefined) viewport.setReflowed(false);
    // A view that has just opened has not moved to the reading position yet.
    navigation.showPage(
      pageIndex,
      viewport.isMeasured ? viewport.position : session.readingPosition,
    );
    if (rects) void navigation.revealRect(pageIndex, getRectUnion(rects));
    if (query) search.findTextOnPage(query, pageIndex);
  }, [editor, navigation, search, target]);
}
