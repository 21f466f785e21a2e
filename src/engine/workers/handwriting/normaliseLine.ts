/** Removes a line's slope and slant, and splits it into words. */
import {
  clampValue,
  getDistance,
  getPointBounds,
  getRectUnion,
  type Point,
} from '../../../domain/geometry/geometry';
import { sumValues } from '../../../domain/sumValues';
import { createShape, getQuantile, type InkShape } from './inkShape';

const SAMPLE_COUNT_PER_STROKE = 40;
const MAX_SLOPE = 0.35;
/** The ascenders of a shorter line would be taken for a slope. */
const MIN_SLOPED_ASPECT_RATIO = 3;
/** The height of a small letter, relative to the interquartile range of the ink's y. */
const CORE_HEIGHT_RATIO = 1.6;
/** Relative to the median gap, and then bounded in heights of a small letter. */
const WORD_GAP_RATIO = 2.8;
const MIN_WORD_GAP = 0.7;
const MAX_LETTER_GAP = 1.3;
const STEM_ZONE_HEIGHT = 0.6;

/** The unit is the height of a small letter, and y = 0 is the middle of those letters. */
export interface NormalisedLine {
  /** From left to right. A shape keeps its `index`. */
  readonly words: readonly (readonly InkShape[])[];
  /** The total width of the words. */
  readonly width: number;
  /** How often the ink crosses the zone of the small letters: about twice per letter. */
  readonly stemCount: number;
}

/** Returns points at equal distances along the ink, so that their density is the ink's. */
function sampleInk(shapes: readonly InkShape[]): Point[][] {
  const totalLength = sumValues(shapes.map(({ length }) => length));
  const spacing = totalLength / (SAMPLE_COUNT_PER_STROKE * (shapes.length + 10));
  return shapes.map(({ points }) => {
    const samples = [points[0]];
    let offset = spacing;
    for (let index = 1; index < points.length; index++) {
      const [start, end] = [points[index - 1], points[index]];
      const distance = getDistance(start, end);
      for (; offset < distance; offset += spacing) {
        const fraction = offset / distance;
        samples.push({
          x: start.x + fraction * (end.x - start.x),
          y: start.y + fraction * (end.y - start.y),
        });
      }
      offset -= distance;
    }
    return samples;
  });
}

function getSpread(values: readonly number[]): number {
  return getQuantile(values, 0.75) - getQuantile(values, 0.25);
}

/** The slope between the medians of the left and right halves, which ascenders hardly move. */
function measureSlope(samples: readonly Point[]): number {
  const { width, height } = getPointBounds(samples);
  if (width < MIN_SLOPED_ASPECT_RATIO * height) return 0;
  const sorted = [...samples].sort((first, second) => first.x - second.x);
  const [left, right] = [sorted.slice(0, sorted.length >> 1), sorted.slice(sorted.length >> 1)].map(
    (half) => ({
      x: getQuantile(
        half.map(({ x }) => x),
        0.5,
      ),
      y: getQuantile(
        half.map(({ y }) => y),
        0.5,
      ),
    }),
  );
  return clampValue((right.y - left.y) / (right.x - left.x) || 0, -MAX_SLOPE, MAX_SLOPE);
}

/** The median dx/dy of the steep downward movements. */
function measureSlant(strokes: readonly (readonly Point[])[]): number {
  const slants = strokes.flatMap((samples) =>
    samples.slice(4).flatMap((end, index) => {
      const [deltaX, deltaY] = [end.x - samples[index].x, end.y - samples[index].y];
      return deltaY > Math.abs(deltaX) ? deltaX / deltaY : [];
    }),
  );
  return slants.length > 0 ? getQuantile(slants, 0.5) : 0;
}

function splitWords(shapes: readonly InkShape[]): InkShape[][] {
  const sorted = [...shapes].sort((first, second) => first.x - second.x);
  let right = -Infinity;
  const gaps = sorted.map(({ x, width }) => {
    const gap = x - right;
    right = Math.max(right, x + width);
    return gap;
  });
  const letterGap = getQuantile([0, ...gaps.slice(1).filter((gap) => gap > 0)], 0.5);
  const minWordGap = clampValue(WORD_GAP_RATIO * letterGap, MIN_WORD_GAP, MAX_LETTER_GAP);
  const words: InkShape[][] = [];
  sorted.forEach((shape, index) => {
    if (gaps[index] > minWordGap) words.push([]);
    words[words.length - 1].push(shape);
  });
  return words;
}

function countStems({ points }: InkShape): number {
  const levels = points.map(({ y }) => clampValue(y / STEM_ZONE_HEIGHT, -0.5, 0.5));
  return sumValues(levels.slice(1).map((level, index) => Math.abs(level - levels[index])));
}

/** One of `shapes` must have a height. */
export function normaliseLine(shapes: readonly InkShape[]): NormalisedLine {
  const strokeSamples = sampleInk(shapes);
  const samples = strokeSamples.flat();
  const slope = measureSlope(samples);
  const slant = measureSlant(strokeSamples);
  const levels = samples.map(({ x, y }) => y - slope * x);
  const middle = getQuantile(levels, 0.5);
  const coreHeight = Math.max(
    CORE_HEIGHT_RATIO * getSpread(levels),
    getRectUnion(shapes).height / 8,
  );
  const normalisePoint = ({ x, y }: Point): Point => {
    const level = y - slope * x - middle;
    return { x: (x - slant * level) / coreHeight, y: level / coreHeight };
  };
  const words = splitWords(
    shapes.map(({ points, index }) => createShape(points.map(normalisePoint), index)),
  );
  return {
    words,
    width: sumValues(words.map((word) => getRectUnion(word).width)),
    stemCount: sumValues(words.flat().map(countStems)),
  };
}
