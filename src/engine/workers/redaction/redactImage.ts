/** Copies an image with its covered pixels white. PDFium decodes it, whatever its filter and colours. */
import { clampValue, inflateRect, type Rect } from '../../../domain/geometry/geometry';
import {
  invertMatrix,
  multiplyMatrices,
  transformRect,
  type Matrix,
} from '../../../domain/geometry/matrix';
import type { ImageEncoder } from '../pdfium/Bitmap';
import type { WorkerEnvironment } from '../pdfium/WorkerEnvironment';
import { createInlineImageDict } from '../writer/content/inlineImages';
import {
  CosStream,
  createDict,
  resolveValue,
  type CosDict,
  type CosValue,
} from '../writer/objects/model';
import { createBilevelImage, createColorImage, createGreyImage } from './imageStreams';
import { visitProbePage } from './probes/probePage';
import { renderPixels, WHITE, type Raster } from './renderPixels';
import { UnsupportedContentError } from './probes/UnsupportedContentError';

/** An A4 page at 600 dpi in colour, plus memory for PDFium's own copy. */
const MAX_RASTER_SIZE_BYTES = 150_000_000;
/** A pixel that reaches further out of an area is visible, so keeping it reveals nothing. */
const MAX_OVERHANG_UNITS = 1;
/** A lossless copy of a JPEG scan keeps its artefacts, and is about five times as large. */
const JPEG_QUALITY = 0.85;
const SAMPLE_KEYS = [
  'Width',
  'Height',
  'BitsPerComponent',
  'ColorSpace',
  'Decode',
  'ImageMask',
  'Filter',
  'DecodeParms',
  'SMaskInData',
];

export type ImageCodec = Pick<WorkerEnvironment, 'pdfium' | 'encodeImage'>;

export interface ImagePlacement {
  /** From the unit square to the space of `areas`. */
  readonly matrix: Matrix;
  readonly areas: readonly Rect[];
}

/** PDFium accepts the abbreviated values of an inline image in an XObject too. */
export function convertInlineImage(
  operands: readonly CosValue[],
  data: Uint8Array,
  resources: CosDict,
): CosStream {
  const dict = createInlineImageDict(operands);
  const colorSpace = dict.get('ColorSpace');
  const namedSpace =
    typeof colorSpace === 'string' &&
    resources.getDict('ColorSpace')?.getUnresolved(colorSpace.slice(1));
  if (namedSpace) dict.set('ColorSpace', namedSpace);
  return new CosStream(dict, () => data);
}

function decodeImage(image: CosStream, bytesPerPixel: 1 | 4, { pdfium }: ImageCodec): Raster {
  const [width, height] = ['Width', 'Height'].map((key) => Math.floor(image.getNumber(key) ?? 0));
  if (!(width > 0 && height > 0 && width * height * bytesPerPixel <= MAX_RASTER_SIZE_BYTES)) {
    throw new UnsupportedContentError(`an image has ${width} x ${height} px`);
  }
  const dict = createDict({ Subtype: '/Image' });
  for (const key of SAMPLE_KEYS) dict.set(key, image.getUnresolved(key));
  // A colour key refers to the samples, so it becomes alpha. Other masks are images of their own.
  if (Array.isArray(image.get('Mask'))) dict.set('Mask', image.get('Mask'));
  const xObjects = createDict({ I: new CosStream(dict, image.readData).toReference() });
  const resources = createDict({ XObject: xObjects });
  const operations = `${width} 0 0 ${height} 0 0 cm /I Do`;
  const backgroundByte = bytesPerPixel === 1 ? WHITE : 0;
  return visitProbePage(pdfium, { width, height, operations, resources }, (page) =>
    renderPixels(pdfium, page, { width, height, bytesPerPixel, backgroundByte, quarterTurns: 0 }),
  );
}

function clearPixels(raster: Raster, { matrix, areas }: ImagePlacement): Raster {
  const { width, height, bytesPerPixel, pixels } = raster;
  const pixelToUser = multiplyMatrices([1 / width, 0, 0, -1 / height, 0, 1], matrix);
  const [a, b, c, d, e, f] = pixelToUser;
  // The distance outside an area up to which a pixel's centre counts as covered.
  const [reachX, reachY] = [Math.abs(a) + Math.abs(c), Math.abs(b) + Math.abs(d)].map(
    (side) => Math.min(side, MAX_OVERHANG_UNITS) - side / 2,
  );
  for (const area of areas) {
    const bounds = transformRect(invertMatrix(pixelToUser), inflateRect(area, MAX_OVERHANG_UNITS));
    const [left, right] = [bounds.x, bounds.x + bounds.width + 1].map((x) =>
      clampValue(Math.floor(x), 0, width),
    );
    const [top, bottom] = [bounds.y, bounds.y + bounds.height + 1].map((y) =>
      clampValue(Math.floor(y), 0, height),
    );
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        const x = a * (column + 0.5) + c * (row + 0.5) + e - area.x;
        const y = b * (column + 0.5) + d * (row + 0.5) + f - area.y;
        if (x < -reachX || x > area.width + reachX || y < -reachY || y > area.height + reachY)
          continue;
        const offset = (row * width + column) * bytesPerPixel;
        pixels.fill(WHITE, offset, offset + bytesPerPixel);
      }
    }
  }
  return raster;
}

/** Null if every pixel is opaque. */
function extractAlpha({ width, height, pixels }: Raster): Uint8Array | null {
  const alpha = new Uint8Array(width * height);
  let commonBits = WHITE;
  for (let index = 0; index < alpha.length; index++)
    commonBits &= alpha[index] = pixels[4 * index + 3];
  return commonBits === WHITE ? null : alpha;
}

async function redactSamples(
  image: CosStream,
  placement: ImagePlacement,
  codec: ImageCodec,
): Promise<CosStream> {
  const isStencil = image.get('ImageMask') === 'true';
  const isBilevel =
    image.getNumber('BitsPerComponent') === 1 &&
    image.get('ColorSpace') === '/DeviceGray' &&
    !Array.isArray(image.get('Mask'));
  if (isStencil || isBilevel) {
    return createBilevelImage(clearPixels(decodeImage(image, 1, codec), placement), isStencil);
  }
  const raster = clearPixels(decodeImage(image, 4, codec), placement);
  const alpha = extractAlpha(raster);
  const isLossy = /DCT|JPX/.test(image.getList('Filter').map(resolveValue).join());
  const encodeJpeg: ImageEncoder = (bitmap) => codec.encodeImage(bitmap, JPEG_QUALITY);
  const result = await createColorImage(raster, isLossy && !alpha ? encodeJpeg : null);
  if (alpha) result.set('SMask', (await createGreyImage(raster, alpha)).toReference());
  return result;
}

/** A mask can hold the picture itself, as in a layered scan, so it is redacted too. */
export async function redactImage(
  image: CosStream,
  placement: ImagePlacement,
  codec: ImageCodec,
): Promise<CosStream> {
  const result = await redactSamples(image, placement, codec);
  for (const key of ['OC', 'Interpolate', 'Intent']) result.set(key, image.getUnresolved(key));
  const [stencil, softMask] = [image.get('Mask'), image.get('SMask')];
  if (softMask instanceof CosStream) {
    const raster = clearPixels(decodeImage(softMask, 1, codec), placement);
    result.set('SMask', (await createGreyImage(raster, raster.pixels)).toReference());
  } else if (stencil instanceof CosStream) {
    result.set('Mask', (await redactSamples(stencil, placement, codec)).toReference());
  }
  return result;
}
