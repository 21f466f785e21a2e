/** Recognises a held stroke as a line, arrow, rectangle, ellipse or triangle. */
import {
  getDistance,
  getDistanceToSegment,
  getPointBounds,
  getRectCenter,
  getRectCorners,
  toRadians,
  type Point,
} from '../geometry/geometry';
import { NOMINAL_PRESSURE, type InkPoint } from '../ink/inkPath';
import { sumValues } from '../sumValues';

export interface Shape {
  readonly type: 'line' | 'arrow' | 'rectangle' | 'ellipse' | 'triangle';
  /** A polyline; a closed shape repeats its first vertex. */
  readonly vertices: readonly Point[];
}

/** Letters are smaller than this on screen, so a pause in one never makes a shape. */
const MIN_SHAPE_SIZE_DP = 44;
const SAMPLE_COUNT = 64;
const ELLIPSE_SEGMENT_COUNT = 72;
const AXIS_SNAP_RADIANS = toRadians(5);
const ARROWHEAD_RADIANS = Math.PI / 6;
// Fractions of the diagonal of the stroke's bounds.
const MAX_CLOSING_GAP = 0.25;
const MAX_OPEN_ERROR = 0.025;
const MAX_CLOSED_ERROR = 0.04;

/** Returns evenly spaced points, so that slow parts of the stroke weigh no more than fast ones. */
function resamplePolyline(points: readonly Point[]): Point[] {
  const lengths = points.slice(1).map((point, index) => getDistance(points[index], point));
  const step = sumValues(lengths) / SAMPLE_COUNT;
  const samples: Point[] = [];
  let offset = 0;
  lengths.forEach((length, index) => {
    const [start, end] = [points[index], points[index + 1]];
    for (; offset < length; offset += step) {
      const fraction = offset / length;
      samples.push({
        x: start.x + fraction * (end.x - start.x),
        y: start.y + fraction * (end.y - start.y),
      });
    }
    offset -= length;
  });
  return [...samples, points[points.length - 1]];
}

function findMaximum<Value>(values: readonly Value[], getScore: (value: Value) => number): Value {
  const scores = values.map(getScore);
  return values[scores.indexOf(Math.max(...scores))];
}

function getRmsDistance(points: readonly Point[], polyline: readonly Point[]): number {
  const ends = polyline.slice(1);
  const squares = points.map(
    (point) =>
      Math.min(...ends.map((end, index) => getDistanceToSegment(point, polyline[index], end))) ** 2,
  );
  return Math.sqrt(sumValues(squares) / points.length);
}

/** The error is symmetric, so a shape with a side that was never drawn does not match. */
function getFitError(points: readonly Point[], { vertices }: Shape): number {
  return Math.max(
    getRmsDistance(points, vertices),
    getRmsDistance(resamplePolyline(vertices), points),
  );
}

function getAngle(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

function offsetPoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

function rotatePoints(points: readonly Point[], angle: number): Point[] {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return points.map(({ x, y }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine }));
}

function snapAngle(angle: number, toleranceRadians: number): number {
  const axisAngle = Math.round(angle / (Math.PI / 2)) * (Math.PI / 2);
  return Math.abs(angle - axisAngle) <= toleranceRadians ? axisAngle : angle;
}

function fitLine(start: Point, end: Point): Shape {
  const angle = snapAngle(getAngle(start, end), AXIS_SNAP_RADIANS / 2);
  return { type: 'line', vertices: [start, offsetPoint(start, angle, getDistance(start, end))] };
}

