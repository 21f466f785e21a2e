import {
  GestureStateManager,
  PointerType,
  useCompetingGestures,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useEffect, useState } from 'react';
import { clampValue, getDistance, type Point } from '../../../domain/geometry/geometry';
import {
  getAutoScrollVelocity,
  getCellIndex,
  getCellOrigin,
  getContentHeight,
  type GridLayout,
} from './gridLayout';

const LONG_PRESS_DURATION_MS = 250;
const MIN_DRAG_DISTANCE_DP = 8;

export interface GridDrag {
  readonly startIndex: number;
  /** The cell under the pointer, or null until the pointer has moved. */
  readonly targetIndex: number | null;
}

interface GridDragOptions {
  readonly layout: GridLayout;
  readonly cellCount: number;
  readonly scrollRef: AnimatedRef<Animated.ScrollView>;
  readonly scrollOffset: SharedValue<number>;
  readonly onDrop: (drag: GridDrag) => void;
}

interface GridDragResult {
  readonly gesture: ReturnType<typeof useCompetingGestures>;
  readonly drag: GridDrag | null;
  /** Positions a copy of the dragged cell under the pointer, relative to the viewport. */
  readonly draggedCellStyle: ReturnType<typeof useAnimatedStyle>;
}

/**
 * Tracks a drag and scrolls at the edges on the UI thread. React renders only when the target cell
 * changes. A finger or stylus starts the drag with a long press, and a mouse by moving.
 */
export function useGridDrag(options: GridDragOptions): GridDragResult {
  const { layout, cellCount, scrollRef, scrollOffset, onDrop } = options;
  const [drag, setDrag] = useState<GridDrag | null>(null);
  const activeDrag = useSharedValue<GridDrag | null>(null);
  const startPointer = useSharedValue<Point>({ x: 0, y: 0 });
  const startOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const autoScrollElapsedMs = useSharedValue(0);
  const maxScrollOffset = Math.max(0, getContentHeight(layout, cellCount) - layout.viewportHeight);

  const updateTarget = (): void => {
    'worklet';
    const currentDrag = activeDrag.get();
    if (!currentDrag) return;
    const { x, y } = pointer.get();
    const isStationary = getDistance({ x, y }, startPointer.get()) < MIN_DRAG_DISTANCE_DP;
    if (currentDrag.targetIndex === null && isStationary) return;
    const targetIndex = getCellIndex(layout, { x, y: y + scrollOffset.get() });
    if (targetIndex === currentDrag.targetIndex) return;
    activeDrag.set({ startIndex: currentDrag.startIndex, targetIndex });
    scheduleOnRN(setDrag, activeDrag.get());
  };

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (activeDrag.get()?.targetIndex == null) return;
    const frameDurationMs = timeSincePreviousFrame ?? 0;
    const velocity = getAutoScrollVelocity(layout, pointer.get().y, autoScrollElapsedMs.get());
    autoScrollElapsedMs.set(velocity === 0 ? 0 : autoScrollElapsedMs.get() + frameDurationMs);
    if (velocity === 0) return;
    scrollOffset.set(
      clampValue(scrollOffset.get() + velocity * frameDurationMs, 0, maxScrollOffset),
    );
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
    updateTarget();
  }, false);
  const isDragging = drag !== null;
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  // A second finger can delete pages during a drag.
  const isInRange = ({ startIndex }: GridDrag): boolean => startIndex < cellCount;
  const finishDrag = (droppedDrag: GridDrag | null): void => {
    setDrag(null);
    if (droppedDrag && isInRange(droppedDrag)) onDrop(droppedDrag);
  };

  const handlers: PanGestureConfig = {
    onBegin({ x, y }) {
      'worklet';
      startPointer.set({ x, y });
    },
    onActivate(event) {
      'worklet';
      const { x, y } = startPointer.get();
      const startIndex = getCellIndex(layout, { x, y: y + scrollOffset.get() });
      if (startIndex >= cellCount) return;
      const origin = getCellOrigin(layout, startIndex);
      startOrigin.set({ x: origin.x, y: origin.y - scrollOffset.get() });
      pointer.set({ x: event.x, y: event.y });
      autoScrollElapsedMs.set(0);
      activeDrag.set({ startIndex, targetIndex: null });
      scheduleOnRN(setDrag, activeDrag.get());
      updateTarget();
    },
    onUpdate({ x, y }) {
      'worklet';
      pointer.set({ x, y });
      updateTarget();
    },
    onDeactivate({ canceled }) {
      'worklet';
      scheduleOnRN(finishDrag, canceled ? null : activeDrag.get());
      activeDrag.set(null);
    },
  };
  // The margins are excluded, so that dragging the scroll bar moves no page.
  const createConfig = (overrides: PanGestureConfig): PanGestureConfig => ({
    ...handlers,
    maxPointers: 1,
    hitSlop: { horizontal: -layout.left },
    ...overrides,
  });
  const longPressPan = usePanGesture(
    createConfig({ activateAfterLongPress: LONG_PRESS_DURATION_MS }),
  );
  const mousePan = usePanGesture(
    createConfig({
      minDistance: MIN_DRAG_DISTANCE_DP,
      onBegin({ pointerType, handlerTag }) {
        'worklet';
        if (pointerType !== PointerType.MOUSE) GestureStateManager.fail(handlerTag);
      },
    }),
  );

  const draggedCellStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: startOrigin.get().x + pointer.get().x - startPointer.get().x },
      { translateY: startOrigin.get().y + pointer.get().y - startPointer.get().y },
      { scale: 1.06 },
    ],
  }));
  return {
    gesture: useCompetingGestures(longPressPan, mousePan),
    drag: drag && isInRange(drag) ? drag : null,
    draggedCellStyle,
  };
}
