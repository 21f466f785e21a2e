import { BlendMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { reaction } from 'mobx';
import type { InkUpdate, PageContent } from '../../documents/PageContent';
import type { PaperStyle } from '../../domain/entities';
import { inflateRect, type Rect } from '../../domain/geometry/geometry';
import { getWritableRect, type PageGeometry } from '../../domain/geometry/pageGeometry';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import { ITEM_LAYERS, type ItemLayer } from '../../domain/items/ItemDefinition';
import { getItemLayer } from '../../domain/items/itemOperations';
import { DARK_REGION_COLOR_MATRIX } from '../../domain/rendering/darkRegionPass';
import { NIGHT_MARKER_COLOR_MATRIX } from '../../domain/rendering/nightMarkers';
import { listChangedStrokes, type ReplayTime } from '../../domain/rendering/StrokeTimeline';
import type { Unsubscribe } from '../../domain/task';
import { clipToRects } from '../drawing/skiaPaths';
import { InkTileSource } from './inkTileSource';
import { drawTilePatches } from './tileDrawing';
import { TileLayer, type DrawingFailure, type TilePatch, type TileView } from './TileLayer';
import type { TileServices } from './tileServices';

/** A marker tile is opaque, so that the GPU's fixed-function modulate blend multiplies it. */
const TILE_STYLES: Partial<Record<ItemLayer, { backgroundColor: string; blendMode: BlendMode }>> = {
  marker: { backgroundColor: 'white', blendMode: BlendMode.Modulate },
  pen: { backgroundColor: 'transparent', blendMode: BlendMode.SrcOver },
};
/** A page with at most this many strokes is cheap enough to draw further ahead. */
const MAX_SPARSE_STROKE_COUNT = 32;

interface InkLayer {
  readonly name: ItemLayer;
  readonly blendMode: BlendMode;
  readonly source: InkTileSource;
  readonly tiles: TileLayer<SkImage, InkUpdate>;
}

/** The tiles of a page's strokes, in each layer that can have strokes. */
export class InkLayers {
  readonly drawFunctionsByLayer: Partial<Record<ItemLayer, (canvas: SkCanvas) => void>> = {};
  private readonly layers: InkLayer[] = [];
  private readonly disposers: readonly Unsubscribe[];

  /** `getDarkRegions`, `getTime` and `getIsNightMode` are observable. */
  constructor(
    services: TileServices,
    geometry: PageGeometry,
    readonly content: PageContent,
    private readonly getDarkRegions: () => readonly Rect[] = () => [],
    getTime: () => ReplayTime | null = () => null,
    paperStyle: PaperStyle | null = null,
    private readonly getIsNightMode = (): boolean => false,
  ) {
    for (const name of ITEM_LAYERS) {
      if (!TILE_STYLES[name]) continue;
      const { backgroundColor, blendMode } = TILE_STYLES[name];
      const source = new InkTileSource(
        services,
        content,
        name,
        backgroundColor,
        getTime,
        paperStyle,
      );
      const tiles = new TileLayer(getWritableRect(geometry), source);
      const layer = { name, blendMode, source, tiles };
      this.layers.push(layer);
      this.drawFunctionsByLayer[name] = (canvas) => this.drawLayer(canvas, layer);
    }
    this.disposers = [
      content.subscribeToInk((updates) => this.applyUpdates(updates)),
      reaction(getTime, (time, previousTime) =>
        this.applyUpdates(
          listChangedStrokes(previousTime, time).map((stroke) => ({ stroke, isAppended: false })),
        ),
      ),
    ];
  }

  get isComplete(): boolean {
    return this.layers.every(({ tiles }) => tiles.isComplete);
  }

  get failure(): DrawingFailure | null {
    return this.layers.find(({ tiles }) => tiles.failure)?.tiles.failure ?? null;
  }

  /** A sparse page's tiles arrive together, because each later arrival would cost a frame. */
  setView(view: TileView): void {
    const isSparse = this.content.strokeIndex.size <= MAX_SPARSE_STROKE_COUNT;
    const marginPt = isSparse && view.isBaseScale ? view.visibleRect.height : 0;
    const prefetchRect = inflateRect(view.prefetchRect, marginPt);
    for (const { tiles } of this.layers) tiles.setView({ ...view, prefetchRect });
  }

  readonly drawTiles = (canvas: SkCanvas): void => {
    for (const layer of this.layers) this.drawLayer(canvas, layer);
  };

  dispose(): void {
    for (const dispose of this.disposers) dispose();
    for (const { tiles } of this.layers) tiles.dispose();
  }

  private applyUpdates(updates: readonly InkUpdate[]): void {
    for (const { name, tiles } of this.layers) {
      const layerUpdates = updates.filter(({ stroke }) => getItemLayer(stroke) === name);
      tiles.applyUpdates(layerUpdates, ({ stroke }) => getStrokeBounds(stroke));
    }
  }

  private drawLayer(canvas: SkCanvas, { blendMode, source, tiles }: InkLayer): void {
    const patches = tiles.getCoverage().patches.flatMap((patch) => source.cropToInk(patch) ?? []);
    if (patches.length === 0) return;
    if (blendMode !== BlendMode.Modulate) return drawTilePatches(canvas, patches, blendMode);
    const colorFilter = this.getIsNightMode()
      ? Skia.ColorFilter.MakeMatrix(NIGHT_MARKER_COLOR_MATRIX)
      : undefined;
    drawTilePatches(canvas, patches, blendMode, colorFilter);
    colorFilter?.dispose();
    this.drawDarkRegionPass(canvas, patches);
  }

  /** The raster form of `buildDarkRegionPass`, which avoids a second set of tiles. */
  private drawDarkRegionPass(canvas: SkCanvas, patches: readonly TilePatch<SkImage>[]): void {
    const darkRegions = this.getDarkRegions();
    if (darkRegions.length === 0) return;
    const colorFilter = Skia.ColorFilter.MakeMatrix(DARK_REGION_COLOR_MATRIX);
    canvas.save();
    clipToRects(canvas, darkRegions);
    drawTilePatches(canvas, patches, BlendMode.Screen, colorFilter);
    canvas.restore();
    colorFilter.dispose();
  }
}
