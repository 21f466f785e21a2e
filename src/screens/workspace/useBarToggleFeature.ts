import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { EditorFeature } from '../../editor/EditorFeature';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import { INPUT_PRIORITY, type InputHandler } from '../../editor/tools/InputHandler';
import type { WorkspaceStore } from './state/WorkspaceStore';

/** A double tap within this time zooms, and leaves the bars as they are. */
const TOGGLE_DELAY_MS = 300;

function createBarToggle(store: WorkspaceStore): {
  readonly handlers: InputHandler[];
  readonly cancelToggle: () => void;
} {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancelToggle = (): void => clearTimeout(timer);
  const tapHandler: InputHandler = {
    priority: INPUT_PRIORITY.barToggle,
    handleTap({ pointerType }) {
      cancelToggle();
      if (pointerType === 'touch')
        timer = setTimeout(() => store.setBarsHidden(!store.areBarsHidden), TOGGLE_DELAY_MS);
      // Only an unhandled tap can begin a double tap.
      return false;
    },
  };
  const doubleTapHandler: InputHandler = {
    priority: INPUT_PRIORITY.barToggleCancellation,
    handleDoubleTap() {
      cancelToggle();
      return false;
    },
  };
  return { handlers: [tapHandler, doubleTapHandler], cancelToggle };
}

/** Lets a finger's tap hide and show the bars while `isEnabled` and reading. Call it from an observer. */
export function useBarToggleFeature(
  { editor }: ReaderContext,
  store: WorkspaceStore,
  isEnabled: boolean,
): EditorFeature {
  const toggle = useMemo(() => createBarToggle(store), [store]);
  const canHideBars = isEnabled && editor.tools.isReading;
  // A rotation shows the bars, whose heights cannot be measured while they are hidden.
  const { width } = useWindowDimensions();
  useEffect(() => {
    if (!canHideBars) return undefined;
    return () => {
      toggle.cancelToggle();
      store.setBarsHidden(false);
    };
  }, [canHideBars, store, toggle, width]);
  return { handlers: canHideBars ? toggle.handlers : [] };
}
