import { listItemFileIds } from '../../domain/items/itemOperations';
import { sql } from '../database/sql';
import { applyPagePlan } from '../operations/applyPagePlan';
import { readDocument, recomputeTotals } from '../rows/documentRows';
import { insertPdfPages, readPages } from '../rows/pageRows';
import type { PageRepository } from '../api/pages';
import { requireRow } from '../StorageError';
import type { StorageContext } from './StorageContext';

export function createPageRepository({ database, files }: StorageContext): PageRepository {
  return {
    listPages: (documentId) => database.runTask((session) => readPages(session, documentId)),

    getFirstPage: (documentId) =>
      database.runTask(async (session) => (await readPages(session, documentId, 1)).at(0) ?? null),

    async countPdfPages({ id, fileId }) {
      const [pageCount = 0] = await database.selectRows<number>(sql`
        SELECT iif(has_edited_pages, (
          SELECT count(pdf_page_index) FROM pages WHERE document_id = documents.id), page_count)
        FROM documents WHERE id = ${id} AND file_id = ${fileId}`);
      return pageCount;
    },

    ensurePdfPages: (documentId, pageCount) =>
      database.commitOperation(async (transaction) => {
        if ((await readDocument(transaction, documentId)).pageCount > 0) return;
        transaction.recordChange({ type: 'pages', documentId });
        await insertPdfPages(transaction, documentId, pageCount);
        await recomputeTotals(transaction, documentId);
      }),

    savePageGeometries: ({ id, fileId }, pages) =>
      database.writeCache(async (session) => {
        await session.runStatement(sql`
        WITH measured (page_key, geometry) AS MATERIALIZED (
          SELECT page_key, value ->> 'geometry'
          FROM json_each(${pages}) CROSS JOIN pages ON pages.id = value ->> 'id'
          CROSS JOIN documents ON documents.id = document_id
          WHERE documents.id = ${id} AND file_id = ${fileId} AND NOT is_encrypted)
        UPDATE pages SET geometry = measured.geometry FROM measured
        WHERE pages.page_key = measured.page_key`);
      }),

    async applyPagePlan(plan, file, redactedPages, buildChange) {
      if (file) await files.syncFile(file);
      const document = await database.commitOperation(async (transaction) => {
        if (file) requireRow(await files.recordFileSize(transaction, file.id), `path ${file.path}`);
        const redactedItems = redactedPages?.flatMap((page) => page.items) ?? [];
        for (const fileId of new Set(listItemFileIds(redactedItems)))
          await files.recordFileSize(transaction, fileId);
        return applyPagePlan(transaction, plan, file?.id ?? null, redactedPages, buildChange);
      });
      if (plan.target.type === 'replace') await files.deleteReleasedFiles();
      return document;
    },
  };
}
