import { getPointBounds, inflateRect, type Rect } from '../../src/domain/geometry/geometry';
import type { PathCommand } from '../../src/domain/drawing/drawCommands';
import { TEXT_MARKUP_DEFINITIONS } from '../../src/domain/items/pageItems';
import { multiplyMatrices, transformRect } from '../../src/domain/geometry/matrix';
import {
  getPageToDisplayMatrix,
  type OrientedRect,
  type PageGeometry,
} from '../../src/domain/geometry/pageGeometry';
import type { AnnotatedExportPage, AnnotatedJob } from '../../src/engine/rpc/writeJob';
import { createQuarterImage, IMAGE_FILE_ID, type MarkType } from '../fixtures/marks';
import { RAW_PAGE } from '../fixtures/rawPdf';
import { findChangedBounds, type Bitmap } from './bitmap';
import { decodeImage, openPdfBytes, runVerifiedJob } from './nodeEngine';

/** Exports `original` with marks. A page's `pageIndex` defaults to 0. */
export async function exportAnnotated(
  original: Uint8Array,
  mode: AnnotatedJob['mode'],
  pages: readonly Partial<AnnotatedExportPage>[],
  password: string | null = null,
): Promise<Uint8Array> {
  const job: AnnotatedJob = {
    type: 'annotated',
    mode,
    canRemoveSignatures: true,
    source: { path: 'input.pdf', password },
    pages: pages.map((page) => ({ pageIndex: 0, items: [], insertedPages: [], ...page })),
    imagePathsByFileId: { [IMAGE_FILE_ID]: 'image.png' },
  };
  const files = { 'input.pdf': original, 'image.png': createQuarterImage() };
  return (await runVerifiedJob(job, files)).bytes;
}

/** Renders the first page as the app shows it. By default a pixel is a point of `RAW_PAGE`. */
export async function renderWithPdfium(bytes: Uint8Array, maxSidePx: number = RAW_PAGE.widthPt) {
  return decodeImage(await (await openPdfBytes(bytes)).renderThumbnail(0, maxSidePx));
}

function getScreenBounds(type: MarkType, rect: OrientedRect): Rect {
  if (type !== 'underline' && type !== 'squiggly' && type !== 'strikeout') return rect;
  const [line] = TEXT_MARKUP_DEFINITIONS[type].listDrawCommands({
    rects: [rect],
    color: '#000000',
  });
  const { polylines, lineWidthPt } = line as PathCommand;
  return inflateRect(getPointBounds(polylines[0]), lineWidthPt! / 2);
}

/**
 * Returns the largest distance between an edge of the mark on screen and the same edge of the
 * pixels that it changed. Returns Infinity if no pixel changed.
 */
export function measureMarkErrorPt(
  { type, rect }: { type: MarkType; rect: OrientedRect },
  page: { geometry: PageGeometry; pixelsPerPoint: number; before: Bitmap; after: Bitmap },
): number {
  const scale = page.pixelsPerPoint;
  const matrix = multiplyMatrices(getPageToDisplayMatrix(page.geometry), [
    scale,
    0,
    0,
    scale,
    0,
    0,
  ]);
  const region = transformRect(matrix, inflateRect(rect, rect.height / 3));
  const actual = findChangedBounds(page.before, page.after, region);
  if (!actual) return Infinity;
  const listEdges = ({ x, y, width, height }: Rect) => [x, y, x + width, y + height];
  const expectedEdges = listEdges(transformRect(matrix, getScreenBounds(type, rect)));
  return (
    Math.max(...listEdges(actual).map((edge, index) => Math.abs(edge - expectedEdges[index]))) /
    scale
  );
}

export function startsWithBytes(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return Buffer.compare(bytes.subarray(0, prefix.length), prefix) === 0;
}
