/**
 * Removes from subset fonts the glyphs that only redacted text had. They would reveal its letters,
 * and spell it where a producer numbers glyphs in the order of their first use.
 */
import { concatenateBytes } from '../../../../domain/concatenateBytes';
import { groupBy } from '../../../../domain/groupBy';
import type { Pdfium } from '../../pdfium/Pdfium';
import { createContentStream } from '../../writer/content/ContentStream';
import { toByteString } from '../../writer/objects/byteStrings';
import { createDict, type CosDict, type CosStream } from '../../writer/objects/model';
import { decodeStream } from '../../writer/objects/streamFilters';
import { CffFont } from './CffFont';
import { mapCodesToCids, type CidEntry } from './cidMapping';
import { encodeCmapTable, readCmapTable } from './cmapTable';
import { createGlyphLookup, SIMPLE_CODES } from './createGlyphLookup';
import {
  createNameLister,
  decodeEntry,
  findCidFont,
  findFontProgram,
  isSubsetFont,
} from './fontDicts';
import type { FontUsage } from './FontUsageScanner';
import { erasePostNames, readPostNames } from './postTable';
import { trimFontTables } from './trimFontTables';
import { TrueTypeEditor } from './TrueTypeEditor';
import { Type1Font } from './Type1Font';

const CFF_TABLE_TAG = 'CFF ';
const CFF_MAJOR_VERSION = 1;

interface KnownUsage extends FontUsage {
  readonly shownCodes: ReadonlySet<number>;
  /** Of `shownCodes`. Null for a simple font, and if one of the CIDs is unknown. */
  readonly cidsByCode: ReadonlyMap<number, CidEntry> | null;
}

function isComposite({ font }: FontUsage): boolean {
  return findCidFont(font) !== null;
}

/** Lists the names of the glyphs that simple fonts had for removed codes and for no shown code. */
function listRemovedNames(
  { glyphNames, builtInEncoding }: Type1Font | CffFont,
  usages: readonly KnownUsage[],
): Set<string> {
  const listNames = (key: 'shownCodes' | 'removedCodes'): string[] =>
    usages.flatMap((usage) => {
      const listCodeNames = createNameLister(usage.font, builtInEncoding);
      return [...usage[key]].flatMap(
        (code) => listCodeNames(code).find((name) => glyphNames.includes(name)) ?? [],
      );
    });
  const shownNames = new Set(listNames('shownCodes'));
  return new Set(listNames('removedCodes').filter((name) => !shownNames.has(name)));
}

/** Lists the glyphs of a composite font's CIDs. `isWrapped` says that `cff` is in an OpenType file. */
function listCidGlyphs(
  font: CosDict,
  cidsByCode: KnownUsage['cidsByCode'],
  cff: CffFont | null,
  isWrapped: boolean,
): number[] {
  const map = decodeEntry(findCidFont(font) ?? font, 'CIDToGIDMap');
  const ids = new Set(
    Array.from(cidsByCode?.values() ?? [], ({ cid }) =>
      map ? (map[2 * cid] << 8) | map[2 * cid + 1] : cid,
    ),
  );
  if (!cff?.isCidKeyed) return [...ids];
  // In an OpenType file, readers disagree on whether a CID is looked up in the charset.
  return [...cff.charset.keys()].filter(
    (id) => ids.has(cff.charset[id]) || (isWrapped && ids.has(id)),
  );
}

function redactCff(data: Uint8Array, usages: readonly KnownUsage[]): Uint8Array {
  const cff = new CffFont(data);
  if (usages.every(isComposite)) {
    const shownIds = usages.flatMap(({ font, cidsByCode }) =>
      listCidGlyphs(font, cidsByCode, cff, false),
    );
    return cff.keepGlyphs(shownIds, !cff.isCidKeyed);
  }
  if (usages.some(isComposite))
    throw new RangeError('simple and composite fonts share a CFF program');
  const { glyphNames } = cff;
  const removedNames = listRemovedNames(cff, usages);
  return cff.keepGlyphs(
    [...cff.charset.keys()].filter((id) => !removedNames.has(glyphNames[id])),
    false,
  );
}

/**
 * With a simple font among `usages`, a glyph is blanked only if a code that is not shown selects it,
 * so one that a reader finds in an unknown way stays.
 */
