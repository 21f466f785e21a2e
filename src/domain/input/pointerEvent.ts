import type { Point } from '../geometry/geometry';

export type PointerType = 'touch' | 'stylus' | 'mouse';

/** One pointer's event, in dp from the top left of the canvas. */
export interface PointerSample extends Point {
  readonly pointerId: number;
  /** Read from the `down` sample only. */
  readonly pointerType: PointerType;
  /** A `hold` sample repeats the `down` sample once the long-press delay has elapsed. */
  readonly phase: 'down' | 'move' | 'up' | 'cancel' | 'hold';
  readonly pressure: number;
  /** Milliseconds since the Unix epoch. */
  readonly timeMs: number;
  /** Whether a mouse's right button is pressed. */
  readonly isSecondaryButton?: boolean;
  /** Whether a stylus touches with its eraser end, or with its button pressed. */
  readonly isErasing?: boolean;
}

/** What the active tool does with a pointer that operates it. */
export type ToolInput = 'ink' | 'drag' | 'none';

/**
 * `target` began on a handle or a selection, and `scrub` on the scrubber's thumb. `erase` is a
 * stylus while its samples have `isErasing`.
 */
export type CaptureKind = 'ink' | 'drag' | 'target' | 'longPress' | 'scrub' | 'erase';

export type InputAction =
  | { readonly type: 'capture'; readonly kind: CaptureKind; readonly sample: PointerSample }
  | { readonly type: 'tap'; readonly sample: PointerSample }
  | { readonly type: 'multiFingerTap'; readonly fingerCount: number }
  /** Scales the view about `from`, then moves that point to `to`. */
  | { readonly type: 'moveView'; readonly from: Point; readonly to: Point; readonly scale: number }
  /** `velocity` is in dp per second. */
  | { readonly type: 'fling'; readonly velocity: Point }
  /** `beginNavigation` stops a fling and saves the view that `revertNavigation` restores. */
  | { readonly type: 'beginNavigation' | 'revertNavigation' | 'stylusDetected' };
