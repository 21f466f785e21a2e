import { compareShallow, makeAutoObservable, observableRef, reaction } from 'mobx';
import { PixelRatio } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import type { Page, ReadingPosition } from '../../domain/entities';
import {
  clampValue,
  getRectCenter,
  getRectIntersection,
  inflateRect,
  type Point,
  type Rect,
  type Size,
} from '../../domain/geometry/geometry';
import {
  invertMatrix,
  transformPoint,
  transformRect,
  type Matrix,
} from '../../domain/geometry/matrix';
import { getWritableRect, type PageGeometry } from '../../domain/geometry/pageGeometry';
import { haveEqualSpace } from '../../domain/pages/page';
import type { Destination } from '../../domain/pdfContent';
import type { Unsubscribe } from '../../domain/task';
import type { DocumentModel } from '../../documents/DocumentModel';
import {
  createSharedCamera,
  jumpCamera,
  moveCamera,
  replaceLayout,
  writeCamera,
  type SharedCamera,
} from './sharedCamera';
import { getColumnRevealCamera } from './columnCamera';
import * as pageLayout from './pageLayout';
import type { Camera, LayoutOptions, PageLayout } from './pageLayout';
import { ScrollSpeed } from './ScrollSpeed';

export type PageList = Pick<DocumentModel, 'pages' | 'storedPages' | 'getPageIndex'>;

const IDLE_DELAY_MS = 90;
const PUBLISH_DISTANCE_DP = 120;
const DOUBLE_TAP_ZOOM = 2.5;
const REVEAL_MARGIN_DP = 48;
/** A page loses the focus once the view has scrolled by this fraction of its height. */
const MAX_FOCUS_SCROLL_FRACTION = 0.25;
/** Lets positions be set before the canvas is measured. */
const INITIAL_VIEW_SIZE = { width: 400, height: 1 };

/** One view of a document: its layout, and a copy of the UI thread's camera. All of it is observable. */
export class Viewport {
  readonly sharedCamera: SharedCamera;
  readonly dispose: Unsubscribe;
  layout: PageLayout;
  /** Exact while the view is idle; during movement it is updated in steps. */
  camera: Camera = { x: 0, y: 0, zoom: 1 };
  /** The camera when the view was last idle. */
  idleCamera = this.camera;
  isIdle = true;
  /** Whether the view's current movement is an animation, and not the user's scrolling. */
  isAnimating = false;
  /** True while the text view is shown instead of the pages. */
  isReflowed = false;
  /** The latest jump's target, until the view moves. Unlike the camera, it identifies a column. */
  jumpTarget: Destination | null = null;
  readonly scrollSpeed = new ScrollSpeed();
  private latestCamera = this.camera;
  private jumpCount = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private focusedPageId: string | null = null;
  private scrollSinceFocusDp = 0;
  private pendingJump: (() => void) | null = null;

  constructor(
    private readonly model: PageList,
    maxZoom: number,
    private options: LayoutOptions = {},
  ) {
    this.options = { isTwoPageView: false, ...options };
    this.layout = pageLayout.createPageLayout(model.pages, INITIAL_VIEW_SIZE, options);
    this.sharedCamera = createSharedCamera(this.layout, maxZoom, PixelRatio.get());
    this.dispose = reaction(
      () => model.pages,
      (_pages, previousPages) => this.updateLayout(this.layout.viewSize, previousPages),
    );
    makeAutoObservable<this, 'model' | 'options' | 'latestCamera' | 'idleTimer' | 'pendingJump'>(
      this,
      {
        layout: observableRef,
        camera: observableRef,
        idleCamera: observableRef,
        jumpTarget: observableRef,
        sharedCamera: false,
        scrollSpeed: false,
        dispose: false,
        model: false,
        options: false,
        latestCamera: false,
        idleTimer: false,
        pendingJump: false,
      },
      { autoBind: true },
    );
  }

  get isMeasured(): boolean {
    return this.layout.viewSize !== INITIAL_VIEW_SIZE;
  }

  /** The page that was last touched or jumped to, or -1 after a scroll has cleared the focus. */
  get focusedPageIndex(): number {
    return this.focusedPageId === null ? -1 : this.model.getPageIndex(this.focusedPageId);
  }

