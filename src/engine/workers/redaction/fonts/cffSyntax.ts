/** The INDEX and DICT structures of the Compact Font Format. Malformed data throws a `RangeError`. */
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { readCompactInteger } from './traceCharString';

const ESCAPE_OPERATOR = 12;
const MAX_OPERATOR = 21;
const [LONG_INTEGER_PREFIX, REAL_PREFIX] = [29, 30];
const OFFSET_SIZE_BYTES = 4;

/** By operator. An escaped operator has both of its bytes. A real is NaN among `operands`. */
export type CffDict = Map<number, { readonly operands: number[]; readonly bytes: Uint8Array }>;

export function readUnsigned(data: Uint8Array, offset: number, sizeBytes: number): number {
  if (!(offset >= 0 && offset + sizeBytes <= data.length))
    throw new RangeError(`offset ${offset} is outside the font's ${data.length} bytes`);
  return data.subarray(offset, offset + sizeBytes).reduce((value, byte) => value * 256 + byte, 0);
}

export function encodeUnsigned(value: number, sizeBytes: number): number[] {
  return Array.from(
    { length: sizeBytes },
    (_, index) => (value >>> (8 * (sizeBytes - 1 - index))) & 0xff,
  );
}

export function readIndex(
  data: Uint8Array,
  offset: number,
): { items: Uint8Array[]; endOffset: number } {
  const count = readUnsigned(data, offset, 2);
  if (count === 0) return { items: [], endOffset: offset + 2 };
  const sizeBytes = readUnsigned(data, offset + 2, 1);
  const baseOffset = offset + 2 + (count + 1) * sizeBytes;
  const getOffset = (index: number): number =>
    baseOffset + readUnsigned(data, offset + 3 + index * sizeBytes, sizeBytes);
  const items = Array.from({ length: count }, (_, index) =>
    data.subarray(getOffset(index), getOffset(index + 1)),
  );
  return { items, endOffset: getOffset(count) };
}

export function encodeIndex(items: readonly Uint8Array[]): Uint8Array {
  if (items.length === 0) return new Uint8Array(2);
  let offset = 1;
  const offsets = [offset, ...items.map(({ length }) => (offset += length))];
  const sizeBytes = Math.ceil(offset.toString(16).length / 2);
  const header = [
    ...encodeUnsigned(items.length, 2),
    sizeBytes,
    ...offsets.flatMap((value) => encodeUnsigned(value, sizeBytes)),
  ];
  return concatenateBytes([Uint8Array.from(header), ...items]);
}

function readDictOperand(data: Uint8Array, offset: number): [value: number, sizeBytes: number] {
  if (data[offset] === LONG_INTEGER_PREFIX)
    return [readUnsigned(data, offset + 1, OFFSET_SIZE_BYTES) | 0, 1 + OFFSET_SIZE_BYTES];
  if (data[offset] !== REAL_PREFIX) return readCompactInteger(data, offset);
  let sizeBytes = 2;
  // The nibble 0xf ends a real, and pads its last byte.
  while ((readUnsigned(data, offset + sizeBytes - 1, 1) & 0xf) !== 0xf) sizeBytes++;
  return [NaN, sizeBytes];
}

export function readDict(data: Uint8Array): CffDict {
  const dict: CffDict = new Map();
  let operands: number[] = [];
  for (let offset = 0, entryOffset = 0; offset < data.length;) {
    if (data[offset] > MAX_OPERATOR) {
      const [value, sizeBytes] = readDictOperand(data, offset);
      operands.push(value);
      offset += sizeBytes;
      continue;
    }
    const sizeBytes = data[offset] === ESCAPE_OPERATOR ? 2 : 1;
    const operator = readUnsigned(data, offset, sizeBytes);
    offset += sizeBytes;
    dict.set(operator, { operands, bytes: data.subarray(entryOffset, offset) });
    operands = [];
    entryOffset = offset;
  }
  return dict;
}

/** Each operand of `changes` has a fixed size, so the result's size is independent of their values. Null omits an entry. */
export function encodeDict(
  dict: CffDict,
  changes: ReadonlyMap<number, readonly number[] | null>,
): Uint8Array {
  const keptEntries = [...dict].flatMap(([operator, { bytes }]) =>
    changes.has(operator) ? [] : bytes,
  );
  const newBytes = [...changes].flatMap(([operator, operands]) =>
    operands
      ? [
          ...operands.flatMap((value) => [
            LONG_INTEGER_PREFIX,
            ...encodeUnsigned(value, OFFSET_SIZE_BYTES),
          ]),
          ...encodeUnsigned(operator, operator > MAX_OPERATOR ? 2 : 1),
        ]
      : [],
  );
  return concatenateBytes([...keptEntries, Uint8Array.from(newBytes)]);
}
