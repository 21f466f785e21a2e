import { getRectUnion, type Rect } from '../geometry/geometry';
import { invertMatrix, transformRect } from '../geometry/matrix';
import { getUprightMatrix, type OrientedRect, type Rotation } from '../geometry/pageGeometry';

/** Ink between two wide gaps. `rect` is in upright points: page points turned by the line's rotation. */
export interface HandwrittenWord {
  readonly rect: Rect;
  /** The most probable transcription, which search does not use. */
  readonly text: string;
}

export interface HandwrittenLine {
  /** A hash of the line's strokes. A line with a known key is not recognised again. */
  readonly key: string;
  /** The line is upright when its page is shown at this rotation. */
  readonly rotation: Rotation;
  readonly words: readonly HandwrittenWord[];
  /** One per rasterisation; see `lattice.ts`. Empty for ink that is not legible as text. */
  readonly lattices: readonly string[];
  /** True if most of the ink is in strokes of several letters. */
  readonly isJoined: boolean;
}

/** Returns the bounding box of `uprightRects` in page points. */
export function convertToPageRect(uprightRects: readonly Rect[], rotation: Rotation): OrientedRect {
  const matrix = invertMatrix(getUprightMatrix(rotation));
  return { ...transformRect(matrix, getRectUnion(uprightRects)), rotation };
}

export function getLineText({ words }: Pick<HandwrittenLine, 'words'>): string {
  return words.flatMap(({ text }) => text || []).join(' ');
}
