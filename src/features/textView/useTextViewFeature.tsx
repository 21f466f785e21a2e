import { reaction } from 'mobx';
import { useEffect } from 'react';
import type { EditorFeature } from '../../editor/EditorFeature';
import { MORE_GROUPS } from '../../editor/menuGroups';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { usePaneBackHandler } from '../../editor/usePaneBackHandler';
import { TextView } from './TextView';
import { TextViewBar } from './TextViewBar';
import type { TextViewCallbacks } from './useWordPress';

/** Search hits and tools need the page. The text view returns when the search ends. */
function usePageViewSwitching({ editor, panels, textSelection }: ReaderContext): void {
  useEffect(() => {
    const { viewport, tools } = editor;
    let isSuspended = false;
    const disposers = [
      reaction(
        () => panels.activePanel === 'search',
        (isSearching) => {
          const wasReflowed = viewport.isReflowed;
          viewport.setReflowed(!isSearching && (isSuspended || wasReflowed));
          isSuspended = isSearching && wasReflowed;
        },
        // A document's target starts its search before this effect runs.
        { fireImmediately: true },
      ),
      reaction(
        () => tools.isReading,
        (isReading) => isReading || viewport.setReflowed(false),
      ),
      reaction(
        () => viewport.isReflowed,
        (isReflowed) => {
          textSelection.clearSelection();
          if (isReflowed) tools.selectTool(tools.read);
        },
      ),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }, [editor, panels, textSelection]);
}

/** A PDF's text, reflowed. Call it from an observer. */
export function useTextViewFeature(
  reader: ReaderContext,
  callbacks: TextViewCallbacks,
): EditorFeature {
  const { viewport } = reader.editor;
  const { isReflowed } = viewport;
  usePageViewSwitching(reader);
  usePaneBackHandler(isReflowed, () => viewport.setReflowed(false));
  return {
    appliesTo: 'pdf',
    canvasControls: isReflowed && <TextView reader={reader} {...callbacks} />,
    isToolbarHidden: isReflowed,
    footer: isReflowed && <TextViewBar reader={reader} />,
    menuItems: [
      {
        label: 'Text view',
        icon: 'textView',
        group: MORE_GROUPS.view,
        isChecked: isReflowed,
        onPress: () => viewport.setReflowed(!isReflowed),
      },
    ],
  };
}
