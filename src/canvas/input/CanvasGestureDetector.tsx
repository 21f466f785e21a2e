import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
  type ManualGesture,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { PointerSample } from '../../domain/input/pointerEvent';
import { LONG_PRESS_DELAY_MS } from '../../domain/input/pointerRouter';
import { flingCamera, moveCamera, readCamera } from '../viewport/sharedCamera';
import type { InputContext } from './inputContext';
import {
  handlePointerSample,
  handlePointerSamples,
  rejectPalm,
  releaseStylus,
} from './pointerInput';
import { lastStylusMs } from './stylusState';
import { createSamples, updateGestureState, useTouchGesture } from './touchGesture';

interface DetectorProps {
  readonly context: InputContext;
  /** The position of the viewport's top edge within `children`. */
  readonly originYDp: number;
  readonly children: ReactNode;
}

function handlePointerDown(context: InputContext, sample: PointerSample): void {
  'worklet';
  if (sample.isSecondaryButton) {
    scheduleOnRN(context.sendEvent, {
      type: 'secondaryClick',
      sample,
      camera: readCamera(context.sharedCamera),
    });
    return;
  }
  handlePointerSample(context, sample);
  setTimeout(() => handlePointerSample(context, { ...sample, phase: 'hold' }), LONG_PRESS_DELAY_MS);
}

/** One gesture receives every pointer, so that only the router assigns each one its action. */
function useRoutedPointers(context: InputContext, originYDp: number): ManualGesture {
  useAnimatedReaction(
    () => lastStylusMs.get(),
    (timeMs, previousTimeMs) => {
      if (previousTimeMs !== null && timeMs !== previousTimeMs) rejectPalm(context);
    },
  );
  useEffect(() => () => scheduleOnUI(releaseStylus, context), [context]);
  return useTouchGesture((event) => {
    'worklet';
    const samples = createSamples(event, originYDp);
    if (samples.at(0)?.phase !== 'down') handlePointerSamples(context, samples);
    else for (const sample of samples) handlePointerDown(context, sample);
    updateGestureState(event);
  });
}

function PointerDetector({ context, originYDp, children }: DetectorProps): ReactNode {
  return (
    <GestureDetector gesture={useRoutedPointers(context, originYDp)}>{children}</GestureDetector>
  );
}

/** iOS reports a trackpad or a mouse wheel as a pan without pointers. */
function PointerAndScrollDetector({ context, originYDp, children }: DetectorProps): ReactNode {
  const { sharedCamera } = context;
  const isScrolling = useSharedValue(false);
  const scrollGesture = usePanGesture({
    enableTrackpadTwoFingerGesture: true,
    maxPointers: 0,
    onActivate: ({ numberOfPointers }) => {
      'worklet';
      isScrolling.set(numberOfPointers === 0);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      if (isScrolling.get())
        moveCamera(sharedCamera, { x: 0, y: 0 }, { x: changeX, y: changeY }, 1);
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      if (isScrolling.get()) flingCamera(sharedCamera, { x: velocityX, y: velocityY });
    },
  });
  const gesture = useSimultaneousGestures(useRoutedPointers(context, originYDp), scrollGesture);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

/** On other platforms, `DesktopInput` reports the wheel. */
export const CanvasGestureDetector =
  Platform.OS === 'ios' ? PointerAndScrollDetector : PointerDetector;
