import { CosStream, resolveNumber, resolveValue, type CosDict } from '../../writer/objects/model';
import { decodeName } from '../../writer/objects/Parser';
import { decodeStream } from '../../writer/objects/streamFilters';
import { getBaseEncoding, STANDARD_ENCODING, type Encoding } from './glyphNames';

const FONT_SUBTYPE = /^\/(Type[013]|MMType1|TrueType)$/;
const SUBSET_NAME = /^\/[A-Z]{6}\+/;
const PROGRAM_KEYS = ['FontFile', 'FontFile2', 'FontFile3'];

interface FontProgram {
  readonly descriptor: CosDict;
  readonly key: string;
  readonly stream: CosStream;
}

export function isFontDict(dict: CosDict): boolean {
  const subtype = dict.get('Subtype');
  return typeof subtype === 'string' && FONT_SUBTYPE.test(subtype);
}

export function findCidFont(font: CosDict): CosDict | null {
  return font.getDicts('DescendantFonts').at(0) ?? null;
}

export function findFontProgram(font: CosDict): FontProgram | null {
  const descriptor = (findCidFont(font) ?? font).getDict('FontDescriptor');
  for (const key of PROGRAM_KEYS) {
    const stream = descriptor?.get(key);
    if (descriptor && stream instanceof CosStream) return { descriptor, key, stream };
  }
  return null;
}

export function isSubsetFont(font: CosDict): boolean {
  const names = [
    font.get('BaseFont'),
    findCidFont(font)?.get('BaseFont'),
    findFontProgram(font)?.descriptor.get('FontName'),
  ];
  return font.get('Subtype') === '/Type3' || names.some((name) => SUBSET_NAME.test(String(name)));
}

export function decodeEntry(dict: CosDict, key: string): Uint8Array | null {
  const stream = dict.get(key);
  return stream instanceof CosStream ? decodeStream(stream) : null;
}

/** Returns the glyph names, with their slashes, by code. */
export function readDifferences(font: CosDict): Map<number, string> {
  const namesByCode = new Map<number, string>();
  let code = 0;
  for (const value of font.getDict('Encoding')?.getArray('Differences').map(resolveValue) ?? []) {
    if (typeof value === 'string' && value.startsWith('/')) namesByCode.set(code++, value);
    else code = resolveNumber(value) ?? code;
  }
  return namesByCode;
}

/** Returns a function that lists the names that a code of a simple font can have, in order of precedence. */
export function createNameLister(
  font: CosDict,
  builtInEncoding: Encoding,
): (code: number) => string[] {
  const differences = readDifferences(font);
  const encodings = [getBaseEncoding(font) ?? [], builtInEncoding, STANDARD_ENCODING];
  return (code) =>
    [
      decodeName(differences.get(code) ?? '').slice(1),
      ...encodings.map((encoding) => encoding[code]),
    ].flatMap((name) => name || []);
}
