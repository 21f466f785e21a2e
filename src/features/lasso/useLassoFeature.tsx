import { useMemo, type ReactNode } from 'react';
import type { Editor } from '../../editor/Editor';
import type { EditorFeature } from '../../editor/EditorFeature';
import { INSERT_GROUPS } from '../../editor/menuGroups';
import { hasClipboardContent } from '../../editor/selection/clipboard';
import { useShortcut } from '../../editor/useShortcut';
import { canCopySelection, copySelection, pasteItems } from './itemClipboard';
import { LassoTool } from './LassoTool';
import { LassoMenu } from './LassoMenu';
import { isMarkSelected } from '../../editor/selection/isMarkSelected';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';

/** `menuActions` are other features' buttons for the menu of a selection. */
export function useLassoFeature(editor: Editor, menuActions: ReactNode): EditorFeature {
  const tool = useMemo(() => new LassoTool(editor), [editor]);
  const { selection } = editor;
  const hasSelection = selection.frame !== null;
  const hasArea = editor.pdf !== null && selection.area !== null;
  const canCopy = hasSelection && !isMarkSelected(editor) && canCopySelection(editor);
  const canPaste = hasClipboardContent();
  usePaneBackHandler(hasSelection || hasArea, () => selection.clear());
  useShortcut('copy', () => copySelection(editor), canCopy);
  useShortcut('paste', () => pasteItems(editor), canPaste);
  return {
    toolbarTools: [tool],
    canvasControls: hasSelection && <LassoMenu editor={editor}>{menuActions}</LassoMenu>,
    insertItems: [
      {
        label: 'Paste',
        icon: 'paste',
        group: INSERT_GROUPS.images,
        isDisabled: !canPaste,
        onPress: () => pasteItems(editor),
      },
    ],
  };
}
