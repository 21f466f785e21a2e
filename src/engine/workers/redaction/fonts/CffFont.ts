/** Rebuilds a font in the Compact Font Format with fewer glyphs. A malformed one throws a `RangeError`. */
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { toByteString } from '../../writer/objects/byteStrings';
import {
  encodeDict,
  encodeIndex,
  encodeUnsigned,
  readDict,
  readIndex,
  readUnsigned,
  type CffDict,
} from './cffSyntax';
import { STANDARD_ENCODING, STANDARD_STRINGS, type Encoding } from './glyphNames';
import { EMPTY_SUBROUTINE, EMPTY_TYPE2_GLYPH, traceCharString } from './traceCharString';

const OPERATORS = {
  charset: 15,
  encoding: 16,
  charStrings: 17,
  private: 18,
  subroutines: 19,
  registryOrderingSupplement: 0xc1e,
  fdArray: 0xc24,
  fdSelect: 0xc25,
};
const HEADER = Uint8Array.of(1, 0, 4, 4);
/** A smaller offset selects a predefined charset or encoding. */
const MIN_TABLE_OFFSET = 3;
const SUPPLEMENT_FLAG = 0x80;

/** The font itself, or in a CID-keyed font, one entry of its FDArray. */
interface FontDict {
  readonly dict: CffDict;
  readonly privateDict: CffDict;
  readonly subroutines: readonly Uint8Array[];
}

interface CustomEncoding {
  /** Of the glyphs from 1 on. */
  readonly codes: readonly number[];
  readonly supplements: readonly { readonly code: number; readonly sid: number }[];
}

function getOperand(dict: CffDict, operator: number): number {
  return dict.get(operator)?.operands.at(-1) ?? 0;
}

function getSubroutineBias({ length }: readonly Uint8Array[]): number {
  return length < 1240 ? 107 : length < 33900 ? 1131 : 32768;
}

function listRange(first: number, followingCount: number): number[] {
  return Array.from({ length: followingCount + 1 }, (_, index) => first + index);
}

export class CffFont {
  readonly isCidKeyed: boolean;
  /** By glyph ID: the CID, or the string ID of the name. */
  readonly charset: readonly number[];
  private readonly names: Uint8Array[];
  private readonly topDict: CffDict;
  private readonly strings: Uint8Array[];
  private readonly globalSubroutines: Uint8Array[];
  private readonly charStrings: Uint8Array[];
  private readonly fontDicts: readonly FontDict[];
  /** By glyph ID. */
  private readonly fontDictIndexes: readonly number[];
  private readonly customEncoding: CustomEncoding | null;

  constructor(private readonly data: Uint8Array) {
    let offset = readUnsigned(data, 2, 1);
    const readNextIndex = (): Uint8Array[] => {
      const { items, endOffset } = readIndex(data, offset);
      offset = endOffset;
      return items;
    };
    this.names = readNextIndex();
    const topDicts = readNextIndex();
    if (topDicts.length !== 1) throw new RangeError(`the font has ${topDicts.length} top DICTs`);
    this.topDict = readDict(topDicts[0]);
    this.strings = readNextIndex();
    this.globalSubroutines = readNextIndex();
    this.isCidKeyed = this.topDict.has(OPERATORS.registryOrderingSupplement);
    this.charStrings = readIndex(data, this.getOffset('charStrings')).items;
    this.charset = this.readCharset();
    this.customEncoding = this.isCidKeyed ? null : this.readEncoding();
    const dicts = this.isCidKeyed
      ? readIndex(data, this.getOffset('fdArray')).items.map(readDict)
      : [this.topDict];
    this.fontDicts = dicts.map((dict) => this.readFontDict(dict));
    this.fontDictIndexes = this.readFontDictIndexes();
  }

  /** By glyph ID. Empty for a CID-keyed font. */
  get glyphNames(): string[] {
    return this.isCidKeyed ? [] : this.charset.map((sid) => this.getString(sid));
  }

  get builtInEncoding(): Encoding {
    const { customEncoding, glyphNames } = this;
    if (!customEncoding) return this.getOffset('encoding') === 0 ? STANDARD_ENCODING : [];
    const encoding: string[] = [];
    customEncoding.codes.forEach((code, index) => (encoding[code] = glyphNames[index + 1]));
    for (const { code, sid } of customEncoding.supplements) encoding[code] = this.getString(sid);
    return encoding;
  }

