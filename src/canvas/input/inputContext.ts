import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { InkPoint, InkStyle } from '../../domain/ink/inkPath';
import type { StrokeSampler } from '../../domain/ink/strokeSampler';
import type { CaptureKind, PointerSample, ToolInput } from '../../domain/input/pointerEvent';
import { createPointerRouter, type PointerRouter } from '../../domain/input/pointerRouter';
import type { DragArea, DrawnStroke } from './pagePointer';
import type { SharedCamera } from '../viewport/sharedCamera';
import type { Camera } from '../viewport/pageLayout';
import { createActiveInk, type ActiveInk, type ActiveStroke } from './activeInk';

/** The state with which the UI thread routes a pointer without a call to the JavaScript thread. */
export interface InputConfig {
  readonly toolInput: ToolInput;
  readonly canFingerUseTool: boolean;
  readonly canStylusWrite: boolean;
  readonly inkStyle: InkStyle;
  /** The pages near the view that are drawn on dark paper. */
  readonly darkPageIndexes: readonly number[];
  /** While false, no stroke begins. */
  readonly canStoreInk: boolean;
  readonly dragTargets: readonly DragArea[];
}

/** What the UI thread reports to the JavaScript thread. `camera` is its value at the sample. */
export type CanvasEvent =
  | {
      readonly type: 'strokeHeld' | 'strokeFinished';
      readonly sequenceNumber: number;
      readonly stroke: DrawnStroke;
    }
  | {
      readonly type: 'capture';
      readonly kind: CaptureKind;
      readonly sample: PointerSample;
      readonly camera: Camera;
    }
  | {
      readonly type: 'tap' | 'secondaryClick';
      readonly sample: PointerSample;
      readonly camera: Camera;
    }
  | { readonly type: 'multiFingerTap'; readonly fingerCount: number }
  | { readonly type: 'strokeBegan'; readonly pageIndex: number }
  | { readonly type: 'stylusDetected' };

export interface InkCapture {
  readonly stroke: ActiveStroke;
  readonly sampler: StrokeSampler;
  /** The first sample of the pen's current pause. */
  holdSample: PointerSample;
  shapePoints: readonly InkPoint[] | null;
}

interface InputState {
  readonly router: PointerRouter;
  inkCapture: InkCapture | null;
  /** Moves of some of the navigating pointers, which wait for those of the others. */
  deferredSamples: PointerSample[];
  cameraBeforeNavigation: Camera | null;
  /** The zoom of a pinch before clamping. Clamping each step instead would make the zoom drift. */
  unclampedZoom: number;
  scrubStart: { readonly camera: Camera; readonly pointerY: number } | null;
}

export interface InputContext {
  readonly sharedCamera: SharedCamera;
  readonly ink: ActiveInk;
  readonly config: SharedValue<InputConfig>;
  /** Read and mutated in place on the UI thread only. */
  readonly state: SharedValue<InputState>;
  readonly sendEvent: (event: CanvasEvent) => void;
}

export function createInputContext(
  sharedCamera: SharedCamera,
  config: InputConfig,
  sendEvent: (event: CanvasEvent) => void,
): InputContext {
  const state: InputState = {
    router: createPointerRouter(),
    inkCapture: null,
    deferredSamples: [],
    cameraBeforeNavigation: null,
    unclampedZoom: 1,
    scrubStart: null,
  };
  return {
    sharedCamera,
    ink: createActiveInk(),
    config: makeMutable(config),
    state: makeMutable(state),
    sendEvent,
  };
}
