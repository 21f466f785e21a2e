import { useEffect, useMemo } from 'react';
import type { Editor } from '../../editor/Editor';
import { useBackHandler } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { useServices } from '../../services/AppServices';
import { TextBoxExtension } from './TextBoxExtension';
import { TextBoxPanel } from './TextBoxPanel';
import { TextBoxRenderer } from '../../canvas/drawing/TextBoxRenderer';
import { TextBoxStore } from './TextBoxStore';

/** Must precede the image and lasso features, which would take its taps. */
export function useTextBoxFeature(editor: Editor): EditorFeature {
  const { pdfEngine, storage } = useServices();
  const store = useMemo(
    () => new TextBoxStore(editor, new TextBoxRenderer(pdfEngine), storage.settings),
    [editor, pdfEngine, storage],
  );
  const extension = useMemo(() => new TextBoxExtension(store), [store]);
  const { draft } = store;
  useEffect(() => store.start(), [store]);
  useBackHandler(draft !== null || editor.tools.activeTool === 'text', () => store.finishEditing());
  return {
    extension,
    insertItems: [{ label: 'Text box', icon: 'text', onPress: () => store.activateTool() }],
    footer: draft && <TextBoxPanel key={draft.id} store={store} draft={draft} />,
  };
}
