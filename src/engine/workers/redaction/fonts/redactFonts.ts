/**
 * Removes from subset fonts the glyphs that only redacted text had. They would reveal its letters,
 * and spell it where a producer numbers glyphs in the order of their first use.
 */
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { groupBy } from '../../../../domain/groupBy';
import { createContentStream } from '../../writer/content/ContentStream';
import { toByteString } from '../../writer/objects/byteStrings';
import { createDict, type CosDict, type CosStream } from '../../writer/objects/model';
import { decodeName } from '../../writer/objects/Parser';
import { decodeStream } from '../../writer/objects/streamFilters';
import { CffFont } from './CffFont';
import {
  decodeEntry,
  findCidFont,
  findFontProgram,
  hasIdentityEncoding,
  isSubsetFont,
  readDifferences,
} from './fontDicts';
import type { FontUsage } from './FontUsageScanner';
import { getBaseEncoding, STANDARD_ENCODING } from './glyphNames';
import { trimFontTables } from './trimFontTables';
import { TrueTypeEditor } from './TrueTypeEditor';
import { Type1Font } from './Type1Font';

const BYTE_VALUE_COUNT = 256;
/** Below it, every standard encoding and `cmap` subtable agree. */
const ASCII_CODE_COUNT = 128;
/** Readers draw a no-break space and a soft hyphen with the glyphs of these ASCII codes. */
const ALIAS_CODES = new Map([
  [0x20, [0xa0, 0xca]],
  [0x2d, [0xad]],
]);
const CFF_TABLE_TAG = 'CFF ';
const CFF_MAJOR_VERSION = 1;

interface KnownUsage extends FontUsage {
  readonly shownCodes: ReadonlySet<number>;
}

function isKnownUsage(usage: FontUsage): usage is KnownUsage {
  return usage.shownCodes !== null && isSubsetFont(usage.font);
}

/** Lists the names of the glyphs that simple fonts had for removed codes and for no shown code. */
function listRemovedNames(
  { glyphNames, builtInEncoding }: Type1Font | CffFont,
  usages: readonly KnownUsage[],
): Set<string> {
  const listNames = (key: 'shownCodes' | 'removedCodes'): string[] =>
    usages.flatMap((usage) => {
      const differences = readDifferences(usage.font);
      const encodings = [getBaseEncoding(usage.font) ?? [], builtInEncoding, STANDARD_ENCODING];
      return [...usage[key]].flatMap(
        (code) =>
          [
            decodeName(differences.get(code) ?? '').slice(1),
            ...encodings.map((encoding) => encoding[code]),
          ].find((name) => name && glyphNames.includes(name)) ?? [],
      );
    });
  const shownNames = new Set(listNames('shownCodes'));
  return new Set(listNames('removedCodes').filter((name) => !shownNames.has(name)));
}

/** Lists what composite fonts show: CIDs or, through any /CIDToGIDMap, glyph IDs. */
function listShownIds(usages: readonly KnownUsage[]): Set<number> {
  return new Set(
    usages.flatMap(({ font, shownCodes }) => {
      const map = decodeEntry(findCidFont(font) ?? font, 'CIDToGIDMap');
      return Array.from(shownCodes, (cid) => (map ? (map[2 * cid] << 8) | map[2 * cid + 1] : cid));
    }),
  );
}

/** The glyph of a code from this one on depends on its name, in ways that differ between readers. */
function getDirectCodeCount(font: CosDict): number {
  if (readDifferences(font).size > 0) return 0;
  return font.get('Encoding') ? ASCII_CODE_COUNT : BYTE_VALUE_COUNT;
}

/** Unmaps the codes that no simple font shows, and returns the glyphs that no other code has. */
function unmapUnusedCodes(editor: TrueTypeEditor, usages: readonly KnownUsage[]): Set<number> {
  const isUnused = (code: number): boolean =>
    usages.every(
      ({ font, shownCodes }) =>
        code < getDirectCodeCount(font) &&
        ![code, ...(ALIAS_CODES.get(code) ?? [])].some((alias) => shownCodes.has(alias)),
    );
  const codes = [...Array(BYTE_VALUE_COUNT).keys()];
  const glyphIds = new Set(codes.filter(isUnused).flatMap((code) => editor.unmapCode(code)));
  for (const code of codes.filter((other) => !isUnused(other)))
    for (const glyphId of editor.listCodeGlyphs(code)) glyphIds.delete(glyphId);
  return glyphIds;
}

