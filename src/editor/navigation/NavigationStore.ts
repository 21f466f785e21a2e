import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { Editor } from '../Editor';
import { isZoomedIn } from '../../canvas/viewport/pageLayout';
import type { PageStructureSource } from '../../documents/PageStructureSource';
import type { Page, ReadingPosition } from '../../domain/entities';
import {
  clampValue,
  containsPoint,
  getDistance,
  getRectCenter,
  type Rect,
} from '../../domain/geometry/geometry';
import { invertMatrix, transformPoint, transformRect } from '../../domain/geometry/matrix';
import { getDisplayedSize, getPageToDisplayMatrix } from '../../domain/geometry/pageGeometry';
import type { Destination } from '../../domain/pdfContent';
import type { PdfDocument } from '../../engine/PdfDocument';
import { getPageLabel, type PageLabels } from './pageLabels';

/** A heading within this fraction of the page below the top of the view counts as current. */
const LOOKAHEAD_FRACTION = 0.03;
/** A heading within a page's top margin counts as current as soon as that page does. */
const TOP_MARGIN_FRACTION = 0.15;
const MAX_PAGE_FRACTION = 0.999;
/** Beyond this distance from a jump's target, `returnPageIndex` is null. */
const MAX_RETURN_DISTANCE_PAGES = 3;
const MIN_JUMP_DISTANCE_DP = 1;

interface Jump {
  readonly origin: ReadingPosition;
  readonly targetPageId: string;
  /** Consecutive reveals, as through search hits, share the first one's origin. */
  readonly isReveal: boolean;
}

/** The current page, page labels, and the jump history. */
export class NavigationStore {
  pageLabels: PageLabels = null;
  /** The number of calls of `returnFromJump`, each of which cancels a pending reveal. */
  returnCount = 0;
  private jumps: readonly Jump[] = [];
  private revealCount = 0;

  constructor(
    private readonly editor: Pick<Editor, 'model' | 'viewport' | 'pageMeasurer'>,
    private readonly onJump: () => void,
    private readonly getStructureSource?: () => PageStructureSource | undefined,
  ) {
    makeObservable<this, 'jumps'>(this, {
      pageLabels: observableRef,
      jumps: observableRef,
      currentPosition: computed,
      returnPageIndex: computed,
      showPage: action,
      recordJump: action,
      returnFromJump: action,
      clearHistory: action,
    });
  }

  get pages(): readonly Page[] {
    return this.editor.model.storedPages;
  }

  get currentPageIndex(): number {
    return this.editor.viewport.currentPageIndex;
  }

  get currentPage(): Page {
    return this.pages[this.currentPageIndex];
  }

  /** The current page's index plus the scroll position as a fraction of that page. */
  get currentPosition(): number {
    const fraction = this.editor.viewport.position.yFraction + LOOKAHEAD_FRACTION;
    return this.currentPageIndex + clampValue(fraction, TOP_MARGIN_FRACTION, MAX_PAGE_FRACTION);
  }

  /** The top of the view, or the whole current page while its top is in or near the view. */
  get currentDestination(): Destination {
    const { viewport } = this.editor;
    const pageIndex = this.currentPageIndex;
    const geometry = viewport.getPageGeometry(pageIndex);
    const pageToDisplay = getPageToDisplayMatrix(geometry);
    const { y } = transformRect(
      pageToDisplay,
      viewport.mapRectToPage(pageIndex, viewport.screenRect),
    );
    const isNearTop = y < LOOKAHEAD_FRACTION * getDisplayedSize(geometry).height;
    return {
      pageIndex,
      point: isNearTop ? null : transformPoint(invertMatrix(pageToDisplay), { x: 0, y }),
    };
  }

  /** The page from which the last jump began. */
  get returnPageIndex(): number | null {
    const jump = this.jumps.at(-1);
    if (!jump) return null;
    const { model } = this.editor;
    const distance = Math.abs(model.getPageIndex(jump.targetPageId) - this.currentPageIndex);
    const originIndex = model.getPageIndex(jump.origin.pageId);
    return originIndex < 0 || distance > MAX_RETURN_DISTANCE_PAGES ? null : originIndex;
  }

