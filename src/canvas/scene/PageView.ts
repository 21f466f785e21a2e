import type { SkImage } from '@shopify/react-native-skia';
import { makeAutoObservable, observableRef } from 'mobx';
import type { PaperStyle } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import { mapRectToSource } from '../../domain/geometry/sourceMapping';
import type { ReplayTime } from '../../domain/rendering/StrokeTimeline';
import type { Unsubscribe } from '../../domain/task';
import type { PageContent } from '../../documents/PageContent';
import type { PageContentCache } from '../../documents/PageContentCache';
import { InkLayers } from '../tiles/InkLayers';
import type { DrawingFailure, TileLayer, TileView } from '../tiles/TileLayer';
import type { TileServices } from '../tiles/tileServices';
import { DarkRegions } from './DarkRegions';

const DRAFT_RESOLUTION_FRACTION = 0.4;

export type Background = TileLayer<SkImage, Rect>;

/** The tile layers of a page that is in or near the view. */
export class PageView {
  /** Null until the page's items are loaded. */
  ink: InkLayers | null = null;
  private loadFailure: DrawingFailure | null = null;
  private isPresented = false;
  /** True from leaving a scene until a canvas has committed the view again. */
  private isHidden = false;
  private isDraft = true;
  private tileView: TileView | null = null;
  private readonly releasePage: Unsubscribe;

  constructor(
    private readonly services: TileServices,
    readonly pageId: string,
    readonly geometry: PageGeometry,
    contents: PageContentCache,
    /** In source points. Null for paper. The next view of the page may take it over. */
    readonly background: Background | null,
    readonly darkRegions = new DarkRegions(null),
    private readonly getTime?: () => ReplayTime | null,
    readonly paperStyle: PaperStyle | null = null,
    readonly getIsNightMode = (): boolean => false,
  ) {
    this.releasePage = contents.retainPage(pageId);
    makeAutoObservable<this, 'services' | 'loadFailure' | 'tileView' | 'releasePage' | 'getTime'>(
      this,
      {
        ink: observableRef,
        loadFailure: observableRef,
        services: false,
        geometry: false,
        paperStyle: false,
        background: false,
        darkRegions: false,
        tileView: false,
        releasePage: false,
        getTime: false,
        getIsNightMode: false,
      },
    );
    contents.loadContent(pageId).then(
      (content) => this.attachContent(content),
      (cause: unknown) => this.handleLoadFailure(cause),
    );
  }

  get isInkDrawn(): boolean {
    return this.ink?.isComplete ?? this.loadFailure !== null;
  }

  get isDrawn(): boolean {
    const isBackgroundDrawn = !this.background || (this.background.isComplete && !this.isDraft);
    return this.isPresented && !this.isHidden && this.isInkDrawn && isBackgroundDrawn;
  }

  /** Why the page's items are not all drawn. */
  get itemFailure(): DrawingFailure | null {
    return this.ink?.failure ?? this.loadFailure;
  }

  /** A page that enters the view during a fast scroll has a draft background until the scroll slows. */
  setTileView(view: TileView, isScrollingFast: boolean): void {
    this.tileView = view;
    this.isDraft &&= isScrollingFast;
    const pixelsPerPoint = view.pixelsPerPoint * DRAFT_RESOLUTION_FRACTION;
    this.background?.setView({
      ...(this.isDraft ? { pixelsPerPoint, isBaseScale: false } : view),
      visibleRect: mapRectToSource(this.geometry, view.visibleRect),
      prefetchRect: mapRectToSource(this.geometry, view.prefetchRect),
    });
    this.ink?.setView(view);
  }

  markPresented(): void {
    this.isPresented = true;
  }

  setHidden(isHidden: boolean): void {
    this.isHidden = isHidden;
  }

  dispose(shouldKeepBackground = false): void {
    this.tileView = null;
    this.releasePage();
    if (!shouldKeepBackground) this.background?.dispose();
    this.ink?.dispose();
  }

  private attachContent(content: PageContent): void {
    if (!this.tileView) return;
    const { services, geometry, darkRegions, getTime, paperStyle } = this;
    this.ink = new InkLayers(
      services,
      geometry,
      content,
      darkRegions.getRects,
      getTime,
      paperStyle,
      this.getIsNightMode,
    );
    this.ink.setView(this.tileView);
  }

  private handleLoadFailure(cause: unknown): void {
    this.loadFailure = { cause };
  }
}
