/** The camera in shared values, which the UI thread reads and writes. */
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

export interface SharedCamera {
  readonly x: SharedValue<number>;
  readonly y: SharedValue<number>;
  readonly zoom: SharedValue<number>;
  readonly layout: SharedValue<PageLayout>;
  /** Whether fingers are moving the view. */
  readonly isGestureActive: SharedValue<boolean>;
  /** The width of the scrubber's thumb, which is 0 while it is hidden. */
  readonly thumbWidthDp: SharedValue<number>;
  readonly isScrubbing: SharedValue<boolean>;
  /** How far the user has scrolled past the end of the document without moving the view. */
  readonly pullDp: SharedValue<number>;
  /** The number of jumps from the JavaScript thread that the camera reflects. */
  readonly jumpCount: SharedValue<number>;
  readonly maxZoom: number;
  readonly pixelRatio: number;
}

const ANIMATION_DURATION_MS = 220;

export function createSharedCamera(
  layout: PageLayout,
  maxZoom: number,
  pixelRatio: number,
): SharedCamera {
  return {
    x: makeMutable(0),
    y: makeMutable(0),
    zoom: makeMutable(1),
    layout: makeMutable(layout),
    isGestureActive: makeMutable(false),
    thumbWidthDp: makeMutable(0),
    isScrubbing: makeMutable(false),
    pullDp: makeMutable(0),
    jumpCount: makeMutable(0),
    maxZoom,
    pixelRatio,
  };
}

export function readCamera(sharedCamera: SharedCamera): Camera {
  'worklet';
  return { x: sharedCamera.x.get(), y: sharedCamera.y.get(), zoom: sharedCamera.zoom.get() };
}

export function writeCamera(sharedCamera: SharedCamera, camera: Camera, isAnimated: boolean): void {
  'worklet';
  const clampedCamera = clampCamera(sharedCamera.layout.get(), camera);
  for (const key of ['x', 'y', 'zoom'] as const) {
    sharedCamera[key].set(
      isAnimated
        ? withTiming(clampedCamera[key], { duration: ANIMATION_DURATION_MS })
        : clampedCamera[key],
    );
  }
}

export function jumpCamera(sharedCamera: SharedCamera, camera: Camera, jumpCount: number): void {
  'worklet';
  writeCamera(sharedCamera, camera, false);
  sharedCamera.jumpCount.set(jumpCount);
}

export function moveCamera(
  sharedCamera: SharedCamera,
  from: Point,
  to: Point,
  scale: number,
): void {
  'worklet';
  const camera = readCamera(sharedCamera);
  const { minZoom } = sharedCamera.layout.get();
  const zoom = clampValue(camera.zoom * scale, minZoom, sharedCamera.maxZoom);
  const target = zoomCamera(camera, zoom, from, to);
  const excessDp = target.y - getMaxOffset(sharedCamera.layout.get(), zoom).y;
  sharedCamera.pullDp.set(scale === 1 ? Math.max(0, sharedCamera.pullDp.get() + excessDp) : 0);
  writeCamera(sharedCamera, target, false);
}

export function flingCamera(sharedCamera: SharedCamera, velocity: Point): void {
  'worklet';
  const maxOffset = getMaxOffset(sharedCamera.layout.get(), sharedCamera.zoom.get());
  for (const axis of ['x', 'y'] as const) {
    if (maxOffset[axis] === 0) continue;
    // The system's own scroll views keep their momentum under "Reduce motion" too.
    const reduceMotion = ReduceMotion.Never;
    sharedCamera[axis].set(
      withDecay({ velocity: -velocity[axis], clamp: [0, maxOffset[axis]], reduceMotion }),
    );
  }
}

export function stopCamera(sharedCamera: SharedCamera): void {
  'worklet';
  for (const value of [sharedCamera.x, sharedCamera.y, sharedCamera.zoom]) cancelAnimation(value);
}

/** Replaces the layout and preserves the screen position of one page. A fling continues if the offset is unchanged. */
export function replaceLayout(
  sharedCamera: SharedCamera,
  layout: PageLayout,
  oldIndex: number,
  newIndex: number,
): void {
  'worklet';
  const camera = readCamera(sharedCamera);
  const targetCamera = getAnchoredCamera(
    layout,
    getViewAnchor(sharedCamera.layout.get(), camera, oldIndex),
    newIndex,
  );
  sharedCamera.layout.set(layout);
  if (Math.abs(targetCamera.x - camera.x) + Math.abs(targetCamera.y - camera.y) > 0.01)
    writeCamera(sharedCamera, targetCamera, false);
}

/**
 * Returns the matrix that draws a page. Scroll offsets exceed the precision
 * of Skia's 32-bit floats, so each page has its own transform. The origin is on a device pixel, so
 * that tiles are not resampled.
 */
export function getPageDrawMatrix(sharedCamera: SharedCamera, pageIndex: number): number[] {
  'worklet';
  const [a, b, c, d, e, f] = getPageToScreenMatrix(
    sharedCamera.layout.get(),
    readCamera(sharedCamera),
    pageIndex,
  );
  const ratio = sharedCamera.pixelRatio;
  return toSkiaMatrix([a, b, c, d, Math.round(e * ratio) / ratio, Math.round(f * ratio) / ratio]);
}
