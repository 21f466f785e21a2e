import type { FileSystem } from '../../platform/FileSystem';
import { allocateFile } from '../fileContent';
import { getStorageErrorCode } from '../StorageError';

const PROBE_PATH = 'reserve/probe';
/** About the size that SQLite's log grows to between checkpoints. */
const PROBE_SIZE_BYTES = 4 << 20;

/** Tries a write, because a browser does not report its free space. Calls must not overlap. */
export async function isDiskFull(fileSystem: FileSystem): Promise<boolean> {
  try {
    await allocateFile(fileSystem, PROBE_PATH, PROBE_SIZE_BYTES);
    await fileSystem.deletePath(PROBE_PATH);
    return false;
  } catch (error) {
    return getStorageErrorCode(error) === 'DISK_FULL';
  }
}
