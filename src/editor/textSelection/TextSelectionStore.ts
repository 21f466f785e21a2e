import { action, computed, makeObservable, observable, observableRef } from 'mobx';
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
import type { PageTextSource } from '../../search/PageTextSource';
import type { Drag } from '../tools/InputHandler';

/** Pointer movement up to this distance does not extend the selection. */
const TOUCH_SLOP_DP = 6;

export type LayoutSource = Pick<PageTextSource, 'loadLayout' | 'getLoadedLayout'>;

export interface TextSelection {
  readonly pageId: string;
  readonly pageIndex: number;
  readonly layout: TextLayout;
  readonly range: TextRange;
}

/** The selected text, which lies on one page. */
export class TextSelectionStore {
  activeSelection: TextSelection | null = null;
  isDragging = false;

  constructor(
    private readonly textSource: LayoutSource,
    private readonly reportError: (error: unknown) => void,
  ) {
    makeObservable(this, {
      activeSelection: observableRef,
      isDragging: observable,
      rects: computed,
      beginSelectionDrag: action,
      clearSelection: action,
    });
  }

  /** One per line. */
  get rects(): OrientedRect[] {
    return this.activeSelection
      ? getRangeRects(this.activeSelection.layout, this.activeSelection.range)
      : [];
  }

  get text(): string {
    return this.activeSelection
      ? getRangeText(this.activeSelection.layout, this.activeSelection.range)
      : '';
  }

  clearSelection(): void {
    this.activeSelection = null;
  }

  /**
   * Selects from the range that `findAnchor` returns to the pointer, or to `initialFocus` moved as
   * far as the pointer has. The page's layout may load during the drag or after it.
   */
  beginSelectionDrag(
    start: PagePointer,
    findAnchor: (layout: TextLayout) => TextRange | null,
    initialFocus: Point | null = null,
  ): Drag {
    const { pageId, pageIndex } = start;
    const slopDp = start.pointerType === 'mouse' ? 0 : TOUCH_SLOP_DP;
    // Touch input is too imprecise for character granularity.
    const extendRange = start.pointerType === 'touch' ? extendRangeToWord : extendRangeToPoint;
    const origin = initialFocus ?? start.point;
    let focus = initialFocus;
    const updateSelection = action((layout: TextLayout | undefined) => {
      if (layout === undefined) return;
      const anchor = findAnchor(layout);
      const range = anchor && focus ? extendRange(layout, anchor, focus) : anchor;
      this.activeSelection = range && { pageId, pageIndex, layout, range };
    });
    const endDrag = action(() => {
      this.isDragging = false;
    });
    this.isDragging = true;
    this.textSource.loadLayout(pageIndex).then(updateSelection, this.reportError);
    return {
      move: (pointer) => {
        if (focus === null && getDistance(start.screenPoint, pointer.screenPoint) <= slopDp) return;
        const { x, y } = pointer.mapToPage(pageIndex);
        focus = { x: origin.x + x - start.point.x, y: origin.y + y - start.point.y };
        updateSelection(this.textSource.getLoadedLayout(pageIndex));
      },
      end: endDrag,
      cancel: endDrag,
    };
  }
}
