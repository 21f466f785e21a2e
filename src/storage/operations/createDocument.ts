import type { IndexedPage } from '../../domain/changes/changeSet';
import type { Document } from '../../domain/entities';
import type { Session } from '../database/Session';
import { insertDocuments, recomputeTotals } from '../rows/documentRows';
import { upsertPages } from '../rows/pageRows';

export async function createDocument(
  session: Session,
  document: Document,
  pages: readonly IndexedPage[],
): Promise<Document> {
  await insertDocuments(session, [document]);
  await upsertPages(session, document.id, pages);
  return recomputeTotals(session, document.id);
}
