import type { InkStyle } from '../ink/inkPath';
import type { PageItem } from './pageItems';

type ColoredItem = Extract<PageItem, { color: string }>;

/**
 * Returns the items that take a new colour, and the tool whose palette suits them. Marker strokes
 * keep theirs beside other items, which would be illegible on a highlight of their own colour.
 */
export function findRecolorableItems(items: readonly PageItem[]): {
  coloredItems: ColoredItem[];
  tool: InkStyle['tool'];
} {
  const coloredItems = items.filter((item) => 'color' in item);
  const opaqueItems = coloredItems.filter(
    (item) => item.kind !== 'stroke' || item.tool !== 'marker',
  );
  return opaqueItems.length > 0
    ? { coloredItems: opaqueItems, tool: 'pen' }
    : { coloredItems, tool: 'marker' };
}
