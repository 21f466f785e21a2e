import { createOpaquePaint, type DrawCommand } from '../drawing/drawCommands';
import type { Point } from '../geometry/geometry';
import { transformPoint } from '../geometry/matrix';
import {
  getContentSize,
  getContentToPageMatrix,
  type OrientedRect,
} from '../geometry/pageGeometry';

export const NOTE_ICON_LINE_COLOR = '#2b2f2c';

/** In page points. Fill `outline` with the annotation's colour, then stroke it and `details`. */
export interface NoteIcon {
  /** A closed polyline: the last point repeats the first. */
  readonly outline: readonly Point[];
  readonly details: readonly (readonly Point[])[];
  readonly lineWidthPt: number;
}

const GRID_SIZE = 24;

/** Polylines as `x, y` pairs on the grid. The first is the outline. */
const ICON_POLYLINES = {
  sticky: [
    [0.5, 0.5, 23.5, 0.5, 23.5, 16.5, 16.5, 23.5, 0.5, 23.5, 0.5, 0.5],
    [23.5, 16.5, 16.5, 16.5, 16.5, 23.5],
    [5.5, 7, 18.5, 7],
    [5.5, 12, 14, 12],
  ],
  handwrittenInsert: [
    [0.5, 0.5, 23.5, 0.5, 23.5, 23.5, 0.5, 23.5, 0.5, 0.5],
    [5, 0.5, 5, 23.5],
    [9, 17.5, 9.8, 14, 17, 6.5, 19.7, 9.2, 12.5, 16.7, 9, 17.5],
  ],
};

/** Returns the icon of a sticky note or a handwritten insert, for the screen and for export. */
export function getNoteIcon(type: keyof typeof ICON_POLYLINES, rect: OrientedRect): NoteIcon {
  const { width, height } = getContentSize(rect);
  const matrix = getContentToPageMatrix(rect);
  const [outline, ...details] = ICON_POLYLINES[type].map((coordinates) =>
    Array.from({ length: coordinates.length / 2 }, (_, index) =>
      transformPoint(matrix, {
        x: (coordinates[2 * index] * width) / GRID_SIZE,
        y: (coordinates[2 * index + 1] * height) / GRID_SIZE,
      }),
    ),
  );
  return { outline, details, lineWidthPt: Math.min(width, height) / GRID_SIZE };
}

export function listNoteIconCommands(
  type: keyof typeof ICON_POLYLINES,
  rect: OrientedRect,
  color: string,
): DrawCommand[] {
  const { outline, details, lineWidthPt } = getNoteIcon(type, rect);
  return [
    { kind: 'path', polylines: [outline], paint: createOpaquePaint(color) },
    {
      kind: 'path',
      polylines: [outline, ...details],
      paint: createOpaquePaint(NOTE_ICON_LINE_COLOR),
      lineWidthPt,
    },
  ];
}
