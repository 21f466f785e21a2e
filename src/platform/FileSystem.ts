export interface FileReader {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Decodes natively, so the bytes never pass through JavaScript on a phone. */
  appendBase64(base64: string): Promise<void>;
  close(): Promise<void>;
}

export type DigestAlgorithm = 'MD5' | 'SHA-1' | 'SHA-256';

/** Paths are relative to the app's data directory. Writes create missing parent directories. */
export interface FileSystem {
  /** Copies a file from a picker or another app. */
  importFile(sourceUri: string, path: string): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  /** Like `FileReader.readBytes`, but encodes natively, which Hermes would do byte by byte. */
  readBase64(path: string, offset: number, length: number): Promise<string>;
  /** Appends to the file, and creates it if it does not exist. */
  openWriter(path: string): Promise<FileWriter>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Makes a closed file's content and name survive a power cut. No other method does. */
  syncFile(path: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns the paths of all files below `directory`, at any depth. */
  listFiles(directory: string): Promise<string[]>;
  /** A `file:` URL on a phone and a `blob:` URL in the browser. */
  getFileUrl(path: string): Promise<string>;
  /** Lower-case hexadecimal, computed in bounded memory. */
  computeDigest(path: string, algorithm: DigestAlgorithm): Promise<string>;
}
