import {
  BlendMode,
  PathVerb,
  Skia,
  type SkCanvas,
  type SkColor,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';
import type { Contour } from '../../domain/ink/contour';
import { MARKER_OPACITY, type InkPath, type InkStyle } from '../../domain/ink/inkPath';
import { buildStrokeOutline } from '../../domain/ink/outline';

const FLATNESS_TOLERANCE_PX = 0.15;
const { Move: MOVE_VERB, Line: LINE_VERB, Quad: QUAD_VERB } = PathVerb;

/** A curve within `tolerancePt` of its chord becomes a line, which fills faster. */
function getSegmentCommand(contour: Contour, index: number, tolerancePt: number): number[] {
  'worklet';
  const endX = contour[index + 2];
  const endY = contour[index + 3];
  const chordX = endX - contour[index - 2];
  const chordY = endY - contour[index - 1];
  const crossProduct = (endX - contour[index]) * chordY - (endY - contour[index + 1]) * chordX;
  return crossProduct * crossProduct <
    4 * tolerancePt * tolerancePt * (chordX * chordX + chordY * chordY)
    ? [LINE_VERB, endX, endY]
    : [QUAD_VERB, contour[index], contour[index + 1], endX, endY];
}

/** The caller disposes the path. */
export function createOutlinePath(contours: readonly Contour[], tolerancePt = 0): SkPath {
  'worklet';
  // One call for the whole path: a call into Skia costs more than the segment that it adds.
  const commands: number[][] = [];
  for (const contour of contours) {
    commands.push([MOVE_VERB, contour[0], contour[1]]);
    for (let index = 2; index < contour.length; index += 4) {
      commands.push(getSegmentCommand(contour, index, tolerancePt));
    }
  }
  const path = Skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error(`MakeFromCmds rejected ${commands.length} commands`);
  return path;
}

export function drawOutline(
  canvas: SkCanvas,
  contours: readonly Contour[],
  paint: SkPaint,
  tolerancePt = 0,
): void {
  'worklet';
  const path = createOutlinePath(contours, tolerancePt);
  canvas.drawPath(path, paint);
  path.dispose();
}

/** Returns the opaque colour that `color` at `opacity` leaves on white paper. */
export function getTintColor(color: string, opacity: number): SkColor {
  'worklet';
  const tint = Skia.Color(color);
  for (let channel = 0; channel < 3; channel++) tint[channel] = 1 - opacity * (1 - tint[channel]);
  return tint;
}

/** Draws strokes with one reused paint, which it changes only when the style does. */
export class InkPainter {
  private readonly paint = Skia.Paint();
  private style: InkStyle | null = null;
  private opacity = 1;

  /** Pass `pixelsPerPoint` when drawing to pixels, and omit it when recording a scalable picture. */
  constructor(
    private readonly canvas: SkCanvas,
    private readonly pixelsPerPoint = Infinity,
  ) {}

  drawStroke(path: InkPath, opacity = 1): void {
    if (
      path.color !== this.style?.color ||
      path.tool !== this.style.tool ||
      opacity !== this.opacity
    ) {
      const isMarker = path.tool === 'marker';
      this.paint.setColor(Skia.Color(path.color));
      this.paint.setAlphaf(isMarker ? opacity * MARKER_OPACITY : opacity);
      this.paint.setBlendMode(isMarker ? BlendMode.Multiply : BlendMode.SrcOver);
      this.style = path;
      this.opacity = opacity;
    }
    drawOutline(
      this.canvas,
      buildStrokeOutline(path),
      this.paint,
      FLATNESS_TOLERANCE_PX / this.pixelsPerPoint,
    );
  }

  dispose(): void {
    this.paint.dispose();
  }
}

/** Draws a few strokes at once. Page ink goes through tiles instead. */
export function drawStrokes(canvas: SkCanvas, paths: readonly InkPath[]): void {
  const painter = new InkPainter(canvas);
  for (const path of paths) painter.drawStroke(path);
  painter.dispose();
}
