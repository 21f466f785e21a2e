import { useIsFocused } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect, useMemo } from 'react';
import type { EditorFeature } from '../../editor/EditorFeature';
import { MORE_GROUPS } from '../../editor/menuGroups';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';
import { usePane } from '../../editor/usePane';
import { useBackHandler } from '../../ui';
import { TextView, type TextViewCallbacks } from './TextView';
import { TextViewBar } from './TextViewBar';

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

/**
 * A PDF's text, reflowed. List it before other features, so that their menus lie above it.
 * `callbacks` must be memoised. Call it from an observer.
 */
export function useTextViewFeature(
  reader: ReaderContext,
  callbacks: TextViewCallbacks,
): EditorFeature {
  const { viewport } = reader.editor;
  const { isReflowed } = viewport;
  const { isActive } = usePane();
  usePageViewSwitching(reader);
  useBackHandler(useIsFocused() && isActive && isReflowed, () => viewport.setReflowed(false));
  const handler = useMemo(
    (): InputHandler => ({
      priority: INPUT_PRIORITY.textView,
      renderControls: () => viewport.isReflowed && <TextView reader={reader} {...callbacks} />,
    }),
    [reader, viewport, callbacks],
  );
  return {
    appliesTo: 'pdf',
    handlers: [handler],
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
