/** Positions the text of a form field. Text is never clipped: it shrinks until it fits. */
import {
  FIELD_LINE_HEIGHT_EM,
  type FieldTextRequest,
} from '../../../../domain/forms/widgetAppearance';
import type { Size } from '../../../../domain/geometry/geometry';
import type { FontSet } from '../text/FontSet';
import { layoutText, type TextLine } from '../text/layoutText';
import { splitGraphemes } from '../text/segmentText';
import type { PositionedLines } from '../text/textBoxLayout';

const BASELINE_EM = 0.95;
const MAX_SHRINK_FACTOR = 0.93;
const TOLERANCE_PT = 0.001;

interface FittedLines {
  /** Shaped at a font size of 1. */
  readonly lines: readonly TextLine[];
  readonly fontSizePt: number;
}

/** A line grows for marks and stacked consonants, which the widget's bounds would clip. */
function measureLineBox(lines: readonly TextLine[]): { baselineEm: number; heightEm: number } {
  let ascentEm = BASELINE_EM;
  let descentEm = FIELD_LINE_HEIGHT_EM - BASELINE_EM;
  for (const { font, glyphs } of lines.flatMap((line) => line.clusters)) {
    for (const { glyph, offsetEm } of glyphs) {
      ascentEm = Math.max(ascentEm, glyph.path.cbox.maxY / font.face.unitsPerEm + offsetEm.y);
      descentEm = Math.max(descentEm, -glyph.path.cbox.minY / font.face.unitsPerEm - offsetEm.y);
    }
  }
  return { baselineEm: ascentEm, heightEm: ascentEm + descentEm };
}

async function fitParagraphs(
  { text, size, maxFontSizePt }: FieldTextRequest,
  fonts: FontSet,
): Promise<FittedLines> {
  for (let fontSizePt = maxFontSizePt; ;) {
    const options = { fontSizePt: 1, maxWidthPt: size.width / fontSizePt };
    const lines = await layoutText(text.trimEnd(), fonts, options);
    const heightPt = lines.length * measureLineBox(lines).heightEm * fontSizePt;
    if (heightPt <= size.height + TOLERANCE_PT) return { lines, fontSizePt };
    fontSizePt *= Math.min(MAX_SHRINK_FACTOR, Math.cbrt(size.height / heightPt));
  }
}

/** In the `comb` mode, each grapheme becomes a line. */
async function fitUnwrappedLines(
  { text, mode, size, maxFontSizePt, cellCount }: FieldTextRequest,
  fonts: FontSet,
): Promise<FittedLines> {
  const paragraphs = mode === 'comb' ? splitGraphemes(text).join('\n') : text;
  const lines = await layoutText(paragraphs, fonts, { fontSizePt: 1 });
  const widthEm = lines.reduce((maximum, line) => Math.max(maximum, line.widthPt), 0);
  const rowHeightPt = mode === 'list' ? maxFontSizePt * FIELD_LINE_HEIGHT_EM : size.height;
  const fontSizePt = Math.min(
    maxFontSizePt,
    size.width / cellCount / widthEm,
    rowHeightPt / measureLineBox(lines).heightEm,
  );
  return { lines, fontSizePt };
}

/** The font size is `request.size` divided by the result's `sizeEm`. */
export async function positionFieldText(
  request: FieldTextRequest,
  fonts: FontSet,
): Promise<PositionedLines> {
  const { mode, size, alignment, maxFontSizePt } = request;
  const fitLines = mode === 'paragraphs' ? fitParagraphs : fitUnwrappedLines;
  const { lines, fontSizePt } = await fitLines(request, fonts);
  const sizeEm: Size = { width: size.width / fontSizePt, height: size.height / fontSizePt };
  const { baselineEm, heightEm } = measureLineBox(lines);

  const getLeftEm = ({ widthPt: widthEm, isRightToLeft }: TextLine, index: number): number => {
    if (mode !== 'comb') return (sizeEm.width - widthEm) * (alignment || Number(isRightToLeft));
    const cellCount = Math.max(request.cellCount, lines.length);
    const cellIndex = index + Math.floor((cellCount - lines.length) * alignment);
    return ((cellIndex + 0.5) * sizeEm.width) / cellCount - widthEm / 2;
  };
  const getMiddleEm = (index: number): number => {
    if (mode === 'line' || mode === 'comb') return sizeEm.height / 2;
    // The rows of a list keep their height when its text shrinks.
    const listRowHeightEm = (FIELD_LINE_HEIGHT_EM * maxFontSizePt) / fontSizePt;
    return (index + 0.5) * (mode === 'list' ? listRowHeightEm : heightEm);
  };
  return {
    sizeEm,
    lines: lines.map((line, index) => ({
      line,
      origin: {
        x: getLeftEm(line, index),
        y: getMiddleEm(index) - heightEm / 2 + baselineEm,
      },
    })),
  };
}
