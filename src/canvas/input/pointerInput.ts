/** Routes pointer samples and carries out the resulting actions, on the UI thread. */
import { scheduleOnRN } from 'react-native-worklets';
import { containsPoint, type Point } from '../../domain/geometry';
import type { InputAction, PointerSample } from '../../domain/input/pointerEvent';
import { routePointerSample } from '../../domain/input/pointerRouter';
import { invertMatrix, transformPoint } from '../../domain/matrix';
import {
  flingCamera,
  moveCamera,
  readCamera,
  stopCamera,
  writeCamera,
} from '../viewport/liveCamera';
import { getPageToScreenMatrix, type Camera, type PageLayout } from '../viewport/pageLayout';
import { handleInkSample } from './inkCapture';
import type { InputConfig, InputContext } from './inputContext';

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
  const { live, sendEvent } = context;
  const state = context.state.get();
  switch (action.type) {
    case 'capture':
      if (action.sample.phase === 'down') stopCamera(live);
      if (action.kind === 'ink') return handleInkSample(context, action.sample);
      return scheduleOnRN(sendEvent, { ...action, camera: readCamera(live) });
    case 'tap':
      return scheduleOnRN(sendEvent, { ...action, camera: readCamera(live) });
    case 'multiFingerTap':
      return scheduleOnRN(sendEvent, action);
    case 'stylusDetected':
      return scheduleOnRN(sendEvent, { type: 'stylusDetected' });
    case 'beginNavigation':
      state.cameraBeforeNavigation = readCamera(live);
      state.unclampedZoom = live.zoom.get();
      return stopCamera(live);
    case 'revertNavigation':
      return writeCamera(live, state.cameraBeforeNavigation ?? readCamera(live), false);
    case 'moveView':
      state.unclampedZoom *= action.scale;
      return moveCamera(live, action.from, action.to, state.unclampedZoom / live.zoom.get());
    case 'fling':
      return flingCamera(live, action.velocity);
  }
}

export function handlePointerSample(context: InputContext, sample: PointerSample): void {
  'worklet';
  const { live } = context;
  const { toolInput, canFingerUseTool, dragTargets } = context.config.get();
  const isOnTarget =
    sample.phase === 'down' &&
    findDragTarget(dragTargets, live.layout.get(), readCamera(live), sample) !== undefined;
  const options = { toolInput, canFingerUseTool, isOnTarget };
  const { router } = context.state.get();
  for (const action of routePointerSample(router, sample, options)) performAction(context, action);
  live.isHeld.set(router.navigation?.isMoving ?? false);
}
