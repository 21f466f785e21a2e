/**
 * Removes codes from a subset font. Many producers number a subset's glyphs in the order of their
 * first use, so the glyphs that only the redacted text had would spell it.
 */
import { toHex } from '@exodus/bytes/hex.js';
import { createContentStream } from '../writer/content/ContentStream';
import { toBytes, toByteString } from '../writer/objects/byteStrings';
import {
  CosDict,
  CosStream,
  createDict,
  resolveNumber,
  resolveValue,
  type CosValue,
} from '../writer/objects/model';
import { decodeStream } from '../writer/objects/streamFilters';
import { TrueTypeEditor } from './TrueTypeEditor';

const SUBSET_NAME = /^\/[A-Z]{6}\+/;
const UNKNOWN_CHARACTER = '<FFFD>';
const BYTE_VALUE_COUNT = 256;
/** Below it, every standard encoding and `cmap` subtable agree. */
const ASCII_CODE_COUNT = 128;
const CHARACTER_ENTRY = /<(\w+)>\s*<\w*>/g;
const RANGE_ENTRY = /<(\w+)>\s*<(\w+)>\s*(?:<(\w+)>|\[([^\]]*)\])/g;

function decodeEntry(dict: CosDict, key: string): Uint8Array | null {
  const stream = dict.get(key);
  return stream instanceof CosStream ? decodeStream(stream) : null;
}

/** Other fonts may share the dictionary at `key`, so `parent` gets a copy to change. */
function detachDict(parent: CosDict, key: string): CosDict | null {
  const dict = parent.getDict(key);
  const copy = dict && new CosDict(new Map(dict.entries));
  if (copy) parent.set(key, copy.toReference());
  return copy;
}

function redactUnicodeMap(font: CosDict, codes: ReadonlySet<number>): void {
  const data = decodeEntry(font, 'ToUnicode');
  if (!data) return;
  const redactRange = (
    entry: string,
    first: string,
    last: string,
    base?: string,
    list?: string,
  ): string => {
    const [start, end] = [first, last].map((digits) => parseInt(digits, 16));
    // A longer range maps a whole alphabet, in its own order.
    if (end - start >= BYTE_VALUE_COUNT || ![...codes].some((code) => code >= start && code <= end))
      return entry;
    const listedTexts = list?.match(/<\w*>/g);
    const texts = Array.from({ length: end - start + 1 }, (_, index) => {
      if (codes.has(start + index)) return UNKNOWN_CHARACTER;
      if (!base) return listedTexts?.[index] ?? UNKNOWN_CHARACTER;
      return `<${base.slice(0, -4)}${(parseInt(base.slice(-4), 16) + index).toString(16).padStart(4, '0')}>`;
    });
    return `<${first}> <${last}> [${texts.join(' ')}]`;
  };
  const cmap = toByteString(data)
    .replace(/beginbfchar[^]*?endbfchar/g, (section) =>
      section.replace(CHARACTER_ENTRY, (entry, code: string) =>
        codes.has(parseInt(code, 16)) ? `<${code}> ${UNKNOWN_CHARACTER}` : entry,
      ),
    )
    .replace(/beginbfrange[^]*?endbfrange/g, (section) =>
      section.replace(RANGE_ENTRY, redactRange),
    );
  font.set('ToUnicode', createContentStream(toBytes(cmap)).toReference());
}

function clearWidths(
  widths: readonly CosValue[],
  firstCode: number,
  codes: ReadonlySet<number>,
): CosValue[] {
  return widths.map((width, index) => (codes.has(firstCode + index) ? '0' : width));
}

/** Also removes the procedures of a Type 3 font. */
function redactGlyphNames(font: CosDict, codes: ReadonlySet<number>): void {
  const encoding = detachDict(font, 'Encoding');
  if (!encoding?.get('Differences')) return;
  let code = 0;
  const removedNames: string[] = [];
  const differences = encoding
    .getArray('Differences')
    .map(resolveValue)
    .map((value) => {
      const isName = typeof value === 'string' && value.startsWith('/');
      if (!isName) code = resolveNumber(value) ?? code;
      if (!isName || !codes.has(code++)) return value;
      removedNames.push(value);
      return '/.notdef';
    });
  encoding.set('Differences', differences);
  const unusedNames = removedNames.filter((name) => !differences.includes(name));
  detachDict(font, 'CharProcs')?.deleteKeys(...unusedNames.map((name) => name.slice(1)));
}

