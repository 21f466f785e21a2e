import type { Rect, Size } from '../../../domain/geometry/geometry';
import { getFrameGeometry } from '../../../domain/geometry/pageGeometry';
import { PdfError } from '../../rpc/types';
import type { Pdfium } from '../pdfium/Pdfium';
import type { LoadedPage } from '../reader/PageLoader';

const FPDF_BITMAP_GRAY = 1;
const FPDF_BITMAP_BGRA = 4;
const FPDF_REVERSE_BYTE_ORDER = 0x10;

export const WHITE = 0xff;

/** Grey or RGBA pixels, outside PDFium's heap. */
export interface Raster extends Size {
  readonly bytesPerPixel: 1 | 4;
  readonly pixels: Uint8Array<ArrayBuffer>;
}

interface RenderOptions extends Omit<Raster, 'pixels'> {
  readonly backgroundByte: number;
  readonly quarterTurns: number;
}

/** Renders a whole FPDF_PAGE, without annotations. */
export function renderPixels(pdfium: Pdfium, page: number, options: RenderOptions): Raster {
  const { api } = pdfium;
  const { width, height, bytesPerPixel, backgroundByte, quarterTurns } = options;
  const sizeBytes = width * height * bytesPerPixel;
  const pointer = pdfium.allocateBytes(sizeBytes);
  try {
    pdfium.viewBytes(pointer, sizeBytes).fill(backgroundByte);
    const [format, flags] =
      bytesPerPixel === 1 ? [FPDF_BITMAP_GRAY, 0] : [FPDF_BITMAP_BGRA, FPDF_REVERSE_BYTE_ORDER];
    const bitmap = api.FPDFBitmap_CreateEx(width, height, format, pointer, width * bytesPerPixel);
    if (bitmap === 0) {
      throw new PdfError('PAGE_FAILED', `FPDFBitmap_CreateEx failed for ${width} x ${height} px`);
    }
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, quarterTurns, flags);
    api.FPDFBitmap_Destroy(bitmap);
    return { width, height, bytesPerPixel, pixels: pdfium.viewBytes(pointer, sizeBytes).slice() };
  } finally {
    pdfium.freePointer(pointer);
  }
}

/** The unrotated page on white. */
export interface PageRaster extends Raster {
  /** Returns the byte ranges, one per row, of the pixels that touch `rect`, in source points. */
  listRowRanges(rect: Rect): [start: number, end: number][];
}

export function renderSourcePage(
  page: LoadedPage,
  limits: { pixelsPerPoint: number; maxSidePx: number },
  bytesPerPixel: Raster['bytesPerPixel'],
): PageRaster {
  const { widthPt, heightPt, rotation } = getFrameGeometry(page.getFrame());
  const scale = Math.min(limits.pixelsPerPoint, limits.maxSidePx / Math.max(widthPt, heightPt));
  const [width, height] = [widthPt, heightPt].map((sidePt) => Math.ceil(sidePt * scale));
  const quarterTurns = ((360 - rotation) / 90) % 4;
  const options = { width, height, bytesPerPixel, quarterTurns, backgroundByte: WHITE };
  return {
    ...renderPixels(page.pdfium, page.handle, options),
    listRowRanges(rect) {
      const [scaleX, scaleY] = [width / widthPt, height / heightPt];
      const left = Math.max(0, Math.floor(rect.x * scaleX));
      const right = Math.min(width, Math.ceil((rect.x + rect.width) * scaleX));
      const top = Math.max(0, Math.floor(rect.y * scaleY));
      const bottom = Math.min(height, Math.ceil((rect.y + rect.height) * scaleY));
      if (rect.width <= 0 || rect.height <= 0 || left >= right) return [];
      return Array.from({ length: bottom - top }, (_, row) => [
        ((top + row) * width + left) * bytesPerPixel,
        ((top + row) * width + right) * bytesPerPixel,
      ]);
    },
  };
}
