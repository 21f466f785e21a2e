import { action, createAtom, makeObservable, observable, observableRef } from 'mobx';
import {
  getRectIntersection,
  inflateRect,
  intersectsRect,
  subtractRect,
  type Rect,
} from '../../domain/geometry/geometry';
import { listTileFrames, type TileFrame } from './tileGrid';

interface TileImage {
  dispose(): void;
}

export interface TileJob<Image, Update> {
  readonly frame: TileFrame;
  readonly priority: 'visible' | 'prefetch';
  readonly signal: AbortSignal;
  /** The tile's current image: null when it is empty or was never drawn. */
  readonly image: Image | null;
  /** Call when drawing starts. Returns the updates that `image` lacks. */
  takeUpdates(): Update[];
}

export interface TileSource<Image, Update = never> {
  readonly tileSizePx: number;
  /** Resolves to null for an empty tile, and to `job.image` for an unchanged one. */
  renderTile(job: TileJob<Image, Update>): Promise<Image | null>;
}

/** All rectangles are in page points. */
export interface TileView {
  readonly pixelsPerPoint: number;
  readonly visibleRect: Rect;
  readonly prefetchRect: Rect;
  /** Whether this is zoom 1, whose tiles are kept to fill gaps while zoomed in. */
  readonly isBaseScale: boolean;
}

export interface TilePatch<Image> {
  readonly image: Image;
  readonly frame: TileFrame;
  /** The part of the tile to draw. */
  readonly rect: Rect;
}

/** Why something was not drawn. */
export interface DrawingFailure {
  readonly cause: unknown;
}

interface Tile<Image, Update> {
  readonly frame: TileFrame;
  image: Image | null;
  isDrawn: boolean;
  failure: DrawingFailure | null;
  updates: Update[];
  request: AbortController | null;
}

/**
 * The tiles of one layer of one page. It keeps only tiles near the view, so its memory is a small
 * multiple of the screen's. A tile stays until its replacement is drawn.
 */
export class TileLayer<Image extends TileImage, Update = never> {
  /** Whether every visible tile is up to date. */
  isComplete = false;
  /** The failure of a visible tile. It persists until an update or another scale redraws the tile. */
  failure: DrawingFailure | null = null;
  private readonly tiles = new Map<string, Tile<Image, Update>>();
  private readonly imagesAtom = createAtom('tileImages');
  private view: TileView | null = null;
  private basePixelsPerPoint = 0;

  constructor(
    private readonly bounds: Rect,
    private readonly source: TileSource<Image, Update>,
  ) {
    makeObservable<this, 'refreshTiles' | 'finishTile'>(this, {
      isComplete: observable,
      failure: observableRef,
      refreshTiles: action,
      finishTile: action,
    });
  }

  setView(view: TileView): void {
    this.view = view;
    if (view.isBaseScale) this.basePixelsPerPoint = view.pixelsPerPoint;
    for (const frame of listTileFrames(
      this.bounds,
      view.prefetchRect,
      view.pixelsPerPoint,
      this.source.tileSizePx,
    )) {
      if (!this.tiles.has(frame.key)) {
        this.tiles.set(frame.key, {
          frame,
          image: null,
          isDrawn: false,
          failure: null,
          updates: [],
          request: null,
        });
      }
    }
    this.refreshTiles();
  }

  /** Redraws only the tiles that intersect the bounds of an update. */
  applyUpdates(updates: readonly Update[], getBounds: (update: Update) => Rect): void {
    for (const tile of this.tiles.values()) {
      const rect = inflateRect(tile.frame.rect, 1 / tile.frame.pixelsPerPoint);
      tile.updates = tile.updates.concat(
        updates.filter((update) => intersectsRect(rect, getBounds(update))),
      );
    }
    this.refreshTiles();
  }

