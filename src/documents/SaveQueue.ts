import { action, computed, makeObservable, observable, observableRef, when } from 'mobx';
import { compactChanges, WriteSet } from '../domain/changes/changeBatches';
import type { ChangeSet } from '../domain/changes/changeSet';
import type { ItemRepository } from '../storage/api/items';
import type { SaveStatus } from '../storage/SaveStatus';
import { getStorageErrorCode } from '../storage/StorageError';

type ChangeStore = Pick<ItemRepository, 'commitChange' | 'saveStatus'>;

interface QueueEntry {
  readonly change: ChangeSet;
  /** True from a failed attempt to store the change on its own until the next retry. */
  hasFailed: boolean;
}

const RETRY_INTERVAL_MS = 2000;

/**
 * Stores one document's changes. All that are waiting go into one transaction. A change that fails
 * stays queued and is retried, and only the later changes that conflict with it wait for it.
 */
export class SaveQueue {
  /** The cause of the latest failure, until every queued change is stored. */
  failure: { readonly error: unknown } | null = null;
  /** The cause of the latest discarded change, whose page or document had been deleted. */
  discardError: unknown = null;
  private readonly entries = new Set<QueueEntry>();
  private readonly submittedChanges = new WeakSet<ChangeSet>();
  private isSaving = false;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;

  /** `commitChanges` stores its argument in one transaction. */
  constructor(
    private readonly commitChanges: (changes: readonly ChangeSet[]) => Promise<void>,
    readonly status: SaveStatus,
  ) {
    makeObservable<this, 'isSaving' | 'startSaving' | 'finishSaving' | 'handleFailure'>(this, {
      failure: observableRef,
      discardError: observableRef,
      isSaving: observable,
      isSaved: computed,
      startSaving: action,
      finishSaving: action,
      handleFailure: action,
    });
  }

  get isSaved(): boolean {
    return !this.isSaving && this.failure === null;
  }

  enqueueChange(change: ChangeSet): void {
    this.entries.add({ change, hasFailed: false });
    this.startSaving();
  }

  /** True if `change`, from a `CommitEvent`, came from this queue. */
  hasSubmitted(change: ChangeSet): boolean {
    return this.submittedChanges.has(change);
  }

  /** Resolves when every change is stored, and rejects while one cannot be. */
  async flush(): Promise<void> {
    await when(() => !this.isSaving);
    if (this.failure) throw this.failure.error;
  }

  private startSaving(): void {
    if (this.isSaving) return;
    this.isSaving = true;
    void this.status.trackWrite(this.saveEntries());
  }

  private async saveEntries(): Promise<void> {
    let maxBatchSize = Infinity;
    for (;;) {
      const batch = this.listStorableEntries().slice(0, maxBatchSize);
      if (batch.length === 0) return this.finishSaving();
      maxBatchSize = Infinity;
      try {
        const changes = compactChanges(batch.map(({ change }) => change));
        for (const change of changes) this.submittedChanges.add(change);
        if (changes.length > 0) await this.commitChanges(changes);
        for (const entry of batch) this.entries.delete(entry);
      } catch (error) {
        // Bisection finds the change that fails.
        if (batch.length > 1) maxBatchSize = batch.length >> 1;
        else this.handleFailure(batch[0], error);
      }
    }
  }

  private listStorableEntries(): QueueEntry[] {
    const blockedWrites = new WriteSet();
    return [...this.entries].filter(({ change, hasFailed }) => {
      const isBlocked = hasFailed || blockedWrites.hasConflict(change);
      if (isBlocked) blockedWrites.addChange(change);
      return !isBlocked;
    });
  }

  private handleFailure(entry: QueueEntry, error: unknown): void {
    // The page or document was deleted, so no retry can succeed.
    if (getStorageErrorCode(error) === 'NOT_FOUND') {
      this.entries.delete(entry);
      this.discardError = error;
      return;
    }
    entry.hasFailed = true;
    this.failure = { error };
    this.status.saveErrors.set(this, error);
  }

  private finishSaving(): void {
    this.isSaving = false;
    if (this.entries.size > 0) {
      this.retryTimer ??= setTimeout(() => this.retryEntries(), RETRY_INTERVAL_MS);
      return;
    }
    this.failure = null;
    this.status.saveErrors.delete(this);
  }

  private retryEntries(): void {
    this.retryTimer = null;
    for (const entry of this.entries) entry.hasFailed = false;
    this.startSaving();
  }
}

export function createSaveQueue(store: ChangeStore, documentId: string): SaveQueue {
  return new SaveQueue((changes) => store.commitChange(documentId, ...changes), store.saveStatus);
}
