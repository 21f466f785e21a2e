import type { InkCommand } from '../../../../domain/drawing/drawCommands';
import type { Point } from '../../../../domain/geometry/geometry';
import { buildStrokeOutline } from '../../../../domain/ink/outline';
import { deflateBytes } from '../../bytes/deflateBytes';
import { ContentStream } from '../content/ContentStream';
import { formatFillColor, formatTransform, roundNumber } from '../content/operators';
import { traceOutline, UNIT_PT, type Polygon } from './traceOutline';

function writePolygon(content: ContentStream, vertices: Polygon, origin: Point): void {
  // Filling closes the subpath, so the repeated first vertex is omitted.
  for (let offset = 0; offset < vertices.length - 2; offset += 2) {
    content.writeOperand(vertices[offset] - origin.x);
    content.writeOperand(vertices[offset + 1] - origin.y);
    content.writeText(offset === 0 ? 'm ' : 'l ');
  }
}

/** Returns the top left of `polygons`. Relative to it, coordinates are short and have no sign. */
function findOrigin(polygons: readonly Polygon[]): Point {
  let x = Infinity;
  let y = Infinity;
  for (const vertices of polygons) {
    for (let offset = 0; offset < vertices.length; offset += 2) {
      if (vertices[offset] < x) x = vertices[offset];
      if (vertices[offset + 1] < y) y = vertices[offset + 1];
    }
  }
  return { x, y };
}

/**
 * Fills the outline of each path once, so a marker keeps one colour where it crosses itself.
 * `scale` is the number of page points per unit of the paths.
 */
export function drawInk(content: ContentStream, commands: readonly InkCommand[], scale = 1): void {
  const unit = roundNumber(UNIT_PT / scale, 6);
  content.writeText(`q\n${formatTransform([unit, 0, 0, unit, 0, 0])}`);
  let fillColor: string | null = null;
  let previousOrigin: Point = { x: 0, y: 0 };
  for (const { path, paint } of commands) {
    const polygons = traceOutline(buildStrokeOutline(path), 1 / unit);
    if (polygons.length === 0) continue;
    if (paint.color !== fillColor) content.writeText(formatFillColor(paint.color));
    fillColor = paint.color;
    const origin = findOrigin(polygons);
    content.writeText(`1 0 0 1 ${origin.x - previousOrigin.x} ${origin.y - previousOrigin.y} cm `);
    previousOrigin = origin;
    const blending = content.addBlendState(paint);
    if (blending) content.writeText(`q ${blending}`);
    for (const vertices of polygons) writePolygon(content, vertices, origin);
    content.writeText(blending ? 'f Q\n' : 'f\n');
  }
  content.writeText('Q\n');
}

/** Implements `WriteContext.encodeInk`. */
export function encodeInk(commands: readonly InkCommand[]): Promise<Uint8Array> {
  const content = new ContentStream();
  drawInk(content, commands);
  return deflateBytes(content.takeBytes());
}