function redactCff(
  data: Uint8Array,
  usages: readonly KnownUsage[],
  isComposite: boolean,
  isWrapped: boolean,
): Uint8Array {
  const font = new CffFont(data);
  const glyphIds = [...font.charset.keys()];
  if (isComposite) {
    const shownIds = listShownIds(usages);
    // In an OpenType file, readers disagree on whether a CID is looked up in the charset.
    const usesIds = isWrapped || !font.isCidKeyed;
    const isShown = (id: number): boolean =>
      (usesIds && shownIds.has(id)) || (font.isCidKeyed && shownIds.has(font.charset[id]));
    return font.keepGlyphs(glyphIds.filter(isShown), usesIds);
  }
  const { glyphNames } = font;
  const removedNames = listRemovedNames(font, usages);
  return font.keepGlyphs(
    glyphIds.filter((id) => !removedNames.has(glyphNames[id])),
    isWrapped,
  );
}

function redactSfnt(
  data: Uint8Array,
  usages: readonly KnownUsage[],
  isComposite: boolean,
): Uint8Array {
  const editor = new TrueTypeEditor(data);
  const unusedIds = isComposite ? null : unmapUnusedCodes(editor, usages);
  if (toByteString(data.subarray(0, 4)) === 'OTTO') {
    const table = redactCff(editor.getTable(CFF_TABLE_TAG), usages, isComposite, true);
    return editor.replaceTable(CFF_TABLE_TAG, table);
  }
  const shownIds = listShownIds(usages);
  editor.blankGlyphs((glyphId) => unusedIds?.has(glyphId) ?? !shownIds.has(glyphId));
  return data;
}

/** Returns the redacted program and its length entries. The format is that of `data`, whatever the font claims. */
function redactProgramData(
  data: Uint8Array,
  usages: readonly KnownUsage[],
  isComposite: boolean,
): { data: Uint8Array; sectionSizes: number[] } {
  if (data[0] === CFF_MAJOR_VERSION)
    return { data: redactCff(data, usages, isComposite, false), sectionSizes: [] };
  if (isComposite || !/^\s*%/.test(toByteString(data.subarray(0, 16)))) {
    const result = redactSfnt(data.slice(), usages, isComposite);
    return { data: result, sectionSizes: [result.length] };
  }
  const font = new Type1Font(data);
  const sections = font.removeGlyphs(listRemovedNames(font, usages));
  return { data: concatenateBytes(sections), sectionSizes: sections.map(({ length }) => length) };
}

/** `usages` are those of all fonts that embed `program`. */
function redactProgram(program: CosStream, usages: readonly KnownUsage[]): void {
  const isComposite = usages.every(({ font }) => hasIdentityEncoding(font));
  const sourceData = decodeStream(program);
  if (!sourceData || (!isComposite && usages.some(({ font }) => findCidFont(font)))) return;
  try {
    const { data, sectionSizes } = redactProgramData(sourceData, usages, isComposite);
    const dict = createDict();
    dict.set('Subtype', program.get('Subtype'));
    sectionSizes.forEach((sizeBytes, index) => dict.set(`Length${index + 1}`, String(sizeBytes)));
    const reference = createContentStream(data, dict).toReference();
    for (const location of usages.map(({ font }) => findFontProgram(font)))
      location?.descriptor.set(location.key, reference);
  } catch (error) {
    // Readers repair a malformed program in their own ways, which an edit could defeat.
    if (!(error instanceof RangeError)) throw error;
  }
}

/** A complete font reveals nothing, and stays as it is. */
export function redactFonts(usages: readonly FontUsage[]): void {
  for (const [program, group] of groupBy(usages, ({ font }) => findFontProgram(font)?.stream)) {
    const hasRemovedCodes = group.some(({ removedCodes }) => removedCodes.size > 0);
    if (program && hasRemovedCodes && group.every(isKnownUsage)) redactProgram(program, group);
  }
  for (const { font, shownCodes } of usages.filter(isKnownUsage)) trimFontTables(font, shownCodes);
}