  async loadPageLabels(pdf: Pick<PdfDocument, 'getPageLabels'>): Promise<void> {
    const pageLabels = await pdf.getPageLabels();
    runInAction(() => (this.pageLabels = pageLabels));
  }

  getPageLabel(pageIndex: number): string {
    return getPageLabel(this.pageLabels, pageIndex);
  }

  /** Returns `destination` in the unit of `currentPosition`. */
  getDestinationPosition({ pageIndex, point }: Destination): number {
    if (point === null) return pageIndex;
    const geometry = this.editor.viewport.getPageGeometry(pageIndex);
    const { y } = transformPoint(getPageToDisplayMatrix(geometry), point);
    return pageIndex + clampValue(y / getDisplayedSize(geometry).height, 0, MAX_PAGE_FRACTION);
  }

  jumpTo({ pageIndex, point }: Destination): Promise<void> {
    return this.performJump(pageIndex, false, () =>
      this.editor.viewport.scrollToPage(pageIndex, point),
    );
  }

  /** Unlike `jumpTo`, this scrolls only if `rect`, or the width of its column, is out of view. */
  async revealRect(pageIndex: number, rect: Rect): Promise<void> {
    const { viewport } = this.editor;
    const revealCount = ++this.revealCount;
    // A page that cannot be analysed shows its own error.
    const [structure] = await Promise.allSettled([
      isZoomedIn(viewport.camera) ? this.getStructureSource?.()?.loadStructure(pageIndex) : null,
    ]);
    if (revealCount !== this.revealCount) return;
    const columns = structure.status === 'fulfilled' ? (structure.value?.columns ?? []) : [];
    const column = columns.findLast((other) => containsPoint(other, getRectCenter(rect)));
    return this.performJump(pageIndex, true, () =>
      column
        ? viewport.revealRectInColumn(pageIndex, rect, column)
        : viewport.revealRect(pageIndex, rect),
    );
  }

  /** Scrolls at once, unlike `jumpTo`. Reveals that follow keep `origin` as the way back. */
  showPage(pageIndex: number, origin: ReadingPosition | null): void {
    this.editor.viewport.scrollToPage(pageIndex);
    if (origin) this.recordJump(origin, pageIndex, true);
  }

  /** For a move that has happened. One that stays at the top of its page is no jump. */
  recordJump(origin: ReadingPosition, targetIndex = this.currentPageIndex, isReveal = false): void {
    const targetPageId = this.editor.model.pages[targetIndex].id;
    if (origin.pageId !== targetPageId || origin.yFraction > TOP_MARGIN_FRACTION)
      this.jumps = [...this.jumps, { origin, targetPageId, isReveal }];
  }

  returnFromJump(): void {
    this.returnCount++;
    this.revealCount++;
    const position = this.jumps.at(-1)?.origin;
    this.jumps = this.jumps.slice(0, -1);
    if (position) this.editor.viewport.setPosition(position);
  }

  clearHistory(): void {
    this.jumps = [];
  }

  private async performJump(
    pageIndex: number,
    isReveal: boolean,
    moveView: () => void,
  ): Promise<void> {
    const { viewport, pageMeasurer } = this.editor;
    const targetPageId = this.pages[pageIndex].id;
    this.onJump();
    // A position within a page depends on that page's own size and rotation. A page that cannot be
    // measured is still a valid target, and shows its own error.
    await Promise.allSettled([pageMeasurer?.measurePage(pageIndex)]);
    runInAction(() => {
      const { position, camera } = viewport;
      const lastJump = this.returnPageIndex === null ? undefined : this.jumps.at(-1);
      const isRevealOnPage = isReveal && pageIndex === this.currentPageIndex;
      moveView();
      if (isReveal && lastJump?.isReveal) {
        this.jumps = [...this.jumps.slice(0, -1), { ...lastJump, targetPageId }];
      } else if (!isRevealOnPage && getDistance(camera, viewport.camera) >= MIN_JUMP_DISTANCE_DP) {
        this.jumps = [...this.jumps, { origin: position, targetPageId, isReveal }];
      }
    });
  }
}
