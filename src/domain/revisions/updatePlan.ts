import type { Bookmark, Page } from '../entities';
import type { Form } from '../forms/formField';
import type { PageItem } from '../items/pageItems';
import type { VersionName } from './alignment/VersionPair';
import type { VersionPage } from './anchoring/AnchoringContext';
import type { PageChange } from './pageChanges';

/** The document that is to be updated. */
export interface UpdateRequest {
  readonly pages: readonly Page[];
  readonly itemPageIds: readonly string[];
  readonly bookmarks: readonly Bookmark[];
  /** False if either file needs a password. A mark whose text is gone then keeps its old page. */
  readonly canStoreQuotes: boolean;
}

/** Page indexes are those of the version's file. */
export interface UpdateSources {
  readonly readPage: (version: VersionName, pageIndex: number) => Promise<VersionPage>;
  readForm(version: VersionName): Promise<Form>;
  readPageItems(pageId: string): Promise<PageItem[]>;
}

export interface MissingMark {
  readonly oldPageIndex: number;
  readonly quotedText: string;
  readonly noteText: string | null;
}

export interface UpdatePlan {
  /** The document's new page list. An unchanged page has its old ID. */
  readonly pages: readonly Page[];
  /** The pages of the document's new file: all of the new version's, and the kept ones. */
  readonly filePages: readonly { readonly version: VersionName; readonly pageIndex: number }[];
  /** For each dropped or changed page, the one that has its text, if any. */
  readonly successorIds: Readonly<Record<string, string>>;
  /** All of the document's. */
  readonly bookmarks: readonly Bookmark[];
  readonly changes: readonly PageChange[];
  readonly missingMarks: readonly MissingMark[];
  /** The marks, drawings and other pieces that have a position in the new version. */
  readonly placedCount: number;
}

/** All items of each page whose items differ from the stored ones, by page ID. */
export type ItemsByPageId = ReadonlyMap<string, readonly PageItem[]>;
