import { useCallback, useMemo } from 'react';
import { PageCache } from '../../domain/PageCache';
import type { EditorFeature } from '../../editor/EditorFeature';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { usePagePrefetch } from '../../editor/usePagePrefetch';
import { useServices } from '../../services/AppServices';
import { LinkHandler } from './LinkHandler';

const CACHED_PAGE_COUNT = 12;

export function useLinkFeature({ editor, pdf, navigation }: ReaderContext): EditorFeature {
  const { linkOpener } = useServices();
  const links = useMemo(
    () =>
      new PageCache(CACHED_PAGE_COUNT, (pageIndex) =>
        pdf.getLinks(pageIndex, { priority: 'prefetch' }),
      ),
    [pdf],
  );
  const loadLinks = useCallback((pageIndex: number) => links.loadValue(pageIndex), [links]);
  usePagePrefetch(editor, loadLinks);
  return useMemo(
    () => ({ handlers: [new LinkHandler(editor, links, navigation, linkOpener)] }),
    [editor, links, navigation, linkOpener],
  );
}
