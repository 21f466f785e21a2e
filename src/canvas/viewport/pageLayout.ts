/**
 * Lays pages out in pairs, which are stacked or side by side. Each page fills the width of its
 * column, so no page's scale depends on another page.
 */
import type { Page } from '../../domain/entities';
import { clampValue, type Point, type Rect, type Size } from '../../domain/geometry/geometry';
import { multiplyMatrices, transformRect, type Matrix } from '../../domain/geometry/matrix';
import {
  getDisplayedSize,
  getPageToDisplayMatrix,
  type PageGeometry,
} from '../../domain/geometry/pageGeometry';
import { haveEqualSpace } from '../../domain/pages/page';

export interface LayoutOptions {
  /** Whether the zoom may fall below 1, until the tallest page fits the view. */
  readonly canZoomOut?: boolean;
  /** Applies only to a view of `MIN_TWO_PAGE_WIDTH_DP` or more. */
  readonly isTwoPageView?: boolean;
  /** Returns the part of a page to show, in page points, or null for all of it. */
  readonly getCropRect?: (page: Page, geometry: PageGeometry) => Rect | null;
}

/** Lengths are in dp at zoom 1. The layout is copied to the UI thread, so it holds few objects. */
export interface PageLayout {
  readonly viewSize: Size;
  readonly marginDp: number;
  readonly contentHeightDp: number;
  readonly pageCount: number;
  readonly isSideBySide: boolean;
  readonly minZoom: number;
  readonly runs: readonly PairRun[];
}

interface PageShape {
  readonly geometry: PageGeometry;
  readonly cropRect: Rect | null;
}

/** The rectangles are relative to the top of the pair. */
interface PageCell extends PageShape {
  /** The part of the page that is shown. */
  readonly frame: Rect;
  /** The whole page, which exceeds `frame` if it is cropped. */
  readonly uncroppedFrame: Rect;
  readonly scale: number;
}

/** Consecutive pairs with equal cells. Pairs, because facing pages are cropped differently. */
interface PairRun {
  readonly startIndex: number;
  readonly topDp: number;
  /** Includes the margin below the pair. */
  readonly pairHeightDp: number;
  /** The last pair of a document can have one cell. */
  readonly cells: readonly PageCell[];
}

/** `x` and `y` are the scroll offset in dp of the zoomed content. `x` is negative below zoom 1. */
export interface Camera extends Point {
  readonly zoom: number;
}

export const MIN_TWO_PAGE_WIDTH_DP = 700;
const LETTER_GEOMETRY: PageGeometry = { widthPt: 612, heightPt: 792, rotation: 0 };
/** Lets the end of the last page scroll clear of floating bars and the home indicator. */
const END_PADDING_DP = 88;
/** Bounds the number of visible pages in a document that has one very tall page. */
const MIN_ZOOM = 0.2;

function isSameShape(first: PageShape, second: PageShape): boolean {
  return (
    first.geometry.widthPt === second.geometry.widthPt &&
    first.geometry.heightPt === second.geometry.heightPt &&
    first.geometry.rotation === second.geometry.rotation &&
    haveEqualSpace(first.geometry.space, second.geometry.space) &&
    first.cropRect?.x === second.cropRect?.x &&
    first.cropRect?.y === second.cropRect?.y &&
    first.cropRect?.width === second.cropRect?.width &&
    first.cropRect?.height === second.cropRect?.height
  );
}

/** A page that is not measured yet takes the source geometry of the page before it. */
function listPageShapes(pages: readonly Page[], { getCropRect }: LayoutOptions): PageShape[] {
  let sourceGeometry = pages.find((page) => page.geometry)?.geometry ?? LETTER_GEOMETRY;
  return pages.map((page) => {
    sourceGeometry = page.geometry ?? sourceGeometry;
    const geometry = page.space ? { ...sourceGeometry, space: page.space } : sourceGeometry;
    return { geometry, cropRect: getCropRect?.(page, geometry) ?? null };
  });
}

function createCell({ geometry, cropRect }: PageShape, origin: Point, width: number): PageCell {
  const pageSize = getDisplayedSize(geometry);
  const shownRect = cropRect
    ? transformRect(getPageToDisplayMatrix(geometry), cropRect)
    : { x: 0, y: 0, ...pageSize };
  const scale = width / shownRect.width;
  const frame = { ...origin, width, height: (width * shownRect.height) / shownRect.width };
  const uncroppedFrame = cropRect
    ? {
        x: origin.x - shownRect.x * scale,
        y: origin.y - shownRect.y * scale,
        width: pageSize.width * scale,
        height: pageSize.height * scale,
      }
    : frame;
  return { geometry, cropRect, frame, uncroppedFrame, scale };
}

