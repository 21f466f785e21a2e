import { toByteString } from '../objects/byteStrings';
import { CosStream, type CosDict } from '../objects/model';
import { readContent } from './readContent';

/** The first bytes of the codes of one length. */
type CodeRange = readonly [minByte: number, maxByte: number, lengthBytes: number];

/** How a font's strings divide into character codes. */
interface CodeSpace {
  readonly isVertical: boolean;
  /** Null for an unknown CMap. A code in no range has one byte. */
  readonly codeRanges: readonly CodeRange[] | null;
}

/** By the name of a predefined CMap. */
const PREDEFINED_CODE_RANGES: readonly (readonly [RegExp, readonly CodeRange[]])[] = [
  [
    /UTF16/,
    [
      [0xd8, 0xdb, 4],
      [0, 0xff, 2],
    ],
  ],
  [/Identity|UCS2|^\/[HV]$/, [[0, 0xff, 2]]],
  [
    /RKSJ/,
    [
      [0x81, 0x9f, 2],
      [0xe0, 0xfc, 2],
    ],
  ],
  [/EUC|GBK|B5|UHC/, [[0x81, 0xfe, 2]]],
];
const SIMPLE_CODE_SPACE: CodeSpace = { isVertical: false, codeRanges: [] };

const codeSpacesByFont = new WeakMap<CosDict, CodeSpace>();

function readEmbeddedRanges(cmap: string): CodeRange[] {
  const sections = cmap.match(/begincodespacerange[^]*?endcodespacerange/g) ?? [];
  const ranges = sections.join().matchAll(/<([0-9a-f]+)>\s*<([0-9a-f]+)>/gi);
  const readFirstByte = (digits: string): number => parseInt(digits.slice(0, 2), 16);
  return Array.from(ranges, ([, min, max]) => [
    readFirstByte(min),
    readFirstByte(max),
    min.length / 2,
  ]);
}

function readCompositeCodeSpace(font: CosDict): CodeSpace {
  const encoding = font.get('Encoding');
  const cmap = encoding instanceof CosStream ? toByteString(readContent([encoding]).data) : '';
  const name =
    typeof encoding === 'string' ? encoding : (/(\/\S+)\s+usecmap/.exec(cmap)?.[1] ?? '');
  const embeddedRanges = readEmbeddedRanges(cmap);
  const codeRanges =
    embeddedRanges.length > 0
      ? embeddedRanges
      : (PREDEFINED_CODE_RANGES.find(([pattern]) => pattern.test(name))?.[1] ?? null);
  return { codeRanges, isVertical: /[/-]V$/.test(name) || /\/WMode\s+1/.test(cmap) };
}

export function getCodeSpace(font: CosDict | null): CodeSpace {
  if (font?.get('Subtype') !== '/Type0') return SIMPLE_CODE_SPACE;
  const codeSpace = codeSpacesByFont.get(font) ?? readCompositeCodeSpace(font);
  codeSpacesByFont.set(font, codeSpace);
  return codeSpace;
}

/** Each code is a byte string. */
export function* iterateCodes({ codeRanges }: CodeSpace, bytes: string): Generator<string> {
  for (let offset = 0; offset < bytes.length;) {
    const firstByte = bytes.charCodeAt(offset);
    const range = codeRanges?.find(([min, max]) => firstByte >= min && firstByte <= max);
    yield bytes.slice(offset, (offset += Math.ceil(range?.[2] ?? 1)));
  }
}

/** Reads a byte string as a big-endian integer. */
export function getCodeValue(code: string): number {
  let value = 0;
  for (let index = 0; index < code.length; index++) value = value * 256 + code.charCodeAt(index);
  return value;
}
