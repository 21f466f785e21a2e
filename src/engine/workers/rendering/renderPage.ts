import type { Rect, Size } from '../../../domain/geometry/geometry';
import {
  getDisplayedSize,
  getFrameGeometry,
  getSourceRect,
} from '../../../domain/geometry/pageGeometry';
import { PdfError, type TileRequest } from '../../rpc/types';
import type { Bitmap } from '../pdfium/Bitmap';
import { findDarkRegions } from './darkRegions';
import type { LoadedPage } from '../reader/PageLoader';
import { loadWidgets, runWithWidgetOverride } from './widgetOverride';

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const RENDER_FLAGS = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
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
  api.FPDF_RenderPageBitmap(bitmap, handle, ...placement, RENDER_FLAGS);
  if (formHandle !== 0) api.FPDF_FFLDraw(formHandle, bitmap, handle, ...placement, RENDER_FLAGS);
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

export function readDarkRegions(page: LoadedPage): Rect[] {
  const sizePt = getSourceRect(getFrameGeometry(page.getFrame()));
  return findDarkRegions(sizePt, (pixelsPerPoint) => {
    const pixelRect = { x: 0, y: 0, ...scaleSize(sizePt, pixelsPerPoint) };
    return renderTile(page, { pixelsPerPoint, pixelRect });
  });
}

export function renderThumbnail(page: LoadedPage, maxSidePx: number): Bitmap {
  const sizePt = getDisplayedSize(getFrameGeometry(page.getFrame()));
  const sizePx = scaleSize(sizePt, maxSidePx / Math.max(sizePt.width, sizePt.height));
  return renderRegion(page, sizePx, 0, { x: 0, y: 0, ...sizePx });
}
