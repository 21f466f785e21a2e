/** Positions the scrubber's thumb and scrolls with the pointer that drags it, on the UI thread. */
import type { Rect } from '../../domain/geometry/geometry';
import type { PointerSample } from '../../domain/input/pointerEvent';
import { TOUCH_TARGET_SIZE_DP } from '../../ui/theme/tokens';
import { readCamera, writeCamera, type SharedCamera } from '../viewport/sharedCamera';
import { getMaxOffset } from '../viewport/pageLayout';
import type { InputContext } from './inputContext';

const TRACK_TOP_DP = 8;
const TRACK_INSET_DP = 120;

/** Returns the scroll distance per dp of thumb movement. */
function getScrollRatio(sharedCamera: SharedCamera): number {
  'worklet';
  const layout = sharedCamera.layout.get();
  return (
    Math.max(1, getMaxOffset(layout, sharedCamera.zoom.get()).y) /
    Math.max(1, layout.viewSize.height - TRACK_INSET_DP)
  );
}

export function getThumbRect(sharedCamera: SharedCamera): Rect {
  'worklet';
  const width = sharedCamera.thumbWidthDp.get();
  return {
    x: sharedCamera.layout.get().viewSize.width - width,
    y: TRACK_TOP_DP + sharedCamera.y.get() / getScrollRatio(sharedCamera),
    width,
    height: TOUCH_TARGET_SIZE_DP,
  };
}

/** A cancelled drag restores the initial camera. */
export function handleScrubSample(context: InputContext, { phase, y }: PointerSample): void {
  'worklet';
  const { sharedCamera } = context;
  const state = context.state.get();
  const { camera, pointerY } = state.scrubStart ?? {
    camera: readCamera(sharedCamera),
    pointerY: y,
  };
  const distanceDp = phase === 'cancel' ? 0 : (y - pointerY) * getScrollRatio(sharedCamera);
  writeCamera(sharedCamera, { ...camera, y: camera.y + distanceDp }, false);
  const isScrubbing = phase === 'down' || phase === 'move';
  state.scrubStart = isScrubbing ? { camera, pointerY } : null;
  sharedCamera.isScrubbing.set(isScrubbing);
}
