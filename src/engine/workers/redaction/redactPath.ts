/**
 * Cuts the covered parts out of a path. Each run of vertices in an area becomes the chord from its
 * entry to its exit. An area is convex, so the winding number of no point outside it changes.
 */
import {
  containsPoint,
  getPointBounds,
  getRectCorners,
  intersectsRect,
  type Point,
  type Rect,
} from '../../../domain/geometry/geometry';
import { transformPoint, type Matrix } from '../../../domain/geometry/matrix';
import type { PathOperation } from '../writer/content/ContentInterpreter';
import { toNumberArray, toPoints } from '../writer/content/operators';

const CURVE_SEGMENT_COUNT = 32;

/** The end of a segment. */
interface Vertex extends Point {
  readonly isMove?: boolean;
  readonly controlPoints?: readonly [Point, Point];
}

interface Subpath {
  readonly vertices: Vertex[];
  isClosed: boolean;
}

interface PathTarget {
  /** From the path's space to that of `areas`. */
  readonly matrix: Matrix;
  readonly areas: readonly Rect[];
  /** True if the path is filled or clips. */
  readonly hasInterior: boolean;
}

function parseSubpaths(operations: readonly PathOperation[]): Subpath[] {
  const subpaths: Subpath[] = [];
  const beginSubpath = ({ x, y }: Point, ...vertices: Point[]): void =>
    void subpaths.push({
      vertices: [{ x, y, isMove: true }, ...vertices],
      isClosed: vertices.length > 0,
    });
  for (const { operator, numbers } of operations) {
    const [x = 0, y = 0, width = 0, height = 0] = numbers;
    const previous = subpaths.at(-1);
    if (operator === 're') beginSubpath(...getRectCorners({ x, y, width, height }));
    else if (operator === 'm') beginSubpath({ x, y });
    else if (previous && operator === 'h') previous.isClosed = true;
    else if (previous) {
      if (previous.isClosed) beginSubpath(previous.vertices[0]);
      const { vertices } = subpaths[subpaths.length - 1];
      const points = toPoints(numbers);
      if (operator === 'v') points.unshift(vertices[vertices.length - 1]);
      const [first = { x, y }, second = first, end = second] = points;
      vertices.push(operator === 'l' ? first : { ...end, controlPoints: [first, second] });
    }
  }
  return subpaths;
}

function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

function evaluateCurve(points: readonly Point[], fraction: number): Point {
  if (points.length === 1) return points[0];
  const nextPoints = points
    .slice(1)
    .map((end, index) => interpolatePoints(points[index], end, fraction));
  return evaluateCurve(nextPoints, fraction);
}

function flattenNearCurves(vertices: readonly Vertex[], { matrix, areas }: PathTarget): Vertex[] {
  return vertices.flatMap((vertex, index) => {
    if (!vertex.controlPoints) return vertex;
    const points = [vertices[index - 1], ...vertex.controlPoints, vertex];
    const bounds = getPointBounds(points.map((point) => transformPoint(matrix, point)));
    if (!areas.some((area) => intersectsRect(area, bounds))) return vertex;
    return Array.from({ length: CURVE_SEGMENT_COUNT }, (_, step) =>
      evaluateCurve(points, (step + 1) / CURVE_SEGMENT_COUNT),
    );
  });
}

/** Returns the point at which the segment from `inner` to `outer` leaves `area`. */
function findCrossing(inner: Point, outer: Point, area: Rect, matrix: Matrix): Point {
  const [start, end] = [transformPoint(matrix, inner), transformPoint(matrix, outer)];
  const getFraction = (axis: 'x' | 'y', length: number): number => {
    const delta = end[axis] - start[axis];
    return delta === 0 ? 1 : (area[axis] + (delta > 0 ? length : 0) - start[axis]) / delta;
  };
  const fraction = Math.min(getFraction('x', area.width), getFraction('y', area.height));
  return interpolatePoints(inner, outer, fraction);
}

function cutArea(vertices: readonly Vertex[], area: Rect, target: PathTarget): Vertex[] {
  const { matrix, hasInterior } = target;
  const isInside = vertices.map((vertex) => containsPoint(area, transformPoint(matrix, vertex)));
  const result: Vertex[] = [];
  for (const [index, vertex] of vertices.entries()) {
    if (!vertex.isMove && isInside[index] !== isInside[index - 1]) {
      const previous = vertices[index - 1];
      const isMove = !hasInterior || result.length === 0;
      if (isInside[index]) result.push(findCrossing(vertex, previous, area, matrix));
      else result.push({ ...findCrossing(previous, vertex, area, matrix), isMove });
    }
    if (!isInside[index]) result.push(vertex);
  }
  return result;
}

function redactSubpath(subpath: Subpath, target: PathTarget): Subpath {
  const { matrix, areas, hasInterior } = target;
  const isCovered = (point: Point): boolean =>
    areas.some((area) => containsPoint(area, transformPoint(matrix, point)));
  const vertices = flattenNearCurves(subpath.vertices, target);
  if (!vertices.some(isCovered)) return subpath;
  const [start, end] = [vertices[0], vertices[vertices.length - 1]];
  const hasClosingEdge = subpath.isClosed || (hasInterior && [start, end].some(isCovered));
  if (hasClosingEdge) vertices.push({ x: start.x, y: start.y });
  return {
    vertices: areas.reduce((result, area) => cutArea(result, area, target), vertices),
    isClosed: subpath.isClosed && hasInterior,
  };
}

function formatSubpath({ vertices, isClosed }: Subpath): string {
  const operations = vertices.map((vertex) => {
    const { isMove, controlPoints } = vertex;
    const numbers = [...(controlPoints ?? []), vertex].flatMap(({ x, y }) => [x, y]);
    return `${toNumberArray(numbers, 6).join(' ')} ${isMove ? 'm' : controlPoints ? 'c' : 'l'}\n`;
  });
  return operations.join('') + (isClosed && vertices.length > 0 ? 'h\n' : '');
}

/** Returns the construction operations of what remains, or null if nothing is covered. */
export function redactPath(
  operations: readonly PathOperation[],
  target: PathTarget,
): string | null {
  const subpaths = parseSubpaths(operations);
  const results = subpaths.map((subpath) => redactSubpath(subpath, target));
  if (results.every((result, index) => result === subpaths[index])) return null;
  return results.map(formatSubpath).join('');
}
