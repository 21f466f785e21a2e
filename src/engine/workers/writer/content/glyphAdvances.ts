import { resolveNumber, resolveValue, type CosDict } from '../objects/model';
import { readNumbers, resolveNumbers } from '../objects/pageFrame';
import { getCodeValue } from './codeSpace';

const GLYPH_UNITS_PER_EM = 1000;

/** Returns the advance of `code` in text space at font size 1, along the writing direction's axis. */
export type AdvanceGetter = (code: string) => number;

/** Reads /W, whose entries are either `first [w1 w2 …]` or `first last w`. */
export function findCidWidth(cidFont: CosDict, cid: number): number {
  const entries = cidFont.getArray('W');
  for (let index = 0; index + 1 < entries.length;) {
    const firstCid = resolveNumber(entries[index++]) ?? 0;
    const next = resolveValue(entries[index++]);
    const width = Array.isArray(next)
      ? next[cid - firstCid]
      : cid <= Number(next) && entries[index];
    if (!Array.isArray(next)) index++;
    if (cid >= firstCid && width) return resolveNumber(width) ?? 0;
  }
  return cidFont.getNumber('DW') ?? GLYPH_UNITS_PER_EM;
}

function readCompositeAdvances(font: CosDict): AdvanceGetter | null {
  const descendant = font.getDicts('DescendantFonts').at(0);
  const encoding = font.get('Encoding');
  const isVertical = encoding === '/Identity-V';
  if (!descendant || (isVertical ? descendant.get('W2') : encoding !== '/Identity-H')) return null;
  const verticalAdvance = resolveNumbers(descendant.get('DW2')).at(1) ?? -GLYPH_UNITS_PER_EM;
  return (code) =>
    (isVertical ? verticalAdvance : findCidWidth(descendant, getCodeValue(code))) /
    GLYPH_UNITS_PER_EM;
}

/** Returns null if the advances are only in the font program, or depend on a CMap. */
export function readGlyphAdvances(font: CosDict): AdvanceGetter | null {
  if (font.get('Subtype') === '/Type0') return readCompositeAdvances(font);
  const widths = readNumbers(font, 'Widths');
  if (widths.length === 0) return null;
  const firstCode = font.getNumber('FirstChar') ?? 0;
  const missingWidth = font.getDict('FontDescriptor')?.getNumber('MissingWidth') ?? 0;
  const scale = readNumbers(font, 'FontMatrix').at(0) ?? 1 / GLYPH_UNITS_PER_EM;
  return (code) => (widths[getCodeValue(code) - firstCode] ?? missingWidth) * scale;
}
