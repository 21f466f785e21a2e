import type { Point } from '../domain/geometry/geometry';
import type { Unsubscribe } from '../domain/task';

export type Shortcut = 'undo' | 'redo' | 'find' | 'cut' | 'copy' | 'paste' | 'delete';

export interface KeyPress {
  /** The key's character in either case, or "\b" for Backspace and Delete. */
  readonly key: string;
  /** Whether Control or Command is held. */
  readonly isCommand: boolean;
  readonly isShift: boolean;
}

export const SHORTCUTS_BY_KEY: Partial<Record<string, Shortcut>> = {
  z: 'undo',
  y: 'redo',
  f: 'find',
  x: 'cut',
  c: 'copy',
  v: 'paste',
};

/** `isTyping` is whether a text field has the focus. */
export function findShortcut(
  { key, isCommand, isShift }: KeyPress,
  isTyping: boolean,
): Shortcut | undefined {
  const shortcut = isCommand ? SHORTCUTS_BY_KEY[key.toLowerCase()] : undefined;
  if (isTyping && shortcut !== 'find') return undefined;
  if (key === '\b') return 'delete';
  return shortcut === 'undo' && isShift ? 'redo' : shortcut;
}

export interface WheelInput {
  /** In dp from the top left of the view. */
  readonly position: Point;
  readonly delta: Point;
  readonly isZooming: boolean;
}

/** A hardware keyboard and a mouse wheel. On iOS, the canvas receives the wheel as a gesture instead. */
export interface DesktopInput {
  /** A shortcut that a focused text field uses itself is not reported. */
  subscribeToShortcut(shortcut: Shortcut, listener: () => void): Unsubscribe;
  /** `view` is the ref of a mounted `View`. */
  subscribeToWheel(view: object, listener: (input: WheelInput) => void): Unsubscribe;
}
