import type { Matrix } from '../../../../domain/geometry/matrix';
import { toByteString } from '../objects/byteStrings';
import { CosString, resolveNumber, type CosDict, type CosValue } from '../objects/model';
import { Serialiser } from '../objects/Serialiser';
import { getCodeSpace, iterateCodes } from './codeSpace';
import type { AdvanceGetter } from './glyphAdvances';
import { toNumberArray } from './operators';

/** The parts of the graphics state that position glyphs. Operator names are the keys of numbers. */
export interface TextState {
  readonly font: CosDict | null;
  readonly fontSize: number;
  readonly Tc: number;
  readonly Tw: number;
  readonly Tz: number;
  readonly TL: number;
  readonly Ts: number;
}

/** Elements of a `TJ` array, and their range on a line. */
export interface TextSpan {
  readonly elements: readonly CosValue[];
  readonly offset: number;
  readonly endOffset: number;
}

export interface GlyphSpan extends TextSpan {
  /** At font size 1, and without spacing. */
  readonly advance: number;
}

/** Returns the scale of text space along the writing direction. */
export function getAdvanceScale({ font, Tz }: TextState): number {
  return getCodeSpace(font).isVertical ? 1 : Tz / 100;
}

function getKerningUnit(state: TextState): number {
  return (-state.fontSize * getAdvanceScale(state)) / 1000;
}

/**
 * Follows the text position along one line, and writes any of its spans at their positions.
 * Offsets are from the start of the line, in text space, along the writing direction's axis.
 */
export class TextLine {
  /** NaN after `skipText`. */
  offset = 0;
  /** The output's position. Null until the output has `matrix`. */
  private writtenOffset: number | null = null;

  constructor(readonly matrix: Matrix) {}

  /** Advances past the elements of a `TJ` array, and returns their glyphs. */
  measureGlyphs(
    elements: readonly CosValue[],
    state: TextState,
    getAdvance: AdvanceGetter,
  ): GlyphSpan[] {
    const { font, fontSize, Tc, Tw } = state;
    const scale = getAdvanceScale(state);
    const glyphs: GlyphSpan[] = [];
    for (const element of elements) {
      if (!(element instanceof CosString)) {
        this.offset += (resolveNumber(element) ?? 0) * getKerningUnit(state);
        continue;
      }
      for (const code of iterateCodes(getCodeSpace(font), element.value)) {
        const { offset } = this;
        const advance = getAdvance(code);
        this.offset += (advance * fontSize + Tc + (code === ' ' ? Tw : 0)) * scale;
        glyphs.push({ elements: [new CosString(code)], offset, endOffset: this.offset, advance });
      }
    }
    return glyphs;
  }

  /** Advances without measuring, so all later spans of the line must be written in one sequence. */
  skipText(elements: readonly CosValue[]): TextSpan {
    const { offset } = this;
    this.offset = NaN;
    return { elements, offset, endOffset: NaN };
  }

  /** Call it when the output continues in another text object. */
  resetOutput(): void {
    this.writtenOffset = null;
  }

  /** The positions that it writes are only those of `spans`. */
  formatSpans(spans: readonly TextSpan[], state: TextState): string {
    const position =
      this.writtenOffset === null ? `${toNumberArray(this.matrix, 6).join(' ')} Tm ` : '';
    const output: CosValue[] = [];
    for (const { elements, offset, endOffset } of spans) {
      const kerning = (offset - (this.writtenOffset ?? 0)) / getKerningUnit(state);
      if (kerning !== 0 && Number.isFinite(kerning)) output.push(...toNumberArray([kerning]));
      for (const element of elements) {
        const previous = output.at(-1);
        if (previous instanceof CosString && element instanceof CosString)
          output[output.length - 1] = new CosString(previous.value + element.value);
        else output.push(element);
      }
      this.writtenOffset = endOffset;
    }
    const serialiser = new Serialiser(() => ' null');
    serialiser.writeValue(output);
    return `${position}${toByteString(serialiser.takeBytes())} TJ`;
  }
}
