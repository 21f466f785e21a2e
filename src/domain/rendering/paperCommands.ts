import { createOpaquePaint, type PathCommand } from '../drawing/drawCommands';
import type { PaperStyle } from '../entities';
import type { PageGeometry } from '../geometry/pageGeometry';
import { getPaperLines, PAPER_LINE_COLOR } from '../paper';

const LINE_PAINT = createOpaquePaint(PAPER_LINE_COLOR);
const LINE_WIDTH_PT = 0.6;

/** Returns the ruling, without a background. A GPU strokes single lines faster than one path. */
export function listPaperCommands(style: PaperStyle, geometry: PageGeometry): PathCommand[] {
  return getPaperLines(style, geometry).map(({ start, end }) => ({
    kind: 'path',
    polylines: [[start, end]],
    paint: LINE_PAINT,
    lineWidthPt: LINE_WIDTH_PT,
    canOmitCaps: true,
  }));
}
