import { reaction } from 'mobx';
import { useCallback, useEffect, useState } from 'react';
import { PageCache } from '../../domain/PageCache';
import type { EditorFeature } from '../../editor/EditorFeature';
import type { ReaderContext } from '../../editor/ReaderContext';
import { SelectionExtension } from '../../editor/textSelection/TextSelectionExtension';
import { usePagePrefetch } from '../../editor/usePagePrefetch';
import { LinkExtension } from '../../features/links/LinkExtension';
import { useServices } from '../../services/AppServices';

export function useTextSelectionFeature({
  editor,
  textSelection,
  textLayouts,
}: ReaderContext): EditorFeature {
  useEffect(
    () =>
      reaction(
        () => editor.tools.activeTool,
        () => textSelection.clearSelection(),
      ),
    [editor, textSelection],
  );
  return useState(() => ({
    extension: new SelectionExtension(editor, textSelection, textLayouts),
  }))[0];
}

export function useLinkFeature({
  editor,
  pdf,
  navigation,
  reportError,
}: ReaderContext): EditorFeature {
  const { linkOpener } = useServices();
  const [links] = useState(
    () => new PageCache(12, (index) => pdf.getLinks(index, { priority: 'prefetch' })),
  );
  usePagePrefetch(
    editor,
    useCallback((pageIndex) => links.loadValue(pageIndex), [links]),
  );
  return useState(() => ({
    extension: new LinkExtension(editor, links, navigation, linkOpener, reportError),
  }))[0];
}
