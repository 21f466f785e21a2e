/** Cameras that show a column of a page across the view's width. */
import { clampValue, getRectCenter, type Rect } from '../../domain/geometry/geometry';
import { transformRect } from '../../domain/geometry/matrix';
import {
  clampCamera,
  getPageScale,
  getPageToScreenMatrix,
  zoomCamera,
  type Camera,
  type PageLayout,
} from './pageLayout';

export const COLUMN_PADDING_DP = 8;
/** A narrower column, such as a lone heading, is not enlarged any further. */
const MIN_COLUMN_WIDTH_PT = 130;

export function getScreenRect(
  layout: PageLayout,
  camera: Camera,
  pageIndex: number,
  pageRect: Rect,
): Rect {
  return transformRect(getPageToScreenMatrix(layout, camera, pageIndex), pageRect);
}

/** Returns the zoom, of 1 or more, at which `column` fills the view's width. */
export function getFitZoom(layout: PageLayout, pageIndex: number, column: Rect): number {
  const { width } = getScreenRect(layout, { x: 0, y: 0, zoom: 1 }, pageIndex, column);
  const minWidthDp = MIN_COLUMN_WIDTH_PT * getPageScale(layout, 1, pageIndex);
  return Math.max(1, (layout.viewSize.width - 2 * COLUMN_PADDING_DP) / Math.max(width, minWidthDp));
}

/** Returns the camera that fits `column`, and moves what `camera` shows at `fromY` to `toY`. */
export function getFitCamera(
  layout: PageLayout,
  camera: Camera,
  pageIndex: number,
  column: Rect,
  { fromY, toY, maxZoom }: Record<'fromY' | 'toY' | 'maxZoom', number>,
): Camera {
  const { x } = getRectCenter(getScreenRect(layout, camera, pageIndex, column));
  const zoom = Math.min(maxZoom, getFitZoom(layout, pageIndex, column));
  const to = { x: layout.viewSize.width / 2, y: toY };
  return clampCamera(layout, zoomCamera(camera, zoom, { x, y: fromY }, to));
}

/** Returns the nearest camera that shows the width of `column`. `target` keeps its height on screen. */
export function getColumnRevealCamera(
  layout: PageLayout,
  camera: Camera,
  pageIndex: number,
  column: Rect,
  target: Rect,
): Camera {
  const { x, width } = getScreenRect(layout, camera, pageIndex, column);
  const maxX = layout.viewSize.width - COLUMN_PADDING_DP - width;
  if (maxX >= COLUMN_PADDING_DP)
    return { ...camera, x: camera.x + x - clampValue(x, COLUMN_PADDING_DP, maxX) };
  const { y } = getScreenRect(layout, camera, pageIndex, target);
  return getFitCamera(layout, camera, pageIndex, column, {
    fromY: y,
    toY: y,
    maxZoom: camera.zoom,
  });
}
