import { ClipOp, PathVerb, Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { clampValue, type Point, type Rect } from '../../domain/geometry/geometry';
import type { Contour } from '../../domain/ink/contour';
import type { InkPath } from '../../domain/ink/inkPath';
import { buildStrokeOutline } from '../../domain/ink/outline';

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

/** One call per path: a call into Skia costs more than the segment that it adds. */
function createPath(commands: number[][]): SkPath {
  'worklet';
  const path = Skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error(`MakeFromCmds rejected ${commands.length} commands`);
  return path;
}

/** The caller disposes the path. */
export function createOutlinePath(contours: readonly Contour[], tolerancePt = 0): SkPath {
  'worklet';
  const commands: number[][] = [];
  for (const contour of contours) appendContourCommands(commands, contour, tolerancePt);
  return createPath(commands);
}

/** The caller disposes the path. */
export function createPolylinePath(polylines: readonly (readonly Point[])[]): SkPath {
  return createPath(
    polylines.flatMap((points) =>
      points.map(({ x, y }, index) => [index === 0 ? MOVE_VERB : LINE_VERB, x, y]),
    ),
  );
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

/** Each step of an eraser redraws mostly the same neighbouring strokes. */
const outlineCache = new LRUCache<InkPath, { tolerancePt: number; outline: SkPath }>({
  maxSize: MAX_CACHED_ENCODING_LENGTH,
  sizeCalculation: (_, { encodedPoints }) =>
    clampValue(encodedPoints.length, 1, MAX_CACHED_ENCODING_LENGTH),
  dispose: ({ outline }) => outline.dispose(),
});

/** The result is valid until the next call. */
export function getCachedOutline(path: InkPath, tolerancePt: number): SkPath {
  const entry = outlineCache.get(path);
  if (entry?.tolerancePt === tolerancePt) return entry.outline;
  const outline = createOutlinePath(buildStrokeOutline(path), tolerancePt);
  outlineCache.set(path, { tolerancePt, outline });
  return outline;
}
