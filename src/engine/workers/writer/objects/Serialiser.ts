import { ByteBuffer } from './ByteBuffer';
import { CosDict, CosReference, CosString, isAbsent, type CosValue } from './model';

const STRING_SPECIAL_CHARACTERS = /[\\()\r]/g;

/** Writes objects in PDF syntax. */
export class Serialiser extends ByteBuffer {
  encryptString: ((value: string) => string) | null = null;

  /** `formatReference` returns the reference's syntax, such as " 12 0 R". */
  constructor(private readonly formatReference: (reference: CosReference) => string) {
    super();
  }

  writeValue(value: CosValue): void {
    if (typeof value === 'string') {
      if (value[0] !== '/') this.writeText(' ');
      this.writeText(value);
    } else if (isAbsent(value)) {
      this.writeText(' null');
    } else if (value instanceof CosReference) {
      this.writeText(this.formatReference(value));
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
      if (isAbsent(value)) return;
      this.writeText('/');
      this.writeText(key);
      this.writeValue(value);
    });
    this.writeText('>>');
  }
}
