import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { PaperStyle } from '../../domain/entities';
import type { Rect } from '../../domain/geometry/geometry';
import { getPageRect, type PageGeometry } from '../../domain/geometry/pageGeometry';
import { getPaperLines, PAPER_LINE_COLOR, PAPER_LINE_WIDTH_PT } from '../../domain/paper';

export function drawBlankPaper(canvas: SkCanvas, rects: readonly Rect[]): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setColor(Skia.Color('white'));
  for (const rect of rects) canvas.drawRect(rect, paint);
  paint.dispose();
}

export function drawPaper(canvas: SkCanvas, geometry: PageGeometry, style: PaperStyle): void {
  drawBlankPaper(canvas, [getPageRect(geometry)]);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(PAPER_LINE_COLOR));
  paint.setStrokeWidth(PAPER_LINE_WIDTH_PT);
  for (const { start, end } of getPaperLines(style, geometry)) {
    canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  }
  paint.dispose();
}
