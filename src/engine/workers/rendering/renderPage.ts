import type { Rect, Size } from '../../../domain/geometry/geometry';
import {
  getDisplayedSize,
  getFrameGeometry,
  getSourceRect,
} from '../../../domain/geometry/pageGeometry';
import type { PageGraphic } from '../../../domain/pdfContent';
import { PdfError, type TileRequest } from '../../rpc/types';
import type { Bitmap } from '../pdfium/Bitmap';
import { findDarkRegions } from './darkRegions';
import { findContentBounds, findGraphics } from './graphics';
import type { LoadedPage } from '../reader/PageLoader';
import { readBars } from '../reader/readBars';
import { loadWidgets, runWithWidgetOverride } from './widgetOverride';

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FPDF_BITMAP_BGRA = 4;
const OPAQUE_WHITE = 0xffffffff;

function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

/** Renders `pixelRect` of the displayed page, turned by `quarterTurns` and scaled to `pageSizePx`. */
function renderRegion(
  page: LoadedPage,
  pageSizePx: Size,
  quarterTurns: number,
  { x, y, width, height }: Rect,
  hasAnnotations = true,
): Bitmap {
  const { pdfium, handle, formHandle } = page;
  const { api } = pdfium;
  const sizeBytes = width * height * 4;
  const pointer = pdfium.reservePixelBuffer(sizeBytes);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, pointer, width * 4);
  if (bitmap === 0) {
    throw new PdfError('PAGE_FAILED', `FPDFBitmap_CreateEx failed for ${width} x ${height} px`);
  }
  api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  const placement = [-x, -y, pageSizePx.width, pageSizePx.height, quarterTurns] as const;
  loadWidgets(page);
  const flags = FPDF_REVERSE_BYTE_ORDER | (hasAnnotations ? FPDF_ANNOT : 0);
  api.FPDF_RenderPageBitmap(bitmap, handle, ...placement, flags);
  if (hasAnnotations && formHandle !== 0)
    api.FPDF_FFLDraw(formHandle, bitmap, handle, ...placement, flags);
  api.FPDFBitmap_Destroy(bitmap);
  return {
    width,
    height,
    // Any later call into PDFium can grow the heap, which detaches existing views.
    get pixels() {
      return pdfium.viewBytes(pointer, sizeBytes);
    },
  };
}

export function renderTile(
  page: LoadedPage,
  { pixelsPerPoint, pixelRect, widgetOverride }: Omit<TileRequest, 'pageIndex'>,
): Bitmap {
  const { widthPt, heightPt, rotation } = getFrameGeometry(page.getFrame());
  const pageSizePx = scaleSize({ width: widthPt, height: heightPt }, pixelsPerPoint);
  const render = (): Bitmap =>
    renderRegion(page, pageSizePx, ((360 - rotation) / 90) % 4, pixelRect);
  return widgetOverride ? runWithWidgetOverride(page, widgetOverride, render) : render();
}

function getPageSize(page: LoadedPage): Size {
  return getSourceRect(getFrameGeometry(page.getFrame()));
}

function renderUnrotatedPage(page: LoadedPage, scale: number, hasAnnotations = true): Bitmap {
  const sizePx = scaleSize(getPageSize(page), scale);
  const quarterTurns = ((360 - page.getFrame().rotation) / 90) % 4;
  return renderRegion(page, sizePx, quarterTurns, { x: 0, y: 0, ...sizePx }, hasAnnotations);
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

export function renderThumbnail(page: LoadedPage, maxSidePx: number): Bitmap {
  const sizePt = getDisplayedSize(getFrameGeometry(page.getFrame()));
  const sizePx = scaleSize(sizePt, maxSidePx / Math.max(sizePt.width, sizePt.height));
  return renderRegion(page, sizePx, 0, { x: 0, y: 0, ...sizePx });
}