function editFontProgram(font: CosDict, editProgram: (editor: TrueTypeEditor) => void): void {
  const descriptor = detachDict(font, 'FontDescriptor');
  descriptor?.deleteKeys('CharSet');
  const data = descriptor && decodeEntry(descriptor, 'FontFile2')?.slice();
  if (!descriptor || !data) return;
  try {
    editProgram(new TrueTypeEditor(data));
  } catch (error) {
    // Readers repair such a font in their own ways, which an edit could defeat.
    if (error instanceof RangeError) return;
    throw error;
  }
  descriptor.set(
    'FontFile2',
    createContentStream(data, createDict({ Length1: String(data.length) })).toReference(),
  );
}

function redactSimpleFont(font: CosDict, codes: ReadonlySet<number>): void {
  if (font.get('Widths'))
    font.set(
      'Widths',
      clearWidths(font.getArray('Widths'), font.getNumber('FirstChar') ?? 0, codes),
    );
  const hasDifferences = !!font.getDict('Encoding')?.get('Differences');
  redactGlyphNames(font, codes);
  // The glyph of any other code depends on its name, in ways that differ between readers.
  const directCodeCount = hasDifferences
    ? 0
    : font.get('Encoding')
      ? ASCII_CODE_COUNT
      : BYTE_VALUE_COUNT;
  const keptCodes = Array.from({ length: BYTE_VALUE_COUNT }, (_, code) => code).filter(
    (code) => !codes.has(code),
  );
  editFontProgram(font, (editor) => {
    const glyphIds = [...codes].flatMap((code) =>
      code < directCodeCount ? editor.unmapCode(code) : [],
    );
    editor.blankGlyphs(glyphIds, keptCodes);
  });
}

/** With an identity encoding, a code is a CID. */
function redactCompositeFont(font: CosDict, codes: ReadonlySet<number>): void {
  const [original] = font.getDicts('DescendantFonts');
  if (!original || !String(font.get('Encoding')).startsWith('/Identity-')) return;
  const descendant = new CosDict(new Map(original.entries));
  font.set('DescendantFonts', [descendant.toReference()]);
  const widths = descendant.getArray('W').map((entry, index, entries) => {
    const list = resolveValue(entry);
    return Array.isArray(list)
      ? clearWidths(list, resolveNumber(entries[index - 1]) ?? 0, codes)
      : entry;
  });
  if (widths.length > 0) descendant.set('W', widths);
  const map = decodeEntry(descendant, 'CIDToGIDMap');
  const getGlyphId = (cid: number): number => (map ? (map[2 * cid] << 8) | map[2 * cid + 1] : cid);
  const keptCids = Array.from({ length: (map?.length ?? 0) >> 1 }, (_, cid) => cid).filter(
    (cid) => !codes.has(cid),
  );
  const keptIds = new Set(keptCids.map(getGlyphId));
  const glyphIds = [...codes].map(getGlyphId).filter((glyphId) => !keptIds.has(glyphId));
  editFontProgram(descendant, (editor) => editor.blankGlyphs(glyphIds, []));
}

/** `byteCodes` must occur in no text of `font`. A complete font reveals nothing, and stays as it is. */
export function redactFont(font: CosDict, byteCodes: ReadonlySet<string>): void {
  const subtype = font.get('Subtype');
  const names = [font, ...font.getDicts('DescendantFonts')].map((dict) =>
    String(dict.get('BaseFont')),
  );
  if (subtype !== '/Type3' && !names.some((name) => SUBSET_NAME.test(name))) return;
  const codes = new Set(Array.from(byteCodes, (code) => parseInt(toHex(toBytes(code)), 16)));
  redactUnicodeMap(font, codes);
  if (subtype === '/Type0') redactCompositeFont(font, codes);
  else redactSimpleFont(font, codes);
}
