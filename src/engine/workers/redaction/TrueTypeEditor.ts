/** Blanks glyphs of a TrueType font in place. A malformed table throws a `RangeError`. */
import { toByteString } from '../writer/objects/byteStrings';

const SYMBOL_CODE_OFFSET = 0xf000;
const COMPONENT_FLAGS = {
  wordArguments: 1,
  scale: 8,
  moreComponents: 0x20,
  xyScale: 0x40,
  matrix: 0x80,
};

export class TrueTypeEditor {
  private readonly view: DataView;
  private readonly offsetsByTag = new Map<string, number>();

  constructor(private readonly data: Uint8Array) {
    this.view = new DataView(data.buffer, data.byteOffset, data.length);
    for (let index = 0; index < this.view.getUint16(4); index++) {
      const offset = 12 + 16 * index;
      this.offsetsByTag.set(
        toByteString(data.subarray(offset, offset + 4)),
        this.view.getUint32(offset + 8),
      );
    }
  }

  /** Removes a one-byte code from each `cmap` subtable that can omit it, and returns its glyphs. */
  unmapCode(code: number): number[] {
    return this.listSubtableOffsets().flatMap((offset) =>
      [code, SYMBOL_CODE_OFFSET + code].map((key) => this.lookUpGlyph(offset, key, true)),
    );
  }

  /** Skips `.notdef`, and any glyph that is a component of another or that a one-byte code still has. */
  blankGlyphs(glyphIds: readonly number[], keptCodes: readonly number[]): void {
    const { view, data } = this;
    const glyphCount = view.getUint16(this.getTableOffset('maxp') + 4);
    const keptIds = new Set([
      0,
      ...Array.from({ length: glyphCount }, (_, glyphId) => this.listComponents(glyphId)).flat(),
      ...this.listSubtableOffsets().flatMap((offset) =>
        keptCodes.flatMap((code) =>
          [code, SYMBOL_CODE_OFFSET + code].map((key) => this.lookUpGlyph(offset, key, false)),
        ),
      ),
    ]);
    const metricCount = view.getUint16(this.getTableOffset('hhea') + 34);
    const nameOffset = this.offsetsByTag.get('post');
    for (const glyphId of glyphIds.filter((id) => id < glyphCount && !keptIds.has(id))) {
      data.fill(0, this.getGlyphOffset(glyphId), this.getGlyphOffset(glyphId + 1));
      // The last metric is also that of every later glyph.
      if (glyphId < metricCount - 1) view.setUint32(this.getTableOffset('hmtx') + 4 * glyphId, 0);
      if (nameOffset && view.getUint16(nameOffset) === 2)
        view.setUint16(nameOffset + 34 + 2 * glyphId, 0);
    }
  }

  private getTableOffset(tag: string): number {
    const offset = this.offsetsByTag.get(tag);
    if (offset === undefined) throw new RangeError(`the font has no table "${tag}"`);
    return offset;
  }

  private getGlyphOffset(glyphId: number): number {
    const { view } = this;
    const index = this.getTableOffset('loca');
    const isLong = view.getUint16(this.getTableOffset('head') + 50) === 1;
    const offset = isLong
      ? view.getUint32(index + 4 * glyphId)
      : 2 * view.getUint16(index + 2 * glyphId);
    return this.getTableOffset('glyf') + offset;
  }

  private listComponents(glyphId: number): number[] {
    const { view } = this;
    const start = this.getGlyphOffset(glyphId);
    if (start >= this.getGlyphOffset(glyphId + 1) || view.getInt16(start) >= 0) return [];
    const { wordArguments, scale, moreComponents, xyScale, matrix } = COMPONENT_FLAGS;
    const glyphIds: number[] = [];
    for (let offset = start + 10, flags = moreComponents; flags & moreComponents;) {
      flags = view.getUint16(offset);
      glyphIds.push(view.getUint16(offset + 2));
      offset +=
        (flags & wordArguments ? 8 : 6) +
        (flags & scale ? 2 : flags & xyScale ? 4 : flags & matrix ? 8 : 0);
    }
    return glyphIds;
  }

  private listSubtableOffsets(): number[] {
    const start = this.offsetsByTag.get('cmap');
    if (start === undefined) return [];
    return Array.from(
      { length: this.view.getUint16(start + 2) },
      (_, index) => start + this.view.getUint32(start + 8 + 8 * index),
    );
  }

  /** Reads formats 0, 4 and 6. Returns 0 for a missing key. */
  private lookUpGlyph(subtable: number, key: number, shouldUnmap: boolean): number {
    const { view, data } = this;
    const readEntry = (offset: number, sizeBytes: 1 | 2): number => {
      const value = sizeBytes === 1 ? view.getUint8(offset) : view.getUint16(offset);
      if (shouldUnmap) data.fill(0, offset, offset + sizeBytes);
      return value;
    };
    const format = view.getUint16(subtable);
    if (format === 0) return key < 256 ? readEntry(subtable + 6 + key, 1) : 0;
    if (format === 6) {
      const index = key - view.getUint16(subtable + 6);
      return index >= 0 && index < view.getUint16(subtable + 8)
        ? readEntry(subtable + 10 + 2 * index, 2)
        : 0;
    }
    const stride = format === 4 ? view.getUint16(subtable + 6) : 0;
    for (let endOffset = subtable + 14; endOffset < subtable + 14 + stride; endOffset += 2) {
      const [startOffset, deltaOffset, rangeOffset] = [1, 2, 3].map(
        (index) => endOffset + 2 + index * stride,
      );
      const [start, end, delta, range] = [startOffset, endOffset, deltaOffset, rangeOffset].map(
        (offset) => view.getUint16(offset),
      );
      if (key < start || key > end) continue;
      if (range === 0 && start === end && shouldUnmap) view.setUint16(deltaOffset, -key);
      const base = range === 0 ? key : readEntry(rangeOffset + range + 2 * (key - start), 2);
      return base && (base + delta) & 0xffff;
    }
    return 0;
  }
}
