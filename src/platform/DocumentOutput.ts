/** The recipient sees the last segment of `path` as the file's name. */
export interface OutgoingFile {
  readonly path: string;
  readonly mimeType: string;
}

/** Cancelling in the system's UI is not an error. The system may read the file after a call resolves. */
export interface DocumentOutput {
  printFile(file: OutgoingFile): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
  /** Shares several files of one type together. */
  shareFiles(files: readonly OutgoingFile[]): Promise<void>;
  /**
   * Copies the file into a directory that the user picks, and resolves to false on cancel. It
   * rejects if that has a file of the same name. Absent where the share sheet can save files.
   */
  readonly saveFile?: (file: OutgoingFile) => Promise<boolean>;
  canSendEmail(): Promise<boolean>;
  emailFiles(files: readonly OutgoingFile[], subject: string): Promise<void>;
}
