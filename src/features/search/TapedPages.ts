import { makeObservable, observableRef, runInAction } from 'mobx';
import type { DocumentModel } from '../../documents/DocumentModel';
import { observeItemsOfType } from '../../documents/observeItemsOfType';
import type { ItemRepository } from '../../storage/api/items';

/** The pages of a document on which a snippet could show the text under tape. */
export class TapedPages {
  private pageIds: ReadonlySet<string> | null = null;

  constructor(
    private readonly model: DocumentModel,
    private readonly items: ItemRepository,
  ) {
    makeObservable<this, 'pageIds'>(this, { pageIds: observableRef });
  }

  /** Follows the document's tape until `signal` aborts. */
  observeTape(signal: AbortSignal): Promise<void> {
    return observeItemsOfType(
      this.model,
      this.items,
      'tape',
      (tapes) => runInAction(() => (this.pageIds = new Set(tapes.map(({ pageId }) => pageId)))),
      signal,
    );
  }

  /** Observable. Undefined until `observeTape` has read the tape. */
  hasTape(pageIndexes: readonly number[]): boolean | undefined {
    const { pageIds, model } = this;
    return pageIds ? pageIndexes.some((index) => pageIds.has(model.pages[index]?.id)) : undefined;
  }
}
