/** A value refers to a file by its content, as "<SHA-256 prefix>-<size in bytes>-<extension>". */
import type { FileSystem } from '../../platform/FileSystem';
import type { StoredFile } from '../../storage/api/files';
import type { Session } from '../../storage/database/Session';
import { sql } from '../../storage/database/sql';
import type { Transaction } from '../../storage/database/Transaction';
import { SELECT_FILES } from '../../storage/rows/fileRows';
import type { SyncContext } from '../../storage/startup/syncContext';
import type { Register } from './Register';

/** Leaves a reference short enough for `entityIdSchema`. */
const DIGEST_LENGTH = 40;
/** A quotation mark in a user's text is escaped, so only a field can match. */
const FILE_FIELD_PATTERN = /"fileId":"([\da-f]{40}-\d{1,12}-[a-z\d]{1,8})"/;

export function parseFileRef(fileRef: string): {
  digest: string;
  sizeBytes: number;
  extension: string;
} {
  const [digest, sizeBytes, extension] = fileRef.split('-');
  return { digest, sizeBytes: Number(sizeBytes), extension };
}

export function findFileRef(value: string): string | null {
  return FILE_FIELD_PATTERN.exec(value)?.[1] ?? null;
}

export function listFileRefs(register: Register): string[] {
  return register.listVersions().flatMap(({ value }) => findFileRef(value) ?? []);
}

async function computeDigest(fileSystem: FileSystem, path: string): Promise<string | null> {
  if ((await fileSystem.getFileSize(path)) === null) return null;
  return fileSystem.computeDigest(path, 'SHA-256');
}

/** Does the slow part of `readFileRef` ahead of the transactions, where it delays no save. */
export async function hashDocumentFiles(
  { database, fileSystem }: SyncContext,
  documentId: string,
): Promise<void> {
  const files = await database.selectRows<StoredFile>(sql`
    ${SELECT_FILES} WHERE sha256 IS NULL AND id IN (
      SELECT file_id FROM documents WHERE id = ${documentId}
      UNION ALL SELECT file_id FROM clips WHERE document_id = ${documentId} AND duration_ms NOT NULL)`);
  for (const { id, path } of files) {
    // A page edit may delete the file meanwhile. `readFileRef` reports any lasting error.
    const digest = await computeDigest(fileSystem, path).catch(() => null);
    await database.writeBookkeeping((session) =>
      session.runStatement(sql`UPDATE files SET sha256 = ${digest} WHERE id = ${id}`),
    );
  }
}

/** Returns null if the disk has lost the file before it was hashed. */
export async function readFileRef(
  transaction: Transaction,
  fileSystem: FileSystem,
  fileId: string,
): Promise<string | null> {
  const [[path, sizeBytes, storedDigest]] = await transaction.selectRows<
    [string, number, string | null]
  >(sql`SELECT json_array(path, size_bytes, sha256) FROM files WHERE id = ${fileId}`);
  const digest = storedDigest ?? (await computeDigest(fileSystem, path));
  if (digest === null) return null;
  if (storedDigest === null) {
    await transaction.runStatement(sql`UPDATE files SET sha256 = ${digest} WHERE id = ${fileId}`);
  }
  const extension = path.slice(path.lastIndexOf('.') + 1);
  return `${digest.slice(0, DIGEST_LENGTH)}-${sizeBytes}-${extension}`;
}

/** Returns a file on the disk that has the content. */
export async function findLocalFile(
  session: Pick<Session, 'selectRows'>,
  fileSystem: FileSystem,
  fileRef: string,
): Promise<StoredFile | null> {
  const { digest, sizeBytes, extension } = parseFileRef(fileRef);
  const files = await session.selectRows<StoredFile>(sql`
    ${SELECT_FILES} WHERE state IN ('stored', 'temporary', 'detached', 'released')
      AND size_bytes = ${sizeBytes} AND sha256 BETWEEN ${digest} AND ${`${digest}g`}
      AND path GLOB ${`*.${extension}`}
    ORDER BY state != 'stored'`);
  for (const file of files) {
    if ((await fileSystem.getFileSize(file.path)) === sizeBytes) return file;
  }
  return null;
}

/** Makes a written temporary file available to `findLocalFile`. Returns false if its content differs. */
export async function registerFile(
  { database, fileSystem, files }: SyncContext,
  file: StoredFile,
  fileRef: string,
): Promise<boolean> {
  const { digest: expectedDigest, sizeBytes } = parseFileRef(fileRef);
  if ((await fileSystem.getFileSize(file.path)) !== sizeBytes) return false;
  const digest = await fileSystem.computeDigest(file.path, 'SHA-256');
  if (!digest.startsWith(expectedDigest)) return false;
  await files.syncFile(file);
  await database.writeBookkeeping((session) =>
    session.runStatement(
      sql`UPDATE files SET sha256 = ${digest}, size_bytes = ${sizeBytes} WHERE id = ${file.id}`,
    ),
  );
  return true;
}
