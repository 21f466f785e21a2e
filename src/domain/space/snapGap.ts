import { clampValue, type Point, type Rect } from '../geometry/geometry';
import type { GapDetour, PageGap, PageGeometry, SourceGeometry } from '../geometry/pageGeometry';
import { getCrossAxis, mapRectToSource } from '../geometry/sourceMapping';
import type { TextLayout } from '../text/textLayout';
import { getVerticalAxis, listGapIntervals, type GapEdit } from './gaps';
import { getInterval, type Axis, type Interval } from './pageSpace';

const SEARCH_RADIUS_PT = 36;
const STEP_PT = 0.25;
/** One point further from the pointer is worth cutting through this width of content. */
const COST_PER_DISTANCE = 0.1;
/** In a wide opening the gap stays at the pointer, but no nearer than this to the content. */
const CLEARANCE_PT = 8;
/** A straight gap is preferred to one with detours up to this distance from the pointer. */
const MAX_STRAIGHT_GAP_DISTANCE_PT = 24;
/** The content within this distance on each side of the pointer counts as its column. */
const COLUMN_HALF_WIDTH_PT = 60;
/** Wider than a word space, and narrower than the gutter between columns. */
const MAX_WORD_SPACE_PT = 9;
/** A pointer this near to a gap resizes it instead of opening another. */
const GAP_HIT_TOLERANCE_PT = 10;
/** A glyph's box spans its font's ascent and descent, so those of adjacent lines often overlap. */
const GLYPH_INSETS = { top: 0.25, bottom: 0.1 };
/** How far ascenders and descenders reach past an inset box, per height of that box. */
const EXTENDER_FRACTION = 0.2;
const MIN_SHIFT_PT = 0.5;

interface Opening extends Interval {
  readonly positionPt: number;
  readonly isClear: boolean;
}

/** Returns the boxes of the glyphs that are upright on the displayed page, without their leading. */
export function listGlyphRects({ boxes, rotations }: TextLayout, geometry: PageGeometry): Rect[] {
  const { axis, direction } = getVerticalAxis(geometry);
  const side = axis === 'y' ? 'height' : 'width';
  const startInset = direction === 1 ? GLYPH_INSETS.top : GLYPH_INSETS.bottom;
  return rotations.flatMap((rotation, index) => {
    const [x, y, width, height] = boxes.slice(4 * index, 4 * index + 4);
    if (width === 0 || (rotation - geometry.rotation) % 180 !== 0) return [];
    const rect = { x, y, width, height };
    return {
      ...rect,
      [axis]: rect[axis] + startInset * rect[side],
      [side]: (1 - GLYPH_INSETS.top - GLYPH_INSETS.bottom) * rect[side],
    };
  });
}

/** Returns the range near `targetPt` in which a straight cut passes through the least of `obstacles`. */
function findOpening(obstacles: readonly Rect[], axis: Axis, targetPt: number): Opening {
  const radiusCount = SEARCH_RADIUS_PT / STEP_PT;
  const getPosition = (index: number): number => targetPt + (index - radiusCount) * STEP_PT;
  const cutWidths = new Float64Array(2 * radiusCount + 1);
  for (const rect of obstacles) {
    const { startPt, endPt } = getInterval(rect, axis);
    const startIndex = Math.max(0, Math.ceil((startPt - targetPt) / STEP_PT) + radiusCount);
    for (let index = startIndex; index < cutWidths.length && getPosition(index) <= endPt; index++)
      cutWidths[index] += axis === 'y' ? rect.width : rect.height;
  }
  const getCost = (index: number): number =>
    cutWidths[index] + COST_PER_DISTANCE * Math.abs(getPosition(index) - targetPt);
  const bestIndex = cutWidths.reduce(
    (best, _, index) => (getCost(index) < getCost(best) ? index : best),
    radiusCount,
  );
  let [firstIndex, lastIndex] = [bestIndex, bestIndex];
  while (cutWidths[firstIndex - 1] === cutWidths[bestIndex]) firstIndex--;
  while (cutWidths[lastIndex + 1] === cutWidths[bestIndex]) lastIndex++;
  const [startPt, endPt] = [getPosition(firstIndex), getPosition(lastIndex)];
  const clearancePt = Math.min(CLEARANCE_PT, (endPt - startPt) / 2);
  const positionPt = clampValue(targetPt, startPt + clearancePt, endPt - clearancePt);
  return { startPt, endPt, positionPt, isClear: cutWidths[bestIndex] === 0 };
}

