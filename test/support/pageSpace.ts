import { containsPoint, inflateRect, translateRect } from '../../src/domain/geometry/geometry';
import { invertMatrix, transformPoint } from '../../src/domain/geometry/matrix';
import {
  getDisplayedSize,
  getPageToDisplayMatrix,
  type PageGeometry,
} from '../../src/domain/geometry/pageGeometry';
import { listSourceSlices } from '../../src/domain/geometry/sourceMapping';
import { getColorDistance, getPixel, type Bitmap, type Rgb } from './bitmap';

const WHITE: Rgb = [255, 255, 255];
const MAX_COLOR_DISTANCE = 48;

/**
 * Returns the fraction of the pixels of `exported` that differ from what the screen shows: the slices
 * of `source` on white. Pixels within `tolerancePt` of a slice's edge are not compared, because the
 * export keeps a glyph whole there. Both bitmaps have one pixel per point.
 */
export function measureSpaceMismatch(
  source: Bitmap,
  exported: Bitmap,
  geometry: PageGeometry,
  tolerancePt = 1,
): number {
  const { width, height } = getDisplayedSize(geometry);
  if (Math.abs(exported.width - width) + Math.abs(exported.height - height) > 2) return 1;
  const displayToPage = invertMatrix(getPageToDisplayMatrix(geometry));
  const sourceToDisplay = getPageToDisplayMatrix({ ...geometry, space: undefined });
  const slices = listSourceSlices(geometry).map(({ sourceRect, offset }) => {
    const rect = translateRect(sourceRect, offset);
    return {
      offset,
      inner: inflateRect(rect, -tolerancePt),
      outer: inflateRect(rect, tolerancePt),
    };
  });
  let mismatchCount = 0;
  for (let y = 0.5; y < height - 1; y++) {
    for (let x = 0.5; x < width - 1; x++) {
      const point = transformPoint(displayToPage, { x, y });
      const slice = slices.find(({ outer }) => containsPoint(outer, point));
      if (slice && !containsPoint(slice.inner, point)) continue;
      const sourcePoint = slice && { x: point.x - slice.offset.x, y: point.y - slice.offset.y };
      const expected = sourcePoint
        ? getPixel(source, transformPoint(sourceToDisplay, sourcePoint))
        : WHITE;
      if (getColorDistance(expected, getPixel(exported, { x, y })) > MAX_COLOR_DISTANCE)
        mismatchCount++;
    }
  }
  return mismatchCount / (width * height);
}
