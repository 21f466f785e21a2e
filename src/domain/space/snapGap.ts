import { clampValue, type Rect } from '../geometry/geometry';
import type { PageGeometry } from '../geometry/pageGeometry';
import type { TextLayout } from '../text/textLayout';
import { getVerticalAxis, listGapIntervals } from './gaps';
import { getInterval } from './pageSpace';

const SEARCH_RADIUS_PT = 36;
const STEP_PT = 0.25;
/** One point further from the pointer is worth cutting through this width of content. */
const COST_PER_DISTANCE = 0.1;
/** In a wide opening the gap stays at the pointer, but no nearer than this to the content. */
const CLEARANCE_PT = 8;
/** A pointer this near to a gap resizes it instead of opening another. */
const GAP_REACH_PT = 10;
/** A glyph's box spans its font's ascent and descent, so those of adjacent lines often overlap. */
const GLYPH_INSETS = { top: 0.25, bottom: 0.1 };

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

/** Returns the position near `pointerPt` at which a gap cuts through the least of `obstacles`. */
export function snapGapPosition(
  geometry: PageGeometry,
  obstacles: readonly Rect[],
  pointerPt: number,
): number {
  const { axis } = getVerticalAxis(geometry);
  const radiusCount = SEARCH_RADIUS_PT / STEP_PT;
  const getPosition = (index: number): number => pointerPt + (index - radiusCount) * STEP_PT;
  const cutWidths = new Float64Array(2 * radiusCount + 1);
  for (const rect of obstacles) {
    const { startPt, endPt } = getInterval(rect, axis);
    const startIndex = Math.max(0, Math.ceil((startPt - pointerPt) / STEP_PT) + radiusCount);
    for (let index = startIndex; index < cutWidths.length && getPosition(index) <= endPt; index++)
      cutWidths[index] += axis === 'y' ? rect.width : rect.height;
  }
  const getCost = (index: number): number =>
    cutWidths[index] + COST_PER_DISTANCE * Math.abs(getPosition(index) - pointerPt);
  const bestIndex = cutWidths.reduce(
    (best, _, index) => (getCost(index) < getCost(best) ? index : best),
    radiusCount,
  );
  let [firstIndex, lastIndex] = [bestIndex, bestIndex];
  while (cutWidths[firstIndex - 1] === cutWidths[bestIndex]) firstIndex--;
  while (cutWidths[lastIndex + 1] === cutWidths[bestIndex]) lastIndex++;
  const [startPt, endPt] = [getPosition(firstIndex), getPosition(lastIndex)];
  const clearancePt = Math.min(CLEARANCE_PT, (endPt - startPt) / 2);
  const positionPt = clampValue(pointerPt, startPt + clearancePt, endPt - clearancePt);

  const gapPositionsPt = listGapIntervals(geometry, axis).map((gap) =>
    clampValue(positionPt, gap.startPt, gap.endPt),
  );
  const isInReach = (valuePt: number): boolean =>
    Math.abs(valuePt - positionPt) <= GAP_REACH_PT && valuePt >= startPt && valuePt <= endPt;
  return gapPositionsPt.find(isInReach) ?? positionPt;
}
