import { AlphaType, ColorType, ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { imageDimensionsFromData } from 'image-dimensions';
import type { Size } from '../../domain/geometry/geometry';
import { MAX_IMAGE_MEGAPIXELS, MAX_IMAGE_SIZE_BYTES } from '../../domain/limits';
import type { ExternalFile } from '../../platform/DocumentInput';
import { writeFile } from '../../storage/fileContent';
import { UserFacingError } from '../../ui/errorMessages/describeError';
import { formatSize } from '../../ui/formatting/format';
import { decodeImage, readImageFile, reduceImage } from '../../canvas/drawing/imageCodec';
import type { ImageServices } from '../../canvas/drawing/imagePictures';

/** About 200 dpi on an entire A4 page. */
const MAX_STORED_SIDE_PX = 2400;
const JPEG_QUALITY = 90;
const UNREADABLE_MESSAGE =
  'The file is damaged or isn’t a JPEG, PNG, WebP or GIF image. Choose another.';

export interface ImportedImage {
  /** A temporary file until an item refers to it. */
  readonly fileId: string;
  readonly sizePx: Size;
}

function checkFileSize(sizeBytes: number | null): void {
  if (sizeBytes === null || sizeBytes <= MAX_IMAGE_SIZE_BYTES) return;
  throw new UserFacingError(
    `An image can be up to ${formatSize(MAX_IMAGE_SIZE_BYTES)}. Choose a smaller copy.`,
  );
}

async function readExternalImage(
  { storage, fileSystem }: ImageServices,
  source: ExternalFile,
): Promise<Uint8Array> {
  checkFileSize(source.sizeBytes);
  const copy = await storage.files.createTemporaryFile('tmp');
  try {
    await fileSystem.importFile(source.uri, copy.path);
    checkFileSize(await fileSystem.getFileSize(copy.path));
    return await readImageFile(fileSystem, copy.path);
  } finally {
    await storage.files.discardTemporaryFile(copy);
  }
}

/** Precedes decoding, which allocates every pixel that the header declares. */
function checkHeader(bytes: Uint8Array): void {
  const header = imageDimensionsFromData(bytes);
  if (!header) throw new UserFacingError(UNREADABLE_MESSAGE);
  if (header.type === 'heic') {
    throw new UserFacingError(
      'A HEIC file can’t be read directly. Add it from your phone’s photo library, or save it as a JPEG.',
    );
  }
  if (header.width * header.height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new UserFacingError(
      `An image can have up to ${MAX_IMAGE_MEGAPIXELS} megapixels. Choose a smaller copy.`,
    );
  }
}

function checkPixels(image: SkImage): void {
  // Drawing ignores a decoding failure; reading reports it.
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  if (!image.readPixels(0, 0, { width: 1, height: 1, ...format }))
    throw new UserFacingError(UNREADABLE_MESSAGE);
}

/** Encodes only the pixels, which strips all metadata. */
function reencodeImage(original: SkImage): { bytes: Uint8Array; extension: string; sizePx: Size } {
  const isOpaque = original.getImageInfo().alphaType === AlphaType.Opaque;
  const image = reduceImage(original, MAX_STORED_SIDE_PX);
  try {
    return {
      bytes: image.encodeToBytes(isOpaque ? ImageFormat.JPEG : ImageFormat.PNG, JPEG_QUALITY),
      extension: isOpaque ? 'jpg' : 'png',
      sizePx: { width: image.width(), height: image.height() },
    };
  } finally {
    image.dispose();
  }
}

/** Stores an upright, downscaled copy of `source` without metadata, and releases `source`. */
export async function importImage(
  services: ImageServices,
  source: ExternalFile,
): Promise<ImportedImage> {
  const sourceBytes = await readExternalImage(services, source).finally(() => source.release());
  checkHeader(sourceBytes);
  const original = decodeImage(sourceBytes);
  if (!original) throw new UserFacingError(UNREADABLE_MESSAGE);
  try {
    checkPixels(original);
    const { bytes, extension, sizePx } = reencodeImage(original);
    const file = await services.storage.files.createTemporaryFile(extension);
    await writeFile(services.fileSystem, file.path, async (writeChunk) => writeChunk(bytes));
    return { fileId: file.id, sizePx };
  } finally {
    original.dispose();
  }
}
