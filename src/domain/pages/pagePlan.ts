import type { PaperStyle } from '../entities';
import type { PageGeometry, Rotation } from '../geometry/pageGeometry';

export type PlannedPage =
  | {
      readonly type: 'source';
      /** Index into the plan's sources. Each source page occurs at most once in a plan. */
      readonly sourceIndex: number;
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
