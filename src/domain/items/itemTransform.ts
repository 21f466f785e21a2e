/** Moves, scales and copies page items. Every matrix is a uniform scale with a translation and quarter turns. */
import {
  clampValue,
  getRectCenter,
  getRectUnion,
  type Point,
  type Rect,
} from '../geometry/geometry';
import { createId } from '../id';
import { decodePoints, encodePoints } from '../ink/pointCodec';
import { getItemBounds } from './itemGeometry';
import { multiplyMatrices, transformPoint, transformRect, type Matrix } from '../geometry/matrix';
import {
  getPageToDisplayMatrix,
  normaliseRotation,
  type OrientedRect,
  type PageGeometry,
  type Rotation,
} from '../geometry/pageGeometry';
import type { PageItem, Stroke } from './pageItems';

/** Items taken from a page that was shown at `rotation`. */
export interface ItemGroup {
  readonly items: readonly PageItem[];
  readonly rotation: Rotation;
}

export interface ItemDestination {
  readonly pageId: string;
  readonly geometry: PageGeometry;
  readonly center: Point;
  readonly firstZIndex: number;
}

/** A stored point is off by up to 0.025 pt, which is a third of this width. */
const MIN_SCALED_WIDTH_PT = 0.075;
const MIN_DIAGONAL_PT = 12;
const WIDTH_SIGNIFICANT_DIGITS = 5;

/** Successive transforms start from the first stroke's points, so rounding errors do not add up. */
const originsByStroke = new WeakMap<Stroke, { original: Stroke; matrix: Matrix }>();

/** An ink annotation is left out: it may span strokes that are not among `items`. */
export function getGroupBounds(items: readonly PageItem[]): Rect {
  return getRectUnion(
    items.filter((item) => item.kind !== 'annotation' || item.type !== 'ink').map(getItemBounds),
  );
}

/** Returns the smallest scale from which `items` can be enlarged again with their shape intact. */
export function getMinScale(items: readonly PageItem[]): number {
  const { width, height } = getGroupBounds(items);
  const minScale = items.reduce(
    (scale, item) =>
      Math.max(scale, item.kind === 'stroke' ? MIN_SCALED_WIDTH_PT / item.widthPt : 0),
    MIN_DIAGONAL_PT / Math.hypot(width, height),
  );
  return Math.min(1, minScale);
}

function getScale(matrix: Matrix): number {
  return Math.hypot(matrix[0], matrix[1]);
}

function transformStroke(stroke: Stroke, stepMatrix: Matrix): Stroke {
  const origin = originsByStroke.get(stroke);
  const original = origin?.original ?? stroke;
  const matrix = origin ? multiplyMatrices(origin.matrix, stepMatrix) : stepMatrix;
  const points = decodePoints(original.encodedPoints).map((point) => {
    const { x, y } = transformPoint(matrix, point);
    return { x, y, pressure: point.pressure, timeMs: point.timeMs };
  });
  const widthPt = Number(
    (original.widthPt * getScale(matrix)).toPrecision(WIDTH_SIGNIFICANT_DIGITS),
  );
  const result = { ...stroke, encodedPoints: encodePoints(points), widthPt };
  originsByStroke.set(result, { original, matrix });
  return result;
}

export function transformItem(item: PageItem, matrix: Matrix): PageItem {
  const turnDegrees = (Math.atan2(matrix[1], matrix[0]) * 180) / Math.PI;
  const transformOrientedRect = (rect: OrientedRect): OrientedRect => ({
    ...transformRect(matrix, rect),
    rotation: normaliseRotation(rect.rotation - turnDegrees),
  });
  switch (item.kind) {
    case 'stroke':
      return transformStroke(item, matrix);
    case 'annotation':
      return { ...item, rects: item.rects.map(transformOrientedRect) };
    case 'textBox':
      return {
        ...item,
        rect: transformOrientedRect(item.rect),
        fontSizePt: item.fontSizePt * getScale(matrix),
      };
    case 'image':
    case 'formValue':
      return { ...item, rect: transformOrientedRect(item.rect) };
  }
}

export function getScalingMatrix(scale: number, { x, y }: Point): Matrix {
  return [scale, 0, 0, scale, x * (1 - scale), y * (1 - scale)];
}

/** Extends `matrix` by the least translation that keeps as much of `bounds` as fits on the page. */
export function confineToPage(
  matrix: Matrix,
  bounds: Rect,
  { widthPt, heightPt }: PageGeometry,
): Matrix {
  const { x, y, width, height } = transformRect(matrix, bounds);
  const getShift = (start: number, maxOffsetPt: number): number =>
    clampValue(start, Math.min(0, maxOffsetPt), Math.max(0, maxOffsetPt)) - start;
  return multiplyMatrices(matrix, [
    1,
    0,
    0,
    1,
    getShift(x, widthPt - width),
    getShift(y, heightPt - height),
  ]);
}

/** Returns copies with new IDs, upright as they were, and reduced if the page is too small for them. */
export function copyItems(
  { items, rotation }: ItemGroup,
  { pageId, geometry, center, firstZIndex }: ItemDestination,
): PageItem[] {
  const bounds = getGroupBounds(items);
  const turn = getPageToDisplayMatrix({
    widthPt: 0,
    heightPt: 0,
    rotation: normaliseRotation(rotation - geometry.rotation),
  });
  const turnedBounds = transformRect(turn, bounds);
  const scale = Math.min(
    1,
    geometry.widthPt / turnedBounds.width,
    geometry.heightPt / turnedBounds.height,
  );
  const { x, y } = getRectCenter(turnedBounds);
  const placement = multiplyMatrices(turn, [
    scale,
    0,
    0,
    scale,
    center.x - scale * x,
    center.y - scale * y,
  ]);
  const matrix = confineToPage(placement, bounds, geometry);
  const newIds = items.map(createId);
  const newIdsById = new Map<string | null, string>(
    items.map(({ id }, index) => [id, newIds[index]]),
  );
  return items.map((item, index) => {
    const copy = {
      ...transformItem(item, matrix),
      id: newIds[index],
      pageId,
      zIndex: firstZIndex + index,
    };
    return copy.kind === 'stroke'
      ? { ...copy, annotationId: newIdsById.get(copy.annotationId) ?? null }
      : copy;
  });
}
