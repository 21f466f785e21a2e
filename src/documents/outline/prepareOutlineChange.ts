import type { Page } from '../../domain/entities';
import { EditedOutline } from '../../domain/outline/EditedOutline';
import { moveOutlineEdits, type PlannedEntry } from '../../domain/outline/moveOutlineEdits';
import type { PagePlan } from '../../domain/pages/pagePlan';
import type { OutlineItem } from '../../domain/pdfContent';
import type { PdfEngine } from '../../engine/PdfEngine';
import type { PdfSource } from '../../engine/rpc/types';
import type { PlanChangeBuilder } from '../../storage/api/pages';
import type { Storage } from '../../storage/api/Storage';

interface OutlineServices {
  readonly storage: Pick<Storage, 'items' | 'pages'>;
  readonly pdfEngine: Pick<PdfEngine, 'openDocument'>;
}

async function readOutline(
  { pdfEngine }: OutlineServices,
  source: PdfSource,
): Promise<OutlineItem[]> {
  const pdf = await pdfEngine.openDocument(source);
  return pdf.getOutline().finally(() => pdf.close());
}

/** Clears each destination whose page is not in `newPageIndexes`. */
function mapDestinations<Item extends OutlineItem>(
  outline: readonly Item[],
  newPageIndexes: ReadonlyMap<unknown, number>,
): Item[] {
  return outline.map((item) => {
    const pageIndex = item.destination ? newPageIndexes.get(item.destination.pageIndex) : undefined;
    return { ...item, destination: pageIndex === undefined ? null : { pageIndex, point: null } };
  });
}

/** Converts from the file's page indexes. */
function mapToPages(outline: readonly OutlineItem[], pages: readonly Page[]): OutlineItem[] {
  return mapDestinations(outline, new Map(pages.map((page, index) => [page.pdfPageIndex, index])));
}

async function loadPlannedEntries(
  services: OutlineServices,
  plan: PagePlan,
  sourceIndex: number,
  source: PdfSource,
): Promise<PlannedEntry[]> {
  const documentId = plan.sourceDocumentIds[sourceIndex];
  const pages = await services.storage.pages.listPages(documentId);
  const items = await services.storage.items.listDocumentItems(documentId, ['outlineEntry']);
  const outline = mapToPages(await readOutline(services, source), pages);
  const newPageIndexes = new Map(
    plan.pages.flatMap((page, index) =>
      page.type === 'source' && page.sourceIndex === sourceIndex ? [[page.pageIndex, index]] : [],
    ),
  );
  const newIndexesById = new Map(pages.map(({ id }, index) => [id, newPageIndexes.get(index)]));
  const entries = new EditedOutline(outline, items, pages).sourceEntries.map(({ item }, index) => ({
    ...outline[index],
    isUntargeted: !outline[index].destination,
    edit: item && { item, pageIndex: newIndexesById.get(item.pageId) ?? null },
  }));
  return mapDestinations(entries, newPageIndexes);
}

/**
 * Returns what builds the change that `moveOutlineEdits` describes, or undefined if no source of
 * `plan` has an edit of an entry without a destination. `sources` is null for a notebook.
 */
export async function prepareOutlineChange(
  services: OutlineServices,
  plan: PagePlan,
  sources: readonly (PdfSource | null)[],
  output: PdfSource,
): Promise<PlanChangeBuilder | undefined> {
  const itemLists = await Promise.all(
    plan.sourceDocumentIds.map((id) =>
      services.storage.items.listDocumentItems(id, ['outlineEntry']),
    ),
  );
  if (itemLists.flat().every(({ sourceRank }) => sourceRank === null)) return undefined;
  const entries: PlannedEntry[] = [];
  for (const [index, source] of sources.entries()) {
    for (const entry of source ? await loadPlannedEntries(services, plan, index, source) : [])
      entries.push(entry);
  }
  if (!entries.some(({ isUntargeted, edit }) => isUntargeted && edit)) return undefined;
  const newOutline = await readOutline(services, output);
  return (pages) => moveOutlineEdits(entries, mapToPages(newOutline, pages), pages);
}
