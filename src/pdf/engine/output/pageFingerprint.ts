import type { PdfiumFile } from '../pdfium/PdfiumFile';

const FPDF_PAGEOBJ_IMAGE = 3;
const MAX_OBJECT_COUNT = 200;
const BOUNDS_TOLERANCE_PT = 1;

interface ObjectFingerprint {
  readonly type: number;
  /** A text object's bounds depend on its font program, and a form's on its content stream. */
  readonly bounds: readonly number[];
  /** Of the page's first image; 0 for other objects. */
  readonly imageChecksum: number;
}

export interface PageFingerprint {
  readonly objectCount: number;
  /** The first objects, in painting order. */
  readonly objects: readonly ObjectFingerprint[];
}

function computeChecksum(bytes: Uint8Array): number {
  let checksum = 0;
  for (let index = 0; index < bytes.length; index++) {
    checksum = (Math.imul(checksum, 31) + bytes[index]) | 0;
  }
  return checksum;
}

/** Parses the page's content. Null when the page does not load. */
export function readPageFingerprint(
  { pdfium, handle }: PdfiumFile,
  pageIndex: number,
): PageFingerprint | null {
  const { api, scratch } = pdfium;
  const page = api.FPDF_LoadPage(handle, pageIndex);
  if (page === 0) return null;
  const objectCount = api.FPDFPage_CountObjects(page);
  const objects: ObjectFingerprint[] = [];
  let hasImage = false;
  for (let index = 0; index < Math.min(objectCount, MAX_OBJECT_COUNT); index++) {
    const object = api.FPDFPage_GetObject(page, index);
    const type = api.FPDFPageObj_GetType(object);
    api.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
    const bounds = [0, 1, 2, 3].map((fieldIndex) => pdfium.getScratchFloat(fieldIndex));
    let imageChecksum = 0;
    if (type === FPDF_PAGEOBJ_IMAGE && !hasImage) {
      hasImage = true;
      imageChecksum = computeChecksum(
        pdfium.readBuffer((...buffer) => api.FPDFImageObj_GetImageDataDecoded(object, ...buffer)),
      );
    }
    objects.push({ type, bounds, imageChecksum });
  }
  api.FPDF_ClosePage(page);
  return { objectCount, objects };
}

/** True if `output` starts with the content of `source`. Flattened annotations follow it. */
export function preservesContent(source: PageFingerprint, output: PageFingerprint): boolean {
  return (
    output.objectCount >= source.objectCount &&
    source.objects.every(({ type, bounds, imageChecksum }, index) => {
      const actual = output.objects[index];
      return (
        actual.type === type &&
        actual.imageChecksum === imageChecksum &&
        !bounds.some((value, side) => Math.abs(value - actual.bounds[side]) > BOUNDS_TOLERANCE_PT)
      );
    })
  );
}