export function createPageLayout(
  pages: readonly Page[],
  viewSize: Size,
  options: LayoutOptions = {},
): PageLayout {
  const marginDp = viewSize.width < 500 ? 8 : 16;
  const isSideBySide =
    !!options.isTwoPageView && pages.length > 1 && viewSize.width >= MIN_TWO_PAGE_WIDTH_DP;
  const widthDp = (viewSize.width - marginDp) / (isSideBySide ? 2 : 1) - marginDp;
  const shapes = listPageShapes(pages, options);
  const runs: PairRun[] = [];
  let topDp = marginDp;
  let maxHeightDp = 0;
  for (let startIndex = 0; startIndex < shapes.length; startIndex += 2) {
    const pair = shapes.slice(startIndex, startIndex + 2);
    const previousCells = runs.at(-1)?.cells;
    if (
      previousCells?.length !== pair.length ||
      !pair.every((shape, index) => isSameShape(shape, previousCells[index]))
    ) {
      const cells = [createCell(pair[0], { x: marginDp, y: 0 }, widthDp)];
      const secondOrigin = isSideBySide
        ? { x: widthDp + 2 * marginDp, y: 0 }
        : { x: marginDp, y: cells[0].frame.height + marginDp };
      if (pair.length > 1) cells.push(createCell(pair[1], secondOrigin, widthDp));
      const pairHeightDp = Math.max(...cells.map(({ frame }) => frame.y + frame.height)) + marginDp;
      maxHeightDp = Math.max(maxHeightDp, ...cells.map(({ frame }) => frame.height));
      runs.push({ startIndex, topDp, pairHeightDp, cells });
    }
    topDp += runs[runs.length - 1].pairHeightDp;
  }
  const fitZoom = viewSize.height / (maxHeightDp + 2 * marginDp);
  return {
    viewSize,
    marginDp,
    contentHeightDp: topDp,
    pageCount: pages.length,
    isSideBySide,
    minZoom: options.canZoomOut ? clampValue(fitZoom, MIN_ZOOM, 1) : 1,
    runs,
  };
}