/** An arrow is a shaft followed by a head that extends backwards on both of its sides. */
function fitArrow(points: readonly Point[]): Shape | null {
  const start = points[0];
  const tip = findMaximum(points, (point) => getDistance(start, point));
  const length = getDistance(start, tip);
  const angle = getAngle(start, tip);
  const head = points.slice(points.findIndex((point) => getDistance(start, point) > 0.95 * length));
  const [alignedTip, ...alignedHead] = rotatePoints([tip, ...head], -angle);
  const { x, y, height } = getPointBounds(alignedHead);
  const depth = alignedTip.x - x;
  const narrowerSide = Math.min(alignedTip.y - y, y + height - alignedTip.y);
  if (depth > length / 2 || narrowerSide < Math.max(0.15 * depth, 0.02 * length)) return null;
  const [left, right] = [-ARROWHEAD_RADIANS, ARROWHEAD_RADIANS].map((offsetRadians) =>
    offsetPoint(tip, angle + Math.PI + offsetRadians, depth / Math.cos(ARROWHEAD_RADIANS)),
  );
  return { type: 'arrow', vertices: [start, tip, left, tip, right] };
}

function fitTriangle(points: readonly Point[]): Shape {
  const center = getRectCenter(getPointBounds(points));
  const first = findMaximum(points, (point) => getDistance(center, point));
  const second = findMaximum(points, (point) => getDistance(first, point));
  const third = findMaximum(points, (point) => getDistanceToSegment(point, first, second));
  return { type: 'triangle', vertices: [first, second, third, first] };
}

/** Fits a rectangle and an ellipse to the smallest box around `points`, at any angle. */
function fitBoxShapes(points: readonly Point[]): Shape[] {
  const getArea = (angle: number): number => {
    const { width, height } = getPointBounds(rotatePoints(points, -angle));
    return width * height;
  };
  const angles = Array.from({ length: 45 }, (_, index) => (index * Math.PI) / 90);
  const angle = snapAngle(
    findMaximum(angles, (candidate) => -getArea(candidate)),
    2 * AXIS_SNAP_RADIANS,
  );
  const box = getPointBounds(rotatePoints(points, -angle));
  const corners = getRectCorners(box);
  const center = getRectCenter(box);
  const ellipse = Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const offsetRadians = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: center.x + (box.width / 2) * Math.cos(offsetRadians),
      y: center.y + (box.height / 2) * Math.sin(offsetRadians),
    };
  });
  return [
    { type: 'rectangle', vertices: rotatePoints([...corners, corners[0]], angle) },
    { type: 'ellipse', vertices: rotatePoints(ellipse, angle) },
  ];
}

/** `scale` is the dp per page point at which the stroke was drawn. */
export function recogniseShape(strokePoints: readonly Point[], scale: number): Shape | null {
  const bounds = getPointBounds(strokePoints);
  const diagonalPt = Math.hypot(bounds.width, bounds.height);
  if (diagonalPt * scale < MIN_SHAPE_SIZE_DP) return null;
  const points = resamplePolyline(strokePoints);
  const [start, end] = [points[0], points[points.length - 1]];
  // The end of a closed shape may overshoot its start.
  const isClosed = points
    .slice(0, SAMPLE_COUNT / 6)
    .some((point) => getDistance(point, end) < MAX_CLOSING_GAP * diagonalPt);
  const candidates = isClosed
    ? [fitTriangle(points), ...fitBoxShapes(points)]
    : [fitArrow(points) ?? fitLine(start, end)];
  const shape = findMaximum(candidates, (candidate) => -getFitError(points, candidate));
  return getFitError(points, shape) <= diagonalPt * (isClosed ? MAX_CLOSED_ERROR : MAX_OPEN_ERROR)
    ? shape
    : null;
}

/** Returns stroke points of constant width that trace `shape` over `durationMs`. */
export function createShapePoints({ type, vertices }: Shape, durationMs: number): InkPoint[] {
  // A repeated point makes the outline keep a corner at any angle.
  const points = type === 'ellipse' ? vertices : vertices.flatMap((vertex) => [vertex, vertex]);
  return points.map(({ x, y }, index) => ({
    x,
    y,
    pressure: NOMINAL_PRESSURE,
    timeMs: Math.round((durationMs * index) / (points.length - 1)),
  }));
}
