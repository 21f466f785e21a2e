import { Skia, type SkImage } from '@shopify/react-native-skia';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { EncodedImage } from '../../engine/rpc/types';
import type { Base64Decoder } from '../../platform/Base64Decoder';

export interface TileServices {
  readonly pdfEngine: Pick<PdfEngine, 'callService'>;
  readonly decodeBase64: Base64Decoder;
}

/** The caller disposes the image. */
export function decodeTile(services: TileServices, { base64, mimeType }: EncodedImage): SkImage {
  const data = services.decodeBase64(base64);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`base64 of length ${base64.length} is not valid ${mimeType}`);
  // CanvasKit has decoded the pixels. Native Skia would defer that to the main thread's first draw.
  if (process.env.EXPO_OS === 'web') return image;
  const rasterImage = image.makeNonTextureImage();
  image.dispose();
  if (!rasterImage)
    throw new Error(`${mimeType} of base64 length ${base64.length} has undecodable pixels`);
  return rasterImage;
}
