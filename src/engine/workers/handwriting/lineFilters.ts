/** Distinguishes writing from the parts of a diagram, before and after the model has read a line. */
import { getDistance, getRectUnion } from '../../../domain/geometry/geometry';
import { decodeFrames, splitLattice } from '../../../domain/handwriting/lattice';
import { sumValues } from '../../../domain/sumValues';
import { getQuantile, isStraight, type InkShape } from './inkShape';
import type { LineReading } from './LineModel';
import { normaliseLine, type NormalisedLine } from './normaliseLine';

const MIN_ASPECT_RATIO = 0.7;
const MIN_STEM_COUNT = 2.5;
/** A circle or a box has two stems, and a joined-up word more. */
const MIN_SINGLE_STROKE_STEM_COUNT = 5;
/** In heights of a small letter. The limit is about 400 letters, and bounds the model's memory. */
const MAX_LINE_WIDTH = 500;
const MIN_JOINED_STROKE_WIDTH = 2.5;
const MIN_JOINED_INK_SHARE = 0.4;
/** Keeps a scribble from being drawn and read as a line. */
const MAX_STEMS_PER_WIDTH = 8;
const MAX_HATCHING_SPREAD_RADIANS = 0.4;
/** Relative to a stroke's diagonal. */
const MAX_CLOSING_GAP = 0.2;
/** Relative to the line's tallest stroke. */
const MIN_TALL_SHAPE_HEIGHT = 0.4;
const MIN_CONFIDENCE = 0.4;
/** A few shapes in a row resemble a few letters more often than many do a word. */
const MIN_SHORT_CONFIDENCE = 0.75;
const MAX_SHORT_LETTER_WIDTH = 1.8;
const MAX_SHORT_LENGTH = 4;

function isHatching(shapes: readonly InkShape[]): boolean {
  const angles = shapes.map(({ width, height }) => Math.atan2(height, width));
  const spread = getQuantile(angles, 0.9) - getQuantile(angles, 0.1);
  return shapes.every(isStraight) && spread < MAX_HATCHING_SPREAD_RADIANS;
}

function isClosed({ points, width, height }: InkShape): boolean {
  return (
    getDistance(points[0], points[points.length - 1]) < MAX_CLOSING_GAP * Math.hypot(width, height)
  );
}

/** False for ink that cannot be two or more letters. */
export function canBeWriting(shapes: readonly InkShape[]): boolean {
  const bounds = getRectUnion(shapes);
  if (bounds.height === 0 || bounds.width < MIN_ASPECT_RATIO * bounds.height) return false;
  const maxHeight = shapes.reduce((maximum, { height }) => Math.max(maximum, height), 0);
  // Boxes and circles, perhaps with arrows between them.
  const tallShapes = shapes.filter(({ height }) => height >= MIN_TALL_SHAPE_HEIGHT * maxHeight);
  if (isHatching(shapes) || tallShapes.every(isClosed)) return false;
  const { width, stemCount } = normaliseLine(shapes);
  const minStemCount = shapes.length > 1 ? MIN_STEM_COUNT : MIN_SINGLE_STROKE_STEM_COUNT;
  return (
    stemCount >= minStemCount && stemCount <= MAX_STEMS_PER_WIDTH * width && width <= MAX_LINE_WIDTH
  );
}

export function isJoinedWriting({ words }: NormalisedLine): boolean {
  const sumLengths = (shapes: InkShape[]): number => sumValues(shapes.map(({ length }) => length));
  const shapes = words.flat();
  const joinedShapes = shapes.filter(
    (shape) => shape.width >= MIN_JOINED_STROKE_WIDTH && !isStraight(shape),
  );
  return sumLengths(joinedShapes) >= MIN_JOINED_INK_SHARE * sumLengths(shapes);
}

export function isLegible(
  { lattice, confidence }: LineReading,
  { width }: NormalisedLine,
): boolean {
  const symbols = decodeFrames(splitLattice(lattice).flat());
  // A row of circles or a wave reads as one repeated letter.
  if (new Set(symbols).size < 2) return false;
  if (symbols.length > MAX_SHORT_LENGTH) return confidence >= MIN_CONFIDENCE;
  return confidence >= MIN_SHORT_CONFIDENCE && width <= MAX_SHORT_LETTER_WIDTH * symbols.length;
}
