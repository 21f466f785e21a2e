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
  /** `replace` rewrites the only source; `create` leaves the sources unchanged. */
  readonly target:
    | { readonly type: 'replace' }
    | { readonly type: 'create'; readonly name: string; readonly folderId: string | null };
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

/** False if `plannedPages` only move, rotate or delete the paper among a PDF's `pages`. */
export function isFileChanged(
  plannedPages: readonly PlannedPage[],
  pages: readonly Page[],
): boolean {
  const filePages = listFilePages(plannedPages, [pages]).filter((page) => page !== null);
  return (
    filePages.length !== pages.filter((page) => page.paperStyle === null).length ||
    filePages.some(
      (page, index) =>
        page.type === 'paper' || page.pageIndex !== index || page.addedRotation !== 0,
    )
  );
}
