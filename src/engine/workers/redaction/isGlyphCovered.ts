import { getDistance, type Point, type Rect } from '../../../domain/geometry/geometry';
import { multiplyMatrices, transformPoint, type Matrix } from '../../../domain/geometry/matrix';
import { coversGlyph } from '../../../domain/redaction/coverage';
import type { GlyphSpan, TextState } from '../writer/content/TextLine';
import type { FontMetrics } from './probes/FontMetrics';

/** Of a glyph's advance. PDFium rounds widths, so its origins drift along a line. */
const ORIGIN_TOLERANCE_FRACTION = 0.15;
/** Gives an accent, which has no advance, an area. */
const MIN_GLYPH_WIDTH_EM = 0.1;

/** In user space. */
export interface CoveredRegion {
  readonly areas: readonly Rect[];
  /** Of the glyphs whose outlines, as PDFium measures them, lie in `areas`. */
  readonly glyphOrigins: readonly Point[];
}

/** `textToUser` is that of the start of the glyph's line. */
export function isGlyphCovered(
  region: CoveredRegion,
  { offset, advance }: GlyphSpan,
  { isVertical, capHeight }: FontMetrics,
  { fontSize, Tz, Ts }: TextState,
  textToUser: Matrix,
): boolean {
  const [x, y] = isVertical ? [0, offset] : [offset, 0];
  const matrix = multiplyMatrices([(fontSize * Tz) / 100, 0, 0, fontSize, x, y + Ts], textToUser);
  const body = isVertical
    ? { x: -capHeight / 2, y: 0, width: capHeight, height: advance }
    : { x: 0, y: 0, width: advance || MIN_GLYPH_WIDTH_EM, height: capHeight };
  if (coversGlyph(region.areas, body, matrix)) return true;
  const origin = { x: matrix[4], y: matrix[5] };
  const tolerance =
    ORIGIN_TOLERANCE_FRACTION *
    getDistance(origin, transformPoint(matrix, { x: body.width, y: 0 }));
  return region.glyphOrigins.some((point) => getDistance(point, origin) <= tolerance);
}
