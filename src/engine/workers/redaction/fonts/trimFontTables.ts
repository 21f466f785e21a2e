/**
 * Reduces the tables of a font dictionary to the codes that the file shows. A removed code must
 * become equal to one that was never used, since the code itself often identifies its letter.
 */
import { createContentStream } from '../../writer/content/ContentStream';
import { findCidWidth } from '../../writer/content/glyphAdvances';
import { toNumberArray } from '../../writer/content/operators';
import { toBytes, toByteString } from '../../writer/objects/byteStrings';
import { CosDict, resolveValue, type CosValue } from '../../writer/objects/model';
import { CID_SECTION, type CidEntry } from './cidMapping';
import { decodeEntry, findCidFont, readDifferences } from './fontDicts';
import { getBaseEncoding, STANDARD_ENCODING } from './glyphNames';

const MAX_SECTION_ENTRY_COUNT = 100;
const MAPPING_SECTION = /\d*\s*beginbf(char|range)([^]*?)endbf\1/g;
const CHARACTER_ENTRY = /<(\w+)>\s*(<[\w\s]*>)/g;
const RANGE_ENTRY = /<(\w+)>\s*<(\w+)>\s*(?:<([\w\s]*)>|\[([^\]]*)\])/g;

/** Other fonts may share the dictionary at `key`, so `parent` gets a copy to change. */
function detachDict(parent: CosDict, key: string): CosDict | null {
  const dict = parent.getDict(key);
  const copy = dict && new CosDict(new Map(dict.entries));
  if (copy) parent.set(key, copy.toReference());
  return copy;
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

/** Returns the `bfchar` entries that a `bfrange` section has for `codes`. */
function expandRanges(section: string, codes: readonly number[]): string[] {
  return [...section.matchAll(RANGE_ENTRY)].flatMap(([, first, last, base, list]) => {
    const [start, end] = [first, last].map((digits) => parseInt(digits, 16));
    const digits = (base as string | undefined)?.replace(/\s/g, '');
    const listedTexts = (list as string | undefined)?.match(/<[\w\s]*>/g);
    return codes
      .filter((code) => code >= start && code <= end)
      .flatMap((code) => {
        const text = digits
          ? `<${digits.slice(0, -4)}${formatHex(parseInt(digits.slice(-4), 16) + code - start, Math.min(4, digits.length))}>`
          : listedTexts?.at(code - start);
        return text ? `<${formatHex(code, first.length)}> ${text}` : [];
      });
  });
}

function formatCharacterSections(type: 'bf' | 'cid', entries: readonly string[]): string {
  let text = '';
  for (let index = 0; index < entries.length; index += MAX_SECTION_ENTRY_COUNT) {
    const lines = entries.slice(index, index + MAX_SECTION_ENTRY_COUNT);
    text += `\n${lines.length} begin${type}char\n${lines.join('\n')}\nend${type}char`;
  }
  return text;
}

function trimUnicodeMap(font: CosDict, codes: readonly number[]): void {
  const data = decodeEntry(font, 'ToUnicode');
  if (!data) return;
  const codeSet = new Set(codes);
  const cmap = toByteString(data).replace(MAPPING_SECTION, (_, type: string, section: string) =>
    formatCharacterSections(
      'bf',
      type === 'range'
        ? expandRanges(section, codes)
        : [...section.matchAll(CHARACTER_ENTRY)]
            .filter(([, code]) => codeSet.has(parseInt(code, 16)))
            .map(([entry]) => entry),
    ),
  );
  font.set('ToUnicode', createContentStream(toBytes(cmap)).toReference());
}

/** An embedded CMap lists the codes of the subset. */
function trimCharacterMap(font: CosDict, cidsByCode: ReadonlyMap<number, CidEntry>): void {
  const data = decodeEntry(font, 'Encoding');
  if (!data) return;
  const entries = [...cidsByCode]
    .sort(([first], [second]) => first - second)
    .flatMap(([code, { cid, digitCount }]) =>
      digitCount ? `<${formatHex(code, digitCount)}> ${cid}` : [],
    );
  const sections = [formatCharacterSections('cid', entries)];
  const cmap = toByteString(data).replace(CID_SECTION, () => sections.pop() ?? '');
  const dict = new CosDict(new Map(font.getDict('Encoding')?.entries));
  dict.deleteKeys('Filter', 'DecodeParms', 'Length');
  font.set('Encoding', createContentStream(toBytes(cmap), dict).toReference());
}

/** The entries of /W2 are either `first [w x y …]` or `first last w x y`. */
function listVerticalMetrics(cidFont: CosDict, cids: readonly number[]): CosValue[] {
  const entries = cidFont.getArray('W2').map(resolveValue);
  const result: CosValue[] = [];
  for (let index = 0; index + 1 < entries.length;) {
    const [first, next] = [Number(entries[index]), entries[index + 1]];
    const isList = Array.isArray(next);
    const last = isList ? first + next.length / 3 - 1 : Number(next);
    for (const cid of cids.filter((other) => other >= first && other <= last)) {
      const offset = isList ? 3 * (cid - first) : index + 2;
      result.push(String(cid), (isList ? next : entries).slice(offset, offset + 3));
    }
    index += isList ? 2 : 5;
  }
  return result;
}

function trimWidths(font: CosDict, codes: readonly number[]): void {
  const widths = font.getArray('Widths');
  const firstCode = font.getNumber('FirstChar') ?? 0;
  const listedCodes = codes.filter((code) => widths[code - firstCode] !== undefined);
  if (widths.length === 0) return;
  const [start = 0, end = start] = [listedCodes.at(0), listedCodes.at(-1)];
  const getWidth = (code: number): (typeof widths)[number] =>
    listedCodes.includes(code) ? widths[code - firstCode] : '0';
  font.set('FirstChar', String(start));
  font.set('LastChar', String(end));
  font.set(
    'Widths',
    Array.from({ length: end - start + 1 }, (_, index) => getWidth(start + index)),
  );
}

/** Also removes the procedures of a Type 3 font. */
function trimGlyphNames(font: CosDict, codes: readonly number[]): void {
  const differences = readDifferences(font);
  if (differences.size > 0) {
    detachDict(font, 'Encoding')?.set(
      'Differences',
      codes.flatMap((code) => {
        const name = differences.get(code);
        return name ? [String(code), name] : [];
      }),
    );
  }
  const baseEncoding = getBaseEncoding(font) ?? STANDARD_ENCODING;
  const names = new Set(codes.map((code) => differences.get(code)?.slice(1) ?? baseEncoding[code]));
  const procedures = detachDict(font, 'CharProcs');
  procedures?.deleteKeys(...[...procedures.entries.keys()].filter((name) => !names.has(name)));
}

function trimCidFont(font: CosDict, original: CosDict, cids: readonly number[]): void {
  const cidFont = new CosDict(new Map(original.entries));
  font.set('DescendantFonts', [cidFont.toReference()]);
  if (original.get('W')) {
    cidFont.set(
      'W',
      cids.flatMap((cid) => [String(cid), toNumberArray([findCidWidth(original, cid)], 6)]),
    );
  }
  if (original.get('W2')) cidFont.set('W2', listVerticalMetrics(original, cids));
  const map = decodeEntry(original, 'CIDToGIDMap');
  if (!map) return;
  const trimmedMap = new Uint8Array(2 * ((cids.at(-1) ?? 0) + 1));
  for (const cid of cids) trimmedMap.set(map.subarray(2 * cid, 2 * cid + 2), 2 * cid);
  cidFont.set('CIDToGIDMap', createContentStream(trimmedMap).toReference());
}

function sortNumbers(values: Iterable<number>): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

/** `cidsByCode` is null for a simple font, and if the CID of a shown code is unknown. */
export function trimFontTables(
  font: CosDict,
  shownCodes: ReadonlySet<number>,
  cidsByCode: ReadonlyMap<number, CidEntry> | null,
): void {
  const codes = sortNumbers(shownCodes);
  const cidFont = findCidFont(font);
  trimUnicodeMap(font, codes);
  (cidFont ?? font).getDict('FontDescriptor')?.deleteKeys('CharSet', 'CIDSet');
  if (!cidFont) {
    trimWidths(font, codes);
    trimGlyphNames(font, codes);
  } else if (cidsByCode) {
    trimCharacterMap(font, cidsByCode);
    trimCidFont(font, cidFont, sortNumbers(Array.from(cidsByCode.values(), ({ cid }) => cid)));
  }
}
