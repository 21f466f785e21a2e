/** Sync merges rows, so it works below the repositories. Nothing else may. */
import type { Storage } from '../api/Storage';
import type { StorageContext } from '../repositories/StorageContext';

export interface SyncContext extends StorageContext {
  /** Later vacuums what a merged purge has deleted. */
  readonly scheduleErasure: () => void;
}

const contextsByStorage = new WeakMap<Storage, SyncContext>();

export function registerSyncContext(storage: Storage, context: SyncContext): void {
  contextsByStorage.set(storage, context);
}

export function getSyncContext(storage: Storage): SyncContext {
  const context = contextsByStorage.get(storage);
  if (!context) throw new TypeError('storage is not a result of openStorage');
  return context;
}
