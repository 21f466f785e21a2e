import type { InkStyle } from '../ink/inkPath';
import { getDefinition, isBlendedItem, isScreenOnlyItem } from './itemOperations';
import type { PageItem } from './pageItems';

/**
 * Returns the items that take a new colour, and the tool whose palette suits them. Marker strokes
 * and tape keep theirs beside other items, which would be illegible on their own colour.
 */
export function findRecolorableItems(items: readonly PageItem[]): {
  coloredItems: Extract<PageItem, { color: string }>[];
  tool: InkStyle['tool'];
} {
  const coloredItems = items.filter(
    (item): item is Extract<PageItem, { color: string }> =>
      getDefinition(item).applyColor !== null &&
      !(item.kind === 'embeddedEdit' && item.markType === 'stamp'),
  );
  const opaqueItems = coloredItems.filter(
    (item) => !isBlendedItem(item) && !isScreenOnlyItem(item),
  );
  return opaqueItems.length > 0
    ? { coloredItems: opaqueItems, tool: 'pen' }
    : { coloredItems, tool: 'marker' };
}
