import { listItemFileIds } from '../../domain/items/itemOperations';
import type { PageItem } from '../../domain/items/pageItems';
import { CANVAS_PRIORITY } from '../database/Database';
import { sql } from '../database/sql';
import { commitChange } from '../operations/commitChange';
import { readItems } from '../rows/itemRows';
import type { ItemRepository } from '../api/items';
import type { StorageContext } from './StorageContext';

export function createItemRepository({ database, files }: StorageContext): ItemRepository {
  return {
    saveStatus: database.saveStatus,

    listPageItems: (pageId) =>
      database.runTask((session) => readItems(session, sql`pages.id = ${pageId}`), CANVAS_PRIORITY),

    async listDocumentItems<Kind extends PageItem['kind']>(
      documentId: string,
      kinds?: readonly Kind[],
    ) {
      const items = await database.runTask((session) =>
        readItems(session, sql`document_id = ${documentId}`, kinds),
      );
      return items as Extract<PageItem, { kind: Kind }>[];
    },

    commitChange: (documentId, ...changes) =>
      database.commitOperation(
        async (transaction) => {
          for (const fileId of listItemFileIds(changes.flatMap(({ added }) => added))) {
            await files.recordFileSize(transaction, fileId);
          }
          for (const change of changes) await commitChange(transaction, documentId, change);
        },
        { priority: CANVAS_PRIORITY, reservePurpose: 'save' },
      ),
  };
}
