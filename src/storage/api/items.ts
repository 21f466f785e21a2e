import type { ChangeSet } from '../../domain/changes/changeSet';
import type { PageItem } from '../../domain/items/pageItems';
import type { SaveStatus } from '../SaveStatus';

export interface ItemRepository {
  /** `Storage.saveStatus`, to which a save queue reports the changes that it has not committed. */
  readonly saveStatus: SaveStatus;
  /** Ascending by `zIndex`. */
  listPageItems(pageId: string): Promise<PageItem[]>;
  /** In page order, then ascending by `zIndex`. Without `kinds`, returns every kind. */
  listDocumentItems<Kind extends PageItem['kind']>(
    documentId: string,
    kinds?: readonly Kind[],
  ): Promise<Extract<PageItem, { kind: Kind }>[]>;
  /**
   * Stores `changes` in order, in one transaction. Also updates the document's `modifiedAt`,
   * `sizeBytes` and `pageCount`.
   */
  commitChange(documentId: string, ...changes: readonly ChangeSet[]): Promise<void>;
}
