import type { SqlDriver } from '../../platform/SqlDriver';
import { COUNT_ERASURE_MARKERS } from '../database/erasureMarker';
import type { Maintenance } from '../Maintenance';
import type { StorageContext } from '../repositories/StorageContext';
import { deleteEarlierGenerations } from './currentDatabase';
import type { SnapshotWriter } from './snapshots';

/**
 * Removes what a committed purge leaves in the files, the database's free space, its earlier
 * generations and the snapshot.
 */
export class PurgeEraser {
  constructor(
    private readonly context: StorageContext,
    private readonly sqlDriver: SqlDriver,
    private readonly snapshotWriter: SnapshotWriter,
    private readonly maintenance: Maintenance,
  ) {}

  async erasePurgedContent(): Promise<void> {
    // Files are deleted first, because the later steps need free space.
    await this.context.files.deleteReleasedFiles();
    await this.maintenance.runTask('erasure', () => this.eraseDatabaseContent());
    await this.maintenance.runTask('snapshot', () => this.snapshotWriter.updateSnapshot());
  }

  /** Later completes an erasure that failed or was interrupted before this start. */
  resumeErasure(): void {
    this.maintenance.scheduleTask('erasure', () => this.eraseDatabaseContent());
  }

  private async eraseDatabaseContent(): Promise<void> {
    const { database, fileSystem } = this.context;
    if ((await database.selectNumber(COUNT_ERASURE_MARKERS)) === 0) return;
    await deleteEarlierGenerations({ sqlDriver: this.sqlDriver, fileSystem });
    await database.eraseDeletedContent();
  }
}
