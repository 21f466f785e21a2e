import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Document } from '../../domain/entities';
import { showError } from '../../ui';
import { NotebookPicker } from '../../editor/NotebookPicker';
import type { EditorFeature } from '../../editor/EditorFeature';
import { createNotebookForPdf } from '../../documents/notebooks/createNotebook';
import { MORE_GROUPS } from '../../editor/menuGroups';
import { useServices } from '../../services/AppServices';
import { canSplitWindow, openNotebookBeside } from './openNotebookBeside';

export function useSplitViewFeature(pdf: Document): EditorFeature {
  const { storage } = useServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const canSplit = canSplitWindow(useWindowDimensions());
  const openNotebook = (notebook: Document | null): void => {
    setIsPickerVisible(false);
    Promise.resolve(notebook ?? createNotebookForPdf(storage, pdf)).then(
      openNotebookBeside,
      (error: unknown) => showError(error, 'Couldn’t create a notebook'),
    );
  };
  return {
    appliesTo: 'pdf',
    menuItems: canSplit
      ? [
          {
            label: 'Split view',
            icon: 'splitView',
            group: MORE_GROUPS.view,
            onPress: () => setIsPickerVisible(true),
          },
        ]
      : [],
    footer: isPickerVisible && (
      <NotebookPicker onSelect={openNotebook} onClose={() => setIsPickerVisible(false)} />
    ),
  };
}
