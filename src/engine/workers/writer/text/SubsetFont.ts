import { create, registerFormat, type Font, type Glyph, type Subset } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { toNumberArray } from '../content/operators';
import { toByteString } from '../objects/byteStrings';
import { CosString, createDict, type CosDict } from '../objects/model';
import { createFlateStream } from '../objects/streamFilters';
import { createToUnicodeMap, formatHexString } from './toUnicodeMap';

registerFormat(TTFFont);

export const MISSING_GLYPH_ID = 0;

/** Different subsets of one font need different tags, also after their files are merged. */
function createSubsetTag(): string {
  const letterCodes = crypto.getRandomValues(new Uint8Array(6)).map((byte) => 65 + (byte % 26));
  return String.fromCharCode(...letterCodes);
}

/** A composite font that embeds only the glyphs drawn, and maps them back to their text. */
export class SubsetFont {
  /** Complete only after `embedSubset`. */
  readonly dict = createDict({ Type: '/Font', Subtype: '/Type0', Encoding: '/Identity-H' });
  readonly face: Font;
  /** Converts font units to the thousandths of an em that PDF uses. */
  readonly unitScale: number;
  private readonly hasCffOutlines: boolean;
  private readonly subset: Subset;
  /** Both are indexed by character code. Code 0 is the missing-glyph box. */
  private readonly widths = [0];
  private readonly texts = [''];
  private readonly textsByGlyphId = new Map<number, string>();

  constructor(readonly bytes: Uint8Array) {
    this.face = create(bytes) as Font;
    this.hasCffOutlines = toByteString(bytes.subarray(0, 4)) === 'OTTO';
    this.unitScale = 1000 / this.face.unitsPerEm;
    this.subset = this.face.createSubset();
  }

  /** A glyph has one code, so it can map to only one text. */
  canEncodeGlyph(glyph: Glyph, text: string): boolean {
    return glyph.id !== MISSING_GLYPH_ID && (this.textsByGlyphId.get(glyph.id) ?? text) === text;
  }

  /** Adds `glyph` to the subset, and returns the string operand that shows it. */
  encodeGlyph(glyph: Glyph, text: string): string {
    const code = this.subset.includeGlyph(glyph);
    this.widths[code] = glyph.advanceWidth * this.unitScale;
    this.texts[code] ||= text;
    this.textsByGlyphId.set(glyph.id, this.texts[code]);
    return formatHexString([code]);
  }

  async embedSubset(): Promise<void> {
    if (this.textsByGlyphId.size === 0) return;
    const name = `/${createSubsetTag()}+${this.face.postscriptName}`;
    const descendant = createDict({
      Type: '/Font',
      Subtype: this.hasCffOutlines ? '/CIDFontType0' : '/CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: createDict({
        Registry: new CosString('Adobe'),
        Ordering: new CosString('Identity'),
        Supplement: '0',
      }),
      FontDescriptor: (await this.createDescriptor(name)).toReference(),
      W: ['0', toNumberArray(this.widths)],
      CIDToGIDMap: this.hasCffOutlines ? null : '/Identity',
    });
    const toUnicode = await createToUnicodeMap(this.texts, 2);
    this.dict.set('BaseFont', name);
    this.dict.set('DescendantFonts', [descendant.toReference()]);
    this.dict.set('ToUnicode', toUnicode.toReference());
  }

  private async createDescriptor(name: string): Promise<CosDict> {
    const { bbox, ascent, descent } = this.face;
    const metrics = [ascent, descent, bbox.minX, bbox.minY, bbox.maxX, bbox.maxY];
    const [top, bottom, ...box] = toNumberArray(metrics.map((value) => value * this.unitScale));
    const data = this.subset.encode();
    const fileDict = createDict(
      this.hasCffOutlines ? { Subtype: '/CIDFontType0C' } : { Length1: String(data.length) },
    );
    const file = await createFlateStream(fileDict, data);
    return createDict({
      Type: '/FontDescriptor',
      FontName: name,
      Flags: '4',
      FontBBox: box,
      ItalicAngle: '0',
      Ascent: top,
      Descent: bottom,
      CapHeight: top,
      StemV: '0',
      [this.hasCffOutlines ? 'FontFile3' : 'FontFile2']: file.toReference(),
    });
  }
}
