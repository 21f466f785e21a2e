import PQueue from 'p-queue';
import type { Unsubscribe } from '../../domain/task';
import type { FileSystem } from '../../platform/FileSystem';
import type { SqlConnection, SqlDriver } from '../../platform/SqlDriver';
import { isDiskFull } from '../isDiskFull';
import { SaveStatus } from '../SaveStatus';
import { getStorageErrorCode, StorageError } from '../StorageError';
import { Session } from './Session';
import type { Query } from './sql';

export interface DatabaseServices {
  readonly sqlDriver: SqlDriver;
  readonly fileSystem: FileSystem;
}

type Task<Result> = (session: Session) => Promise<Result>;
type DatabaseEvent = 'commit' | 'libraryChange' | 'fileChange' | 'damage';

/** A page in view and a change to a document overtake every other waiting task. */
export const CANVAS_PRIORITY = 1;
/** Cache writes and snapshots wait for every other task. */
export const BACKGROUND_PRIORITY = -1;

/** Keeps temporary tables in files instead of in memory. */
export function getTemporaryFilePragmas({ temporaryDirectory = '' }: SqlDriver): string {
  return `PRAGMA temp_store_directory = '${temporaryDirectory.replaceAll("'", "''")}';
    PRAGMA temp_store = FILE;`;
}

/** Serialises all use of the one connection, so no task sees another's open transaction. */
export class Database {
  readonly saveStatus = new SaveStatus();
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly listeners = {
    libraryChange: new Set<() => void>(),
    commit: new Set<() => void>(),
    fileChange: new Set<() => void>(),
    damage: new Set<() => void>(),
  };
  private readonly session: Session;
  private deferralCount = 0;

  constructor(
    private readonly connection: SqlConnection,
    private readonly services: DatabaseServices,
  ) {
    this.session = new Session(connection);
  }

  subscribe(event: DatabaseEvent, listener: () => void): Unsubscribe {
    this.listeners[event].add(listener);
    return () => this.listeners[event].delete(listener);
  }

  /**
   * `task` must use only its `session`: a nested call to this database would deadlock. A higher
   * `priority` runs it before waiting tasks, whose writes it then does not see.
   */
  runTask<Result>(task: Task<Result>, priority = 0): Promise<Result> {
    return this.queue.add(
      () => task(this.session).catch((error: unknown) => this.diagnoseError(error)),
      { priority },
    );
  }

  /** Writes the user's data. `saveStatus` counts it as pending until it is durable. */
  async runTransaction<Result>(task: Task<Result>, priority?: number): Promise<Result> {
    const result = await this.saveStatus.trackWrite(
      this.runTask((session) => session.runTransaction(task), priority),
    );
    this.emitEvent('commit');
    return result;
  }

  /** Writes data that can be derived again, such as page text. It is not part of any snapshot. */
  writeCache<Result>(task: Task<Result>): Promise<Result> {
    return this.runTask((session) => session.runTransaction(task), BACKGROUND_PRIORITY);
  }

  /** Runs a transaction whose result a library listing can show. */
  async changeLibrary<Result>(task: Task<Result>, priority?: number): Promise<Result> {
    const result = await this.runTransaction(task, priority);
    if (this.deferralCount === 0) this.emitEvent('libraryChange');
    return result;
  }

  async deferLibraryEvents<Result>(task: () => Promise<Result>): Promise<Result> {
    this.deferralCount++;
    try {
      return await task();
    } finally {
      this.deferralCount--;
      this.emitEvent('libraryChange');
    }
  }

  async runStatement(query: Query): Promise<void> {
    await this.saveStatus.trackWrite(this.runTask((session) => session.runStatement(query)));
    this.emitEvent('commit');
  }

  selectRows<Row>(query: Query): Promise<Row[]> {
    return this.runTask((session) => session.selectRows<Row>(query));
  }

  selectRow<Row>(query: Query): Promise<Row | null> {
    return this.runTask((session) => session.selectRow<Row>(query));
  }

  selectNumber(query: Query): Promise<number> {
    return this.runTask((session) => session.selectNumber(query));
  }

  /**
   * `secure_delete` overwrites deleted rows, but neither the copies that b-tree rebalancing left in
   * free space nor the older page images in the log.
   */
  eraseDeletedContent(): Promise<void> {
    return this.runTask(async (session) => {
      try {
        // VACUUM makes a temporary copy of the whole database, which might not fit in memory.
        await session.executeScript(`${getTemporaryFilePragmas(this.services.sqlDriver)} VACUUM`);
      } finally {
        await session.executeScript('PRAGMA temp_store = MEMORY; PRAGMA wal_checkpoint(TRUNCATE)');
      }
    });
  }

  truncateLog(): Promise<void> {
    return this.runTask((session) => session.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  close(): Promise<void> {
    return this.queue.add(() => this.connection.close(), { priority: BACKGROUND_PRIORITY });
  }

  /** Each listener has its own microtask, so its exception cannot fail a committed write. */
  emitEvent(event: DatabaseEvent): void {
    for (const listener of this.listeners[event]) void Promise.resolve().then(listener);
  }

  private async diagnoseError(error: unknown): Promise<never> {
    const code = getStorageErrorCode(error);
    if (code === 'DATABASE_DAMAGED') this.emitEvent('damage');
    // SQLite reports a lack of space as an I/O error when a sync, or any write in a browser, fails.
    if (
      code === 'IO_ERROR' &&
      (this.saveStatus.isDiskFull || (await isDiskFull(this.services.fileSystem)))
    ) {
      throw new StorageError('DISK_FULL', String(error), { cause: error });
    }
    throw error;
  }
}
