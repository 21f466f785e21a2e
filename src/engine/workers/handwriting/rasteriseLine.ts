import {
  clampValue,
  getDistanceToSegment,
  getRectUnion,
  type Point,
} from '../../../domain/geometry/geometry';
import type { InkShape } from './inkShape';
import type { NormalisedLine } from './normaliseLine';

/** The model's input height. */
export const LINE_HEIGHT_PX = 48;
const MARGIN_PX = 3;
const SIDE_MARGIN_PX = 8;
const CORE_HEIGHT_PX = 16;
const WORD_GAP_PX = 14;
/** In heights of a small letter. */
const MIN_STEM_PITCH = 0.3;
const MAX_STEM_PITCH = 1.2;

export interface RasterStyle {
  /** The mean distance between stems. The model misreads letters much wider than printed ones. */
  readonly stemPitchPx: number;
  readonly penWidthPx: number;
  /** Positive leans to the right. */
  readonly slant: number;
}

export interface LineImage {
  readonly widthPx: number;
  /** Row by row, from -1 for ink to 1 for paper. */
  readonly pixels: Float32Array;
  readonly wordRangesPx: readonly { readonly left: number; readonly right: number }[];
}

function drawSegment(
  { pixels, widthPx }: LineImage,
  start: Point,
  end: Point,
  penWidthPx: number,
): void {
  const radiusPx = penWidthPx / 2 + 0.5;
  const left = Math.max(0, Math.floor(Math.min(start.x, end.x) - radiusPx));
  const right = Math.min(widthPx - 1, Math.max(start.x, end.x) + radiusPx);
  const top = Math.max(0, Math.floor(Math.min(start.y, end.y) - radiusPx));
  const bottom = Math.min(LINE_HEIGHT_PX - 1, Math.max(start.y, end.y) + radiusPx);
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const distancePx = getDistanceToSegment({ x: x + 0.5, y: y + 0.5 }, start, end);
      const value = 1 - 2 * clampValue(radiusPx - distancePx, 0, 1);
      pixels[y * widthPx + x] = Math.min(pixels[y * widthPx + x], value);
    }
  }
}

/**
 * Maps a normalised y to pixels. Ascenders and descenders that do not fit are shortened, since
 * scaling the whole line to them would leave the small letters illegible.
 */
function createVerticalMapping(shapes: readonly InkShape[]): (y: number) => number {
  const { y: top, height } = getRectUnion(shapes);
  const ascent = Math.max(0, -top - 0.5);
  const descent = Math.max(0, top + height - 0.5);
  const outerScale = Math.min(
    CORE_HEIGHT_PX,
    (LINE_HEIGHT_PX - 2 * MARGIN_PX - CORE_HEIGHT_PX) / (ascent + descent),
  );
  const middlePx = (LINE_HEIGHT_PX + (ascent - descent) * outerScale) / 2;
  return (y) => {
    const coreY = clampValue(y, -0.5, 0.5);
    return middlePx + coreY * CORE_HEIGHT_PX + (y - coreY) * outerScale;
  };
}

export function rasteriseLine(
  { words, width, stemCount }: NormalisedLine,
  style: RasterStyle,
): LineImage {
  const mapY = createVerticalMapping(words.flat());
  const wordBounds = words.map((shapes) => getRectUnion(shapes));
  // A word has no gap after its last stem.
  const stemPitch = (width + words.length * MIN_STEM_PITCH) / stemCount;
  const scaleX = style.stemPitchPx / clampValue(stemPitch, MIN_STEM_PITCH, MAX_STEM_PITCH);
  let nextLeftPx = SIDE_MARGIN_PX;
  const wordRangesPx = wordBounds.map((bounds) => {
    const range = { left: nextLeftPx, right: nextLeftPx + bounds.width * scaleX };
    nextLeftPx = range.right + WORD_GAP_PX;
    return range;
  });
  const widthPx = 8 * Math.ceil((nextLeftPx - WORD_GAP_PX + SIDE_MARGIN_PX) / 8);
  const image = {
    widthPx,
    wordRangesPx,
    pixels: new Float32Array(widthPx * LINE_HEIGHT_PX).fill(1),
  };
  words.forEach((shapes, wordIndex) => {
    const offsetPx = wordRangesPx[wordIndex].left - wordBounds[wordIndex].x * scaleX;
    for (const shape of shapes) {
      const points = shape.points.map((point) => {
        const y = mapY(point.y);
        return { x: offsetPx + point.x * scaleX + style.slant * (LINE_HEIGHT_PX / 2 - y), y };
      });
      points.forEach((point, index) =>
        drawSegment(image, points[index - 1] ?? point, point, style.penWidthPx),
      );
    }
  });
  return image;
}
