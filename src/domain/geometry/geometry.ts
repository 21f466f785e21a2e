export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Point, Size {}

export interface Segment {
  readonly start: Point;
  readonly end: Point;
}

const EPSILON = 1e-6;

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.sqrt((second.x - first.x) ** 2 + (second.y - first.y) ** 2);
}

/** Returns the bounding box of `points`, which must not be empty. */
export function getPointBounds(points: readonly Point[]): Rect {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const { x, y } of points) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}

/** Returns the corners clockwise from the top left. */
export function getRectCorners({ x, y, width, height }: Rect): [Point, Point, Point, Point] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the bounding box of `rects`, which must not be empty. */
export function getRectUnion(rects: readonly Rect[]): Rect {
  const corners: Point[] = [];
  for (const rect of rects) corners.push(rect, { x: rect.x + rect.width, y: rect.y + rect.height });
  return getPointBounds(corners);
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function translateRect<T extends Rect>(rect: T, offset: Point): T {
  return { ...rect, x: rect.x + offset.x, y: rect.y + offset.y };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return getRectCorners(inner).every((corner) => containsPoint(outer, corner));
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lengthSquared = deltaX * deltaX + deltaY * deltaY;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = lengthSquared === 0 ? 0 : clampValue(projection / lengthSquared, 0, 1);
  const offsetX = start.x + fraction * deltaX - point.x;
  const offsetY = start.y + fraction * deltaY - point.y;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

function getCrossProduct({ start, end }: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

export function getSegmentDistance(first: Segment, second: Segment): number {
  const isCrossing =
    getCrossProduct(first, second.start) * getCrossProduct(first, second.end) < 0 &&
    getCrossProduct(second, first.start) * getCrossProduct(second, first.end) < 0;
  if (isCrossing) return 0;
  return Math.min(
    getDistanceToSegment(first.start, second.start, second.end),
    getDistanceToSegment(first.end, second.start, second.end),
    getDistanceToSegment(second.start, first.start, first.end),
    getDistanceToSegment(second.end, first.start, first.end),
  );
}

/** Returns null when the rectangles share no area. */
export function getRectIntersection(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > EPSILON && height > EPSILON ? { x, y, width, height } : null;
}

/** Returns up to four rectangles whose union is `rect` minus `excludedRect`. */
export function subtractRect(rect: Rect, excludedRect: Rect): Rect[] {
  const overlap = getRectIntersection(rect, excludedRect);
  if (!overlap) return [rect];
  const right = overlap.x + overlap.width;
  const bottom = overlap.y + overlap.height;
  return [
    { ...rect, height: overlap.y - rect.y },
    { ...overlap, x: rect.x, width: overlap.x - rect.x },
    { ...overlap, x: right, width: rect.x + rect.width - right },
    { ...rect, y: bottom, height: rect.y + rect.height - bottom },
  ].filter(({ width, height }) => width > EPSILON && height > EPSILON);
}

export function scaleRect({ x, y, width, height }: Rect, scale: number): Rect {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

/** Rounds each side to whole pixels, with a minimum of 1. */
export function scalePixelSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function getRectDistance(first: Rect, second: Rect): number {
  return Math.hypot(
    Math.max(0, first.x - second.x - second.width, second.x - first.x - first.width),
    Math.max(0, first.y - second.y - second.height, second.y - first.y - first.height),
  );
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export const UNIT_SQUARE: Rect = { x: 0, y: 0, width: 1, height: 1 };
