import PQueue from 'p-queue';
import type { Unsubscribe } from '../../domain/task';
import type { SqlConnection, SqlDriver } from '../../platform/SqlDriver';
import type { CommitEvent, CommitSource } from '../api/commits';
import type { StorageServices } from '../api/Storage';
import { SaveStatus } from '../SaveStatus';
import { getStorageErrorCode, StorageError } from '../StorageError';
import { CacheSession } from './CacheSession';
import { DiskReserve, type ReservePurpose } from './DiskReserve';
import { DELETE_ERASURE_MARKER_SCRIPT } from './erasureMarker';
import { isDiskFull } from './isDiskFull';
import { enqueueChanges, enqueueVersionChanges } from './outbox';
import { Session, throwStorageError } from './Session';
import type { Query } from './sql';
import { Transaction } from './Transaction';

interface CommitOptions {
  readonly priority?: number;
  /** On a full disk, releases the space reserved for this purpose and repeats the operation. */
  readonly reservePurpose?: ReservePurpose;
}

/** Reads of visible pages and document changes run before every other queued task. */
export const CANVAS_PRIORITY = 1;
/** Cache writes and snapshots wait for every other task. */
export const BACKGROUND_PRIORITY = -1;

/** Keeps temporary tables in files instead of in memory. */
export function getTemporaryFilePragmas({ temporaryDirectory = '' }: SqlDriver): string {
  return `PRAGMA temp_store_directory = '${temporaryDirectory.replaceAll("'", "''")}';
    PRAGMA temp_store = FILE;`;
}

/**
 * Serialises all use of the one connection, so no task sees another's open transaction. A task must
 * use only its argument: a nested call to this database would deadlock.
 */
export class Database implements CommitSource {
  readonly saveStatus = new SaveStatus();
  readonly reserve: DiskReserve;
  /** Called whenever a task fails with DATABASE_DAMAGED. */
  handleDamage?: () => void;
  /** Whether `sync_library` has its row. Each operation then writes the outbox. */
  isSyncEnabled = false;
  /** While it is positive, operations write the outbox although sync is off. */
  outboxUserCount = 0;
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly listeners = new Set<(event: CommitEvent) => void>();

  constructor(
    private readonly connection: SqlConnection,
    private readonly services: StorageServices,
  ) {
    this.reserve = new DiskReserve(this.saveStatus, services.fileSystem);
  }

  subscribe(listener: (event: CommitEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Runs `operation` as one transaction, and publishes the changes that it recorded as one event.
   * `saveStatus` counts it as pending until it is durable.
   */
  commitOperation<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    { priority = 0, reservePurpose }: CommitOptions = {},
  ): Promise<Result> {
    const runOperation = async (transaction: Transaction): Promise<Result> => {
      const result = await operation(transaction);
      await (this.isSyncEnabled || this.outboxUserCount > 0
        ? enqueueChanges(transaction, transaction.changes)
        : enqueueVersionChanges(transaction));
      return result;
    };
    const attemptCommit = (): Promise<Result> => this.enqueueCommit(runOperation, priority);
    return this.saveStatus.trackWrite(
      reservePurpose ? this.reserve.runOperation(reservePurpose, attemptCommit) : attemptCommit(),
    );
  }

  /** Like `commitOperation`, for what sync merges: it waits for other tasks and writes no outbox. */
  commitMerge<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.enqueueCommit(operation, BACKGROUND_PRIORITY, { isRemote: true });
  }

  /** A higher `priority` runs `task` before waiting tasks, whose writes it then does not see. */
  runTask<Result>(task: (session: Session) => Promise<Result>, priority = 0): Promise<Result> {
    return this.enqueueTask(() => task(new Session(this.connection)), priority);
  }

  /** Writes data that can be derived again, such as page text, in one transaction. */
  writeCache<Result>(task: (session: CacheSession) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(
      () => this.runAtomically(() => task(new CacheSession(this.connection))),
      BACKGROUND_PRIORITY,
    );
  }

  /** Writes this device's records of files and verifications. Each statement commits singly. */
  async writeBookkeeping(task: (session: CacheSession) => Promise<unknown>): Promise<void> {
    await this.enqueueTask(() => task(new CacheSession(this.connection)));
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
   * free space nor the older page images in the log. FTS5 keeps a deleted row's terms until a merge.
   */
  eraseDeletedContent(): Promise<void> {
    return this.enqueueTask(async () => {
      try {
        await this.executeScript(
          `INSERT INTO page_text_index (page_text_index) VALUES ('optimize');
          INSERT INTO handwriting_index (handwriting_index) VALUES ('optimize')`,
        );
        // VACUUM makes a temporary copy of the database, which might not fit in memory.
        await this.executeScript(`${getTemporaryFilePragmas(this.services.sqlDriver)} VACUUM`);
      } finally {
        await this.executeScript('PRAGMA temp_store = MEMORY; PRAGMA wal_checkpoint(TRUNCATE)');
      }
      // Within this task, no purge can commit between the vacuum and the marker's deletion.
      await this.executeScript(DELETE_ERASURE_MARKER_SCRIPT);
    });
  }

  /** Each of `pragmas` is the text that follows the PRAGMA keyword. */
  runPragmas(...pragmas: readonly string[]): Promise<void> {
    const script = pragmas.map((pragma) => `PRAGMA ${pragma};`).join('\n');
    return this.enqueueTask(() => this.executeScript(script));
  }

  close(): Promise<void> {
    return this.queue.add(() => this.connection.close(), { priority: BACKGROUND_PRIORITY });
  }

  private enqueueCommit<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
    priority: number,
    eventFields?: Omit<CommitEvent, 'changes'>,
  ): Promise<Result> {
    return this.enqueueTask(async () => {
      const transaction = new Transaction(this.connection);
      const result = await this.runAtomically(async () => {
        const operationResult = await operation(transaction);
        transaction.assertChangesRecorded();
        return operationResult;
      });
      const { changes } = transaction;
      if (changes.length > 0) this.publishEvent({ ...eventFields, changes });
      return result;
    }, priority);
  }

  private enqueueTask<Result>(task: () => Promise<Result>, priority = 0): Promise<Result> {
    return this.queue.add(() => task().catch((error: unknown) => this.diagnoseError(error)), {
      priority,
    });
  }

  private executeScript(script: string): Promise<void> {
    return this.connection.executeScript(script).catch(throwStorageError);
  }

  private async runAtomically<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      await this.executeScript('BEGIN IMMEDIATE');
      const result = await task();
      await this.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After some errors SQLite has rolled back already, and ROLLBACK then fails.
      await Promise.allSettled([this.executeScript('ROLLBACK')]);
      throw error;
    }
  }

  /** Each listener has its own microtask, so its exception cannot fail a committed write. */
  private publishEvent(event: CommitEvent): void {
    for (const listener of this.listeners) void Promise.resolve(event).then(listener);
  }

  private async diagnoseError(error: unknown): Promise<never> {
    const code = getStorageErrorCode(error);
    if (code === 'DATABASE_DAMAGED') this.handleDamage?.();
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
