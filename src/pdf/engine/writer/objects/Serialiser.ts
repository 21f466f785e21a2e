import { CosDict, CosReference, CosString, resolveValue, type CosValue } from './model';

const STRING_SPECIAL_CHARACTERS = /[\\()\r]/g;

/** Writes objects in PDF syntax to a growing buffer. */
export class Serialiser {
  length = 0;
  encryptString: ((value: string) => string) | null = null;
  private buffer = new Uint8Array(1 << 16);

  constructor(private readonly getObjectNumber: (reference: CosReference) => number) {}

  /** Returns what was written, and empties the buffer. */
  takeBytes(): Uint8Array {
    const bytes = this.buffer.slice(0, this.length);
    this.length = 0;
    return bytes;
  }

  writeText(text: string): void {
    if (this.length + text.length > this.buffer.length) {
      const grownBuffer = new Uint8Array(2 * (this.length + text.length));
      grownBuffer.set(this.buffer);
      this.buffer = grownBuffer;
    }
    const { buffer, length } = this;
    for (let index = 0; index < text.length; index++)
      buffer[length + index] = text.charCodeAt(index);
    this.length += text.length;
  }

  writeValue(value: CosValue): void {
    if (typeof value === 'string') {
      if (value[0] !== '/') this.writeText(' ');
      this.writeText(value);
    } else if (resolveValue(value) === null) {
      this.writeText(' null');
    } else if (value instanceof CosReference) {
      this.writeText(' ');
      this.writeText(String(this.getObjectNumber(value)));
      this.writeText(' 0 R');
    } else if (value instanceof CosString) {
      this.writeString(this.encryptString ? this.encryptString(value.value) : value.value);
    } else if (value instanceof CosDict) {
      this.writeDict(value);
    } else if (value) {
      this.writeText('[');
      for (const item of value) this.writeValue(item);
      this.writeText(']');
    }
  }

  private writeString(value: string): void {
    this.writeText('(');
    this.writeText(
      value.replace(STRING_SPECIAL_CHARACTERS, (match) => (match === '\r' ? '\\r' : `\\${match}`)),
    );
    this.writeText(')');
  }

  private writeDict(dict: CosDict): void {
    this.writeText('<<');
    dict.entries.forEach((value, key) => {
      if (resolveValue(value) === null) return;
      this.writeText('/');
      this.writeText(key);
      this.writeValue(value);
    });
    this.writeText('>>');
  }
}
