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
  const { appendPage, pageItems } = usePageCommands(editor);
  useNextPageOffer(editor);
  const paperItem: MenuItem = {
    label: `Paper for page ${editor.viewport.currentPageIndex + 1}`,
    icon: 'paper',
    onPress: () => setIsPaperSheetVisible(true),
  };
  const isPaper = editor.model.pages[editor.viewport.currentPageIndex].paperStyle !== null;
  return {
    appliesTo: isPaper ? undefined : 'notebook',
    barActions: editor.session.document.kind === 'notebook' && (
      <BarButton icon="addPage" label="Add page" onPress={appendPage} />
    ),
    menuItems: [paperItem, ...pageItems].map((item) => ({ ...item, group: MORE_GROUPS.page })),
    footer: isPaperSheetVisible && (
      <PaperSheet editor={editor} onClose={() => setIsPaperSheetVisible(false)} />
    ),
  };
}
