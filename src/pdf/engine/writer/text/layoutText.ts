/** Breaks text into lines of shaped glyphs, with font fallback and bidirectional ordering. */
import createBidi from 'bidi-js';
import type { GlyphRun } from 'fontkit/core';
import { getFallbackOrder, type FontSet } from './FontSet';
import type { SubsetFont } from './SubsetFont';

/** Text in one font and at one bidirectional embedding level. */
interface TextSpan {
  readonly font: SubsetFont;
  readonly level: number;
  readonly text: string;
}

interface ShapedSpan extends TextSpan {
  readonly glyphRun: GlyphRun;
  readonly widthEm: number;
}

export interface TextLine {
  /** From left to right. */
  readonly spans: readonly ShapedSpan[];
  readonly fontSizePt: number;
  readonly widthPt: number;
  /** The direction of the line's paragraph. */
  readonly isRightToLeft: boolean;
}

const CJK = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}`;
/** A line may break between a space, a CJK character with its punctuation, and any other word. */
const WORD = new RegExp(
  String.raw` |\p{Ps}*[${CJK}][\p{M}\p{Pe}\p{Pf}\p{Po}ー]*|[^ ${CJK}]+`,
  'gu',
);
const CLUSTER = /.(?:\p{M}|\p{Join_Control})*/gu;
const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/;

const bidi = createBidi();

function shapeSpan(span: TextSpan): ShapedSpan {
  const { face } = span.font;
  const glyphRun = face.layout(span.text, [], null, null, span.level % 2 === 1 ? 'rtl' : 'ltr');
  return { ...span, glyphRun, widthEm: glyphRun.advanceWidth / face.unitsPerEm };
}

/** Shapes adjacent clusters together, which joins Arabic letters. */
function shapeWord(clusters: readonly TextSpan[]): ShapedSpan[] {
  const spans: TextSpan[] = [];
  for (const cluster of clusters) {
    const last = spans.at(-1);
    if (last?.font === cluster.font && last.level === cluster.level) {
      spans[spans.length - 1] = { ...last, text: last.text + cluster.text };
    } else {
      spans.push(cluster);
    }
  }
  return spans.map(shapeSpan);
}

function sumWidthsEm(spans: readonly ShapedSpan[]): number {
  return spans.reduce((sum, span) => sum + span.widthEm, 0);
}

/** Returns the units that a line never splits: words, or the clusters of a word that is too wide. */
async function shapeUnits(
  paragraph: string,
  levels: Uint8Array,
  fonts: FontSet,
  maxWidthEm: number,
): Promise<ShapedSpan[][]> {
  const fallbackOrder = getFallbackOrder(paragraph);
  const units: ShapedSpan[][] = [];
  for (const word of paragraph.matchAll(WORD)) {
    const clusters: TextSpan[] = [];
    for (const { 0: text, index } of word[0].matchAll(CLUSTER)) {
      if (/^\p{Default_Ignorable_Code_Point}/u.test(text)) continue;
      const font = await fonts.findFont(text.codePointAt(0) ?? 0, fallbackOrder);
      const level = levels[word.index + index];
      const mirroredText = level % 2 === 1 ? bidi.getMirroredCharacter(text) : null;
      clusters.push({ font, level, text: mirroredText ?? text });
    }
    const spans = shapeWord(clusters);
    if (sumWidthsEm(spans) <= maxWidthEm) units.push(spans);
    else for (const cluster of clusters) units.push([shapeSpan(cluster)]);
  }
  return units;
}

function fillLines(units: readonly ShapedSpan[][], maxWidthEm: number): ShapedSpan[][] {
  const lines: ShapedSpan[][] = [[]];
  let lineWidthEm = 0;
  for (const unit of units) {
    const widthEm = sumWidthsEm(unit);
    if (unit[0]?.text !== ' ' && lineWidthEm > 0 && lineWidthEm + widthEm > maxWidthEm) {
      lines.push([]);
      lineWidthEm = 0;
    }
    lines[lines.length - 1].push(...unit);
    lineWidthEm += widthEm;
  }
  return lines.map((spans) => spans.slice(0, spans.findLastIndex(({ text }) => text !== ' ') + 1));
}

/** Reorders spans by their levels alone, so each stands for one letter in the library's input. */
function orderVisually(spans: readonly ShapedSpan[], paragraphLevel: number): ShapedSpan[] {
  const indexes = bidi.getReorderedIndices('x'.repeat(spans.length), {
    levels: Uint8Array.from(spans, (span) => span.level),
    paragraphs: [{ start: 0, end: spans.length - 1, level: paragraphLevel }],
  });
  return indexes.map((index) => spans[index]);
}

/** Returns at least one line for each paragraph of `text`. */
export async function layoutText(
  text: string,
  fonts: FontSet,
  { fontSizePt, maxWidthPt = Infinity }: { fontSizePt: number; maxWidthPt?: number },
): Promise<TextLine[]> {
  const maxWidthEm = maxWidthPt / fontSizePt;
  const lines: TextLine[] = [];
  for (const rawParagraph of text.normalize('NFC').split(LINE_BREAK)) {
    const paragraph = rawParagraph.replace(/\p{Cc}/gu, ' ');
    const { levels, paragraphs } = bidi.getEmbeddingLevels(paragraph);
    const level = paragraphs[0]?.level ?? 0;
    const units = await shapeUnits(paragraph, levels, fonts, maxWidthEm);
    for (const spans of fillLines(units, maxWidthEm)) {
      const widthPt = sumWidthsEm(spans) * fontSizePt;
      const isRightToLeft = level === 1;
      lines.push({ spans: orderVisually(spans, level), fontSizePt, widthPt, isRightToLeft });
    }
  }
  return lines;
}
