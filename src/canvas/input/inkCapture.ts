/** Builds a stroke from the captured pointer's samples, on the UI thread. */
import { scheduleOnRN } from 'react-native-worklets';
import { getDistance } from '../../domain/geometry/geometry';
import type { InkPoint } from '../../domain/ink/inkPath';
import { appendStrokeSample, createStrokeSampler } from '../../domain/ink/strokeSampler';
import type { PointerSample } from '../../domain/input/pointerEvent';
import { invertMatrix } from '../../domain/geometry/matrix';
import { SHAPE_HOLD_MS, SHAPE_HOLD_RADIUS_DP } from '../../domain/tools/shapeHold';
import { readCamera } from '../viewport/sharedCamera';
import { findPageIndex, getPageToScreenMatrix } from '../viewport/pageLayout';
import {
  addActiveStroke,
  extendActiveStroke,
  removeActiveStroke,
  replaceActivePoints,
} from './activeInk';
import type { InkCapture, InputContext } from './inputContext';

/** Moving this far after a snap returns to the freehand stroke. */
const SHAPE_RELEASE_DISTANCE_DP = 16;

function sendStroke(
  context: InputContext,
  capture: InkCapture,
  type: 'strokeHeld' | 'strokeFinished',
): void {
  'worklet';
  const { sequenceNumber, pageIndex, style } = capture.stroke;
  const points = capture.shapePoints ?? capture.sampler.points.slice();
  const stroke = { pageIndex, style, points, startedAt: capture.sampler.startedAt };
  scheduleOnRN(context.sendEvent, { type, sequenceNumber, stroke });
}

/** Reports each pause of the pen once. A motionless pointer sends no samples, hence the timer. */
function startHoldDetection(context: InputContext, capture: InkCapture): void {
  'worklet';
  let reportedSample: PointerSample | null = null;
  const timer = setInterval(() => {
    if (context.state.get().inkCapture !== capture) {
      clearInterval(timer);
    } else if (
      reportedSample !== capture.holdSample &&
      Date.now() - capture.holdSample.timeMs >= SHAPE_HOLD_MS
    ) {
      reportedSample = capture.holdSample;
      sendStroke(context, capture, 'strokeHeld');
    }
  }, SHAPE_HOLD_MS / 5);
}

function beginInkCapture(context: InputContext, sample: PointerSample): InkCapture {
  'worklet';
  const layout = context.sharedCamera.layout.get();
  const camera = readCamera(context.sharedCamera);
  const pageIndex = findPageIndex(layout, camera, sample);
  const screenToPage = invertMatrix(getPageToScreenMatrix(layout, camera, pageIndex));
  const { inkStyle, darkPageIndexes } = context.config.get();
  const capture = {
    stroke: addActiveStroke(context.ink, pageIndex, inkStyle, darkPageIndexes.includes(pageIndex)),
    sampler: createStrokeSampler(screenToPage, sample.timeMs),
    holdSample: sample,
    shapePoints: null,
  };
  startHoldDetection(context, capture);
  scheduleOnRN(context.sendEvent, { type: 'strokeBegan', pageIndex });
  return capture;
}

export function handleInkSample(context: InputContext, sample: PointerSample): void {
  'worklet';
  if (sample.phase === 'down' && !context.config.get().canStoreInk) return;
  const state = context.state.get();
  const capture = sample.phase === 'down' ? beginInkCapture(context, sample) : state.inkCapture;
  state.inkCapture = sample.phase === 'down' || sample.phase === 'move' ? capture : null;
  if (!capture) return;
  if (sample.phase === 'cancel') {
    removeActiveStroke(context.ink, capture.stroke.sequenceNumber);
    return;
  }
  const point = appendStrokeSample(capture.sampler, sample);
  const distanceDp = getDistance(capture.holdSample, sample);
  if (!capture.shapePoints) {
    if (point) extendActiveStroke(context.ink, capture.stroke, [point]);
    if (distanceDp > SHAPE_HOLD_RADIUS_DP) capture.holdSample = sample;
  } else if (distanceDp > SHAPE_RELEASE_DISTANCE_DP) {
    capture.shapePoints = null;
    replaceActivePoints(context.ink, capture.stroke, capture.sampler.points);
  }
  if (sample.phase === 'up') sendStroke(context, capture, 'strokeFinished');
}

/** Does nothing if the stroke has ended in the meantime. */
export function snapActiveStroke(
  context: InputContext,
  sequenceNumber: number,
  points: readonly InkPoint[],
): void {
  'worklet';
  const capture = context.state.get().inkCapture;
  if (capture?.stroke.sequenceNumber !== sequenceNumber) return;
  capture.shapePoints = points;
  replaceActivePoints(context.ink, capture.stroke, points);
}
