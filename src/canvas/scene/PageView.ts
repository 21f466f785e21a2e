import type { SkImage } from '@shopify/react-native-skia';
import { makeAutoObservable, observableRef } from 'mobx';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import type { PageGeometry } from '../../domain/pageGeometry';
import type { Unsubscribe } from '../../domain/task';
import type { InkUpdate, PageContent } from '../model/PageContent';
import type { PageContentCache } from '../model/PageContentCache';
import { InkTileSource } from '../tiles/inkTileSource';
import { TileLayer, type TileSource, type TileView } from '../tiles/TileLayer';

interface PageInk {
  readonly content: PageContent;
  readonly marker: TileLayer<SkImage, InkUpdate>;
  readonly pen: TileLayer<SkImage, InkUpdate>;
}

/** The tile layers of a page that is in or near the view. */
export class PageView {
  /** Null for a notebook page. */
  readonly background: TileLayer<SkImage> | null;
  /** Null until the page's items are loaded. */
  ink: PageInk | null = null;
  private hasLoadFailed = false;
  private tileView: TileView | null = null;
  private cleanups: Unsubscribe[];

  constructor(
    readonly pageId: string,
    readonly geometry: PageGeometry,
    contents: PageContentCache,
    backgroundSource: TileSource<SkImage> | null,
  ) {
    this.background = backgroundSource && new TileLayer(geometry, backgroundSource);
    this.cleanups = [contents.retainPage(pageId)];
    makeAutoObservable<this, 'tileView' | 'cleanups'>(this, {
      ink: observableRef,
      geometry: false,
      background: false,
      tileView: false,
      cleanups: false,
    });
    contents.loadContent(pageId).then(
      (content) => this.attachContent(content),
      () => this.handleLoadFailure(),
    );
  }

  get isInkDrawn(): boolean {
    return (
      this.hasLoadFailed ||
      (this.ink !== null && this.ink.marker.isComplete && this.ink.pen.isComplete)
    );
  }

  get isDrawn(): boolean {
    return this.isInkDrawn && (this.background?.isComplete ?? true);
  }

  get hasFailed(): boolean {
    return this.hasLoadFailed || this.layers.some((layer) => layer.hasFailed);
  }

  setTileView(view: TileView): void {
    this.tileView = view;
    for (const layer of this.layers) layer.setView(view);
  }

  dispose(): void {
    this.tileView = null;
    for (const runCleanup of this.cleanups) runCleanup();
    for (const layer of this.layers) layer.dispose();
  }

  private get layers(): (TileLayer<SkImage> | TileLayer<SkImage, InkUpdate>)[] {
    return [this.background, this.ink?.marker, this.ink?.pen].filter((layer) => !!layer);
  }

  private attachContent(content: PageContent): void {
    if (!this.tileView) return;
    const [marker, pen] = (['marker', 'pen'] as const).map((tool) => {
      const layer = new TileLayer(this.geometry, new InkTileSource(content, tool));
      const applyUpdates = (updates: readonly InkUpdate[]): void =>
        layer.applyUpdates(
          updates.filter(({ stroke }) => stroke.tool === tool),
          ({ stroke }) => getStrokeBounds(stroke),
        );
      this.cleanups.push(content.subscribeToInk(applyUpdates));
      return layer;
    });
    this.ink = { content, marker, pen };
    this.setTileView(this.tileView);
  }

  private handleLoadFailure(): void {
    this.hasLoadFailed = true;
  }
}
