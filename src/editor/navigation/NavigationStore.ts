import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { Editor } from '../Editor';
import type { Page, ReadingPosition } from '../../domain/entities';
import { clampValue, type Rect } from '../../domain/geometry/geometry';
import { transformPoint } from '../../domain/geometry/matrix';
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

interface Jump {
  readonly origin: ReadingPosition;
  readonly targetPageIndex: number;
}

/** The current page, page labels, and the jump history. */
export class NavigationStore {
  pageLabels: PageLabels = null;
  private jumps: readonly Jump[] = [];

  constructor(
    private readonly editor: Pick<Editor, 'model' | 'viewport' | 'pageMeasurer'>,
    private readonly onJump: () => void,
  ) {
    makeObservable<this, 'jumps'>(this, {
      pageLabels: observableRef,
      jumps: observableRef,
      currentPosition: computed,
      returnPageIndex: computed,
      returnFromJump: action,
      clearHistory: action,
    });
  }

  get pages(): readonly Page[] {
    return this.editor.model.pages;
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

  /** The page from which the last jump began. */
  get returnPageIndex(): number | null {
    const jump = this.jumps.at(-1);
    if (!jump || Math.abs(jump.targetPageIndex - this.currentPageIndex) > MAX_RETURN_DISTANCE_PAGES)
      return null;
    return this.editor.model.getPageIndex(jump.origin.pageId);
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

  async jumpTo({ pageIndex, point }: Destination): Promise<void> {
    const { viewport } = this.editor;
    await this.prepareJump(pageIndex);
    runInAction(() => {
      this.jumps = [...this.jumps, { origin: viewport.position, targetPageIndex: pageIndex }];
      viewport.scrollToPage(pageIndex, point);
    });
  }

  /** Unlike `jumpTo`, this adds no history entry. */
  async revealRect(pageIndex: number, rect: Rect): Promise<void> {
    await this.prepareJump(pageIndex);
    this.editor.viewport.revealRect(pageIndex, rect);
  }

  returnFromJump(): void {
    const position = this.jumps.at(-1)?.origin;
    this.jumps = this.jumps.slice(0, -1);
    if (position) this.editor.viewport.setPosition(position);
  }

  clearHistory(): void {
    this.jumps = [];
  }

  /** A position within a page depends on that page's own size and rotation. */
  private async prepareJump(pageIndex: number): Promise<void> {
    this.onJump();
    // A page that cannot be measured is still a valid target, and shows its own error.
    await Promise.allSettled([this.editor.pageMeasurer?.measurePage(pageIndex)]);
  }
}
