import { action, makeObservable, observable, observableRef, reaction } from 'mobx';
import type { DocumentModel } from '../../documents/DocumentModel';
import type { PageMeasurer } from '../../documents/PageMeasurer';
import { listHiddenRanks } from '../../domain/comments/ranks';
import type { PaperStyle } from '../../domain/entities';
import type { Page } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { getSourceRect } from '../../domain/geometry/pageGeometry';
import { getPageGeometry } from '../../domain/pages/page';
import { listPaperDarkRegions } from '../../domain/rendering/paperCommands';
import type { Unsubscribe } from '../../domain/task';
import type { PdfDocument } from '../../engine/PdfDocument';
import { clearImageCache } from '../drawing/imagePictures';
import { PdfTileLayer } from '../tiles/PdfTileLayer';
import type { DrawingFailure } from '../tiles/TileLayer';
import type { TileServices } from '../tiles/tileServices';
import { getPageScale } from '../viewport/pageLayout';
import type { Viewport } from '../viewport/Viewport';
import { DarkRegions } from './DarkRegions';
import { PageView, type Background } from './PageView';
import type { SceneState } from './SceneState';

interface SceneSource {
  readonly model: DocumentModel;
  /** Null for a notebook. */
  readonly pdf: Pick<PdfDocument, 'renderTile' | 'getDarkRegions'> | null;
  readonly pageMeasurer: PageMeasurer | null;
  readonly tileServices: TileServices;
  readonly sceneState: SceneState;
  /** Observable. Returns the paper on which a page is drawn, or null for a PDF page. */
  getDrawnPaperStyle(pageIndex: number): PaperStyle | null;
  readonly isNightMode: boolean;
}

/** Fractions of the view's size that are prefetched on each side. */
const PREFETCH_WIDTH_FRACTION = 0.2;
const PREFETCH_HEIGHT_FRACTION = 0.5;
/** Zooming out further than this redraws during the pinch, which bounds the tile count. */
const MIN_ZOOM_PER_TILE_ZOOM = 0.7;

/** Keeps a `PageView` for each page in or near a viewport, and sets its `TileView`. */
export class Scene {
  /** In page order. */
  pageViews: readonly PageView[] = [];
  /** The zoom at which tiles are drawn. */
  tileZoom = 1;
  readonly measuringFailuresByPageId = observable.map<string, DrawingFailure>([], { deep: false });
  /** False until the first view is drawn, and after a memory warning until the view moves. */
  isPrefetching = false;
  private readonly geometriesByBackground = new WeakMap<Background, Page['geometry']>();

  constructor(
    readonly source: SceneSource,
    private readonly viewport: Viewport,
  ) {
    makeObservable<this, 'updateViews' | 'replaceViews'>(this, {
      pageViews: observableRef,
      tileZoom: observable,
      isPrefetching: observable,
      detachDrawnViews: action,
      attachViews: action,
      updateViews: action,
      replaceViews: action,
    });
  }

  get isInkDrawn(): boolean {
    return this.pageViews.every((view) => view.isInkDrawn);
  }

  get isDrawn(): boolean {
    return this.pageViews.length > 0 && this.pageViews.every((view) => view.isDrawn);
  }

  getPageView(pageId: string): PageView | undefined {
    return this.pageViews.find((view) => view.pageId === pageId);
  }

  start(): Unsubscribe {
    const { viewport } = this;
    const stopViewUpdates = reaction(
      () => [
        viewport.layout,
        viewport.camera,
        viewport.isIdle,
        viewport.scrollSpeed.isFast,
        this.source.isNightMode,
      ],
      () => this.updateViews(this.isPrefetching || !viewport.isIdle),
      { fireImmediately: true },
    );
    const stopPrefetchStart = reaction(
      () => this.isDrawn,
      (isDrawn) => isDrawn && !this.isPrefetching && this.updateViews(true),
      { delay: 100 },
    );
    return () => {
      stopViewUpdates();
      stopPrefetchStart();
      this.replaceViews([]);
      clearImageCache();
    };
  }

  releaseMemory(): void {
    this.updateViews(false);
    this.source.model.contents.evictPages(0);
    clearImageCache();
  }

  /** Removes and returns the drawn views, without their prefetched tiles. The caller disposes them. */
  detachDrawnViews(): PageView[] {
    this.updateViews(false);
    // The next scene tries a failed page again.
    const drawnViews = this.pageViews.filter(
      (view) => view.isDrawn && !view.background?.failure && !view.itemFailure,
    );
    this.pageViews = this.pageViews.filter((view) => !drawnViews.includes(view));
    for (const view of drawnViews) view.setHidden(true);
    return drawnViews;
  }

