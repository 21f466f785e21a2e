/** Encodes rasters as image XObjects. */
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Size } from '../../../domain/geometry/geometry';
import type { ImageEncoder } from '../pdfium/Bitmap';
import { encodePng } from '../rendering/encodePng';
import { CosStream, createDict, type CosDict, type CosValue } from '../writer/objects/model';
import { createFlateStream } from '../writer/objects/streamFilters';
import type { Raster } from './renderPixels';

/** `encodePng` writes a header, one chunk of data and an end chunk. */
const PNG_LAYOUT = { colorTypeOffset: 25, dataOffset: 41, trailerSizeBytes: 16 };

function createImageDict({ width, height }: Size, entries: Record<string, CosValue>): CosDict {
  const size = { Width: String(width), Height: String(height) };
  return createDict({
    Type: '/XObject',
    Subtype: '/Image',
    ...size,
    BitsPerComponent: '8',
    ...entries,
  });
}

export function createGreyImage(size: Size, pixels: Uint8Array): Promise<CosStream> {
  return createFlateStream(createImageDict(size, { ColorSpace: '/DeviceGray' }), pixels);
}

/** A stencil paints its black pixels. */
export function createBilevelImage(grey: Raster, isStencil: boolean): Promise<CosStream> {
  const { width, height, pixels } = grey;
  const rowSizeBytes = Math.ceil(width / 8);
  const rows = new Uint8Array(rowSizeBytes * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      rows[y * rowSizeBytes + (x >> 3)] |= (pixels[y * width + x] & 0x80) >> (x & 7);
    }
  }
  const dict = createImageDict(grey, { BitsPerComponent: '1' });
  dict.set(isStencil ? 'ImageMask' : 'ColorSpace', isStencil ? 'true' : '/DeviceGray');
  return createFlateStream(dict, rows);
}

/** Lossless without `encodeImage`. It ignores alpha. */
export async function createColorImage(
  rgba: Raster,
  encodeImage: ImageEncoder | null,
): Promise<CosStream> {
  const encoded = await encodeImage?.(rgba);
  const bytes = encoded ? fromBase64(encoded.base64) : await encodePng(rgba);
  if (encoded?.mimeType === 'image/jpeg') {
    const dict = createImageDict(rgba, { ColorSpace: '/DeviceRGB', Filter: '/DCTDecode' });
    return new CosStream(dict, () => bytes);
  }
  const isGrey = bytes[PNG_LAYOUT.colorTypeOffset] === 0;
  const dict = createImageDict(rgba, {
    ColorSpace: isGrey ? '/DeviceGray' : '/DeviceRGB',
    Filter: '/FlateDecode',
    DecodeParms: createDict({
      Predictor: '15',
      Colors: isGrey ? '1' : '3',
      Columns: String(rgba.width),
    }),
  });
  const data = bytes.subarray(PNG_LAYOUT.dataOffset, -PNG_LAYOUT.trailerSizeBytes);
  return new CosStream(dict, () => data);
}
