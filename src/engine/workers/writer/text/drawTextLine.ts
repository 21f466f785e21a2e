import type { Point } from '../../../../domain/geometry/geometry';
import type { ContentStream } from '../content/ContentStream';
import { formatFillColor, formatOperation, roundNumber } from '../content/operators';
import type { EncodedText } from './ClusterFonts';
import type { TextLine } from './layoutText';
import type { Cluster } from './shapeText';

/** A simple cluster is one left-to-right glyph, which a subset of its own font can draw. */
function isSimpleCluster({ font, level, text, glyphs }: Cluster): boolean {
  const [{ glyph, offsetEm }] = glyphs;
  const isAtOrigin = offsetEm.x === 0 && offsetEm.y === 0;
  return glyphs.length === 1 && isAtOrigin && level === 0 && font.canEncodeGlyph(glyph, text);
}

function encodeSimpleCluster({ font, text, glyphs: [{ glyph }], widthEm }: Cluster): EncodedText {
  const kerning = roundNumber(glyph.advanceWidth * font.unitScale - 1000 * widthEm);
  return { fontDict: font.dict, operand: `${font.encodeGlyph(glyph, text)}${kerning || ''}` };
}

/** Draws extractable text. `origin` is the left end of the baseline, in a space whose y is down. */
export function drawTextLine(
  content: ContentStream,
  { clusters, fonts, fontSizePt }: TextLine,
  origin: Point,
  color: string,
): void {
  // Readers rasterise the two types of font differently, so a line does not mix them.
  const isSimpleLine = clusters.every(isSimpleCluster);
  content.writeText(`BT\n${formatFillColor(color)}`);
  content.writeText(formatOperation('Tm', 1, 0, 0, -1, origin.x, origin.y));
  let currentFontName = '';
  for (const cluster of clusters) {
    const { fontDict, operand } = isSimpleLine
      ? encodeSimpleCluster(cluster)
      : fonts.clusterFonts.encodeCluster(cluster);
    const fontName = content.addResource('Font', fontDict);
    if (fontName !== currentFontName) {
      const fontOperation = `${fontName} ${formatOperation('Tf', fontSizePt)}`;
      content.writeText(`${currentFontName && '] TJ\n'}${fontOperation}[`);
    }
    currentFontName = fontName;
    content.writeText(operand);
  }
  content.writeText(`${currentFontName && '] TJ\n'}ET\n`);
}
