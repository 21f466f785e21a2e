/**
 * Readers select a glyph of a simple TrueType font by its code, by its name or by a Unicode value, and
 * differ in which they prefer (ISO 32000-2, 9.6.5.4). The lookup here returns the result of each.
 */
import { groupBy } from '../../../../domain/groupBy';
import type { Pdfium } from '../../pdfium/Pdfium';
import { createDict, type CosDict, type CosValue } from '../../writer/objects/model';
import { visitProbePage } from '../probes/probePage';
import { readPageGlyphs } from '../probes/readPageGlyphs';
import type { CmapSubtable } from './cmapTable';
import { createNameLister } from './fontDicts';
import { getBaseEncoding, MAC_ROMAN_ENCODING, type Encoding } from './glyphNames';

export const SIMPLE_CODES = [...Array(256).keys()];

const SYMBOL_CODE_OFFSETS = [0, 0xf000, 0xf100, 0xf200];
const PLATFORM_IDS = { unicode: 0, macintosh: 1, windows: 3 };
const WINDOWS_UNICODE_ENCODING_IDS = [1, 10];
const MAX_CODE_POINT = 0x10ffff;
const NUMBERED_GLYPH_NAME = /^(?:g|gid|glyph|index|cid)(\d+)$/;
const PROBE_FONT_SIZE = 10;
const PROBE_LINE_HEIGHT = 20;

interface FontTables {
  readonly subtables: readonly CmapSubtable[];
  /** By glyph ID. */
  readonly glyphNames: readonly string[];
  readonly builtInEncoding: Encoding;
}

/** Returns the text of each code in a font with `entries`. PDFium has the Adobe Glyph List. */
function probeTexts(pdfium: Pdfium, entries: Record<string, CosValue>): string[] {
  const font = createDict({
    ...{
      Type: '/Font',
      Subtype: '/Type1',
      BaseFont: '/Helvetica',
      FirstChar: '0',
      LastChar: '255',
    },
    Widths: SIMPLE_CODES.map(() => '1000'),
    ...entries,
  });
  // PDFium skips a text object without a width, which one missing glyph would be.
  const operations = SIMPLE_CODES.map((code) => {
    const digits = code.toString(16).padStart(2, '0');
    return `BT /F ${PROBE_FONT_SIZE} Tf 0 ${PROBE_LINE_HEIGHT * code} Td <${digits}${digits}> Tj ET`;
  }).join('\n');
  const resources = createDict({ Font: createDict({ F: font.toReference() }) });
  const glyphs = visitProbePage(pdfium, { width: 1, height: 1, operations, resources }, (handle) =>
    readPageGlyphs({ pdfium, handle }),
  );
  const texts = SIMPLE_CODES.map(() => '');
  for (const { text, origin } of glyphs)
    if (origin.x < PROBE_FONT_SIZE / 2) texts[Math.round(origin.y / PROBE_LINE_HEIGHT)] += text;
  return texts.map((text) => text || ' ');
}

function listTextTables(pdfium: Pdfium, font: CosDict): string[][] {
  const Encoding = font.get('Encoding');
  const Differences = font.getDict('Encoding')?.get('Differences') ?? null;
  const entryLists: (Record<string, CosValue> | false)[] = [
    { Encoding },
    !!font.getDict('ToUnicode') && { Encoding, ToUnicode: font.getUnresolved('ToUnicode') },
    // Some readers default to this encoding, and others to the standard one.
    !getBaseEncoding(font) && {
      Encoding: createDict({ BaseEncoding: '/WinAnsiEncoding', Differences }),
    },
  ];
  return entryLists.flatMap((entries) => (entries ? [probeTexts(pdfium, entries)] : []));
}

function isUnicodeSubtable({ platformId, encodingId }: CmapSubtable): boolean {
  return platformId === PLATFORM_IDS.windows
    ? WINDOWS_UNICODE_ENCODING_IDS.includes(encodingId)
    : platformId === PLATFORM_IDS.unicode;
}

/** Returns a function that lists every glyph that a reader may show for a code of `font`. */
export function createGlyphLookup(
  pdfium: Pdfium,
  font: CosDict,
  { subtables, glyphNames, builtInEncoding }: FontTables,
): (code: number) => number[] {
  const lookUpKeys = (tables: readonly CmapSubtable[], keys: readonly number[]): number[] =>
    tables.flatMap(({ format, glyphIds }) => {
      if (!glyphIds) throw new RangeError(`a cmap subtable of format ${format} cannot be read`);
      return keys.flatMap((key) => glyphIds.get(key) ?? []);
    });
  const unicodeTables = subtables.filter(isUnicodeSubtable);
  const macintoshTables = subtables.filter(
    ({ platformId }) => platformId === PLATFORM_IDS.macintosh,
  );
  // Extraction decomposes a ligature, and a name can have two Unicode values, as /mu has.
  const keysByText = groupBy(
    [...new Set(unicodeTables.flatMap(({ glyphIds }) => [...(glyphIds?.keys() ?? [])]))].filter(
      (key) => key <= MAX_CODE_POINT,
    ),
    (key) => String.fromCodePoint(key).normalize('NFKC'),
  );
  const idsByName = groupBy([...glyphNames.keys()], (id) => glyphNames[id]);
  const textTables = unicodeTables.length > 0 ? listTextTables(pdfium, font) : [];
  const listNames = createNameLister(font, builtInEncoding);
  const hasEncoding = !!font.get('Encoding');

  const lookUpText = (text: string): number[] =>
    lookUpKeys(
      unicodeTables,
      /^[!-~]$/.test(text) ? [text.charCodeAt(0)] : (keysByText.get(text.normalize('NFKC')) ?? []),
    );
  const lookUpName = (name: string): number[] => [
    ...(idsByName.get(name) ?? []),
    ...lookUpKeys(hasEncoding ? macintoshTables : [], [MAC_ROMAN_ENCODING.indexOf(name)]),
    ...(NUMBERED_GLYPH_NAME.exec(name)?.slice(1).map(Number) ?? []),
  ];
  return (code) => [
    ...lookUpKeys(
      subtables,
      SYMBOL_CODE_OFFSETS.map((offset) => offset + code),
    ),
    ...textTables.flatMap((texts) => lookUpText(texts[code])),
    ...(listNames(code)
      .map(lookUpName)
      .find((ids) => ids.length > 0) ?? []),
  ];
}
