/** Finds the four straight edges that together look most like a sheet of paper. */
import { clampValue, type Point } from '../../../domain/geometry/geometry';
import { isConvex, PHOTO_CORNERS, type Corners } from '../../../domain/scan/scanSettings';
import type { SheetDetection } from '../../rpc/scanMethods';
import { findLines, getDotProduct, type Line } from './findLines';
import type { Mat, MatScope } from './openCv';
import { SheetImage } from './SheetImage';
import { SheetSide } from './SheetSide';

/** A side adds to the score where its evidence per pixel exceeds this, and subtracts elsewhere. */
const NEUTRAL_EVIDENCE = 0.5;
const PHOTO_SIDE_EVIDENCE = 0.4;
const MIN_SIDE_EVIDENCE = 0.3;
const MIN_MEAN_EVIDENCE = 0.58;
/** An edge that continues this far past a corner belongs to something larger. */
const OVERSHOOT_RANGE_PX = [6, 30] as const;
const MIN_SIDE_LENGTH_PX = 50;
const MIN_AREA_FRACTION = 0.1;
/** Adjacent sides meet at 55° to 125°. */
const MIN_CORNER_SINE = 0.82;
/** How far outside the photo a corner may be, as a fraction of its side. */
const MAX_OVERHANG = 0.05;
/** Keeps the table out of the page. */
const INSET_PX = 1.2;
const MIN_PAPER_FRACTION = 0.45;

/** Clockwise. Corner `index` is the start of side `index`. */
type Sides = readonly SheetSide[];

function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

function intersectLines(first: Line, second: Line): Point {
  const determinant = getCrossProduct(first.normal, second.normal);
  return {
    x: (first.offset * second.normal.y - second.offset * first.normal.y) / determinant,
    y: (second.offset * first.normal.x - first.offset * second.normal.x) / determinant,
  };
}

function listCorners(lines: readonly Line[]): Point[] {
  return lines.map((line, index) => intersectLines(lines[(index + 3) % 4], line));
}

/** Returns 0 for a shape that cannot be a sheet. */
function scoreSheet(sides: Sides, { width, height }: SheetImage): number {
  if (sides.filter((side) => side.fixedEvidence !== null).length > 1) return 0;
  const corners = listCorners(sides);
  let [score, perimeter, doubleArea] = [0, 0, 0];
  for (const [index, side] of sides.entries()) {
    const [corner, nextCorner] = [corners[index], corners[(index + 1) % 4]];
    const [start, end] = [side.getPosition(corner), side.getPosition(nextCorner)];
    const [x, y] = [corner.x / width, corner.y / height];
    const length = end - start;
    if (length < MIN_SIDE_LENGTH_PX || Math.min(x, y, 1 - x, 1 - y) < -MAX_OVERHANG) return 0;
    const evidence = side.sumEvidence(start, end);
    if (evidence < MIN_SIDE_EVIDENCE * length) return 0;
    const [near, far] = OVERSHOOT_RANGE_PX;
    const overshoot =
      side.sumEvidence(start - far, start - near) + side.sumEvidence(end + near, end + far);
    score += evidence - NEUTRAL_EVIDENCE * length - overshoot;
    perimeter += length;
    doubleArea += getCrossProduct(corner, nextCorner);
  }
  const isPlausible =
    doubleArea >= 2 * MIN_AREA_FRACTION * width * height &&
    score >= (MIN_MEAN_EVIDENCE - NEUTRAL_EVIDENCE) * perimeter;
  return isPlausible ? score : 0;
}

