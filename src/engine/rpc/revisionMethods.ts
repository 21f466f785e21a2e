import type { PageItem } from '../../domain/items/pageItems';
import type { VersionName, VersionPair } from '../../domain/revisions/alignment/VersionPair';
import type { Placement } from '../../domain/revisions/anchoring/AnchoringContext';
import type { CommentRequest } from '../../domain/revisions/relocateComments';
import type { UpdatePlan, UpdateRequest, UpdateSources } from '../../domain/revisions/updatePlan';

/** Each message holds a few pages at most, so that none occupies the app's thread for long. */
export interface RevisionCallbacks extends UpdateSources {
  readTexts(version: VersionName, startIndex: number, count: number): Promise<string[]>;
  /** In base64. */
  readFingerprint(version: VersionName, pageIndex: number): Promise<string>;
  /** Receives all items of a page whose items change. */
  replacePageItems(pageId: string, items: readonly PageItem[]): Promise<void>;
}

export interface RevisionMethods {
  planUpdate(
    parameters: { readonly request: UpdateRequest; readonly pageCounts: VersionPair<number> },
    callbacks: RevisionCallbacks,
  ): Promise<UpdatePlan>;
  relocateComments(
    parameters: { readonly request: CommentRequest; readonly pageCounts: VersionPair<number> },
    callbacks: Pick<RevisionCallbacks, 'readTexts' | 'readFingerprint' | 'readPage'>,
  ): Promise<Placement[]>;
}
