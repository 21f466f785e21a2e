/** Edits a TrueType or OpenType font in place. A malformed table throws a `RangeError`. */
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { sumValues } from '../../../../domain/sumValues';
import { toByteString } from '../../writer/objects/byteStrings';

const COMPONENT_FLAGS = {
  wordArguments: 1,
  scale: 8,
  moreComponents: 0x20,
  xyScale: 0x40,
  matrix: 0x80,
};

export class TrueTypeEditor {
  private readonly view: DataView;
  private readonly chunks: Uint8Array[];
  /** Of the entries of the table directory. */
  private readonly recordOffsetsByTag = new Map<string, number>();

  constructor(private readonly data: Uint8Array) {
    this.chunks = [data];
    this.view = new DataView(data.buffer, data.byteOffset, data.length);
    for (let index = 0; index < this.view.getUint16(4); index++) {
      const offset = 12 + 16 * index;
      this.recordOffsetsByTag.set(toByteString(data.subarray(offset, offset + 4)), offset);
    }
  }

  /** Empty if the font has no such table. */
  findTable(tag: string): Uint8Array {
    return this.recordOffsetsByTag.has(tag) ? this.getTable(tag) : new Uint8Array();
  }

  getTable(tag: string): Uint8Array {
    const offset = this.getTableOffset(tag);
    return this.data.subarray(offset, offset + this.view.getUint32(this.getRecordOffset(tag) + 12));
  }

  /** Fills the old table with zeros. `table` follows the font's data, and cannot be read back. */
  replaceTable(tag: string, table: Uint8Array): void {
    const { view, chunks } = this;
    const sizeBytes = sumValues(chunks.map(({ length }) => length));
    const padding = new Uint8Array(-sizeBytes & 3);
    this.getTable(tag).fill(0);
    view.setUint32(this.getRecordOffset(tag) + 8, sizeBytes + padding.length);
    view.setUint32(this.getRecordOffset(tag) + 12, table.length);
    chunks.push(padding, table);
  }

  getBytes(): Uint8Array {
    return concatenateBytes(this.chunks);
  }

  listGlyphIds(): number[] {
    return [...Array(this.view.getUint16(this.getTableOffset('maxp') + 4)).keys()];
  }

  /** Skips `.notdef` and the components of other glyphs. Returns the IDs of all empty glyphs. */
  blankGlyphs(shouldBlank: (glyphId: number) => boolean): number[] {
    const glyphIds = this.listGlyphIds();
    const keptIds = new Set(glyphIds.filter((id) => id === 0 || !shouldBlank(id)));
    for (const id of keptIds)
      for (const componentId of this.listComponents(id)) keptIds.add(componentId);
    const outlines = glyphIds.map((id) =>
      keptIds.has(id)
        ? this.data.slice(this.getGlyphOffset(id), this.getGlyphOffset(id + 1))
        : new Uint8Array(),
    );
    const outlineTable = this.getTable('glyf').fill(0);
    let offset = 0;
    this.setGlyphOffset(0, offset);
    for (const [id, outline] of outlines.entries()) {
      outlineTable.set(outline, offset);
      this.setGlyphOffset(id + 1, (offset += outline.length));
    }
    return glyphIds.filter((id) => outlines[id].length === 0);
  }

  clearMetrics(glyphIds: Iterable<number>): void {
    const metrics = this.findTable('hmtx');
    if (metrics.length === 0) return;
    const metricCount = this.view.getUint16(this.getTableOffset('hhea') + 34);
    for (const id of glyphIds) {
      const bearingOffset = id < metricCount ? 4 * id + 2 : 2 * (metricCount + id);
      // The last advance is also that of every later glyph.
      metrics.fill(0, id < metricCount - 1 ? 4 * id : bearingOffset, bearingOffset + 2);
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
}
