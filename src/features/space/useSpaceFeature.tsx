import { useMemo, useState } from 'react';
import { insertPage } from '../../documents/notebooks/notebookPages';
import { getDisplayedSize } from '../../domain/geometry/pageGeometry';
import { createPaperPage } from '../../domain/paper';
import { SETTINGS } from '../../domain/settings';
import type { Editor } from '../../editor/Editor';
import type { EditorFeature } from '../../editor/EditorFeature';
import { INSERT_GROUPS, MORE_GROUPS } from '../../editor/menuGroups';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';
import { showError, useIsTablet, type MenuItem } from '../../ui';
import { InsertSpaceTool } from './InsertSpaceTool';
import { MarginSheet } from './MarginSheet';

/** Inserts the last used paper after the current page, at that page's displayed size. */
function addPaperPage({ model, viewport, settings }: Editor): void {
  const pageIndex = viewport.currentPageIndex + 1;
  const { width, height } = getDisplayedSize({
    ...viewport.getPageGeometry(pageIndex - 1),
    space: undefined,
  });
  const paper = createPaperPage(settings.getSetting(SETTINGS.paperFormat));
  const geometry = { widthPt: width, heightPt: height, rotation: 0 } as const;
  try {
    insertPage(model, pageIndex, { ...paper, geometry });
    viewport.scrollToPage(pageIndex);
  } catch (error) {
    showError(error, 'Couldn’t add the page');
  }
}

/** Writing space: margins, gaps, and paper between the pages of a PDF. Call it from an observer. */
export function useSpaceFeature(editor: Editor): EditorFeature {
  const { tools, session } = editor;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const tool = useMemo(() => new InsertSpaceTool(editor), [editor]);
  usePaneBackHandler(tools.isActive(tool), () => tools.exitTool(tool));
  const isPdf = session.document.kind === 'pdf';
  // There the Read button replaces Insert.
  const isInsertHidden = !useIsTablet() && isPdf && !tools.isReading;
  const addPageItem: MenuItem = {
    label: 'Add page',
    icon: 'addPage',
    onPress: () => addPaperPage(editor),
  };
  const items: MenuItem[] = [
    // A notebook has it in the top bar.
    ...(isPdf ? [addPageItem] : []),
    { label: 'Add margin', icon: 'margin', onPress: () => setIsSheetVisible(true) },
    { label: 'Insert space', icon: 'insertSpace', onPress: () => tools.selectTool(tool) },
  ];
  return {
    insertItems: items.map((item) => ({ ...item, group: INSERT_GROUPS.space })),
    menuItems: isInsertHidden ? items.map((item) => ({ ...item, group: MORE_GROUPS.page })) : [],
    footer: isSheetVisible && (
      <MarginSheet editor={editor} onClose={() => setIsSheetVisible(false)} />
    ),
  };
}
