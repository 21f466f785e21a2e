import PQueue from 'p-queue';
import { sumValues } from '../../../../domain/sumValues';
import type { CosDict, CosStream } from '../objects/model';
import type { WriteContext } from '../writeContext';
import { measureImagePixelSizes } from './imageScales';
import {
  canRecompress,
  recompressImage,
  replaceImage,
  type CompressionLevel,
  type RecompressedImage,
} from './recompressImage';

/** Each gives about 60% of the size of the one before it. Below the last, 10 pt text is illegible. */
const LEVELS: readonly CompressionLevel[] = [
  { pixelsPerInch: 150, maxPixelCount: 16_000_000, quality: 0.62 },
  { pixelsPerInch: 120, maxPixelCount: 4_000_000, quality: 0.5 },
  { pixelsPerInch: 96, maxPixelCount: 2_000_000, quality: 0.4 },
  { pixelsPerInch: 72, maxPixelCount: 1_000_000, quality: 0.32 },
];
/** One more than the raster workers, so that none is idle while the next image is read. */
const CONCURRENCY = 4;
/** A level is skipped once this many images project a total of this ratio to the budget. */
const MIN_SAMPLE_COUNT = 12;
const MAX_PROJECTED_RATIO = 1.25;
const GOLDEN_RATIO = 0.618034;

interface DrawnImage {
  readonly image: CosStream;
  readonly pixelSizePt: number;
  readonly sizeBytes: number;
}

function sumSizeBytes(images: readonly DrawnImage[]): number {
  return sumValues(images.map(({ sizeBytes }) => sizeBytes));
}

/** Starts the raster workers while the file is read. `reduceImages` reports any failure. */
export function prepareReduction({ callService }: WriteContext): void {
  void Promise.allSettled(
    Array.from({ length: CONCURRENCY - 1 }, () => callService('raster', 'warmUp', null)),
  );
}

/** In an order in which every prefix is an even sample of the file. */
function listDrawnImages(pages: Iterable<CosDict>): DrawnImage[] {
  return [...measureImagePixelSizes(pages)]
    .filter(([image, pixelSizePt]) => pixelSizePt > 0 && canRecompress(image))
    .map(([image, pixelSizePt], index) => ({
      image,
      pixelSizePt,
      sizeBytes: image.openData().length,
      sortKey: (index * GOLDEN_RATIO) % 1,
    }))
    .sort((first, second) => first.sortKey - second.sortKey);
}

/** Returns null as soon as the actual or the projected size exceeds `budgetBytes` at `level`. */
async function recompressImages(
  images: readonly DrawnImage[],
  level: CompressionLevel,
  budgetBytes: number,
  context: WriteContext,
): Promise<Map<CosStream, RecompressedImage> | null> {
  const totalSizeBytes = sumSizeBytes(images);
  const replacements = new Map<CosStream, RecompressedImage>();
  const queue = new PQueue({ concurrency: CONCURRENCY });
  let [imageCount, inputSizeBytes, outputSizeBytes] = [0, 0, 0];
  let exceedsBudget = false;
  const tasks = images.map(({ image, pixelSizePt, sizeBytes }) => async () => {
    if (exceedsBudget) return;
    const replacement = await recompressImage(image, pixelSizePt, level, context);
    if (replacement) replacements.set(image, replacement);
    inputSizeBytes += sizeBytes;
    outputSizeBytes += replacement?.data.length ?? sizeBytes;
    const projectedSizeBytes = (outputSizeBytes * totalSizeBytes) / inputSizeBytes;
    exceedsBudget ||=
      outputSizeBytes > budgetBytes ||
      (++imageCount >= MIN_SAMPLE_COUNT && projectedSizeBytes > MAX_PROJECTED_RATIO * budgetBytes);
    context.reportProgress(inputSizeBytes / totalSizeBytes);
  });
  await queue.addAll(tasks).finally(() => queue.clear());
  return exceedsBudget ? null : replacements;
}

/**
 * Recompresses the images of `pages` at the best level that saves `excessSizeBytes`, which may be
 * negative, or else at the lowest. If no level can save that much, it uses the best.
 */
export async function reduceImages(
  pages: Iterable<CosDict>,
  excessSizeBytes: number,
  context: WriteContext,
): Promise<void> {
  const images = listDrawnImages(pages);
  const budgetBytes = sumSizeBytes(images) - excessSizeBytes;
  for (const level of LEVELS) {
    const isFinal = budgetBytes <= 0 || level === LEVELS.at(-1);
    const limitBytes = isFinal ? Infinity : budgetBytes;
    const replacements = await recompressImages(images, level, limitBytes, context);
    if (!replacements) continue;
    for (const [image, replacement] of replacements) replaceImage(image, replacement);
    return;
  }
}
