import type { Document, Page } from '../../domain/entities';
import type { NewPdf } from '../api/library';
import type { Transaction } from '../database/Transaction';
import { buildDocument, insertDocuments, recomputeTotals } from '../rows/documentRows';
import { insertPdfPages, upsertPages } from '../rows/pageRows';

export async function insertNotebook(
  transaction: Transaction,
  { name, folderId }: Pick<Document, 'name' | 'folderId'>,
  pages: readonly Page[],
): Promise<Document> {
  const document = buildDocument({ name, folderId, fileId: null, encrypted: false });
  await insertDocuments(transaction, [document]);
  await upsertPages(
    transaction,
    document.id,
    pages.map((page, pageIndex) => ({ page, pageIndex })),
  );
  return recomputeTotals(transaction, document.id);
}

export async function insertPdf(
  transaction: Transaction,
  fileId: string,
  { name, folderId, encrypted, pageCount, leadingGeometries }: Omit<NewPdf, 'file'>,
): Promise<Document> {
  const document = buildDocument({ name, folderId, fileId, encrypted });
  await insertDocuments(transaction, [document]);
  await insertPdfPages(transaction, document.id, pageCount, leadingGeometries);
  return recomputeTotals(transaction, document.id);
}
