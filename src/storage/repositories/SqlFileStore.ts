import { createId } from '../../domain/id';
import { getSafeFileName } from '../../domain/names';
import type { FileSystem } from '../../platform/FileSystem';
import type { Database } from '../database/Database';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import { FILES_DIRECTORY, OUTGOING_DIRECTORY, SELECT_FILES } from '../rows/fileRows';
import { runMaintenance } from '../runMaintenance';
import type { FileStore, StoredFile } from '../api/files';
import { requireRow } from '../StorageError';

async function readFilePath(session: Session, fileId: string): Promise<string> {
  const query = sql`SELECT json_quote(path) FROM files WHERE id = ${fileId}`;
  return requireRow(await session.selectRow<string>(query), `fileId ${fileId}`);
}

/** A file's row is written before the file and deleted after it, so no file is ever unrecorded. */
export class SqlFileStore implements FileStore {
  constructor(
    private readonly database: Database,
    private readonly fileSystem: FileSystem,
  ) {}

  async createTemporaryFile(extension: string): Promise<StoredFile> {
    const suffix = /^\.?([a-z\d]{1,8})$/i.exec(extension)?.[1];
    if (!suffix) throw new RangeError(`extension "${extension}" is not 1 to 8 letters or digits`);
    const id = createId();
    return this.reserveFile({ id, path: `${FILES_DIRECTORY}/${id}.${suffix.toLowerCase()}` });
  }

  createOutgoingFile(displayName: string): Promise<StoredFile> {
    const id = createId();
    const path = `${OUTGOING_DIRECTORY}/${id}/${getSafeFileName(displayName)}`;
    return this.reserveFile({ id, path });
  }

  discardTemporaryFile(file: StoredFile): Promise<void> {
    return this.deleteFiles(sql`id = ${file.id} AND state = 'temporary'`);
  }

  getFilePath(fileId: string): Promise<string> {
    return this.database.runTask((session) => readFilePath(session, fileId));
  }

  /** Call it in the transaction that refers to the file. Returns null if nothing is written yet. */
  async recordFileSize(session: Session, fileId: string): Promise<number | null> {
    const sizeBytes = await this.fileSystem.getFileSize(await readFilePath(session, fileId));
    await session.runStatement(
      sql`UPDATE files SET size_bytes = ${sizeBytes ?? 0} WHERE id = ${fileId}`,
    );
    return sizeBytes;
  }

  deleteReleasedFiles(): Promise<void> {
    return this.deleteFiles(sql`state = 'released'`, () => this.database.emitEvent('fileRelease'));
  }

  /** Safe only at start-up, when no task, undo history or clipboard can refer to such a file. */
  deleteUnreferencedFiles(): Promise<void> {
    return this.deleteFiles(sql`state IN ('temporary', 'detached', 'released')`);
  }

  private async reserveFile(file: StoredFile): Promise<StoredFile> {
    await this.database.runStatement(
      sql`INSERT INTO files (id, path) VALUES (${file.id}, ${file.path})`,
    );
    return file;
  }

  /** Holds the queue throughout, so no transaction can refer to a file that is being deleted. */
  private deleteFiles(condition: Query, onDelete?: () => void): Promise<void> {
    return runMaintenance(() =>
      this.database.runTask(async (session) => {
        const files = await session.selectRows<StoredFile>(sql`${SELECT_FILES} WHERE ${condition}`);
        if (files.length === 0) return;
        onDelete?.();
        for (const { path } of files) {
          // For an outgoing file, the child is the directory that holds only that file.
          const [directory, child] = path.split('/');
          await this.fileSystem.deletePath(
            directory === OUTGOING_DIRECTORY ? `${directory}/${child}` : path,
          );
        }
        await session.runStatement(sql`DELETE FROM files WHERE ${condition}`);
      }),
    );
  }
}
