/** Edits a TrueType or OpenType font in place. A malformed table throws a `RangeError`. */
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { toByteString } from '../../writer/objects/byteStrings';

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
  /** Of the entries of the table directory. */
  private readonly recordOffsetsByTag = new Map<string, number>();

  constructor(private readonly data: Uint8Array) {
    this.view = new DataView(data.buffer, data.byteOffset, data.length);
    for (let index = 0; index < this.view.getUint16(4); index++) {
      const offset = 12 + 16 * index;
      this.recordOffsetsByTag.set(toByteString(data.subarray(offset, offset + 4)), offset);
    }
  }

  getTable(tag: string): Uint8Array {
    const offset = this.getTableOffset(tag);
    return this.data.subarray(offset, offset + this.view.getUint32(this.getRecordOffset(tag) + 12));
  }

  /** Returns the font with `table` at its end, and with zeros in place of the old table. */
  replaceTable(tag: string, table: Uint8Array): Uint8Array {
    const { data, view } = this;
    const padding = new Uint8Array(-data.length & 3);
    this.getTable(tag).fill(0);
    view.setUint32(this.getRecordOffset(tag) + 8, data.length + padding.length);
    view.setUint32(this.getRecordOffset(tag) + 12, table.length);
    return concatenateBytes([data, padding, table]);
  }

  /** Returns the glyphs that the `cmap` subtables have for a one-byte code. */
  listCodeGlyphs(code: number): number[] {
    return this.lookUpCode(code, false);
  }

  /** Removes a one-byte code from each `cmap` subtable that can omit it, and returns its glyphs. */
  unmapCode(code: number): number[] {
    return this.lookUpCode(code, true);
  }

  /**
   * Skips `.notdef` and the components of other glyphs. All empty glyphs get the same size and
   * metrics, so that a blanked one cannot be told from one that the subset never had.
   */
  blankGlyphs(shouldBlank: (glyphId: number) => boolean): void {
    const { view, data } = this;
    const glyphIds = [...Array(view.getUint16(this.getTableOffset('maxp') + 4)).keys()];
    const keptIds = new Set(glyphIds.filter((id) => id === 0 || !shouldBlank(id)));
    for (const id of keptIds)
      for (const componentId of this.listComponents(id)) keptIds.add(componentId);
    const outlines = glyphIds.map((id) =>
      keptIds.has(id)
        ? data.slice(this.getGlyphOffset(id), this.getGlyphOffset(id + 1))
        : new Uint8Array(),
    );
    const [outlineTable, metrics] = [this.getTable('glyf').fill(0), this.getTable('hmtx')];
    const metricCount = view.getUint16(this.getTableOffset('hhea') + 34);
    const nameOffset = this.recordOffsetsByTag.has('post') ? this.getTableOffset('post') : null;
    let offset = 0;
    this.setGlyphOffset(0, offset);
    for (const [id, outline] of outlines.entries()) {
      outlineTable.set(outline, offset);
      this.setGlyphOffset(id + 1, (offset += outline.length));
      // The last advance is also that of every later glyph.
      if (outline.length === 0 && id > 0 && id < metricCount - 1)
        metrics.fill(0, 4 * id, 4 * id + 4);
      if (!keptIds.has(id) && nameOffset && view.getUint16(nameOffset) === 2)
        view.setUint16(nameOffset + 34 + 2 * id, 0);
    }
  }

  private getRecordOffset(tag: string): number {
    const offset = this.recordOffsetsByTag.get(tag);
    if (offset === undefined) throw new RangeError(`the font has no table "${tag}"`);
    return offset;
  }

  private getTableOffset(tag: string): number {
    return this.view.getUint32(this.getRecordOffset(tag) + 8);
  }

  private hasLongOffsets(): boolean {
    return this.view.getUint16(this.getTableOffset('head') + 50) === 1;
  }

  /** `offset` is relative to the `glyf` table. */
  private setGlyphOffset(glyphId: number, offset: number): void {
    const index = this.getTableOffset('loca');
    if (this.hasLongOffsets()) this.view.setUint32(index + 4 * glyphId, offset);
    else this.view.setUint16(index + 2 * glyphId, offset / 2);
  }

  private getGlyphOffset(glyphId: number): number {
    const { view } = this;
    const index = this.getTableOffset('loca');
    const offset = this.hasLongOffsets()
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

  private lookUpCode(code: number, shouldUnmap: boolean): number[] {
    return this.listSubtableOffsets().flatMap((offset) =>
      [code, SYMBOL_CODE_OFFSET + code].map((key) => this.lookUpGlyph(offset, key, shouldUnmap)),
    );
  }

  private listSubtableOffsets(): number[] {
    if (!this.recordOffsetsByTag.has('cmap')) return [];
    const start = this.getTableOffset('cmap');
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
