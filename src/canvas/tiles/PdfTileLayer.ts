import type { SkImage } from '@shopify/react-native-skia';
import { compareShallow, reaction } from 'mobx';
import type { Rect } from '../../domain/geometry/geometry';
import type { Unsubscribe } from '../../domain/task';
import type { PdfDocument } from '../../engine/PdfDocument';
import { TileLayer } from './TileLayer';
import { decodeTile, type TileServices } from './tileServices';

interface PdfPageSource {
  readonly pdf: Pick<PdfDocument, 'renderTile'>;
  readonly pageIndex: number;
  /** Observable. The comments that the tiles leave out. */
  readonly getHiddenRanks: () => readonly number[];
}

/** The tiles of one page of a PDF, in source points. An update is the area to render again. */
export class PdfTileLayer extends TileLayer<SkImage, Rect> {
  private readonly stopUpdates: Unsubscribe;

  constructor(
    services: TileServices,
    bounds: Rect,
    { pdf, pageIndex, getHiddenRanks }: PdfPageSource,
  ) {
    super(bounds, {
      tileSizePx: 1024,
      async renderTile({ frame: { pixelsPerPoint, pixelRect }, priority, signal, takeUpdates }) {
        takeUpdates();
        const request = { pageIndex, pixelsPerPoint, pixelRect, hiddenRanks: getHiddenRanks() };
        return decodeTile(services, await pdf.renderTile(request, { priority, signal }));
      },
    });
    this.stopUpdates = reaction(getHiddenRanks, () => this.applyUpdates([bounds], (rect) => rect), {
      equals: compareShallow,
    });
  }

  override dispose(): void {
    this.stopUpdates();
    super.dispose();
  }
}