function redactSfnt(data: Uint8Array, usages: readonly KnownUsage[], pdfium: Pdfium): Uint8Array {
  const editor = new TrueTypeEditor(data);
  const hasCffOutlines = toByteString(data.subarray(0, 4)) === 'OTTO';
  const cff = hasCffOutlines ? new CffFont(editor.getTable(CFF_TABLE_TAG)) : null;
  const [cmap, post] = ['cmap', 'post'].map((tag) => editor.findTable(tag));
  const subtables = readCmapTable(cmap);
  const { glyphNames, builtInEncoding } = cff ?? {
    glyphNames: readPostNames(post),
    builtInEncoding: [],
  };
  const selections = usages.map((usage) => {
    const { font, shownCodes, removedCodes, cidsByCode } = usage;
    if (isComposite(usage)) {
      const listRemovableIds = (): number[] =>
        listCidGlyphs(font, mapCodesToCids(pdfium, font, removedCodes), cff, true);
      return { shownIds: listCidGlyphs(font, cidsByCode, cff, true), listRemovableIds };
    }
    if (cff?.isCidKeyed) throw new RangeError('a simple font has a CID-keyed program');
    const listGlyphs = createGlyphLookup(pdfium, font, { subtables, glyphNames, builtInEncoding });
    const listRemovableIds = (): number[] => SIMPLE_CODES.flatMap(listGlyphs);
    return { shownIds: [...shownCodes].flatMap(listGlyphs), listRemovableIds };
  });
  const shownIds = new Set([0, ...selections.flatMap((selection) => selection.shownIds)]);
  const removableIds = usages.every(isComposite)
    ? null
    : new Set(selections.flatMap((selection) => selection.listRemovableIds()));
  const shouldBlank = (id: number): boolean => !shownIds.has(id) && (removableIds?.has(id) ?? true);
  let emptyIds: number[];
  if (cff) {
    const glyphIds = [...cff.charset.keys()];
    emptyIds = glyphIds.filter(shouldBlank);
    editor.replaceTable(
      CFF_TABLE_TAG,
      cff.keepGlyphs(
        glyphIds.filter((id) => !shouldBlank(id)),
        true,
      ),
    );
  } else {
    emptyIds = editor.blankGlyphs(shouldBlank);
  }
  // A blanked glyph must not differ from one that the subset never had.
  const erasedIds = new Set(emptyIds.filter((id) => !shownIds.has(id)));
  const isErased = (id: number): boolean => erasedIds.has(id);
  editor.clearMetrics(erasedIds);
  if (cmap.length > 0) editor.replaceTable('cmap', encodeCmapTable(subtables, isErased));
  const newPost = erasePostNames(post, isErased);
  if (newPost) editor.replaceTable('post', newPost);
  return editor.getBytes();
}

/** Returns the redacted program and its length entries. The format is that of `data`, whatever the font claims. */
function redactProgramData(
  data: Uint8Array,
  usages: readonly KnownUsage[],
  pdfium: Pdfium,
): { data: Uint8Array; sectionSizes: number[] } {
  if (data[0] === CFF_MAJOR_VERSION) return { data: redactCff(data, usages), sectionSizes: [] };
  if (usages.some(isComposite) || !/^\s*%/.test(toByteString(data.subarray(0, 16)))) {
    const result = redactSfnt(data.slice(), usages, pdfium);
    return { data: result, sectionSizes: [result.length] };
  }
  const font = new Type1Font(data);
  const sections = font.removeGlyphs(listRemovedNames(font, usages));
  return { data: concatenateBytes(sections), sectionSizes: sections.map(({ length }) => length) };
}

/** `usages` are those of all fonts that embed `program`. */
function redactProgram(program: CosStream, usages: readonly KnownUsage[], pdfium: Pdfium): void {
  const sourceData = decodeStream(program);
  if (!sourceData || usages.some((usage) => isComposite(usage) && !usage.cidsByCode)) return;
  try {
    const { data, sectionSizes } = redactProgramData(sourceData, usages, pdfium);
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

/** Returns null for a complete font, which reveals nothing, and if the shown codes are unknown. */
function resolveUsage(usage: FontUsage, pdfium: Pdfium): KnownUsage | null {
  const { font, shownCodes } = usage;
  if (!shownCodes || !isSubsetFont(font)) return null;
  const cidsByCode = isComposite(usage) ? mapCodesToCids(pdfium, font, shownCodes) : null;
  return { ...usage, shownCodes, cidsByCode };
}

export function redactFonts(usages: readonly FontUsage[], pdfium: Pdfium): void {
  for (const [program, group] of groupBy(usages, ({ font }) => findFontProgram(font)?.stream)) {
    const knownUsages = group.flatMap((usage) => resolveUsage(usage, pdfium) ?? []);
    const hasRemovedCodes = group.some(({ removedCodes }) => removedCodes.size > 0);
    if (program && hasRemovedCodes && knownUsages.length === group.length)
      redactProgram(program, knownUsages, pdfium);
    for (const { font, shownCodes, cidsByCode } of knownUsages)
      trimFontTables(font, shownCodes, cidsByCode);
  }
}
