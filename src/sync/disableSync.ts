import type { Storage } from '../storage/api/Storage';
import { getSyncContext } from '../storage/startup/syncContext';
import { leaveLibrary } from './transfer/libraryState';

/** Call it after the engine has stopped. It changes nothing in the library or on the drive. */
export function disableSync(storage: Storage): Promise<void> {
  return leaveLibrary(getSyncContext(storage).database);
}
