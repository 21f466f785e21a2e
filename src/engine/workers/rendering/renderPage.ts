import { scalePixelSize, type Rect, type Size } from '../../../domain/geometry/geometry';
import {
  getDisplayedSize,
  getFrameGeometry,
  getSourceRect,
} from '../../../domain/geometry/pageGeometry';
import type { PageGraphic } from '../../../domain/pdfContent';
import type { TileRequest } from '../../rpc/types';
import type { Bitmap } from '../pdfium/Bitmap';
import { findDarkRegions } from './darkRegions';
import { findContentBounds, findGraphics } from './graphics';
import type { LoadedPage } from '../reader/PageLoader';
import { readBars } from '../reader/readBars';
import { drawBitmap, CONTENT_FLAGS, RENDER_FLAGS } from './drawBitmap';
import { runWithHiddenComments } from './renderComments';
import { loadWidgets, runWithWidgetOverride } from './widgetOverride';

const OPAQUE_WHITE = 0xffffffff;

/** Renders `pixelRect` of the displayed page, turned by `quarterTurns` and scaled to `pageSizePx`. */
function renderRegion(
  page: LoadedPage,
  pageSizePx: Size,
  quarterTurns: number,
  pixelRect: Rect,
  hiddenRanks: readonly number[] | 'all' = [],
): Bitmap {
  const { pdfium, handle, formHandle } = page;
  const { api } = pdfium;
  const { x, y } = pixelRect;
  const placement = [-x, -y, pageSizePx.width, pageSizePx.height, quarterTurns] as const;
  loadWidgets(page);
  return drawBitmap(pdfium, pixelRect, OPAQUE_WHITE, (bitmap) => {
    if (hiddenRanks === 'all')
      return api.FPDF_RenderPageBitmap(bitmap, handle, ...placement, CONTENT_FLAGS);
    runWithHiddenComments(page, hiddenRanks, () =>
      api.FPDF_RenderPageBitmap(bitmap, handle, ...placement, RENDER_FLAGS),
    );
    if (formHandle !== 0) api.FPDF_FFLDraw(formHandle, bitmap, handle, ...placement, RENDER_FLAGS);
  });
}

export function renderTile(
  page: LoadedPage,
  { pixelsPerPoint, pixelRect, widgetOverride, hiddenRanks }: Omit<TileRequest, 'pageIndex'>,
): Bitmap {
  const { widthPt, heightPt, rotation } = getFrameGeometry(page.getFrame());
  const pageSizePx = scalePixelSize({ width: widthPt, height: heightPt }, pixelsPerPoint);
  const render = (): Bitmap =>
    renderRegion(page, pageSizePx, ((360 - rotation) / 90) % 4, pixelRect, hiddenRanks);
  return widgetOverride ? runWithWidgetOverride(page, widgetOverride, render) : render();
}

function getPageSize(page: LoadedPage): Size {
  return getSourceRect(getFrameGeometry(page.getFrame()));
}

function renderUnrotatedPage(page: LoadedPage, scale: number, hasAnnotations = true): Bitmap {
  const sizePx = scalePixelSize(getPageSize(page), scale);
  const quarterTurns = ((360 - page.getFrame().rotation) / 90) % 4;
  return renderRegion(
    page,
    sizePx,
    quarterTurns,
    { x: 0, y: 0, ...sizePx },
    hasAnnotations ? [] : 'all',
  );
}

export function readDarkRegions(page: LoadedPage): Rect[] {
  return findDarkRegions(getPageSize(page), (scale) => renderUnrotatedPage(page, scale));
}

export function readContentBounds(page: LoadedPage): Rect | null {
  return findContentBounds(getPageSize(page), (scale) => renderUnrotatedPage(page, scale));
}

export function readGraphics(page: LoadedPage, textRects: readonly Rect[]): PageGraphic[] {
  const renderImage = (scale: number): Bitmap => renderUnrotatedPage(page, scale, false);
  return [...findGraphics(getPageSize(page), textRects, renderImage), ...readBars(page)];
}

export function renderThumbnail(
  page: LoadedPage,
  maxSidePx: number,
  hiddenRanks?: readonly number[],
): Bitmap {
  const sizePt = getDisplayedSize(getFrameGeometry(page.getFrame()));
  const sizePx = scalePixelSize(sizePt, maxSidePx / Math.max(sizePt.width, sizePt.height));
  return renderRegion(page, sizePx, 0, { x: 0, y: 0, ...sizePx }, hiddenRanks);
}
