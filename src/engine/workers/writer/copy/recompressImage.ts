import { toBase64 } from '@exodus/bytes/base64.js';
import type { Size } from '../../../../domain/geometry/geometry';
import { hasPdfErrorCode } from '../../../rpc/types';
import { readAllBytes, type LazyBytes } from '../../bytes/LazyBytes';
import { toBytes } from '../objects/byteStrings';
import {
  CosDict,
  CosStream,
  createDict,
  resolveDict,
  resolveValue,
  type CosValue,
} from '../objects/model';
import { buildPageTree } from '../objects/pageTree';
import { writeCompactFile } from '../objects/writeCompactFile';
import type { WriteContext } from '../writeContext';
import { stripJpegMetadata } from './jpegSegments';

export interface CompressionLevel {
  readonly pixelsPerInch: number;
  /** Bounds an image on a page of any size, such as a photograph with one point per pixel. */
  readonly maxPixelCount: number;
  readonly quality: number;
}

export interface RecompressedImage {
  readonly data: LazyBytes;
  readonly sizePx: Size;
  /** False if its samples are now device RGB. */
  readonly keepsColorSpace: boolean;
}

const MIN_IMAGE_SIZE_BYTES = 8000;
/** A smaller gain does not justify the loss of quality. */
const MAX_SIZE_RATIO = 0.9;
/** A canvas needs four bytes per decoded pixel, outside any limit that the engine can set. */
const MAX_CANVAS_DECODED_PIXEL_COUNT = 64_000_000;
const MAX_SIDE_PX = 16_000;
/** An indexed colour space on an ICC profile with an alternate has the deepest entries. */
const MAX_COPY_DEPTH = 8;
const DECODING_KEYS = [
  'Subtype',
  'Width',
  'Height',
  'ColorSpace',
  'BitsPerComponent',
  'Decode',
  'Filter',
  'DecodeParms',
];

function getImageSize(image: CosDict): Size {
  return { width: image.getNumber('Width') ?? 0, height: image.getNumber('Height') ?? 0 };
}

/** JPEG would enlarge a bilevel image, and would break a mask that depends on exact samples. */
export function canRecompress(image: CosStream): boolean {
  const { width, height } = getImageSize(image);
  return (
    Math.min(width, height) > 0 &&
    image.get('ImageMask') !== 'true' &&
    image.getNumber('BitsPerComponent') !== 1 &&
    !Array.isArray(image.get('Mask')) &&
    !image.getDict('SMask')?.get('Matte') &&
    !image.getNumber('SMaskInData') &&
    image.openData().length >= MIN_IMAGE_SIZE_BYTES
  );
}

export function isJpegStream(stream: CosDict): boolean {
  return String(stream.getList('Filter').map(resolveValue)) === '/DCTDecode';
}

/** Returns 1 for a grey colour space, 3 for an RGB one, and null for any other. */
function countPlainComponents(image: CosDict): number | null {
  const [family, parameters = null] = image.getList('ColorSpace').map(resolveValue);
  if (family === '/DeviceGray' || family === '/CalGray') return 1;
  if (family === '/DeviceRGB' || family === '/CalRGB') return 3;
  const componentCount = family === '/ICCBased' && resolveDict(parameters)?.getNumber('N');
  return componentCount === 1 || componentCount === 3 ? componentCount : null;
}

/** Returns the image as a file that a browser decodes to the same samples, if it is one. */
function openPlainJpeg(image: CosStream): ReturnType<typeof stripJpegMetadata> {
  const { width, height } = getImageSize(image);
  const isPlain =
    isJpegStream(image) &&
    /^(0,1,?)*$/.test(String(image.getArray('Decode').map(Number))) &&
    !image.getDicts('DecodeParms').some((parameters) => parameters.get('ColorTransform')) &&
    width * height <= MAX_CANVAS_DECODED_PIXEL_COUNT;
  const jpeg = isPlain ? stripJpegMetadata(image.openData()) : null;
  return jpeg?.componentCount === countPlainComponents(image) ? jpeg : null;
}

/** Writing an object numbers and releases it, so a second file needs a copy. */
function copyValue(value: CosValue, depth = 0): CosValue {
  const object = depth < MAX_COPY_DEPTH ? resolveValue(value) : null;
  if (Array.isArray(object)) return object.map((item) => copyValue(item, depth + 1));
  if (!(object instanceof CosDict)) return object;
  const dict = createDict();
  for (const [key, item] of object.entries) dict.set(key, copyValue(item, depth + 1));
  return object instanceof CosStream ? new CosStream(dict, object.readData).toReference() : dict;
}

/** PDFium decodes every filter and colour space, but only those of an image on a page. */
function writeImagePage(image: CosStream, { width, height }: Size): Promise<LazyBytes> {
  const dict = createDict();
  for (const key of DECODING_KEYS) dict.set(key, copyValue(image.get(key)));
  const operations = toBytes(`${width} 0 0 ${height} 0 0 cm /Image Do`);
  const page = createDict({
    MediaBox: [0, 0, width, height].map(String),
    Contents: new CosStream(createDict(), () => operations).toReference(),
    Resources: createDict({
      XObject: createDict({ Image: new CosStream(dict, image.readData).toReference() }),
    }),
  });
  const catalog = createDict({ Type: '/Catalog', Pages: buildPageTree([page]) });
  return writeCompactFile({ catalog, info: null, version: 1.7, protectedSource: null });
}

function getTargetSize(image: CosStream, pixelSizePt: number, level: CompressionLevel): Size {
  const { width, height } = getImageSize(image);
  const scale = Math.min(
    1,
    (pixelSizePt * level.pixelsPerInch) / 72,
    Math.sqrt(level.maxPixelCount / (width * height)),
    MAX_SIDE_PX / Math.max(width, height),
  );
  const scaleSide = (sidePx: number): number => Math.max(1, Math.round(sidePx * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Returns null if the image cannot be decoded, or would not become markedly smaller. */
export async function recompressImage(
  image: CosStream,
  pixelSizePt: number,
  level: CompressionLevel,
  { callService }: Pick<WriteContext, 'callService'>,
): Promise<RecompressedImage | null> {
  const sizePx = getTargetSize(image, pixelSizePt, level);
  const jpeg = openPlainJpeg(image);
  const output = await callService('raster', 'recompressImage', {
    format: jpeg ? 'jpeg' : 'pdf',
    base64: toBase64(readAllBytes(jpeg?.bytes ?? (await writeImagePage(image, sizePx)))),
    sourceSizePx: getImageSize(image),
    sizePx,
    quality: level.quality,
  }).catch((error: unknown) => {
    if (hasPdfErrorCode(error, 'STREAM_TOO_LARGE')) return null;
    throw error;
  });
  const data = output && stripJpegMetadata(output)?.bytes;
  if (!data || data.length > MAX_SIZE_RATIO * image.openData().length) return null;
  return { data, sizePx, keepsColorSpace: jpeg?.componentCount === 3 };
}

/** The image's masks stay as they are, since a mask may have any size. */
export function replaceImage(image: CosStream, replacement: RecompressedImage): void {
  image.replaceData(replacement.data);
  image.deleteKeys('DecodeParms', 'Decode', 'DL');
  image.set('Filter', '/DCTDecode');
  image.set('BitsPerComponent', '8');
  image.set('Width', String(replacement.sizePx.width));
  image.set('Height', String(replacement.sizePx.height));
  if (!replacement.keepsColorSpace) image.set('ColorSpace', '/DeviceRGB');
}
