/**
 * Groups upright strokes into lines of writing, and leaves out underlines, arrows and outlines.
 * Every size is relative to the strokes nearby, so a heading and a small label share no threshold.
 */
import RBush, { type BBox } from 'rbush';
import { getRectCenter, getRectUnion, type Rect } from '../../../domain/geometry/geometry';
import {
  getHorizontalGap,
  getQuantile,
  getVerticalGap,
  isStraight,
  type InkShape,
} from './inkShape';

/** Relative to the tall letters among the strokes written just before and after. */
const MAX_LETTER_HEIGHT = 4;
const MAX_STRAIGHT_WIDTH = 2.5;
/** Relative to the height of a band. */
const MAX_WORD_GAP = 3.5;
const MIN_BAND_OVERLAP = 0.35;
const MAX_MARK_HEIGHT = 0.4;
const MAX_BAND_HEIGHT_RATIO = 5;
const BAND_STROKE_COUNT = 5;

interface Line {
  /** The strokes that have the height of a letter. Empty once the line is merged into another. */
  letters: InkShape[];
  /** Dots, bars and punctuation. */
  readonly marks: InkShape[];
}

interface LetterEntry extends BBox {
  readonly shape: InkShape;
  line: Line;
}

function classifyShape(shapes: readonly InkShape[], index: number): 'letter' | 'mark' | 'drawing' {
  const shape = shapes[index];
  const getNearbyHeight = (radius: number, fraction: number): number =>
    getQuantile(
      shapes.slice(Math.max(0, index - radius), index + radius + 1).map(({ height }) => height),
      fraction,
    );
  const tallHeight = getNearbyHeight(8, 0.75);
  if (shape.height > MAX_LETTER_HEIGHT * tallHeight) return 'drawing';
  if (isStraight(shape)) {
    if (shape.width > MAX_STRAIGHT_WIDTH * tallHeight) return 'drawing';
    if (shape.height <= MAX_MARK_HEIGHT * shape.width) return 'mark';
  }
  return shape.height < MAX_MARK_HEIGHT * getNearbyHeight(3, 0.5) ? 'mark' : 'letter';
}

/** Returns the median top and bottom of the `letters` nearest to `target`, which follows a slope. */
function getBand(letters: readonly InkShape[], target: Rect): Rect {
  const nearest = [...letters]
    .sort((first, second) => getHorizontalGap(first, target) - getHorizontalGap(second, target))
    .slice(0, BAND_STROKE_COUNT);
  const top = getQuantile(
    nearest.map(({ y }) => y),
    0.5,
  );
  const bottom = getQuantile(
    nearest.map(({ y, height }) => y + height),
    0.5,
  );
  return { ...getRectUnion(nearest), y: top, height: bottom - top };
}

/** Positive if two bands belong to one line, and higher the better they fit. */
function getBandAffinity(first: Rect, second: Rect): number {
  const minHeight = Math.min(first.height, second.height);
  const maxHeight = Math.max(first.height, second.height);
  const gap = getHorizontalGap(first, second) / maxHeight;
  if (gap > MAX_WORD_GAP || maxHeight > MAX_BAND_HEIGHT_RATIO * minHeight) return 0;
  return Math.min(1, -getVerticalGap(first, second) / minHeight) - MIN_BAND_OVERLAP;
}

/** Positive if `mark` can be a dot, accent, bar or punctuation in `band`. */
function getMarkAffinity(mark: Rect, band: Rect): number {
  const offset = (getRectCenter(mark).y - getRectCenter(band).y) / band.height;
  const isUnderline = offset > 0.4 && mark.width > band.height;
  const gap = getHorizontalGap(mark, band) / band.height;
  if (isUnderline || gap > 1.5 || mark.height > band.height) return 0;
  // Dots lie further above a band than commas below it.
  return 1 - (offset < 0 ? -offset / 2 : offset);
}

/** Joins each letter to the line of the one written before it, if it continues that line. */
function chainLetters(letters: readonly InkShape[]): Line[] {
  const lines: Line[] = [];
  for (const shape of letters) {
    const previousLetters = lines.at(-1)?.letters;
    const band = previousLetters && getBand(previousLetters.slice(-BAND_STROKE_COUNT), shape);
    if (band && getBandAffinity(band, shape) > 0) previousLetters.push(shape);
    else lines.push({ letters: [shape], marks: [] });
  }
  return lines;
}

class LineIndex {
  private readonly tree = new RBush<LetterEntry>();
  private readonly entriesByShape = new Map<InkShape, LetterEntry>();

  constructor(lines: readonly Line[]) {
    for (const line of lines) {
      for (const shape of line.letters) {
        // The box covers every mark and letter that can belong to the same line.
        const { x, y, width, height } = shape;
        const [minX, maxX] = [x - MAX_WORD_GAP * height, x + width + MAX_WORD_GAP * height];
        const box = { minX, maxX, minY: y - 1.5 * height, maxY: y + 1.5 * height };
        this.entriesByShape.set(shape, { ...box, shape, line });
      }
    }
    this.tree.load([...this.entriesByShape.values()]);
  }

  /** `getAffinity` receives a line and its band beside `rect`. Only a positive result counts. */
  findBestLine(rect: Rect, getAffinity: (band: Rect, line: Line) => number): Line | undefined {
    const box = {
      minX: rect.x,
      minY: rect.y,
      maxX: rect.x + rect.width,
      maxY: rect.y + rect.height,
    };
    let best: { line?: Line; affinity: number } = { affinity: 0 };
    for (const line of new Set(this.tree.search(box).map((entry) => entry.line))) {
      const affinity = getAffinity(getBand(line.letters, rect), line);
      if (affinity > best.affinity) best = { line, affinity };
    }
    return best.line;
  }

  moveLetters(source: Line, target: Line): void {
    for (const shape of source.letters) {
      const entry = this.entriesByShape.get(shape);
      if (entry) entry.line = target;
      target.letters.push(shape);
    }
    source.letters = [];
  }
}

/** Returns each line's strokes in writing order. */
export function segmentLines(shapes: readonly InkShape[]): InkShape[][] {
  const classes = shapes.map((_, index) => classifyShape(shapes, index));
  const lines = chainLetters(shapes.filter((_, index) => classes[index] === 'letter'));
  const lineIndex = new LineIndex(lines);
  // Corrections, words added later and pasted ink are out of writing order.
  for (const line of lines.sort((first, second) => first.letters.length - second.letters.length)) {
    const bounds = getRectUnion(line.letters);
    const target = lineIndex.findBestLine(bounds, (band, other) => {
      if (other === line) return 0;
      const ownBand = getBand(line.letters, band);
      return bounds.height < MAX_MARK_HEIGHT * band.height
        ? getMarkAffinity(ownBand, band)
        : getBandAffinity(ownBand, band);
    });
    if (target) lineIndex.moveLetters(line, target);
  }
  for (const mark of shapes.filter((_, index) => classes[index] === 'mark')) {
    lineIndex.findBestLine(mark, (band) => getMarkAffinity(mark, band))?.marks.push(mark);
  }
  return lines
    .filter(({ letters }) => letters.length > 0)
    .map(({ letters, marks }) =>
      [...letters, ...marks].sort((first, second) => first.index - second.index),
    );
}
