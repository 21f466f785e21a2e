/** Reads and writes the `cmap` table of a TrueType or OpenType font. */
import { encodeUnsigned, readUnsigned } from './cffSyntax';

const BYTE_VALUE_COUNT = 256;
const MAX_UINT16 = 0xffff;
/** Overlapping ranges of a malformed subtable can list far more keys than Unicode has. */
const MAX_KEY_COUNT = 0x110000;
/** It lists variation sequences, which no PDF font can select. */
const VARIATION_FORMAT = 14;

type GlyphMap = ReadonlyMap<number, number>;

export interface CmapSubtable {
  readonly platformId: number;
  readonly encodingId: number;
  readonly format: number;
  /** By key, without `.notdef`. Null if the subtable is malformed, or its format is not 0, 4, 6 or 12. */
  readonly glyphIds: GlyphMap | null;
}

/** Consecutive keys with consecutive glyph IDs. */
type GlyphRun = [firstKey: number, lastKey: number, firstId: number];

function readGlyphMap(data: Uint8Array): GlyphMap {
  const readWord = (offset: number): number => readUnsigned(data, offset, 2);
  const glyphIds = new Map<number, number>();
  let keyCount = 0;
  const addRange = (first: number, last: number, getId: (index: number) => number): void => {
    keyCount += Math.max(0, last - first + 1);
    if (keyCount > MAX_KEY_COUNT) throw new RangeError(`keyCount ${keyCount} is too large`);
    for (let key = first; key <= last; key++) {
      const id = getId(key - first);
      if (id !== 0 && !glyphIds.has(key)) glyphIds.set(key, id);
    }
  };
  const format = readWord(0);
  if (format === 0) {
    addRange(0, BYTE_VALUE_COUNT - 1, (index) => readUnsigned(data, 6 + index, 1));
  } else if (format === 6) {
    addRange(readWord(6), readWord(6) + readWord(8) - 1, (index) => readWord(10 + 2 * index));
  } else if (format === 4) {
    const stride = readWord(6);
    for (let offset = 14; offset < 14 + stride; offset += 2) {
      const [start, delta, range] = [1, 2, 3].map((index) => readWord(offset + 2 + index * stride));
      addRange(start, Math.min(readWord(offset), MAX_UINT16 - 1), (index) => {
        if (range === 0) return (start + index + delta) & MAX_UINT16;
        const base = readWord(offset + 2 + 3 * stride + range + 2 * index);
        return base && (base + delta) & MAX_UINT16;
      });
    }
  } else if (format === 12) {
    for (let offset = 16; offset < 16 + 12 * readUnsigned(data, 12, 4); offset += 12) {
      const [first, last, id] = [0, 4, 8].map((shift) => readUnsigned(data, offset + shift, 4));
      addRange(first, last, (index) => id + index);
    }
  } else {
    throw new RangeError(`cmap format ${format} is not supported`);
  }
  return glyphIds;
}

function findGlyphMap(data: Uint8Array): GlyphMap | null {
  try {
    return readGlyphMap(data);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

export function readCmapTable(table: Uint8Array): CmapSubtable[] {
  const subtableCount = table.length > 0 ? readUnsigned(table, 2, 2) : 0;
  return Array.from({ length: subtableCount }, (_, index) => {
    const data = table.subarray(readUnsigned(table, 8 + 8 * index, 4));
    const [platformId, encodingId] = [4, 6].map((shift) =>
      readUnsigned(table, shift + 8 * index, 2),
    );
    const format = data.length < 2 ? -1 : readUnsigned(data, 0, 2);
    return { platformId, encodingId, format, glyphIds: findGlyphMap(data) };
  }).filter(({ format }) => format !== VARIATION_FORMAT);
}

function listRuns(glyphIds: GlyphMap): GlyphRun[] {
  const runs: GlyphRun[] = [];
  for (const [key, id] of [...glyphIds].sort(([first], [second]) => first - second)) {
    const run = runs.at(-1);
    if (run && key === run[1] + 1 && id === run[2] + key - run[0]) run[1] = key;
    else runs.push([key, key, id]);
  }
  return runs;
}

function encodeWords(values: readonly number[]): number[] {
  return values.flatMap((value) => encodeUnsigned(value & MAX_UINT16, 2));
}

function encodeSegments(runs: readonly GlyphRun[]): number[] {
  const segments: GlyphRun[] = [...runs, [MAX_UINT16, MAX_UINT16, 0]];
  const stride = 2 * segments.length;
  const depth = Math.floor(Math.log2(segments.length));
  return encodeWords([
    ...[stride, 2 << depth, depth, stride - (2 << depth)],
    ...segments.map(([, lastKey]) => lastKey),
    0,
    ...segments.map(([firstKey]) => firstKey),
    ...segments.map(([firstKey, , firstId]) => firstId - firstKey),
    ...segments.map(() => 0),
  ]);
}

function encodeSubtable(format: number, glyphIds: GlyphMap): number[] {
  const runs = listRuns(glyphIds);
  if (format === 12) {
    const fields = [16 + 12 * runs.length, 0, runs.length, ...runs.flat()];
    return [...encodeWords([format, 0]), ...fields.flatMap((value) => encodeUnsigned(value, 4))];
  }
  const listIds = (firstKey: number, length: number): number[] =>
    Array.from({ length }, (_, index) => glyphIds.get(firstKey + index) ?? 0);
  const firstKey = runs.at(0)?.[0] ?? 0;
  const keyCount = (runs.at(-1)?.[1] ?? 0) - firstKey + 1;
  const body =
    format === 0
      ? listIds(0, BYTE_VALUE_COUNT)
      : format === 6
        ? encodeWords([firstKey, keyCount, ...listIds(firstKey, keyCount)])
        : encodeSegments(runs);
  const sizeBytes = 6 + body.length;
  if (sizeBytes > MAX_UINT16) throw new RangeError(`sizeBytes ${sizeBytes} exceeds the format`);
  return [...encodeWords([format, sizeBytes, 0]), ...body];
}

/** Omits the keys of the glyphs that `isErased` selects, and the subtables that cannot be read. */
export function encodeCmapTable(
  subtables: readonly CmapSubtable[],
  isErased: (glyphId: number) => boolean,
): Uint8Array {
  const encodedSubtables = subtables.flatMap(({ platformId, encodingId, format, glyphIds }) => {
    if (!glyphIds) return [];
    const bytes = encodeSubtable(format, new Map([...glyphIds].filter(([, id]) => !isErased(id))));
    return { header: encodeWords([platformId, encodingId]), bytes };
  });
  let offset = 4 + 8 * encodedSubtables.length;
  const records = encodedSubtables.flatMap(({ header, bytes }) => {
    offset += bytes.length;
    return [...header, ...encodeUnsigned(offset - bytes.length, 4)];
  });
  return Uint8Array.from([
    ...encodeWords([0, encodedSubtables.length]),
    ...records,
    ...encodedSubtables.flatMap(({ bytes }) => bytes),
  ]);
}
