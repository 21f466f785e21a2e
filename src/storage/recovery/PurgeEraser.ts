import { writeMarker } from '../fileContent';
import type { Maintenance } from '../Maintenance';
import type { StorageContext } from '../repositories/StorageContext';
import { MARKER_DIRECTORY } from './currentDatabase';
import type { SnapshotWriter } from './snapshots';

const MARKER_PATH = `${MARKER_DIRECTORY}/erasure-required`;

/** Removes what a committed purge leaves in the files, the database's free space and the snapshot. */
export class PurgeEraser {
  constructor(
    private readonly context: StorageContext,
    private readonly snapshotWriter: SnapshotWriter,
    private readonly maintenance: Maintenance,
  ) {}

  async erasePurgedContent(): Promise<void> {
    // Files are deleted first, because the later steps need free space.
    await this.context.files.deleteReleasedFiles();
    await this.maintenance.runTask('erasure', async () => {
      await writeMarker(this.context.fileSystem, MARKER_PATH);
      await this.vacuumIfRequired();
    });
    await this.maintenance.runTask('snapshot', () => this.snapshotWriter.updateSnapshot());
  }

  /** Later completes an erasure that failed or was interrupted before this start. */
  resumeErasure(): void {
    this.maintenance.scheduleTask('erasure', () => this.vacuumIfRequired());
  }

  private async vacuumIfRequired(): Promise<void> {
    const { database, fileSystem } = this.context;
    if ((await fileSystem.getFileSize(MARKER_PATH)) === null) return;
    await database.eraseDeletedContent();
    await fileSystem.deletePath(MARKER_PATH);
  }
}
