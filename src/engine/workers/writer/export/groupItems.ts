import { intersectsRect } from '../../../../domain/geometry/geometry';
import {
  getItemBounds,
  getItemGroupId,
  getItemLayer,
  isBlendedItem,
  isGroupItem,
  isStroke,
} from '../../../../domain/items/itemOperations';
import type { PageItem, Stroke } from '../../../../domain/items/pageItems';
import { sortInDrawingOrder } from '../../../../domain/rendering/displayList';

/** What is written as one PDF annotation. */
export interface ItemGroup {
  /** One item, or strokes of one layer. */
  readonly items: PageItem[];
  /** Gives the annotation its name, dates and note. */
  owner: PageItem;
}

/** Whether adding `stroke` to `group` would put it beneath an older stroke of another colour. */
function wouldBeOccluded(stroke: Stroke, group: ItemGroup, groups: readonly ItemGroup[]): boolean {
  if (isBlendedItem(stroke) || groups.at(-1) === group) return false;
  const occludesStroke = (other: PageItem): boolean =>
    isStroke(other) &&
    other.color !== stroke.color &&
    intersectsRect(getItemBounds(other), getItemBounds(stroke));
  return groups
    .slice(groups.lastIndexOf(group) + 1)
    .some(({ items }) => items.some(occludesStroke));
}

/**
 * Returns the groups in drawing order. An ink annotation with both tools becomes two groups,
 * because they lie in different layers; it owns the upper one.
 */
export function groupItems(items: readonly PageItem[]): ItemGroup[] {
  const groups: ItemGroup[] = [];
  const lastGroups = new Map<string | null, ItemGroup>();
  for (const item of sortInDrawingOrder(items)) {
    if (isStroke(item)) {
      const groupId = getItemGroupId(item);
      let group = lastGroups.get(groupId);
      if (
        !group ||
        getItemLayer(group.items[0]) !== getItemLayer(item) ||
        wouldBeOccluded(item, group, groups)
      ) {
        group = { items: [], owner: item };
        lastGroups.set(groupId, group);
        groups.push(group);
      }
      group.items.push(item);
    } else if (isGroupItem(item)) {
      const group = lastGroups.get(item.id);
      if (group) group.owner = item;
    } else {
      groups.push({ items: [item], owner: item });
    }
  }
  return groups;
}
