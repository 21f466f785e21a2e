import type { OrientedRect, Rotation } from '../geometry/pageGeometry';

export interface TextStyle {
  readonly sizePt: number;
  readonly isBold: boolean;
  readonly isItalic: boolean;
  /** `symbol` is a font of operators, in which a digit or a small letter is a decoding error. */
  readonly face: 'text' | 'monospace' | 'math' | 'symbol';
}

/** Lasts until the `start` of the next run. */
interface TextStyleRun {
  readonly start: number;
  /** Null where the font is unknown, as in a scan. */
  readonly style: TextStyle | null;
}

/** A page's text with the box of each UTF-16 code unit. */
export interface TextLayout {
  /** In logical order, with "\n" between lines. A line-end hyphen appears as "-\n". */
  readonly text: string;
  /**
   * `x, y, width, height` in page points for each code unit of `text`. A box spans its font's
   * ascent and descent. A generated space or line break has an empty box.
   */
  readonly boxes: readonly number[];
  /** For each code unit, the page rotation at which its glyph is upright. */
  readonly rotations: readonly Rotation[];
  /** Set for a scan, whose lines need not be parallel to the page's edges. */
  readonly hasSkewedLines?: boolean;
  /** Ascending. Text before the first run has no known style. */
  readonly styleRuns?: readonly TextStyleRun[];
}

export interface PositionedText {
  readonly text: string;
  /** Null for a generated space or line break. */
  readonly rect: OrientedRect | null;
  readonly style?: TextStyle | null;
}

const EMPTY_BOX = { x: 0, y: 0, width: 0, height: 0 };

/** Hundredths of a point keep the JSON short. */
function roundCoordinate(valuePt: number): number {
  return Number.isFinite(valuePt) ? Math.round(valuePt * 100) / 100 : 0;
}

function isSameStyle(first: TextStyle | null, second: TextStyle | null): boolean {
  return (
    first?.sizePt === second?.sizePt &&
    first?.isBold === second?.isBold &&
    first?.isItalic === second?.isItalic &&
    first?.face === second?.face
  );
}

export function createTextLayout(glyphs: readonly PositionedText[]): TextLayout {
  const boxes: number[] = [];
  const rotations: Rotation[] = [];
  const styleRuns: TextStyleRun[] = [];
  let rotation: Rotation = 0;
  for (const { text, rect, style = null } of glyphs) {
    if (rect && !isSameStyle(style, styleRuns.at(-1)?.style ?? null))
      styleRuns.push({ start: rotations.length, style });
    rotation = rect?.rotation ?? rotation;
    for (let unitIndex = 0; unitIndex < text.length; unitIndex++) {
      const { x, y, width, height } = rect ?? EMPTY_BOX;
      boxes.push(
        roundCoordinate(x),
        roundCoordinate(y),
        roundCoordinate(width),
        roundCoordinate(height),
      );
      rotations.push(rotation);
    }
  }
  return { text: glyphs.map(({ text }) => text).join(''), boxes, rotations, styleRuns };
}
