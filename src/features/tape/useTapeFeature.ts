import { useEffect, useMemo } from 'react';
import type { Editor } from '../../editor/Editor';
import type { EditorFeature } from '../../editor/EditorFeature';
import { INSERT_GROUPS } from '../../editor/menuGroups';
import { TapeHandler } from './TapeHandler';
import { TapeTool } from './TapeTool';

interface TapeFeature extends EditorFeature {
  /** Holds which strips are revealed in this view. */
  readonly handler: TapeHandler;
}

export function useTapeFeature(editor: Editor): TapeFeature {
  const handler = useMemo(() => new TapeHandler(editor), [editor]);
  const tool = useMemo(() => new TapeTool(editor, handler), [editor, handler]);
  useEffect(() => editor.sceneState.addOverlay(handler.overlay), [editor, handler]);
  return {
    handler,
    handlers: [handler],
    insertItems: [
      {
        label: 'Tape',
        icon: 'tape',
        group: INSERT_GROUPS.notes,
        onPress: () => editor.tools.selectTool(tool),
      },
    ],
  };
}
