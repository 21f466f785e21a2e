import type { ChangeSet } from '../../domain/changeSet';
import type { PageItem } from '../../domain/pageItems';

export interface ItemRepository {
  /** Ascending by `zIndex`. */
  listPageItems(pageId: string): Promise<PageItem[]>;
  /** In page order, then ascending by `zIndex`. Without `kinds`, returns every kind. */
  listDocumentItems<Kind extends PageItem['kind']>(
    documentId: string,
    kinds?: readonly Kind[],
  ): Promise<Extract<PageItem, { kind: Kind }>[]>;
  /** Also updates the document's `modifiedAt`, `sizeBytes` and `pageCount`. */
  commitChange(documentId: string, change: ChangeSet): Promise<void>;
}
