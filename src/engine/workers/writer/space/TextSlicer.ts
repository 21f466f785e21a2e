import { multiplyMatrices, transformPoint } from '../../../../domain/geometry/matrix';
import { getCodeSpace } from '../content/codeSpace';
import type { GraphicsState } from '../content/ContentInterpreter';
import { readGlyphAdvances } from '../content/glyphAdvances';
import { getAdvanceScale, type TextLine, type TextSpan } from '../content/TextLine';
import type { CosValue } from '../objects/model';
import type { SliceWriter } from './SliceWriter';
import type { UserSpaceGaps } from './UserSpaceGaps';

/** The height above the baseline that decides a glyph's slice, per font size. */
const GLYPH_CENTER_EM = 0.3;
const MAX_LINE_LENGTH_UNITS = 14_400;

interface SlicePart {
  readonly sliceIndex: number;
  readonly spans: TextSpan[];
}

/** Writes each glyph once, whole, in the slice that holds its centre. */
export class TextSlicer {
  private lastSliceIndex = 0;

  constructor(
    private readonly gaps: UserSpaceGaps,
    private readonly writer: SliceWriter,
  ) {}

  /** `elements` are those of a `TJ` array. Returns the slice of the last glyph. */
  showText(line: TextLine, elements: readonly CosValue[], state: GraphicsState): number {
    for (const { sliceIndex, spans } of this.divideText(line, elements, state)) {
      if (sliceIndex !== this.lastSliceIndex) line.resetOutput();
      this.writer.paint(sliceIndex, line.formatSpans(spans, state), true);
      this.lastSliceIndex = sliceIndex;
    }
    return this.lastSliceIndex;
  }

  /** Measures only a line that can cross a gap. */
  private divideText(
    line: TextLine,
    elements: readonly CosValue[],
    state: GraphicsState,
  ): SlicePart[] {
    if (Number.isNaN(line.offset))
      return [{ sliceIndex: this.lastSliceIndex, spans: [line.skipText(elements)] }];
    const { font, fontSize, Ts } = state;
    const { isVertical } = getCodeSpace(font);
    const textToUser = multiplyMatrices(line.matrix, state.matrix);
    const findSliceIndex = (offset: number): number =>
      this.gaps.findSliceIndex(
        transformPoint(
          textToUser,
          isVertical ? { x: 0, y: offset } : { x: offset, y: Ts + GLYPH_CENTER_EM * fontSize },
        ),
      );
    const [a, b, c, d] = textToUser;
    const maxLength = MAX_LINE_LENGTH_UNITS / (isVertical ? Math.hypot(c, d) : Math.hypot(a, b));
    const startIndex = findSliceIndex(line.offset);
    const isCrossing = [maxLength, -maxLength].some(
      (length) => findSliceIndex(line.offset + length) !== startIndex,
    );
    const getAdvance = isCrossing && font && readGlyphAdvances(font);
    if (!getAdvance) return [{ sliceIndex: startIndex, spans: [line.skipText(elements)] }];
    const parts: SlicePart[] = [];
    const scale = fontSize * getAdvanceScale(state);
    for (const glyph of line.measureGlyphs(elements, state, getAdvance)) {
      const sliceIndex = findSliceIndex(glyph.offset + (glyph.advance * scale) / 2);
      if (parts.at(-1)?.sliceIndex !== sliceIndex) parts.push({ sliceIndex, spans: [] });
      parts[parts.length - 1].spans.push(glyph);
    }
    return parts;
  }
}
