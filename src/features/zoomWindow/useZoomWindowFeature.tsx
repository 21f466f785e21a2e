import { untracked } from 'mobx';
import { useMemo, useState } from 'react';
import type { Editor } from '../../canvas/Editor';
import { appendPage } from '../../documents/notebooks/notebookPages';
import { showError, showToast, useBackHandler } from '../../ui';
import type { EditorFeature } from '../../editor/EditorFeature';
import { ZoomStrip } from './ZoomStrip';
import { createFrameExtension, ZoomWindow } from './ZoomWindow';

function handleDocumentEnd({ model, pdf }: Editor): void {
  try {
    if (pdf) showToast('This is the last line of the last page');
    else appendPage(model);
  } catch (error) {
    showError(error, 'Couldn’t add a page');
  }
}

export function useZoomWindowFeature(editor: Editor): EditorFeature {
  const [isOpen, setIsOpen] = useState(false);
  useBackHandler(isOpen, () => setIsOpen(false));
  const openFeature = useMemo((): EditorFeature => {
    if (!isOpen) return {};
    const zoomWindow = untracked(() => new ZoomWindow(editor, () => handleDocumentEnd(editor)));
    return {
      extension: createFrameExtension(zoomWindow),
      footer: (
        <ZoomStrip editor={editor} zoomWindow={zoomWindow} onClose={() => setIsOpen(false)} />
      ),
    };
  }, [editor, isOpen]);
  const toggleWindow = (): void => {
    if (!isOpen && editor.tools.toolInput !== 'ink') editor.tools.selectTool('pen');
    setIsOpen(!isOpen);
  };
  return {
    ...openFeature,
    menuItems: [{ label: 'Zoom window', icon: 'zoomIn', isChecked: isOpen, onPress: toggleWindow }],
  };
}
