import type { Point, Rect } from '../../domain/geometry/geometry';
import type { InkPoint, InkStyle } from '../../domain/ink/inkPath';
import type { PointerType } from '../../domain/input/pointerEvent';

/** A pointer's position on the nearest page. `point` may lie outside that page. */
export interface PagePointer {
  readonly pageId: string;
  readonly pageIndex: number;
  readonly point: Point;
  /** In dp from the top left of the canvas. */
  readonly screenPoint: Point;
  readonly pointerType: PointerType;
  /** The dp per page point. */
  readonly scale: number;
  /** Returns the position in another page's points, such as the page on which a drag began. */
  mapToPage(pageIndex: number): Point;
}

export interface DrawnStroke {
  readonly pageIndex: number;
  readonly style: InkStyle;
  readonly points: readonly InkPoint[];
  readonly startedAt: number;
}

/** An area that any pointer drags instead of scrolling or writing, such as a handle. */
export interface DragArea {
  readonly pageIndex: number;
  readonly rect: Rect;
  /** If true, only pointers that cannot use the active tool drag the area. */
  readonly hasToolPrecedence?: boolean;
}
