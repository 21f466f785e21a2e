import { imageDimensionsFromData } from 'image-dimensions';
import { MAX_IMAGE_MEGAPIXELS } from '../../../domain/limits';
import type { AssetReader } from '../../rpc/assets';
import { PdfError } from '../../rpc/types';
import type { Bitmap } from '../pdfium/Bitmap';
import { decodeHeic } from './decodeHeic';

/** The host's image codecs. */
export interface PhotoCodec {
  /** Returns upright pixels on white, reduced to `maxSidePx`. Rejects if it cannot decode. */
  decodeImage(source: Uint8Array | Bitmap, maxSidePx: number): Promise<Bitmap>;
  /** Returns base64. `quality` is in [0, 1]. */
  encodeJpeg(bitmap: Bitmap, quality: number): Promise<string>;
}

/** WebKit refuses a canvas above 4096 x 4096 px. */
const MAX_SIDE_PX = 4096;

/** Returns only pixels, so no metadata of the file can reach an output. */
export async function decodePhoto(
  bytes: Uint8Array,
  codec: PhotoCodec,
  readAsset: AssetReader,
): Promise<Bitmap> {
  const header = imageDimensionsFromData(bytes);
  if (!header) throw new PdfError('IMAGE_UNREADABLE', 'the file has no known image header');
  const { type, width, height } = header;
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    const message = `${width} x ${height} px exceeds ${MAX_IMAGE_MEGAPIXELS} megapixels`;
    throw new PdfError('IMAGE_TOO_LARGE', message);
  }
  try {
    const source = type === 'heic' ? await decodeHeic(bytes, readAsset('libheif')) : bytes;
    return await codec.decodeImage(source, MAX_SIDE_PX);
  } catch (error) {
    throw new PdfError('IMAGE_UNREADABLE', `decoding type ${type} failed: ${String(error)}`);
  }
}
