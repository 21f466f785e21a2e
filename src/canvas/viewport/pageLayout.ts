/** Lays pages out in one column. Each fills its width, so no page's scale depends on another page. */
import type { Page } from '../../domain/entities';
import { clampValue, type Point, type Rect, type Size } from '../../domain/geometry/geometry';
import { multiplyMatrices, type Matrix } from '../../domain/geometry/matrix';
import {
  getDisplayedSize,
  getPageToDisplayMatrix,
  type PageGeometry,
} from '../../domain/geometry/pageGeometry';

/** Lengths are in dp at zoom 1. The layout is copied to the UI thread, so it holds few objects. */
export interface PageLayout {
  readonly viewSize: Size;
  readonly marginDp: number;
  readonly contentHeightDp: number;
  readonly pageCount: number;
  readonly runs: readonly PageRun[];
}

/** Consecutive pages with one geometry. */
interface PageRun {
  readonly startIndex: number;
  readonly topDp: number;
  readonly pageHeightDp: number;
  readonly geometry: PageGeometry;
}

/** `x` and `y` are the scroll offset in dp of the zoomed content. */
export interface Camera extends Point {
  readonly zoom: number;
}

const LETTER_GEOMETRY: PageGeometry = { widthPt: 612, heightPt: 792, rotation: 0 };
/** Lets the end of the last page scroll clear of floating bars and the home indicator. */
const END_PADDING_DP = 88;

function isSameGeometry(first: PageGeometry, second: PageGeometry): boolean {
  return (
    first.widthPt === second.widthPt &&
    first.heightPt === second.heightPt &&
    first.rotation === second.rotation &&
    first.space === second.space
  );
}

/** A page that is not measured yet takes the source geometry of the page before it. */
export function createPageLayout(pages: readonly Page[], viewSize: Size): PageLayout {
  const marginDp = viewSize.width < 500 ? 8 : 16;
  const runs: PageRun[] = [];
  let sourceGeometry = pages.find((page) => page.geometry)?.geometry ?? LETTER_GEOMETRY;
  let topDp = marginDp;
  pages.forEach((page, pageIndex) => {
    sourceGeometry = page.geometry ?? sourceGeometry;
    const geometry = page.space ? { ...sourceGeometry, space: page.space } : sourceGeometry;
    if (pageIndex === 0 || !isSameGeometry(geometry, runs[runs.length - 1].geometry)) {
      const { width, height } = getDisplayedSize(geometry);
      const pageHeightDp = ((viewSize.width - 2 * marginDp) * height) / width;
      runs.push({ startIndex: pageIndex, topDp, pageHeightDp, geometry });
    }
    topDp += runs[runs.length - 1].pageHeightDp + marginDp;
  });
  return { viewSize, marginDp, contentHeightDp: topDp, pageCount: pages.length, runs };
}

function findRun({ runs }: PageLayout, key: 'startIndex' | 'topDp', value: number): PageRun {
  'worklet';
  let low = 0;
  let high = runs.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (runs[middle][key] <= value) low = middle;
    else high = middle - 1;
  }
  return runs[low];
}

export function getLayoutGeometry(layout: PageLayout, pageIndex: number): PageGeometry {
  'worklet';
  return findRun(layout, 'startIndex', pageIndex).geometry;
}

/** Returns the page nearest to `screenY`. */
export function findPageIndex(layout: PageLayout, camera: Camera, screenY: number): number {
  'worklet';
  const contentY = (camera.y + screenY) / camera.zoom + layout.marginDp / 2;
  const run = findRun(layout, 'topDp', contentY);
  const indexInRun = Math.floor((contentY - run.topDp) / (run.pageHeightDp + layout.marginDp));
  return clampValue(run.startIndex + indexInRun, 0, layout.pageCount - 1);
}

export function getPageScreenRect(layout: PageLayout, camera: Camera, pageIndex: number): Rect {
  'worklet';
  const { startIndex, topDp, pageHeightDp } = findRun(layout, 'startIndex', pageIndex);
  return {
    x: layout.marginDp * camera.zoom - camera.x,
    y:
      (topDp + (pageIndex - startIndex) * (pageHeightDp + layout.marginDp)) * camera.zoom -
      camera.y,
    width: (layout.viewSize.width - 2 * layout.marginDp) * camera.zoom,
    height: pageHeightDp * camera.zoom,
  };
}

/** Returns the dp per page point. */
export function getPageScale(layout: PageLayout, zoom: number, pageIndex: number): number {
  'worklet';
  const { width } = getDisplayedSize(getLayoutGeometry(layout, pageIndex));
  return ((layout.viewSize.width - 2 * layout.marginDp) * zoom) / width;
}

export function getPageToScreenMatrix(
  layout: PageLayout,
  camera: Camera,
  pageIndex: number,
): Matrix {
  'worklet';
  const { x, y } = getPageScreenRect(layout, camera, pageIndex);
  const scale = getPageScale(layout, camera.zoom, pageIndex);
  const pageToDisplay = getPageToDisplayMatrix(getLayoutGeometry(layout, pageIndex));
  return multiplyMatrices(pageToDisplay, [scale, 0, 0, scale, x, y]);
}

export function getMaxOffset({ viewSize, contentHeightDp }: PageLayout, zoom: number): Point {
  'worklet';
  return {
    x: viewSize.width * (zoom - 1),
    y: Math.max(0, contentHeightDp * zoom + END_PADDING_DP - viewSize.height),
  };
}

export function clampCamera(layout: PageLayout, { x, y, zoom }: Camera): Camera {
  'worklet';
  const maxOffset = getMaxOffset(layout, zoom);
  return { x: clampValue(x, 0, maxOffset.x), y: clampValue(y, 0, maxOffset.y), zoom };
}

/** Returns the camera at `zoom` in which the content under screen point `from` is at `to`. */
export function zoomCamera(camera: Camera, zoom: number, from: Point, to: Point): Camera {
  'worklet';
  const scale = zoom / camera.zoom;
  return { x: (camera.x + from.x) * scale - to.x, y: (camera.y + from.y) * scale - to.y, zoom };
}

/** The top left of the view as fractions of a page, which no change of layout alters. */
export interface ViewAnchor {
  readonly xFraction: number;
  readonly yFraction: number;
  readonly zoom: number;
}

export function getViewAnchor(layout: PageLayout, camera: Camera, pageIndex: number): ViewAnchor {
  'worklet';
  const { x, y, width, height } = getPageScreenRect(layout, camera, pageIndex);
  return { xFraction: -x / width, yFraction: -y / height, zoom: camera.zoom };
}

export function getAnchoredCamera(
  layout: PageLayout,
  anchor: ViewAnchor,
  pageIndex: number,
): Camera {
  'worklet';
  const { xFraction, yFraction, zoom } = anchor;
  const { x, y, width, height } = getPageScreenRect(layout, { x: 0, y: 0, zoom }, pageIndex);
  return clampCamera(layout, { x: x + xFraction * width, y: y + yFraction * height, zoom });
}

/** Returns the page at a reference line: the view's centre, or its edge at either end of the document. */
export function findCurrentPageIndex(layout: PageLayout, camera: Camera): number {
  const { height } = layout.viewSize;
  const remainingDp = getMaxOffset(layout, camera.zoom).y - camera.y;
  const fraction = camera.y / Math.max(1, camera.y + remainingDp);
  const screenY = Math.max(Math.min(height / 2, camera.y), (height - remainingDp) * fraction);
  return findPageIndex(layout, camera, screenY);
}
