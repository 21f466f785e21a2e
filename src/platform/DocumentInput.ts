import type { Unsubscribe } from '../domain/task';

/** A file outside the app's storage. */
export interface ExternalFile {
  /** For `FileSystem.importFile`. */
  readonly uri: string;
  /** As the other app supplied it: unvalidated, and possibly empty. */
  readonly name: string;
  readonly sizeBytes: number | null;
  /** Deletes any copy that the system made for the app. Call it after importing. */
  release(): Promise<void>;
}

/** Cancelling returns no file and is not an error. */
export interface FilePicker {
  pickDocuments(): Promise<ExternalFile[]>;
  pickBackup(): Promise<ExternalFile | null>;
  pickImage(source: 'photos' | 'files'): Promise<ExternalFile | null>;
  /** In the order of selection. Unlike `pickImage`, it can return HEIC. */
  pickImages(source: 'photos' | 'files'): Promise<ExternalFile[]>;
}

/** "Open in", share-to-app and, in the browser, dropped files. */
export interface IncomingFiles {
  /** Files that arrived before the first subscription are delivered to it. */
  subscribe(listener: (files: ExternalFile[]) => void): Unsubscribe;
}
