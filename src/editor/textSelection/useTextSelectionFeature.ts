import { useMemo } from 'react';
import type { Editor } from '../Editor';
import type { EditorFeature } from '../EditorFeature';
import { TextSelectionHandler } from './TextSelectionHandler';
import type { LayoutSource, TextSelectionStore } from './TextSelectionStore';

interface TextSelectionContext {
  readonly editor: Editor;
  readonly textSelection: TextSelectionStore;
  readonly textSource: LayoutSource;
}

export function useTextSelectionFeature({
  editor,
  textSelection,
  textSource,
}: TextSelectionContext): EditorFeature {
  return useMemo(
    () => ({ handlers: [new TextSelectionHandler(editor, textSelection, textSource)] }),
    [editor, textSelection, textSource],
  );
}
