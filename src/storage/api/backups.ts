import type { TaskOptions } from '../../domain/task';
import type { ZipCodec } from '../../domain/zip';

interface ZipTaskOptions extends TaskOptions {
  readonly zipCodec: ZipCodec;
}

export interface BackupOptions extends ZipTaskOptions {
  /** Otherwise only what was added to password-protected PDFs is encrypted. */
  readonly encryptsAll?: boolean;
  /** Called only if an entry is to be encrypted. It receives the names of those PDFs. */
  readonly requestPassword: (protectedNames: readonly string[]) => Promise<string>;
}

export interface PasswordRequest {
  /** True when nothing can be restored without the password. */
  readonly isRequired: boolean;
  readonly checkPassword: (password: string) => Promise<boolean>;
}

export interface RestoreOptions extends ZipTaskOptions {
  /** Called only if an entry is encrypted. Null skips such entries, or aborts if `isRequired`. */
  readonly requestPassword: (request: PasswordRequest) => Promise<string | null>;
}

export interface BackupSummary {
  /** Files that the library refers to but the disk lacks. The backup has everything else. */
  readonly missingFileCount: number;
}

/** The outcome of a restore for the backup's documents. */
export interface RestoreSummary {
  readonly addedCount: number;
  /** Not added, because the library has the same version. */
  readonly unchangedCount: number;
  /** Documents of the library that regained a file, a recording or notes. */
  readonly repairedCount: number;
  /** Documents with an entry that is missing or damaged, or with an invalid item. */
  readonly incompleteNames: readonly string[];
  /** Documents with an entry that was skipped for lack of the password. */
  readonly lockedNames: readonly string[];
}

/** The zip holds several backups. */
export class AmbiguousBackupError extends Error {
  override readonly name = 'AmbiguousBackupError';
}

export interface BackupService {
  writeBackup(path: string, options: BackupOptions): Promise<BackupSummary>;
  /** Adds the backup's intact content in one transaction, and rewrites files that the disk lost. */
  restoreBackup(path: string, options: RestoreOptions): Promise<RestoreSummary>;
}
