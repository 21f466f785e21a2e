import type { Document } from '../entities';
import { getBaseName, MAX_NAME_LENGTH, repairName } from '../library/names';
import { formatPageRanges } from './pageRanges';
import { selectPlanSources, type PagePlan, type PlannedPage } from './pagePlan';

const MAX_RANGE_LIST_LENGTH = 24;

/** If the result is too long, the stem is shortened first, but to no less than half of the limit. */
function appendToName(document: Document, suffix: string): string {
  const stem = Array.from(getBaseName(document.name, document.kind));
  const excessLength = Array.from(document.name + suffix).length - MAX_NAME_LENGTH;
  const stemLength = Math.max(MAX_NAME_LENGTH / 2, stem.length - excessLength);
  return repairName(stem.slice(0, stemLength).join('').trimEnd() + suffix, document.kind);
}

export function getMergedName(first: Document, second: Document): string {
  return appendToName(first, ` + ${getBaseName(second.name, second.kind)}`);
}

/** "A + B.pdf" for two documents, and "A + 4 more.pdf" for five. */
export function getCombinedName([first, ...others]: readonly Document[]): string {
  const pdf = { ...first, kind: 'pdf', name: repairName(first.name, 'pdf') } as const;
  return others.length === 1
    ? getMergedName(pdf, others[0])
    : appendToName(pdf, ` + ${others.length} more`);
}

/** Returns the unchanged pages of one source. */
export function listSourcePages(pageCount: number, sourceIndex = 0): PlannedPage[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => ({
    type: 'source',
    sourceIndex,
    pageIndex,
    addedRotation: 0,
  }));
}

export function buildReplacePlan(document: Document, pages: readonly PlannedPage[]): PagePlan {
  return { sourceDocumentIds: [document.id], pages, target: { type: 'replace' } };
}

/**
 * Adds to `plan` those of `otherDocumentIds` that it takes pages from. In its pages, the source
 * index of `otherDocumentIds[index]` is `index + 1`.
 */
export function addPlanSources(plan: PagePlan, otherDocumentIds: readonly string[]): PagePlan {
  const sourceDocumentIds = [...plan.sourceDocumentIds, ...otherDocumentIds];
  const usedIndexes = new Set(plan.pages.map((page) => page.type === 'source' && page.sourceIndex));
  return selectPlanSources(
    { ...plan, sourceDocumentIds },
    (index) => index === 0 || usedIndexes.has(index),
  );
}

/** Copies `pages[index]` for each of the ascending `indexes` to a new document in the same folder. */
export function buildExtractPlan(
  document: Document,
  pages: readonly PlannedPage[],
  indexes: readonly number[],
): PagePlan {
  if (indexes.length === 0) throw new RangeError('indexes is empty');
  const ranges = `${indexes.length === 1 ? 'page' : 'pages'} ${formatPageRanges(indexes)}`;
  const suffix = ` (${ranges.length > MAX_RANGE_LIST_LENGTH ? `${indexes.length} pages` : ranges})`;
  return {
    sourceDocumentIds: [document.id],
    pages: indexes.map((index) => pages[index]),
    shouldRemoveAttachments: true,
    target: { type: 'create', name: appendToName(document, suffix), folderId: document.folderId },
  };
}

export function buildRedactionPlan(document: Document, pageCount: number): PagePlan {
  const { id, folderId } = document;
  const name = appendToName(document, ' (redacted)');
  return {
    sourceDocumentIds: [id],
    pages: listSourcePages(pageCount),
    target: { type: 'create', name, folderId },
  };
}

/** Appends `second` to `first` as "<first> + <second>.pdf", in the folder of `first`. */
export function buildMergePlan(first: Document, second: Document): PagePlan {
  for (const { id, kind, pageCount } of [first, second]) {
    if (kind !== 'pdf' || pageCount === 0)
      throw new TypeError(
        `document ${id} is not an unlocked PDF: kind ${kind}, pageCount ${pageCount}`,
      );
  }
  return {
    sourceDocumentIds: [first.id, second.id],
    pages: [...listSourcePages(first.pageCount, 0), ...listSourcePages(second.pageCount, 1)],
    target: { type: 'create', name: getMergedName(first, second), folderId: first.folderId },
  };
}
