import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { PaperStyle } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { getWritableRect, type PageGeometry } from '../../domain/geometry/pageGeometry';
import { listSourceSlices } from '../../domain/geometry/sourceMapping';
import { listPaperCommands } from '../../domain/rendering/paperCommands';
import { drawCommands } from './SkiaPainter';

export function drawBlankPaper(canvas: SkCanvas, rects: readonly Rect[]): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setColor(Skia.Color('white'));
  for (const rect of rects) canvas.drawRect(rect, paint);
  paint.dispose();
}

export function drawPaper(canvas: SkCanvas, geometry: PageGeometry, style: PaperStyle): void {
  drawBlankPaper(canvas, [getWritableRect(geometry)]);
  drawCommands(canvas, listPaperCommands(style, geometry));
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
