import type { CommittedChange } from '../api/commits';
import { isUserDataWrite } from './CacheSession';
import { Session, throwStorageError } from './Session';
import type { Query } from './sql';

/** The only means of writing user data. `Database.commitOperation` creates one per operation. */
export class Transaction extends Session {
  readonly changes: CommittedChange[] = [];
  private unrecordedWrite: Query | null = null;

  /** Adds `change` to the operation's `CommitEvent`. */
  recordChange(change: CommittedChange): void {
    this.changes.push(change);
  }

  /** Returns the number of changed rows. */
  async runStatement(query: Query): Promise<number> {
    const { text, parameters } = query;
    const rowCount = await this.connection.runStatement(text, parameters).catch(throwStorageError);
    if (rowCount > 0 && this.changes.length === 0 && isUserDataWrite(query)) {
      this.unrecordedWrite = query;
    }
    return rowCount;
  }

  executeScript(script: string): Promise<void> {
    return this.connection.executeScript(script).catch(throwStorageError);
  }

  /** Throws if user data was written and no change was recorded. */
  assertChangesRecorded(): void {
    if (this.unrecordedWrite && this.changes.length === 0) {
      throw new Error(`operation recorded no change for query: ${this.unrecordedWrite.text}`);
    }
  }
}
