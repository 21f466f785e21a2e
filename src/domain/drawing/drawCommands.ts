/** Draw commands are plain data in page points, so that any thread can build or paint them. */
import type { Point, Rect } from '../geometry/geometry';
import type { Matrix } from '../geometry/matrix';
import { MARKER_OPACITY, type InkPath, type InkStyle } from '../ink/inkPath';

export interface Paint {
  /** "#rrggbb". */
  readonly color: string;
  readonly opacity: number;
  readonly blendMode: 'normal' | 'multiply' | 'screen';
}

/** Fills the outline of `path` once. `paint` overrides the path's own colour. */
export interface InkCommand {
  readonly kind: 'ink';
  readonly path: InkPath;
  readonly paint: Paint;
}

/** All polylines form one path, so their overlaps are painted once. */
export interface PathCommand {
  readonly kind: 'path';
  readonly polylines: readonly (readonly Point[])[];
  readonly paint: Paint;
  /** Strokes the path with round caps and joins. Without it, the path is filled. */
  readonly lineWidthPt?: number;
  /** The lines are thin and their caps insignificant, so a painter may omit those. */
  readonly canOmitCaps?: boolean;
}

/** A glyph run. The painter shapes it, because a PDF needs fonts and the screen needs outlines. */
export interface TextCommand {
  readonly kind: 'text';
  readonly text: string;
  readonly maxWidthEm: number;
  readonly color: string;
  /** From ems, whose origin is the top left of the box. */
  readonly matrix: Matrix;
}

export interface ImageCommand {
  readonly kind: 'image';
  readonly fileId: string;
  /** From the unit square, whose origin is the top left of the image. */
  readonly matrix: Matrix;
}

export interface GroupCommand {
  readonly kind: 'group';
  readonly commands: readonly DrawCommand[];
  /** From the coordinates of `commands`. */
  readonly matrix?: Matrix;
  /** Their union is the clip. They are not transformed by `matrix`. */
  readonly clipRects?: readonly Rect[];
}

export type DrawCommand = InkCommand | PathCommand | TextCommand | ImageCommand | GroupCommand;

export function createOpaquePaint(color: string): Paint {
  'worklet';
  return { color, opacity: 1, blendMode: 'normal' };
}

/** The paint of a marker stroke or a text highlight. */
export function createMarkerPaint(color: string): Paint {
  'worklet';
  return { color, opacity: MARKER_OPACITY, blendMode: 'multiply' };
}

export function getInkPaint({ tool, color }: InkStyle): Paint {
  'worklet';
  return tool === 'marker' ? createMarkerPaint(color) : createOpaquePaint(color);
}

export function createInkCommand(path: InkPath): InkCommand {
  return { kind: 'ink', path, paint: getInkPaint(path) };
}
