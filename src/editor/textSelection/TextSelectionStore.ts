import { action, computed, makeObservable, observable, observableRef } from 'mobx';
import type { PagePointer } from '../../canvas/input/pagePointer';
import type { PageStructureSource } from '../../documents/PageStructureSource';
import { getDistance, type Point } from '../../domain/geometry/geometry';
import type { OrientedRect } from '../../domain/geometry/pageGeometry';
import { listFlowRanges } from '../../domain/structure/readingOrder';
import type { TextRange } from '../../domain/text/foldText';
import { getRangeRects } from '../../domain/text/textGeometry';
import type { TextLayout } from '../../domain/text/textLayout';
import {
  extendRangeToPoint,
  extendRangeToWord,
  findCharacterAtPoint,
  findWordAtPoint,
  getRangeText,
} from '../../domain/text/textSelection';
import type { PageTextSource } from '../../search/PageTextSource';
import type { Drag } from '../tools/InputHandler';

/** Pointer movement up to this distance does not extend the selection. */
const TOUCH_SLOP_DP = 6;
/** A drag over more pages leaves the selection as it is. Their text stays within its cache. */
const MAX_PAGE_COUNT = 16;

export type LayoutSource = Pick<PageTextSource, 'loadLayout' | 'getLoadedLayout'>;

export interface SelectionSources {
  readonly textSource: LayoutSource;
  readonly structureSource: Pick<PageStructureSource, 'loadStructure'>;
}

export interface PageRanges {
  readonly pageIndex: number;
  readonly layout: TextLayout;
  /** In reading order. */
  readonly ranges: readonly TextRange[];
}

/** The selected text of one page. */
export interface SelectionPart extends PageRanges {
  /** One per line. */
  readonly rects: readonly OrientedRect[];
}

/** The drag of a handle. `focus` is the centre of its glyph, on the page of the pointer. */
interface HandleDrag {
  readonly anchorPageIndex: number;
  readonly focus: Point;
}

interface PagePosition {
  readonly pageIndex: number;
  readonly range: TextRange;
}

/** The selected text. From one page to the next it follows the reading order of the body text. */
export class TextSelectionStore {
  /** In page order, and never empty. */
  activeSelection: readonly SelectionPart[] | null = null;
  isDragging = false;
  private pendingUpdate: Promise<unknown> = Promise.resolve();
  /** Increases with each change that makes a pending update obsolete. */
  private version = 0;

  constructor(
    private readonly getSources: () => SelectionSources,
    private readonly reportError: (error: unknown) => void,
  ) {
    makeObservable(this, {
      activeSelection: observableRef,
      isDragging: observable,
      text: computed,
      selectRanges: action,
      beginSelectionDrag: action,
      clearSelection: action,
    });
  }

  get text(): string {
    return (this.activeSelection ?? [])
      .flatMap(({ layout, ranges }) => ranges.map((range) => getRangeText(layout, range)))
      .join('\n');
  }

  getPart(pageIndex: number): SelectionPart | undefined {
    return this.activeSelection?.find((part) => part.pageIndex === pageIndex);
  }

  selectRanges(pages: readonly PageRanges[]): void {
    const parts = pages
      .map((page) => ({
        ...page,
        rects: page.ranges.flatMap((range) => getRangeRects(page.layout, range)),
      }))
      .filter(({ rects }) => rects.length > 0);
    this.activeSelection = parts.length > 0 ? parts : null;
  }

  clearSelection(): void {
    this.version++;
    this.activeSelection = null;
  }

  /** Resolves once the selection reflects the last position of the latest drag. */
  async waitForPages(): Promise<void> {
    await this.pendingUpdate;
  }

  /**
   * Selects from the range that `findAnchor` returns to the pointer, or to the handle's focus moved
   * as far as the pointer has. The pages' text may load during the drag or after it.
   */
  beginSelectionDrag(
    start: PagePointer,
    findAnchor: (layout: TextLayout) => TextRange | null,
    handle?: HandleDrag,
  ): Drag {
    const pageIndex = handle?.anchorPageIndex ?? start.pageIndex;
    const slopDp = start.pointerType === 'mouse' ? 0 : TOUCH_SLOP_DP;
    // Touch input is too imprecise for character granularity.
    const [extendRange, findRange] =
      start.pointerType === 'touch'
        ? [extendRangeToWord, findWordAtPoint]
        : [extendRangeToPoint, findCharacterAtPoint];
    const origin = handle?.focus ?? start.point;
    let pointer = handle ? start : null;
    const getFocus = ({ x, y }: Point): Point => ({
      x: origin.x + x - start.point.x,
      y: origin.y + y - start.point.y,
    });
    const updateSelection = async (): Promise<void> => {
      const version = ++this.version;
      const { textSource } = this.getSources();
      const layout =
        textSource.getLoadedLayout(pageIndex) ?? (await textSource.loadLayout(pageIndex));
      const anchor = findAnchor(layout);
      let pages: PageRanges[] | null = null;
      if (anchor && pointer && pointer.pageIndex !== pageIndex) {
        const { pageIndex: focusIndex, point } = pointer;
        if (Math.abs(focusIndex - pageIndex) >= MAX_PAGE_COUNT) return;
        const range = findRange(await textSource.loadLayout(focusIndex), getFocus(point), Infinity);
        pages =
          range &&
          (await this.loadRanges({ pageIndex, range: anchor }, { pageIndex: focusIndex, range }));
      }
      if (version !== this.version) return;
      const range =
        anchor && pointer
          ? extendRange(layout, anchor, getFocus(pointer.mapToPage(pageIndex)))
          : anchor;
      this.selectRanges(pages ?? [{ pageIndex, layout, ranges: range ? [range] : [] }]);
    };
    const requestUpdate = (): void => {
      this.pendingUpdate = updateSelection().catch(this.reportError);
    };
    const endDrag = action(() => {
      this.isDragging = false;
    });
    this.isDragging = true;
    requestUpdate();
    return {
      move: (latest) => {
        if (pointer === null && getDistance(start.screenPoint, latest.screenPoint) <= slopDp)
          return;
        pointer = latest;
        requestUpdate();
      },
      end: endDrag,
      cancel: endDrag,
    };
  }

  /** The two positions are on different pages, in either order. */
  private async loadRanges(anchor: PagePosition, focus: PagePosition): Promise<PageRanges[]> {
    const [first, last] = anchor.pageIndex < focus.pageIndex ? [anchor, focus] : [focus, anchor];
    return Promise.all(
      Array.from({ length: last.pageIndex + 1 - first.pageIndex }, async (_, offset) => {
        const pageIndex = first.pageIndex + offset;
        const structure = await this.getSources().structureSource.loadStructure(pageIndex);
        const startOffset = offset === 0 ? first.range.start : null;
        const endOffset = pageIndex === last.pageIndex ? last.range.end : null;
        const ranges = listFlowRanges(structure, startOffset, endOffset);
        return { pageIndex, layout: structure.layout, ranges };
      }),
    );
  }
}
