import type { PageItem } from '../../domain/pageItems';
import { sql } from '../database/sql';
import { commitChange } from '../operations/commitChange';
import { listItemFileIds, readItems } from '../rows/itemRows';
import type { ItemRepository } from '../api/items';
import type { StorageContext } from './StorageContext';

/** Neither a page in view nor a new stroke waits behind queued indexing or thumbnails. */
const CANVAS_PRIORITY = 1;

export function createItemRepository({ database, files }: StorageContext): ItemRepository {
  return {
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

    commitChange: (documentId, change) =>
      database.changeLibrary(async (session) => {
        for (const fileId of listItemFileIds(change.added)) {
          await files.recordFileSize(session, fileId);
        }
        await commitChange(session, documentId, change);
      }, CANVAS_PRIORITY),
  };
}
