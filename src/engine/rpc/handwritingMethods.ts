import type { Rotation } from '../../domain/geometry/pageGeometry';
import type { HandwrittenLine } from '../../domain/handwriting/handwrittenLine';

export interface InkRequest {
  /** Each stroke's `encodedPoints`, in writing order. */
  readonly strokes: readonly string[];
  readonly rotation: Rotation;
}

export interface InkLine extends Pick<HandwrittenLine, 'key' | 'rotation'> {
  /** Into the request's `strokes`, ascending. */
  readonly strokeIndexes: readonly number[];
  /** Horizontally adjacent lines have the same one. */
  readonly rowIndex: number;
}

export interface HandwritingMethods {
  /**
   * Returns the groups of strokes that may be lines of writing, in reading order, without loading the
   * model. `rotation` is the page's, and applies where the stroke order shows no direction.
   */
  segmentInk(request: InkRequest): InkLine[];
  /** Takes the strokes and the rotation of one `InkLine`. */
  recogniseLine(request: InkRequest): Promise<Omit<HandwrittenLine, 'key' | 'rotation'>>;
}
