import { toBase64 } from '@exodus/bytes/base64.js';
import { MAX_IMPORT_SIZE_BYTES } from '../../domain/limits';
import type { FileSystem } from '../../platform/FileSystem';
import type { FileAccess, FileLocation } from '../rpc/protocol';
import { PdfError } from '../rpc/types';
import { splitFile, writeFile } from './splitFile';

export const ENGINE_CACHE_DIRECTORY = 'engine-cache';
const PROBE_PATH = `${ENGINE_CACHE_DIRECTORY}/probe`;
const PARTS_DIRECTORY = `${ENGINE_CACHE_DIRECTORY}/parts`;
/** Without range reads, each worker that opens a file up to this size holds all of it. */
const MAX_UNSPLIT_SIZE_BYTES = 32_000_000;
/** An import, its thumbnail, its indexing and its first reading then share one copy. */
const SPLIT_IDLE_TIMEOUT_MS = 60_000;

/** The calls to the current instance of the engine page. */
export interface FileHost {
  getChannelId(): number;
  probeFileAccess(url: string): Promise<FileAccess>;
  createBlobUrl(base64: string): Promise<string>;
  revokeBlobUrls(urls: string[]): Promise<void>;
}

export interface FileLease {
  /** Call it for each request, because a restart of the engine page can change the location. */
  getLocation(): Promise<FileLocation>;
  release(): void;
}

interface SplitCopy {
  readonly location: Promise<FileLocation>;
  /** Set if the parts are blobs, which are invalid after their engine page terminates. */
  readonly channelId?: number;
  deleteParts(): Promise<void>;
}

interface SplitEntry {
  copy: SplitCopy;
  readonly leases: Set<FileLease>;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** Gives the engine access to the app's files, in the cheapest way that its host allows. */
export class FileLocator {
  private access: Promise<FileAccess> = Promise.resolve('ranges');
  private readonly entriesByPath = new Map<string, SplitEntry>();
  private nextCopyId = 0;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly host: FileHost,
  ) {}

  /** Call it once, at start-up. If it fails, as on a full disk, the engine gets each file's URL. */
  probeAccess(): Promise<FileAccess> {
    const { fileSystem } = this;
    const runProbe = async (): Promise<FileAccess> => {
      await fileSystem.deletePath(PARTS_DIRECTORY);
      if (!(await fileSystem.getFileSize(PROBE_PATH))) {
        await writeFile(fileSystem, PROBE_PATH, new Uint8Array(2));
      }
      return this.host.probeFileAccess(await fileSystem.getFileUrl(PROBE_PATH));
    };
    this.access = runProbe().catch(() => 'ranges');
    return this.access;
  }

  /** The engine can read the file until the lease is released. */
  async leaseFile(path: string): Promise<FileLease> {
    const sizeBytes = await this.readCheckedSize(path);
    const access = await this.access;
    const directLocation = { url: await this.fileSystem.getFileUrl(path), sizeBytes };
    if (access === 'none') return this.leaseCopy(path, () => this.copyToBlobs(path));
    if (access === 'wholeFiles' && sizeBytes > MAX_UNSPLIT_SIZE_BYTES) {
      return this.leaseCopy(path, () => this.copyToFiles(path, directLocation));
    }
    return { getLocation: async () => directLocation, release: () => undefined };
  }

  /** Sends a file that has no `FileSystem` path, such as a font, and returns its URL in the page. */
  async sendAsset(url: string): Promise<string> {
    const { fileSystem } = this;
    const path = `${PARTS_DIRECTORY}/${this.nextCopyId++}`;
    await fileSystem.importFile(url, path);
    const reader = await fileSystem.openReader(path);
    const bytes = await reader.readBytes(0, reader.sizeBytes).finally(() => reader.close());
    await fileSystem.deletePath(path);
    return this.host.createBlobUrl(toBase64(bytes));
  }

  private async readCheckedSize(path: string): Promise<number> {
    const sizeBytes = await this.fileSystem.getFileSize(path);
    if (sizeBytes === null) throw new PdfError('DAMAGED', `path ${path} does not exist`);
    if (sizeBytes === 0) throw new PdfError('EMPTY_FILE', `path ${path} has 0 bytes`);
    if (sizeBytes <= MAX_IMPORT_SIZE_BYTES) return sizeBytes;
    throw new PdfError('FILE_TOO_LARGE', `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_SIZE_BYTES}`);
  }

  private leaseCopy(path: string, createCopy: () => SplitCopy): FileLease {
    const entry = this.entriesByPath.get(path) ?? this.addEntry(path, createCopy());
    const lease: FileLease = {
      getLocation: () => {
        const channelId = this.host.getChannelId();
        if ((entry.copy.channelId ?? channelId) !== channelId) entry.copy = createCopy();
        return entry.copy.location;
      },
      release: () => {
        if (!entry.leases.delete(lease) || entry.leases.size > 0) return;
        entry.idleTimer = setTimeout(() => this.deleteEntry(path, entry), SPLIT_IDLE_TIMEOUT_MS);
      },
    };
    clearTimeout(entry.idleTimer);
    entry.leases.add(lease);
    return lease;
  }

  /** Evicts the copies that have no lease. */
  private addEntry(path: string, copy: SplitCopy): SplitEntry {
    for (const [otherPath, other] of this.entriesByPath) {
      if (other.leases.size === 0) this.deleteEntry(otherPath, other);
    }
    const entry = { copy, leases: new Set<FileLease>() };
    this.entriesByPath.set(path, entry);
    return entry;
  }

  private deleteEntry(path: string, { copy, idleTimer }: SplitEntry): void {
    clearTimeout(idleTimer);
    this.entriesByPath.delete(path);
    // The next start deletes any parts that remain.
    Promise.allSettled([copy.location]).then(copy.deleteParts).catch(console.warn);
  }

  private copyToFiles(path: string, directLocation: FileLocation): SplitCopy {
    const { fileSystem } = this;
    const directory = `${PARTS_DIRECTORY}/${this.nextCopyId++}`;
    const deleteParts = (): Promise<void> => fileSystem.deletePath(directory);
    const location = splitFile(fileSystem, path, async (bytes, name) => {
      await writeFile(fileSystem, `${directory}/${name}`, bytes);
      return fileSystem.getFileUrl(`${directory}/${name}`);
    }).catch(async () => {
      // On a full disk the file must still open, so the engine reads it whole.
      await deleteParts();
      return directLocation;
    });
    return { location, deleteParts };
  }

  private copyToBlobs(path: string): SplitCopy {
    const { host } = this;
    const urls: string[] = [];
    const location = splitFile(this.fileSystem, path, async (bytes) => {
      const url = await host.createBlobUrl(toBase64(bytes));
      urls.push(url);
      return url;
    });
    return {
      location,
      channelId: host.getChannelId(),
      deleteParts: () => host.revokeBlobUrls(urls),
    };
  }
}