  /** Takes over the views that a scene of the same source has detached. Call it before `start`. */
  attachViews(views: readonly PageView[]): void {
    this.pageViews = views;
  }

  private updateViews(isPrefetching: boolean): void {
    const { viewport } = this;
    if (!viewport.isMeasured) return;
    this.isPrefetching = isPrefetching;
    const { zoom } = viewport.camera;
    if (viewport.isIdle) this.tileZoom = zoom;
    else if (zoom < this.tileZoom * MIN_ZOOM_PER_TILE_ZOOM)
      this.tileZoom = Math.max(viewport.layout.minZoom, zoom * MIN_ZOOM_PER_TILE_ZOOM);
    const prefetchRect = this.getPrefetchRect();
    const views = viewport.listPageIndexes(prefetchRect).flatMap((pageIndex) => {
      const view = this.ensurePageView(pageIndex);
      const tileView = {
        pixelsPerPoint:
          getPageScale(viewport.layout, this.tileZoom, pageIndex) *
          viewport.sharedCamera.pixelRatio,
        visibleRect: viewport.mapRectToPage(pageIndex, viewport.screenRect),
        prefetchRect: viewport.mapRectToPage(pageIndex, prefetchRect),
        isBaseScale: this.tileZoom === 1,
      };
      view?.setTileView(tileView, viewport.scrollSpeed.isFast);
      return view ?? [];
    });
    this.replaceViews(views);
  }

  private getPrefetchRect(): Rect {
    const { width, height } = this.viewport.layout.viewSize;
    const marginX = this.isPrefetching ? width * PREFETCH_WIDTH_FRACTION : 0;
    const marginY = this.isPrefetching ? height * PREFETCH_HEIGHT_FRACTION : 0;
    return { x: -marginX, y: -marginY, width: width + 2 * marginX, height: height + 2 * marginY };
  }

  /** Returns null for a page that must be measured first, which then changes the layout. */
  private ensurePageView(pageIndex: number): PageView | null {
    const { model, pageMeasurer, tileServices, sceneState } = this.source;
    const { id } = model.pages[pageIndex];
    const paperStyle = this.source.getDrawnPaperStyle(pageIndex);
    const geometry = getPageGeometry(model.pages[pageIndex]);
    if (!geometry) {
      pageMeasurer
        ?.measurePage(pageIndex)
        .catch(action((cause: unknown) => this.measuringFailuresByPageId.set(id, { cause })));
      return null;
    }
    const view = this.getPageView(id);
    if (view?.geometry === geometry && view.paperStyle === paperStyle) return view;
    const pdf = paperStyle ? null : this.source.pdf;
    const background =
      pdf &&
      this.ensureBackground(
        model.pages[pageIndex].geometry,
        view,
        () =>
          new PdfTileLayer(tileServices, getSourceRect(geometry), {
            pdf,
            pageIndex,
            getHiddenRanks: () => listHiddenRanks(model.contents.getContent(id)?.objects ?? []),
          }),
      );
    const darkRegions = new DarkRegions(
      pdf && (() => pdf.getDarkRegions(pageIndex)),
      listPaperDarkRegions(paperStyle, geometry),
    );
    return new PageView(
      tileServices,
      id,
      geometry,
      model.contents,
      background,
      darkRegions,
      () => sceneState.replay?.getTileTime(id) ?? null,
      paperStyle,
      () => this.source.isNightMode,
    );
  }

  /** A margin or a gap leaves `sourceGeometry` identical, and with it the page's tiles. */
  private ensureBackground(
    sourceGeometry: Page['geometry'],
    previousView: PageView | undefined,
    createBackground: () => Background,
  ): Background {
    const previous = previousView?.background;
    if (previous && this.geometriesByBackground.get(previous) === sourceGeometry) return previous;
    const background = createBackground();
    this.geometriesByBackground.set(background, sourceGeometry);
    return background;
  }

  private replaceViews(views: readonly PageView[]): void {
    const removedViews = this.pageViews.filter((view) => !views.includes(view));
    if (removedViews.length > 0 || views.length !== this.pageViews.length) this.pageViews = views;
    for (const view of removedViews)
      view.dispose(views.some(({ background }) => background === view.background));
  }
}
