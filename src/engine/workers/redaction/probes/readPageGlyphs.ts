/** A page's glyphs as PDFium extracts them, independently of `ContentRedactor`. */
import { getPointBounds, type Point, type Rect } from '../../../../domain/geometry/geometry';
import type { Rotation } from '../../../../domain/geometry/pageGeometry';
import { measureCoverage } from '../../../../domain/redaction/coverage';
import type { Pdfium } from '../../pdfium/Pdfium';
import type { LoadedPage } from '../../reader/PageLoader';
import { getScratchMatrix, getTextRotation } from '../../reader/TextPage';

const MIN_BOX_COVERAGE = 0.55;
const MIN_OUTLINE_COVERAGE = 0.75;
const MAX_CODE_POINT = 0x10ffff;

/** In user space. */
export interface PageGlyph {
  readonly text: string;
  readonly origin: Point;
  /** From the font's descent to its ascent, as a selection shows it. */
  readonly box: Rect;
  readonly outlineBox: Rect;
  readonly rotation: Rotation;
  readonly followsSpace: boolean;
  /** From /ActualText, whose characters have invented positions. */
  readonly isReplacement: boolean;
}

function hasActualText({ api }: Pdfium, textObject: number): boolean {
  return Array.from({ length: api.FPDFPageObj_CountMarks(textObject) }, (_, index) =>
    api.FPDFPageObj_GetMark(textObject, index),
  ).some((mark) => api.FPDFPageObjMark_GetParamValueType(mark, 'ActualText') !== 0);
}

/** Omits white space. */
export function readPageGlyphs({
  pdfium,
  handle,
}: Pick<LoadedPage, 'pdfium' | 'handle'>): PageGlyph[] {
  const { api, scratch } = pdfium;
  const getDouble = (index: number): number =>
    new DataView(pdfium.runtime.HEAPU8.buffer).getFloat64(scratch + 8 * index, true);
  const textPage = api.FPDFText_LoadPage(handle);
  const glyphCount = api.FPDFText_CountChars(textPage);
  const replacementsByObject = new Map<number, boolean>();
  const glyphs: PageGlyph[] = [];
  let followsSpace = true;
  for (let index = 0; index < glyphCount; index++) {
    const codePoint = api.FPDFText_GetUnicode(textPage, index);
    const text =
      codePoint >= 0 && codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : '\ufffd';
    if (/\s/.test(text) || api.FPDFText_IsGenerated(textPage, index) === 1) {
      followsSpace = true;
      continue;
    }
    api.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
    const origin = { x: getDouble(0), y: getDouble(1) };
    api.FPDFText_GetCharBox(textPage, index, scratch, scratch + 8, scratch + 16, scratch + 24);
    const outlineBox = getPointBounds(
      [0, 1].map((side) => ({ x: getDouble(side), y: getDouble(side + 2) })),
    );
    api.FPDFText_GetLooseCharBox(textPage, index, scratch);
    const box = pdfium.getScratchRect();
    api.FPDFText_GetMatrix(textPage, index, scratch);
    const rotation = getTextRotation(
      getScratchMatrix(pdfium),
      api.FPDFText_GetFontSize(textPage, index),
    );
    const textObject = api.FPDFText_GetTextObject(textPage, index);
    const isReplacement = replacementsByObject.get(textObject) ?? hasActualText(pdfium, textObject);
    replacementsByObject.set(textObject, isReplacement);
    glyphs.push({ text, origin, box, outlineBox, rotation, followsSpace, isReplacement });
    followsSpace = false;
  }
  api.FPDFText_ClosePage(textPage);
  return glyphs;
}

/** The outline of a comma or a full stop can lie within the mark of the next line. */
export function isGlyphHidden(
  { text, box, outlineBox }: PageGlyph,
  areas: readonly Rect[],
): boolean {
  return (
    measureCoverage(areas, box) >= MIN_BOX_COVERAGE ||
    (!/\p{P}/u.test(text) && measureCoverage(areas, outlineBox) >= MIN_OUTLINE_COVERAGE)
  );
}
