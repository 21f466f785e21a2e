/** Places the scrubber's thumb and scrolls with the pointer that drags it, on the UI thread. */
import type { Rect } from '../../domain/geometry/geometry';
import type { PointerSample } from '../../domain/input/pointerEvent';
import { TOUCH_TARGET_SIZE } from '../../ui/theme/tokens';
import { readCamera, writeCamera, type LiveCamera } from '../viewport/liveCamera';
import { getMaxOffset } from '../viewport/pageLayout';
import type { InputContext } from './inputContext';

const TRACK_TOP_DP = 8;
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

export function getThumbRect(live: LiveCamera): Rect {
  'worklet';
  const width = live.thumbWidthDp.get();
  return {
    x: live.layout.get().viewSize.width - width,
    y: TRACK_TOP_DP + live.y.get() / getScrollRatio(live),
    width,
    height: TOUCH_TARGET_SIZE,
  };
}

/** A cancelled drag returns the view to where it began. */
export function handleScrubSample(context: InputContext, { phase, y }: PointerSample): void {
  'worklet';
  const { live } = context;
  const state = context.state.get();
  const { camera, pointerY } = state.scrubStart ?? { camera: readCamera(live), pointerY: y };
  const distanceDp = phase === 'cancel' ? 0 : (y - pointerY) * getScrollRatio(live);
  writeCamera(live, { ...camera, y: camera.y + distanceDp }, false);
  const isScrubbing = phase === 'down' || phase === 'move';
  state.scrubStart = isScrubbing ? { camera, pointerY } : null;
  live.isScrubbing.set(isScrubbing);
}