function findRun({ runs }: PageLayout, key: 'startIndex' | 'topDp', value: number): PairRun {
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

/** The UI thread can draw a removed page for one more frame, so `pageIndex` may be out of range. */
function getCell(layout: PageLayout, pageIndex: number): PageCell {
  'worklet';
  const { cells } = findRun(layout, 'startIndex', pageIndex);
  return cells[pageIndex % 2] ?? cells[0];
}

export function getLayoutGeometry(layout: PageLayout, pageIndex: number): PageGeometry {
  'worklet';
  return getCell(layout, pageIndex).geometry;
}

/** Returns the part of the page that is shown, in page points, or null if it is not cropped. */
export function getLayoutCropRect(layout: PageLayout, pageIndex: number): Rect | null {
  return getCell(layout, pageIndex).cropRect;
}

/** Returns the page nearest to `screenPoint`. */
export function findPageIndex(layout: PageLayout, camera: Camera, screenPoint: Point): number {
  'worklet';
  const contentX = (camera.x + screenPoint.x) / camera.zoom + layout.marginDp / 2;
  const contentY = (camera.y + screenPoint.y) / camera.zoom + layout.marginDp / 2;
  const y = clampValue(contentY, layout.marginDp, layout.contentHeightDp - 1);
  const { startIndex, topDp, pairHeightDp, cells } = findRun(layout, 'topDp', y);
  const pairIndex = Math.floor((y - topDp) / pairHeightDp);
  const isSecond =
    cells.length > 1 &&
    (layout.isSideBySide
      ? contentX > cells[1].frame.x
      : y - topDp - pairIndex * pairHeightDp >= cells[1].frame.y);
  return Math.min(startIndex + 2 * pairIndex + (isSecond ? 1 : 0), layout.pageCount - 1);
}

function getCellScreenRect(
  layout: PageLayout,
  camera: Camera,
  pageIndex: number,
  key: 'frame' | 'uncroppedFrame',
): Rect {
  'worklet';
  const { startIndex, topDp, pairHeightDp } = findRun(layout, 'startIndex', pageIndex);
  const { x, y, width, height } = getCell(layout, pageIndex)[key];
  const pairTopDp = topDp + Math.floor((pageIndex - startIndex) / 2) * pairHeightDp;
  return {
    x: x * camera.zoom - camera.x,
    y: (pairTopDp + y) * camera.zoom - camera.y,
    width: width * camera.zoom,
    height: height * camera.zoom,
  };
}

/** Returns the part of the page that is shown. */
export function getPageScreenRect(layout: PageLayout, camera: Camera, pageIndex: number): Rect {
  'worklet';
  return getCellScreenRect(layout, camera, pageIndex, 'frame');
}

/** Returns the dp per page point. */
export function getPageScale(layout: PageLayout, zoom: number, pageIndex: number): number {
  'worklet';
  return getCell(layout, pageIndex).scale * zoom;
}

export function getPageToScreenMatrix(
  layout: PageLayout,
  camera: Camera,
  pageIndex: number,
): Matrix {
  'worklet';
  const { x, y } = getCellScreenRect(layout, camera, pageIndex, 'uncroppedFrame');
  const scale = getPageScale(layout, camera.zoom, pageIndex);
  const pageToDisplay = getPageToDisplayMatrix(getLayoutGeometry(layout, pageIndex));
  return multiplyMatrices(pageToDisplay, [scale, 0, 0, scale, x, y]);
}

export function getMaxOffset({ viewSize, contentHeightDp }: PageLayout, zoom: number): Point {
  'worklet';
  return {
    x: viewSize.width * Math.max(0, zoom - 1),
    y: Math.max(0, contentHeightDp * zoom + END_PADDING_DP - viewSize.height),
  };
}

export function isZoomedIn({ zoom }: Camera): boolean {
  return zoom > 1.05;
}

/** Content that is narrower than the view is centred. */
export function clampCamera(layout: PageLayout, { x, y, zoom }: Camera): Camera {
  'worklet';
  const maxOffset = getMaxOffset(layout, zoom);
  return {
    x: zoom < 1 ? (layout.viewSize.width * (zoom - 1)) / 2 : clampValue(x, 0, maxOffset.x),
    y: clampValue(y, 0, maxOffset.y),
    zoom,
  };
}

/** Returns the camera at `zoom` in which the content under screen point `from` is at `to`. */
export function zoomCamera(camera: Camera, zoom: number, from: Point, to: Point): Camera {
  'worklet';
  const scale = zoom / camera.zoom;
  return { x: (camera.x + from.x) * scale - to.x, y: (camera.y + from.y) * scale - to.y, zoom };
}

/** The top left of the view as fractions of an uncropped page, which no change of layout alters. */
export interface ViewAnchor {
  readonly xFraction: number;
  readonly yFraction: number;
  readonly zoom: number;
}

export function getViewAnchor(layout: PageLayout, camera: Camera, pageIndex: number): ViewAnchor {
  'worklet';
  const { x, y, width, height } = getCellScreenRect(layout, camera, pageIndex, 'uncroppedFrame');
  return { xFraction: -x / width, yFraction: -y / height, zoom: camera.zoom };
}

export function getAnchoredCamera(
  layout: PageLayout,
  { xFraction, yFraction, zoom: anchorZoom }: ViewAnchor,
  pageIndex: number,
): Camera {
  'worklet';
  const zoom = Math.max(anchorZoom, layout.minZoom);
  const rect = getCellScreenRect(layout, { x: 0, y: 0, zoom }, pageIndex, 'uncroppedFrame');
  const [x, y] = [rect.x + xFraction * rect.width, rect.y + yFraction * rect.height];
  return clampCamera(layout, { x, y, zoom });
}

/** Returns the page at a reference point: the view's centre, or its edge at either end of the document. */
export function findCurrentPageIndex(layout: PageLayout, camera: Camera): number {
  const { width, height } = layout.viewSize;
  const remainingDp = getMaxOffset(layout, camera.zoom).y - camera.y;
  const fraction = camera.y / Math.max(1, camera.y + remainingDp);
  const y = Math.max(Math.min(height / 2, camera.y), (height - remainingDp) * fraction);
  // Of two pages that share the view equally, the left one is current.
  return findPageIndex(layout, camera, { x: width / 2 - 1, y });
}
