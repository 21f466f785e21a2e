import type { Size } from '../../../domain/geometry/geometry';
import { MAX_SCAN_TEXT_LENGTH } from '../../../domain/text/pageText';
import type { LoadedPage } from '../reader/PageLoader';

const FPDF_PAGEOBJ_PATH = 2;
const FPDF_PAGEOBJ_IMAGE = 3;
const MAX_RULE_THICKNESS_PT = 4;
/** A photograph of a sheet can be letterboxed on its page. */
const MIN_IMAGE_AREA_RATIO = 0.5;

function readObjectSize({ pdfium }: LoadedPage, object: number): Size {
  const { api, scratch } = pdfium;
  api.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
  return pdfium.getScratchRect();
}

function measureImageArea(page: LoadedPage, objectCount: number): number {
  const { api } = page.pdfium;
  let area = 0;
  for (let index = 0; index < objectCount; index++) {
    const object = api.FPDFPage_GetObject(page.handle, index);
    if (api.FPDFPageObj_GetType(object) !== FPDF_PAGEOBJ_IMAGE) continue;
    const { width, height } = readObjectSize(page, object);
    area += width * height;
  }
  return area;
}

/** True if the page has only thin paths, after a first path that may be its background. */
function isRuledPaper(page: LoadedPage, objectCount: number): boolean {
  const { api } = page.pdfium;
  for (let index = 0; index < objectCount; index++) {
    const object = api.FPDFPage_GetObject(page.handle, index);
    if (api.FPDFPageObj_GetType(object) !== FPDF_PAGEOBJ_PATH) return false;
    const { width, height } = readObjectSize(page, object);
    if (index > 0 && Math.min(width, height) > MAX_RULE_THICKNESS_PT) return false;
  }
  return objectCount > 1;
}

/**
 * True for a page that shows something but has no `text`, such as letters drawn as outlines, and for
 * a page of images whose `text` is as short as the footer that a scanner app or an archive adds.
 */
export function isScannedPage(page: LoadedPage, text: string): boolean {
  if (text.length > MAX_SCAN_TEXT_LENGTH) return false;
  const { api } = page.pdfium;
  const objectCount = api.FPDFPage_CountObjects(page.handle);
  if (text.trim() === '') return objectCount > 0 && !isRuledPaper(page, objectCount);
  const pageArea = api.FPDF_GetPageWidthF(page.handle) * api.FPDF_GetPageHeightF(page.handle);
  return measureImageArea(page, objectCount) >= MIN_IMAGE_AREA_RATIO * pageArea;
}
