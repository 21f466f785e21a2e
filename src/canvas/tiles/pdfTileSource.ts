import type { SkImage } from '@shopify/react-native-skia';
import type { PdfDocument } from '../../engine/PdfDocument';
import type { TileSource } from './TileLayer';
import { decodeTile, type TileServices } from './tileServices';

export function createPdfTileSource(
  services: TileServices,
  pdf: Pick<PdfDocument, 'renderTile'>,
  pageIndex: number,
): TileSource<SkImage> {
  return {
    tileSizePx: 1024,
    async renderTile({ frame: { pixelsPerPoint, pixelRect }, priority, signal }) {
      const tile = await pdf.renderTile(
        { pageIndex, pixelsPerPoint, pixelRect },
        { priority, signal },
      );
      return decodeTile(services, tile);
    },
  };
}