  /** The page on which page commands act. It is never the provisional page. */
  get currentPageIndex(): number {
    return Math.min(this.insertionPageIndex, this.model.storedPages.length - 1);
  }

  /** The page that receives an item which is not placed by a pointer. */
  get insertionPageIndex(): number {
    if (this.focusedPageIndex >= 0) return this.focusedPageIndex;
    return Math.min(
      pageLayout.findCurrentPageIndex(this.layout, this.camera),
      this.model.pages.length - 1,
    );
  }

  get position(): ReadingPosition {
    return this.getPositionOnPage(this.currentPageIndex);
  }

  get screenRect(): Rect {
    return { x: 0, y: 0, ...this.layout.viewSize };
  }

  /** Returns the pages that `screenRect` spans vertically; by default, the visible ones. */
  listPageIndexes({ y, height }: Rect = this.screenRect, camera = this.camera): number[] {
    const firstIndex = pageLayout.findPageIndex(this.layout, camera, { x: -Infinity, y });
    const lastIndex = pageLayout.findPageIndex(this.layout, camera, { x: Infinity, y: y + height });
    const length = Math.min(lastIndex + 1, this.model.pages.length) - firstIndex;
    return Array.from({ length }, (_, offset) => firstIndex + offset);
  }

  getPositionOnPage(pageIndex: number): ReadingPosition {
    const anchor = pageLayout.getViewAnchor(this.layout, this.camera, pageIndex);
    return { pageId: this.model.pages[pageIndex].id, ...anchor };
  }

  /** Returns the centre of the part of the page that is in view, in page points. */
  getVisibleCenter(pageIndex: number): Point {
    const pageRect = getWritableRect(this.getPageGeometry(pageIndex));
    return getRectCenter(
      getRectIntersection(pageRect, this.mapRectToPage(pageIndex, this.screenRect)) ?? pageRect,
    );
  }

  /** Returns the top left of the view, in the page's points. */
  getViewOrigin(pageIndex: number): Point {
    return transformPoint(invertMatrix(this.getPageToScreenMatrix(pageIndex)), { x: 0, y: 0 });
  }

  /** An estimate for a PDF page that is not measured yet. */
  getPageGeometry(pageIndex: number): PageGeometry {
    return pageLayout.getLayoutGeometry(this.layout, pageIndex);
  }

  /** Returns the dp per page point. */
  getPageScale(pageIndex: number): number {
    return pageLayout.getPageScale(this.layout, this.zoom, pageIndex);
  }

  getPageToScreenMatrix(pageIndex: number): Matrix {
    return pageLayout.getPageToScreenMatrix(this.layout, this.camera, pageIndex);
  }

  mapRectToScreen(pageIndex: number, pageRect: Rect): Rect {
    return transformRect(this.getPageToScreenMatrix(pageIndex), pageRect);
  }

  mapRectToPage(pageIndex: number, screenRect: Rect): Rect {
    return transformRect(invertMatrix(this.getPageToScreenMatrix(pageIndex)), screenRect);
  }

  /** Makes a page current without moving the view. */
  focusPage(pageIndex: number): void {
    this.focusedPageId = this.model.pages.at(pageIndex)?.id ?? null;
    this.scrollSinceFocusDp = 0;
  }

  /** Aligns the top of the page, or `point` in page points, with the top of the view. */
  scrollToPage(pageIndex: number, point: Point | null = null): void {
    this.jumpToPage({ pageIndex, point }, ({ layout, camera }) => {
      const pageRect = pageLayout.getPageScreenRect(layout, camera, pageIndex);
      const target = point
        ? transformPoint(this.getPageToScreenMatrix(pageIndex), point)
        : pageRect;
      const y = clampValue(target.y, pageRect.y, pageRect.y + pageRect.height);
      const x = point ? camera.x + target.x - layout.marginDp : camera.x;
      return { x, y: camera.y + y - layout.marginDp, zoom: camera.zoom };
    });
  }

