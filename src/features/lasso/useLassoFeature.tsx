import { useMemo } from 'react';
import type { Editor } from '../../editor/Editor';
import { useBackHandler } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { INSERT_GROUPS } from '../../editor/menuGroups';
import { useShortcut } from '../../editor/useShortcut';
import { canCopySelection, canPasteItems, copySelection, pasteItems } from './itemClipboard';
import { LassoTool } from './LassoTool';
import { LassoMenu } from './LassoMenu';
import { isMarkSelected } from '../../editor/selection/isMarkSelected';

export function useLassoFeature(editor: Editor): EditorFeature {
  const tool = useMemo(() => new LassoTool(editor), [editor]);
  const { selection } = editor;
  const hasSelection = selection.frame !== null;
  const canCopy = hasSelection && !isMarkSelected(editor) && canCopySelection(editor);
  const canPaste = canPasteItems();
  useBackHandler(hasSelection, () => selection.clear());
  useShortcut('copy', () => copySelection(editor), canCopy);
  useShortcut('paste', () => pasteItems(editor), canPaste);
  return {
    toolbarTools: [tool],
    canvasControls: hasSelection && <LassoMenu editor={editor} />,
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
