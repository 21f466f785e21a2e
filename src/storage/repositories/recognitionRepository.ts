import type { RecognitionRepository } from '../api/recognition';
import type { Database } from '../database/Database';
import { sql } from '../database/sql';
import {
  addRecognisedPage,
  IS_PAGE_RECOGNISED,
  RECOGNISED_LINES,
} from '../rows/recognisedTextRows';

export function createRecognitionRepository(database: Database): RecognitionRepository {
  return {
    saveLines: ({ id, fileId }, pageId, lines) =>
      database.commitOperation(async (transaction) => {
        const hasFile = await transaction.selectNumber(
          sql`SELECT count(*) FROM documents WHERE id = ${id} AND file_id = ${fileId}`,
        );
        if (!hasFile || !(await addRecognisedPage(transaction, id, [pageId, lines]))) return;
        // As after a repair, a snapshot rewrites the document, but a restore sees the same version.
        await transaction.runStatement(sql`
          UPDATE documents SET revision = revision + 1, repair_count = repair_count + 1
          WHERE id = ${id}`);
      }),

    getLines: (pageId) =>
      database.selectRow(sql`
        SELECT lines FROM pages CROSS JOIN recognised_texts USING (page_key)
        WHERE id = ${pageId} AND json_valid(lines)`),

    listDocumentLines: (documentId) =>
      database.selectRows(sql`
        SELECT json_array(pdf_page_index, ifnull(${RECOGNISED_LINES}, json_array()))
        FROM pages WHERE document_id = ${documentId} AND ${IS_PAGE_RECOGNISED}`),

    listUnrecognisedPageIndexes: (documentId) =>
      database.selectRows(sql`
        SELECT pdf_page_index FROM pages
        CROSS JOIN page_texts INDEXED BY page_texts_scanned USING (page_key)
        WHERE document_id = ${documentId} AND is_scan AND NOT ${IS_PAGE_RECOGNISED}
        ORDER BY pdf_page_index`),

    listQueuedDocumentIds: () =>
      database.selectRows(
        sql`SELECT json_quote(document_id) FROM recognition_queue ORDER BY rowid`,
      ),

    enqueueDocument: (documentId) =>
      database.writeBookkeeping((session) =>
        session.runStatement(sql`
          INSERT OR IGNORE INTO recognition_queue SELECT id FROM documents WHERE id = ${documentId}`),
      ),

    dequeueDocument: (documentId) =>
      database.writeBookkeeping((session) =>
        session.runStatement(sql`DELETE FROM recognition_queue WHERE document_id = ${documentId}`),
      ),
  };
}