  /** Scrolls `pageRect` to the centre of the view, along each axis on which it is not fully visible. */
  revealRect(pageIndex: number, pageRect: Rect, marginDp = REVEAL_MARGIN_DP): void {
    this.jumpToPage({ pageIndex, point: pageRect }, ({ layout: { viewSize }, camera }) => {
      // The inset absorbs the rounding error of a rectangle that is flush with an edge.
      const rect = inflateRect(this.mapRectToScreen(pageIndex, pageRect), -0.01);
      const center = getRectCenter(rect);
      const fitsX = rect.x >= 0 && rect.x + rect.width <= viewSize.width;
      const fitsY = rect.y >= marginDp && rect.y + rect.height <= viewSize.height - marginDp;
      return {
        x: camera.x + (fitsX ? 0 : center.x - viewSize.width / 2),
        y: camera.y + (fitsY ? 0 : center.y - viewSize.height / 2),
        zoom: camera.zoom,
      };
    });
  }

  /** Like `revealRect`, and then zooms out and pans as far as needed to show the column's width. */
  revealRectInColumn(pageIndex: number, pageRect: Rect, columnRect: Rect): void {
    this.jumpToPage({ pageIndex, point: pageRect }, ({ layout, camera }) =>
      getColumnRevealCamera(layout, camera, pageIndex, columnRect, pageRect),
    );
    this.revealRect(pageIndex, pageRect);
  }

  /** Ignores a position whose page is no longer in the document. */
  setPosition(position: ReadingPosition): void {
    const pageIndex = this.model.getPageIndex(position.pageId);
    const anchor = { ...position, zoom: Math.min(position.zoom, this.sharedCamera.maxZoom) };
    this.jumpToPage({ pageIndex, point: null }, ({ layout }) =>
      pageLayout.getAnchoredCamera(layout, anchor, pageIndex),
    );
  }

  setReflowed(isReflowed: boolean): void {
    this.isReflowed = isReflowed;
  }

  setCamera(camera: Camera): void {
    this.publishCamera(pageLayout.clampCamera(this.layout, camera));
    scheduleOnUI(jumpCamera, this.sharedCamera, this.camera, ++this.jumpCount);
  }

  /** Animates to the camera that `getCamera` derives from the exact current one. */
  animateCamera(getCamera: (camera: Camera) => Camera): void {
    this.isAnimating = true;
    scheduleOnUI(writeCamera, this.sharedCamera, getCamera(this.latestCamera), true);
  }

  scrollBy(offset: Point): void {
    scheduleOnUI(moveCamera, this.sharedCamera, offset, { x: 0, y: 0 }, 1);
  }

  animateScrollBy(offset: Point): void {
    this.animateCamera(({ x, y, zoom }) => ({ x: x + offset.x, y: y + offset.y, zoom }));
  }

  zoomBy(scale: number, focus: Point): void {
    scheduleOnUI(moveCamera, this.sharedCamera, focus, focus, scale);
  }

  toggleZoom(focus: Point): void {
    this.animateCamera((camera) =>
      pageLayout.zoomCamera(
        camera,
        pageLayout.isZoomedIn(camera) ? 1 : DOUBLE_TAP_ZOOM,
        focus,
        focus,
      ),
    );
  }

  /** Keeps the options that `options` omits, and the position of the current page. */
  updateLayoutOptions(options: LayoutOptions): void {
    const previousOptions = this.options;
    this.options = { ...previousOptions, ...options };
    if (!compareShallow(this.options, previousOptions)) this.refreshLayout();
  }

  /** For a change in the results of `getCropRect`. */
  refreshLayout(): void {
    this.updateLayout(this.layout.viewSize, this.model.pages);
  }

  /** Ignores the empty size of a screen that is hidden behind another. */
  setViewSize({ width, height }: Size): void {
    const { viewSize } = this.layout;
    if (width < 50 || height < 1 || (width === viewSize.width && height === viewSize.height))
      return;
    const wasMeasured = this.isMeasured;
    this.updateLayout({ width, height }, this.model.pages);
    if (!wasMeasured) (this.pendingJump ?? (() => this.scrollToPage(0)))();
  }

