/** pdf.js locates whole runs only. PDFium locates each glyph, also one that it cannot decode. */
import RBush, { type BBox } from 'rbush';
import {
  UNIT_SQUARE,
  containsPoint,
  getRectCenter,
  type Point,
} from '../../../domain/geometry/geometry';
import { invertMatrix, transformPoint, transformRect } from '../../../domain/geometry/matrix';
import type { OrientedRect } from '../../../domain/geometry/pageGeometry';
import { getGlyphRect } from '../../../domain/text/textGeometry';
import {
  createTextLayout,
  type PositionedText,
  type TextLayout,
} from '../../../domain/text/textLayout';
import type { TextRun } from './PdfjsFile';

const UNDECODED = '\ufffd';
const CJK_LETTER = /[\u3041-\u9fff\uac00-\ud7af]/;
const LINE_BREAK: PositionedText = { text: '\n', rect: null };

interface Glyph extends BBox {
  readonly offset: number;
  readonly text: string;
  readonly rect: OrientedRect;
  readonly center: Point;
}

function listGlyphs(layout: TextLayout): Glyph[] {
  return layout.text.split('').flatMap((text, offset) => {
    const rect = getGlyphRect(layout, offset);
    if (rect === null || text === ' ') return [];
    const center = getRectCenter(rect);
    const { x, y } = center;
    return { offset, text, rect, center, minX: x, maxX: x, minY: y, maxY: y };
  });
}

/** Returns the glyphs within the area of `run`, in reading order. */
function findRunGlyphs(glyphIndex: RBush<Glyph>, { matrix, rotation }: TextRun): Glyph[] {
  const { x, y, width, height } = transformRect(matrix, UNIT_SQUARE);
  const pageToRun = invertMatrix(matrix);
  return glyphIndex
    .search({ minX: x, minY: y, maxX: x + width, maxY: y + height })
    .map((glyph) => ({ glyph, position: transformPoint(pageToRun, glyph.center) }))
    .filter(
      ({ glyph, position }) =>
        glyph.rect.rotation === rotation && containsPoint(UNIT_SQUARE, position),
    )
    .sort((first, second) => first.position.x - second.position.x)
    .map(({ glyph }) => glyph);
}

/** Returns `characterCount` rectangles. Surplus characters are ligatures, most likely undecoded. */
function distributeGlyphs(glyphs: readonly Glyph[], characterCount: number): OrientedRect[] {
  const surplusCount = characterCount - glyphs.length;
  const undecodedGlyphs = glyphs.filter(({ text }) => text === UNDECODED);
  const hasEnoughUndecodedGlyphs = undecodedGlyphs.length >= Math.max(1, -surplusCount);
  const ligatureCandidates = new Set(hasEnoughUndecodedGlyphs ? undecodedGlyphs : glyphs);
  const rects: OrientedRect[] = [];
  let endCount = 0;
  for (const glyph of glyphs) {
    endCount += 1 + (ligatureCandidates.has(glyph) ? surplusCount / ligatureCandidates.size : 0);
    while (rects.length < Math.round(endCount)) rects.push(glyph.rect);
  }
  return rects;
}

function divideRun({ matrix, rotation }: TextRun, characterCount: number): OrientedRect[] {
  const width = 1 / characterCount;
  return Array.from({ length: characterCount }, (_, index) => ({
    ...transformRect(matrix, { ...UNIT_SQUARE, x: index * width, width }),
    rotation,
  }));
}

function layoutRun(run: TextRun, glyphs: readonly Glyph[]): PositionedText[] {
  const characters = Array.from(run.text.replace(/\p{Cc}/gu, UNDECODED));
  const letterCount = characters.filter((text) => text !== ' ').length;
  // PDFium does not recognise the space of a font that it cannot decode.
  const hasSpaceGlyphs = 2 * glyphs.length > letterCount + characters.length;
  const rectCount = hasSpaceGlyphs ? characters.length : letterCount;
  const rects = glyphs.length > 0 ? distributeGlyphs(glyphs, rectCount) : divideRun(run, rectCount);
  let rectIndex = 0;
  const positioned = characters.map((text) => ({
    text,
    rect: text === ' ' && !hasSpaceGlyphs ? null : rects[rectIndex++],
  }));
  return run.endsLine ? [...positioned, LINE_BREAK] : positioned;
}

/** pdf.js omits CJK text whose font needs a predefined CMap, which only PDFium has built in. */
function listOmittedText(
  layout: TextLayout,
  matchedOffsets: ReadonlySet<number>,
): PositionedText[] {
  const units = layout.text
    .split('')
    .map((text, offset) => (matchedOffsets.has(offset) ? UNDECODED : text));
  return Array.from(units.join('').matchAll(/[^\ufffd]+/g))
    .filter(([passage]) => CJK_LETTER.test(passage))
    .flatMap(({ 0: passage, index }) => [
      LINE_BREAK,
      ...passage
        .split('')
        .map((text, offset) => ({ text, rect: getGlyphRect(layout, index + offset) })),
    ]);
}

/** Completes the last word, which exceeds the area if the extractors disagree on a glyph's width. */
function extendRunGlyphs(run: TextRun, glyphs: Glyph[], unmatchedGlyphs: Map<number, Glyph>): void {
  const letterCount = run.text.replaceAll(' ', '').length;
  while (glyphs.length > 0 && glyphs.length < letterCount) {
    const nextGlyph = unmatchedGlyphs.get(glyphs[glyphs.length - 1].offset + 1);
    if (!nextGlyph || CJK_LETTER.test(nextGlyph.text)) return;
    unmatchedGlyphs.delete(nextGlyph.offset);
    glyphs.push(nextGlyph);
  }
}

/** Returns the layout of `runs`, with the glyph boxes of `pdfiumLayout` where it has them. */
export function layoutRuns(runs: readonly TextRun[], pdfiumLayout: TextLayout): TextLayout {
  const glyphs = listGlyphs(pdfiumLayout);
  const glyphIndex = new RBush<Glyph>().load(glyphs);
  const glyphsByRun = runs.map((run) => (run.text.trim() ? findRunGlyphs(glyphIndex, run) : []));
  const matchedOffsets = new Set(glyphsByRun.flat().map(({ offset }) => offset));
  const unmatchedGlyphs = new Map(glyphs.map((glyph) => [glyph.offset, glyph]));
  for (const offset of matchedOffsets) unmatchedGlyphs.delete(offset);
  runs.forEach((run, index) => extendRunGlyphs(run, glyphsByRun[index], unmatchedGlyphs));
  const decoded = runs.flatMap((run, index) => layoutRun(run, glyphsByRun[index]));
  return createTextLayout([...decoded, ...listOmittedText(pdfiumLayout, matchedOffsets)]);
}
