/** Converts gesture-handler's raw touches into pointer samples. */
import {
  GestureStateManager,
  PointerType,
  State,
  useManualGesture,
  type GestureTouchEvent,
  type ManualGesture,
} from 'react-native-gesture-handler';
import type { PointerSample } from '../../domain/input/pointerEvent';

/** Bits of `PointerEvent.buttons`. A stylus's barrel button is the secondary one. */
const SECONDARY_BUTTON = 2;
const ERASER_BUTTON = 32;
/** Indexed by gesture-handler's `TouchEventType`, which it does not export. */
const PHASES = ['cancel', 'down', 'move', 'up', 'cancel'] as const;

/**
 * An event can hold several consecutive samples of one pointer, oldest first. Every field of a
 * touch but its ID and position comes from this project's gesture-handler patch.
 */
export function createSamples(event: GestureTouchEvent, originYDp = 0): PointerSample[] {
  'worklet';
  const nowMs = Date.now();
  const phase = PHASES[event.eventType];
  return event.changedTouches.map((touch) => {
    const deviceType = touch.pointerType === PointerType.MOUSE ? 'mouse' : 'touch';
    const isStylus = touch.pointerType === PointerType.STYLUS;
    return {
      pointerId: touch.id,
      pointerType: isStylus ? 'stylus' : deviceType,
      phase: phase === 'up' && touch.isCancelled ? 'cancel' : phase,
      x: touch.x,
      y: touch.y - originYDp,
      pressure: touch.pressure ?? 0,
      timeMs: nowMs - Math.round(touch.ageMs ?? 0),
      isSecondaryButton: deviceType === 'mouse' && touch.buttons === SECONDARY_BUTTON,
      isErasing: isStylus && ((touch.buttons ?? 0) & (SECONDARY_BUTTON | ERASER_BUTTON)) !== 0,
    };
  });
}

/** Activates the gesture at the first movement, before a scroll view can, and ends it. */
export function updateGestureState({
  eventType,
  state,
  numberOfTouches,
  handlerTag,
}: GestureTouchEvent): void {
  'worklet';
  const phase = PHASES[eventType];
  if (phase === 'move' && state === State.BEGAN) GestureStateManager.activate(handlerTag);
  if (phase === 'up' && numberOfTouches === 0) GestureStateManager.deactivate(handlerTag);
}

/**
 * `handleEvent` is a worklet that ends with `updateGestureState`. On iOS, only a manual gesture
 * receives a stylus while a palm touches the view.
 */
export function useTouchGesture(handleEvent: (event: GestureTouchEvent) => void): ManualGesture {
  return useManualGesture({
    onTouchesDown: handleEvent,
    onTouchesMove: handleEvent,
    onTouchesUp: handleEvent,
    onTouchesCancel: handleEvent,
  });
}
