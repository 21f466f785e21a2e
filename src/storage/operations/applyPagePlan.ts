import type { Document, Page } from '../../domain/entities';
import { createId } from '../../domain/id';
import { normaliseRotation } from '../../domain/geometry/pageGeometry';
import {
  isInsertionPlan,
  listFilePages,
  type PagePlan,
  type PlannedPage,
} from '../../domain/pages/pagePlan';
import type { PlanChangeBuilder, RedactedPageContent } from '../api/pages';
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
import { commitChange } from './commitChange';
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

/** A page of the result, and the ID of the page whose content it gets, if that is another one. */
interface ResultPage {
  readonly page: Page;
  readonly origin: { readonly sourceIndex: number; readonly pageId: string } | null;
}

/** One document can be several of `sources`, so each is copied separately. */
async function copySourceContent(
  transaction: Transaction,
  sources: readonly Source[],
  resultPages: readonly ResultPage[],
  documentId: string,
  redactedPages: readonly RedactedPageContent[],
): Promise<void> {
  for (const [sourceIndex, { document, isComplete }] of sources.entries()) {
    const pageIdPairs = resultPages.flatMap(({ page, origin }): IdPair[] =>
      origin?.sourceIndex === sourceIndex ? [[origin.pageId, page.id]] : [],
    );
    if (pageIdPairs.length === 0) continue;
    await copyPageContent(transaction, pageIdPairs);
    await redactCopiedPages(transaction, pageIdPairs, redactedPages);
    const scope = isComplete ? 'all' : 'linked';
    await copyClips(transaction, [[document.id, documentId]], pageIdPairs, scope);
  }
}

async function replaceDocument(
  transaction: Transaction,
  { document, pages: oldPages, isComplete }: Source,
  pages: readonly Page[],
  fileId: string | null,
): Promise<void> {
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
}

/** Only the pages of a replaced document keep their IDs. */
function listResultPages(
  plan: PagePlan,
  sources: readonly Source[],
  fileId: string | null,
  isEncrypted: boolean,
): ResultPage[] {
  const filePages = listFilePages(
    plan.pages,
    sources.map((source) => source.pages),
  );
  const isReplacement = plan.target.type === 'replace';
  const newIds = isReplacement && !isInsertionPlan(plan) ? [] : createPageIds(plan.pages.length);
  let pdfPageCount = 0;
  return plan.pages.map((planned, pageIndex) => {
    const resolved = resolvePage(planned, sources);
    const isInFile = fileId !== null && filePages[pageIndex] !== null;
    const page = isInFile ? convertToPdfPage(resolved, pdfPageCount++, isEncrypted) : resolved;
    if (planned.type === 'paper' || (isReplacement && planned.sourceIndex === 0))
      return { page, origin: null };
    const origin = { sourceIndex: planned.sourceIndex, pageId: page.id };
    return { page: { ...page, id: newIds[pageIndex] }, origin };
  });
}

export async function applyPagePlan(
  transaction: Transaction,
  plan: PagePlan,
  fileId: string | null,
  redactedPages: readonly RedactedPageContent[] = [],
  buildChange?: PlanChangeBuilder,
): Promise<Document> {
  const sources = await readSources(transaction, plan);
  const protectingSources = isInsertionPlan(plan) ? sources.slice(0, 1) : sources;
  const encrypted = protectingSources.some((source) => source.document.encrypted);
  const resultPages = listResultPages(plan, sources, fileId, encrypted);
  const pages = resultPages.map(({ page }) => page);
  const distinctPageCount = new Set(
    resultPages.map(({ page, origin }) => `${origin?.sourceIndex} ${origin?.pageId ?? page.id}`),
  ).size;
  if (pages.length === 0 || distinctPageCount !== pages.length) {
    throw new RangeError(`plan.pages has ${pages.length} pages, ${distinctPageCount} distinct`);
  }
  let documentId = sources[0].document.id;
  if (plan.target.type === 'replace') {
    await replaceDocument(transaction, sources[0], pages, fileId);
  } else {
    const { name, folderId } = plan.target;
    const document = buildDocument({ name, folderId, fileId, encrypted });
    documentId = document.id;
    await insertDocuments(transaction, [document]);
    const pageRows = pages.map((page, pageIndex) => ({ page, pageIndex }));
    await upsertPages(transaction, documentId, pageRows);
  }
  await copySourceContent(transaction, sources, resultPages, documentId, redactedPages);
  if (buildChange) await commitChange(transaction, documentId, buildChange(pages));
  return recomputeTotals(transaction, documentId);
}
