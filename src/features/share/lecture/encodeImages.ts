/** Every raster image of a shared lecture comes from here. */
import { ImageFormat } from '@shopify/react-native-skia';
import { decodeImage, readImageFile, reduceImage } from '../../../canvas/drawing/imageCodec';
import { listChangedWidgets } from '../../../canvas/thumbnails/listChangedWidgets';
import { loadEmbeddedLayer, renderEditedPage } from '../../../canvas/thumbnails/loadEmbeddedLayer';
import { renderPageImage } from '../../../canvas/thumbnails/renderPageImage';
import type { Document } from '../../../domain/entities';
import type { PageGeometry } from '../../../domain/geometry/pageGeometry';
import type { EmbeddedEdit } from '../../../domain/items/pageItems';
import type { PdfDocument } from '../../../engine/PdfDocument';
import type { EncodedImage } from '../../../engine/rpc/types';
import type { AppServices } from '../../../services/AppServices';
import { UserFacingError } from '../../../ui/errorMessages/describeError';

export type ImageServices = Pick<
  AppServices,
  'storage' | 'fileSystem' | 'pdfEngine' | 'decodeBase64'
>;

export interface PdfPageRef {
  readonly document: Document;
  readonly pdf: PdfDocument;
  readonly pdfPageIndex: number;
  /** The page's edits of the file's annotations. */
  readonly edits: readonly EmbeddedEdit[];
  readonly geometry: PageGeometry;
}

/** From the best to the smallest. */
const ENCODINGS = [
  { sidePx: 1600, quality: 80 },
  { sidePx: 1600, quality: 55 },
  { sidePx: 1280, quality: 50 },
  { sidePx: 960, quality: 45 },
  { sidePx: 720, quality: 40 },
];

/** Returns the first encoding whose base64 has at most `maxLength` characters, or else the last. */
async function encodeWithinLimit(
  maxLength: number,
  encodeImage: (encoding: (typeof ENCODINGS)[number]) => Promise<EncodedImage> | EncodedImage,
): Promise<EncodedImage> {
  for (const encoding of ENCODINGS.slice(0, -1)) {
    const image = await encodeImage(encoding);
    if (image.base64.length <= maxLength) return image;
  }
  return encodeImage(ENCODINGS[ENCODINGS.length - 1]);
}

/** Returns the page as displayed, with its margins, gaps and form values, but without items. */
export async function encodePdfPage(
  services: ImageServices,
  { document, pdf, pdfPageIndex, edits, geometry }: PdfPageRef,
  maxLength: number,
  signal: AbortSignal,
): Promise<EncodedImage> {
  const editedPage = { pdf, pdfPageIndex, space: geometry.space, items: edits };
  const options = { priority: 'thumbnail', signal } as const;
  const [image, embeddedLayer, widgets] = await Promise.all([
    renderEditedPage(editedPage, ENCODINGS[0].sidePx, options),
    loadEmbeddedLayer(editedPage, ENCODINGS[0].sidePx, options),
    listChangedWidgets(services, document, pdf, pdfPageIndex),
  ]);
  const isPlain = !geometry.space && widgets.length + embeddedLayer.items.length === 0;
  if (isPlain && image.base64.length <= maxLength) return image;
  const page = {
    geometry,
    items: [],
    source: { pdf, image, widgets, darkRegions: [], embeddedLayer },
  };
  return encodeWithinLimit(maxLength, (encoding) =>
    renderPageImage(services, page, signal, encoding),
  );
}

export async function encodePhoto(
  { storage, fileSystem }: ImageServices,
  fileId: string,
  maxLength: number,
): Promise<EncodedImage> {
  const path = await storage.files.getFilePath(fileId);
  const original = decodeImage(await readImageFile(fileSystem, path));
  if (!original) throw new UserFacingError('An image in these notes is damaged. Insert it again.');
  // Only an image with transparency is stored as PNG.
  const isPng = path.endsWith('.png');
  return encodeWithinLimit(maxLength, ({ sidePx, quality }) => {
    const image = reduceImage(original, sidePx);
    const base64 = image.encodeToBase64(isPng ? ImageFormat.PNG : ImageFormat.JPEG, quality);
    image.dispose();
    return { mimeType: isPng ? 'image/png' : 'image/jpeg', base64 };
  }).finally(() => original.dispose());
}
