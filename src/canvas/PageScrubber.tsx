import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ReadingPosition } from '../domain/entities';
import {
  BarTextScope,
  createThemedStyles,
  radii,
  shadows,
  spacing,
  Text,
  TOUCH_TARGET_SIZE_DP,
} from '../ui';
import { getThumbRect } from './input/scrubbing';
import type { Viewport } from './viewport/Viewport';

interface PageScrubberProps {
  readonly viewport: Viewport;
  readonly getPageLabel?: (pageIndex: number) => string;
  /** Called once the view rests after a drag of the thumb, with the position before it. */
  readonly onJump?: (origin: ReadingPosition) => void;
}

const HIDE_DELAY_MS = 2000;
const MIN_PAGE_COUNT = 3;

/**
 * A thumb that appears while the view moves, and can be dragged to any page. The
 * canvas receives its touches, so that a pen writes under it and a palm does not drag it.
 */
export const PageScrubber = observer(function PageScrubber({
  viewport,
  getPageLabel,
  onJump,
}: PageScrubberProps): ReactNode {
  const styles = useStyles();
  const { currentPageIndex, layout } = viewport;
  const sharedCamera = viewport.sharedCamera;
  const [isDragging, setIsDragging] = useState(false);
  const [isVisible, setIsVisible] = useState(false);
  const isInUse = isDragging || (!viewport.isIdle && !viewport.isAnimating);
  if (isInUse && !isVisible) setIsVisible(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(isInUse), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isInUse]);

  const dragOrigin = useRef<ReadingPosition | null>(null);
  const { isIdle } = viewport;
  const reportJump = useEffectEvent((origin: ReadingPosition) => onJump?.(origin));
  useEffect(() => {
    if (isDragging) dragOrigin.current ??= viewport.position;
    if (isDragging || !isIdle || !dragOrigin.current) return;
    if (dragOrigin.current.pageId !== viewport.position.pageId) reportJump(dragOrigin.current);
    dragOrigin.current = null;
  }, [viewport, isDragging, isIdle]);

  useAnimatedReaction(
    () => sharedCamera.isScrubbing.get(),
    (isScrubbing) => scheduleOnRN(setIsDragging, isScrubbing),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getThumbRect(sharedCamera).y }],
  }));
  const isShown = isVisible && layout.pageCount >= MIN_PAGE_COUNT;
  useEffect(
    () => (isShown ? () => sharedCamera.thumbWidthDp.set(0) : undefined),
    [sharedCamera, isShown],
  );

  if (!isShown) return null;
  const label = getPageLabel?.(currentPageIndex) ?? String(currentPageIndex + 1);
  return (
    <Animated.View
      testID="page-scrubber"
      role="slider"
      aria-label="Page scrubber"
      aria-valuemin={1}
      aria-valuemax={layout.pageCount}
      aria-valuenow={currentPageIndex + 1}
      onLayout={({ nativeEvent }) => sharedCamera.thumbWidthDp.set(nativeEvent.layout.width)}
      style={[styles.thumb, thumbStyle]}
    >
      <BarTextScope>
        <Text variant="label" color="onAccent" isTabular numberOfLines={1}>
          {label}
        </Text>
      </BarTextScope>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  thumb: {
    position: 'absolute',
    top: 0,
    right: 0,
    maxWidth: '50%',
    minWidth: TOUCH_TARGET_SIZE_DP,
    minHeight: TOUCH_TARGET_SIZE_DP,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.accent,
    boxShadow: shadows.page,
    pointerEvents: 'none',
  },
}));
