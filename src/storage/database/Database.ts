import PQueue from 'p-queue';
import type { Unsubscribe } from '../../domain/task';
import type { SqlConnection } from '../../platform/SqlDriver';
import { SaveStatus } from '../SaveStatus';
import { StorageError } from '../StorageError';
import { Session } from './Session';
import type { Query } from './sql';

type Task<Result> = (session: Session) => Promise<Result>;
type DatabaseEvent = 'commit' | 'libraryChange' | 'fileRelease' | 'damage';

/** A page in view and a change to a document overtake every other waiting task. */
export const CANVAS_PRIORITY = 1;
/** Cache writes and snapshots wait for every other task. */
export const BACKGROUND_PRIORITY = -1;

/** Serialises all use of the one connection, so no task sees another's open transaction. */
export class Database {
  readonly saveStatus = new SaveStatus();
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly listeners = {
    libraryChange: new Set<() => void>(),
    commit: new Set<() => void>(),
    fileRelease: new Set<() => void>(),
    damage: new Set<() => void>(),
  };
  private readonly session: Session;
  private deferralCount = 0;

  constructor(private readonly connection: SqlConnection) {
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
  async runTask<Result>(task: Task<Result>, priority = 0): Promise<Result> {
    try {
      return await this.queue.add(() => task(this.session), { priority });
    } catch (error) {
      if (error instanceof StorageError && error.code === 'DATABASE_DAMAGED') {
        this.emitEvent('damage');
      }
      throw error;
    }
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
        await session.executeScript('PRAGMA temp_store = FILE; VACUUM');
      } finally {
        await session.executeScript('PRAGMA temp_store = MEMORY; PRAGMA wal_checkpoint(TRUNCATE)');
      }
    });
  }

  close(): Promise<void> {
    return this.queue.add(() => this.connection.close(), { priority: BACKGROUND_PRIORITY });
  }

  /** Each listener has its own microtask, so its exception cannot fail a committed write. */
  emitEvent(event: DatabaseEvent): void {
    for (const listener of this.listeners[event]) void Promise.resolve().then(listener);
  }
}
