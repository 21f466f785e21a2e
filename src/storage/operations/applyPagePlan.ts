import type { Document, Page } from '../../domain/entities';
import { createId } from '../../domain/id';
import { normaliseRotation } from '../../domain/geometry/pageGeometry';
import type { PagePlan, PlannedPage } from '../../domain/pages/pagePlan';
import type { Session } from '../database/Session';
import { sql } from '../database/sql';
import {
  buildDocument,
  insertDocuments,
  readDocument,
  recomputeTotals,
} from '../rows/documentRows';
import { createPageIds, readPages, replacePages, upsertPages } from '../rows/pageRows';
import { requireRow } from '../StorageError';
import { copyClips, copyDocuments, copyPageContent, type IdPair } from './copyContent';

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
    const { kind, encrypted } = sources[0].document;
    const paperStyle = kind === 'notebook' ? planned.paperStyle : null;
    // An inserted page has the measured size of its neighbour.
    return { id: createId(), geometry: encrypted ? null : planned.geometry, paperStyle };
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

async function replaceDocument(
  session: Session,
  { document, pages: oldPages, isComplete }: Source,
  pages: readonly Page[],
  fileId: string | null,
): Promise<Document> {
  const now = Date.now();
  if (!isComplete) {
    await copyDocuments(session, [
      { ...document, sourceId: document.id, id: createId(), deletedAt: now },
    ]);
  }
  await replacePages(session, document.id, oldPages, pages);
  await session.runStatement(
    sql`UPDATE documents SET file_id = ${fileId}, modified_at = ${now} WHERE id = ${document.id}`,
  );
  return recomputeTotals(session, document.id);
}

async function createFromSources(
  session: Session,
  sources: readonly Source[],
  pages: readonly Page[],
  document: Document,
): Promise<Document> {
  const pageIds = createPageIds(pages.length);
  const newPages = pages.map(({ geometry, paperStyle }, pageIndex) => ({
    page: { id: pageIds[pageIndex], geometry: document.encrypted ? null : geometry, paperStyle },
    pageIndex,
  }));
  await insertDocuments(session, [document]);
  await upsertPages(session, document.id, newPages);
  const pageIdPairs = pages.map((page, index): IdPair => [page.id, pageIds[index]]);
  await copyPageContent(session, pageIdPairs);
  for (const source of sources) {
    await copyClips(
      session,
      [[source.document.id, document.id]],
      source.isComplete ? 'all' : 'linked',
    );
  }
  return recomputeTotals(session, document.id);
}

export async function applyPagePlan(
  session: Session,
  plan: PagePlan,
  fileId: string | null,
): Promise<Document> {
  const sources = await readSources(session, plan);
  const pages = plan.pages.map((planned) => resolvePage(planned, sources));
  const distinctPageCount = new Set(pages.map((page) => page.id)).size;
  if (pages.length === 0 || distinctPageCount !== pages.length) {
    throw new RangeError(`plan.pages has ${pages.length} pages, ${distinctPageCount} distinct`);
  }
  if (plan.target.type === 'replace') return replaceDocument(session, sources[0], pages, fileId);
  const { name, folderId } = plan.target;
  const encrypted = sources.some((source) => source.document.encrypted);
  const document = buildDocument({ name, folderId, fileId, encrypted });
  return createFromSources(session, sources, pages, document);
}
