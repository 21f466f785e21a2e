/** Maps the codes of a composite font to CIDs, through its embedded or predefined CMap. */
import type { Pdfium } from '../../pdfium/Pdfium';
import { getCodeSpace, iterateCodes } from '../../writer/content/codeSpace';
import { toByteString } from '../../writer/objects/byteStrings';
import { CosDict, createDict, type CosValue } from '../../writer/objects/model';
import { measureAdvances } from '../probes/FontMetrics';
import { UnsupportedContentError } from '../probes/UnsupportedContentError';
import { encodeUnsigned } from './cffSyntax';
import { decodeEntry, findCidFont } from './fontDicts';

export const CID_SECTION = /\d*\s*begincid(?:char|range)([^]*?)endcid(?:char|range)/g;

const CID_ENTRY = /<(\w+)>\s*(?:<(\w+)>)?\s*(\d+)/g;
const CODE_SIZES_BYTES = [1, 2, 3, 4];
/** No predefined character collection has more, and PDFium stores vertical metrics in 16 bits. */
const MAX_CID_COUNT = 2 ** 15;
const GLYPH_UNITS_PER_EM = 1000;

export interface CidEntry {
  readonly cid: number;
  /** The length of the code in the entry of an embedded CMap. Null if the code has no such entry. */
  readonly digitCount: number | null;
}

/** Returns a function that finds the last entry of `cmap` for a code. */
function createEntryFinder(cmap: string): (code: number) => CidEntry | null {
  const ranges = [...cmap.matchAll(CID_SECTION)]
    .flatMap(([, section]) => [...section.matchAll(CID_ENTRY)])
    .map(([, first, last = first, cid]) => ({
      firstCode: parseInt(first, 16),
      lastCode: parseInt(last, 16),
      cid: Number(cid),
      digitCount: first.length,
    }))
    .reverse();
  return (code) => {
    const range = ranges.find(({ firstCode, lastCode }) => code >= firstCode && code <= lastCode);
    return range ? { cid: range.cid + code - range.firstCode, digitCount: range.digitCount } : null;
  };
}

/** Returns the shortest byte string with the value `code` that is one whole code of `font`. */
function encodeCode(font: CosDict, code: number): string {
  const candidates = CODE_SIZES_BYTES.filter((sizeBytes) => code < 256 ** sizeBytes).map(
    (sizeBytes) => String.fromCharCode(...encodeUnsigned(code, sizeBytes)),
  );
  const isWhole = (bytes: string): boolean =>
    iterateCodes(getCodeSpace(font), `${bytes}\0`).next().value === bytes;
  return candidates.find(isWhole) ?? candidates[0];
}

/** PDFium has the predefined CMaps. It measures a font in which each CID is its own advance. */
function probeCids(
  pdfium: Pdfium,
  font: CosDict,
  cmapName: CosValue,
  codes: readonly number[],
): number[] {
  const cids = Array.from({ length: MAX_CID_COUNT }, (_, cid) => String(cid));
  const isVertical = /[/-]V$/.test(String(cmapName));
  const cidFont = createDict({
    ...Object.fromEntries(findCidFont(font)?.entries ?? []),
    ...{ DW: '0', DW2: ['0', '0'] },
    W: isVertical ? null : ['0', cids],
    W2: isVertical ? ['0', cids.flatMap((cid) => [cid, '0', '0'])] : null,
  });
  const probeFont = new CosDict(new Map(font.entries));
  probeFont.set('Encoding', cmapName);
  probeFont.set('DescendantFonts', [cidFont.toReference()]);
  try {
    return measureAdvances(
      pdfium,
      probeFont,
      codes.map((code) => encodeCode(font, code)),
    ).map((advance) => Math.round(advance * GLYPH_UNITS_PER_EM));
  } catch (error) {
    if (error instanceof UnsupportedContentError) return [];
    throw error;
  }
}

/** Returns null if the CID of one of `codes` is unknown. */
export function mapCodesToCids(
  pdfium: Pdfium,
  font: CosDict,
  codes: ReadonlySet<number>,
): Map<number, CidEntry> | null {
  const cmap = toByteString(decodeEntry(font, 'Encoding') ?? new Uint8Array());
  const findEntry = createEntryFinder(cmap);
  const entriesByCode = new Map<number, CidEntry>();
  const inheritedCodes: number[] = [];
  for (const code of codes) {
    const entry = findEntry(code);
    if (entry) entriesByCode.set(code, entry);
    else inheritedCodes.push(code);
  }
  if (inheritedCodes.length === 0) return entriesByCode;
  const stream = font.getDict('Encoding');
  const name = stream
    ? (stream.get('UseCMap') ?? /(\/\S+)\s+usecmap/.exec(cmap)?.[1])
    : font.get('Encoding');
  if (typeof name !== 'string') return null;
  const isIdentity = name.startsWith('/Identity-');
  const cids = isIdentity ? inheritedCodes : probeCids(pdfium, font, name, inheritedCodes);
  // PDFium gives 0 for a code that its version of a CMap lacks, and the code for an unknown CMap.
  const isUnknown = cids.includes(0) || cids.every((cid, index) => cid === inheritedCodes[index]);
  if (!isIdentity && isUnknown) return null;
  inheritedCodes.forEach((code, index) =>
    entriesByCode.set(code, { cid: cids[index], digitCount: null }),
  );
  return entriesByCode;
}