function listCandidateSides(scope: MatScope, image: SheetImage): SheetSide[] {
  const { width, height } = image;
  const center = { x: width / 2, y: height / 2 };
  const edgeSides = findLines(scope, image)
    .flatMap(({ normal, offset }) => [
      { normal, offset },
      { normal: { x: -normal.x, y: -normal.y }, offset: -offset },
    ])
    // The sheet is at or near the middle of the photo.
    .filter(({ normal, offset }) => getDotProduct(center, normal) - offset > -MIN_SIDE_LENGTH_PX)
    .map(({ normal, offset }) => new SheetSide(image, normal, offset));
  return [
    ...edgeSides,
    new SheetSide(image, { x: 0, y: 1 }, -0.5 - INSET_PX, PHOTO_SIDE_EVIDENCE),
    new SheetSide(image, { x: -1, y: 0 }, 0.5 - width - INSET_PX, PHOTO_SIDE_EVIDENCE),
    new SheetSide(image, { x: 0, y: -1 }, 0.5 - height - INSET_PX, PHOTO_SIDE_EVIDENCE),
    new SheetSide(image, { x: 1, y: 0 }, -0.5 - INSET_PX, PHOTO_SIDE_EVIDENCE),
  ];
}

/** The result starts with the top side. */
function selectSides(candidates: readonly SheetSide[], image: SheetImage): Sides | null {
  const canFollow = (side: Line, next: Line): boolean =>
    getCrossProduct(side.normal, next.normal) >= MIN_CORNER_SINE;
  let best: { sides: Sides | null; score: number } = { sides: null, score: 0 };
  const extendSides = (sides: Sides): void => {
    const [top, last] = [sides[0], sides[sides.length - 1]];
    if (sides.length < 4) {
      for (const next of candidates)
        if (next.normal.y <= top.normal.y && canFollow(last, next)) extendSides([...sides, next]);
    } else if (canFollow(last, top)) {
      const score = scoreSheet(sides, image);
      if (score > best.score) best = { sides, score };
    }
  };
  for (const top of candidates) if (top.normal.y > 0) extendSides([top]);
  return best.sides;
}

/** Whether much of the area within `corners` is light, nearly grey and even. */
function isPaper(
  image: SheetImage,
  [topLeft, topRight, bottomRight, bottomLeft]: Corners,
): boolean {
  const sampleCount = 24;
  let paperCount = 0;
  for (let index = 0; index < sampleCount ** 2; index++) {
    const across = ((index % sampleCount) + 0.5) / sampleCount;
    const down = (Math.floor(index / sampleCount) + 0.5) / sampleCount;
    const interpolateAxis = (axis: 'x' | 'y'): number =>
      (1 - down) * ((1 - across) * topLeft[axis] + across * topRight[axis]) +
      down * ((1 - across) * bottomLeft[axis] + across * bottomRight[axis]);
    const [x, y] = [interpolateAxis('x') * image.width, interpolateAxis('y') * image.height];
    const level = image.getGreyLevel(x, y);
    const peakLevel = Math.max(...[0, 1, 2].map((channel) => image.getLevel(x, y, channel)));
    const isEven = Math.abs(level - image.getGreyLevel(x + 4, y + 4)) <= 0.05 * level;
    if (level >= 80 && level >= 0.7 * peakLevel && isEven) paperCount++;
  }
  return paperCount >= MIN_PAPER_FRACTION * sampleCount ** 2;
}

function convertToCorners(sides: Sides, { width, height }: SheetImage): Corners | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = listCorners(
    sides.map(({ normal, offset }) => ({ normal, offset: offset + INSET_PX })),
  ).map(({ x, y }) => ({
    x: clampValue((x + 0.5) / width, 0, 1),
    y: clampValue((y + 0.5) / height, 0, 1),
  }));
  const corners = [topLeft, topRight, bottomRight, bottomLeft] as const;
  return isConvex(corners) ? corners : null;
}

export function detectSheet(scope: MatScope, photo: Mat): SheetDetection {
  const image = new SheetImage(scope, photo);
  const sides = selectSides(listCandidateSides(scope, image), image);
  const corners = sides && convertToCorners(sides, image);
  return { corners, isPaper: isPaper(image, corners ?? PHOTO_CORNERS) };
}
