import { getItemKey } from '../domain/changes/changeSet';
import { filterItems } from '../domain/items/itemOperations';
import type { ItemOfType, ItemType, PageItem } from '../domain/items/pageItems';
import type { ItemRepository } from '../storage/api/items';
import type { DocumentModel } from './DocumentModel';

/**
 * Passes all of a document's items of `type`, saved or not, to `handleItems`: once they are read,
 * and again after each change of them until `signal` aborts. Resolves after the first call.
 */
export async function observeItemsOfType<Type extends ItemType & PageItem['kind']>(
  model: DocumentModel,
  items: Pick<ItemRepository, 'listDocumentItems'>,
  type: Type,
  handleItems: (items: ItemOfType<Type>[]) => void,
  signal: AbortSignal,
): Promise<void> {
  const itemsByKey = new Map<string, ItemOfType<Type>>();
  let isLoaded = false;
  await model.observeItems(
    () => items.listDocumentItems(model.documentId, [type]),
    (change) => {
      const [removed, added] = [filterItems(change.removed, type), filterItems(change.added, type)];
      for (const item of removed) itemsByKey.delete(getItemKey(item));
      for (const item of added) itemsByKey.set(getItemKey(item), item);
      if (isLoaded && removed.length + added.length > 0) handleItems([...itemsByKey.values()]);
    },
    signal,
  );
  isLoaded = true;
  handleItems([...itemsByKey.values()]);
}
