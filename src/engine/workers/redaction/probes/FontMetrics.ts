import { toHex } from '@exodus/bytes/hex.js';
import { sumValues } from '../../../../domain/sumValues';
import type { Pdfium } from '../../pdfium/Pdfium';
import { getScratchMatrix } from '../../reader/TextPage';
import { getCodeSpace } from '../../writer/content/codeSpace';
import { readGlyphAdvances, type AdvanceGetter } from '../../writer/content/glyphAdvances';
import { toBytes } from '../../writer/objects/byteStrings';
import { createDict, type CosDict } from '../../writer/objects/model';
import { readBox, readNumbers } from '../../writer/objects/pageFrame';
import { visitProbePage } from './probePage';
import { UnsupportedContentError } from './UnsupportedContentError';

const CAP_HEIGHT_EM = 0.7;
const BYTE_VALUE_COUNT = 256;
const PROBE_FONT_SIZE = 1000;

/** A Type 3 font has no em square: its glyph space has any scale, and may be upside down. */
function readCapHeight(font: CosDict): number {
  if (font.get('Subtype') !== '/Type3') return CAP_HEIGHT_EM;
  const [scaleX = 0, , , scaleY = 0] = readNumbers(font, 'FontMatrix');
  const widths = readNumbers(font, 'Widths').filter((width) => width > 0);
  const meanWidth = sumValues(widths) / Math.max(widths.length, 1);
  const box = readBox(font, 'FontBBox');
  const direction = Math.sign(scaleY) * (box && box.y + box.height / 2 < 0 ? -1 : 1);
  // An average glyph is half an em wide.
  return direction * CAP_HEIGHT_EM * 2 * meanWidth * Math.abs(scaleX);
}

/** Has PDFium show each of `codes` twice, and returns the distances at font size 1. */
export function measureAdvances(pdfium: Pdfium, font: CosDict, codes: readonly string[]): number[] {
  const { api } = pdfium;
  const operations = codes
    .map((code) => `BT /F ${PROBE_FONT_SIZE} Tf ${`<${toHex(toBytes(code))}> Tj `.repeat(2)}ET`)
    .join('\n');
  const fontCopy = createDict(Object.fromEntries(font.entries)).toReference();
  const resources = createDict({ Font: createDict({ F: fontCopy }) });
  return visitProbePage(pdfium, { width: 1, height: 1, operations, resources }, (page) => {
    const objectCount = api.FPDFPage_CountObjects(page);
    if (objectCount !== 2 * codes.length) {
      throw new UnsupportedContentError(`objectCount ${objectCount} is not ${2 * codes.length}`);
    }
    return codes.map((_, index) => {
      api.FPDFPageObj_GetMatrix(api.FPDFPage_GetObject(page, 2 * index + 1), pdfium.scratch);
      return getScratchMatrix(pdfium)[getCodeSpace(font).isVertical ? 5 : 4] / PROBE_FONT_SIZE;
    });
  });
}

/** Measures a font's codes in text space at font size 1. */
export class FontMetrics {
  readonly isVertical: boolean;
  /** Negative if glyphs extend down from the baseline. */
  readonly capHeight: number;
  private readonly getListedAdvance: AdvanceGetter | null;
  private readonly advancesByCode = new Map<string, number>();

  constructor(
    private readonly font: CosDict,
    private readonly pdfium: Pdfium,
  ) {
    const { codeRanges, isVertical } = getCodeSpace(font);
    if (!codeRanges) throw new UnsupportedContentError("the font's CMap has no known codeRanges");
    this.isVertical = isVertical;
    this.capHeight = readCapHeight(font);
    this.getListedAdvance = readGlyphAdvances(font);
  }

  getAdvance(code: string): number {
    const { advancesByCode, getListedAdvance } = this;
    if (!advancesByCode.has(code)) {
      if (getListedAdvance) advancesByCode.set(code, getListedAdvance(code));
      else this.loadAdvances(code.slice(0, -1));
    }
    return advancesByCode.get(code) ?? 0;
  }

  /** For widths that depend on a font program or a CMap. Measures all codes with `prefix`. */
  private loadAdvances(prefix: string): void {
    const codes = Array.from(
      { length: BYTE_VALUE_COUNT },
      (_, byte) => prefix + String.fromCharCode(byte),
    );
    measureAdvances(this.pdfium, this.font, codes).forEach((advance, index) =>
      this.advancesByCode.set(codes[index], advance),
    );
  }
}
