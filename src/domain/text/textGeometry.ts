/** Converts between offsets in a page's text and positions on the page. */
import {
  containsPoint,
  getRectCenter,
  getRectUnion,
  type Point,
  type Rect,
} from '../geometry/geometry';
import type { OrientedRect } from '../geometry/pageGeometry';
import type { TextRange } from './foldText';
import type { TextLayout } from './textLayout';

/** A wider gap, in line heights, separates table cells or columns. */
const MAX_WORD_GAP_RATIO = 2.5;
const MAX_VERTICAL_GLYPH_GAP_RATIO = 0.6;
/** A skewed line's rectangle ends at this thickness, in line heights, to exclude the next line. */
const MAX_SKEWED_THICKNESS_RATIO = 1.2;

/** Returns null for a generated space or line break. */
export function getGlyphRect(
  { boxes, rotations }: TextLayout,
  offset: number,
): OrientedRect | null {
  const width = boxes[4 * offset + 2];
  const height = boxes[4 * offset + 3];
  if (!(width > 0 && height > 0)) return null;
  return {
    x: boxes[4 * offset],
    y: boxes[4 * offset + 1],
    width,
    height,
    rotation: rotations[offset],
  };
}

/** A negative overlap is a gap. */
function getOverlap(first: Rect, second: Rect, axis: 'x' | 'y'): number {
  const size = axis === 'x' ? 'width' : 'height';
  const end = Math.min(first[axis] + first[size], second[axis] + second[size]);
  return end - Math.max(first[axis], second[axis]);
}

function isAdjacentAlong(axis: 'x' | 'y', first: Rect, second: Rect, maxGapRatio: number): boolean {
  const thickness =
    axis === 'x' ? Math.min(first.height, second.height) : Math.min(first.width, second.width);
  return (
    getOverlap(first, second, axis === 'x' ? 'y' : 'x') >= thickness / 2 &&
    getOverlap(first, second, axis) >= -maxGapRatio * thickness
  );
}

function continuesLine(line: OrientedRect, next: OrientedRect, followsLineBreak: boolean): boolean {
  if (line.rotation !== next.rotation) return false;
  const isSideways = line.rotation % 180 !== 0;
  if (isAdjacentAlong(isSideways ? 'y' : 'x', line, next, MAX_WORD_GAP_RATIO)) {
    // Two lines of vertical text also lie side by side.
    const [length, thickness] = isSideways ? [line.height, line.width] : [line.width, line.height];
    return !followsLineBreak || length > thickness;
  }
  return (
    !followsLineBreak &&
    isAdjacentAlong(isSideways ? 'x' : 'y', line, next, MAX_VERTICAL_GLYPH_GAP_RATIO) &&
    (isSideways ? line.height < 3 * next.height : line.width < 3 * next.width)
  );
}

function hasDrifted(run: OrientedRect, next: OrientedRect, glyph: Rect): boolean {
  const size = run.rotation % 180 === 0 ? 'height' : 'width';
  return getRectUnion([run, next])[size] > MAX_SKEWED_THICKNESS_RATIO * glyph[size];
}

/** The box of an italic or substituted glyph can overlap `next`, which is outside the range. */
function trimOverhang(rect: OrientedRect, next: OrientedRect | null): OrientedRect {
  const [axis, size] =
    rect.rotation % 180 === 0 ? (['x', 'width'] as const) : (['y', 'height'] as const);
  if (next === null || !isAdjacentAlong(axis, rect, next, 0)) return rect;
  const isForward = next[axis] > rect[axis];
  const overhang = isForward
    ? rect[axis] + rect[size] - next[axis]
    : next[axis] + next[size] - rect[axis];
  if (overhang >= rect[size] / 2) return rect;
  return {
    ...rect,
    [axis]: rect[axis] + (isForward ? 0 : overhang),
    [size]: rect[size] - overhang,
  };
}

/** Returns one rectangle for each line that `range` spans, in reading order. */
export function getRangeRects(layout: TextLayout, { start, end }: TextRange): OrientedRect[] {
  const runs: { rect: OrientedRect; followsLineBreak: boolean }[] = [];
  let followsLineBreak = false;
  for (let offset = start; offset < end; offset++) {
    followsLineBreak ||= layout.text[offset] === '\n';
    let rect = getGlyphRect(layout, offset);
    if (rect === null || layout.text[offset].trim() === '') continue;
    if (offset === end - 1) rect = trimOverhang(rect, getGlyphRect(layout, end));
    const glyphRect = rect;
    // In mixed-direction text a run can grow until it reaches the run before it.
    for (
      let run = runs.at(-1);
      run && continuesLine(run.rect, rect, followsLineBreak);
      run = runs.at(-1)
    ) {
      if (layout.hasSkewedLines && hasDrifted(run.rect, rect, glyphRect)) break;
      rect = { ...getRectUnion([run.rect, rect]), rotation: run.rect.rotation };
      followsLineBreak = run.followsLineBreak;
      runs.pop();
    }
    runs.push({ rect, followsLineBreak });
    followsLineBreak = false;
  }
  return runs.map((run) => run.rect);
}

/** Distance across a line counts this much more than distance along it, so a drag keeps its line. */
const CROSS_LINE_WEIGHT = 6;

/** Returns the offset of the glyph nearest to `point`, or null if none is within `maxDistancePt`. */
export function findGlyphOffset(
  { text, boxes, rotations }: TextLayout,
  point: Point,
  maxDistancePt = Infinity,
): number | null {
  let nearestOffset: number | null = null;
  let nearestScore = Infinity;
  for (let offset = 0; offset < text.length; offset++) {
    const width = boxes[4 * offset + 2];
    const height = boxes[4 * offset + 3];
    if (width <= 0 || height <= 0 || text[offset] === ' ') continue;
    const centreDistanceX = Math.abs(point.x - boxes[4 * offset] - width / 2);
    const centreDistanceY = Math.abs(point.y - boxes[4 * offset + 1] - height / 2);
    const distanceX = Math.max(0, centreDistanceX - width / 2);
    const distanceY = Math.max(0, centreDistanceY - height / 2);
    if (distanceX > maxDistancePt || distanceY > maxDistancePt) continue;
    const crossDistance = rotations[offset] % 180 === 0 ? distanceY : distanceX;
    // The last term breaks ties between boxes that overlap, as those of tightly set lines do.
    const score =
      distanceX +
      distanceY +
      CROSS_LINE_WEIGHT * crossDistance +
      (centreDistanceX + centreDistanceY) / 1000;
    if (score < nearestScore) {
      nearestScore = score;
      nearestOffset = offset;
    }
  }
  return nearestOffset;
}

/** Returns the ranges whose glyphs have their centre in one of `rects`, in ascending order. */
export function findRangesInRects(layout: TextLayout, rects: readonly Rect[]): TextRange[] {
  const ranges: { start: number; end: number }[] = [];
  let isInsideRange = false;
  for (let offset = 0; offset < layout.text.length; offset++) {
    const glyphRect = getGlyphRect(layout, offset);
    if (glyphRect === null || layout.text[offset] === ' ') continue;
    const centre = getRectCenter(glyphRect);
    const isContained = rects.some((rect) => containsPoint(rect, centre));
    if (isContained && isInsideRange) ranges[ranges.length - 1].end = offset + 1;
    else if (isContained) ranges.push({ start: offset, end: offset + 1 });
    isInsideRange = isContained;
  }
  return ranges;
}
