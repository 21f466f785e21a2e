import { useEffect, useRef, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type AnimatedScrollViewProps,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getCellOrigin, getContentHeight, type GridLayout } from './gridLayout';

interface GridScroll {
  readonly scrollRef: AnimatedRef<Animated.ScrollView>;
  readonly scrollOffset: SharedValue<number>;
  readonly firstRowIndex: number;
  readonly scrollViewProps: AnimatedScrollViewProps;
}

/** Tracks the first visible row, and scrolls each new `target` into view. */
export function useGridScroll(
  layout: GridLayout,
  cellCount: number,
  target: { readonly index: number },
): GridScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const [firstRowIndex, setFirstRowIndex] = useState(0);
  useAnimatedReaction(
    () => Math.max(0, Math.floor(scrollOffset.get() / layout.cellHeight)),
    (rowIndex, previousRowIndex) => {
      if (rowIndex !== previousRowIndex) scheduleOnRN(setFirstRowIndex, rowIndex);
    },
  );

  // A scroll view clamps an offset to its measured content, so the scroll waits for the layout.
  const height = getContentHeight(layout, cellCount);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const isMeasured = Math.abs(measuredHeight - height) < 1;
  const appliedTarget = useRef<typeof target>(null);
  useEffect(() => {
    if (!isMeasured || appliedTarget.current === target) return;
    appliedTarget.current = target;
    const { y } = getCellOrigin(layout, target.index);
    const maxCellTopDp = layout.viewportHeight - layout.cellHeight;
    const isVisible = y >= scrollOffset.get() && y <= scrollOffset.get() + maxCellTopDp;
    if (!isVisible) scrollRef.current?.scrollTo({ y: y - maxCellTopDp / 2, animated: false });
  }, [isMeasured, target, layout, scrollOffset, scrollRef]);

  return {
    scrollRef,
    scrollOffset,
    firstRowIndex,
    scrollViewProps: {
      onScroll,
      scrollEventThrottle: 16,
      contentContainerStyle: { height },
      onContentSizeChange: (_, contentHeight) => setMeasuredHeight(contentHeight),
    },
  };
}
