/**
 * Decides what each pointer does. At most one pointer is captured by a tool; other pointers either
 * navigate or are palms. A palm is not tracked, so its later samples match nothing.
 */
import { getDistance } from '../geometry/geometry';
import {
  addNavigationPointer,
  createNavigation,
  moveNavigationPointer,
  removeNavigationPointer,
  type Navigation,
} from './navigation';
import type { CaptureKind, InputAction, PointerSample, ToolInput } from './pointerEvent';

export interface RoutingOptions {
  readonly toolInput: ToolInput;
  readonly canFingerUseTool: boolean;
  /** Whether a stylus writes although `toolInput` is `none`. */
  readonly canStylusWrite?: boolean;
  /** Whether a `down` sample is on a drag target. */
  readonly isOnTarget: boolean;
  /** Whether a `down` sample is on the scrubber's thumb. */
  readonly isOnScrubber?: boolean;
  /** When a stylus last touched any canvas: `Infinity` while it is down. */
  readonly lastStylusMs?: number;
}

interface Capture {
  readonly kind: CaptureKind;
  readonly first: PointerSample;
  latest: PointerSample;
  travelDp: number;
  /** Began on the scrubber's thumb, and its direction is not known yet. */
  canScrub: boolean;
  /** The stylus's button was released. Until it is pressed again, the samples have no effect. */
  isSuspended?: boolean;
}

export interface PointerRouter {
  capture: Capture | null;
  navigation: Navigation | null;
  lastStylusMs: number;
}

export const LONG_PRESS_DELAY_MS = 450;
export const SLOP_DP = 8;
const MOUSE_SLOP_DP = 3;
/** A palm contact before a stroke moves further than a tapping finger. */
const PALM_SLOP_DP = 18;
/** A touch this soon after a stylus stroke is classified as a palm. */
export const PALM_TIMEOUT_MS = 500;
/** A navigation that is briefer or shorter than this at stylus-down is classified as a palm. */
const MAX_PALM_TRAVEL_DP = 90;
/** A second finger cancels a finger stroke that is briefer or shorter than this. */
const SECOND_FINGER_TIMEOUT_MS = 200;
const SECOND_FINGER_TRAVEL_DP = 24;
/** A finger or mouse that leaves the thumb less steeply than this uses the tool. */
const MIN_SCRUB_SLOPE = 2;

export function createPointerRouter(): PointerRouter {
  return { capture: null, navigation: null, lastStylusMs: -PALM_TIMEOUT_MS };
}

export function canUseTool(
  { pointerType }: PointerSample,
  { toolInput, canFingerUseTool }: Pick<RoutingOptions, 'toolInput' | 'canFingerUseTool'>,
): boolean {
  'worklet';
  return toolInput !== 'none' && (pointerType !== 'touch' || canFingerUseTool);
}

export function isStylusDown({ capture, navigation }: PointerRouter): boolean {
  'worklet';
  return (capture ?? navigation)?.first.pointerType === 'stylus';
}

function beginCapture(
  router: PointerRouter,
  kind: CaptureKind,
  sample: PointerSample,
  canScrub = false,
): InputAction {
  'worklet';
  router.navigation = null;
  router.capture = { kind, first: sample, latest: sample, travelDp: 0, canScrub };
  return { type: 'capture', kind, sample };
}

function continueCapture(
  router: PointerRouter,
  capture: Capture,
  input: PointerSample,
): InputAction[] {
  'worklet';
  const sample = { ...input, pointerType: capture.first.pointerType };
  capture.latest = sample;
  capture.travelDp = Math.max(capture.travelDp, getDistance(capture.first, sample));
  if (sample.pointerType === 'stylus') router.lastStylusMs = sample.timeMs;
  if (sample.phase !== 'move') router.capture = null;
  if (capture.isSuspended) return [];
  const actions: InputAction[] = [{ type: 'capture', kind: capture.kind, sample }];
  const canTap = capture.kind === 'drag' || capture.kind === 'target';
  if (canTap && sample.phase === 'up' && capture.travelDp <= SLOP_DP) {
    actions.push({ type: 'tap', sample: capture.first });
  }
  return actions;
}

function cancelCapture(router: PointerRouter, capture: Capture): InputAction[] {
  'worklet';
  return continueCapture(router, capture, { ...capture.latest, phase: 'cancel' });
}

/** Reverts the palm input that preceded the stylus's `down` sample. */
export function rejectTouches(router: PointerRouter, timeMs: number): InputAction[] {
  'worklet';
  const { capture, navigation } = router;
  if ((capture ?? navigation)?.first.pointerType !== 'touch') return [];
  if (capture) return cancelCapture(router, capture);
  router.navigation = null;
  if (!navigation?.isMoving) return [];
  const wasPalm =
    navigation.travelDp < MAX_PALM_TRAVEL_DP || timeMs - navigation.first.timeMs < PALM_TIMEOUT_MS;
  return wasPalm ? [{ type: 'revertNavigation' }] : [];
}

function routeFirstPointer(
  router: PointerRouter,
  sample: PointerSample,
  options: RoutingOptions,
): InputAction {
  'worklet';
  const { toolInput, isOnTarget, isOnScrubber = false } = options;
  if (sample.isErasing) return beginCapture(router, 'erase', sample);
  if (isOnTarget && !isOnScrubber) return beginCapture(router, 'target', sample);
  if (toolInput !== 'none' && canUseTool(sample, options))
    return beginCapture(router, toolInput, sample, isOnScrubber && sample.pointerType !== 'stylus');
  if (isOnScrubber) return beginCapture(router, 'scrub', sample);
  if (sample.pointerType === 'stylus' && options.canStylusWrite)
    return beginCapture(router, 'ink', sample);
  router.navigation = createNavigation(sample);
  return { type: 'beginNavigation' };
}

