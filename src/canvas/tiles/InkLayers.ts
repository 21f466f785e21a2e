import { BlendMode, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { getRectIntersection, inflateRect, type Rect } from '../../domain/geometry/geometry';
import { DARK_REGION_COLOR_MATRIX } from '../../domain/rendering/darkRegionColor';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import type { Unsubscribe } from '../../domain/task';
import type { InkUpdate, PageContent } from '../../documents/PageContent';
import { clipToRects } from '../drawing/inkDrawing';
import { InkTileSource } from './inkTileSource';
import { drawTilePatches } from './tileDrawing';
import { TileLayer, type DrawingFailure, type TilePatch, type TileView } from './TileLayer';
import type { TileServices } from './tileServices';

const TOOLS = ['marker', 'pen'] as const;
const BLEND_MODES = { marker: BlendMode.Modulate, pen: BlendMode.SrcOver };
const ANTI_ALIASING_MARGIN_PX = 2;

/** The tiles of a page's strokes: marker ink multiplied over what is beneath, then pen ink. */
export class InkLayers {
  /** Both are in the order of `TOOLS`. */
  private readonly sources: InkTileSource[];
  private readonly layers: TileLayer<SkImage, InkUpdate>[];
  private readonly unsubscribe: Unsubscribe;

  constructor(
    services: TileServices,
    geometry: PageGeometry,
    readonly content: PageContent,
    private readonly getDarkRegions: () => readonly Rect[] = () => [],
  ) {
    this.sources = TOOLS.map((tool) => new InkTileSource(services, content, tool));
    this.layers = this.sources.map((source) => new TileLayer(geometry, source));
    this.unsubscribe = content.subscribeToInk((updates) => {
      this.layers.forEach((layer, index) => {
        const layerUpdates = updates.filter(({ stroke }) => stroke.tool === TOOLS[index]);
        layer.applyUpdates(layerUpdates, ({ stroke }) => getStrokeBounds(stroke));
      });
    });
  }

  get isComplete(): boolean {
    return this.layers.every((layer) => layer.isComplete);
  }

  get failure(): DrawingFailure | null {
    return this.layers.find((layer) => layer.failure)?.failure ?? null;
  }

  setView(view: TileView): void {
    for (const layer of this.layers) layer.setView(view);
  }

  readonly drawTiles = (canvas: SkCanvas): void => {
    this.layers.forEach((layer, index) => {
      const patches = layer.getCoverage().patches.flatMap((patch) => {
        const inkBounds = this.sources[index].getInkBounds(patch.image);
        const marginPt = ANTI_ALIASING_MARGIN_PX / patch.frame.pixelsPerPoint;
        const rect = getRectIntersection(patch.rect, inflateRect(inkBounds, marginPt));
        return rect ? { ...patch, rect } : [];
      });
      drawTilePatches(canvas, patches, BLEND_MODES[TOOLS[index]]);
      if (TOOLS[index] === 'marker' && patches.length > 0) this.drawDarkRegionPass(canvas, patches);
    });
  };

  dispose(): void {
    this.unsubscribe();
    for (const layer of this.layers) layer.dispose();
  }

  private drawDarkRegionPass(canvas: SkCanvas, markerPatches: readonly TilePatch<SkImage>[]): void {
    const darkRegions = this.getDarkRegions();
    if (darkRegions.length === 0) return;
    const colorFilter = Skia.ColorFilter.MakeMatrix(DARK_REGION_COLOR_MATRIX);
    canvas.save();
    clipToRects(canvas, darkRegions);
    drawTilePatches(canvas, markerPatches, BlendMode.Screen, colorFilter);
    canvas.restore();
    colorFilter.dispose();
  }
}
