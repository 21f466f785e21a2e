import type { Document } from '../../domain/entities';
import { getBaseName } from '../../domain/library/names';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import { buildDocument, insertDocuments, recomputeTotals } from '../rows/documentRows';
import { buildPdfPages, upsertPages } from '../rows/pageRows';
import { copyClips, copyPageContent, type IdPair } from './copyContent';

/**
 * Adds the file that a page plan replaced as a document beside `document`, which stays as it is.
 * Its pages were `oldPageIds`. Each gets that page's current content or, if the plan deleted the
 * page, the content of its copy in the trash.
 */
export async function restoreReplacedFile(
  session: Session,
  document: Document,
  fileId: string,
  oldPageIds: readonly string[],
): Promise<Document> {
  const contentPageIds = await session.selectRows<string | null>(sql`
    SELECT json_quote(coalesce(
      (SELECT id FROM pages WHERE id = old_page.value),
      (SELECT pages.id FROM documents CROSS JOIN pages ON document_id = documents.id
        WHERE file_id = ${fileId} AND deleted_at IS NOT NULL AND page_index = old_page.key
        ORDER BY deleted_at DESC)))
    FROM json_each(${oldPageIds}) AS old_page`);
  const { folderId, encrypted } = document;
  const name = `${getBaseName(document.name, 'pdf')} (previous version).pdf`;
  const restored = buildDocument({ name, folderId, fileId, encrypted });
  const pages = buildPdfPages(oldPageIds.length);
  await insertDocuments(session, [restored]);
  await upsertPages(session, restored.id, pages);
  await copyPageContent(
    session,
    contentPageIds.flatMap((id, index): IdPair[] => (id ? [[id, pages[index].page.id]] : [])),
  );
  await copyClips(session, [[document.id, restored.id]], 'all');
  return recomputeTotals(session, restored.id);
}
