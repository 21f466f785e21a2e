import type { Size } from '../../../domain/geometry/geometry';
import { PdfError } from '../../rpc/types';
import type { Bitmap } from '../pdfium/Bitmap';
import type { Pdfium } from '../pdfium/Pdfium';

const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const FPDF_BITMAP_BGRA = 4;

export const CONTENT_FLAGS = FPDF_REVERSE_BYTE_ORDER;
export const RENDER_FLAGS = CONTENT_FLAGS | FPDF_ANNOT;

/** Passes `draw` the handle of a bitmap that is filled with the ARGB value `background`. */
export function drawBitmap(
  pdfium: Pdfium,
  { width, height }: Size,
  background: number,
  draw: (bitmap: number) => void,
): Bitmap {
  const { api } = pdfium;
  const sizeBytes = width * height * 4;
  const pointer = pdfium.reservePixelBuffer(sizeBytes);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, pointer, width * 4);
  if (bitmap === 0) {
    throw new PdfError('PAGE_FAILED', `FPDFBitmap_CreateEx failed for ${width} x ${height} px`);
  }
  api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, background);
  draw(bitmap);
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
