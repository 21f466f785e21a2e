import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { PdfDocument } from '../../pdf/PdfEngine';
import type { TileSource } from './TileLayer';

export function createPdfTileSource(
  pdf: Pick<PdfDocument, 'renderTile'>,
  pageIndex: number,
): TileSource<SkImage> {
  return {
    tileSizePx: 1024,
    async renderTile({ frame: { pixelsPerPoint, pixelRect }, isVisible, signal }) {
      const { base64, mimeType } = await pdf.renderTile(
        { pageIndex, pixelsPerPoint, pixelRect },
        { priority: isVisible ? 'visible' : 'prefetch', signal },
      );
      const data = Skia.Data.fromBase64(base64);
      const image = Skia.Image.MakeImageFromEncoded(data);
      data.dispose();
      if (!image) throw new Error(`tile of pageIndex ${pageIndex} is not valid ${mimeType}`);
      return image;
    },
  };
}
