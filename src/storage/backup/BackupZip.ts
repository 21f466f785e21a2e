import { AbortError } from '../../domain/task';
import type { FileRange, ZipEntryInfo, ZipTarget } from '../../domain/zip';
import type { FileSystem } from '../../platform/FileSystem';
import { AmbiguousBackupError, type RestoreOptions } from '../api/backups';
import { assertValidArchive } from '../archive/archiveFormat';
import { MANIFEST_COPY_ENTRY_NAME, MANIFEST_ENTRY_NAME } from './backupLayout';
import { runWithFileAccess } from './runWithFileAccess';

/** An entry that exceeds both is a decompression bomb, and counts as damaged. */
const MAX_COMPRESSION_RATIO = 200;
const MAX_UNCHECKED_SIZE_BYTES = 64_000_000;
/** More than one, so that a damaged entry does not cause the correct password to be rejected. */
const PASSWORD_SAMPLE_COUNT = 3;

/** Keys the entries by their path from the manifest's directory, which re-zipping may have nested. */
function indexEntries(
  entries: readonly ZipEntryInfo[],
  manifestNames: readonly string[],
): Map<string, ZipEntryInfo> {
  // Windows PowerShell separates with backslashes.
  const paths = entries.map(({ name }) => `/${name.replaceAll('\\', '/')}`);
  const listRoots = (name: string): string[] =>
    paths.filter((path) => path.endsWith(`/${name}`)).map((path) => path.slice(0, -name.length));
  const roots = [...new Set(manifestNames.flatMap(listRoots))];
  const [root] = roots.sort((first, second) => first.length - second.length);
  assertValidArchive(root, `entry ${manifestNames[0]} is missing`);
  if (!roots.every((otherRoot) => otherRoot.startsWith(root))) {
    throw new AmbiguousBackupError(`each of the directories ${roots.join(', ')} has a manifest`);
  }
  const entriesByName = new Map<string, ZipEntryInfo>();
  for (const [index, entry] of entries.entries()) {
    const maxSizeBytes = Math.max(
      MAX_UNCHECKED_SIZE_BYTES,
      MAX_COMPRESSION_RATIO * entry.compressedSizeBytes,
    );
    if (paths[index].startsWith(root) && entry.sizeBytes <= maxSizeBytes) {
      entriesByName.set(paths[index].slice(root.length), entry);
    }
  }
  return entriesByName;
}

/** The entries of a backup, by their names in docs/developer/backup-format.md. */
export class BackupZip {
  private password: string | undefined;

  static async open(
    fileSystem: FileSystem,
    path: string,
    options: RestoreOptions,
    manifestNames = [MANIFEST_ENTRY_NAME, MANIFEST_COPY_ENTRY_NAME],
  ): Promise<BackupZip> {
    const zip = { path, offset: 0, sizeBytes: (await fileSystem.getFileSize(path)) ?? 0 };
    const entries = await runWithFileAccess(fileSystem, options, (access) =>
      options.zipCodec.listEntries({ zip }, access),
    );
    assertValidArchive(entries, `path ${path} has no readable central directory`);
    return new BackupZip(fileSystem, zip, indexEntries(entries, manifestNames), options);
  }

  private constructor(
    private readonly fileSystem: FileSystem,
    private readonly zip: FileRange,
    private readonly entriesByName: ReadonlyMap<string, ZipEntryInfo>,
    private readonly options: RestoreOptions,
  ) {}

  /** 0 for a missing entry. */
  getEntrySize(name: string): number {
    return this.entriesByName.get(name)?.sizeBytes ?? 0;
  }

  isEntryLocked(name: string): boolean {
    return this.password === undefined && this.entriesByName.get(name)?.isEncrypted === true;
  }

  /** Requests the password if an entry is encrypted. Checking one overwrites `scratchPath`. */
  async unlockEntries(scratchPath: string): Promise<void> {
    const samples = [...this.entriesByName]
      .filter(([, entry]) => entry.isEncrypted)
      .sort(([, first], [, second]) => first.sizeBytes - second.sizeBytes)
      .slice(0, PASSWORD_SAMPLE_COUNT);
    if (samples.length === 0) return;
    const checkPassword = async (password: string): Promise<boolean> => {
      for (const [name] of samples) {
        const ranges = await this.extractEntries([{ name, path: scratchPath }], { password });
        if (ranges.has(name)) return true;
      }
      return false;
    };
    const isRequired = [MANIFEST_ENTRY_NAME, MANIFEST_COPY_ENTRY_NAME].some((name) =>
      this.isEntryLocked(name),
    );
    const password = await this.options.requestPassword({ isRequired, checkPassword });
    if (password !== null) this.password = password;
    else if (isRequired) throw new AbortError();
  }

  /** Returns the output of each target by name, except those that are missing, damaged or locked. */
  async extractEntries(
    requestedTargets: readonly ZipTarget[],
    {
      password = this.password,
      onProgress,
    }: { password?: string; onProgress?: (fraction: number) => void } = {},
  ): Promise<Map<string, FileRange>> {
    const matches = requestedTargets.flatMap((target) => {
      const entry = this.entriesByName.get(target.name);
      return entry ? { ...target, entry } : [];
    });
    if (matches.length === 0) return new Map();
    const { zipCodec, signal } = this.options;
    const totalBytes = matches.reduce((sum, { entry }) => sum + entry.compressedSizeBytes, 1);
    const onRead = (readBytes: number): void => onProgress?.(Math.min(1, readBytes / totalBytes));
    const targets = matches.map(({ entry, path }) => ({ name: entry.name, path }));
    const ranges = await runWithFileAccess(this.fileSystem, { signal, onRead }, (access) =>
      zipCodec.extractEntries({ zip: this.zip, targets, password }, access),
    );
    return new Map(ranges.flatMap((range, index) => (range ? [[matches[index].name, range]] : [])));
  }
}
