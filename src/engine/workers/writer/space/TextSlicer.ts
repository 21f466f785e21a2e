import type { Point } from '../../../../domain/geometry/geometry';
import {
  IDENTITY_MATRIX,
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from '../../../../domain/geometry/matrix';
import { toNumberArray } from '../content/operators';
import { CosString, resolveNumber, type CosDict, type CosValue } from '../objects/model';
import { Serialiser } from '../objects/Serialiser';
import { toByteString } from '../objects/byteStrings';
import { readGlyphAdvances, type GlyphAdvances } from './glyphAdvances';
import type { SliceWriter } from './SliceWriter';
import type { UserSpaceGaps } from './UserSpaceGaps';

/** The height above the baseline that decides a glyph's slice, per font size. */
const GLYPH_CENTER_EM = 0.3;
const MAX_LINE_LENGTH_UNITS = 14_400;
const SPACE_CODE = 32;

/** The parts of the graphics state that position glyphs. Operator names are the keys of numbers. */
export interface TextState {
  readonly matrix: Matrix;
  readonly font: CosDict | null;
  readonly fontSize: number;
  readonly Tc: number;
  readonly Tw: number;
  readonly Tz: number;
  readonly TL: number;
  readonly Ts: number;
}

export function formatShowOperation(elements: readonly CosValue[]): string {
  const serialiser = new Serialiser(() => ' null');
  serialiser.writeValue([...elements]);
  return `${toByteString(serialiser.takeBytes())} TJ`;
}

function isVerticalFont(font: CosDict | null): boolean {
  const encoding = font?.get('Encoding');
  return typeof encoding === 'string' && /[/-]V$/.test(encoding);
}

/** Writes each glyph once, whole, in the slice that holds its centre. */
export class TextSlicer {
  private lineMatrix = IDENTITY_MATRIX;
  /** Null after text whose advance was not computed. */
  private textMatrix: Matrix | null = IDENTITY_MATRIX;
  /** The slice whose run is at the current text position. */
  private positionedSliceIndex: number | null = null;

  constructor(
    private readonly gaps: UserSpaceGaps,
    private readonly writer: SliceWriter,
  ) {}

  setLineMatrix(matrix: Matrix): void {
    this.lineMatrix = this.textMatrix = matrix;
    this.positionedSliceIndex = null;
  }

  moveLine(x: number, y: number): void {
    this.setLineMatrix(multiplyMatrices([1, 0, 0, 1, x, y], this.lineMatrix));
  }

  /** `elements` are those of a `TJ` array. Returns the slice of the last glyph. */
  showText(elements: readonly CosValue[], state: TextState): number | null {
    const { textMatrix } = this;
    if (!textMatrix) {
      this.writeElements(this.positionedSliceIndex ?? 0, elements, this.lineMatrix);
      return this.positionedSliceIndex;
    }
    const sliceIndex = this.findGlyphSlice(textMatrix, 0, state);
    const isCrossing = [1, -1].some((sign) => {
      const [a, b, c, d] = multiplyMatrices(textMatrix, state.matrix);
      const scale = isVerticalFont(state.font) ? Math.hypot(c, d) : Math.hypot(a, b);
      const advance = (sign * MAX_LINE_LENGTH_UNITS) / scale;
      return this.findGlyphSlice(textMatrix, advance, state) !== sliceIndex;
    });
    const advances = isCrossing && state.font ? readGlyphAdvances(state.font) : null;
    if (advances) {
      this.textMatrix = this.showGlyphs(elements, textMatrix, advances, state);
    } else {
      this.writeElements(sliceIndex, elements, textMatrix);
      this.textMatrix = null;
    }
    return this.positionedSliceIndex;
  }

  private findGlyphSlice(textMatrix: Matrix, advance: number, state: TextState): number {
    const center: Point = isVerticalFont(state.font)
      ? { x: 0, y: advance }
      : { x: advance, y: state.Ts + GLYPH_CENTER_EM * state.fontSize };
    return this.gaps.findSliceIndex(
      transformPoint(state.matrix, transformPoint(textMatrix, center)),
    );
  }

  private writeElements(sliceIndex: number, elements: readonly CosValue[], start: Matrix): void {
    const position =
      sliceIndex === this.positionedSliceIndex ? '' : `${toNumberArray(start, 6).join(' ')} Tm `;
    this.writer.paint(sliceIndex, position + formatShowOperation(elements), true);
    this.positionedSliceIndex = sliceIndex;
  }

  /** Divides a line that can cross a gap. Returns the text matrix after it. */
  private showGlyphs(
    elements: readonly CosValue[],
    textMatrix: Matrix,
    { codeLengthBytes, isVertical, getAdvance }: GlyphAdvances,
    state: TextState,
  ): Matrix {
    const scale = isVertical ? 1 : state.Tz / 100;
    const getMatrixAt = (position: number): Matrix =>
      multiplyMatrices(
        [1, 0, 0, 1, isVertical ? 0 : position, isVertical ? position : 0],
        textMatrix,
      );
    const parts: { sliceIndex: number; start: Matrix; elements: CosValue[] }[] = [];
    let position = 0;
    for (const element of elements) {
      if (!(element instanceof CosString)) {
        position -= ((resolveNumber(element) ?? 0) / 1000) * state.fontSize * scale;
        if (parts.length === 0) this.positionedSliceIndex = null;
        parts.at(-1)?.elements.push(element);
        continue;
      }
      for (let offset = 0; offset < element.value.length; offset += codeLengthBytes) {
        const bytes = element.value.slice(offset, offset + codeLengthBytes);
        const code = Array.from(bytes).reduce((sum, byte) => sum * 256 + byte.charCodeAt(0), 0);
        const advance = getAdvance(code) * state.fontSize * scale;
        const sliceIndex = this.findGlyphSlice(textMatrix, position + advance / 2, state);
        if (parts.at(-1)?.sliceIndex !== sliceIndex)
          parts.push({ sliceIndex, start: getMatrixAt(position), elements: [] });
        parts[parts.length - 1].elements.push(new CosString(bytes));
        const isWordSpace = codeLengthBytes === 1 && code === SPACE_CODE;
        position += advance + (state.Tc + (isWordSpace ? state.Tw : 0)) * scale;
      }
    }
    for (const part of parts) this.writeElements(part.sliceIndex, part.elements, part.start);
    return getMatrixAt(position);
  }
}
