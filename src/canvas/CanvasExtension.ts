import type { ReactNode } from 'react';
import type { Rect } from '../domain/geometry/geometry';
import type { DrawnStroke, PagePointer } from './input/pagePointer';
import type { PageGeometry } from '../domain/geometry/pageGeometry';
import type { PageContent } from '../documents/PageContent';

export interface Drag {
  move(pointer: PagePointer): void;
  end?(): void;
  /** A second finger or the system took over. */
  cancel?(): void;
}

/** An area that any pointer drags instead of scrolling or writing, such as a handle. */
export interface DragTarget {
  readonly pageIndex: number;
  readonly rect: Rect;
  /** A pointer that can use the active tool does so, and only the others drag. */
  readonly yieldsToTool?: boolean;
  beginDrag(pointer: PagePointer): Drag;
}

/** From bottom to top: background, `images`, `markup`, ink, `objects`, `selection`, active stroke. */
export type PageLayerName = 'images' | 'markup' | 'objects' | 'selection';

export interface RenderedPage {
  readonly pageId: string;
  readonly pageIndex: number;
  readonly geometry: PageGeometry;
  readonly content: PageContent;
  /** The dp per page point when the view was last at rest. */
  readonly scale: number;
  /** Observable. Empty until the engine has answered the first call. */
  readonly getDarkRegions: () => readonly Rect[];
}

/**
 * Adds drawing and input to a canvas. Every member may read MobX observables. Input goes to
 * extensions in list order until one handles it.
 */
export interface CanvasExtension {
  /** Returns Skia elements in page points. React context is not available in them. */
  renderPageLayer?(layer: PageLayerName, page: RenderedPage): ReactNode;
  /** Returns React Native views, placed absolutely over the canvas. */
  renderOverlay?(): ReactNode;
  readonly dragTargets?: readonly DragTarget[];
  /** Returns true when it handled the tap. A drag that does not move is followed by a tap. */
  handleTap?(pointer: PagePointer): boolean;
  /** Also receives a right click and a double click. The drag follows the held pointer. */
  handleLongPress?(pointer: PagePointer): Drag | null;
  /** Receives the pointer of a dragging tool, and a mouse drag in reading mode. */
  beginDrag?(pointer: PagePointer): Drag | null;
  /** Whether `handleStrokeStart` would dismiss something. A pen tap that does so leaves no dot. */
  readonly hasSelection?: boolean;
  /** Every extension is told of each stroke written on its canvas. */
  handleStrokeStart?(): void;
  handleStrokeEnd?(stroke: DrawnStroke): void;
}
export type { PagePointer, DrawnStroke } from './input/pagePointer';
