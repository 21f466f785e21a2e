import type { TaskOptions } from '../../domain/task';
import type { ZipCodec } from '../../domain/zip';

export interface BackupSummary {
  /** Files that the library refers to but the disk lacks. The backup has everything else. */
  readonly missingFileCount: number;
}

/** What became of the backup's documents. */
export interface RestoreSummary {
  readonly addedCount: number;
  /** Left out, because the library has the same version. */
  readonly unchangedCount: number;
  /** Documents with a file that the backup lacks, or with an invalid item. */
  readonly incompleteNames: readonly string[];
}

export interface BackupService {
  writeBackup(path: string, options?: TaskOptions & { zipCodec?: ZipCodec }): Promise<BackupSummary>;
  /** Adds the backup's content in one transaction, or nothing. It overwrites nothing. */
  restoreBackup(path: string, options?: TaskOptions & { zipCodec?: ZipCodec }): Promise<RestoreSummary>;
}
