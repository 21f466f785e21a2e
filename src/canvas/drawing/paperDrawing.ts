import { ClipOp, PaintStyle, Skia, StrokeCap, type SkCanvas } from '@shopify/react-native-skia';
import type { PaperStyle } from '../../domain/entities';
import type { Rect, Segment } from '../../domain/geometry/geometry';
import { getWritableRect, type PageGeometry } from '../../domain/geometry/pageGeometry';
import { listSourceSlices } from '../../domain/geometry/sourceMapping';
import { GRID_SPACING_PT, PAPER_PALETTES, parsePaperStyle } from '../../domain/paper';
import { DOT_DIAMETER_PT, listLineCommands } from '../../domain/rendering/paperCommands';
import { getPaperPattern } from '../../domain/rendering/paperPattern';
import { drawCommands } from './SkiaPainter';

export function drawBlankPaper(canvas: SkCanvas, rects: readonly Rect[], color = 'white'): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setColor(Skia.Color(color));
  for (const rect of rects) canvas.drawRect(rect, paint);
  paint.dispose();
}

/** A GPU draws a dashed line in one operation, and a path of dots through a mask in each frame. */
function drawDotRows(canvas: SkCanvas, rows: readonly Segment[], color: string): void {
  const paint = Skia.Paint();
  const dashEffect = Skia.PathEffect.MakeDash([0, GRID_SPACING_PT]);
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(DOT_DIAMETER_PT);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setPathEffect(dashEffect);
  for (const { start, end } of rows) canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  paint.dispose();
  dashEffect.dispose();
}

export function drawPaper(canvas: SkCanvas, geometry: PageGeometry, style: PaperStyle): void {
  const { ruling, color } = parsePaperStyle(style);
  const palette = PAPER_PALETTES[color];
  const pattern = getPaperPattern(ruling, geometry);
  drawBlankPaper(canvas, [getWritableRect(geometry)], palette.background);
  drawCommands(canvas, listLineCommands(pattern, palette));
  if (pattern.dotRows) drawDotRows(canvas, pattern.dotRows, palette.guide);
}

/** Draws a PDF page with its margins and gaps. `drawSource` draws all of it in source points. */
export function drawPdfPage(
  canvas: SkCanvas,
  geometry: PageGeometry,
  drawSource: () => void,
): void {
  if (!geometry.space) return drawSource();
  drawBlankPaper(canvas, [getWritableRect(geometry)]);
  for (const { sourceRect, offset } of listSourceSlices(geometry)) {
    canvas.save();
    canvas.translate(offset.x, offset.y);
    canvas.clipRect(sourceRect, ClipOp.Intersect, false);
    drawSource();
    canvas.restore();
  }
}
