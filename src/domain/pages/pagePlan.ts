import type { Page, PaperStyle } from '../entities';
import { normaliseRotation, type PageGeometry, type Rotation } from '../geometry/pageGeometry';

export type PlannedPage =
  | {
      readonly type: 'source';
      /** Index into the plan's sources. Each source page occurs at most once in a plan. */
      readonly sourceIndex: number;
      /** Among the source's pages in a `PagePlan`, and in its file in a write job. */
      readonly pageIndex: number;
      readonly addedRotation: Rotation;
    }
  | { readonly type: 'paper'; readonly paperStyle: PaperStyle; readonly geometry: PageGeometry };

/** Describes the result of a reorder, delete, rotate, insert, extract or merge. */
export interface PagePlan {
  readonly sourceDocumentIds: readonly string[];
  readonly pages: readonly PlannedPage[];
  /** A file attached to the document can hold the content of any of its pages. */
  readonly shouldRemoveAttachments?: boolean;
  /** `replace` rewrites the first source, which gets copies of the others' pages; `create` leaves the sources unchanged. */
  readonly target:
    | { readonly type: 'replace' }
    | { readonly type: 'create'; readonly name: string; readonly folderId: string | null };
}

/** Drops the sources that `isKept` rejects, to which no page of `plan` may refer. */
export function selectPlanSources(
  plan: PagePlan,
  isKept: (sourceIndex: number) => boolean,
): PagePlan {
  const keptIndexes = [...plan.sourceDocumentIds.keys()].filter(isKept);
  if (keptIndexes.length === plan.sourceDocumentIds.length) return plan;
  return {
    ...plan,
    sourceDocumentIds: keptIndexes.map((index) => plan.sourceDocumentIds[index]),
    pages: plan.pages.map((page) =>
      page.type === 'source'
        ? { ...page, sourceIndex: keptIndexes.indexOf(page.sourceIndex) }
        : page,
    ),
  };
}

/** Whether `plan` copies pages of other documents into an existing one, which keeps its protection. */
export function isInsertionPlan({ target, sourceDocumentIds }: PagePlan): boolean {
  return target.type === 'replace' && sourceDocumentIds.length > 1;
}

/**
 * Returns, for each of `plannedPages`, the page that the new file gets. That is null for a source's
 * paper, which stays outside the file unless the file would otherwise have no page.
 */
export function listFilePages(
  plannedPages: readonly PlannedPage[],
  pagesBySource: readonly (readonly Page[])[],
): (PlannedPage | null)[] {
  const resolvePage = (planned: PlannedPage, isPaperWritten: boolean): PlannedPage | null => {
    if (planned.type === 'paper') return planned;
    const page = pagesBySource.at(planned.sourceIndex)?.at(planned.pageIndex);
    if (!page?.paperStyle)
      return { ...planned, pageIndex: page?.pdfPageIndex ?? planned.pageIndex };
    if (!isPaperWritten || !page.geometry) return null;
    const rotation = normaliseRotation(page.geometry.rotation + planned.addedRotation);
    return { type: 'paper', paperStyle: page.paperStyle, geometry: { ...page.geometry, rotation } };
  };
  const filePages = plannedPages.map((planned) => resolvePage(planned, false));
  return filePages.some(Boolean)
    ? filePages
    : plannedPages.map((planned) => resolvePage(planned, true));
}

/** False if `plannedPages` only insert, move, rotate or delete paper that is outside the first source's file. */
export function isFileChanged(
  plannedPages: readonly PlannedPage[],
  pagesBySource: readonly (readonly Page[])[],
): boolean {
  const [pages] = pagesBySource;
  const filePages = listFilePages(plannedPages, pagesBySource).filter((page) => page !== null);
  return (
    filePages.length !== pages.filter((page) => page.paperStyle === null).length ||
    filePages.some(
      (page, index) =>
        page.type === 'paper' ||
        page.sourceIndex > 0 ||
        page.pageIndex !== index ||
        page.addedRotation !== 0,
    )
  );
}
