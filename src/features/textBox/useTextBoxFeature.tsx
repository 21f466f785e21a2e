import { useEffect, useMemo } from 'react';
import type { Editor } from '../../editor/Editor';
import { useBackHandler } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { useServices } from '../../services/AppServices';
import { TextBoxHandler } from './TextBoxHandler';
import { TextBoxPanel } from './TextBoxPanel';
import { TextBoxStore } from './TextBoxStore';
import { loadTextLayout } from '../../canvas/drawing/textPictures';

export function useTextBoxFeature(editor: Editor): EditorFeature {
  const { pdfEngine, storage } = useServices();
  const store = useMemo(
    () =>
      new TextBoxStore(editor, (request) => loadTextLayout(pdfEngine, request), storage.settings),
    [editor, pdfEngine, storage],
  );
  const handler = useMemo(() => new TextBoxHandler(store), [store]);
  const { draft } = store;
  useEffect(() => store.subscribeToModel(), [store]);
  useBackHandler(store.isActive, () => store.finishEditing());
  return {
    handlers: [handler],
    insertItems: [{ label: 'Text box', icon: 'text', onPress: () => store.activateTool() }],
    footer: draft && <TextBoxPanel key={draft.id} store={store} draft={draft} />,
  };
}
