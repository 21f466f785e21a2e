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
