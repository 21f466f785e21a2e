/** Removes glyphs from a Type 1 font program. A malformed one throws a `RangeError`. */
import { fromHex } from '@exodus/bytes/hex.js';
import { toBytes, toByteString } from '../../writer/objects/byteStrings';
import { STANDARD_ENCODING, type Encoding } from './glyphNames';
import { EMPTY_SUBROUTINE, traceCharString } from './traceCharString';

const CIPHER = { eexecKey: 55665, charStringKey: 4330, multiplier: 52845, increment: 22719 };
const DEFAULT_IV_SIZE_BYTES = 4;
/** Readers call these for flex and hint replacement. */
const RESERVED_SUBROUTINE_COUNT = 5;
const TRAILER = `\n${`${'0'.repeat(64)}\n`.repeat(8)}cleartomark\n`;
const ENCODING_ENTRY = /dup\s+(8#)?(\d+)\s*\/(\S+)\s+put\s*/g;
const ENTRY_START = /(?:dup\s+(\d+)|\/([^\s/]+))\s+(\d+)\s+(RD|-\|) /g;
const ENTRY_END = /\s*(?:N[DP]|\|-?|(?:noaccess\s+)?(?:def|put))\s*/y;

/** A subroutine or a glyph, with the text before it. */
interface Entry {
  readonly precedingText: string;
  /** A subroutine's number, or a glyph's name. */
  readonly key: number | string;
  readonly readOperator: string;
  readonly data: Uint8Array;
  readonly endText: string;
}

function applyCipher(bytes: Uint8Array, key: number, direction: 'encrypt' | 'decrypt'): Uint8Array {
  let state = key;
  return bytes.map((byte) => {
    const result = byte ^ (state >> 8);
    const cipherByte = direction === 'encrypt' ? result : byte;
    state = (Math.imul(cipherByte + state, CIPHER.multiplier) + CIPHER.increment) & 0xffff;
    return result;
  });
}

function decryptPrivateText(cipherText: string): string {
  const digits = /^[\da-f]{4}[\da-f\s]*/i.exec(cipherText)?.[0].replace(/\s/g, '');
  const bytes = digits ? fromHex(digits.slice(0, digits.length & ~1)) : toBytes(cipherText);
  return toByteString(applyCipher(bytes, CIPHER.eexecKey, 'decrypt'));
}

export class Type1Font {
  readonly builtInEncoding: Encoding;
  private readonly clearText: string;
  private readonly entries: Entry[] = [];
  private readonly closingText: string;
  /** Negative if the charstrings are not encrypted. */
  private readonly ivSizeBytes: number;

  constructor(data: Uint8Array) {
    const source = toByteString(data);
    const clearText = /^[^]*?currentfile\s+eexec[ \t\r\n]+/.exec(source)?.[0];
    if (!clearText) throw new RangeError('the font has no "eexec"');
    this.clearText = clearText;
    const text = decryptPrivateText(source.slice(clearText.length));
    this.ivSizeBytes = Number(/\/lenIV\s+(-?\d+)/.exec(text)?.[1] ?? DEFAULT_IV_SIZE_BYTES);
    const rest = text.slice(this.readEntries(text));
    this.closingText = `${/^[^]*?closefile/.exec(rest)?.[0] ?? rest}\n`;
    const encoding: string[] = [];
    for (const [, octalPrefix, code, name] of clearText.matchAll(ENCODING_ENTRY))
      encoding[parseInt(code, octalPrefix ? 8 : 10)] = name;
    this.builtInEncoding = encoding.length > 0 ? encoding : STANDARD_ENCODING;
  }

  get glyphNames(): string[] {
    return this.entries.map(({ key }) => key).filter((key) => typeof key === 'string');
  }

  /** Keeps a glyph that is a component of a kept one. Returns the three sections of the program. */
  removeGlyphs(removedNames: ReadonlySet<string>): Uint8Array[] {
    const keptKeys = this.listUsedKeys(this.glyphNames.filter((name) => !removedNames.has(name)));
    const entryTexts = this.entries.map(({ precedingText, key, readOperator, data, endText }) => {
      if (typeof key === 'string' && !keptKeys.has(key)) return precedingText;
      const bytes = keptKeys.has(key) ? data : this.encryptCharString(EMPTY_SUBROUTINE);
      const label = typeof key === 'string' ? `/${key}` : `dup ${key}`;
      return `${precedingText}${label} ${bytes.length} ${readOperator} ${toByteString(bytes)}${endText}`;
    });
    const clearText = this.clearText.replace(ENCODING_ENTRY, (entry, _, __, name: string) =>
      keptKeys.has(name) ? entry : '',
    );
    const privateBytes = toBytes(entryTexts.join('') + this.closingText);
    return [
      toBytes(clearText),
      applyCipher(privateBytes, CIPHER.eexecKey, 'encrypt'),
      toBytes(TRAILER),
    ];
  }

  /** Returns the offset after the last entry. */
  private readEntries(text: string): number {
    let offset = 0;
    for (let match; (ENTRY_START.lastIndex = offset), (match = ENTRY_START.exec(text));) {
      const [header, number, name, length, readOperator] = match;
      const dataOffset = match.index + header.length;
      const dataEnd = (ENTRY_END.lastIndex = dataOffset + Number(length));
      const endText = ENTRY_END.exec(text)?.[0];
      if (endText === undefined) throw new RangeError(`entry "${header}" has no end`);
      this.entries.push({
        precedingText: text.slice(offset, match.index),
        key: name || Number(number),
        readOperator,
        data: toBytes(text.slice(dataOffset, dataEnd)),
        endText,
      });
      offset = dataEnd + endText.length;
    }
    if (offset === 0) throw new RangeError('the font has no charstring');
    return offset;
  }

  /** Returns the keys of the given glyphs, of their components and of their subroutines. */
  private listUsedKeys(glyphNames: readonly string[]): Set<Entry['key']> {
    const charStrings = new Map(
      this.entries.map(({ key, data }) => [key, this.decryptCharString(data)]),
    );
    const names = new Set(['.notdef', ...glyphNames]);
    const subroutineNumbers = new Set(Array(RESERVED_SUBROUTINE_COUNT).keys());
    for (const name of names) {
      const componentCodes = traceCharString(
        charStrings.get(name) ?? new Uint8Array(),
        (number) => {
          subroutineNumbers.add(number);
          return charStrings.get(number);
        },
      );
      for (const code of componentCodes) names.add(STANDARD_ENCODING[code] ?? '.notdef');
    }
    return new Set([...names, ...subroutineNumbers]);
  }

  private decryptCharString(data: Uint8Array): Uint8Array {
    if (this.ivSizeBytes < 0) return data;
    return applyCipher(data, CIPHER.charStringKey, 'decrypt').subarray(this.ivSizeBytes);
  }

  private encryptCharString(data: Uint8Array): Uint8Array {
    if (this.ivSizeBytes < 0) return data;
    const bytes = Uint8Array.of(...new Uint8Array(this.ivSizeBytes), ...data);
    return applyCipher(bytes, CIPHER.charStringKey, 'encrypt');
  }
}
