/** Reads and writes the glyph names in the `post` table of a TrueType font. */
import { toBytes, toByteString } from '../../writer/objects/byteStrings';
import { encodeUnsigned, readUnsigned } from './cffSyntax';
import { MACINTOSH_GLYPH_NAMES } from './glyphNames';

const HEADER_SIZE_BYTES = 32;
const VERSIONS = { standardNames: 0x10000, listedNames: 0x20000 };

function readVersion(table: Uint8Array): number {
  return table.length < HEADER_SIZE_BYTES ? 0 : readUnsigned(table, 0, 4);
}

/** By glyph ID. Empty if the table has no names. */
export function readPostNames(table: Uint8Array): readonly string[] {
  const version = readVersion(table);
  if (version === VERSIONS.standardNames) return MACINTOSH_GLYPH_NAMES;
  if (version !== VERSIONS.listedNames || table.length === HEADER_SIZE_BYTES) return [];
  const indexOffset = HEADER_SIZE_BYTES + 2;
  const glyphCount = Math.min(
    readUnsigned(table, HEADER_SIZE_BYTES, 2),
    (table.length - indexOffset) >> 1,
  );
  const names = [...MACINTOSH_GLYPH_NAMES];
  for (
    let offset = indexOffset + 2 * glyphCount;
    offset < table.length;
    offset += 1 + table[offset]
  )
    names.push(toByteString(table.subarray(offset + 1, offset + 1 + table[offset])));
  return Array.from(
    { length: glyphCount },
    (_, id) => names.at(readUnsigned(table, indexOffset + 2 * id, 2)) ?? names[0],
  );
}

/** Renames the glyphs that `isErased` selects to `.notdef`. Returns null if `table` lists no names. */
export function erasePostNames(
  table: Uint8Array,
  isErased: (glyphId: number) => boolean,
): Uint8Array | null {
  if (readVersion(table) !== VERSIONS.listedNames) return null;
  const customNames: string[] = [];
  const indexes = readPostNames(table).map((name, id) => {
    const index = isErased(id) ? 0 : MACINTOSH_GLYPH_NAMES.indexOf(name);
    return index >= 0 ? index : MACINTOSH_GLYPH_NAMES.length + customNames.push(name) - 1;
  });
  return Uint8Array.from([
    ...table.subarray(0, HEADER_SIZE_BYTES),
    ...[indexes.length, ...indexes].flatMap((value) => encodeUnsigned(value, 2)),
    ...customNames.flatMap((name) => [name.length, ...toBytes(name)]),
  ]);
}
