import { strFromU8 } from 'fflate';
import { CosDict, CosString, type CosValue } from './model';

const [REGULAR, WHITESPACE, DELIMITER] = [0, 1, 2];
const CHARACTER_CLASSES = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') CHARACTER_CLASSES[character.charCodeAt(0)] = WHITESPACE;
for (const character of '()<>[]{}/%') CHARACTER_CLASSES[character.charCodeAt(0)] = DELIMITER;

const toCodes = (text: string): number[] => Array.from(text, (item) => item.charCodeAt(0));
const [LINE_FEED, CARRIAGE_RETURN, PERCENT, SLASH, BACKSLASH] = toCodes('\n\r%/\\');
const [LEFT_PARENTHESIS, RIGHT_PARENTHESIS, LEFT_BRACKET, RIGHT_BRACKET] = toCodes('()[]');
const [LESS_THAN, GREATER_THAN, DIGIT_ZERO, DIGIT_NINE] = toCodes('<>09');

const STRING_ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

/** Most tokens recur, so this direct-mapped cache avoids allocating and rehashing them. */
const tokenCache = new Array<string>(4096).fill('');

const isDigit = (code: number): boolean => code >= DIGIT_ZERO && code <= DIGIT_NINE;
const decodeHexPair = (digits: string): string => String.fromCharCode(parseInt(digits, 16));

function unescapeLiteral(literal: string): string {
  return literal.replace(/\\(?:([0-7]{1,3})|\r\n?|\n|([^]))/g, (_, octal, character = '') =>
    octal
      ? String.fromCharCode(parseInt(octal, 8) & 0xff)
      : (STRING_ESCAPES[character] ?? character),
  );
}

/** Replaces the `#xx` escapes of a name with their bytes. */
export function decodeName(token: string): string {
  return token.replace(/#[0-9a-f]{2}/gi, (escape) => decodeHexPair(escape.slice(1)));
}

/** Gives all spellings of a name one form, without assuming a text encoding. */
function normaliseName(token: string): string {
  return token.replace(/#[0-9a-f]{2}|[\x7f-\xff]/gi, (match) => {
    const code = decodeName(match).charCodeAt(0);
    const isUnescaped =
      code > 32 && code < 127 && code !== 35 && CHARACTER_CLASSES[code] === REGULAR;
    return isUnescaped ? String.fromCharCode(code) : `#${code.toString(16).padStart(2, '0')}`;
  });
}

export type ReferenceFactory = (objectNumber: number, generation: number) => CosValue;
type StringDecryptor = (value: string, objectNumber: number, generation: number) => string;

interface IndirectObject {
  readonly objectNumber: number;
  readonly generation: number;
  /** Of a stream, only the dictionary. */
  readonly value: CosValue;
  readonly isStream: boolean;
  /** Follows `value`. The data of a stream starts here. */
  readonly endOffset: number;
}

/** A strict parser of PDF syntax. Malformed input throws a `SyntaxError`. */
export class Parser {
  private decryptString: ((value: string) => string) | null = null;

  constructor(
    private readonly bytes: Uint8Array,
    public offset: number,
    private readonly getReference: ReferenceFactory = () => null,
  ) {}

  /** Skips whitespace and comments. Returns the next byte, or -1 at the end of the input. */
  peekByte(): number {
    const { bytes } = this;
    let isInComment = false;
    for (; this.offset < bytes.length; this.offset++) {
      const code = bytes[this.offset];
      if (code === PERCENT) isInComment = true;
      else if (code === LINE_FEED || code === CARRIAGE_RETURN) isInComment = false;
      else if (!isInComment && CHARACTER_CLASSES[code] !== WHITESPACE) return code;
    }
    return -1;
  }

  /** Consumes `keyword` if it is next. */
  acceptKeyword(keyword: string): boolean {
    this.peekByte();
    if (!this.matchesText(keyword, this.offset)) return false;
    this.offset += keyword.length;
    return true;
  }

  expectKeyword(keyword: string): void {
    if (!this.acceptKeyword(keyword)) throw this.createError(`"${keyword}"`);
  }

  readObject(decryptString?: StringDecryptor): IndirectObject {
    const [objectNumber, generation] = [this.readInteger(), this.readInteger()];
    this.expectKeyword('obj');
    if (decryptString) this.decryptString = (text) => decryptString(text, objectNumber, generation);
    const value = this.readValue();
    const isStream = value instanceof CosDict && this.acceptKeyword('stream');
    if (isStream) this.skipLineBreak();
    return { objectNumber, generation, value, isStream, endOffset: this.offset };
  }

