import type { Document } from '../../domain/entities';
import { createId } from '../../domain/id';
import { getPreviousVersionName } from '../../domain/library/names';
import type { VersionUpdate } from '../api/revisions';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import { readDocument, recomputeTotals } from '../rows/documentRows';
import { recordTrashChange } from '../rows/entryRows';
import { readPages } from '../rows/pageRows';
import { StorageError } from '../StorageError';
import { copyDocuments } from './copyContent';
import { deleteFileContent, replaceItems, selectPageKeys } from './replaceContent';
import { replacePages } from './replacePages';

async function deleteDerivedContent(
  transaction: Transaction,
  { plan, isEncrypted }: VersionUpdate,
): Promise<void> {
  const pageIds = plan.pages.flatMap((page) =>
    isEncrypted || (page.paperStyle === null && plan.filePages[page.pdfPageIndex].version === 'new')
      ? page.id
      : [],
  );
  await deleteFileContent(transaction, pageIds);
  if (!isEncrypted) return;
  await transaction.runStatement(sql`
    UPDATE items SET folded_quote = NULL, data = json_replace(data, '$.quotedText', NULL)
    WHERE page_key IN (${selectPageKeys(pageIds)}) AND json_valid(data)`);
}

/** Points the bookmarks, and the recordings' page visits, at the pages that have their text. */
async function redirectReferences(
  transaction: Transaction,
  { document: { id }, plan: { bookmarks, successorIds } }: VersionUpdate,
): Promise<void> {
  await transaction.runStatement(sql`
    UPDATE pages SET bookmark_label = value ->> 'label' FROM json_each(${bookmarks})
    WHERE pages.id = value ->> 'pageId'`);
  const clips = await transaction.selectRows<[string, { pageId: string }[]]>(
    sql`SELECT json_array(id, json(page_visits)) FROM clips WHERE document_id = ${id}`,
  );
  for (const [clipId, visits] of clips) {
    if (!visits.some(({ pageId }) => pageId in successorIds)) continue;
    const newVisits = visits.map((visit) => ({
      ...visit,
      pageId: successorIds[visit.pageId] ?? visit.pageId,
    }));
    transaction.recordChange({ type: 'clip', documentId: id, clipId });
    await transaction.runStatement(
      sql`UPDATE clips SET page_visits = ${newVisits} WHERE document_id = ${id} AND id = ${clipId}`,
    );
  }
}

export async function applyVersionUpdate(
  transaction: Transaction,
  update: VersionUpdate,
): Promise<Document> {
  const { plan, file, isEncrypted, importedDocumentId } = update;
  const document = await readDocument(transaction, update.document.id);
  const { id: documentId, readingPosition } = document;
  if (
    document.fileId !== update.document.fileId ||
    document.modifiedAt !== update.document.modifiedAt
  ) {
    const message = `documentId ${documentId} changed after modifiedAt ${update.document.modifiedAt}`;
    throw new StorageError('DOCUMENT_CHANGED', message);
  }
  const now = Date.now();
  const name = getPreviousVersionName(document.name);
  await copyDocuments(transaction, [
    { ...document, sourceId: documentId, id: createId(), name, deletedAt: now },
  ]);
  transaction.recordChange({ type: 'pages', documentId });
  transaction.recordChange({ type: 'file', documentId, fileId: file.id });
  transaction.recordChange({ type: 'version', documentId });
  const position = readingPosition && {
    ...readingPosition,
    pageId: plan.successorIds[readingPosition.pageId] ?? readingPosition.pageId,
  };
  await transaction.runStatement(sql`
    UPDATE documents SET file_id = ${file.id}, is_encrypted = ${isEncrypted}, modified_at = ${now},
      reading_position = ${position}
    WHERE id = ${documentId}`);
  await replacePages(transaction, documentId, await readPages(transaction, documentId), plan.pages);
  await replaceItems(transaction, update.itemsByPageId);
  await deleteDerivedContent(transaction, update);
  await redirectReferences(transaction, update);
  if (importedDocumentId !== null) {
    await transaction.runStatement(sql`
      UPDATE documents SET deleted_at = ${now}, trash_root_id = id
      WHERE id = ${importedDocumentId} AND trash_root_id IS NULL`);
    await recordTrashChange(transaction, 'trashed', [importedDocumentId]);
  }
  return recomputeTotals(transaction, documentId);
}
