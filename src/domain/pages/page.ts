import type { Page } from '../entities';
import type { PageGeometry } from '../geometry/pageGeometry';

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

/** Whether both lists show the same PDF pages at the same indexes and coordinates. */
export function haveEqualSources(first: readonly Page[], second: readonly Page[]): boolean {
  const isEqual = ({ pdfPageIndex, space }: Page, index: number): boolean =>
    pdfPageIndex === second[index].pdfPageIndex && space?.gaps === second[index].space?.gaps;
  return first.length === second.length && first.every(isEqual);
}

/** The PDF writer handles neither added space nor paper among the pages of a file. */
export function assertExportablePages(pages: readonly Page[]): void {
  const hasPdfPages = pages.some((page) => page.paperStyle === null);
  const pageIndex = pages.findIndex((page) => page.space || (hasPdfPages && page.paperStyle));
  if (pageIndex >= 0) {
    throw new TypeError(
      `pages[${pageIndex}] has space or is paper in a PDF, which the writer does not support`,
    );
  }
}
