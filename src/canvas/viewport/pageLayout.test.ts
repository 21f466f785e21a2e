import { expect, it } from 'vitest';
import { transformPoint } from '../../domain/geometry/matrix';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import {
  clampCamera,
  createPageLayout,
  findCurrentPageIndex,
  findPageIndex,
  getAnchoredCamera,
  getMaxOffset,
  getPageScreenRect,
  getPageToScreenMatrix,
  getViewAnchor,
} from './pageLayout';

const PORTRAIT = { widthPt: 600, heightPt: 900, rotation: 0 } as const;
const ROTATED = { ...PORTRAIT, rotation: 90 } as const;
const ORIGIN = { x: 0, y: 0, zoom: 1 };

function createLayout(geometries: (PageGeometry | null)[], width = 316, options = {}) {
  const pages = geometries.map((geometry, index) => ({
    id: String(index),
    geometry,
    paperStyle: null,
    pdfPageIndex: index,
  }));
  return createPageLayout(pages, { width, height: 600 }, options);
}

it('fits each page to the width, and gives an unmeasured page the size of the previous one', () => {
  const layout = createLayout([PORTRAIT, ROTATED, null, PORTRAIT]);
  const rects = [0, 1, 2, 3].map((pageIndex) => getPageScreenRect(layout, ORIGIN, pageIndex));
  expect(rects.map(({ y, height }) => [y, height])).toEqual([
    [8, 450],
    [466, 200],
    [674, 200],
    [882, 450],
  ]);
  expect(rects.map(({ y }) => findPageIndex(layout, ORIGIN, { x: 0, y }))).toEqual([0, 1, 2, 3]);
});

it('maps the origin of a page rotated by 90 degrees to its top right corner', () => {
  const matrix = getPageToScreenMatrix(createLayout([ROTATED]), ORIGIN, 0);
  expect(transformPoint(matrix, { x: 0, y: 0 })).toEqual({ x: 308, y: 8 });
});

it('restores an anchor in a layout of another width', () => {
  const layout = createLayout(Array(2400).fill(PORTRAIT), 1000);
  const anchor = { xFraction: 0.25, yFraction: 0.5, zoom: 2 };
  expect(getViewAnchor(layout, getAnchoredCamera(layout, anchor, 1800), 1800)).toEqual(anchor);
});

it('makes the first and last pages current at the ends, when several pages are visible', () => {
  const layout = createLayout(Array(10).fill(ROTATED));
  expect(findCurrentPageIndex(layout, ORIGIN)).toBe(0);
  expect(findCurrentPageIndex(layout, { ...ORIGIN, y: getMaxOffset(layout, 1).y })).toBe(9);
});

it('places two pages side by side only in a wide view, and finds each under a point', () => {
  const geometries = [PORTRAIT, ROTATED, PORTRAIT, PORTRAIT, PORTRAIT];
  expect(createLayout(geometries, 316, { isTwoPageView: true }).isSideBySide).toBe(false);
  const layout = createLayout(geometries, 1248, { isTwoPageView: true });
  const rects = geometries.map((_, pageIndex) => getPageScreenRect(layout, ORIGIN, pageIndex));
  expect(rects.map(({ x, y, width }) => [x, y, width])).toEqual([
    [16, 16, 600],
    [632, 16, 600],
    [16, 932, 600],
    [632, 932, 600],
    [16, 1848, 600],
  ]);
  expect(rects.map((rect) => findPageIndex(layout, ORIGIN, rect))).toEqual([0, 1, 2, 3, 4]);
  expect(findPageIndex(layout, ORIGIN, { x: 1000, y: 9999 })).toBe(4);
  expect(findCurrentPageIndex(layout, ORIGIN)).toBe(0);
});

it('fills the width with the crop rectangle of a rotated page', () => {
  const getCropRect = () => ({ x: 100, y: 200, width: 150, height: 300 });
  const layout = createLayout([ROTATED], 316, { getCropRect });
  expect(getPageScreenRect(layout, ORIGIN, 0)).toEqual({ x: 8, y: 8, width: 300, height: 150 });
  const matrix = getPageToScreenMatrix(layout, ORIGIN, 0);
  expect(transformPoint(matrix, getCropRect())).toEqual({ x: 308, y: 8 });
});

it('keeps one run for facing pages with different crops', () => {
  const getCropRect = ({ pdfPageIndex }) => ({ x: pdfPageIndex % 2, y: 0, width: 9, height: 9 });
  expect(createLayout(Array(2400).fill(PORTRAIT), 316, { getCropRect }).runs).toHaveLength(1);
});

it('zooms out until the tallest page fits, and centres it', () => {
  expect(createLayout([PORTRAIT], 1232).minZoom).toBe(1);
  const layout = createLayout([ROTATED, PORTRAIT], 1232, { canZoomOut: true });
  const camera = clampCamera(layout, { ...ORIGIN, zoom: layout.minZoom });
  const { x, width, height } = getPageScreenRect(layout, camera, 1);
  expect(x + width / 2).toBeCloseTo(616);
  expect(height + 32 * layout.minZoom).toBeCloseTo(600);
});
