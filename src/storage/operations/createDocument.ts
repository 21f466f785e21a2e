import type { IndexedPage } from '../../domain/changes/changeSet';
import type { Document } from '../../domain/entities';
import type { Transaction } from '../database/Transaction';
import { insertDocuments, recomputeTotals } from '../rows/documentRows';
import { upsertPages } from '../rows/pageRows';

export async function createDocument(
  transaction: Transaction,
  document: Document,
  pages: readonly IndexedPage[],
): Promise<Document> {
  await insertDocuments(transaction, [document]);
  await upsertPages(transaction, document.id, pages);
  return recomputeTotals(transaction, document.id);
}
