/**
 * PDFium orders text, and finds its lines, along the axes of the displayed page. These functions
 * show it only upright text, by changing its copy of the page for the duration of a call.
 */
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix } from '../../../domain/geometry/matrix';
import {
  getPageToDisplayMatrix,
  normaliseRotation,
  type Rotation,
} from '../../../domain/geometry/pageGeometry';
import type { Pdfium } from '../pdfium/Pdfium';
import type { LoadedPage } from './PageLoader';
import { getScratchMatrix, getTextRotation } from './TextPage';

const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_FORM = 5;

export interface TextDirection {
  readonly rotation: Rotation;
  readonly userToUpright: Matrix;
}

export const UPRIGHT_DIRECTION: TextDirection = { rotation: 0, userToUpright: IDENTITY_MATRIX };

interface PageObject {
  readonly handle: number;
  readonly ownMatrix: Matrix;
  /** `ownMatrix`, followed by the matrices of the enclosing forms. */
  readonly userMatrix: Matrix;
  /** Null for a form. */
  readonly rotation: Rotation | null;
}

/** Lists the text and form objects. A form follows its children, on which its bounds depend. */
function listPageObjects({ pdfium, handle: pageHandle }: LoadedPage): PageObject[] {
  const { api } = pdfium;
  const objects: PageObject[] = [];

  function addObject(handle: number, formMatrix: Matrix): void {
    const type = api.FPDFPageObj_GetType(handle);
    if (type !== FPDF_PAGEOBJ_TEXT && type !== FPDF_PAGEOBJ_FORM) return;
    api.FPDFPageObj_GetMatrix(handle, pdfium.scratch);
    const ownMatrix = getScratchMatrix(pdfium);
    const userMatrix = multiplyMatrices(ownMatrix, formMatrix);
    let rotation: Rotation | null = null;
    if (type === FPDF_PAGEOBJ_TEXT) {
      api.FPDFTextObj_GetFontSize(handle, pdfium.scratch);
      rotation = getTextRotation(userMatrix, pdfium.getScratchFloat(0));
    } else {
      const childCount = api.FPDFFormObj_CountObjects(handle);
      for (let index = 0; index < childCount; index++) {
        addObject(api.FPDFFormObj_GetObject(handle, index), userMatrix);
      }
    }
    objects.push({ handle, ownMatrix, userMatrix, rotation });
  }

  const objectCount = api.FPDFPage_CountObjects(pageHandle);
  for (let index = 0; index < objectCount; index++) {
    addObject(api.FPDFPage_GetObject(pageHandle, index), IDENTITY_MATRIX);
  }
  return objects;
}

function updateObject(pdfium: Pdfium, handle: number, matrix: Matrix, isActive: boolean): void {
  pdfium.runtime.HEAPF32.set(matrix, pdfium.scratch / 4);
  pdfium.api.FPDFPageObj_SetMatrix(handle, pdfium.scratch);
  pdfium.api.FPDFPageObj_SetIsActive(handle, isActive);
}

export function runUnrotated<Result>(
  { pdfium: { api }, handle }: LoadedPage,
  task: () => Result,
): Result {
  const quarterTurns = api.FPDFPage_GetRotation(handle);
  if (quarterTurns === 0) return task();
  api.FPDFPage_SetRotation(handle, 0);
  try {
    return task();
  } finally {
    api.FPDFPage_SetRotation(handle, quarterTurns);
  }
}

/** Calls `visitor` for each direction of text, while the page has only that text, turned upright. */
export function visitTextDirections<Result>(
  page: LoadedPage,
  visitor: (direction: TextDirection) => Result,
): Result[] {
  const { pdfium } = page;
  const widthPt = pdfium.api.FPDF_GetPageWidthF(page.handle);
  const heightPt = pdfium.api.FPDF_GetPageHeightF(page.handle);
  const objects = listPageObjects(page);
  try {
    return Array.from(new Set(objects.flatMap((object) => object.rotation ?? [])), (rotation) => {
      // The y axis of user space points up, which reverses the sense of a rotation.
      const geometry = { widthPt, heightPt, rotation: normaliseRotation(-rotation) };
      const userToUpright = getPageToDisplayMatrix(geometry);
      for (const object of objects) {
        const isForm = object.rotation === null;
        const matrix = isForm
          ? IDENTITY_MATRIX
          : multiplyMatrices(object.userMatrix, userToUpright);
        updateObject(pdfium, object.handle, matrix, isForm || object.rotation === rotation);
      }
      return visitor({ rotation, userToUpright });
    });
  } finally {
    for (const { handle, ownMatrix } of objects) updateObject(pdfium, handle, ownMatrix, true);
  }
}
