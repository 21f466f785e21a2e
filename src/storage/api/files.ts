export interface StoredFile {
  readonly id: string;
  /** A `FileSystem` path. */
  readonly path: string;
}

export interface FileStore {
  /**
   * Reserves a path for the caller to write. The file becomes permanent when a transaction refers
   * to it; otherwise the next start deletes it.
   */
  createTemporaryFile(extension: string): Promise<StoredFile>;
  /** Reserves a temporary path whose last segment is a safe form of `displayName`. */
  createOutgoingFile(displayName: string): Promise<StoredFile>;
  /** Does nothing to a file that has become permanent. */
  discardTemporaryFile(file: StoredFile): Promise<void>;
  getFilePath(fileId: string): Promise<string>;
}
