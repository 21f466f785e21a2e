import { untracked } from 'mobx';
import { useMemo, useState } from 'react';
import type { Editor } from '../../editor/Editor';
import { offerNextPage } from '../../documents/notebooks/notebookPages';
import { showToast } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { MORE_GROUPS } from '../../editor/menuGroups';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';
import { ZoomStrip } from './ZoomStrip';
import { createFrameHandler, ZoomWindow } from './ZoomWindow';

function handleDocumentEnd({ model, pdf }: Editor): void {
  if (pdf) showToast('This is the last line of the last page');
  else offerNextPage(model);
}

export function useZoomWindowFeature(editor: Editor): EditorFeature {
  const [isOpen, setIsOpen] = useState(false);
  usePaneBackHandler(isOpen, () => setIsOpen(false));
  const openFeature = useMemo((): EditorFeature => {
    if (!isOpen) return {};
    const zoomWindow = untracked(() => new ZoomWindow(editor, () => handleDocumentEnd(editor)));
    return {
      handlers: [createFrameHandler(zoomWindow)],
      footer: (
        <ZoomStrip editor={editor} zoomWindow={zoomWindow} onClose={() => setIsOpen(false)} />
      ),
    };
  }, [editor, isOpen]);
  const toggleWindow = (): void => {
    if (!isOpen && editor.tools.activeTool.input !== 'ink')
      editor.tools.selectTool(editor.tools.pen);
    setIsOpen(!isOpen);
  };
  return {
    ...openFeature,
    menuItems: [
      {
        label: 'Zoom window',
        icon: 'zoomIn',
        group: MORE_GROUPS.view,
        isChecked: isOpen,
        onPress: toggleWindow,
      },
    ],
  };
}
