import { expect, it } from 'vitest';
import { getCropRect, getUsualMargins } from './cropMargins';

const geometry = { widthPt: 400, heightPt: 800, rotation: 0 } as const;
const MARGINS = { left: 0.25, top: 0.125, right: 0.25, bottom: 0.125 };
const NO_MARGINS_PT = { left: 0, top: 0, right: 0, bottom: 0 };

it('crops facing pages to one size, and ignores a cover', () => {
  const samples = [0, 1, 2, 3, 4, 5].map((pdfPageIndex) => ({
    pdfPageIndex,
    geometry,
    contentBounds:
      pdfPageIndex === 0
        ? { x: 0, y: 0, width: 400, height: 800 }
        : { x: pdfPageIndex % 2 ? 86 : 46, y: 106, width: 268, height: 588 },
  }));
  const rects = getUsualMargins(samples).map((margins) => getCropRect(geometry, margins)!);
  expect(rects.map((rect) => Object.values(rect).map(Math.round))).toEqual([
    [40, 100, 280, 600],
    [80, 100, 280, 600],
  ]);
});

it('grows to the content and to the items of a page, but not past the page', () => {
  const contentBounds = { x: 50, y: 200, width: 100, height: 100 };
  const itemBounds = { x: 200, y: 780, width: 20, height: 40 };
  expect(getCropRect(geometry, MARGINS, contentBounds, itemBounds)).toEqual({
    x: 44,
    y: 100,
    width: 256,
    height: 700,
  });
});

it('shows all of an added margin', () => {
  const space = { marginsPt: { ...NO_MARGINS_PT, right: 150 }, gaps: [] };
  expect(getCropRect({ ...geometry, space }, MARGINS)).toEqual({
    x: 100,
    y: 0,
    width: 450,
    height: 800,
  });
});

it('shows space that is inserted below the text', () => {
  const space = {
    marginsPt: NO_MARGINS_PT,
    gaps: [{ axis: 'y', offsetPt: 750, sizePt: 100 }],
  } as const;
  expect(getCropRect({ ...geometry, space }, MARGINS)).toEqual({
    x: 100,
    y: 100,
    width: 200,
    height: 750,
  });
});
