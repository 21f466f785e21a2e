import type { SkImage } from '@shopify/react-native-skia';
import { makeAutoObservable, observableRef } from 'mobx';

import type { PageGeometry } from '../../domain/pageGeometry';
import type { Unsubscribe } from '../../domain/task';
import type { PageContent } from '../model/PageContent';
import type { PageContentCache } from '../model/PageContentCache';
import { InkLayers } from '../tiles/InkLayers';
import { TileLayer, type TileSource, type TileView } from '../tiles/TileLayer';

/** The tile layers of a page that is in or near the view. */
export class PageView {
  /** Null for a notebook page. */
  readonly background: TileLayer<SkImage> | null;
  /** Null until the page's items are loaded. */
  ink: InkLayers | null = null;
  private hasLoadFailed = false;
  private isPresented = false;
  private tileView: TileView | null = null;
  private readonly releasePage: Unsubscribe;

  constructor(
    readonly pageId: string,
    readonly geometry: PageGeometry,
    contents: PageContentCache,
    backgroundSource: TileSource<SkImage> | null,
  ) {
    this.background = backgroundSource && new TileLayer(geometry, backgroundSource);
    this.releasePage = contents.retainPage(pageId);
    makeAutoObservable<this, 'tileView' | 'releasePage'>(this, {
      ink: observableRef,
      geometry: false,
      background: false,
      tileView: false,
      releasePage: false,
    });
    contents.loadContent(pageId).then(
      (content) => this.attachContent(content),
      () => this.handleLoadFailure(),
    );
  }

  get isInkDrawn(): boolean {
    return this.ink?.isComplete ?? this.hasLoadFailed;
  }

  get isDrawn(): boolean {
    return this.isPresented && this.isInkDrawn && (this.background?.isComplete ?? true);
  }

  get hasFailed(): boolean {
    return this.hasLoadFailed || [this.background, this.ink].some((layer) => layer?.hasFailed);
  }

  setTileView(view: TileView): void {
    this.tileView = view;
    this.background?.setView(view);
    this.ink?.setView(view);
  }

  markPresented(): void {
    this.isPresented = true;
  }

  dispose(): void {
    this.tileView = null;
    this.releasePage();
    this.background?.dispose();
    this.ink?.dispose();
  }

  private attachContent(content: PageContent): void {
    if (!this.tileView) return;
    this.ink = new InkLayers(this.geometry, content);
    this.setTileView(this.tileView);
  }

  private handleLoadFailure(): void {
    this.hasLoadFailed = true;
  }
}
