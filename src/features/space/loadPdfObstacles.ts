import type { PdfPageAdapter } from '../../documents/PdfPageAdapter';
import type { Rect } from '../../domain/geometry/geometry';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import { getVerticalAxis } from '../../domain/space/gaps';
import { listGlyphRects } from '../../domain/space/snapGap';

/** A taller graphic of a scan is a picture or a border, and not a line of text. */
const MAX_LINE_HEIGHT_PT = 40;

/** On a page without text, such as a scan that is not recognised, the lines come from its pixels. */
async function loadLineRects(
  { textSource, structureSource }: PdfPageAdapter,
  pageIndex: number,
  geometry: PageGeometry,
): Promise<Rect[]> {
  const layout = await textSource.loadLayout(pageIndex);
  if (layout.text.trim() !== '') return listGlyphRects(layout, geometry);
  const side = getVerticalAxis(geometry).axis === 'y' ? 'height' : 'width';
  const rects = await structureSource.loadGraphicRects(pageIndex);
  return rects.filter((rect) => rect[side] <= MAX_LINE_HEIGHT_PT);
}

async function loadWidgetRects({ pdf }: PdfPageAdapter, pageIndex: number): Promise<Rect[]> {
  if (!(await pdf.getFormInfo()).hasForm) return [];
  const widgets = (await pdf.readForm()).fields.flatMap((field) => field.widgets);
  return widgets.filter((widget) => widget.pageIndex === pageIndex).map(({ rect }) => rect);
}

/** Returns the PDF's text and form fields. Where they cannot be read, a gap does not snap. */
export async function loadPdfObstacles(
  pdfPages: PdfPageAdapter,
  pageIndex: number,
  geometry: PageGeometry,
): Promise<Rect[]> {
  const results = await Promise.allSettled([
    loadLineRects(pdfPages, pageIndex, geometry),
    loadWidgetRects(pdfPages, pageIndex),
  ]);
  return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}
