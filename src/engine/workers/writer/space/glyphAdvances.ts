import { resolveNumber, resolveValue, type CosDict } from '../objects/model';
import { readNumbers, resolveNumbers } from '../objects/pageFrame';

const GLYPH_UNITS_PER_EM = 1000;

export interface GlyphAdvances {
  readonly codeLengthBytes: 1 | 2;
  readonly isVertical: boolean;
  /** In text space at font size 1, along the writing direction's axis. */
  getAdvance(code: number): number;
}

/** Reads /W, whose entries are either `first [w1 w2 …]` or `first last w`. */
function findCidWidth(font: CosDict, code: number): number {
  const entries = font.getArray('W');
  for (let index = 0; index + 1 < entries.length;) {
    const firstCode = resolveNumber(entries[index++]) ?? 0;
    const next = resolveValue(entries[index++]);
    const width = Array.isArray(next)
      ? next[code - firstCode]
      : code <= Number(next) && entries[index];
    if (!Array.isArray(next)) index++;
    if (code >= firstCode && width) return resolveNumber(width) ?? 0;
  }
  return font.getNumber('DW') ?? GLYPH_UNITS_PER_EM;
}

function readCompositeAdvances(font: CosDict): GlyphAdvances | null {
  const descendant = font.getDicts('DescendantFonts').at(0);
  const encoding = font.get('Encoding');
  const isVertical = encoding === '/Identity-V';
  if (!descendant || (isVertical ? descendant.get('W2') : encoding !== '/Identity-H')) return null;
  const verticalAdvance = resolveNumbers(descendant.get('DW2')).at(1) ?? -GLYPH_UNITS_PER_EM;
  return {
    codeLengthBytes: 2,
    isVertical,
    getAdvance: (code) =>
      (isVertical ? verticalAdvance : findCidWidth(descendant, code)) / GLYPH_UNITS_PER_EM,
  };
}

/** Returns null if the advances are only in the font program, or depend on a CMap. */
export function readGlyphAdvances(font: CosDict): GlyphAdvances | null {
  if (font.get('Subtype') === '/Type0') return readCompositeAdvances(font);
  const widths = readNumbers(font, 'Widths');
  if (widths.length === 0) return null;
  const firstCode = font.getNumber('FirstChar') ?? 0;
  const missingWidth = font.getDict('FontDescriptor')?.getNumber('MissingWidth') ?? 0;
  const scale = readNumbers(font, 'FontMatrix').at(0) ?? 1 / GLYPH_UNITS_PER_EM;
  return {
    codeLengthBytes: 1,
    isVertical: false,
    getAdvance: (code) => (widths[code - firstCode] ?? missingWidth) * scale,
  };
}
