import { findNameError, type EntryKind } from '../../domain/library/names';
import { sql } from '../database/sql';
import { copyEntries } from '../operations/copyEntries';
import { insertNotebook, insertPdf } from '../operations/createDocument';
import { findDuplicatePdf } from '../operations/findDuplicatePdf';
import { findDocument, SELECT_DOCUMENTS } from '../rows/documentRows';
import { readEntry, updateEntry } from '../rows/entryRows';
import {
  assertValidTarget,
  buildFolder,
  insertFolder,
  readFolderPath,
  resolveParentId,
  SELECT_COUNTED_FOLDERS,
  selectSubtreeIds,
} from '../rows/folderRows';
import { readPlacements, selectFolderName } from '../rows/placementRows';
import { PAGE_INDEX } from '../rows/pageOrder';
import type { LibraryRepository } from '../api/library';
import { requireRow } from '../StorageError';
import { ListingNotifier } from './ListingNotifier';
import type { StorageContext } from './StorageContext';

const SORT_COLUMNS = { name: sql`sort_key`, date: sql`modified_at`, size: sql`size_bytes` };

function assertValidName(name: string, kind: EntryKind): void {
  const error = findNameError(name, kind);
  if (error) throw error;
}

export function createLibraryRepository({
  database,
  files,
  fileSystem,
}: StorageContext): LibraryRepository {
  const notifier = new ListingNotifier(database);
  return {
    subscribe: (listener) => notifier.subscribe(listener),

    deferNotifications: (task) => notifier.deferNotifications(task),

    getDocument: (documentId) => database.runTask((session) => findDocument(session, documentId)),

    listDocuments(folderId, { sortKey, isDescending, limit, offset }) {
      const direction = isDescending ? sql`DESC` : sql`ASC`;
      return database.selectRows(sql`
        ${SELECT_DOCUMENTS} WHERE parent_id IS ${folderId} AND deleted_at IS NULL
        ORDER BY ${SORT_COLUMNS[sortKey]} ${direction}, rowid ${direction}
        LIMIT ${limit} OFFSET ${offset}`);
    },

    listRecentDocuments: (limit) =>
      database.selectRows(sql`
        ${SELECT_DOCUMENTS} WHERE deleted_at IS NULL AND last_opened_at IS NOT NULL
        ORDER BY last_opened_at DESC LIMIT ${limit}`),

    listFavouriteDocuments: () =>
      database.selectRows(
        sql`${SELECT_DOCUMENTS} WHERE is_favourite AND deleted_at IS NULL ORDER BY sort_key`,
      ),

    listFolders: (parentId) =>
      database.selectRows(sql`
        ${SELECT_COUNTED_FOLDERS} WHERE parent_id IS ${parentId} AND deleted_at IS NULL
        ORDER BY sort_key`),

    getFolderPath: (folderId) => database.runTask((session) => readFolderPath(session, folderId)),

    getFolderName: (folderId) =>
      database.runTask((session) =>
        session.selectJoinedText(sql`SELECT ${selectFolderName(folderId)}`, ''),
      ),

    countDescendantFiles: (folderId) =>
      database.selectNumber(
        sql`SELECT sum(file_count) FROM folders WHERE id IN (${selectSubtreeIds([folderId])})`,
      ),

    async getDocumentStatistics(documentId) {
      const currentPageIndex = await database.selectNumber(sql`
        SELECT ${PAGE_INDEX} FROM documents JOIN pages ON pages.id = reading_position ->> 'pageId'
        WHERE documents.id = ${documentId}`);
      const annotationCount = await database.selectNumber(sql`
        SELECT sum(CASE kind WHEN 'annotation' THEN 1
          WHEN 'reply' THEN folded_text IS NOT NULL
          WHEN 'embeddedEdit' THEN iif(json_valid(data), -(data ->> 'isDeleted'), 0) END)
        FROM pages JOIN items USING (page_key) WHERE document_id = ${documentId}`);
      return { currentPageIndex, annotationCount };
    },

    findDuplicatePdf: (file) => findDuplicatePdf(database, fileSystem, file),

    createFolder: (name, parentId) =>
      database.commitOperation(async (transaction) => {
        assertValidName(name, 'folder');
        return insertFolder(
          transaction,
          buildFolder(name, await resolveParentId(transaction, parentId)),
        );
      }),

    createNotebook: (name, folderId, pages) =>
      database.commitOperation((transaction) =>
        insertNotebook(transaction, { name, folderId }, pages),
      ),

    async createPdf({ file, ...fields }) {
      await files.syncFile(file);
      return database.commitOperation(async (transaction) => {
        requireRow(await files.recordFileSize(transaction, file.id), `path ${file.path}`);
        return insertPdf(transaction, file.id, fields);
      });
    },

    renameEntry: (entryRef, name) =>
      database.commitOperation(async (transaction) => {
        const entry = await readEntry(transaction, entryRef);
        assertValidName(name, entry.kind);
        return updateEntry(transaction, { ...entry, name });
      }),

    saveFavourites: (documentIds, isFavourite) =>
      database.commitOperation(async (transaction) => {
        transaction.recordChange({ type: 'entries', action: 'updated', entryIds: documentIds });
        await transaction.runStatement(sql`
          UPDATE documents SET is_favourite = ${isFavourite}
          WHERE id IN (SELECT value FROM json_each(${documentIds}))`);
      }),

    moveEntries: (entryRefs, parentId) =>
      database.commitOperation(async (transaction) => {
        await assertValidTarget(transaction, entryRefs, parentId);
        for (const entryRef of entryRefs) {
          await updateEntry(transaction, { ...(await readEntry(transaction, entryRef)), parentId });
        }
        return readPlacements(
          transaction,
          entryRefs.map(({ id }) => id),
        );
      }),

    copyEntries: (entryRefs, folderId) =>
      database.commitOperation((transaction) => copyEntries(transaction, entryRefs, folderId)),

    saveReadingPosition: (documentId, position) =>
      database.commitOperation(async (transaction) => {
        transaction.recordChange({ type: 'readingPosition', documentId });
        const hasPage = sql`EXISTS (
          SELECT 1 FROM pages WHERE id = ${position?.pageId ?? null} AND document_id = ${documentId})`;
        await transaction.runStatement(sql`
          UPDATE documents SET last_opened_at = ${Date.now()},
            reading_position = iif(${hasPage}, ${position}, reading_position)
          WHERE id = ${documentId}`);
      }),
  };
}
