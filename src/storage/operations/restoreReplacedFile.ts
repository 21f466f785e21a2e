import type { Document } from '../../domain/entities';
import { getBaseName } from '../../domain/library/names';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { recomputeTotals } from '../rows/documentRows';
import { readPages } from '../rows/pageRows';
import { copyClips } from './copyClips';
import { copyPageContent, type IdPair } from './copyContent';
import { insertPdf } from './createDocument';

/**
 * Adds the file that a page plan replaced as a document beside `document`, which stays as it is.
 * Its pages were `oldPageIds`. Each gets that page's current content or, if the plan deleted the
 * page, the content of its copy in the trash.
 */
export async function restoreReplacedFile(
  transaction: Transaction,
  document: Document,
  fileId: string,
  oldPageIds: readonly string[],
): Promise<Document> {
  const trashedCopyId = await transaction.selectRow<string>(sql`
    SELECT json_quote(id) FROM documents WHERE file_id = ${fileId} AND deleted_at IS NOT NULL
    ORDER BY deleted_at DESC LIMIT 1`);
  const trashedPages = trashedCopyId ? await readPages(transaction, trashedCopyId) : [];
  const remainingIds = await transaction.selectRows<string | null>(sql`
    SELECT json_quote(pages.id) FROM json_each(${oldPageIds}) LEFT JOIN pages ON pages.id = value`);
  const contentPageIds = remainingIds.map((id, index) => id ?? trashedPages.at(index)?.id);
  const { folderId, encrypted } = document;
  const name = `${getBaseName(document.name, 'pdf')} (previous version).pdf`;
  const restored = await insertPdf(transaction, fileId, {
    name,
    folderId,
    encrypted,
    pageCount: oldPageIds.length,
  });
  const pages = await readPages(transaction, restored.id);
  await copyPageContent(
    transaction,
    contentPageIds.flatMap((id, index): IdPair[] => (id ? [[id, pages[index].id]] : [])),
  );
  const pageIdPairs = oldPageIds.map((id, index): IdPair => [id, pages[index].id]);
  await copyClips(transaction, [[document.id, restored.id]], pageIdPairs, 'all');
  return recomputeTotals(transaction, restored.id);
}
