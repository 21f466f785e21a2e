import type { Point } from '../../../../domain/geometry';
import type { InkPath } from '../../../../domain/ink/inkPath';
import { buildStrokeOutline } from '../../../../domain/ink/outline';
import type { ContentStream } from './ContentStream';
import { flattenContour } from './flattenContour';
import { formatFillColor, formatTransform } from './operators';

/** Rounding moves a vertex by at most 0.036 pt, which keeps the total error below 0.1 pt. */
const UNITS_PER_POINT = 20;

function writePolygon(content: ContentStream, vertices: readonly number[], origin: Point): void {
  // Filling closes the subpath, so the repeated first vertex is omitted.
  for (let offset = 0; offset < vertices.length - 2; offset += 2) {
    content.writeInteger(Math.round(vertices[offset] * UNITS_PER_POINT) - origin.x);
    content.writeText(' ');
    content.writeInteger(Math.round(vertices[offset + 1] * UNITS_PER_POINT) - origin.y);
    content.writeText(offset === 0 ? ' m\n' : ' l\n');
  }
}

/** Returns the top left of `polygons`, in units. Relative to it, no coordinate needs a sign. */
function findOrigin(polygons: readonly number[][]): Point {
  let x = Infinity;
  let y = Infinity;
  for (const vertices of polygons) {
    for (let offset = 0; offset < vertices.length; offset += 2) {
      if (vertices[offset] < x) x = vertices[offset];
      if (vertices[offset + 1] < y) y = vertices[offset + 1];
    }
  }
  return { x: Math.round(x * UNITS_PER_POINT), y: Math.round(y * UNITS_PER_POINT) };
}

/**
 * Fills the outline of each path once, so a marker keeps one colour where it crosses itself.
 * `scale` is applied before flattening, which keeps an enlarged drawing within the tolerance.
 */
export function drawInk(content: ContentStream, paths: readonly InkPath[], scale = 1): void {
  content.writeText(
    `q\n${formatTransform([1 / UNITS_PER_POINT, 0, 0, 1 / UNITS_PER_POINT, 0, 0])}`,
  );
  let fillColor: string | null = null;
  for (const path of paths) {
    const polygons = buildStrokeOutline(path).map((contour) =>
      flattenContour(scale === 1 ? contour : contour.map((coordinate) => coordinate * scale)),
    );
    if (polygons.length === 0) continue;
    if (path.color !== fillColor) content.writeText(formatFillColor(path.color));
    fillColor = path.color;
    const origin = findOrigin(polygons);
    content.writeText(`q 1 0 0 1 ${origin.x} ${origin.y} cm\n`);
    if (path.tool === 'marker') content.writeMarkerState();
    for (const vertices of polygons) writePolygon(content, vertices, origin);
    content.writeText('f Q\n');
  }
  content.writeText('Q\n');
}
