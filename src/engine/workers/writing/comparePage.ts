import { hasPdfErrorCode, PdfError } from '../../rpc/types';
import type { Pdfium } from '../pdfium/Pdfium';
import type { LoadedPage, PageLoader } from '../reader/PageLoader';

const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const BOUNDS_TOLERANCE_PT = 1;
const CHECKSUM_MULTIPLIER = 0x9e3779b1;

/** How many of a page's first objects and images are compared. */
interface ComparisonDepth {
  readonly maxObjectCount: number;
  readonly maxImageCount: number;
}

export const SAMPLED_DEPTH: ComparisonDepth = { maxObjectCount: 200, maxImageCount: 1 };
export const COMPLETE_DEPTH: ComparisonDepth = {
  maxObjectCount: Infinity,
  maxImageCount: Infinity,
};

export interface LoaderPage {
  readonly loader: PageLoader;
  readonly pageIndex: number;
}

interface ObjectFingerprint {
  readonly type: number;
  /** A text object's bounds depend on its font program. */
  readonly bounds: readonly number[];
  /** 0 for an object that is not a compared image. */
  readonly imageChecksum: number;
}

export function failVerification(message: string): never {
  throw new PdfError('VERIFICATION_FAILED', message);
}

function computeChecksum(words: Int32Array, seed: number): number {
  let checksum = seed;
  for (let index = 0; index < words.length; index++) {
    checksum = Math.imul(checksum ^ words[index], CHECKSUM_MULTIPLIER);
    checksum ^= checksum >>> 15;
  }
  return checksum;
}

/** Each call decodes `image`. The size cannot be estimated: PDFium aborts if a buffer is too small. */
function computeImageChecksum(pdfium: Pdfium, image: number): number {
  const sizeBytes = pdfium.api.FPDFImageObj_GetImageDataDecoded(image, 0, 0);
  // The 4 extra bytes pad the last word with zeros.
  const pointer = pdfium.allocateBytes(sizeBytes + 4);
  pdfium.api.FPDFImageObj_GetImageDataDecoded(image, pointer, sizeBytes);
  const { buffer } = pdfium.viewBytes(pointer + sizeBytes, 4).fill(0);
  const words = new Int32Array(buffer, pointer, Math.ceil(sizeBytes / 4));
  const checksum = computeChecksum(words, sizeBytes);
  pdfium.freePointer(pointer);
  return checksum;
}

/** A form is replaced by its children, because an export can wrap a page's content in one. */
function* iterateLeafObjects(api: Pdfium['api'], object: number): Generator<number> {
  if (api.FPDFPageObj_GetType(object) !== FPDF_PAGEOBJ_FORM) return yield object;
  for (let index = 0; index < api.FPDFFormObj_CountObjects(object); index++) {
    yield* iterateLeafObjects(api, api.FPDFFormObj_GetObject(object, index));
  }
}

/** In painting order. */
function readObjects({ pdfium, handle }: LoadedPage, depth: ComparisonDepth): ObjectFingerprint[] {
  const { api, scratch } = pdfium;
  const objects: ObjectFingerprint[] = [];
  let imageCount = 0;
  for (let index = 0; index < api.FPDFPage_CountObjects(handle); index++) {
    for (const object of iterateLeafObjects(api, api.FPDFPage_GetObject(handle, index))) {
      if (objects.length === depth.maxObjectCount) return objects;
      const type = api.FPDFPageObj_GetType(object);
      api.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
      const bounds = [0, 1, 2, 3].map((fieldIndex) => pdfium.getScratchFloat(fieldIndex));
      const hasChecksum = type === FPDF_PAGEOBJ_IMAGE && imageCount++ < depth.maxImageCount;
      const imageChecksum = hasChecksum ? computeImageChecksum(pdfium, object) : 0;
      objects.push({ type, bounds, imageChecksum });
    }
  }
  return objects;
}

/** Parses the page's content. Null when the page does not load. */
function readFingerprint(page: LoaderPage, depth: ComparisonDepth): ObjectFingerprint[] | null {
  try {
    return page.loader.visitPage(page.pageIndex, (loadedPage) => readObjects(loadedPage, depth));
  } catch (error) {
    if (hasPdfErrorCode(error, 'PAGE_FAILED')) return null;
    throw error;
  }
}

function isSameObject(expected: ObjectFingerprint, actual: ObjectFingerprint | undefined): boolean {
  return (
    actual?.type === expected.type &&
    actual.imageChecksum === expected.imageChecksum &&
    !expected.bounds.some(
      (value, side) => Math.abs(value - actual.bounds[side]) > BOUNDS_TOLERANCE_PT,
    )
  );
}

function hasSameContent(
  actual: LoaderPage,
  expected: LoaderPage | null,
  depth: ComparisonDepth,
): boolean {
  const expectedObjects = expected ? readFingerprint(expected, depth) : [];
  // A page that was unreadable in its source may stay so.
  if (!expectedObjects) return true;
  const objects = readFingerprint(actual, depth);
  if (!objects) failVerification(`pageIndex ${actual.pageIndex} does not load`);
  return expectedObjects.every((object, index) => isSameObject(object, objects[index]));
}

/**
 * Throws unless `actual` starts with the content of `expected`; flattened annotations may follow.
 * A generated page has no `expected`, and need only load.
 */
export function comparePage(
  actual: LoaderPage,
  expected: LoaderPage | null,
  depth: ComparisonDepth,
): void {
  if (hasSameContent(actual, expected, depth)) return;
  // Any rendering changes the glyph bounds of PDFium's shared substitute font, and an open file
  // keeps the bounds that it saw first. Reopened together, both files see the same ones.
  for (const page of [actual, expected]) page?.loader.reopenFile();
  if (!hasSameContent(actual, expected, depth))
    failVerification(`the content of pageIndex ${actual.pageIndex} differs from its source`);
}
