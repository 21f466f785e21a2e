import { untracked } from 'mobx';
import { useMemo, useState } from 'react';
import type { Editor } from '../../canvas/Editor';
import { useBackHandler } from '../../ui';
import type { EditorFeature } from '../editor/EditorFeature';
import { ZoomStrip } from './ZoomStrip';
import { createFrameExtension, ZoomWindow } from './ZoomWindow';

export function useZoomWindowFeature(editor: Editor): EditorFeature {
  const [isOpen, setIsOpen] = useState(false);
  useBackHandler(isOpen, () => setIsOpen(false));
  const openFeature = useMemo((): EditorFeature => {
    if (!isOpen) return {};
    const zoomWindow = untracked(() => new ZoomWindow(editor));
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
