import { getDistance, type Point, type Rect } from '../../../domain/geometry/geometry';
import {
  IDENTITY_MATRIX,
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from '../../../domain/geometry/matrix';
import { coversGlyph } from '../../../domain/redaction/coverage';
import { toNumberArray } from '../writer/content/operators';
import { CosString, resolveNumber, type CosValue } from '../writer/objects/model';
import { formatShowOperation, type TextState } from '../writer/space/TextSlicer';
import type { FontMetrics } from './FontMetrics';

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

/**
 * Rewrites text without its covered glyphs. It writes a position only before a kept glyph, since
 * the positions of removed glyphs would reveal their widths, and so their letters.
 */
export class GlyphFilter {
  removedGlyphCount = 0;
  private lineMatrix = IDENTITY_MATRIX;
  /** From the start of the line, in text space. */
  private offset = 0;
  /** The output's position on this line. Null until it has the line's matrix. */
  private writtenOffset: number | null = null;

  constructor(private readonly region: CoveredRegion) {}

  setLineMatrix(matrix: Matrix): void {
    this.lineMatrix = matrix;
    this.offset = 0;
    this.writtenOffset = null;
  }

  moveLine(x: number, y: number): void {
    this.setLineMatrix(multiplyMatrices([1, 0, 0, 1, x, y], this.lineMatrix));
  }

  /** `elements` are those of a `TJ` array. Returns "" if no glyph remains. */
  filterText(elements: readonly CosValue[], state: TextState, font: FontMetrics): string {
    const scale = font.isVertical ? 1 : state.Tz / 100;
    const kerningUnit = (-state.fontSize * scale) / 1000;
    const textToUser = multiplyMatrices(this.lineMatrix, state.matrix);
    const isPositioned = this.writtenOffset !== null;
    const keptElements: CosValue[] = [];
    for (const element of elements) {
      if (!(element instanceof CosString)) {
        this.offset += (resolveNumber(element) ?? 0) * kerningUnit;
        continue;
      }
      for (const code of font.iterateCodes(element.value)) {
        const advance = font.getAdvance(code);
        const isCovered = this.isGlyphCovered(advance, font, state, textToUser);
        const kerning = (this.offset - (this.writtenOffset ?? 0)) / kerningUnit;
        this.offset +=
          (advance * state.fontSize + state.Tc + (code === ' ' ? state.Tw : 0)) * scale;
        if (isCovered) {
          this.removedGlyphCount++;
          font.removedCodes.add(code);
          continue;
        }
        if (kerning !== 0 && Number.isFinite(kerning))
          keptElements.push(...toNumberArray([kerning]));
        const previous = keptElements.at(-1) instanceof CosString ? keptElements.pop() : null;
        keptElements.push(
          new CosString((previous instanceof CosString ? previous.value : '') + code),
        );
        this.writtenOffset = this.offset;
      }
    }
    if (keptElements.length === 0) return '';
    const position = isPositioned ? '' : `${toNumberArray(this.lineMatrix, 6).join(' ')} Tm `;
    return position + formatShowOperation(keptElements);
  }

  private isGlyphCovered(
    advance: number,
    { isVertical, capHeight }: FontMetrics,
    { fontSize, Tz, Ts }: TextState,
    textToUser: Matrix,
  ): boolean {
    const [x, y] = isVertical ? [0, this.offset] : [this.offset, 0];
    const matrix = multiplyMatrices([(fontSize * Tz) / 100, 0, 0, fontSize, x, y + Ts], textToUser);
    const body = isVertical
      ? { x: -capHeight / 2, y: 0, width: capHeight, height: advance }
      : { x: 0, y: 0, width: advance || MIN_GLYPH_WIDTH_EM, height: capHeight };
    if (coversGlyph(this.region.areas, body, matrix)) return true;
    const origin = { x: matrix[4], y: matrix[5] };
    const tolerance =
      ORIGIN_TOLERANCE_FRACTION *
      getDistance(origin, transformPoint(matrix, { x: body.width, y: 0 }));
    return this.region.glyphOrigins.some((point) => getDistance(point, origin) <= tolerance);
  }
}
