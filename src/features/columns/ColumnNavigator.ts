import type { PagePointer } from '../../canvas/input/pagePointer';
import {
  COLUMN_PADDING_DP,
  getFitCamera,
  getFitZoom,
  getScreenRect,
} from '../../canvas/viewport/columnCamera';
import { clampCamera, isZoomedIn, type Camera } from '../../canvas/viewport/pageLayout';
import type { Viewport } from '../../canvas/viewport/Viewport';
import type { PageStructureSource } from '../../documents/PageStructureSource';
import { getRectIntersection, type Rect } from '../../domain/geometry/geometry';
import { findNearestBlock } from '../../domain/structure/readingOrder';

/** The height that two consecutive steps within a column have in common. */
const STEP_OVERLAP_DP = 40;
/** A zoom this close to a column's own counts as fitting it. */
const ZOOM_TOLERANCE = 0.15;
const MAX_SKIPPED_PAGE_COUNT = 8;

interface PageColumn {
  readonly pageIndex: number;
  readonly columnIndex: number;
  readonly rect: Rect;
}

/** Fits a page's columns to the view, and steps through them in reading order. */
export class ColumnNavigator {
  /** The column that the view follows, with the camera at which its animation ends. */
  private activeColumn: (PageColumn & { readonly camera: Camera }) | null = null;
  /** Steps run in order, each from the end of the previous one. */
  private lastStep: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly viewport: Viewport,
    private readonly structureSource: Pick<PageStructureSource, 'loadStructure'>,
  ) {}

  get hasActiveColumn(): boolean {
    return this.activeColumn !== null;
  }

  /** Fits the column at `pointer`, or returns to the page's width if the view is zoomed in. */
  async toggleFit({
    pageIndex,
    point,
    screenPoint,
  }: Pick<PagePointer, 'pageIndex' | 'point' | 'screenPoint'>): Promise<void> {
    const { viewport } = this;
    const wasZoomedIn = isZoomedIn(this.activeColumn?.camera ?? viewport.camera);
    this.activeColumn = null;
    if (wasZoomedIn) return viewport.toggleZoom(screenPoint);
    const structure = await this.structureSource.loadStructure(pageIndex);
    const block = findNearestBlock(structure, point);
    if (!block) return viewport.toggleZoom(screenPoint);
    const { columnIndex, type } = block;
    const column = { pageIndex, columnIndex, rect: structure.columns[columnIndex] };
    const camera = this.getCamera(column, viewport.camera, screenPoint.y, screenPoint.y);
    if (isZoomedIn(camera) || viewport.camera.zoom < 1) return this.showColumn(column, camera);
    // The column already fills the view. Text is enlarged from the start of its lines.
    const { x } = viewport.mapRectToScreen(pageIndex, column.rect);
    viewport.toggleZoom(type === 'figure' ? screenPoint : { x, y: screenPoint.y });
  }

  /** Scrolls by one screen within the active column, or from its end to the adjacent column. */
  queueStep(direction: 1 | -1): Promise<void> {
    const step = this.lastStep.then(() => this.performStep(direction));
    this.lastStep = Promise.allSettled([step]);
    return step;
  }

  /** Finds the column that the idle view shows, after the user or a jump has moved it. */
  async updateActiveColumn(): Promise<void> {
    const { viewport, activeColumn: active } = this;
    const camera = viewport.idleCamera;
    const isSame = (key: keyof Camera): boolean =>
      Math.abs(camera[key] - (active?.camera[key] ?? NaN)) < (key === 'zoom' ? 0.01 : 1);
    if (isSame('zoom') && isSame('x') && isSame('y')) return;
    if (!isSame('zoom')) this.activeColumn = null;
    if (!isSame('zoom') && !isZoomedIn(camera)) return;
    const pages = await Promise.all(
      viewport.listPageIndexes().map((index) => this.listColumns(index)),
    );
    if (camera !== viewport.idleCamera || !viewport.isIdle) return;
    const getVisibleArea = ({ pageIndex, rect }: PageColumn): number => {
      const overlap = getRectIntersection(
        viewport.mapRectToScreen(pageIndex, rect),
        viewport.screenRect,
      );
      return overlap ? overlap.width * overlap.height : 0;
    };
    const column = pages
      .flat()
      .sort((first, second) => getVisibleArea(second) - getVisibleArea(first))
      .at(0);
    const isFitted =
      column &&
      Math.abs(camera.zoom / getFitZoom(viewport.layout, column.pageIndex, column.rect) - 1) <
        ZOOM_TOLERANCE;
    this.activeColumn = column && (isSame('zoom') || isFitted) ? { ...column, camera } : null;
  }

  private async performStep(direction: 1 | -1): Promise<void> {
    const { activeColumn: active, viewport } = this;
    if (!active) return;
    const { layout } = viewport;
    const viewHeightDp = layout.viewSize.height;
    const camera = this.getCamera(active, active.camera, 0, 0);
    const { y, height } = getScreenRect(layout, camera, active.pageIndex, active.rect);
    const hiddenDp = direction > 0 ? y + height - viewHeightDp : -y;
    const stepDp = Math.min(hiddenDp + COLUMN_PADDING_DP, viewHeightDp - STEP_OVERLAP_DP);
    const scrolledCamera = clampCamera(layout, { ...camera, y: camera.y + direction * stepDp });
    if (hiddenDp > 1) return this.showColumn(active, scrolledCamera);
    const column = await this.findAdjacentColumn(active, direction);
    if (!column || this.activeColumn === null) return;
    const rect = getScreenRect(viewport.layout, camera, column.pageIndex, column.rect);
    const topCamera = this.getCamera(column, camera, rect.y, COLUMN_PADDING_DP);
    const endCamera = this.getCamera(
      column,
      camera,
      rect.y + rect.height,
      viewHeightDp - COLUMN_PADDING_DP,
    );
    this.showColumn(column, direction < 0 && endCamera.y > topCamera.y ? endCamera : topCamera);
  }

  private async listColumns(pageIndex: number): Promise<PageColumn[]> {
    const { columns } = await this.structureSource.loadStructure(pageIndex);
    return columns.map((rect, columnIndex) => ({ pageIndex, columnIndex, rect }));
  }

  private async findAdjacentColumn(
    from: PageColumn,
    direction: 1 | -1,
  ): Promise<PageColumn | undefined> {
    let column = (await this.listColumns(from.pageIndex))[from.columnIndex + direction] as
      PageColumn | undefined;
    for (let distance = 1; !column && distance <= MAX_SKIPPED_PAGE_COUNT; distance++) {
      const pageIndex = from.pageIndex + direction * distance;
      if (pageIndex < 0 || pageIndex >= this.viewport.layout.pageCount) break;
      column = (await this.listColumns(pageIndex)).at(direction > 0 ? 0 : -1);
    }
    return column;
  }

  private getCamera(
    { pageIndex, rect }: PageColumn,
    camera: Camera,
    fromY: number,
    toY: number,
  ): Camera {
    const { layout, sharedCamera } = this.viewport;
    return getFitCamera(layout, camera, pageIndex, rect, {
      fromY,
      toY,
      maxZoom: sharedCamera.maxZoom,
    });
  }

  private showColumn(column: PageColumn, camera: Camera): void {
    this.activeColumn = { ...column, camera };
    this.viewport.animateCamera(() => camera);
  }
}
