import { useEffect, useMemo } from 'react';
import type { Editor } from '../../editor/Editor';
import type { EditorFeature } from '../../editor/EditorFeature';
import { INSERT_GROUPS } from '../../editor/menuGroups';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';
import { useServices } from '../../services/AppServices';
import { listStampItems } from './stamps';
import { TextBoxHandler } from './TextBoxHandler';
import { TextBoxStore } from './TextBoxStore';
import { TextStyleBar } from './TextStyleBar';
import { loadTextLayout } from '../../canvas/drawing/textPictures';

export function useTextBoxFeature(editor: Editor): EditorFeature {
  const { pdfEngine, storage } = useServices();
  const store = useMemo(
    () =>
      new TextBoxStore(editor, (request) => loadTextLayout(pdfEngine, request), storage.settings),
    [editor, pdfEngine, storage],
  );
  const handler = useMemo(() => new TextBoxHandler(store), [store]);
  const stampItems = useMemo(() => listStampItems(editor, store.loadLayout), [editor, store]);
  const { draft } = store;
  useEffect(() => store.subscribeToModel(), [store]);
  usePaneBackHandler(store.isActive, () => store.finishEditing());
  return {
    handlers: [handler],
    insertItems: [
      {
        label: 'Text box',
        icon: 'text',
        group: INSERT_GROUPS.notes,
        onPress: () => store.activateTool(),
      },
      ...stampItems,
    ],
    footer: draft && <TextStyleBar key={draft.id} store={store} draft={draft} />,
  };
}
