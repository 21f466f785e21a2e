import type { Font, Glyph, Subset } from 'fontkit/core';
import { toNumberArray } from '../drawing/operators';
import { toBytes } from '../objects/byteStrings';
import { CosString, createDict, type CosDict } from '../objects/model';
import { createFlateStream } from '../objects/streamFilters';

const MAX_CMAP_BLOCK_SIZE = 100;

function formatHexString(codeUnits: readonly number[]): string {
  return `<${codeUnits.map((unit) => unit.toString(16).padStart(4, '0')).join('')}>`;
}

function buildToUnicodeMap(texts: readonly string[]): string {
  const mappings = texts.flatMap((text, code) => {
    const codeUnits = text.split('').map((unit) => unit.charCodeAt(0));
    return text ? `${formatHexString([code])} ${formatHexString(codeUnits)}` : [];
  });
  const blocks: string[] = [];
  for (let index = 0; index < mappings.length; index += MAX_CMAP_BLOCK_SIZE) {
    const block = mappings.slice(index, index + MAX_CMAP_BLOCK_SIZE);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Different subsets of one font need different tags, also after their files are merged. */
function createSubsetTag(): string {
  const letterCodes = crypto.getRandomValues(new Uint8Array(6)).map((byte) => 65 + (byte % 26));
  return String.fromCharCode(...letterCodes);
}

/** A composite font that embeds only the glyphs drawn, and maps them back to their text. */
export class SubsetFont {
  /** Complete only after `embedSubset`. */
  readonly dict = createDict({ Type: '/Font', Subtype: '/Type0', Encoding: '/Identity-H' });
  /** Converts font units to the thousandths of an em that PDF uses. */
  readonly unitScale: number;
  private readonly subset: Subset;
  /** Both are indexed by character code. Code 0 is the missing-glyph box. */
  private readonly widths = [0];
  private readonly texts = [''];

  constructor(
    readonly face: Font,
    private readonly hasCffOutlines: boolean,
  ) {
    this.unitScale = 1000 / face.unitsPerEm;
    this.subset = face.createSubset();
  }

  /** Adds `glyph` to the subset, and returns the string operand that shows it. */
  encodeGlyph(glyph: Glyph): string {
    const code = this.subset.includeGlyph(glyph);
    this.widths[code] = glyph.advanceWidth * this.unitScale;
    this.texts[code] ||= code === 0 ? '\ufffd' : String.fromCodePoint(...glyph.codePoints);
    return formatHexString([code]);
  }

  async embedSubset(): Promise<void> {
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
    const toUnicode = await createFlateStream(createDict(), toBytes(buildToUnicodeMap(this.texts)));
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
