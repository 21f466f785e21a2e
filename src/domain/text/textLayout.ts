import type { Rotation } from '../pageGeometry';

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
}
