import { MAX_SCAN_TEXT_LENGTH } from '../../../domain/text/pageText';
import type { LoadedPage } from '../reader/PageLoader';

const FPDF_PAGEOBJ_IMAGE = 3;
/** A photograph of a sheet can be letterboxed on its page. */
const MIN_IMAGE_AREA_RATIO = 0.5;

function measureImageArea({ pdfium, handle }: LoadedPage, objectCount: number): number {
  const { api, scratch } = pdfium;
  let area = 0;
  for (let index = 0; index < objectCount; index++) {
    const object = api.FPDFPage_GetObject(handle, index);
    if (api.FPDFPageObj_GetType(object) !== FPDF_PAGEOBJ_IMAGE) continue;
    api.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
    const { width, height } = pdfium.getScratchRect();
    area += width * height;
  }
  return area;
}

/**
 * True for a page that shows something but has no `text`, such as letters drawn as outlines, and for
 * a page of images whose `text` is as short as the footer that a scanner app or an archive adds.
 */
export function isScannedPage(page: LoadedPage, text: string): boolean {
  if (text.length > MAX_SCAN_TEXT_LENGTH) return false;
  const { api } = page.pdfium;
  const objectCount = api.FPDFPage_CountObjects(page.handle);
  if (text.trim() === '') return objectCount > 0;
  const pageArea = api.FPDF_GetPageWidthF(page.handle) * api.FPDF_GetPageHeightF(page.handle);
  return measureImageArea(page, objectCount) >= MIN_IMAGE_AREA_RATIO * pageArea;
}
