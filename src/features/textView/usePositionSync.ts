import { reaction } from 'mobx';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isZoomedIn } from '../../canvas/viewport/pageLayout';
import type { Destination } from '../../domain/pdfContent';
import type { ReaderContext } from '../../editor/reader/ReaderContext';
import type { TextViewEntry } from './TextViewStore';

const POSITION_SYNC_DELAY_MS = 250;

function getViewDestination({ editor: { viewport }, navigation }: ReaderContext): Destination {
  if (viewport.jumpTarget?.point) return { ...viewport.jumpTarget };
  const { pageIndex, point } = navigation.currentDestination;
  // The view's left edge determines which column a zoomed view shows.
  return {
    pageIndex,
    point: isZoomedIn(viewport.camera) ? viewport.getViewOrigin(pageIndex) : point,
  };
}

/**
 * Keeps the hidden pages at the first visible block, so that the title, the saved position and the
 * page view follow. Any other jump of the viewport becomes the destination.
 */
export function usePositionSync(reader: ReaderContext): {
  destination: Destination;
  resetDestination: () => void;
  handleFirstEntryChange: (entry: TextViewEntry) => void;
} {
  const { viewport } = reader.editor;
  const [origin, setOrigin] = useState(() => ({ reader, destination: getViewDestination(reader) }));
  const sync = useRef({
    timer: undefined as ReturnType<typeof setTimeout> | undefined,
    isSyncing: false,
  });
  const resetDestination = useCallback(
    () => setOrigin({ reader, destination: getViewDestination(reader) }),
    [reader],
  );
  // A change of the pages replaces `reader`, and the view then continues where it is.
  if (origin.reader !== reader) resetDestination();
  useEffect(() => {
    const state = sync.current;
    const disposers = [
      () => clearTimeout(state.timer),
      reaction(
        () => viewport.jumpTarget,
        (target) => {
          if (!target || state.isSyncing) return;
          clearTimeout(state.timer);
          resetDestination();
        },
      ),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }, [viewport, resetDestination]);
  const handleFirstEntryChange = useCallback(
    ({ pageIndex, block }: TextViewEntry) => {
      const state = sync.current;
      clearTimeout(state.timer);
      state.timer = setTimeout(() => {
        state.isSyncing = true;
        viewport.scrollToPage(pageIndex, block?.startPoint);
        state.isSyncing = false;
      }, POSITION_SYNC_DELAY_MS);
    },
    [viewport],
  );
  return { destination: origin.destination, resetDestination, handleFirstEntryChange };
}
