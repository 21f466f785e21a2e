/** The camera as the UI thread sees and moves it. */
import {
  cancelAnimation,
  makeMutable,
  withDecay,
  withTiming,
  ReduceMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { clampValue, type Point } from '../../domain/geometry/geometry';
import { toSkiaMatrix } from '../drawing/picture';
import {
  clampCamera,
  getAnchoredCamera,
  getMaxOffset,
  getPageToScreenMatrix,
  getViewAnchor,
  zoomCamera,
  type Camera,
  type PageLayout,
} from './pageLayout';

export interface LiveCamera {
  readonly x: SharedValue<number>;
  readonly y: SharedValue<number>;
  readonly zoom: SharedValue<number>;
  readonly layout: SharedValue<PageLayout>;
  /** Whether fingers are moving the view. */
  readonly isHeld: SharedValue<boolean>;
  /** The width of the scrubber's thumb, which is 0 while it is hidden. */
  readonly thumbWidthDp: SharedValue<number>;
  readonly isScrubbing: SharedValue<boolean>;
  /** The number of jumps from the JavaScript thread that the camera reflects. */
  readonly jumpCount: SharedValue<number>;
  readonly maxZoom: number;
  readonly pixelRatio: number;
}

const ANIMATION_DURATION_MS = 220;

export function createLiveCamera(
  layout: PageLayout,
  maxZoom: number,
  pixelRatio: number,
): LiveCamera {
  return {
    x: makeMutable(0),
    y: makeMutable(0),
    zoom: makeMutable(1),
    layout: makeMutable(layout),
    isHeld: makeMutable(false),
    thumbWidthDp: makeMutable(0),
    isScrubbing: makeMutable(false),
    jumpCount: makeMutable(0),
    maxZoom,
    pixelRatio,
  };
}

export function readCamera(live: LiveCamera): Camera {
  'worklet';
  return { x: live.x.get(), y: live.y.get(), zoom: live.zoom.get() };
}

export function writeCamera(live: LiveCamera, camera: Camera, isAnimated: boolean): void {
  'worklet';
  const clamped = clampCamera(live.layout.get(), camera);
  for (const key of ['x', 'y', 'zoom'] as const) {
    live[key].set(
      isAnimated ? withTiming(clamped[key], { duration: ANIMATION_DURATION_MS }) : clamped[key],
    );
  }
}

export function jumpCamera(live: LiveCamera, camera: Camera, jumpCount: number): void {
  'worklet';
  writeCamera(live, camera, false);
  live.jumpCount.set(jumpCount);
}

export function moveCamera(live: LiveCamera, from: Point, to: Point, scale: number): void {
  'worklet';
  const camera = readCamera(live);
  writeCamera(
    live,
    zoomCamera(camera, clampValue(camera.zoom * scale, 1, live.maxZoom), from, to),
    false,
  );
}

export function flingCamera(live: LiveCamera, velocity: Point): void {
  'worklet';
  const maxOffset = getMaxOffset(live.layout.get(), live.zoom.get());
  for (const axis of ['x', 'y'] as const) {
    if (maxOffset[axis] === 0) continue;
    // The system's own scroll views keep their momentum under "Reduce motion" too.
    const reduceMotion = ReduceMotion.Never;
    live[axis].set(
      withDecay({ velocity: -velocity[axis], clamp: [0, maxOffset[axis]], reduceMotion }),
    );
  }
}

export function stopCamera(live: LiveCamera): void {
  'worklet';
  for (const value of [live.x, live.y, live.zoom]) cancelAnimation(value);
}

/** Replaces the layout and keeps one page in place, without ending a fling if nothing moved. */
export function replaceLayout(
  live: LiveCamera,
  layout: PageLayout,
  oldIndex: number,
  newIndex: number,
): void {
  'worklet';
  const camera = readCamera(live);
  const target = getAnchoredCamera(
    layout,
    getViewAnchor(live.layout.get(), camera, oldIndex),
    newIndex,
  );
  live.layout.set(layout);
  if (Math.abs(target.x - camera.x) + Math.abs(target.y - camera.y) > 0.01)
    writeCamera(live, target, false);
}

/**
 * Returns the matrix that draws a page. Scroll offsets exceed the precision
 * of Skia's 32-bit floats, so each page has its own transform. The origin is on a device pixel, so
 * that tiles are not resampled.
 */
export function getPageDrawMatrix(live: LiveCamera, pageIndex: number): number[] {
  'worklet';
  const [a, b, c, d, e, f] = getPageToScreenMatrix(live.layout.get(), readCamera(live), pageIndex);
  const ratio = live.pixelRatio;
  return toSkiaMatrix([a, b, c, d, Math.round(e * ratio) / ratio, Math.round(f * ratio) / ratio]);
}