  /**
   * Also keeps `.notdef` and the components of kept glyphs. With `shouldKeepIds`, each other glyph
   * remains as an empty one without a name.
   */
  keepGlyphs(glyphIds: Iterable<number>, shouldKeepIds: boolean): Uint8Array {
    const { keptIds, usedSubroutines } = this.traceGlyphs(glyphIds);
    const outputIds = [...this.charStrings.keys()].filter((id) => shouldKeepIds || keptIds.has(id));
    const keptSids = new Set(Array.from(keptIds, (id) => this.charset[id]));
    const removedSids = new Set(
      this.isCidKeyed ? [] : this.charset.filter((sid) => !keptSids.has(sid)),
    );
    const encodeSubroutines = (subroutines: readonly Uint8Array[]): Uint8Array =>
      encodeIndex(
        subroutines.map((bytes) => (usedSubroutines.has(bytes) ? bytes : EMPTY_SUBROUTINE)),
      );
    const strings = this.strings.map((bytes, index) =>
      removedSids.has(STANDARD_STRINGS.length + index) ? new Uint8Array() : bytes,
    );
    const charset = outputIds
      .slice(1)
      .flatMap((id) => encodeUnsigned(keptIds.has(id) ? this.charset[id] : 0, 2));
    const charStrings = outputIds.map((id) =>
      keptIds.has(id) ? this.charStrings[id] : EMPTY_TYPE2_GLYPH,
    );
    const tables = new Map<number, Uint8Array | null>([
      [OPERATORS.charset, Uint8Array.from([0, ...charset])],
      [OPERATORS.charStrings, encodeIndex(charStrings)],
    ]);
    if (this.isCidKeyed) {
      const indexes = outputIds.map((id) => (keptIds.has(id) ? this.fontDictIndexes[id] : 0));
      tables.set(OPERATORS.fdSelect, Uint8Array.from([0, ...indexes]));
    }
    if (this.customEncoding) {
      const { codes, supplements } = this.customEncoding;
      const encoding = {
        codes: codes.filter((_, index) => keptIds.has(index + 1)),
        supplements: supplements.filter(({ sid }) => keptSids.has(sid)),
      };
      // A reader that relies on glyph IDs does not use the encoding.
      tables.set(OPERATORS.encoding, shouldKeepIds ? null : encodeEncoding(encoding));
    }
    const indexes = [encodeIndex(strings), encodeSubroutines(this.globalSubroutines)];
    return this.writeFont(indexes, tables, encodeSubroutines);
  }

  private getOffset(name: keyof typeof OPERATORS): number {
    return getOperand(this.topDict, OPERATORS[name]);
  }

  private getString(sid: number): string {
    const customString = this.strings[sid - STANDARD_STRINGS.length] as Uint8Array | undefined;
    return STANDARD_STRINGS.at(sid) ?? (customString ? toByteString(customString) : '');
  }

  private readCharset(): number[] {
    const { data, charStrings } = this;
    let offset = this.getOffset('charset');
    if (offset === 0 || (this.isCidKeyed && offset < MIN_TABLE_OFFSET))
      return [...charStrings.keys()];
    if (offset < MIN_TABLE_OFFSET) throw new RangeError(`charset ${offset} is not supported`);
    // The format is also the size of a range's count.
    const format = readUnsigned(data, offset++, 1);
    const charset = [0];
    for (; charset.length < charStrings.length; offset += 2 + format) {
      const count = Math.min(readUnsigned(data, offset + 2, format), charStrings.length);
      for (const value of listRange(readUnsigned(data, offset, 2), count)) charset.push(value);
    }
    return charset.slice(0, charStrings.length);
  }

  private readEncoding(): CustomEncoding | null {
    let offset = this.getOffset('encoding');
    if (offset < MIN_TABLE_OFFSET) return null;
    const readByte = (): number => readUnsigned(this.data, offset++, 1);
    const format = readByte();
    const hasRanges = (format & ~SUPPLEMENT_FLAG) === 1;
    const codes = Array.from({ length: readByte() }, () =>
      listRange(readByte(), hasRanges ? readByte() : 0),
    ).flat();
    const supplements = Array.from({ length: format & SUPPLEMENT_FLAG ? readByte() : 0 }, () => ({
      code: readByte(),
      sid: 256 * readByte() + readByte(),
    }));
    return { codes, supplements };
  }

  private readFontDict(dict: CffDict): FontDict {
    const [sizeBytes = 0, offset = 0] = dict.get(OPERATORS.private)?.operands ?? [];
    const privateDict = readDict(this.data.subarray(offset, offset + sizeBytes));
    const relativeOffset = getOperand(privateDict, OPERATORS.subroutines);
    const subroutines = relativeOffset ? readIndex(this.data, offset + relativeOffset).items : [];
    return { dict, privateDict, subroutines };
  }

