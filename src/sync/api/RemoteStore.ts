import type { TaskOptions } from '../../domain/task';

/** The engine handles these per file. Any other error ends the round and becomes its status. */
type RemoteErrorCode =
  | 'NOT_FOUND'
  /** The stored bytes are truncated or fail authentication. The engine deletes such a file. */
  | 'DAMAGED'
  /** A later version of the app wrote the file. */
  | 'NEWER_FORMAT';

export class RemoteError extends Error {
  override readonly name = 'RemoteError';

  constructor(
    readonly code: RemoteErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Includes this device's own writes. It may lag, repeat names and report them out of order. */
export interface RemoteChanges {
  /** Opaque. The engine stores it, and passes it to the next call, after a restart too. */
  readonly cursor: string;
  /** True if `addedNames` lists every file, as for a null or expired cursor. */
  readonly isComplete: boolean;
  readonly addedNames: readonly string[];
  readonly deletedNames: readonly string[];
  /** The provider's clock. While it is null, neither trash nor unused files expire. */
  readonly serverTimeMs: number | null;
}

export interface TransferOptions extends TaskOptions {
  /** Awaited before each part of the file, which lets the caller pause the transfer. */
  readonly beforePart?: () => Promise<unknown>;
}

/**
 * One library's immutable files on a drive, which encrypts their content. Names match
 * `[\w.-]{1,120}`, hold only random or keyed IDs, and are never reused. Calls may overlap.
 */
export interface RemoteStore {
  /** Equal on all devices of the library, and unknown to the drive. It keys the names of files. */
  readonly secret: string;
  /** Follows all pages of the feed. Ignores files that the store did not write. */
  listChanges(cursor: string | null, signal?: AbortSignal): Promise<RemoteChanges>;
  readText(name: string, signal?: AbortSignal): Promise<string>;
  /** Resolves once the drive has confirmed the complete content. So does `uploadFile`. */
  writeText(name: string, text: string, signal?: AbortSignal): Promise<void>;
  /** Writes to the `FileSystem` path `path`, which does not exist, in bounded memory. */
  downloadFile(name: string, path: string, options: TransferOptions): Promise<void>;
  uploadFile(name: string, path: string, options: TransferOptions): Promise<void>;
  /** Whether the drive has a prefix of the content of `name`, after which `uploadFile` would continue. */
  canResumeUpload(name: string, signal?: AbortSignal): Promise<boolean>;
  /** A missing file is not an error. */
  deleteFile(name: string, signal?: AbortSignal): Promise<void>;
}
