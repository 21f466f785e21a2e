import { PAGE_TEXT_VERSION } from '../../domain/text/pageText';
import type { RevisionRepository } from '../api/revisions';
import { sql } from '../database/sql';
import { applyVersionUpdate } from '../operations/applyVersionUpdate';
import { HAS_ITEMS } from '../rows/itemRows';
import { selectIndexCandidates } from '../rows/pageTextIndex';
import { requireRow } from '../StorageError';
import type { StorageContext } from './StorageContext';

export function createRevisionRepository({ database, files }: StorageContext): RevisionRepository {
  return {
    listItemPageIds: (documentId) =>
      database.selectRows(
        sql`SELECT json_quote(id) FROM pages WHERE document_id = ${documentId} AND ${HAS_ITEMS}`,
      ),

    listPageTexts: (pageIds) =>
      database.selectRows(sql`
        SELECT json_quote(text) FROM json_each(${pageIds}) CROSS JOIN pages ON pages.id = value
        CROSS JOIN page_texts USING (page_key) WHERE version = ${PAGE_TEXT_VERSION} ORDER BY key`),

    // Each stroke of a PDF belongs to an item, so the strokes need not be read.
    listAnnotatedPdfIds: () =>
      database.selectRows(sql`
        SELECT json_quote(id) FROM documents
        WHERE kind = 'pdf' AND trash_root_id IS NULL AND NOT is_encrypted AND id IN (
          SELECT document_id FROM pages WHERE page_key IN (SELECT page_key FROM items))
        ORDER BY modified_at DESC`),

    filterByPhrase: (documentIds, foldedPhrase) =>
      database.selectRows(sql`
        SELECT DISTINCT json_quote(document_id) FROM (${selectIndexCandidates(foldedPhrase)})
        CROSS JOIN pages USING (page_key) CROSS JOIN folded_page_texts USING (page_key)
        WHERE document_id IN (SELECT value FROM json_each(${documentIds}))
          AND instr(text, ${foldedPhrase})`),

    async applyUpdate(update) {
      const { file } = update;
      await files.syncFile(file);
      return database.commitOperation(async (transaction) => {
        requireRow(await files.recordFileSize(transaction, file.id), `path ${file.path}`);
        return applyVersionUpdate(transaction, update);
      });
    },
  };
}
