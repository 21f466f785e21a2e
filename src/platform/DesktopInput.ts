import type { Point } from '../domain/geometry';
import type { Unsubscribe } from '../domain/task';

export type Shortcut = 'undo' | 'redo' | 'find' | 'cut' | 'copy' | 'paste' | 'delete';

export interface WheelInput {
  /** In dp from the top left of the view. */
  readonly position: Point;
  readonly delta: Point;
  readonly isZooming: boolean;
}

/** Key presses and the mouse wheel, which React Native reports only in a browser. */
export interface DesktopInput {
  /** A shortcut that a focused text field uses itself is not reported. */
  subscribeToShortcut(shortcut: Shortcut, listener: () => void): Unsubscribe;
  /** `view` is the ref of a mounted `View`. */
  subscribeToWheel(view: object, listener: (input: WheelInput) => void): Unsubscribe;
}
