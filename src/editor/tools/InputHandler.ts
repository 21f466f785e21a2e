import type { ReactNode } from 'react';
import type { DragArea, DrawnStroke, PagePointer } from '../../canvas/input/pagePointer';
import type { PageOverlay } from '../../canvas/scene/PageOverlay';
import type { ChangeSet } from '../../domain/changes/changeSet';
import type { Point } from '../../domain/geometry/geometry';

/** Input goes to the highest priority first. Two handlers of one canvas cannot share a value. */
export const INPUT_PRIORITY = {
  /** Observes double taps, and consumes nothing. */
  barToggleCancellation: 200,
  /** A tap on tape operates it whichever tool is active. */
  tape: 120,
  /** A tool that consumes its input before every handler. */
  exclusiveTool: 110,
  // A tap clears a selection or a focus before it does anything else.
  itemSelection: 100,
  formFocus: 90,
  preview: 85,
  textSelection: 80,
  /** A drag to the other pane. The handles of a text selection precede it. */
  excerptRegion: 78,
  // The user's items, from the top layer down.
  redactionMark: 75,
  annotation: 70,
  textBox: 60,
  image: 50,
  excerpt: 45,
  tool: 40,
  playback: 35,
  zoomWindow: 30,
  // The PDF's own content lies beneath everything else.
  link: 20,
  formField: 10,
  columns: 6,
  barToggle: 1,
} as const;

/**
 * The state of one pressed pointer. Its changes are shown at once, and are stored as one undo step
 * when it ends, or reverted when it is cancelled.
 */
export interface Drag {
  readonly initialChange?: ChangeSet;
  move(pointer: PagePointer): ChangeSet | void;
  end?(): ChangeSet | void;
  /** Called when a second finger or the system cancels the pointer. */
  cancel?(): void;
}

export interface DragTarget extends DragArea {
  beginDrag(pointer: PagePointer): Drag;
}

/**
 * Receives a canvas's input, and draws its cursor or handles in `renderPageLayer`. Every member may
 * read MobX observables.
 */
export interface InputHandler extends PageOverlay {
  /** See `INPUT_PRIORITY`. */
  readonly priority: number;
  readonly dragTargets?: readonly DragTarget[];
  /** Whether `handleStrokeStart` would dismiss something. A pen tap that does so leaves no dot. */
  readonly hasSelection?: boolean;
  /** Returns false to propagate the tap. A drag that does not move is followed by a tap. */
  handleTap?(pointer: PagePointer): ChangeSet | boolean;
  /** Receives the second of two taps, if nothing handled the first. By default it toggles the zoom. */
  handleDoubleTap?(pointer: PagePointer): boolean;
  /**
   * Offered an ink tool's tap. Returns true to consume it, so that it leaves no dot. `followsStroke`
   * is true for what is probably a dot of the handwriting just before it.
   */
  handleInkTap?(pageIndex: number, point: Point, followsStroke: boolean): boolean;
  /** Also receives a right click and a double click. The drag tracks the pressed pointer. */
  handleLongPress?(pointer: PagePointer): Drag | null;
  /** Receives the pointer of a `drag` tool, and a mouse drag while the tool's input is `none`. */
  beginDrag?(pointer: PagePointer): Drag | null;
  /** Every handler is notified of each stroke on its canvas. */
  handleStrokeStart?(): void;
  handleStrokeEnd?(stroke: DrawnStroke): void;
  /** Called synchronously, so that one action can change the tool and then select something. */
  handleToolChange?(): void;
  /** Returns React Native views, positioned absolutely over the canvas. */
  renderControls?(): ReactNode;
}
