import type { Document, Page } from '../../domain/entities';
import { createId } from '../../domain/id';
import { normaliseRotation } from '../../domain/geometry/pageGeometry';
import { listFilePages, type PagePlan, type PlannedPage } from '../../domain/pages/pagePlan';
import type { RedactedPageContent } from '../api/pages';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import {
  buildDocument,
  insertDocuments,
  readDocument,
  recomputeTotals,
} from '../rows/documentRows';
import { createPageIds } from '../rows/pageIds';
import { readPages, upsertPages } from '../rows/pageRows';
import { requireRow } from '../StorageError';
import { copyClips } from './copyClips';
import { copyDocuments, copyPageContent, type IdPair } from './copyContent';
import { redactCopiedPages } from './replaceContent';
import { replacePages } from './replacePages';

interface Source {
  readonly document: Document;
  readonly pages: readonly Page[];
  /** True when the plan keeps every page of this source. */
  readonly isComplete: boolean;
}

async function readSources(session: Session, plan: PagePlan): Promise<Source[]> {
  const sources: Source[] = [];
  for (const [sourceIndex, documentId] of plan.sourceDocumentIds.entries()) {
    const document = await readDocument(session, documentId);
    const pages = await readPages(session, documentId);
    const keptPages = plan.pages.filter(
      (page) => page.type === 'source' && page.sourceIndex === sourceIndex,
    );
    sources.push({ document, pages, isComplete: keptPages.length === pages.length });
  }
  return sources;
}

/** A page of a source keeps its ID. */
function resolvePage(planned: PlannedPage, sources: readonly Source[]): Page {
  if (planned.type === 'paper') {
    const { geometry, paperStyle } = planned;
    return { id: createId(), geometry, paperStyle, pdfPageIndex: null };
  }
  const { sourceIndex, pageIndex, addedRotation } = planned;
  const page = requireRow(
    sources[sourceIndex]?.pages[pageIndex] ?? null,
    `pageIndex ${pageIndex} of sourceIndex ${sourceIndex}`,
  );
  if (page.geometry === null || addedRotation === 0) return page;
  const rotation = normaliseRotation(page.geometry.rotation + addedRotation);
  return { ...page, geometry: { ...page.geometry, rotation } };
}

/** Returns `page` as a page of the written file, which also holds the paper that the plan inserts. */
function convertToPdfPage(page: Page, pdfPageIndex: number, isEncrypted: boolean): Page {
  const geometry = isEncrypted ? null : page.geometry;
  if (page.pdfPageIndex === pdfPageIndex && page.geometry === geometry) return page;
  return { ...page, geometry, paperStyle: null, pdfPageIndex };
}

async function replaceDocument(
  transaction: Transaction,
  { document, pages: oldPages, isComplete }: Source,
  pages: readonly Page[],
  fileId: string | null,
): Promise<Document> {
  const now = Date.now();
  if (!isComplete) {
    await copyDocuments(transaction, [
      { ...document, sourceId: document.id, id: createId(), deletedAt: now },
    ]);
  }
  transaction.recordChange({ type: 'pages', documentId: document.id });
  if (fileId !== null) transaction.recordChange({ type: 'file', documentId: document.id, fileId });
  await replacePages(transaction, document.id, oldPages, pages);
  await transaction.runStatement(
    sql`UPDATE documents SET file_id = coalesce(${fileId}, file_id), modified_at = ${now} WHERE id = ${document.id}`,
  );
  return recomputeTotals(transaction, document.id);
}

async function createFromSources(
  transaction: Transaction,
  sources: readonly Source[],
  pages: readonly Page[],
  document: Document,
  redactedPages: readonly RedactedPageContent[],
): Promise<Document> {
  const pageIds = createPageIds(pages.length);
  const newPages = pages.map((page, pageIndex) => ({
    page: { ...page, id: pageIds[pageIndex] },
    pageIndex,
  }));
  await insertDocuments(transaction, [document]);
  await upsertPages(transaction, document.id, newPages);
  const pageIdPairs = pages.map((page, index): IdPair => [page.id, pageIds[index]]);
  await copyPageContent(transaction, pageIdPairs);
  await redactCopiedPages(transaction, pageIdPairs, redactedPages);
  for (const source of sources) {
    await copyClips(
      transaction,
      [[source.document.id, document.id]],
      pageIdPairs,
      source.isComplete ? 'all' : 'linked',
    );
  }
  return recomputeTotals(transaction, document.id);
}

export async function applyPagePlan(
  transaction: Transaction,
  plan: PagePlan,
  fileId: string | null,
  redactedPages: readonly RedactedPageContent[] = [],
): Promise<Document> {
  const sources = await readSources(transaction, plan);
  const encrypted = sources.some((source) => source.document.encrypted);
  const filePages = listFilePages(
    plan.pages,
    sources.map((source) => source.pages),
  );
  let pdfPageCount = 0;
  const pages = plan.pages.map((planned, pageIndex) => {
    const page = resolvePage(planned, sources);
    const isInFile = fileId !== null && filePages[pageIndex] !== null;
    return isInFile ? convertToPdfPage(page, pdfPageCount++, encrypted) : page;
  });
  const distinctPageCount = new Set(pages.map((page) => page.id)).size;
  if (pages.length === 0 || distinctPageCount !== pages.length) {
    throw new RangeError(`plan.pages has ${pages.length} pages, ${distinctPageCount} distinct`);
  }
  if (plan.target.type === 'replace')
    return replaceDocument(transaction, sources[0], pages, fileId);
  const { name, folderId } = plan.target;
  const document = buildDocument({ name, folderId, fileId, encrypted });
  return createFromSources(transaction, sources, pages, document, redactedPages);
}
