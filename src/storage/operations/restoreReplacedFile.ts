import type { Document, Page } from '../../domain/entities';
import { createId } from '../../domain/id';
import { getPreviousVersionName } from '../../domain/library/names';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { recomputeTotals } from '../rows/documentRows';
import { PAGE_TUPLE, readPages, unpackPage, type PageTuple } from '../rows/pageRows';
import { copyClips } from './copyClips';
import { copyPageContent, type IdPair } from './copyContent';
import { insertPdf } from './createDocument';
import { replacePages } from './replacePages';

/** The ID of a page of the file, or the paper that was added between two. */
export type ReplacedPage = string | PageTuple;

/**
 * Adds the file that a page plan replaced as a document beside `document`, which stays as it is.
 * Its pages were `oldPages`. Each gets that page's current content and space or, if the plan deleted the
 * page, the content of its copy in the trash.
 */
export async function restoreReplacedFile(
  transaction: Transaction,
  document: Document,
  fileId: string,
  oldPages: readonly ReplacedPage[],
): Promise<Document> {
  const trashedCopyId = await transaction.selectRow<string>(sql`
    SELECT json_quote(id) FROM documents WHERE file_id = ${fileId} AND deleted_at IS NOT NULL
    ORDER BY deleted_at DESC LIMIT 1`);
  const trashedPages = trashedCopyId ? await readPages(transaction, trashedCopyId) : [];
  const oldPageIds = oldPages.map((page) => (typeof page === 'string' ? page : page[0]));
  const remainingPages = await transaction.selectRows<PageTuple | null>(sql`
    SELECT iif(pages.id IS NULL, 'null', ${PAGE_TUPLE})
    FROM json_each(${oldPageIds}) LEFT JOIN pages ON pages.id = value`);
  const contentPages = remainingPages.map((tuple, index) =>
    tuple ? unpackPage(tuple) : trashedPages.at(index),
  );
  const contentPageIds = contentPages.map((page) => page?.id);
  const { folderId, encrypted } = document;
  const name = getPreviousVersionName(document.name);
  const restored = await insertPdf(transaction, fileId, {
    name,
    folderId,
    encrypted,
    pageCount: oldPages.filter((page) => typeof page === 'string').length,
  });
  const pdfPages = await readPages(transaction, restored.id);
  let pdfPageIndex = 0;
  const pages = oldPages.map((oldPage, index): Page => {
    const page =
      typeof oldPage === 'string'
        ? pdfPages[pdfPageIndex++]
        : { ...unpackPage(oldPage), id: createId() };
    const space = contentPages[index]?.space;
    return space === page.space ? page : { ...page, space };
  });
  await replacePages(transaction, restored.id, pdfPages, pages);
  await copyPageContent(
    transaction,
    contentPageIds.flatMap((id, index): IdPair[] => (id ? [[id, pages[index].id]] : [])),
  );
  const pageIdPairs = oldPageIds.map((id, index): IdPair => [id, pages[index].id]);
  await copyClips(transaction, [[document.id, restored.id]], pageIdPairs, 'all');
  return recomputeTotals(transaction, restored.id);
}
