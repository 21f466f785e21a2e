import { create, registerFormat, registerShaper, type Font } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { ArabicShaper } from 'fontkit/shapers/ArabicShaper';
import { HebrewShaper } from 'fontkit/shapers/HebrewShaper';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';
import type { FontScript } from '../../../rpc/fonts';
import { toByteString } from '../objects/byteStrings';
import type { WriteContext } from '../writeContext';
import { SubsetFont } from './SubsetFont';

registerFormat(TTFFont);
// The Latin font also covers Devanagari.
for (const shaper of [ArabicShaper, HebrewShaper, IndicShaper]) registerShaper(shaper);

const SMALL_FONTS: readonly FontScript[] = ['latin', 'arabic', 'hebrew', 'emoji'];

/** Returns the fonts to try, in order. Kana or Hangul in `text` selects the forms of its ideographs. */
export function getFallbackOrder(text: string): FontScript[] {
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text))
    return [...SMALL_FONTS, 'jp', 'sc', 'kr', 'tc'];
  if (/\p{sc=Hangul}/u.test(text)) return [...SMALL_FONTS, 'kr', 'sc', 'jp', 'tc'];
  return [...SMALL_FONTS, 'sc', 'tc', 'jp', 'kr'];
}

/** The bundled fonts of one output file. */
export class FontSet {
  private readonly loadedFonts = new Map<FontScript, SubsetFont>();
  private readonly usedFonts = new Set<SubsetFont>();

  constructor(private readonly context: Pick<WriteContext, 'readFont'>) {}

  /** Returns the first font that has `codePoint`, or else the first font, which draws a box. */
  async findFont(codePoint: number, fallbackOrder: readonly FontScript[]): Promise<SubsetFont> {
    let match: SubsetFont | null = null;
    for (const script of fallbackOrder) {
      const font = await this.loadFont(script);
      match ??= font;
      if (!font.face.hasGlyphForCodePoint(codePoint)) continue;
      match = font;
      break;
    }
    if (!match) throw new RangeError('fallbackOrder is empty');
    this.usedFonts.add(match);
    return match;
  }

  /** Must follow the last drawing of text, and precede the save. */
  async embedSubsets(): Promise<void> {
    for (const font of this.usedFonts) await font.embedSubset();
  }

  private async loadFont(script: FontScript): Promise<SubsetFont> {
    let font = this.loadedFonts.get(script);
    if (!font) {
      const bytes = await this.context.readFont(script);
      font = new SubsetFont(create(bytes) as Font, toByteString(bytes.subarray(0, 4)) === 'OTTO');
      this.loadedFonts.set(script, font);
    }
    return font;
  }
}