  /** Observable. Patches never overlap, and `gaps` are the parts of the page without a drawn tile. */
  getCoverage(): { patches: TilePatch<Image>[]; gaps: Rect[] } {
    this.imagesAtom.reportObserved();
    const getRank = ({ frame }: Tile<Image, Update>): number =>
      frame.pixelsPerPoint === this.view?.pixelsPerPoint ? Number.MAX_VALUE : frame.pixelsPerPoint;
    const tiles = [...this.tiles.values()].filter((tile) => tile.isDrawn);
    const patches: TilePatch<Image>[] = [];
    let gaps = [this.bounds];
    for (const { frame, image } of tiles.sort(
      (first, second) => getRank(second) - getRank(first),
    )) {
      for (const gap of gaps) {
        const rect = getRectIntersection(gap, frame.rect);
        if (rect && image) patches.push({ image, frame, rect });
      }
      gaps = gaps.flatMap((gap) => subtractRect(gap, frame.rect));
    }
    return { patches, gaps };
  }

  dispose(): void {
    this.view = null;
    for (const tile of this.tiles.values()) this.removeTile(tile);
  }

  private refreshTiles(): void {
    const { view } = this;
    if (!view) return;
    // A tile is rounded up to integer pixels, so it can intersect the view although its page does not.
    const visibleRect = inflateRect(view.visibleRect, -1 / view.pixelsPerPoint);
    const isVisible = ({ frame }: Tile<Image, Update>): boolean =>
      frame.pixelsPerPoint === view.pixelsPerPoint && intersectsRect(frame.rect, visibleRect);
    const isStale = (tile: Tile<Image, Update>): boolean =>
      !tile.isDrawn || tile.updates.length > 0;
    const visibleTiles = [...this.tiles.values()].filter(isVisible);
    this.isComplete = visibleTiles.every((tile) => !isStale(tile) && !tile.request);
    this.failure = visibleTiles.find((tile) => tile.failure)?.failure ?? null;
    for (const tile of new Set([...visibleTiles, ...this.tiles.values()])) {
      if (!this.shouldKeepTile(tile, view)) this.removeTile(tile);
      else if (isStale(tile) && !tile.request) this.requestTile(tile, isVisible(tile));
    }
  }

  private shouldKeepTile({ frame, isDrawn }: Tile<Image, Update>, view: TileView): boolean {
    if (frame.pixelsPerPoint === view.pixelsPerPoint) {
      const hysteresisPt = isDrawn ? this.source.tileSizePx / 2 / frame.pixelsPerPoint : 0;
      return intersectsRect(frame.rect, inflateRect(view.prefetchRect, hysteresisPt));
    }
    const fillsGap = !this.isComplete && intersectsRect(frame.rect, view.visibleRect);
    return isDrawn && (fillsGap || frame.pixelsPerPoint === this.basePixelsPerPoint);
  }

  private requestTile(tile: Tile<Image, Update>, isVisible: boolean): void {
    tile.request = new AbortController();
    const { signal } = tile.request;
    const priority = isVisible ? 'visible' : 'prefetch';
    const takeUpdates = (): Update[] => tile.updates.splice(0);
    const job = { frame: tile.frame, image: tile.image, priority, signal, takeUpdates } as const;
    this.source.renderTile(job).then(
      (image) => {
        if (!signal.aborted) this.finishTile(tile, image, null);
        else if (image !== job.image) image?.dispose();
      },
      (cause: unknown) => signal.aborted || this.finishTile(tile, null, { cause }),
    );
  }

  private finishTile(
    tile: Tile<Image, Update>,
    image: Image | null,
    failure: DrawingFailure | null,
  ): void {
    this.replaceImage(tile, image);
    tile.isDrawn = true;
    tile.request = null;
    tile.failure = failure;
    if (failure) tile.updates = [];
    this.refreshTiles();
  }

  private removeTile(tile: Tile<Image, Update>): void {
    tile.request?.abort();
    this.tiles.delete(tile.frame.key);
    this.replaceImage(tile, null);
  }

  private replaceImage(tile: Tile<Image, Update>, image: Image | null): void {
    if (tile.image === image) return;
    // A picture that shows the image holds its own reference to the pixels.
    tile.image?.dispose();
    tile.image = image;
    this.imagesAtom.reportChanged();
  }
}