  /** Receives each frame's camera from the UI thread. Most frames change nothing observable. */
  handleCameraChange(camera: Camera, isGestureActive: boolean, jumpCount: number): void {
    // A report from before the latest jump would move the view back.
    if (jumpCount < this.jumpCount) return;
    const { x, y, zoom } = this.latestCamera;
    const difference =
      Math.abs(camera.x - x) + Math.abs(camera.y - y) + Math.abs(camera.zoom - zoom);
    if (this.isIdle && difference < 1e-4) return;
    this.latestCamera = camera;
    this.isIdle = false;
    this.jumpTarget = null;
    if (isGestureActive) this.isAnimating = false;
    this.updateFocus(camera.y - (y * camera.zoom) / zoom);
    const distanceDp = Math.abs(camera.x - this.camera.x) + Math.abs(camera.y - this.camera.y);
    if (distanceDp > PUBLISH_DISTANCE_DP) {
      this.scrollSpeed.recordStep(distanceDp);
      this.camera = camera;
    }
    clearTimeout(this.idleTimer);
    if (!isGestureActive)
      this.idleTimer = setTimeout(() => this.publishCamera(this.latestCamera), IDLE_DELAY_MS);
  }

  private get zoom(): number {
    return this.camera.zoom;
  }

  private updateFocus(scrollDp: number): void {
    if (this.focusedPageId === null) return;
    this.scrollSinceFocusDp += scrollDp;
    const { screenRect, latestCamera, focusedPageIndex } = this;
    if (
      Math.abs(this.scrollSinceFocusDp) > MAX_FOCUS_SCROLL_FRACTION * screenRect.height ||
      !this.listPageIndexes(screenRect, latestCamera).includes(focusedPageIndex)
    )
      this.focusedPageId = null;
  }

  private publishCamera(camera: Camera): void {
    clearTimeout(this.idleTimer);
    this.camera = this.idleCamera = this.latestCamera = camera;
    this.isIdle = true;
    this.isAnimating = false;
  }

  private jumpToPage(target: Destination, getCamera: (viewport: Viewport) => Camera): void {
    const { pageIndex } = target;
    if (!(pageIndex in this.model.pages)) return;
    this.focusPage(pageIndex);
    if (!this.isMeasured) {
      this.pendingJump = () => this.jumpToPage(target, getCamera);
      return;
    }
    this.camera = this.latestCamera;
    this.setCamera(getCamera(this));
    this.jumpTarget = target;
  }

  private updateLayout(viewSize: Size, previousPages: readonly Page[]): void {
    const focusedIndex = previousPages.findIndex((page) => page.id === this.focusedPageId);
    const oldIndex =
      focusedIndex >= 0
        ? focusedIndex
        : pageLayout.findCurrentPageIndex(this.layout, this.latestCamera);
    const movedIndex = this.model.getPageIndex(previousPages[oldIndex].id);
    const newIndex = movedIndex >= 0 ? movedIndex : Math.min(oldIndex, this.model.pages.length - 1);
    const anchor = pageLayout.getViewAnchor(this.layout, this.latestCamera, oldIndex);
    const { layout: oldLayout, latestCamera: oldCamera } = this;
    this.layout = pageLayout.createPageLayout(this.model.pages, viewSize, this.options);
    this.camera = this.latestCamera = pageLayout.getAnchoredCamera(this.layout, anchor, newIndex);
    if (this.isIdle) this.idleCamera = this.camera;
    scheduleOnUI(replaceLayout, this.sharedCamera, this.layout, oldIndex, newIndex);
    if (haveEqualSpace(previousPages[oldIndex].space, this.model.pages[newIndex].space)) return;
    // Inserted space changes only the page's height, and what lies above it must not move.
    const oldRect = pageLayout.getPageScreenRect(oldLayout, oldCamera, oldIndex);
    const newRect = pageLayout.getPageScreenRect(this.layout, this.camera, newIndex);
    const getScale = (layout: PageLayout, index: number): number =>
      pageLayout.getPageScale(layout, 1, index);
    if (getScale(oldLayout, oldIndex) === getScale(this.layout, newIndex))
      this.setCamera({ ...this.camera, y: this.camera.y + newRect.y - oldRect.y });
  }
}
