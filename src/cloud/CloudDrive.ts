import type { TaskOptions } from '../domain/task';

export interface CloudEntry {
  /** Opaque. Names do not identify entries: Google Drive allows duplicates and "/". */
  readonly id: string;
  readonly name: string;
  readonly kind: 'folder' | 'pdf' | 'other';
  readonly sizeBytes?: number;
  /** ISO 8601. */
  readonly modifiedTime?: string;
  /** In the provider's own format. */
  readonly contentHash?: string;
}

/** Identifies what an upload was about to create, so that a retry can find it if it exists. */
export interface UploadCheckpoint {
  readonly name: string;
  readonly contentHash: string;
}

export interface UploadRequest {
  /** A `FileSystem` path. */
  readonly path: string;
  readonly name: string;
  readonly folderId: string;
  /** From an earlier attempt at the same upload. */
  readonly checkpoint?: UploadCheckpoint;
  /** Called before any bytes are sent. */
  saveCheckpoint(checkpoint: UploadCheckpoint): Promise<void>;
}

/** Methods reject with `CloudError`, or with `AbortError` when their signal aborts. */
export interface CloudDrive {
  readonly rootFolderId: string;
  /** False when the user cancels. */
  signIn(): Promise<boolean>;
  /** Deletes the tokens in any case. False when the revocation request failed. */
  signOut(): Promise<boolean>;
  /** Every folder and PDF, from all pages of the listing. */
  listFolder(folderId: string, signal?: AbortSignal): Promise<CloudEntry[]>;
  /** Writes to `path`, which must not exist, and verifies the size and hash. */
  downloadFile(fileId: string, path: string, options?: TaskOptions): Promise<void>;
  /** Never overwrites a file. Returns the name on the drive. */
  uploadFile(request: UploadRequest, options?: TaskOptions): Promise<string>;
}
