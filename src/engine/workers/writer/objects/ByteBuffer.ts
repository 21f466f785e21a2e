const SPACE = 0x20;
const DIGIT_ZERO = 0x30;
const MAX_OPERAND_LENGTH = 11;

export class ByteBuffer {
  length = 0;
  private buffer = new Uint8Array(256);

  /** Returns what was written, and empties the buffer. */
  takeBytes(): Uint8Array {
    const bytes = this.buffer.slice(0, this.length);
    this.length = 0;
    return bytes;
  }

  /** Writes one byte per UTF-16 code unit. */
  writeText(text: string): void {
    const buffer = this.reserveBytes(text.length);
    const { length } = this;
    for (let index = 0; index < text.length; index++) {
      buffer[length + index] = text.charCodeAt(index);
    }
    this.length += text.length;
  }

  /** Writes an integer in [0, 2³¹) and a space, without allocating a string. */
  writeOperand(value: number): void {
    const buffer = this.reserveBytes(MAX_OPERAND_LENGTH);
    const startOffset = this.length;
    let remainder = value | 0;
    let offset = startOffset + 1;
    for (let limit = 10; limit <= remainder; limit *= 10) offset++;
    buffer[offset] = SPACE;
    this.length = offset + 1;
    while (offset > startOffset) {
      buffer[--offset] = DIGIT_ZERO + (remainder % 10);
      remainder = (remainder / 10) | 0;
    }
  }

  private reserveBytes(byteCount: number): Uint8Array {
    if (this.length + byteCount > this.buffer.length) {
      const grownBuffer = new Uint8Array(2 * (this.length + byteCount));
      grownBuffer.set(this.buffer);
      this.buffer = grownBuffer;
    }
    return this.buffer;
  }
}
