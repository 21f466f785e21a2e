import type { Page } from '../entities';
import {
  PAGE_SIDES,
  type PageGap,
  type PageGeometry,
  type PageSpace,
} from '../geometry/pageGeometry';

const geometriesByPage = new WeakMap<Page, PageGeometry>();

/**
 * Returns the geometry with the page's margins and gaps, or null for an unmeasured page. The result
 * for one `page` is always the same object, which views use as a cache key.
 */
export function getPageGeometry(page: Page): PageGeometry | null {
  const { geometry, space } = page;
  if (!geometry || !space) return geometry;
  const pageGeometry = geometriesByPage.get(page) ?? { ...geometry, space };
  geometriesByPage.set(page, pageGeometry);
  return pageGeometry;
}

function haveEqualGaps(first: readonly PageGap[] = [], second: readonly PageGap[] = []): boolean {
  const isEqual = ({ axis, offsetPt, sizePt, detours }: PageGap, index: number): boolean =>
    axis === second[index].axis &&
    offsetPt === second[index].offsetPt &&
    sizePt === second[index].sizePt &&
    JSON.stringify(detours) === JSON.stringify(second[index].detours);
  return first.length === second.length && first.every(isEqual);
}

export function haveEqualSpace(first?: PageSpace | null, second?: PageSpace | null): boolean {
  if (!first || !second) return !first && !second;
  return (
    PAGE_SIDES.every((side) => first.marginsPt[side] === second.marginsPt[side]) &&
    haveEqualGaps(first.gaps, second.gaps)
  );
}

/** Whether both lists show the same PDF pages at the same indexes and coordinates. */
export function haveEqualSources(first: readonly Page[], second: readonly Page[]): boolean {
  const isEqual = ({ pdfPageIndex = null, space }: Page, index: number): boolean =>
    pdfPageIndex === (second[index].pdfPageIndex ?? null) &&
    haveEqualGaps(space?.gaps, second[index].space?.gaps);
  return first.length === second.length && first.every(isEqual);
}
