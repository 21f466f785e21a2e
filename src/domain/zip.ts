/** The contract between storage, which owns the files, and the engine, which runs the zip codec. */

export interface FileRange {
  /** A `FileSystem` path. */
  readonly path: string;
  readonly offset: number;
  readonly sizeBytes: number;
}

export interface ZipInput {
  readonly name: string;
  readonly source: FileRange;
  readonly isCompressed: boolean;
  /** Encrypts the entry with AES-256. */
  readonly password?: string;
}

export interface ZipEntryInfo {
  readonly name: string;
  /** As declared. Extraction never outputs more. */
  readonly sizeBytes: number;
  readonly compressedSizeBytes: number;
  readonly isEncrypted: boolean;
}

/** Consecutive targets with one `path` are concatenated in that file. */
export interface ZipTarget {
  readonly name: string;
  readonly path: string;
}

/** The codec's access to files. It writes one file at a time. A rejection ends the call. */
export interface ZipFileAccess {
  readBase64(range: FileRange): Promise<string>;
  /** Replaces the file at `path` with an empty one, to which `appendBase64` then writes. */
  startFile(path: string): Promise<void>;
  appendBase64(base64: string): Promise<void>;
}

export interface ZipCodec {
  writeZip(
    request: { path: string; inputs: readonly ZipInput[] },
    access: ZipFileAccess,
  ): Promise<void>;
  /** Lists the file entries. Resolves to null if `zip` has no readable central directory. */
  listEntries(request: { zip: FileRange }, access: ZipFileAccess): Promise<ZipEntryInfo[] | null>;
  /** Resolves to each target's output, or to null where it is damaged or `password` is wrong. */
  extractEntries(
    request: { zip: FileRange; targets: readonly ZipTarget[]; password?: string },
    access: ZipFileAccess,
  ): Promise<(FileRange | null)[]>;
}
