import { useEffect } from 'react';
import type { PageContent } from '../../documents/PageContent';
import type { ReaderContext } from '../reader/ReaderContext';

/** Returns the page's items other than strokes, and keeps them loaded. Call it from an observer. */
export function usePageObjects(
  { editor, reportError }: ReaderContext,
  pageIndex: number,
): PageContent['objects'] {
  const { contents, pages } = editor.model;
  const pageId = pages.at(pageIndex)?.id;
  useEffect(() => {
    if (pageId === undefined) return undefined;
    contents.loadContent(pageId).catch(reportError);
    return contents.retainPage(pageId);
  }, [contents, pageId, reportError]);
  return pageId === undefined ? [] : (contents.getContent(pageId)?.objects ?? []);
}
