/** Tracks the pointers that pan, pinch and fling the view. */
import { getDistance, type Point } from '../geometry/geometry';
import type { InputAction, PointerSample } from './pointerEvent';

interface NavigationPointer {
  readonly first: PointerSample;
  latest: PointerSample;
}

interface TimedPoint extends Point {
  readonly timeMs: number;
}

export interface Navigation {
  readonly first: PointerSample;
  pointers: NavigationPointer[];
  maxPointerCount: number;
  /** False until a pointer exceeds the touch slop. */
  isMoving: boolean;
  /** False until the spread changes by `PINCH_SLOP_DP`, so that a two-finger pan keeps the zoom. */
  isPinching: boolean;
  /** Whether the system cancelled one of the pointers, as it does with a palm. */
  hasCancelledPointer: boolean;
  /** The maximum distance of any pointer from its `down` sample. */
  travelDp: number;
  /** The centre and spread of the pointers that the view currently reflects. */
  center: Point;
  spreadDp: number;
  recentCenters: TimedPoint[];
}

const PINCH_SLOP_DP = 14;
const VELOCITY_WINDOW_MS = 100;
const MAX_MULTI_FINGER_TAP_MS = 450;

function measurePointers(navigation: Navigation): void {
  'worklet';
  const pointerCount = navigation.pointers.length;
  const center = { x: 0, y: 0 };
  for (const { latest } of navigation.pointers) {
    center.x += latest.x / pointerCount;
    center.y += latest.y / pointerCount;
  }
  navigation.center = center;
  navigation.spreadDp = 0;
  for (const { latest } of navigation.pointers) navigation.spreadDp += getDistance(center, latest);
}

export function createNavigation(sample: PointerSample): Navigation {
  'worklet';
  return {
    first: sample,
    pointers: [{ first: sample, latest: sample }],
    maxPointerCount: 1,
    isMoving: false,
    isPinching: false,
    hasCancelledPointer: false,
    travelDp: 0,
    center: sample,
    spreadDp: 0,
    recentCenters: [sample],
  };
}

export function addNavigationPointer(navigation: Navigation, sample: PointerSample): void {
  'worklet';
  navigation.pointers.push({ first: sample, latest: sample });
  navigation.maxPointerCount = Math.max(navigation.maxPointerCount, navigation.pointers.length);
  navigation.recentCenters = [];
  measurePointers(navigation);
}

export function moveNavigationPointer(
  navigation: Navigation,
  sample: PointerSample,
  slopDp: number,
): InputAction[] {
  'worklet';
  const pointer = navigation.pointers.find(({ first }) => first.pointerId === sample.pointerId);
  if (!pointer) return [];
  pointer.latest = sample;
  navigation.travelDp = Math.max(navigation.travelDp, getDistance(pointer.first, sample));
  navigation.isMoving = navigation.travelDp > slopDp;
  if (!navigation.isMoving) return [];
  const { center: from, spreadDp } = navigation;
  measurePointers(navigation);
  const to = navigation.center;
  if (Math.abs(navigation.spreadDp - spreadDp) > PINCH_SLOP_DP) navigation.isPinching = true;
  if (!navigation.isPinching) navigation.spreadDp = spreadDp;
  navigation.recentCenters = navigation.recentCenters
    .filter(({ timeMs }) => sample.timeMs - timeMs <= VELOCITY_WINDOW_MS)
    .concat({ x: to.x, y: to.y, timeMs: sample.timeMs });
  return [{ type: 'moveView', from, to, scale: spreadDp > 0 ? navigation.spreadDp / spreadDp : 1 }];
}

function getFlingActions({ recentCenters }: Navigation, endMs: number): InputAction[] {
  'worklet';
  if (recentCenters.length < 2) return [];
  const first = recentCenters[0];
  const last = recentCenters[recentCenters.length - 1];
  const durationSeconds = (last.timeMs - first.timeMs) / 1000;
  if (durationSeconds <= 0 || endMs - last.timeMs > VELOCITY_WINDOW_MS) return [];
  return [
    {
      type: 'fling',
      velocity: {
        x: (last.x - first.x) / durationSeconds,
        y: (last.y - first.y) / durationSeconds,
      },
    },
  ];
}

/** The navigation has ended when this leaves `pointers` empty. */
export function removeNavigationPointer(
  navigation: Navigation,
  sample: PointerSample,
): InputAction[] {
  'worklet';
  const index = navigation.pointers.findIndex(({ first }) => first.pointerId === sample.pointerId);
  if (index < 0) return [];
  navigation.pointers.splice(index, 1);
  if (sample.phase === 'cancel') {
    navigation.hasCancelledPointer = true;
    navigation.recentCenters = [];
    measurePointers(navigation);
    return navigation.isMoving ? [{ type: 'revertNavigation' }] : [];
  }
  if (navigation.pointers.length > 0) {
    // Two fingers never lift at once: shift the history to the new centre, to keep the velocity.
    const previous = navigation.center;
    measurePointers(navigation);
    navigation.recentCenters = navigation.recentCenters.map(({ x, y, timeMs }) => ({
      x: x + navigation.center.x - previous.x,
      y: y + navigation.center.y - previous.y,
      timeMs,
    }));
    return [];
  }
  if (navigation.isMoving) return getFlingActions(navigation, sample.timeMs);
  if (navigation.hasCancelledPointer) return [];
  if (navigation.maxPointerCount === 1) return [{ type: 'tap', sample: navigation.first }];
  return sample.timeMs - navigation.first.timeMs <= MAX_MULTI_FINGER_TAP_MS
    ? [{ type: 'multiFingerTap', fingerCount: navigation.maxPointerCount }]
    : [];
}
