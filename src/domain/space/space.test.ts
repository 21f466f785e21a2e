import { describe, expect, it } from 'vitest';
import { buildAnnotation } from '../../../test/fixtures/sampleLibrary';
import type { Page } from '../entities';
import { getDisplayedSize, getPageToDisplayMatrix, type Rotation } from '../geometry/pageGeometry';
import { invertMatrix, transformRect } from '../geometry/matrix';
import type { Rect } from '../geometry/geometry';
import { listSourceSlices, mapSourceRect, splitSourceRect } from '../geometry/sourceMapping';
import { getItemBounds } from '../items/itemOperations';
import type { PageItem } from '../items/pageItems';
import { getPageGeometry } from '../pages/page';
import { createTextLayout } from '../text/textLayout';
import { buildGapChange, findClosableInterval, getVerticalAxis } from './gaps';
import { getEnlargedMarginPt, getOccupiedMarginPt, setMargin } from './margins';
import { planGapEdit } from './planGapEdit';
import { listGlyphRects, snapGap } from './snapGap';

/** A square page, which is edited and measured in displayed points. */
class DisplayedPage {
  page: Page;
  items: PageItem[] = [];

  constructor(rotation: Rotation, paperStyle: 'lined' | null = null) {
    const geometry = { widthPt: 400, heightPt: 400, rotation };
    this.page = { id: 'page', geometry, paperStyle, pdfPageIndex: paperStyle ? null : 0 } as Page;
  }

  get geometry() {
    return getPageGeometry(this.page)!;
  }

  get heightPt() {
    return getDisplayedSize(this.geometry).height;
  }

  getPageRect(y: number, height: number, x = 50) {
    const displayToPage = invertMatrix(getPageToDisplayMatrix(this.geometry));
    const rect = transformRect(displayToPage, { x, y, width: 100, height });
    return { ...rect, rotation: this.geometry.rotation };
  }

  addMark(lineTops: number[], x?: number) {
    const rects = lineTops.map((y) => this.getPageRect(y, 10, x));
    this.items.push({
      ...buildAnnotation('page', { type: 'highlight', rects }),
      id: String(this.items.length),
    });
  }

  listTops() {
    const matrix = getPageToDisplayMatrix(this.geometry);
    return this.items.flatMap((item) =>
      ('rects' in item ? item.rects : [getItemBounds(item)]).map(
        (rect) => transformRect(matrix, rect).y,
      ),
    );
  }

  drag(y: number, distancePt: number, pdfRects: Rect[] = []) {
    const { geometry, page, items } = this;
    const cut = snapGap(geometry, { pdfRects, noteRects: [] }, this.getPageRect(y, 0));
    const closableInterval = findClosableInterval(geometry, items, cut.positionPt);
    const origin = { geometry, paperStyle: page.paperStyle, ...cut, closableInterval };
    const plan = planGapEdit(origin, distancePt);
    const change = buildGapChange({ page, pageIndex: 0 }, geometry, items, plan);
    this.page = change.insertedPages![0].page;
    this.items = items.map((item) => change.added.find(({ id }) => id === item.id) ?? item);
  }
}

describe.each([0, 90, 180, 270] as const)('at rotation %i', (rotation) => {
  it('moves the lines of a mark that are below a gap, and restores them when it closes', () => {
    const page = new DisplayedPage(rotation);
    page.addMark([80, 110]);
    page.drag(100, 60);
    page.drag(130, 40);
    expect(page.page.space?.gaps).toMatchObject([{ sizePt: 100 }]);
    expect(page.listTops()).toEqual([80, 210]);
    page.drag(220, -500);
    expect([page.page.space, page.listTops()]).toEqual([null, [80, 110]]);
  });

  it('closes only the parts of a gap that hold no notes', () => {
    const page = new DisplayedPage(rotation);
    page.drag(100, 100);
    page.addMark([140]);
    page.addMark([210]);
    page.drag(200, -500);
    expect(page.listTops()).toEqual([140, 164]);
    for (let count = 0; count < 3; count++) page.drag(150, -500);
    expect([page.heightPt, page.listTops()]).toEqual([418, [104, 128]]);
  });

  it('snaps between two lines whose glyph boxes overlap', () => {
    const page = new DisplayedPage(rotation);
    const glyphs = [100, 112].map((y) => ({ text: 'a', rect: page.getPageRect(y, 14) }));
    const { geometry } = page;
    const { axis } = getVerticalAxis(geometry);
    const pdfRects = listGlyphRects(createTextLayout(glyphs), geometry);
    const { positionPt } = snapGap(geometry, { pdfRects, noteRects: [] }, page.getPageRect(110, 0));
    expect(positionPt).toBeCloseTo(page.getPageRect(114, 0)[axis], 0);
  });

  it('keeps the lines of two columns whole although they are not level', () => {
    const page = new DisplayedPage(rotation);
    const tops = Array.from({ length: 9 }, (_, index) => 52 + 12 * index);
    const lines = tops.flatMap((y) => [page.getPageRect(y, 10), page.getPageRect(y + 5, 10, 250)]);
    page.addMark([93, 105], 250);
    page.drag(99, 60, lines);
    const { geometry } = page;
    expect(listSourceSlices(geometry)).toHaveLength(5);
    expect(lines.flatMap((line) => splitSourceRect(geometry, line))).toHaveLength(lines.length);
    expect(page.items[0]).toMatchObject({
      rects: [lines[7], lines[9]].map((line) => mapSourceRect(geometry, line)),
    });
    page.drag(130, -500);
    expect([page.page.space, page.listTops()]).toEqual([null, [93, 105]]);
  });

  it('adds a margin at the displayed side, and keeps the part that holds notes', () => {
    const page = new DisplayedPage(rotation);
    page.addMark([50]);
    const marginPt = getEnlargedMarginPt(page.geometry, 'right', 0.5);
    page.page = setMargin(page.page, page.geometry, 'right', marginPt);
    expect(getDisplayedSize(page.geometry)).toEqual({ width: 600, height: 400 });
    expect(getOccupiedMarginPt(page.geometry, 'right', page.items)).toBe(0);
    page.addMark([50], 350);
    expect(getOccupiedMarginPt(page.geometry, 'right', page.items)).toBe(54);
  });
});

it('opens and closes whole lines of ruled paper', () => {
  const page = new DisplayedPage(0, 'lined');
  page.drag(100, 80);
  expect(page.heightPt).toBe(400 + 3 * 24);
  page.drag(150, -30);
  expect(page.heightPt).toBe(400 + 2 * 24);
});
