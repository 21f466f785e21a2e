import { findNameError, type EntryKind } from '../../domain/library/names';
import { sql } from '../database/sql';
import { copyEntries } from '../operations/copyEntries';
import { createDocument } from '../operations/createDocument';
import { findDuplicatePdf } from '../operations/findDuplicatePdf';
import { buildDocument, findDocument, SELECT_DOCUMENTS } from '../rows/documentRows';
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
import { buildPdfPages } from '../rows/pageRows';
import { readPlacements, selectFolderName } from '../rows/placementRows';
import type { LibraryRepository } from '../api/library';
import { requireRow } from '../StorageError';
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
  return {
    subscribe: (listener) => database.subscribe('libraryChange', listener),

    deferNotifications: (task) => database.deferLibraryEvents(task),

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
        SELECT page_index FROM documents JOIN pages ON pages.id = reading_position ->> 'pageId'
        WHERE documents.id = ${documentId}`);
      const annotationCount = await database.selectNumber(sql`
        SELECT count(*) FROM pages JOIN items USING (page_key)
        WHERE document_id = ${documentId} AND kind = 'annotation'`);
      return { currentPageIndex, annotationCount };
    },

    findDuplicatePdf: (file) => findDuplicatePdf(database, fileSystem, file),

    createFolder: (name, parentId) =>
      database.changeLibrary(async (session) => {
        assertValidName(name, 'folder');
        return insertFolder(session, buildFolder(name, await resolveParentId(session, parentId)));
      }),

    createNotebook(name, folderId, pages) {
      const document = buildDocument({ name, folderId, fileId: null, encrypted: false });
      const indexedPages = pages.map((page, pageIndex) => ({ page, pageIndex }));
      return database.changeLibrary((session) => createDocument(session, document, indexedPages));
    },

    async createPdf({ name, folderId, file, pageCount, leadingGeometries, encrypted }) {
      await files.syncFile(file);
      return database.changeLibrary(async (session) => {
        requireRow(await files.recordFileSize(session, file.id), `path ${file.path}`);
        const document = buildDocument({ name, folderId, fileId: file.id, encrypted });
        return createDocument(session, document, buildPdfPages(pageCount, leadingGeometries));
      });
    },

    renameEntry: (entryRef, name) =>
      database.changeLibrary(async (session) => {
        const entry = await readEntry(session, entryRef);
        assertValidName(name, entry.kind);
        return updateEntry(session, { ...entry, name });
      }),

    moveEntries: (entryRefs, parentId) =>
      database.changeLibrary(async (session) => {
        await assertValidTarget(session, entryRefs, parentId);
        for (const entryRef of entryRefs) {
          await updateEntry(session, { ...(await readEntry(session, entryRef)), parentId });
        }
        return readPlacements(
          session,
          entryRefs.map(({ id }) => id),
        );
      }),

    copyEntries: (entryRefs, folderId) =>
      database.changeLibrary((session) => copyEntries(session, entryRefs, folderId)),

    saveReadingPosition: (documentId, position) =>
      database.changeLibrary(async (session) => {
        const hasPage = sql`EXISTS (
          SELECT 1 FROM pages WHERE id = ${position?.pageId ?? null} AND document_id = ${documentId})`;
        await session.runStatement(sql`
          UPDATE documents SET last_opened_at = ${Date.now()},
            reading_position = iif(${hasPage}, ${position}, reading_position)
          WHERE id = ${documentId}`);
      }),
  };
}