function routeDown(
  router: PointerRouter,
  sample: PointerSample,
  options: RoutingOptions,
): InputAction[] {
  'worklet';
  const { capture, navigation } = router;
  if (capture && capture.first.pointerType !== 'touch') return [];
  if (sample.pointerType === 'stylus') {
    const rejections = rejectTouches(router, sample.timeMs);
    return [{ type: 'stylusDetected' }, ...rejections, routeFirstPointer(router, sample, options)];
  }
  if (sample.pointerType === 'touch') {
    const lastStylusMs = options.lastStylusMs ?? router.lastStylusMs;
    if (isStylusDown(router) || sample.timeMs - lastStylusMs < PALM_TIMEOUT_MS) return [];
  }
  if (navigation) {
    addNavigationPointer(navigation, sample);
    return [];
  }
  if (!capture) return [routeFirstPointer(router, sample, options)];
  const exceedsCancelThresholds =
    sample.timeMs - capture.first.timeMs > SECOND_FINGER_TIMEOUT_MS &&
    capture.travelDp > SECOND_FINGER_TRAVEL_DP;
  if (exceedsCancelThresholds) return [];
  router.navigation = createNavigation(capture.latest);
  addNavigationPointer(router.navigation, sample);
  return [...cancelCapture(router, capture), { type: 'beginNavigation' }];
}

function routeHold(
  router: PointerRouter,
  sample: PointerSample,
  options: RoutingOptions,
): InputAction[] {
  'worklet';
  const { navigation } = router;
  if (!navigation || navigation.isMoving || navigation.maxPointerCount > 1) return [];
  if (navigation.first.timeMs !== sample.timeMs) return [];
  // While a tool is active, a motionless touch is classified as a palm.
  return options.toolInput === 'none' ? [beginCapture(router, 'longPress', navigation.first)] : [];
}

function routeNavigation(
  router: PointerRouter,
  navigation: Navigation,
  sample: PointerSample,
  options: RoutingOptions,
): InputAction[] {
  'worklet';
  if (sample.phase !== 'move') {
    const actions = removeNavigationPointer(navigation, sample);
    if (navigation.pointers.length === 0) router.navigation = null;
    return actions;
  }
  const { first } = navigation;
  if (first.pointerType === 'mouse') {
    if (getDistance(first, sample) <= MOUSE_SLOP_DP) return [];
    const action = beginCapture(router, 'drag', first);
    router.capture = { kind: 'drag', first, latest: first, travelDp: Infinity, canScrub: false };
    return [action, ...continueCapture(router, router.capture, sample)];
  }
  const expectsPalm = options.toolInput !== 'none' && !options.canFingerUseTool;
  return moveNavigationPointer(navigation, sample, expectsPalm ? PALM_SLOP_DP : SLOP_DP);
}

/**
 * Ends the capture when the stylus's button changes during a contact. A release does not resume the
 * tool, because a user who lifts the stylus a moment later would leave a stray stroke.
 */
function switchErasing(
  router: PointerRouter,
  capture: Capture,
  sample: PointerSample,
): InputAction[] {
  'worklet';
  const actions = continueCapture(router, capture, { ...capture.latest, phase: 'up' }).slice(0, 1);
  if (sample.isErasing) actions.push(beginCapture(router, 'erase', { ...sample, phase: 'down' }));
  else router.capture = { ...capture, latest: sample, isSuspended: true };
  return actions;
}

function routeCapture(
  router: PointerRouter,
  capture: Capture,
  sample: PointerSample,
): InputAction[] {
  'worklet';
  const { first, kind } = capture;
  if (sample.phase === 'cancel') {
    // A system cancellation commits the ink, except that of a touch, which may have been a palm.
    const phase = kind === 'ink' && first.pointerType !== 'touch' ? 'up' : 'cancel';
    return continueCapture(router, capture, { ...capture.latest, phase });
  }
  if (sample.phase === 'move' && !sample.isErasing !== !capture.latest.isErasing)
    return switchErasing(router, capture, sample);
  if (capture.canScrub && getDistance(first, sample) > SLOP_DP) {
    capture.canScrub = false;
    if (Math.abs(sample.y - first.y) > MIN_SCRUB_SLOPE * Math.abs(sample.x - first.x)) {
      const actions = [...cancelCapture(router, capture), beginCapture(router, 'scrub', first)];
      router.capture = { ...capture, kind: 'scrub' };
      return [...actions, ...continueCapture(router, router.capture, sample)];
    }
  }
  if (capture.canScrub && sample.phase === 'up') return cancelCapture(router, capture);
  return continueCapture(router, capture, sample);
}

/** Advances `router` by one sample, and returns what the canvas must do. */
export function routePointerSample(
  router: PointerRouter,
  sample: PointerSample,
  options: RoutingOptions,
): InputAction[] {
  'worklet';
  if (sample.phase === 'down') return routeDown(router, sample, options);
  if (sample.phase === 'hold') return routeHold(router, sample, options);
  const { capture, navigation } = router;
  if (navigation) return routeNavigation(router, navigation, sample, options);
  return capture?.first.pointerId === sample.pointerId ? routeCapture(router, capture, sample) : [];
}
