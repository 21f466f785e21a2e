import { useMemo } from 'react';
import type { Editor } from '../../editor/Editor';
import { useBackHandler } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { useShortcut } from '../../editor/useShortcut';
import { canPasteItems, copySelection, pasteItems } from './itemClipboard';
import { LassoExtension } from './LassoExtension';

export function useLassoFeature(editor: Editor): EditorFeature {
  const extension = useMemo(() => new LassoExtension(editor), [editor]);
  const { selection } = editor;
  const hasSelection = selection.frame !== null;
  const canCopy = hasSelection && selection.items[0].kind !== 'annotation';
  const canPaste = canPasteItems();
  useBackHandler(hasSelection, () => selection.clear());
  useShortcut('copy', () => copySelection(editor), canCopy);
  useShortcut('paste', () => pasteItems(editor), canPaste);
  return {
    extension,
    insertItems: [
      { label: 'Paste', icon: 'paste', isDisabled: !canPaste, onPress: () => pasteItems(editor) },
    ],
  };
}
