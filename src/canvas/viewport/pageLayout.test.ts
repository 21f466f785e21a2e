import { expect, it } from 'vitest';
import { transformPoint } from '../../domain/geometry/matrix';
import type { PageGeometry } from '../../domain/geometry/pageGeometry';
import {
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

function createLayout(geometries: (PageGeometry | null)[], width = 316) {
  const pages = geometries.map((geometry, index) => ({
    id: String(index),
    geometry,
    paperStyle: null,
    pdfPageIndex: index,
  }));
  return createPageLayout(pages, { width, height: 600 });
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
  expect(rects.map(({ y }) => findPageIndex(layout, ORIGIN, y))).toEqual([0, 1, 2, 3]);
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