function filterByRange(rects: readonly Rect[], axis: Axis, range: Interval): Rect[] {
  return rects.filter((rect) => {
    const { startPt, endPt } = getInterval(rect, axis);
    return endPt >= range.startPt && startPt <= range.endPt;
  });
}

/** Returns a detour for each line of `pdfRects` that a straight cut at `positionPt` would damage. */
function listDetours(
  geometry: PageGeometry,
  pdfRects: readonly Rect[],
  positionPt: number,
): GapDetour[] {
  const { axis } = getVerticalAxis(geometry);
  const crossAxis = getCrossAxis(axis);
  const isCut = (rect: Rect): boolean => {
    const { startPt, endPt } = getInterval(rect, axis);
    const extenderPt = EXTENDER_FRACTION * (endPt - startPt);
    return positionPt > startPt - extenderPt && positionPt < endPt + extenderPt;
  };
  const lines: { startPt: number; endPt: number }[] = [];
  const cutRects = pdfRects
    .filter(isCut)
    .sort((first, second) => first[crossAxis] - second[crossAxis]);
  for (const rect of cutRects) {
    const { startPt, endPt } = getInterval(rect, crossAxis);
    const line = lines.at(-1);
    if (line && startPt - line.endPt <= MAX_WORD_SPACE_PT) line.endPt = Math.max(line.endPt, endPt);
    else lines.push({ startPt, endPt });
  }
  const mapToSource = (valuePt: number): number =>
    mapRectToSource(geometry, { x: valuePt, y: valuePt, width: 0, height: 0 })[crossAxis];
  return lines.flatMap((line) => {
    const opening = findOpening(filterByRange(pdfRects, crossAxis, line), axis, positionPt);
    const shiftPt = opening.positionPt - positionPt;
    if (!opening.isClear || Math.abs(shiftPt) < MIN_SHIFT_PT) return [];
    const paddingPt = MAX_WORD_SPACE_PT / 2;
    return {
      startPt: mapToSource(line.startPt - paddingPt),
      endPt: mapToSource(line.endPt + paddingPt),
      shiftPt,
    };
  });
}

function findColumnOpening(obstacles: readonly Rect[], axis: Axis, point: Point): Opening {
  const crossAxis = getCrossAxis(axis);
  const column = {
    startPt: point[crossAxis] - COLUMN_HALF_WIDTH_PT,
    endPt: point[crossAxis] + COLUMN_HALF_WIDTH_PT,
  };
  return findOpening(filterByRange(obstacles, crossAxis, column), axis, point[axis]);
}

/** Returns the cut between the lines at `point`, on a page without gaps. It keeps all lines whole. */
export function fitGapToLines(
  geometry: SourceGeometry,
  layout: TextLayout,
  point: Point,
): Pick<PageGap, 'offsetPt' | 'detours'> {
  const glyphRects = listGlyphRects(layout, geometry);
  const { positionPt } = findColumnOpening(glyphRects, getVerticalAxis(geometry).axis, point);
  const detours = listDetours(geometry, glyphRects, positionPt);
  return { offsetPt: positionPt, ...(detours.length > 0 && { detours }) };
}

/**
 * Returns the cut near `pointer` that passes between lines. `pdfRects` are what a gap would divide;
 * `noteRects` move whole.
 */
export function snapGap(
  geometry: PageGeometry,
  { pdfRects, noteRects }: Record<'pdfRects' | 'noteRects', readonly Rect[]>,
  pointer: Point,
): Pick<GapEdit, 'positionPt' | 'detours'> {
  const { axis } = getVerticalAxis(geometry);
  const obstacles = [...pdfRects, ...noteRects];
  const straight = findOpening(obstacles, axis, pointer[axis]);
  const { startPt, endPt, positionPt } =
    straight.isClear &&
    Math.abs(straight.positionPt - pointer[axis]) <= MAX_STRAIGHT_GAP_DISTANCE_PT
      ? straight
      : findColumnOpening(obstacles, axis, pointer);
  const gapPositionPt = listGapIntervals(geometry, axis)
    .map((gap) => clampValue(positionPt, gap.startPt, gap.endPt))
    .find(
      (valuePt) =>
        Math.abs(valuePt - positionPt) <= GAP_HIT_TOLERANCE_PT &&
        valuePt >= startPt &&
        valuePt <= endPt,
    );
  if (gapPositionPt !== undefined) return { positionPt: gapPositionPt };
  return { positionPt, detours: listDetours(geometry, pdfRects, positionPt) };
}