  private readFontDictIndexes(): number[] {
    const { data } = this;
    const indexes = this.charStrings.map(() => 0);
    const offset = this.getOffset('fdSelect');
    if (!this.isCidKeyed || offset === 0) return indexes;
    if (readUnsigned(data, offset, 1) === 0)
      return indexes.map((_, id) => readUnsigned(data, offset + 1 + id, 1));
    for (let index = 0; index < readUnsigned(data, offset + 1, 2); index++) {
      const rangeOffset = offset + 3 + 3 * index;
      const [firstId, endId] = [0, 3].map((shift) => readUnsigned(data, rangeOffset + shift, 2));
      indexes.fill(readUnsigned(data, rangeOffset + 2, 1), firstId, endId);
    }
    return indexes;
  }

  private traceGlyphs(glyphIds: Iterable<number>): {
    keptIds: Set<number>;
    usedSubroutines: Set<Uint8Array | undefined>;
  } {
    const { charStrings, glyphNames } = this;
    const keptIds = new Set([0, ...glyphIds].filter((id) => id < charStrings.length));
    const usedSubroutines = new Set<Uint8Array | undefined>();
    for (const id of keptIds) {
      const localSubroutines = this.fontDicts.at(this.fontDictIndexes[id])?.subroutines ?? [];
      const componentCodes = traceCharString(charStrings[id], (operand, isGlobal) => {
        const subroutines = isGlobal ? this.globalSubroutines : localSubroutines;
        const subroutine = subroutines[operand + getSubroutineBias(subroutines)];
        usedSubroutines.add(subroutine);
        return subroutine;
      });
      for (const code of componentCodes)
        keptIds.add(Math.max(0, glyphNames.indexOf(STANDARD_ENCODING[code] ?? '')));
    }
    return { keptIds, usedSubroutines };
  }

  /** `indexes` follow the top DICT, which has the offset of each of `tables`. */
  private writeFont(
    indexes: readonly Uint8Array[],
    tables: ReadonlyMap<number, Uint8Array | null>,
    encodeSubroutines: (subroutines: readonly Uint8Array[]) => Uint8Array,
  ): Uint8Array {
    const layOutFont = (bodyOffset: number): [head: Uint8Array, body: Uint8Array] => {
      const chunks: Uint8Array[] = [];
      let endOffset = bodyOffset;
      const appendChunk = (bytes: Uint8Array): number => {
        chunks.push(bytes);
        endOffset += bytes.length;
        return endOffset - bytes.length;
      };
      const changes = new Map<number, readonly number[] | null>();
      for (const [operator, bytes] of tables) changes.set(operator, bytes && [appendChunk(bytes)]);
      const privateRanges = this.fontDicts.map(({ privateDict, subroutines }) => {
        const encodePrivateDict = (offset: number): Uint8Array =>
          encodeDict(
            privateDict,
            new Map([[OPERATORS.subroutines, subroutines.length > 0 ? [offset] : null]]),
          );
        const bytes = encodePrivateDict(encodePrivateDict(0).length);
        return [
          bytes.length,
          appendChunk(concatenateBytes([bytes, encodeSubroutines(subroutines)])),
        ];
      });
      if (this.isCidKeyed) {
        const dicts = this.fontDicts.map(({ dict }, index) =>
          encodeDict(dict, new Map([[OPERATORS.private, privateRanges[index]]])),
        );
        changes.set(OPERATORS.fdArray, [appendChunk(encodeIndex(dicts))]);
      }
      changes.set(OPERATORS.private, this.isCidKeyed ? null : privateRanges[0]);
      const topIndex = encodeIndex([encodeDict(this.topDict, changes)]);
      const head = concatenateBytes([HEADER, encodeIndex(this.names), topIndex, ...indexes]);
      return [head, concatenateBytes(chunks)];
    };
    return concatenateBytes(layOutFont(layOutFont(0)[0].length));
  }
}

function encodeEncoding({ codes, supplements }: CustomEncoding): Uint8Array {
  const supplementBytes = supplements.flatMap(({ code, sid }) => [code, ...encodeUnsigned(sid, 2)]);
  const maxCount = 0xff;
  const listedCodes = codes.slice(0, maxCount);
  return Uint8Array.from(
    supplements.length > 0
      ? [
          SUPPLEMENT_FLAG,
          listedCodes.length,
          ...listedCodes,
          supplements.length,
          ...supplementBytes,
        ]
      : [0, listedCodes.length, ...listedCodes],
  );
}
