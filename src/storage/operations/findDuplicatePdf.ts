import type { Document } from '../../domain/entities';
import type { FileSystem } from '../../platform/FileSystem';
import type { Database } from '../database/Database';
import { sql } from '../database/sql';
import { SELECT_DOCUMENTS } from '../rows/documentRows';
import { SELECT_FILES } from '../rows/fileRows';
import type { StoredFile } from '../api/files';

/** Hashes only files of equal size, and each stored file only once. */
export async function findDuplicatePdf(
  database: Database,
  fileSystem: FileSystem,
  file: StoredFile,
): Promise<Document | null> {
  const sizeBytes = await fileSystem.getFileSize(file.path);
  const isCandidate = sql`state = 'stored' AND files.size_bytes = ${sizeBytes}`;
  if (!(await database.selectRow(sql`${SELECT_FILES} WHERE ${isCandidate} LIMIT 1`))) return null;
  const unhashedFiles = await database.selectRows<StoredFile>(
    sql`${SELECT_FILES} WHERE ${isCandidate} AND sha256 IS NULL`,
  );
  for (const { id, path } of unhashedFiles) {
    // Importing a PDF again is how a user replaces a missing file.
    if ((await fileSystem.getFileSize(path)) === null) continue;
    const storedDigest = await fileSystem.computeDigest(path, 'SHA-256');
    await database.writeBookkeeping((session) =>
      session.runStatement(sql`UPDATE files SET sha256 = ${storedDigest} WHERE id = ${id}`),
    );
  }
  const digest = await fileSystem.computeDigest(file.path, 'SHA-256');
  return database.selectRow(sql`
    ${SELECT_DOCUMENTS} WHERE trash_root_id IS NULL
      AND file_id IN (SELECT id FROM files WHERE ${isCandidate} AND sha256 = ${digest})
    LIMIT 1`);
}
