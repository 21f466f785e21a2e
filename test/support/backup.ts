import { zipService } from '../../src/engine/workers/zip/zipService';
import type { RestoreOptions } from '../../src/storage/api/backups';
import type { TestStorage } from './testStorage';

/** Runs the engine's zip codec in the test's thread, and answers each password request. */
export const BACKUP_OPTIONS = { zipCodec: zipService, requestPassword: async () => 'Hasło 123' };

export const BACKUP_PATH = 'backup.zip';

export async function writeBackupBytes({ storage, fileSystem }: TestStorage, options = {}) {
  await storage.backups.writeBackup(BACKUP_PATH, { ...BACKUP_OPTIONS, ...options });
  return fileSystem.readFile(BACKUP_PATH);
}

export function restoreBackupBytes(
  { storage, fileSystem }: TestStorage,
  zipBytes: Uint8Array,
  options: Partial<RestoreOptions> = {},
) {
  fileSystem.files.set(BACKUP_PATH, zipBytes);
  return storage.backups.restoreBackup(BACKUP_PATH, { ...BACKUP_OPTIONS, ...options });
}
