/** Routes pointer samples and performs the resulting actions, on the UI thread. */
import { scheduleOnRN } from 'react-native-worklets';
import { containsPoint, type Point } from '../../domain/geometry/geometry';
import type { InputAction, PointerSample } from '../../domain/input/pointerEvent';
import {
  canUseTool,
  isStylusDown,
  rejectTouches,
  routePointerSample,
} from '../../domain/input/pointerRouter';
import { invertMatrix, transformPoint } from '../../domain/geometry/matrix';
import {
  flingCamera,
  moveCamera,
  readCamera,
  stopCamera,
  writeCamera,
} from '../viewport/sharedCamera';
import { getPageToScreenMatrix, type Camera, type PageLayout } from '../viewport/pageLayout';
import { handleInkSample } from './inkCapture';
import type { InputConfig, InputContext } from './inputContext';
import { getThumbRect, handleScrubSample } from './scrubbing';
import { lastStylusMs } from './stylusState';

export function mapPointToPage(
  layout: PageLayout,
  camera: Camera,
  pageIndex: number,
  screenPoint: Point,
): Point {
  'worklet';
  return transformPoint(
    invertMatrix(getPageToScreenMatrix(layout, camera, pageIndex)),
    screenPoint,
  );
}

export function findDragTarget<Target extends InputConfig['dragTargets'][number]>(
  targets: readonly Target[],
  layout: PageLayout,
  camera: Camera,
  screenPoint: Point,
): Target | undefined {
  'worklet';
  return targets.find(({ pageIndex, rect }) =>
    containsPoint(rect, mapPointToPage(layout, camera, pageIndex, screenPoint)),
  );
}

function performAction(context: InputContext, action: InputAction): void {
  'worklet';
  const { sharedCamera, sendEvent } = context;
  const state = context.state.get();
  switch (action.type) {
    case 'capture':
      if (action.sample.phase === 'down') stopCamera(sharedCamera);
      if (action.kind === 'ink') return handleInkSample(context, action.sample);
      if (action.kind === 'scrub') return handleScrubSample(context, action.sample);
      return scheduleOnRN(sendEvent, { ...action, camera: readCamera(sharedCamera) });
    case 'tap':
      return scheduleOnRN(sendEvent, { ...action, camera: readCamera(sharedCamera) });
    case 'multiFingerTap':
      return scheduleOnRN(sendEvent, action);
    case 'stylusDetected':
      return scheduleOnRN(sendEvent, { type: 'stylusDetected' });
    case 'beginNavigation':
      state.cameraBeforeNavigation = readCamera(sharedCamera);
      state.unclampedZoom = sharedCamera.zoom.get();
      return stopCamera(sharedCamera);
    case 'revertNavigation':
      writeCamera(sharedCamera, state.cameraBeforeNavigation ?? readCamera(sharedCamera), false);
      state.unclampedZoom = sharedCamera.zoom.get();
      return;
    case 'moveView':
      state.unclampedZoom *= action.scale;
      return moveCamera(
        sharedCamera,
        action.from,
        action.to,
        state.unclampedZoom / sharedCamera.zoom.get(),
      );
    case 'fling':
      return flingCamera(sharedCamera, action.velocity);
  }
}

function isOnDragTarget({ sharedCamera, config }: InputContext, sample: PointerSample): boolean {
  'worklet';
  const target = findDragTarget(
    config.get().dragTargets,
    sharedCamera.layout.get(),
    readCamera(sharedCamera),
    sample,
  );
  return target !== undefined && !(target.hasToolPrecedence && canUseTool(sample, config.get()));
}

function performActions(context: InputContext, actions: readonly InputAction[]): void {
  'worklet';
  for (const action of actions) performAction(context, action);
  context.sharedCamera.isGestureActive.set(
    context.state.get().router.navigation?.isMoving ?? false,
  );
}

export function handlePointerSample(context: InputContext, sample: PointerSample): void {
  'worklet';
  const { sharedCamera } = context;
  const { toolInput, canFingerUseTool, canStylusWrite } = context.config.get();
  const isDown = sample.phase === 'down';
  const { router } = context.state.get();
  const wasStylusDown = isStylusDown(router);
  const actions = routePointerSample(router, sample, {
    toolInput,
    canFingerUseTool,
    canStylusWrite,
    isOnTarget: isDown && isOnDragTarget(context, sample),
    isOnScrubber:
      isDown &&
      sharedCamera.thumbWidthDp.get() > 0 &&
      containsPoint(getThumbRect(sharedCamera), sample),
    lastStylusMs: lastStylusMs.get(),
  });
  if (wasStylusDown !== isStylusDown(router))
    lastStylusMs.set(wasStylusDown ? sample.timeMs : Infinity);
  performActions(context, actions);
}

/** Ink capture uses every sample of an event. Other input needs only the last of each pointer. */
function flushDeferredSamples(context: InputContext): void {
  'worklet';
  const state = context.state.get();
  const samples = state.deferredSamples.splice(0);
  samples.forEach((sample, index) => {
    const isLatest = samples.at(index + 1)?.pointerId !== sample.pointerId;
    if (isLatest || state.inkCapture) handlePointerSample(context, sample);
  });
}

/**
 * Two fingers can report their moves in separate events of one frame. The first then waits for the
 * second, at most until that frame is drawn, so that the pages are drawn once.
 */
export function handlePointerSamples(
  context: InputContext,
  samples: readonly PointerSample[],
): void {
  'worklet';
  const { deferredSamples, router } = context.state.get();
  deferredSamples.push(...samples);
  const isAnyPointerMissing = router.navigation?.pointers.some(({ first }) =>
    deferredSamples.every(({ pointerId }) => pointerId !== first.pointerId),
  );
  if (isAnyPointerMissing && samples.every(({ phase }) => phase === 'move'))
    requestAnimationFrame(() => flushDeferredSamples(context));
  else flushDeferredSamples(context);
}

/** Reverts the palm input on this canvas that preceded a stylus `down` on another. */
export function rejectPalm(context: InputContext): void {
  'worklet';
  performActions(context, rejectTouches(context.state.get().router, Date.now()));
}

/** A canvas that unmounts under the stylus receives no `up` sample. */
export function releaseStylus(context: InputContext): void {
  'worklet';
  if (isStylusDown(context.state.get().router)) lastStylusMs.set(Date.now());
}