  private skipLineBreak(): void {
    const startOffset = this.offset;
    if (this.bytes[this.offset] === CARRIAGE_RETURN) this.offset++;
    if (this.bytes[this.offset] === LINE_FEED) this.offset++;
    if (this.offset === startOffset) throw this.createError('a line break');
  }

  readInteger(): number {
    if (!isDigit(this.peekByte())) throw this.createError('an integer');
    let value = 0;
    for (; isDigit(this.bytes[this.offset]); this.offset++) {
      value = value * 10 + this.bytes[this.offset] - DIGIT_ZERO;
    }
    return value;
  }

  readValue(): CosValue {
    const code = this.peekByte();
    if (code === SLASH) return this.readToken(this.offset++);
    if (code === LEFT_BRACKET) return this.readArray();
    if (code === LEFT_PARENTHESIS) return this.readLiteralString();
    if (code === LESS_THAN)
      return this.acceptKeyword('<<') ? this.readDict() : this.readHexString();
    if (CHARACTER_CLASSES[code] !== REGULAR) throw this.createError('a value');
    const startOffset = this.offset;
    if (isDigit(code)) {
      const objectNumber = this.readInteger();
      if (isDigit(this.peekByte())) {
        const generation = this.readInteger();
        if (this.acceptKeyword('R')) return this.getReference(objectNumber, generation);
      }
      this.offset = startOffset;
    }
    const token = this.readToken(startOffset);
    return token === 'null' || token === 'endobj' ? null : token;
  }

  /** Consumes regular characters and returns the text from `startOffset` to their end. */
  private readToken(startOffset: number): string {
    const { bytes } = this;
    let hash = this.offset - startOffset;
    while (this.offset < bytes.length && CHARACTER_CLASSES[bytes[this.offset]] === REGULAR) {
      hash = (hash * 31 + bytes[this.offset++]) & (tokenCache.length - 1);
    }
    const cached = tokenCache[hash];
    if (cached.length === this.offset - startOffset && this.matchesText(cached, startOffset)) {
      return cached;
    }
    const token = this.sliceText(startOffset, this.offset);
    return (tokenCache[hash] = /[#\x7f-\xff]/.test(token) ? normaliseName(token) : token);
  }

  private readArray(): CosValue[] {
    const items: CosValue[] = [];
    this.offset++;
    while (this.peekByte() !== RIGHT_BRACKET) items.push(this.readValue());
    this.offset++;
    return items;
  }

  private readDict(): CosDict {
    const dict = new CosDict();
    while (this.peekByte() === SLASH) dict.set(this.readToken(++this.offset), this.readValue());
    this.expectKeyword('>>');
    return dict;
  }

  private readLiteralString(): CosString {
    const startOffset = ++this.offset;
    for (let depth = 1; depth > 0; this.offset++) {
      if (this.offset >= this.bytes.length) throw this.createError('")"');
      const code = this.bytes[this.offset];
      if (code === BACKSLASH) this.offset++;
      else if (code === LEFT_PARENTHESIS) depth++;
      else if (code === RIGHT_PARENTHESIS) depth--;
    }
    const literal = this.sliceText(startOffset, this.offset - 1);
    return this.createString(literal.includes('\\') ? unescapeLiteral(literal) : literal);
  }

  private readHexString(): CosString {
    const endOffset = this.bytes.indexOf(GREATER_THAN, this.offset);
    if (endOffset < 0) {
      this.offset = this.bytes.length;
      throw this.createError('">"');
    }
    const digits = this.sliceText(this.offset, endOffset).replace(/[^0-9a-f]/gi, '');
    this.offset = endOffset + 1;
    return this.createString(digits.replace(/..?/g, (pair) => decodeHexPair(pair.padEnd(2, '0'))));
  }

  private createString(value: string): CosString {
    return new CosString(this.decryptString ? this.decryptString(value) : value);
  }

  private sliceText(startOffset: number, endOffset: number): string {
    // For a short token, creating a subarray costs more than concatenating.
    if (endOffset - startOffset > 32)
      return strFromU8(this.bytes.subarray(startOffset, endOffset), true);
    let text = '';
    for (let offset = startOffset; offset < endOffset; offset++) {
      text += String.fromCharCode(this.bytes[offset]);
    }
    return text;
  }

  private matchesText(text: string, offset: number): boolean {
    for (let index = 0; index < text.length; index++) {
      if (this.bytes[offset + index] !== text.charCodeAt(index)) return false;
    }
    return true;
  }

  private createError(expected: string): SyntaxError {
    return new SyntaxError(`expected ${expected} at offset ${this.offset}`);
  }
}
