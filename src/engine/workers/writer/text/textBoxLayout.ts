/** The one layout of a text box, as PDF text for an export and as outlines for the screen. */
import type { Glyph } from 'fontkit/core';
import type { Point, Size } from '../../../../domain/geometry/geometry';
import type { TextBox } from '../../../../domain/items/pageItems';
import {
  getLayoutRequest,
  LINE_HEIGHT_EM,
  PADDING_EM,
  resizeTextBox,
  type TextBoxLayout,
  type TextBoxLayoutRequest,
} from '../../../../domain/items/textBox';
import type { ContentStream } from '../content/ContentStream';
import { drawTextLine } from './drawTextLine';
import type { FontSet } from './FontSet';
import { layoutText, type TextLine } from './layoutText';

/** Leaves space below for the stacked consonants of Kannada, Khmer and Burmese. */
const BASELINE_EM = 1;
/** Exceeds the rounding of `maxWidthEm`, so that a fitted box keeps its line breaks. */
const WIDTH_TOLERANCE_EM = 0.02;

export interface PositionedLines {
  readonly sizeEm: Size;
  /** At a font size of 1. */
  readonly lines: readonly { readonly line: TextLine; readonly origin: Point }[];
}

export async function positionLines(
  { text, maxWidthEm }: TextBoxLayoutRequest,
  fonts: FontSet,
): Promise<PositionedLines> {
  const maxWidthPt = maxWidthEm - 2 * PADDING_EM;
  const lines = await layoutText(text, fonts, { fontSizePt: 1, maxWidthPt });
  const textWidthEm = lines.reduce((widthEm, line) => Math.max(widthEm, line.widthPt), 0);
  return {
    sizeEm: {
      width: Math.min(maxWidthEm, textWidthEm + 2 * PADDING_EM + WIDTH_TOLERANCE_EM),
      height: lines.length * LINE_HEIGHT_EM + 2 * PADDING_EM,
    },
    lines: lines.map((line, index) => ({
      line,
      origin: {
        x: PADDING_EM + (line.isRightToLeft ? textWidthEm - line.widthPt : 0),
        y: PADDING_EM + BASELINE_EM + index * LINE_HEIGHT_EM,
      },
    })),
  };
}

/** A box is stored before it is laid out, so its stored rectangle may not enclose its text. */
export async function fitTextBox(box: TextBox, fonts: FontSet): Promise<TextBox> {
  return resizeTextBox(box, (await positionLines(getLayoutRequest(box), fonts)).sizeEm);
}

export function drawPositionedLines(
  content: ContentStream,
  { lines }: PositionedLines,
  fontSizePt: number,
  color: string,
): void {
  for (const { line, origin } of lines) {
    const originPt = { x: origin.x * fontSizePt, y: origin.y * fontSizePt };
    drawTextLine(content, { ...line, fontSizePt }, originPt, color);
  }
}

export async function layoutTextBox(
  request: TextBoxLayoutRequest,
  fonts: FontSet,
): Promise<TextBoxLayout> {
  return convertToOutlines(await positionLines(request, fonts));
}

export function convertToOutlines({ sizeEm, lines }: PositionedLines): TextBoxLayout {
  const outlines: TextBoxLayout['outlines'][number][] = [];
  const glyphs: TextBoxLayout['glyphs'][number][] = [];
  const outlineIndexes = new Map<Glyph, number>();
  for (const { line, origin } of lines) {
    let xEm = origin.x;
    for (const cluster of line.clusters) {
      const { unitsPerEm } = cluster.font.face;
      for (const { glyph, offsetEm } of cluster.glyphs) {
        const outlineIndex =
          outlineIndexes.get(glyph) ??
          outlines.push({ pathData: glyph.path.toSVG(), unitsPerEm }) - 1;
        outlineIndexes.set(glyph, outlineIndex);
        glyphs.push([outlineIndex, xEm + offsetEm.x, origin.y - offsetEm.y]);
      }
      xEm += cluster.widthEm;
    }
  }
  return { sizeEm, outlines, glyphs };
}
