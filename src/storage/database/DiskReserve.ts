import PQueue from 'p-queue';
import type { FileSystem } from '../../platform/FileSystem';
import { allocateFile } from '../fileContent';
import type { SaveStatus } from '../SaveStatus';
import { getStorageErrorCode } from '../StorageError';

export type ReservePurpose = 'save' | 'deletion';

const BLOCK_SIZE_BYTES = 2 << 20;
const BLOCK_PATHS = Array.from({ length: 8 }, (_, index) => `reserve/${index}`);
/** A save releases few blocks, because another app can consume the space that is released. */
const RETAINED_BLOCK_COUNTS: Record<ReservePurpose, number> = { save: 6, deletion: 0 };
const STARTUP_DELAY_MS = 1500;
const REFILL_INTERVAL_MS = 3000;

/**
 * Files that hold disk space for the writes that must succeed on a full disk.
 * `SaveStatus.isDiskFull` is true while any of them cannot be written.
 */
export class DiskReserve {
  private readonly queue = new PQueue({ concurrency: 1 });
  private refillTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly saveStatus: SaveStatus,
    private readonly fileSystem: FileSystem,
  ) {}

  scheduleRefill(delayMs = STARTUP_DELAY_MS): void {
    clearTimeout(this.refillTimer);
    this.refillTimer = setTimeout(() => void this.queue.add(() => this.refillBlocks()), delayMs);
  }

  /** Runs `operation`. If the disk is full, releases space and runs `retryOperation`. */
  async runOperation<Result>(
    purpose: ReservePurpose,
    operation: () => Promise<Result>,
    retryOperation = operation,
  ): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      if (getStorageErrorCode(error) !== 'DISK_FULL') throw error;
    }
    const result = this.queue.add(async () => {
      this.saveStatus.setDiskFull(true);
      for (const path of BLOCK_PATHS.slice(RETAINED_BLOCK_COUNTS[purpose])) {
        await this.fileSystem.deletePath(path);
      }
      return retryOperation();
    });
    // The lower priority lets the other operations that are waiting use the released space.
    void this.queue.add(() => this.refillBlocks(), { priority: -1 });
    return this.saveStatus.trackWrite(result);
  }

  async stopRefilling(): Promise<void> {
    await this.queue.onIdle();
    clearTimeout(this.refillTimer);
  }

  private async refillBlocks(): Promise<void> {
    const { saveStatus } = this;
    try {
      for (const path of BLOCK_PATHS) {
        if ((await this.fileSystem.getFileSize(path)) === BLOCK_SIZE_BYTES) continue;
        await allocateFile(this.fileSystem, path, BLOCK_SIZE_BYTES);
      }
      saveStatus.setDiskFull(false);
    } catch (error) {
      saveStatus.setDiskFull(getStorageErrorCode(error) === 'DISK_FULL');
      this.scheduleRefill(REFILL_INTERVAL_MS);
    }
  }
}
