import {
  GestureStateManager,
  PointerType,
  State,
  useManualGesture,
  type GestureTouchEvent,
  type ManualGesture,
  type TouchData,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { PointerSample } from '../../domain/input/pointerEvent';
import { LONG_PRESS_DELAY_MS } from '../../domain/input/pointerRouter';
import { readCamera } from '../viewport/liveCamera';
import type { InputContext } from './inputContext';
import { handlePointerSample } from './pointerInput';

const SECONDARY_BUTTON = 2;

/** The type, pressure and buttons of a touch come from this project's gesture-handler patch. */
export function createSample(touch: TouchData, phase: PointerSample['phase']): PointerSample {
  'worklet';
  const deviceType = touch.pointerType === PointerType.MOUSE ? 'mouse' : 'touch';
  return {
    pointerId: touch.id,
    pointerType: touch.pointerType === PointerType.STYLUS ? 'stylus' : deviceType,
    phase,
    x: touch.x,
    y: touch.y,
    pressure: touch.pressure ?? 0,
    timeMs: Date.now(),
  };
}

function handleTouchDown(context: InputContext, touch: TouchData): void {
  'worklet';
  const sample = createSample(touch, 'down');
  if (sample.pointerType === 'mouse' && touch.buttons === SECONDARY_BUTTON) {
    scheduleOnRN(context.sendEvent, {
      type: 'secondaryClick',
      sample,
      camera: readCamera(context.live),
    });
    return;
  }
  handlePointerSample(context, sample);
  setTimeout(() => handlePointerSample(context, { ...sample, phase: 'hold' }), LONG_PRESS_DELAY_MS);
}

function handleTouches(
  context: InputContext,
  event: GestureTouchEvent,
  phase: PointerSample['phase'],
): void {
  'worklet';
  for (const touch of event.changedTouches)
    handlePointerSample(context, createSample(touch, phase));
}

/** One gesture receives every pointer, so that the router alone decides what each one does. */
export function useCanvasGesture(context: InputContext): ManualGesture {
  return useManualGesture({
    onTouchesDown: (event) => {
      'worklet';
      for (const touch of event.changedTouches) handleTouchDown(context, touch);
    },
    onTouchesMove: (event) => {
      'worklet';
      handleTouches(context, event, 'move');
      if (event.state === State.BEGAN) GestureStateManager.activate(event.handlerTag);
    },
    onTouchesUp: (event) => {
      'worklet';
      handleTouches(context, event, 'up');
      if (event.numberOfTouches === 0) GestureStateManager.deactivate(event.handlerTag);
    },
    onTouchesCancel: (event) => {
      'worklet';
      handleTouches(context, event, 'cancel');
    },
  });
}
