/**
 * Finds the direction of a page's lines from projection profiles. It projects the edges of the
 * letters' stems, which neither shadows nor ruled lines disturb.
 */
import { clampValue, type Point } from '../../../domain/geometry/geometry';
import {
  createRotationMatrix,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
  transformRect,
} from '../../../domain/geometry/matrix';
import type { GreyImage, ImageRegion } from './greyImage';

const MIN_EDGE_CONTRAST = 40;
const EDGE_WIDTH_PX = 3;
const MAX_EDGE_COUNT = 60_000;
const BIN_SIZE_PX = 4;
const MAX_SKEW_DEGREES = 12;
/** A coarse search, and a fine one around its result. */
const SEARCH_STEPS_DEGREES = [0.4, 0.05];
/** Tesseract follows lines this skewed, and an unrotated image is sharper. */
const MAX_IGNORED_SKEW_DEGREES = 0.2;
/** Of the page's long side: about six lines of seven words. */
const SAMPLE_SIZE_RATIOS = { width: 0.3, height: 0.07 };
/** Tesseract's time follows the width of a line, and it reads condensed letters as well. */
const WIDTH_SCALE = 0.85;

export interface TextAxis {
  /** Clockwise from the image's x axis. The text runs either this way or the opposite way. */
  readonly angleDegrees: number;
  /** Higher for more distinct lines. */
  readonly score: number;
  readonly edges: readonly Point[];
}

/** Returns an even sample of the pixels at which the brightness changes along `axis`. */
function findEdges({ width, height, pixels }: GreyImage, axis: 'x' | 'y'): Point[] {
  const offset = axis === 'x' ? EDGE_WIDTH_PX : EDGE_WIDTH_PX * width;
  const indexes: number[] = [];
  for (let y = 0; y < height - EDGE_WIDTH_PX; y++) {
    // A chequered pattern favours neither axis.
    for (let x = y % 2; x < width - EDGE_WIDTH_PX; x += 2) {
      const index = y * width + x;
      if (pixels[index] - pixels[index + offset] > MIN_EDGE_CONTRAST) indexes.push(index);
    }
  }
  const edgeCount = Math.min(indexes.length, MAX_EDGE_COUNT);
  return Array.from({ length: edgeCount }, (_, edgeIndex) => {
    const index = indexes[Math.floor((edgeIndex * indexes.length) / edgeCount)];
    return { x: index % width, y: Math.floor(index / width) };
  });
}

/** Sums the squared steps of `profile` in [startIndex, endIndex). */
function measureContrast(profile: Int32Array, startIndex = 0, endIndex = profile.length): number {
  let contrast = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    contrast += (profile[index] - profile[index - 1]) ** 2;
  }
  return contrast;
}

function scoreAngle(image: GreyImage, edges: readonly Point[], angleDegrees: number): number {
  const [cosine, sine] = createRotationMatrix(angleDegrees);
  const radiusPx = image.width + image.height;
  const profile = new Int32Array(Math.ceil((2 * radiusPx) / BIN_SIZE_PX));
  for (const { x, y } of edges) profile[((y * cosine - x * sine + radiusPx) / BIN_SIZE_PX) | 0]++;
  return measureContrast(profile) / Math.max(edges.length, 1) ** 2;
}

function findTextAxis(image: GreyImage, axis: 'x' | 'y'): TextAxis {
  const edges = findEdges(image, axis);
  const axisDegrees = axis === 'x' ? 0 : 90;
  let best = { angleDegrees: axisDegrees, score: 0 };
  let rangeDegrees = MAX_SKEW_DEGREES;
  for (const stepDegrees of SEARCH_STEPS_DEGREES) {
    const centreDegrees = best.angleDegrees;
    for (let offset = -rangeDegrees; offset <= rangeDegrees; offset += stepDegrees) {
      const score = scoreAngle(image, edges, centreDegrees + offset);
      if (score > best.score) best = { angleDegrees: centreDegrees + offset, score };
    }
    rangeDegrees = stepDegrees;
  }
  const isSkewed = Math.abs(best.angleDegrees - axisDegrees) > MAX_IGNORED_SKEW_DEGREES;
  return { angleDegrees: isSkewed ? best.angleDegrees : axisDegrees, score: best.score, edges };
}

/** Returns the nearly horizontal and the nearly vertical axis, the more probable one first. */
export function listTextAxes(image: GreyImage): TextAxis[] {
  const axes = [findTextAxis(image, 'x'), findTextAxis(image, 'y')];
  return axes.sort((first, second) => second.score - first.score);
}

/** Returns the region that holds all of `image`, and in which text at `angleDegrees` is upright. */
export function getUprightRegion({ width, height }: GreyImage, angleDegrees: number): ImageRegion {
  const rotation = createRotationMatrix(angleDegrees);
  const bounds = transformRect(invertMatrix(rotation), { x: 0, y: 0, width, height });
  return {
    width: Math.round(bounds.width * WIDTH_SCALE),
    height: Math.round(bounds.height),
    matrix: multiplyMatrices([1 / WIDTH_SCALE, 0, 0, 1, bounds.x, bounds.y], rotation),
  };
}

/** Returns the small part of `page` in which `edges` form the most distinct lines. */
export function findSampleRegion(page: ImageRegion, edges: readonly Point[]): ImageRegion {
  const longSidePx = Math.max(page.width, page.height);
  const width = Math.min(Math.round(longSidePx * SAMPLE_SIZE_RATIOS.width), page.width);
  const height = Math.min(Math.round(longSidePx * SAMPLE_SIZE_RATIOS.height), page.height);
  const imageToPage = invertMatrix(page.matrix);
  const points = edges.map((edge) => transformPoint(imageToPage, edge));
  const binCount = Math.floor(height / BIN_SIZE_PX);
  let best = { x: 0, y: 0, contrast: 0 };
  for (const position of [0, 0.25, 0.5, 0.75, 1]) {
    const x = Math.round(position * (page.width - width));
    const profile = new Int32Array(Math.ceil(page.height / BIN_SIZE_PX));
    for (const point of points) {
      const binIndex = clampValue((point.y / BIN_SIZE_PX) | 0, 0, profile.length - 1);
      if (point.x >= x && point.x < x + width) profile[binIndex]++;
    }
    for (let binIndex = 0; binIndex + binCount <= profile.length; binIndex++) {
      const contrast = measureContrast(profile, binIndex, binIndex + binCount);
      if (contrast > best.contrast) best = { x, y: binIndex * BIN_SIZE_PX, contrast };
    }
  }
  return { width, height, matrix: multiplyMatrices([1, 0, 0, 1, best.x, best.y], page.matrix) };
}
