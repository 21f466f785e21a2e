import { transformRect } from '../../../domain/geometry/matrix';
import { getUserToPageMatrix } from '../../../domain/geometry/pageGeometry';
import type { PageGraphic } from '../../../domain/pdfContent';
import type { LoadedPage } from './PageLoader';

const FPDF_PAGEOBJ_PATH = 2;
const MAX_THICKNESS_PT = 1.5;
const MIN_LENGTH_PT = 3;
const MAX_LENGTH_PT = 50;
const MAX_BAR_COUNT = 200;

/** Returns short horizontal lines, such as overbars. They lie within text, which pixels cannot separate. */
export function readBars({ pdfium, handle, getFrame }: LoadedPage): PageGraphic[] {
  const { api, scratch } = pdfium;
  const userToPage = getUserToPageMatrix(getFrame());
  const bars: PageGraphic[] = [];
  const objectCount = api.FPDFPage_CountObjects(handle);
  for (let index = 0; index < objectCount && bars.length < MAX_BAR_COUNT; index++) {
    const object = api.FPDFPage_GetObject(handle, index);
    if (api.FPDFPageObj_GetType(object) !== FPDF_PAGEOBJ_PATH) continue;
    api.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
    const rect = transformRect(userToPage, pdfium.getScratchRect());
    if (rect.height < MAX_THICKNESS_PT && rect.width > MIN_LENGTH_PT && rect.width < MAX_LENGTH_PT)
      bars.push({ rect, ruleCount: 1 });
  }
  return bars;
}
