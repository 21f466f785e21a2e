import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import type { Drag } from '../../canvas/CanvasExtension';
import type { PagePointer } from '../../canvas/input/pagePointer';
import { getDistance, type Point } from '../../domain/geometry/geometry';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import type { TextRange } from '../../domain/text/foldText';
import { getRangeRects } from '../../domain/text/textGeometry';
import type { TextLayout } from '../../domain/text/textLayout';
import {
  extendRangeToPoint,
  extendRangeToWord,
  getRangeText,
} from '../../domain/text/textSelection';
import type { PageCache } from '../../documents/PageCache';

/** A held finger drifts by this much without meaning to extend the selection. */
const TOUCH_SLOP_DP = 6;

export interface TextSelection {
  readonly pageId: string;
  readonly pageIndex: number;
  readonly layout: TextLayout;
  readonly range: TextRange;
}

/** The selected text, which lies on one page. */
export class SelectionStore {
  current: TextSelection | null = null;
  isDragging = false;

  constructor(
    private readonly textLayouts: PageCache<TextLayout>,
    private readonly reportError: (error: unknown) => void,
  ) {
    makeObservable(this, {
      current: observableRef,
      isDragging: observable,
      rects: computed,
      beginSelectionDrag: action,
      clearSelection: action,
    });
  }

  /** One per line. */
  get rects(): OrientedRect[] {
    return this.current ? getRangeRects(this.current.layout, this.current.range) : [];
  }

  get text(): string {
    return this.current ? getRangeText(this.current.layout, this.current.range) : '';
  }

  clearSelection(): void {
    this.current = null;
  }

  /**
   * Selects from the range that `findAnchor` returns to the pointer, or to `initialFocus` moved as
   * far as the pointer has. The page's layout may arrive during the drag or after it.
   */
  beginSelectionDrag(
    start: PagePointer,
    findAnchor: (layout: TextLayout) => TextRange | null,
    initialFocus: Point | null = null,
  ): Drag {
    const { pageId, pageIndex } = start;
    const slopDp = start.pointerType === 'mouse' ? 0 : TOUCH_SLOP_DP;
    // A finger cannot aim at one character.
    const extendRange = start.pointerType === 'touch' ? extendRangeToWord : extendRangeToPoint;
    const origin = initialFocus ?? start.point;
    let focus = initialFocus;
    const updateSelection = action((layout: TextLayout | undefined) => {
      if (layout === undefined) return;
      const anchor = findAnchor(layout);
      const range = anchor && focus ? extendRange(layout, anchor, focus) : anchor;
      this.current = range && { pageId, pageIndex, layout, range };
    });
    const endDrag = action(() => (this.isDragging = false));
    this.isDragging = true;
    this.textLayouts.loadValue(pageIndex).then(updateSelection, this.reportError);
    return {
      move: (pointer) => {
        if (focus === null && getDistance(start.screenPoint, pointer.screenPoint) <= slopDp) return;
        const { x, y } = pointer.mapToPage(pageIndex);
        focus = { x: origin.x + x - start.point.x, y: origin.y + y - start.point.y };
        updateSelection(this.textLayouts.getLoadedValue(pageIndex));
      },
      end: endDrag,
      cancel: endDrag,
    };
  }
}
