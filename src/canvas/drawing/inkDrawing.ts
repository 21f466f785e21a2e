import {
  BlendMode,
  ClipOp,
  PathVerb,
  Skia,
  type SkCanvas,
  type SkColor,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { clampValue, type Rect } from '../../domain/geometry/geometry';
import type { Contour } from '../../domain/ink/contour';
import { getDarkRegionColor } from '../../domain/rendering/darkRegionColor';
import { getInkOpacity, type InkPath, type InkStyle } from '../../domain/ink/inkPath';
import { buildStrokeOutline } from '../../domain/ink/outline';

const FLATNESS_TOLERANCE_PX = 0.15;
/** About 3,000 strokes, whose paths take 3 MB. */
const MAX_CACHED_ENCODING_LENGTH = 400_000;
const { Move: MOVE_VERB, Line: LINE_VERB, Quad: QUAD_VERB } = PathVerb;

/** Whether the point at `index` is within `distancePt` of the line through two other points. */
function isNearChord(
  contour: Contour,
  index: number,
  startIndex: number,
  endIndex: number,
  distancePt: number,
): boolean {
  'worklet';
  const chordX = contour[endIndex] - contour[startIndex];
  const chordY = contour[endIndex + 1] - contour[startIndex + 1];
  const crossProduct =
    (contour[endIndex] - contour[index]) * chordY -
    (contour[endIndex + 1] - contour[index + 1]) * chordX;
  return (
    crossProduct * crossProduct < distancePt * distancePt * (chordX * chordX + chordY * chordY)
  );
}

/** One or two curves within `tolerancePt` of their chord become a line, which fills faster. */
function appendContourCommands(commands: number[][], contour: Contour, tolerancePt: number): void {
  'worklet';
  // A curve deviates from its chord half as far as its control point does.
  const controlTolerancePt = 2 * tolerancePt;
  commands.push([MOVE_VERB, contour[0], contour[1]]);
  for (let start = 0; start + 4 < contour.length; start += 4) {
    const isFlatPair =
      start + 8 < contour.length &&
      isNearChord(contour, start + 4, start, start + 8, tolerancePt) &&
      isNearChord(contour, start + 2, start, start + 8, controlTolerancePt) &&
      isNearChord(contour, start + 6, start, start + 8, controlTolerancePt);
    if (isFlatPair) start += 4;
    commands.push(
      isFlatPair || isNearChord(contour, start + 2, start, start + 4, controlTolerancePt)
        ? [LINE_VERB, contour[start + 4], contour[start + 5]]
        : [
            QUAD_VERB,
            contour[start + 2],
            contour[start + 3],
            contour[start + 4],
            contour[start + 5],
          ],
    );
  }
}

/** The caller disposes the path. */
export function createOutlinePath(contours: readonly Contour[], tolerancePt = 0): SkPath {
  'worklet';
  // One call for the whole path: a call into Skia costs more than the segment that it adds.
  const commands: number[][] = [];
  for (const contour of contours) appendContourCommands(commands, contour, tolerancePt);
  const path = Skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error(`MakeFromCmds rejected ${commands.length} commands`);
  return path;
}

export function drawOutline(canvas: SkCanvas, contours: readonly Contour[], paint: SkPaint): void {
  'worklet';
  const path = createOutlinePath(contours);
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

export function clipToRects(canvas: SkCanvas, rects: readonly Rect[]): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  for (const rect of rects) builder.addRect(rect);
  const path = builder.detach();
  canvas.clipPath(path, ClipOp.Intersect, false);
  path.dispose();
  builder.dispose();
}

/** Draws the second pass of a marker or highlight, which lightens `darkRegions`. */
export function drawDarkRegionPass(
  canvas: SkCanvas,
  darkRegions: readonly Rect[],
  { color, blendMode }: { color: string; blendMode: BlendMode },
  drawShape: (paint: SkPaint) => void,
): void {
  'worklet';
  if (darkRegions.length === 0) return;
  const paint = Skia.Paint();
  const channels = Skia.Color(color);
  channels.set(getDarkRegionColor(channels));
  paint.setColor(channels);
  paint.setBlendMode(blendMode);
  canvas.save();
  clipToRects(canvas, darkRegions);
  drawShape(paint);
  canvas.restore();
  paint.dispose();
}

/** Each step of an eraser redraws mostly the same neighbouring strokes. */
const outlineCache = new LRUCache<InkPath, { tolerancePt: number; outline: SkPath }>({
  maxSize: MAX_CACHED_ENCODING_LENGTH,
  sizeCalculation: (_, { encodedPoints }) =>
    clampValue(encodedPoints.length, 1, MAX_CACHED_ENCODING_LENGTH),
  dispose: ({ outline }) => outline.dispose(),
});

/** The result is valid until the next call. */
function getCachedOutline(path: InkPath, tolerancePt: number): SkPath {
  const entry = outlineCache.get(path);
  if (entry?.tolerancePt === tolerancePt) return entry.outline;
  const outline = createOutlinePath(buildStrokeOutline(path), tolerancePt);
  outlineCache.set(path, { tolerancePt, outline });
  return outline;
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
      this.paint.setColor(Skia.Color(path.color));
      this.paint.setAlphaf(opacity * getInkOpacity(path));
      this.paint.setBlendMode(path.tool === 'marker' ? BlendMode.Multiply : BlendMode.SrcOver);
      this.style = path;
      this.opacity = opacity;
    }
    // The width bounds the tolerance, so that a thumbnail's dots do not collapse.
    const tolerancePt = Math.min(FLATNESS_TOLERANCE_PX / this.pixelsPerPoint, path.widthPt / 10);
    this.canvas.drawPath(getCachedOutline(path, tolerancePt), this.paint);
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
