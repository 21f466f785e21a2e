import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, radii, shadows, spacing, Text, TOUCH_TARGET_SIZE } from '../ui';
import { readCamera, writeCamera, type LiveCamera } from './viewport/liveCamera';
import { getMaxOffset } from './viewport/pageLayout';
import type { Viewport } from './viewport/Viewport';

interface PageScrubberProps {
  readonly viewport: Viewport;
  readonly getPageLabel?: (pageIndex: number) => string;
}

const HIDE_DELAY_MS = 2000;
const MIN_PAGE_COUNT = 3;
const TRACK_INSET_DP = 120;

/** Returns the scroll distance per dp of thumb movement. */
function getScrollRatio(live: LiveCamera): number {
  'worklet';
  const layout = live.layout.get();
  return (
    Math.max(1, getMaxOffset(layout, live.zoom.get()).y) /
    Math.max(1, layout.viewSize.height - TRACK_INSET_DP)
  );
}

/** A thumb that appears while the view moves, and can be dragged through the whole document. */
export const PageScrubber = observer(function PageScrubber({
  viewport,
  getPageLabel,
}: PageScrubberProps): ReactNode {
  const styles = useStyles();
  const { live, isAtRest, currentPageIndex, layout } = viewport;
  const [isHeld, setIsHeld] = useState(false);
  const [isVisible, setIsVisible] = useState(false);
  const isInUse = isHeld || !isAtRest;
  if (isInUse && !isVisible) setIsVisible(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(isInUse), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isInUse]);

  const start = useSharedValue({ offset: 0, pointerY: 0 });
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: ({ absoluteY }) => {
      'worklet';
      start.set({ offset: live.y.get(), pointerY: absoluteY });
      scheduleOnRN(setIsHeld, true);
    },
    onUpdate: ({ absoluteY }) => {
      'worklet';
      const y = start.get().offset + (absoluteY - start.get().pointerY) * getScrollRatio(live);
      writeCamera(live, { ...readCamera(live), y }, false);
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(setIsHeld, false);
    },
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: live.y.get() / getScrollRatio(live) }],
  }));

  if (!isVisible || layout.pageCount < MIN_PAGE_COUNT) return null;
  const label = getPageLabel?.(currentPageIndex) ?? String(currentPageIndex + 1);
  return (
    <Animated.View style={[styles.track, thumbStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          testID="page-scrubber"
          role="slider"
          aria-label="Page scrubber"
          aria-valuemin={1}
          aria-valuemax={layout.pageCount}
          aria-valuenow={currentPageIndex + 1}
          collapsable={false}
          style={styles.thumb}
        >
          <Text variant="label" color="onAccent" isTabular numberOfLines={1}>
            {label}
          </Text>
        </View>
      </GestureDetector>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  track: { position: 'absolute', top: spacing.sm, right: 0, maxWidth: '50%' },
  thumb: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.accent,
    boxShadow: shadows.page,
  },
}));
