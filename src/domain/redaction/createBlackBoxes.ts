import { getRectCorners, getRectIntersection, UNIT_SQUARE, type Rect } from '../geometry/geometry';
import { createId } from '../id';
import type { PageItem, RedactionMark } from '../items/pageItems';
import { listUncoveredParts } from './coverage';

const BLACK = '#000000';
const BOX_GEOMETRY = {
  subtype: 'Square',
  vertices: getRectCorners(UNIT_SQUARE),
  lineWidthPt: 0,
  fillColor: BLACK,
  opacity: 1,
  lineEndings: [],
} as const;

/**
 * Returns a filled shape for each rectangle of `marks` that lies on a margin, a gap or added paper,
 * where the file cannot hold its box. `sourceRects` are the parts of the page that show the file.
 */
export function createBlackBoxes(
  marks: readonly RedactionMark[],
  writableRect: Rect,
  sourceRects: readonly Rect[],
): PageItem[] {
  return marks.flatMap(({ pageId, rects, createdAt }) =>
    rects.flatMap((markRect): PageItem | [] => {
      const rect = getRectIntersection(markRect, writableRect);
      if (!rect || listUncoveredParts(sourceRects, rect).length === 0) return [];
      return {
        ...{ kind: 'annotation', type: 'shape', id: createId(), pageId, zIndex: 0 },
        ...{ createdAt, updatedAt: createdAt, color: BLACK, noteText: null },
        rects: [{ ...rect, rotation: 0 }],
        geometry: BOX_GEOMETRY,
      };
    }),
  );
}
