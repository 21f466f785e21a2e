import { createAtom, makeAutoObservable, observableRef, when } from 'mobx';
import { applyPageChanges, type ChangeSet } from '../../domain/changeSet';
import type { Page } from '../../domain/entities';
import type { ItemRepository } from '../../storage/api/items';
import { getStorageErrorCode } from '../../storage/StorageError';

type ChangeStore = Pick<ItemRepository, 'commitChange'>;

const RETRY_INTERVAL_MS = 2000;

/** Notifies observers of a failure in a queue that was created after they last ran. */
const failureAtom = createAtom('saveFailure');

/** Stores one document's changes in order. A change that fails stays queued and is retried. */
export class SaveQueue {
  unsavedChanges: readonly ChangeSet[] = [];
  enqueuedCount = 0;
  /** The cause of the latest failure, until every queued change is stored. */
  failure: { readonly error: unknown } | null = null;
  /** The cause of the latest discarded change, whose page or document had been deleted. */
  discardError: unknown = null;

  constructor(private readonly commitChange: (change: ChangeSet) => Promise<void>) {
    makeAutoObservable(this, {
      unsavedChanges: observableRef,
      failure: observableRef,
      discardError: observableRef,
    });
  }

  enqueueChange(change: ChangeSet): void {
    this.enqueuedCount++;
    this.unsavedChanges = [...this.unsavedChanges, change];
    if (this.unsavedChanges.length === 1) this.saveNextChange();
  }

  applyUnsavedPageChanges(storedPages: readonly Page[]): readonly Page[] {
    return this.unsavedChanges.reduce(applyPageChanges, storedPages);
  }

  /** Resolves when every change is stored, and rejects while saving fails. */
  async flush(): Promise<void> {
    await when(() => this.unsavedChanges.length === 0 || this.failure !== null);
    if (this.failure) throw this.failure.error;
  }

  private saveNextChange(): void {
    this.commitChange(this.unsavedChanges[0]).then(
      () => this.advanceQueue(),
      (error: unknown) => this.handleFailure(error),
    );
  }

  private advanceQueue(): void {
    this.unsavedChanges = this.unsavedChanges.slice(1);
    if (this.unsavedChanges.length > 0) this.saveNextChange();
    else this.failure = null;
  }

  private handleFailure(error: unknown): void {
    // No retry can succeed, and retrying would block every later change.
    if (getStorageErrorCode(error) === 'NOT_FOUND') {
      this.discardError = error;
      return this.advanceQueue();
    }
    this.failure = { error };
    failureAtom.reportChanged();
    setTimeout(() => this.saveNextChange(), RETRY_INTERVAL_MS);
  }
}

const queuesByStore = new WeakMap<ChangeStore, Map<string, SaveQueue>>();

/** A queue outlives its screen, so ink that could not be stored survives closing the document. */
export function getSaveQueue(store: ChangeStore, documentId: string): SaveQueue {
  const queues = queuesByStore.get(store) ?? new Map<string, SaveQueue>();
  const queue =
    queues.get(documentId) ?? new SaveQueue((change) => store.commitChange(documentId, change));
  queuesByStore.set(store, queues.set(documentId, queue));
  return queue;
}

/** Observable. */
export function findSaveFailure(store: ChangeStore): SaveQueue['failure'] {
  failureAtom.reportObserved();
  const queues = [...(queuesByStore.get(store)?.values() ?? [])];
  return queues.find((queue) => queue.failure)?.failure ?? null;
}
