import { toHex } from '@exodus/bytes/hex.js';
import { sumValues } from '../../../domain/sumValues';
import type { Pdfium } from '../pdfium/Pdfium';
import { getScratchMatrix } from '../reader/TextPage';
import { readContent } from '../writer/content/readContent';
import { toBytes, toByteString } from '../writer/objects/byteStrings';
import { CosStream, createDict, type CosDict } from '../writer/objects/model';
import { readBox, readNumbers } from '../writer/objects/pageFrame';
import { readGlyphAdvances, type GlyphAdvances } from '../writer/space/glyphAdvances';
import { visitProbePage } from './probePage';
import { UnsupportedContentError } from './UnsupportedContentError';

const CAP_HEIGHT_EM = 0.7;
const BYTE_VALUE_COUNT = 256;
const PROBE_FONT_SIZE = 1000;

/** The first bytes of the codes of one length. */
type CodeRange = readonly [minByte: number, maxByte: number, lengthBytes: number];

/** By the name of a predefined CMap. A code in no range has one byte. */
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

function readEncoding(font: CosDict): { codeRanges: readonly CodeRange[]; isVertical: boolean } {
  if (font.get('Subtype') !== '/Type0') return { codeRanges: [], isVertical: false };
  const encoding = font.get('Encoding');
  const cmap = encoding instanceof CosStream ? toByteString(readContent([encoding]).data) : '';
  const name =
    typeof encoding === 'string' ? encoding : (/(\/\S+)\s+usecmap/.exec(cmap)?.[1] ?? '');
  const embeddedRanges = readEmbeddedRanges(cmap);
  const codeRanges =
    embeddedRanges.length > 0
      ? embeddedRanges
      : PREDEFINED_CODE_RANGES.find(([pattern]) => pattern.test(name))?.[1];
  if (!codeRanges) throw new UnsupportedContentError(`CMap "${name}" has no known code ranges`);
  return { codeRanges, isVertical: /[/-]V$/.test(name) || /\/WMode\s+1/.test(cmap) };
}

/** A Type 3 font has no em square: its glyph space has any scale, and may be upside down. */
function readCapHeight(font: CosDict): number {
  if (font.get('Subtype') !== '/Type3') return CAP_HEIGHT_EM;
  const [scaleX = 0, , , scaleY = 0] = readNumbers(font, 'FontMatrix');
  const widths = readNumbers(font, 'Widths').filter((width) => width > 0);
  const meanWidth = sumValues(widths) / Math.max(widths.length, 1);
  const box = readBox(font, 'FontBBox');
  const direction = Math.sign(scaleY) * (box && box.y + box.height / 2 < 0 ? -1 : 1);
  // An average glyph is half an em wide.
  return direction * CAP_HEIGHT_EM * 2 * meanWidth * Math.abs(scaleX);
}

/** Splits strings into a font's codes, and measures them in text space at font size 1. */
export class FontMetrics {
  readonly isVertical: boolean;
  /** Negative if glyphs extend down from the baseline. */
  readonly capHeight: number;
  /** The codes of which at least one glyph has been removed. */
  readonly removedCodes = new Set<string>();
  private readonly codeRanges: readonly CodeRange[];
  private readonly listedAdvances: GlyphAdvances | null;
  private readonly advancesByCode = new Map<string, number>();

  constructor(
    private readonly font: CosDict,
    private readonly pdfium: Pdfium,
  ) {
    ({ codeRanges: this.codeRanges, isVertical: this.isVertical } = readEncoding(font));
    this.capHeight = readCapHeight(font);
    this.listedAdvances = readGlyphAdvances(font);
  }

  /** Each code is a byte string. */
  *iterateCodes(bytes: string): Generator<string> {
    for (let offset = 0; offset < bytes.length;) {
      const firstByte = bytes.charCodeAt(offset);
      const range = this.codeRanges.find(([min, max]) => firstByte >= min && firstByte <= max);
      yield bytes.slice(offset, (offset += Math.ceil(range?.[2] ?? 1)));
    }
  }

  getAdvance(code: string): number {
    const { advancesByCode, listedAdvances } = this;
    if (!advancesByCode.has(code)) {
      const value = parseInt(toHex(toBytes(code)), 16);
      if (listedAdvances) advancesByCode.set(code, listedAdvances.getAdvance(value));
      else this.measureAdvances(code.slice(0, -1));
    }
    return advancesByCode.get(code) ?? 0;
  }

  /** For widths that depend on a font program or a CMap. Shows each code twice, and subtracts. */
  private measureAdvances(prefix: string): void {
    const { pdfium } = this;
    const { api } = pdfium;
    const codes = Array.from(
      { length: BYTE_VALUE_COUNT },
      (_, byte) => prefix + String.fromCharCode(byte),
    );
    const operations = codes
      .map((code) => `BT /F ${PROBE_FONT_SIZE} Tf ${`<${toHex(toBytes(code))}> Tj `.repeat(2)}ET`)
      .join('\n');
    const font = createDict(Object.fromEntries(this.font.entries)).toReference();
    const resources = createDict({ Font: createDict({ F: font }) });
    visitProbePage(pdfium, { width: 1, height: 1, operations, resources }, (page) => {
      const objectCount = api.FPDFPage_CountObjects(page);
      if (objectCount !== 2 * codes.length) {
        throw new UnsupportedContentError(`objectCount ${objectCount} is not ${2 * codes.length}`);
      }
      codes.forEach((code, index) => {
        api.FPDFPageObj_GetMatrix(api.FPDFPage_GetObject(page, 2 * index + 1), pdfium.scratch);
        const offset = getScratchMatrix(pdfium)[this.isVertical ? 5 : 4];
        this.advancesByCode.set(code, offset / PROBE_FONT_SIZE);
      });
    });
  }
}
