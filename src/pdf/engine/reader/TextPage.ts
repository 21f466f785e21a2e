import type { Rect } from '../../../domain/geometry';
import { normaliseRotation, type Rotation } from '../../../domain/pageGeometry';
import type { Pdfium } from '../pdfium/Pdfium';
import type { LoadedPage } from './PageLoader';

export const NO_GLYPH = -1;

export interface PageCharacter {
  /** One code point. */
  readonly text: string;
  readonly glyphIndex: number;
}

export function joinCharacters(characters: readonly PageCharacter[]): string {
  return characters.map(({ text }) => text).join('');
}

/** An FPDF_TEXTPAGE: the page's glyphs, with the spaces and line breaks that PDFium infers. */
export class TextPage {
  readonly glyphCount: number;
  private readonly pdfium: Pdfium;
  private readonly handle: number;

  constructor({ pdfium, handle }: LoadedPage) {
    this.pdfium = pdfium;
    this.handle = pdfium.api.FPDFText_LoadPage(handle);
    this.glyphCount = pdfium.api.FPDFText_CountChars(this.handle);
  }

  getCodePoint(glyphIndex: number): number {
    // Runs for every glyph of a document, so it bypasses the wrapper's argument conversion.
    return this.pdfium.runtime.wasmExports.FPDFText_GetUnicode(this.handle, glyphIndex);
  }

  isGenerated(glyphIndex: number): boolean {
    return (
      glyphIndex === NO_GLYPH || this.pdfium.api.FPDFText_IsGenerated(this.handle, glyphIndex) === 1
    );
  }

  isLineEndHyphen(glyphIndex: number): boolean {
    return this.pdfium.api.FPDFText_IsHyphen(this.handle, glyphIndex) === 1;
  }

  /** In user space, from the font's descent to its ascent. */
  getBox(glyphIndex: number): Rect {
    const { pdfium } = this;
    pdfium.api.FPDFText_GetLooseCharBox(this.handle, glyphIndex, pdfium.scratch);
    return pdfium.getScratchRect();
  }

  /** The page rotation at which the glyph is upright. */
  getRotation(glyphIndex: number): Rotation {
    const { pdfium } = this;
    pdfium.api.FPDFText_GetMatrix(this.handle, glyphIndex, pdfium.scratch);
    const radians = Math.atan2(pdfium.getScratchFloat(1), pdfium.getScratchFloat(0));
    const isInverted = pdfium.api.FPDFText_GetFontSize(this.handle, glyphIndex) < 0;
    return normaliseRotation((radians * 180) / Math.PI + (isInverted ? 180 : 0));
  }

  close(): void {
    this.pdfium.api.FPDFText_ClosePage(this.handle);
  }
}
