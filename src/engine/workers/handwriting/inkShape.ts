import {
  getDistance,
  getPointBounds,
  type Point,
  type Rect,
} from '../../../domain/geometry/geometry';

/** A stroke's centre line with its measurements. */
export interface InkShape extends Rect {
  /** The stroke's index in the request, which is in writing order. */
  readonly index: number;
  readonly points: readonly Point[];
  readonly length: number;
}

const MAX_STRAIGHT_LENGTH_RATIO = 1.25;

export function createShape(points: readonly Point[], index: number): InkShape {
  let length = 0;
  for (let end = 1; end < points.length; end++) length += getDistance(points[end - 1], points[end]);
  return { ...getPointBounds(points), index, points, length };
}

export function isStraight({ length, width, height }: InkShape): boolean {
  return length <= MAX_STRAIGHT_LENGTH_RATIO * Math.hypot(width, height);
}

/** Negative if the rectangles overlap horizontally. */
export function getHorizontalGap(first: Rect, second: Rect): number {
  return Math.max(first.x - second.x - second.width, second.x - first.x - first.width);
}

/** Negative if the rectangles overlap vertically. */
export function getVerticalGap(first: Rect, second: Rect): number {
  return Math.max(first.y - second.y - second.height, second.y - first.y - first.height);
}

/** `values` must not be empty. Interpolates between the two nearest ranks. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  const rank = fraction * (values.length - 1);
  const lower = sortedValues[Math.floor(rank)];
  return lower + (rank % 1) * (sortedValues[Math.ceil(rank)] - lower);
}
