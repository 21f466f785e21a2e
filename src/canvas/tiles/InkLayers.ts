import { BlendMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { getStrokeBounds } from '../../domain/ink/strokeGeometry';
import type { PageGeometry } from '../../domain/pageGeometry';
import type { Unsubscribe } from '../../domain/task';
import type { InkUpdate, PageContent } from '../model/PageContent';
import { InkTileSource } from './inkTileSource';
import { drawTilePatches } from './tileDrawing';
import { TileLayer, type TileView } from './TileLayer';
import type { TileServices } from './tileServices';

const TOOLS = ['marker', 'pen'] as const;

/** The tiles of a page's strokes: marker ink multiplied over what is beneath, then pen ink. */
export class InkLayers {
  /** In the order of `TOOLS`. */
  private readonly layers: TileLayer<SkImage, InkUpdate>[];
  private readonly unsubscribe: Unsubscribe;

  constructor(
    services: TileServices,
    geometry: PageGeometry,
    readonly content: PageContent,
  ) {
    this.layers = TOOLS.map(
      (tool) => new TileLayer(geometry, new InkTileSource(services, content, tool)),
    );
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

  get hasFailed(): boolean {
    return this.layers.some((layer) => layer.hasFailed);
  }

  setView(view: TileView): void {
    for (const layer of this.layers) layer.setView(view);
  }

  readonly drawTiles = (canvas: SkCanvas): void => {
    const [marker, pen] = this.layers;
    drawTilePatches(canvas, marker.getCoverage().patches, BlendMode.Modulate);
    drawTilePatches(canvas, pen.getCoverage().patches, BlendMode.SrcOver);
  };

  dispose(): void {
    this.unsubscribe();
    for (const layer of this.layers) layer.dispose();
  }
}
