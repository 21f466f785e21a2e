import { computed } from 'mobx';
import { useState } from 'react';
import type { Editor } from '../../editor/Editor';
import { BarButton } from '../../editor/BarButton';
import type { EditorFeature } from '../../editor/EditorFeature';
import { MORE_GROUPS } from '../../editor/menuGroups';
import { PaperSheet } from '../../features/paper/PaperSheet';
import { useNextPageOffer } from '../../features/paper/useNextPageOffer';
import { usePageCommands } from '../../features/paper/usePageCommands';
import type { MenuItem } from '../../ui';

/** The page commands of a notebook, and of paper that was added to a PDF. Call it from an observer. */
export function useNotebookPageFeature(editor: Editor): EditorFeature {
  const [isPaperSheetVisible, setIsPaperSheetVisible] = useState(false);
  const { appendPage, listPageMenuItems } = usePageCommands(editor);
  useNextPageOffer(editor);
  const isNotebook = editor.session.document.kind === 'notebook';
  // Computed, so that scrolling through the pages of a PDF does not render every feature again.
  const pageIndex = computed(() => {
    const { currentPageIndex } = editor.viewport;
    return isNotebook || editor.model.pages[currentPageIndex].paperStyle ? currentPageIndex : null;
  }).get();
  if (pageIndex === null) return {};
  const paperItem: MenuItem = {
    label: `Paper for page ${pageIndex + 1}`,
    icon: 'paper',
    onPress: () => setIsPaperSheetVisible(true),
  };
  return {
    barActions: isNotebook && <BarButton icon="addPage" label="Add page" onPress={appendPage} />,
    menuItems: [paperItem, ...listPageMenuItems(pageIndex)].map((item) => ({
      ...item,
      group: MORE_GROUPS.page,
    })),
    footer: isPaperSheetVisible && (
      <PaperSheet editor={editor} onClose={() => setIsPaperSheetVisible(false)} />
    ),
  };
}
