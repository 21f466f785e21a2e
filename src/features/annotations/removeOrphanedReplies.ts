import type { DocumentModel } from '../../documents/DocumentModel';
import type { ChangeSet } from '../../domain/changes/changeSet';
import { filterItems, isAnnotation } from '../../domain/items/itemOperations';

/** A `ChangeRule`. A text box is exempt, because it is also removed while it is blank. */
export function removeOrphanedReplies({ contents }: DocumentModel, change: ChangeSet): ChangeSet {
  const parents = [
    ...change.removed.filter(
      (item) => isAnnotation(item) && !contents.getContent(item.pageId)?.getItem(item.id),
    ),
    ...filterItems(change.added, 'embeddedEdit').filter(({ isDeleted }) => isDeleted),
  ];
  const removed = parents.flatMap(({ id, pageId }) =>
    filterItems(contents.getContent(pageId)?.objects ?? [], 'reply').filter(
      ({ parentId }) => parentId === id,
    ),
  );
  return { removed, added: [] };
}
