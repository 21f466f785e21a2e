import { action, computed, makeObservable, observable } from 'mobx';
import type { Unsubscribe } from '../domain/task';
import { getStorageErrorCode, type StorageErrorCode } from './StorageError';

export type MaintenanceTaskName = 'snapshot' | 'erasure' | 'fileDeletion' | 'trashExpiry';

/** These fail every save, not only that of one change. */
const LIBRARY_WIDE_ERROR_CODES: readonly (StorageErrorCode | null)[] = [
  'DISK_FULL',
  'IO_ERROR',
  'DATABASE_DAMAGED',
];

/** Observable. Reports whether all of the user's data is stored, and what prevents storing it. */
export class SaveStatus {
  /** The error of each save queue that has a change it cannot store. */
  readonly saveErrors = observable.map<object, unknown>([], { deep: false });
  /** The error of each maintenance task whose latest attempt failed. */
  readonly maintenanceErrors = observable.map<MaintenanceTaskName, unknown>([], { deep: false });
  /** True while the disk lacks the space for all `DiskReserve` blocks. */
  isDiskFull = false;
  private pendingWriteCount = 0;

  constructor() {
    makeObservable<this, 'pendingWriteCount' | 'addToWriteCount'>(this, {
      isDiskFull: observable,
      pendingWriteCount: observable,
      isSaved: computed,
      canStoreInk: computed,
      setDiskFull: action,
      addToWriteCount: action,
    });
  }

  /** True when ending the process would lose nothing. Writes to caches do not count. */
  get isSaved(): boolean {
    return this.pendingWriteCount === 0 && this.saveErrors.size === 0;
  }

  /** The save error, if any, that would also fail a new change. */
  get blockingError(): unknown {
    return [...this.saveErrors.values()].find((error) =>
      LIBRARY_WIDE_ERROR_CODES.includes(getStorageErrorCode(error)),
    );
  }

  get canStoreInk(): boolean {
    return !this.isDiskFull && !this.blockingError;
  }

  setDiskFull(isDiskFull: boolean): void {
    this.isDiskFull = isDiskFull;
  }

  /** Counts a write as pending until the returned function is called, which must happen once. */
  beginWrite(): Unsubscribe {
    this.addToWriteCount(1);
    return () => this.addToWriteCount(-1);
  }

  /** Counts `write` as pending until it settles. */
  trackWrite<Result>(write: Promise<Result>): Promise<Result> {
    return write.finally(this.beginWrite());
  }

  private addToWriteCount(delta: number): void {
    this.pendingWriteCount += delta;
  }
}
