export type StorageErrorCode =
  | 'DISK_FULL'
  /** A read or write failed, although the disk has space. */
  | 'IO_ERROR'
  /** The folder, document, page or file no longer exists. */
  | 'NOT_FOUND'
  /** The document was edited after the operation had read it. */
  | 'DOCUMENT_CHANGED'
  /** The target of a move or copy is the folder itself or one of its descendants. */
  | 'FOLDER_CYCLE'
  | 'DATABASE_DAMAGED'
  | 'DATABASE_TOO_NEW'
  /** Another browser tab has the database open. */
  | 'DATABASE_LOCKED'
  | 'BACKUP_INVALID'
  | 'BACKUP_TOO_NEW';

export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** expo-sqlite and expo-file-system report the cause of a failure only in the message. */
const MESSAGE_PATTERNS: readonly [StorageErrorCode, RegExp][] = [
  ['DISK_FULL', /disk is full|ENOSPC|no space|out of space|enough space|QuotaExceeded/i],
  ['IO_ERROR', /disk I\/O error|\bEIO\b|Input\/output error/],
  [
    'DATABASE_DAMAGED',
    /image is malformed|malformed database|not a database|unsupported file format/,
  ],
  ['DATABASE_DAMAGED', /fts5: corrupt|invalid fts5 file format|vtable constructor failed/],
  ['DATABASE_LOCKED', /database is locked|another open Access Handle|NoModificationAllowed/i],
];

/** Returns the code of a `StorageError`, or of a recognised SQLite or `FileSystem` error. */
export function getStorageErrorCode(error: unknown): StorageErrorCode | null {
  if (error instanceof StorageError) return error.code;
  return MESSAGE_PATTERNS.find(([, pattern]) => pattern.test(String(error)))?.[0] ?? null;
}

/** Returns `row`, or throws NOT_FOUND when it is null. */
export function requireRow<Row>(row: Row | null, description: string): Row {
  if (row === null) throw new StorageError('NOT_FOUND', `${description} does not exist`);
  return row;
}
