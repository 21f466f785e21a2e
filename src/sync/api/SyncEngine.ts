import type { DocumentRegistry } from '../../documents/DocumentRegistry';
import type { AppLifecycle } from '../../platform/system';
import type { Storage } from '../../storage/api/Storage';
import type { RemoteStore } from './RemoteStore';

export type SyncStatus =
  | { readonly type: 'upToDate' }
  /** A round is scheduled, for changes that this device has not sent or shown yet. */
  | { readonly type: 'pending' }
  /** The counts are of the files that the round has found to transfer so far, which may be none. */
  | { readonly type: 'syncing'; readonly completedCount: number; readonly totalCount: number }
  /** `canTransfer` refused these files. Everything else is up to date. */
  | { readonly type: 'waitingForNetwork'; readonly fileCount: number }
  /** The drive lacks these files, which another device has yet to upload. */
  | { readonly type: 'waitingForDevice'; readonly fileCount: number }
  /** A later version of the app has changed some documents. The others still sync. */
  | { readonly type: 'needsUpdate' }
  /** `error` is the remote store's or the storage's. The engine retries. */
  | { readonly type: 'failed'; readonly error: unknown };

export type SyncNoticeKind =
  /** Two edits could not be merged. `copyName` has this device's version. */
  | 'conflictCopy'
  /** A note or text box was edited on two devices, and now has both texts. */
  | 'mergedText'
  /** A page was deleted on one device and written on on another. It is back, with the new notes. */
  | 'restoredPage'
  /** The same for a PDF page, also one that a new version replaced. Its new items are on paper. */
  | 'detachedItems'
  /** The document was deleted on one device and edited on another. It is back in the library. */
  | 'restoredDocument';

export interface SyncNotice {
  readonly id: number;
  readonly kind: SyncNoticeKind;
  readonly documentId: string;
  readonly documentName: string;
  readonly copyId: string | null;
  readonly copyName: string | null;
}

export interface SyncServices {
  readonly storage: Storage;
  readonly remote: RemoteStore;
  readonly documents: DocumentRegistry;
  readonly lifecycle: AppLifecycle;
  /** Asked before each PDF, recording or image is transferred. Ink and notes never wait. */
  readonly canTransfer: (sizeBytes: number) => boolean;
}

/**
 * Syncs at once, on foreground and background, after changes and periodically. The first round with
 * a library joins it. The fields are observable.
 */
export interface SyncEngine {
  readonly status: SyncStatus;
  /** They are stored until they are dismissed. */
  readonly notices: readonly SyncNotice[];
  /** Resolves after a round that began after the call. Never rejects: see `status`. */
  syncNow(): Promise<void>;
  dismissNotice(noticeId: number): Promise<void>;
  /** Aborts the round, and resolves once it has ended. Changes are still recorded for a later engine. */
  stop(): Promise<void>;
}
