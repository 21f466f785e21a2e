/** Breaks text into lines of shaped glyphs, with font fallback and bidirectional ordering. */
import createBidi from 'bidi-js';
import { getFallbackOrder, type FontSet } from './FontSet';
import { splitAtBreakOpportunities, splitGraphemes } from './segmentText';
import { loadShaper, type Cluster, type TextRun } from './shapeText';

export interface TextLine {
  /** From left to right. */
  readonly clusters: readonly Cluster[];
  readonly fonts: FontSet;
  readonly fontSizePt: number;
  readonly widthPt: number;
  /** The direction of the line's paragraph. */
  readonly isRightToLeft: boolean;
}

const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/;
/** Shares the Latin font, but has its own shaping rules. */
const DEVANAGARI = /\p{sc=Devanagari}/u;

const bidi = createBidi();

function joinGraphemes(graphemes: readonly TextRun[]): TextRun[] {
  const runs: TextRun[] = [];
  for (const [index, grapheme] of graphemes.entries()) {
    const previous = graphemes[index - 1];
    const continuesRun =
      index > 0 &&
      previous.font === grapheme.font &&
      previous.level === grapheme.level &&
      DEVANAGARI.test(previous.text) === DEVANAGARI.test(grapheme.text);
    runs.push(continuesRun ? { ...grapheme, text: runs.pop()?.text + grapheme.text } : grapheme);
  }
  return runs;
}

function sumWidthsEm(clusters: readonly Cluster[]): number {
  return clusters.reduce((sum, cluster) => sum + cluster.widthEm, 0);
}

function trimTrailingSpaces(clusters: readonly Cluster[]): Cluster[] {
  return clusters.slice(0, clusters.findLastIndex(({ text }) => text.trim()) + 1);
}

/** Returns the units that a line never splits: words, or the clusters of a word that is too wide. */
async function shapeUnits(
  paragraph: string,
  levels: Uint8Array,
  fonts: FontSet,
  maxWidthEm: number,
): Promise<Cluster[][]> {
  const shaper = await loadShaper();
  const fallbackOrder = getFallbackOrder(paragraph);
  const units: Cluster[][] = [];
  let textIndex = 0;
  for (const word of splitAtBreakOpportunities(paragraph)) {
    const graphemes: TextRun[] = [];
    for (const text of splitGraphemes(word)) {
      const font = await fonts.findFont(text, fallbackOrder);
      graphemes.push({ font, level: levels[textIndex], text });
      textIndex += text.length;
    }
    const clusters = joinGraphemes(graphemes).flatMap((run) => shaper.shapeRun(run));
    if (sumWidthsEm(trimTrailingSpaces(clusters)) <= maxWidthEm) units.push(clusters);
    else for (const cluster of clusters) units.push([cluster]);
  }
  return units;
}

function fillLines(units: readonly Cluster[][], maxWidthEm: number): Cluster[][] {
  const lines: Cluster[][] = [[]];
  let lineWidthEm = 0;
  for (const unit of units) {
    const visibleWidthEm = sumWidthsEm(trimTrailingSpaces(unit));
    if (visibleWidthEm > 0 && lineWidthEm > 0 && lineWidthEm + visibleWidthEm > maxWidthEm) {
      lines.push([]);
      lineWidthEm = 0;
    }
    lines[lines.length - 1].push(...unit);
    lineWidthEm += sumWidthsEm(unit);
  }
  return lines.map(trimTrailingSpaces);
}

/** Reorders clusters by their levels alone, so each stands for one letter in the library's input. */
function orderVisually(clusters: readonly Cluster[], paragraphLevel: number): Cluster[] {
  const indexes = bidi.getReorderedIndices('x'.repeat(clusters.length), {
    levels: Uint8Array.from(clusters, (cluster) => cluster.level),
    paragraphs: [{ start: 0, end: clusters.length - 1, level: paragraphLevel }],
  });
  return indexes.map((index) => clusters[index]);
}

/** Returns at least one line for each paragraph of `text`. */
export async function layoutText(
  text: string,
  fonts: FontSet,
  { fontSizePt, maxWidthPt = Infinity }: { fontSizePt: number; maxWidthPt?: number },
): Promise<TextLine[]> {
  const maxWidthEm = maxWidthPt / fontSizePt;
  const lines: TextLine[] = [];
  for (const rawParagraph of text.split(LINE_BREAK)) {
    const paragraph = rawParagraph.replace(/\p{Cc}/gu, ' ');
    const { levels, paragraphs } = bidi.getEmbeddingLevels(paragraph);
    const level = paragraphs[0]?.level ?? 0;
    const units = await shapeUnits(paragraph, levels, fonts, maxWidthEm);
    for (const clusters of fillLines(units, maxWidthEm)) {
      const widthPt = sumWidthsEm(clusters) * fontSizePt;
      const isRightToLeft = level === 1;
      lines.push({
        clusters: orderVisually(clusters, level),
        fonts,
        fontSizePt,
        widthPt,
        isRightToLeft,
      });
    }
  }
  return lines;
}
