import type { Point } from '../../../../domain/geometry';
import type { ContentStream } from '../drawing/ContentStream';
import { formatFillColor, formatOperation, roundNumber } from '../drawing/operators';
import type { TextLine } from './layoutText';

function formatAdjustment(thousandthsOfEm: number): string {
  return thousandthsOfEm === 0 ? '' : `${roundNumber(thousandthsOfEm)} `;
}

/** Draws extractable text. `origin` is the left end of the baseline, in a space whose y is down. */
export function drawTextLine(
  content: ContentStream,
  { spans, fontSizePt }: TextLine,
  origin: Point,
  color: string,
): void {
  content.writeText(`BT\n${formatFillColor(color)}`);
  content.writeText(formatOperation('Tm', 1, 0, 0, -1, origin.x, origin.y));
  let currentState = '';
  for (const { font, glyphRun } of spans) {
    const fontName = content.addResource('Font', font.dict);
    glyphRun.glyphs.forEach((glyph, index) => {
      const { xAdvance, xOffset, yOffset } = glyphRun.positions[index];
      const risePt = (yOffset * fontSizePt) / font.face.unitsPerEm;
      const state = `${fontName} ${formatOperation('Tf', fontSizePt)}${formatOperation('Ts', risePt)}`;
      if (state !== currentState) content.writeText(`${currentState && '] TJ\n'}${state}[`);
      currentState = state;
      content.writeText(formatAdjustment(-xOffset * font.unitScale) + font.encodeGlyph(glyph));
      content.writeText(
        formatAdjustment((glyph.advanceWidth + xOffset - xAdvance) * font.unitScale),
      );
    });
  }
  content.writeText(`${currentState && '] TJ\n'}ET\n`);
}
