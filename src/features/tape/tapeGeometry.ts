import {
  getPointBounds,
  getRectCenter,
  getRectIntersection,
  type Segment,
} from '../../domain/geometry/geometry';
import {
  getWritableRect,
  type OrientedRect,
  type PageGeometry,
} from '../../domain/geometry/pageGeometry';

/** Covers one line of print or of ruled handwriting. */
const MIN_THICKNESS_PT = 24;

/**
 * Returns the rectangle that a drag spans, or a strip centred on a drag along one line. Returns null
 * for a drag outside the page.
 */
export function createTapeRect(
  { start, end }: Segment,
  geometry: PageGeometry,
): OrientedRect | null {
  const bounds = getPointBounds([start, end]);
  const center = getRectCenter(bounds);
  const isHorizontal = bounds.width >= bounds.height;
  const width = isHorizontal ? bounds.width : Math.max(bounds.width, MIN_THICKNESS_PT);
  const height = isHorizontal ? Math.max(bounds.height, MIN_THICKNESS_PT) : bounds.height;
  const rect = getRectIntersection(
    { x: center.x - width / 2, y: center.y - height / 2, width, height },
    getWritableRect(geometry),
  );
  return rect && { ...rect, rotation: geometry.rotation };
}
