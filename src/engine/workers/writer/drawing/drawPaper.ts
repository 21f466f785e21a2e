import type { PaperStyle } from '../../../../domain/entities';
import type { PageGeometry } from '../../../../domain/geometry/pageGeometry';
import { getPaperLines, PAPER_LINE_COLOR, PAPER_LINE_WIDTH_PT } from '../../../../domain/paper';
import { formatPolyline, formatStrokeStyle, formatTransform } from '../content/operators';

/** Returns the ruling for a MediaBox of `0 0 widthPt heightPt`. It needs no resources. */
export function getPaperContent(style: PaperStyle, geometry: PageGeometry): string {
  const lines = getPaperLines(style, geometry);
  if (lines.length === 0) return '';
  return [
    'q\n',
    formatTransform([1, 0, 0, -1, 0, geometry.heightPt]),
    formatStrokeStyle(PAPER_LINE_COLOR, PAPER_LINE_WIDTH_PT),
    ...lines.map(({ start, end }) => formatPolyline([start, end])),
    'S\nQ\n',
  ].join('');
}
