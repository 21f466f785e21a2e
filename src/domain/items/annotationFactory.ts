import type { Point, Size } from '../geometry/geometry';
import { createId } from '../id';
import { transformRect } from '../geometry/matrix';
import { getDisplayedSize, type OrientedRect, type PageGeometry } from '../geometry/pageGeometry';
import type { Annotation } from './pageItems';
import { confineToPage } from './confineToPage';

const LETTER_WIDTH_PT = 612;
/** Every page fills the view's width, so this gives an icon one size on screen. */
const ICON_SIZE_TO_PAGE_WIDTH = 0.055;

export function createAnnotationFields(
  content: { readonly pageId: string; readonly nextZIndex: number },
  rects: readonly OrientedRect[],
  color: string,
): Omit<Annotation, 'type'> {
  const createdAt = Date.now();
  return {
    kind: 'annotation',
    id: createId(),
    pageId: content.pageId,
    zIndex: content.nextZIndex,
    color,
    rects,
    noteText: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/**
 * Returns an upright rectangle on the page, as near to `center` as fits. `letterSize` is its size on
 * US Letter, and is scaled to the page, since a scan can measure thousands of points.
 */
export function createStampRect(
  geometry: PageGeometry,
  center: Point,
  letterSize: Size,
): OrientedRect {
  const { widthPt, heightPt, rotation } = geometry;
  const scale = Math.min(widthPt, heightPt) / LETTER_WIDTH_PT;
  const size = getDisplayedSize({
    widthPt: letterSize.width * scale,
    heightPt: letterSize.height * scale,
    rotation,
  });
  const rect = { x: -size.width / 2, y: -size.height / 2, ...size };
  return {
    ...transformRect(confineToPage([1, 0, 0, 1, center.x, center.y], rect, geometry), rect),
    rotation,
  };
}

/** Returns the rectangle of a sticky note or a notebook marker. */
export function createIconRect(geometry: PageGeometry, center: Point): OrientedRect {
  const { width, height } = getDisplayedSize({ ...geometry, space: undefined });
  const fractionOfShortSide = (ICON_SIZE_TO_PAGE_WIDTH * width) / Math.min(width, height);
  const side = Math.min(fractionOfShortSide, 1) * LETTER_WIDTH_PT;
  return createStampRect(geometry, center, { width: side, height: side });
}
