import { toBase64 } from '@exodus/bytes/base64.js';
import { zlibSync } from 'fflate';
import { scalePixelSize, type Size } from '../../../domain/geometry/geometry';
import type { ScanFilter } from '../../../domain/scan/scanSettings';
import type { ScannedPage } from '../../rpc/scanMethods';
import type { PhotoCodec } from './decodePhoto';
import { getMatSize, type Mat, type MatScope } from './openCv';

export const RESOLUTIONS_DPI: Record<ScanFilter, number> = {
  color: 200,
  grey: 200,
  bilevel: 280,
  photo: 250,
};

const MAX_PAGE_SIZE_BYTES = 200_000;
/** The first that fits `MAX_PAGE_SIZE_BYTES` is used. Below the last, small print is illegible. */
const JPEG_SETTINGS = [
  { resolutionDpi: 200, quality: 0.7 },
  { resolutionDpi: 200, quality: 0.4 },
  { resolutionDpi: 180, quality: 0.3 },
  { resolutionDpi: 160, quality: 0.25 },
  { resolutionDpi: 145, quality: 0.2 },
  { resolutionDpi: 140, quality: 0.16 },
];
const PHOTO_QUALITY = 0.85;
const PREVIEW_SIDE_PX = 1400;
const PREVIEW_QUALITY = 0.75;
/** A pixel is ink if it is below `DARK_LEVEL`, or this far below the mean of its surroundings. */
const MIN_INK_CONTRAST = 28;
const DARK_LEVEL = 100;
const SURROUNDINGS_SIDE_PX = 21;

interface CorrectedPage {
  /** RGB, or one channel. */
  readonly image: Mat;
  readonly sizePt: Size;
  readonly filter: ScanFilter;
}

type EncodedPage = Pick<ScannedPage, 'encoding' | 'sizePx' | 'base64'>;

function encodeJpeg(
  scope: MatScope,
  image: Mat,
  quality: number,
  codec: PhotoCodec,
): Promise<string> {
  const { cv } = scope;
  const code = image.channels() === 1 ? cv.COLOR_GRAY2RGBA : cv.COLOR_RGB2RGBA;
  const pixels = scope.convertColor(image, code).data.slice();
  return codec.encodeJpeg({ ...getMatSize(image), pixels }, quality);
}

export function encodePreview(scope: MatScope, image: Mat, codec: PhotoCodec): Promise<string> {
  return encodeJpeg(scope, scope.reduceImage(image, PREVIEW_SIDE_PX), PREVIEW_QUALITY, codec);
}

async function encodeContinuousTone(
  scope: MatScope,
  { image, sizePt, filter }: CorrectedPage,
  codec: PhotoCodec,
): Promise<EncodedPage> {
  const candidates =
    filter === 'photo'
      ? [{ resolutionDpi: RESOLUTIONS_DPI.photo, quality: PHOTO_QUALITY }]
      : JPEG_SETTINGS;
  for (let index = 0; ; index++) {
    const { resolutionDpi, quality } = candidates[index];
    const { width, height } = scalePixelSize(sizePt, resolutionDpi / 72);
    const reducedImage = scope.reduceImage(image, Math.max(width, height));
    const base64 = await encodeJpeg(scope, reducedImage, quality, codec);
    if (0.75 * base64.length <= MAX_PAGE_SIZE_BYTES || index === candidates.length - 1)
      return { encoding: 'jpeg', sizePx: getMatSize(reducedImage), base64 };
  }
}

/** The local threshold keeps pencil and thin print, and the global one the inside of thick strokes. */
function binariseImage(scope: MatScope, grey: Mat): Mat {
  const { cv } = scope;
  const lightMask = scope.createMat((target) =>
    cv.threshold(grey, target, DARK_LEVEL, 255, cv.THRESH_BINARY),
  );
  return scope.createMat((target) => {
    const { ADAPTIVE_THRESH_MEAN_C: method, THRESH_BINARY: type } = cv;
    cv.adaptiveThreshold(grey, target, 255, method, type, SURROUNDINGS_SIDE_PX, MIN_INK_CONTRAST);
    cv.bitwise_and(target, lightMask, target);
  });
}

function encodeBilevel(image: Mat): EncodedPage {
  const { cols: width, rows: height, data: levels } = image;
  const rowSizeBytes = Math.ceil(width / 8);
  const rows = new Uint8Array(rowSizeBytes * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      rows[y * rowSizeBytes + (x >> 3)] |= levels[y * width + x] & (0x80 >> (x & 7));
  }
  return { encoding: 'bilevel', sizePx: { width, height }, base64: toBase64(zlibSync(rows)) };
}

export async function encodePage(
  scope: MatScope,
  page: CorrectedPage,
  codec: PhotoCodec,
): Promise<ScannedPage> {
  const isBilevel = page.filter === 'bilevel';
  const image = isBilevel ? binariseImage(scope, page.image) : page.image;
  return {
    ...(isBilevel ? encodeBilevel(image) : await encodeContinuousTone(scope, page, codec)),
    sizePt: page.sizePt,
    previewBase64: await encodePreview(scope, image, codec),
  };
}
