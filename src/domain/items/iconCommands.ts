import { createOpaquePaint, type DrawCommand } from '../drawing/drawCommands';
import { transformPoint } from '../geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  type OrientedRect,
} from '../geometry/pageGeometry';

const LINE_COLOR = '#2b2f2c';
const GRID_SIZE = 24;

/** `icon` holds polylines as `x, y` pairs on the grid. The first is closed, and filled with `color`. */
export function listIconCommands(
  icon: readonly (readonly number[])[],
  rect: OrientedRect,
  color: string,
): DrawCommand[] {
  const { width, height } = getContentSize(rect);
  const matrix = getContentToPageMatrix(rect);
  const polylines = icon.map((coordinates) =>
    Array.from({ length: coordinates.length / 2 }, (_, index) =>
      transformPoint(matrix, {
        x: (coordinates[2 * index] * width) / GRID_SIZE,
        y: (coordinates[2 * index + 1] * height) / GRID_SIZE,
      }),
    ),
  );
  const lineWidthPt = Math.min(width, height) / GRID_SIZE;
  return [
    { kind: 'path', polylines: [polylines[0]], paint: createOpaquePaint(color) },
    { kind: 'path', polylines, paint: createOpaquePaint(LINE_COLOR), lineWidthPt },
  ];
}
