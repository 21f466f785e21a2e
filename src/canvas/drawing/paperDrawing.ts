import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { PaperStyle } from '../../domain/entities';
import { getPageRect, type PageGeometry } from '../../domain/pageGeometry';
import { getPaperLines, PAPER_LINE_COLOR, PAPER_LINE_WIDTH_PT } from '../../domain/paper';

export function drawPaper(canvas: SkCanvas, geometry: PageGeometry, style: PaperStyle): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setColor(Skia.Color('white'));
  canvas.drawRect(getPageRect(geometry), paint);
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(PAPER_LINE_COLOR));
  paint.setStrokeWidth(PAPER_LINE_WIDTH_PT);
  for (const { start, end } of getPaperLines(style, geometry)) {
    canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  }
  paint.dispose();
}
