import type { ChangeSet } from '../../domain/changes/changeSet';
import type { Unsubscribe } from '../../domain/task';

interface EntriesChange {
  readonly type: 'entries';
  /** `updated` is a rename, a move or a change of `isFavourite`. */
  readonly action: 'created' | 'updated' | 'trashed' | 'restored' | 'purged';
  /** Folders and documents, including those that were trashed, restored or purged with a folder. */
  readonly entryIds: readonly string[];
}

type DocumentChange = { readonly documentId: string } & (
  | { readonly type: 'content'; readonly changeSet: ChangeSet }
  /** The page list changed other than by a `ChangeSet`. */
  | { readonly type: 'pages' }
  /** The PDF was replaced. A `pages` change precedes it. */
  | { readonly type: 'file'; readonly fileId: string }
  /** A new version replaced any of the items and bookmarks. A `file` change precedes it. */
  | { readonly type: 'version' }
  /** `label` is null for a deleted bookmark. */
  | { readonly type: 'bookmark'; readonly pageId: string; readonly label: string | null }
  /** A clip was added, finished or deleted. */
  | { readonly type: 'clip'; readonly clipId: string }
  | {
      readonly type: 'clipField';
      readonly clipId: string;
      readonly field: 'name' | 'flags' | 'pageVisits' | 'resumePoint';
    }
  | { readonly type: 'recognisedText'; readonly pageId: string }
  | { readonly type: 'readingPosition' }
);

/** The creation of a document implies its content, which need not be listed. */
export type CommittedChange =
  | EntriesChange
  | DocumentChange
  | { readonly type: 'signature'; readonly signatureId: string }
  | { readonly type: 'setting'; readonly key: string; readonly value: unknown }
  | { readonly type: 'verificationFailure'; readonly fileId: string };

/** What one transaction changed, in the order of its writes. */
export interface CommitEvent {
  readonly changes: readonly CommittedChange[];
  /** Set when the changes were merged from another device. */
  readonly isRemote?: boolean;
}

export interface CommitSource {
  /** Notifies once for each operation, after it is durable and before its caller resumes. */
  subscribe(listener: (event: CommitEvent) => void): Unsubscribe;
}
