/** Draws annotations in page points, from the geometry that export also uses. */
import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import { drawDarkRegionPass, drawStrokes, getTintColor } from '../../canvas/drawing/inkDrawing';
import { toSkiaMatrix } from '../../canvas/drawing/picture';
import { getRectCorners, type Point, type Rect } from '../../domain/geometry/geometry';
import { MARKER_OPACITY } from '../../domain/ink/inkPath';
import { getMarkupLine } from '../../domain/items/markupGeometry';
import { transformRect } from '../../domain/geometry/matrix';
import { getNoteIcon, NOTE_ICON_LINE_COLOR, type NoteIcon } from '../../domain/items/noteIcon';
import { getContentSize, getContentToPageMatrix } from '../../domain/geometry/pageGeometry';
import type {
  Annotation,
  SignatureAnnotation,
  TextMarkupAnnotation,
} from '../../domain/items/pageItems';

type Polylines = readonly (readonly Point[])[];

const NOTE_BADGE_SIZE_PT = 9;

/** Draws `polylines` as one path, and disposes `paint`. */
function drawPolylines(canvas: SkCanvas, polylines: Polylines, paint: SkPaint): void {
  const builder = Skia.PathBuilder.Make();
  for (const [start, ...points] of polylines) {
    builder.moveTo(start.x, start.y);
    for (const { x, y } of points) builder.lineTo(x, y);
  }
  const path = builder.detach();
  canvas.drawPath(path, paint);
  for (const resource of [builder, path, paint]) resource.dispose();
}

function createPaint(color: string, lineWidthPt?: number): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (lineWidthPt === undefined) return paint;
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(lineWidthPt);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function drawTextMarkup(
  canvas: SkCanvas,
  { type, color, rects }: Pick<TextMarkupAnnotation, 'type' | 'color' | 'rects'>,
  getDarkRegions: () => readonly Rect[],
): void {
  if (type === 'highlight') {
    const paint = Skia.Paint();
    paint.setColor(getTintColor(color, MARKER_OPACITY));
    paint.setBlendMode(BlendMode.Modulate);
    const outlines = rects.map(getRectCorners);
    drawPolylines(canvas, outlines, paint);
    drawDarkRegionPass(
      canvas,
      getDarkRegions(),
      { color, blendMode: BlendMode.Screen },
      (passPaint) => drawPolylines(canvas, outlines, passPaint.copy()),
    );
    return;
  }
  for (const rect of rects) {
    const { points, widthPt } = getMarkupLine(type, rect);
    drawPolylines(canvas, [points], createPaint(color, widthPt));
  }
}

function drawNoteIcon(
  canvas: SkCanvas,
  { outline, details, lineWidthPt }: NoteIcon,
  color: string,
): void {
  drawPolylines(canvas, [outline], createPaint(color));
  drawPolylines(canvas, [outline, ...details], createPaint(NOTE_ICON_LINE_COLOR, lineWidthPt));
}

function drawSignature(canvas: SkCanvas, { rects: [rect], drawing }: SignatureAnnotation): void {
  const { width, height } = getContentSize(rect);
  canvas.save();
  canvas.concat(toSkiaMatrix(getContentToPageMatrix(rect)));
  canvas.scale(width / drawing.size.width, height / drawing.size.height);
  drawStrokes(canvas, drawing.strokes);
  canvas.restore();
}

/** Shows that a mark has a note, above the end of its first line. */
export function drawNoteBadge(
  canvas: SkCanvas,
  { rects: [rect] }: Pick<Annotation, 'rects'>,
): void {
  const size = NOTE_BADGE_SIZE_PT;
  const contentRect = {
    x: getContentSize(rect).width - size / 3,
    y: -0.8 * size,
    width: size,
    height: size,
  };
  const badgeRect = { ...rect, ...transformRect(getContentToPageMatrix(rect), contentRect) };
  drawNoteIcon(canvas, getNoteIcon('sticky', badgeRect), '#fff3b0');
}

/** Draws what lies above the ink: an icon, a signature, or the badge of a note. */
export function drawAnnotationObject(canvas: SkCanvas, annotation: Annotation): void {
  const { type, rects, color, noteText } = annotation;
  if (type === 'sticky' || type === 'handwrittenInsert')
    return drawNoteIcon(canvas, getNoteIcon(type, rects[0]), color);
  if (type === 'signature') drawSignature(canvas, annotation);
  if (noteText !== null) drawNoteBadge(canvas, annotation);
}
