/**
 * A Hough transform in which an edge pixel votes only for its own direction, and by how much it
 * looks like an edge of paper. OpenCV's has neither, so wood grain and tiles outvote the sheet.
 */
import { toRadians, type Point } from '../../../domain/geometry/geometry';
import type { MatScope } from './openCv';
import type { SheetImage } from './SheetImage';

/** The points whose dot product with the unit vector `normal` is `offset`. */
export interface Line {
  readonly normal: Point;
  readonly offset: number;
}

interface EdgePixel extends Point {
  readonly normal: Point;
  readonly weight: number;
}

const MAX_LINE_COUNT = 56;
const MIN_VOTE_COUNT = 12;
const CANNY_THRESHOLDS = [6, 10] as const;
/** A gradient of this magnitude has the full weight. */
const STRONG_GRADIENT = 60;
const VOTE_SPREAD_DEGREES = 4;
const OFFSET_STEP_PX = 2;
const MAX_INLIER_DISTANCE_PX = 2.5;
const MIN_INLIER_COSINE = Math.cos(Math.PI / 9);
const NORMALS = Array.from({ length: 180 }, (_, degrees) => createUnitVector(toRadians(degrees)));

function createUnitVector(angleRadians: number): Point {
  return { x: Math.cos(angleRadians), y: Math.sin(angleRadians) };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

function listEdgePixels(scope: MatScope, image: SheetImage): EdgePixel[] {
  const { cv } = scope;
  const blurredImage = scope.blurImage(image.mat, 1.2);
  const edges = scope.createMat((target) =>
    cv.Canny(blurredImage, target, ...CANNY_THRESHOLDS, 3, true),
  );
  const [xGradients, yGradients] = [1, 0]
    .map((xOrder) =>
      scope.createMat((target) => cv.Sobel(blurredImage, target, cv.CV_16S, xOrder, 1 - xOrder, 5)),
    )
    .map((mat) => mat.data16S);
  const pixels: EdgePixel[] = [];
  edges.data.forEach((isEdge, index) => {
    if (!isEdge) return;
    const [x, y] = [index % image.width, Math.floor(index / image.width)];
    const offsets = [3 * index, 3 * index + 1, 3 * index + 2];
    const magnitudes = offsets.map((offset) => Math.hypot(xGradients[offset], yGradients[offset]));
    const magnitude = Math.max(...magnitudes);
    const offset = offsets[magnitudes.indexOf(magnitude)];
    const normal = createUnitVector(Math.atan2(yGradients[offset], xGradients[offset]));
    const lightness = image.getLightness(x + 3 * normal.x, y + 3 * normal.y);
    // The 5 x 5 Sobel kernel has 16 times the gain of Canny's.
    const strength = Math.min(1, magnitude / 16 / STRONG_GRADIENT);
    pixels.push({ x, y, normal, weight: Math.sqrt(strength * lightness) });
  });
  return pixels;
}

function isInlier(pixel: EdgePixel, { normal, offset }: Line): boolean {
  return (
    Math.abs(getDotProduct(pixel, normal) - offset) <= MAX_INLIER_DISTANCE_PX &&
    Math.abs(getDotProduct(pixel.normal, normal)) >= MIN_INLIER_COSINE
  );
}

function fitLine(scope: MatScope, pixels: readonly Point[]): Line {
  const { cv } = scope;
  const coordinates = pixels.flatMap(({ x, y }) => [x, y]);
  const points = scope.addMat(cv.matFromArray(pixels.length, 1, cv.CV_32FC2, coordinates));
  const [directionX, directionY, x, y] = scope.createMat((target) =>
    cv.fitLine(points, target, cv.DIST_L2, 0, 0.01, 0.01),
  ).data32F;
  const normal = { x: -directionY, y: directionX };
  return { normal, offset: getDotProduct({ x, y }, normal) };
}

/** Returns the strongest straight edges. Each pixel supports only one of them. */
export function findLines(scope: MatScope, image: SheetImage): Line[] {
  const centerBin = Math.ceil(Math.hypot(image.width, image.height) / OFFSET_STEP_PX);
  const binCount = 2 * centerBin + 1;
  const votes = new Float32Array(NORMALS.length * binCount);
  const addVotes = (pixel: EdgePixel, sign: number): void => {
    const degrees = Math.round(Math.atan2(pixel.normal.y, pixel.normal.x) / toRadians(1)) + 360;
    for (let step = -VOTE_SPREAD_DEGREES; step <= VOTE_SPREAD_DEGREES; step++) {
      const angleIndex = (degrees + step) % NORMALS.length;
      const bin = Math.round(getDotProduct(pixel, NORMALS[angleIndex]) / OFFSET_STEP_PX);
      votes[angleIndex * binCount + centerBin + bin] += sign * pixel.weight;
    }
  };
  let pixels = listEdgePixels(scope, image);
  for (const pixel of pixels) addVotes(pixel, 1);

  const lines: Line[] = [];
  while (lines.length < MAX_LINE_COUNT) {
    let peakIndex = 0;
    for (let index = 1; index < votes.length; index++)
      if (votes[index] > votes[peakIndex]) peakIndex = index;
    if (votes[peakIndex] < MIN_VOTE_COUNT) break;
    const peakLine = {
      normal: NORMALS[Math.floor(peakIndex / binCount)],
      offset: ((peakIndex % binCount) - centerBin) * OFFSET_STEP_PX,
    };
    const listInliers = (line: Line): EdgePixel[] =>
      pixels.filter((pixel) => isInlier(pixel, line));
    const line = fitLine(scope, listInliers(peakLine));
    const inliers = new Set([...listInliers(line), ...listInliers(peakLine)]);
    for (const pixel of inliers) addVotes(pixel, -1);
    pixels = pixels.filter((pixel) => !inliers.has(pixel));
    lines.push(line);
  }
  return lines;
}
