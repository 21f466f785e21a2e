import type * as z from 'zod/mini';
import type { Point } from '../geometry/geometry';
import type { inkPathSchema, inkStyleSchema } from './inkSchemas';

export interface InkPoint extends Point {
  /** In [0, 1]. 0.5 draws the nominal width. */
  readonly pressure: number;
  /** Time since the stroke's first point. */
  readonly timeMs: number;
}

export type InkStyle = Readonly<z.infer<typeof inkStyleSchema>>;
export type InkPath = Readonly<z.infer<typeof inkPathSchema>>;

/** Marker strokes and text highlights are filled once, at this opacity, in multiply blend mode. */
export const MARKER_OPACITY = 0.45;

export const NOMINAL_PRESSURE = 0.5;

const MIN_DRAWN_WIDTH_PT = 0.25;

export function interpolatePoint(start: InkPoint, end: InkPoint, fraction: number): InkPoint {
  return {
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
    pressure: start.pressure + fraction * (end.pressure - start.pressure),
    timeMs: start.timeMs + fraction * (end.timeMs - start.timeMs),
  };
}

/** Downscaled ink has a minimum width. Its stored width is exact, so upscaling restores it. */
export function getDrawnWidthPt({ widthPt }: InkStyle): number {
  'worklet';
  return Math.max(MIN_DRAWN_WIDTH_PT, widthPt);
}
