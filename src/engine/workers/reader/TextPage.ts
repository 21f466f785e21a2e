import type { Methods } from '@embedpdf/pdfium';
import type { Rect } from '../../../domain/geometry/geometry';
import type { Matrix } from '../../../domain/geometry/matrix';
import { normaliseRotation, type Rotation } from '../../../domain/geometry/pageGeometry';
import type { TextStyle } from '../../../domain/text/textLayout';
import type { Pdfium } from '../pdfium/Pdfium';
import type { LoadedPage } from './PageLoader';
import { TextStyleReader } from './textStyles';

export const NO_GLYPH = -1;

export interface PageCharacter {
  /** One code point, with any combining accents. */
  readonly text: string;
  readonly glyphIndex: number;
}

export function joinCharacters(characters: readonly PageCharacter[]): string {
  return characters.map(({ text }) => text).join('');
}

/** Reads an FS_MATRIX. */
export function getScratchMatrix(pdfium: Pdfium): Matrix {
  const getField = (index: number): number => pdfium.getScratchFloat(index);
  return [getField(0), getField(1), getField(2), getField(3), getField(4), getField(5)];
}

/** Returns the page rotation at which text with `matrix` and `fontSize` runs from left to right. */
export function getTextRotation([a, b]: Matrix, fontSize: number): Rotation {
  return normaliseRotation((Math.atan2(b, a) * 180) / Math.PI + (fontSize < 0 ? 180 : 0));
}

/** An FPDF_TEXTPAGE: the page's glyphs, with the spaces and line breaks that PDFium infers. */
export class TextPage {
  readonly glyphCount: number;
  private readonly pdfium: Pdfium;
  /** Getters run for every glyph of a document, so they bypass the wrapper's argument conversion. */
  private readonly exports: Methods;
  private readonly handle: number;

  constructor({ pdfium, handle }: LoadedPage) {
    this.pdfium = pdfium;
    this.exports = pdfium.runtime.wasmExports as unknown as Methods;
    this.handle = pdfium.api.FPDFText_LoadPage(handle);
    this.glyphCount = pdfium.api.FPDFText_CountChars(this.handle);
  }

  getCodePoint(glyphIndex: number): number {
    return this.exports.FPDFText_GetUnicode(this.handle, glyphIndex);
  }

  /** True if PDFium knows no Unicode value, and reports the font's character code in its place. */
  isUnmapped(glyphIndex: number): boolean {
    return this.exports.FPDFText_HasUnicodeMapError(this.handle, glyphIndex) === 1;
  }

  getFontHandle(glyphIndex: number): number {
    const { exports } = this;
    return exports.FPDFTextObj_GetFont(exports.FPDFText_GetTextObject(this.handle, glyphIndex));
  }

  isGenerated(glyphIndex: number): boolean {
    return (
      glyphIndex === NO_GLYPH || this.exports.FPDFText_IsGenerated(this.handle, glyphIndex) === 1
    );
  }

  isLineEndHyphen(glyphIndex: number): boolean {
    return this.pdfium.api.FPDFText_IsHyphen(this.handle, glyphIndex) === 1;
  }

  /** In user space, from the font's descent to its ascent. */
  getBox(glyphIndex: number): Rect {
    const { pdfium } = this;
    this.exports.FPDFText_GetLooseCharBox(this.handle, glyphIndex, pdfium.scratch);
    return pdfium.getScratchRect();
  }

  getOriginX(glyphIndex: number): number {
    const { scratch, runtime } = this.pdfium;
    this.exports.FPDFText_GetCharOrigin(this.handle, glyphIndex, scratch, scratch + 8);
    return new DataView(runtime.HEAPU8.buffer).getFloat64(scratch, true);
  }

  /** The page rotation at which the glyph is upright. */
  getRotation(glyphIndex: number): Rotation {
    const { pdfium, exports, handle } = this;
    const fontSize = exports.FPDFText_GetFontSize(handle, glyphIndex);
    exports.FPDFText_GetMatrix(handle, glyphIndex, pdfium.scratch);
    return getTextRotation(getScratchMatrix(pdfium), fontSize);
  }

  /** Returns a function that gives a glyph's style. Glyphs of one text object share the result. */
  createStyleGetter(userUnit: number): (glyphIndex: number) => TextStyle | null {
    const { pdfium, exports, handle } = this;
    const reader = new TextStyleReader(pdfium, userUnit);
    let previous = { objectHandle: 0, style: null as TextStyle | null };
    return (glyphIndex) => {
      const objectHandle = exports.FPDFText_GetTextObject(handle, glyphIndex);
      if (objectHandle === previous.objectHandle) return previous.style;
      const fontSize = exports.FPDFText_GetFontSize(handle, glyphIndex);
      exports.FPDFText_GetMatrix(handle, glyphIndex, pdfium.scratch);
      const style = reader.readStyle(objectHandle, fontSize, getScratchMatrix(pdfium));
      previous = { objectHandle, style };
      return style;
    };
  }

  close(): void {
    this.pdfium.api.FPDFText_ClosePage(this.handle);
  }
}
