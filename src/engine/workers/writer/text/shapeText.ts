import type * as HarfBuzz from 'harfbuzzjs';
import type { Glyph } from 'fontkit/core';
import type { Point } from '../../../../domain/geometry/geometry';
import type { SubsetFont } from './SubsetFont';

/** Text in one font and script, at one bidirectional embedding level. */
export interface TextRun {
  readonly font: SubsetFont;
  readonly level: number;
  readonly text: string;
}

export interface ShapedGlyph {
  readonly glyph: Glyph;
  /** From the left end of the cluster's baseline, y up. */
  readonly offsetEm: Point;
}

/** The smallest part of a run that has glyphs of its own, such as a ligature or a syllable. */
export interface Cluster extends TextRun {
  readonly glyphs: readonly ShapedGlyph[];
  readonly widthEm: number;
}

class Shaper {
  private readonly buffer: HarfBuzz.Buffer;
  /** By PostScript name, so that the WebAssembly heap holds one copy for all exports. */
  private readonly fonts = new Map<string | null, HarfBuzz.Font>();

  constructor(private readonly harfBuzz: typeof HarfBuzz) {
    this.buffer = new harfBuzz.Buffer();
    this.buffer.setFlags(harfBuzz.BufferFlag.REMOVE_DEFAULT_IGNORABLES);
  }

  /** Returns the clusters in logical order. */
  shapeRun(run: TextRun): Cluster[] {
    const { buffer, harfBuzz } = this;
    const { face } = run.font;
    buffer.clearContents();
    buffer.addText(run.text);
    buffer.setDirection(run.level % 2 === 1 ? harfBuzz.Direction.RTL : harfBuzz.Direction.LTR);
    buffer.guessSegmentProperties();
    harfBuzz.shape(this.getFont(run.font), buffer);

    const positions = buffer.getGlyphPositions();
    const shapesByStartIndex = new Map<number, { glyphs: ShapedGlyph[]; widthEm: number }>();
    for (const [index, { codepoint: glyphId, cluster }] of buffer.getGlyphInfos().entries()) {
      const { xAdvance, xOffset, yOffset } = positions[index];
      const shape = shapesByStartIndex.get(cluster) ?? { glyphs: [], widthEm: 0 };
      const offsetEm = {
        x: shape.widthEm + xOffset / face.unitsPerEm,
        y: yOffset / face.unitsPerEm,
      };
      shape.glyphs.push({ glyph: face.getGlyph(glyphId), offsetEm });
      shape.widthEm += xAdvance / face.unitsPerEm;
      shapesByStartIndex.set(cluster, shape);
    }
    return [...shapesByStartIndex]
      .sort(([first], [second]) => first - second)
      .map(([startIndex, shape], index, entries) => ({
        ...run,
        ...shape,
        text: run.text.slice(startIndex, entries.at(index + 1)?.[0]),
      }));
  }

  private getFont({ face, bytes }: SubsetFont): HarfBuzz.Font {
    const { Blob, Face, Font } = this.harfBuzz;
    const font = this.fonts.get(face.postscriptName) ?? new Font(new Face(new Blob(bytes)));
    this.fonts.set(face.postscriptName, font);
    return font;
  }
}

let shaper: Promise<Shaper> | undefined;

/** HarfBuzz is compiled on the first call, so an export without text does not wait for it. */
export function loadShaper(): Promise<Shaper> {
  return (shaper ??= import('harfbuzzjs').then((harfBuzz) => new Shaper(harfBuzz)));
}
