import { createId } from '../../domain/id';
import { getSafeFileName } from '../../domain/library/names';
import type { FileSystem } from '../../platform/FileSystem';
import type { Database } from '../database/Database';
import type { Session } from '../database/Session';
import { sql, type Query } from '../database/sql';
import type { Transaction } from '../database/Transaction';
import type { Maintenance } from '../Maintenance';
import { FILES_DIRECTORY, OUTGOING_DIRECTORY, SELECT_FILES } from '../rows/fileRows';
import type { FileStore, StoredFile } from '../api/files';
import { requireRow } from '../StorageError';

interface FileRow {
  readonly path: string;
  /** Null unless a document, clip or item refers to the file. */
  readonly storedSizeBytes: number | null;
}

async function readFileRow(session: Session, fileId: string): Promise<FileRow> {
  const row = await session.selectRow<FileRow>(sql`
    SELECT json_object('path', path, 'storedSizeBytes', iif(state = 'stored', size_bytes, NULL))
    FROM files WHERE id = ${fileId}`);
  return requireRow(row, `fileId ${fileId}`);
}

/** A file's row is written before the file and deleted after it, so no file is ever unrecorded. */
export class SqlFileStore implements FileStore {
  private readonly discardedIds = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly fileSystem: FileSystem,
    private readonly maintenance: Maintenance,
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
    this.discardedIds.add(file.id);
    return this.deleteReleasedFiles();
  }

  async getFilePath(fileId: string): Promise<string> {
    return (await this.database.runTask((session) => readFileRow(session, fileId))).path;
  }

  /** Does the slow part of `recordFileSize` ahead of the transaction, where it delays no save. */
  async syncFile({ path }: StoredFile): Promise<void> {
    if ((await this.fileSystem.getFileSize(path)) !== null) await this.fileSystem.syncFile(path);
  }

  /**
   * Also makes the file durable, so call it in every transaction that refers to a file. Returns
   * null if nothing is written yet, as for a recording that is about to begin.
   */
  async recordFileSize(transaction: Transaction, fileId: string): Promise<number | null> {
    const { path, storedSizeBytes } = await readFileRow(transaction, fileId);
    const sizeBytes = await this.fileSystem.getFileSize(path);
    if (sizeBytes !== null) {
      if (sizeBytes === storedSizeBytes) return sizeBytes;
      await this.fileSystem.syncFile(path);
    }
    await transaction.runStatement(
      sql`UPDATE files SET size_bytes = ${sizeBytes ?? 0} WHERE id = ${fileId}`,
    );
    return sizeBytes;
  }

  /** Also deletes the discarded files. Never rejects: a failure is retried. */
  deleteReleasedFiles(): Promise<void> {
    return this.maintenance.runTask('fileDeletion', async () => {
      const ids = [...this.discardedIds];
      await this.deleteFiles(sql`(state = 'released'
        OR (state = 'temporary' AND id IN (SELECT value FROM json_each(${ids}))))`);
      for (const id of ids) this.discardedIds.delete(id);
    });
  }

  /** Safe only at start-up, when no task, undo history or clipboard can refer to such a file. */
  async deleteUnreferencedFiles(): Promise<void> {
    // Repeating this condition later would delete files in use, so only released ones are retried.
    await this.deleteFiles(sql`state IN ('temporary', 'detached', 'released')`).catch(() =>
      this.deleteReleasedFiles(),
    );
  }

  private async reserveFile(file: StoredFile): Promise<StoredFile> {
    await this.database.writeBookkeeping((session) =>
      session.runStatement(sql`INSERT INTO files (id, path) VALUES (${file.id}, ${file.path})`),
    );
    return file;
  }

  /** Holds the queue throughout, so no transaction can refer to a file that is being deleted. */
  private deleteFiles(selection: Query): Promise<void> {
    const query = sql`${SELECT_FILES} WHERE (${selection}) AND id NOT IN retained_files`;
    return this.database.writeBookkeeping(async (session) => {
      // Deleting an unverified file removes its sources from `retained_files`, so the query repeats.
      for (;;) {
        const files = await session.selectRows<StoredFile>(query);
        if (files.length === 0) return;
        for (const { path } of files) {
          // For an outgoing file, the child is the directory that holds only that file.
          const [directory, child] = path.split('/');
          await this.fileSystem.deletePath(
            directory === OUTGOING_DIRECTORY ? `${directory}/${child}` : path,
          );
        }
        await session.runStatement(sql`
          DELETE FROM files WHERE id IN (SELECT value ->> 'id' FROM json_each(${files}))`);
      }
    });
  }
}
