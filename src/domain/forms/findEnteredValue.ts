import type { Rect } from '../geometry/geometry';
import { acceptsEnteredValue, getWidgetKey, type FormField } from './formField';

/** A page's ID, or its index where pages have no ID. Undefined for a page that was removed. */
type PageKey = string | number | undefined;

/** Identifies a widget within a document. `sourceRect` is in source points. */
export function getLocationKey(pageKey: PageKey, sourceRect: Rect): string {
  return `${pageKey} ${getWidgetKey(sourceRect)}`;
}

/**
 * Returns the value of the first widget of `field` that has an item, or null if the file's value
 * applies. The keys of `itemsByLocation` are results of `getLocationKey`.
 */
export function findEnteredValue(
  field: FormField,
  itemsByLocation: Pick<ReadonlyMap<string, { readonly value: string }>, 'get'>,
  getPageKey: (pageIndex: number) => PageKey = (pageIndex) => pageIndex,
): string | null {
  if (!acceptsEnteredValue(field)) return null;
  for (const { pageIndex, rect, sourceRect = rect } of field.widgets) {
    const item = itemsByLocation.get(getLocationKey(getPageKey(pageIndex), sourceRect));
    if (item) return item.value === field.fileValue ? null : item.value;
  }
  return null;
}
