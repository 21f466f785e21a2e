import PQueue from 'p-queue';
import { concatenateBytes } from '../../domain/concatenateBytes';
import type { CloudEntry } from '../CloudDrive';
import { CloudError, hasErrorCode } from '../CloudError';
import type { DriveProtocol, ProtocolContext } from '../providers/DriveProtocol';
import { listAllEntries } from '../transfers/listAllEntries';
import {
  ignoreInvalidCursor,
  ignoreNotFound,
  type DirectoryChange,
  type DirectoryContext,
  type DirectoryProtocol,
  type FeedPage,
  type FileSearch,
} from './DirectoryProtocol';

/** The largest file that every provider accepts in one request. */
export const MAX_FILE_SIZE_BYTES = 4_000_000;

/** With backoff, this waits about 90 s for a write to appear in listings. */
const MAX_LISTING_RETRY_COUNT = 7;

export interface DirectoryOptions {
  readonly directoryId: string;
  readonly signal?: AbortSignal;
}

/** Directories that hold small, immutable files. Listings and feeds lag writes. */
export class DirectoryClient {
  /** Dropbox rejects concurrent writes, and the others throttle at a few per second. */
  private readonly writeQueue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly driveProtocol: DriveProtocol,
    private readonly protocol: DirectoryProtocol,
    private readonly context: Pick<ProtocolContext, 'http' | 'digestBytes'>,
  ) {}

  get serverTimeMs(): number | null {
    return this.context.http.serverTimeMs;
  }

  /** Lists the drive's root. Google Drive can hold several directories of one name. */
  async findDirectoryIds(name: string, signal?: AbortSignal): Promise<string[]> {
    const { driveProtocol, context } = this;
    const { rootFolderId } = driveProtocol;
    return (await listAllEntries(driveProtocol, context.http, rootFolderId, signal))
      .filter((entry) => entry.kind === 'folder' && entry.name.toLowerCase() === name.toLowerCase())
      .map(({ id }) => id)
      .sort();
  }

  /** Finds directories anywhere on the drive by a file of theirs. Some may no longer have it. */
  searchDirectoryIds(search: FileSearch, signal?: AbortSignal): Promise<string[]> {
    return this.protocol
      .searchDirectoryIds({ ...this.context, signal }, search)
      .catch((error: unknown) => {
        // An organisation can turn search off.
        if (hasErrorCode(error, 'FORBIDDEN', 'NOT_FOUND', 'UNEXPECTED_REPLY')) return [];
        throw error;
      });
  }

  /** Returns the ID of the existing or new directory. Run it in `retryUntilListed`. */
  async ensureDirectory(name: string, signal?: AbortSignal): Promise<string> {
    const existingId = (await this.findDirectoryIds(name, signal)).at(0);
    return existingId ?? this.protocol.createDirectory({ ...this.context, signal }, name);
  }

  /** Repeats `operation` while it rejects with `NOT_FOUND` or `NAME_CONFLICT`, as a lagging listing causes. */
  retryUntilListed<Result>(
    operation: () => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return this.context.http.runWithRetries(operation, {
      signal,
      extraCodes: ['NOT_FOUND', 'NAME_CONFLICT'],
      maxRetryCount: MAX_LISTING_RETRY_COUNT,
    });
  }

  /** Each entry's `id` is a file ID of this class. Rejects with `NOT_FOUND` without the directory. */
  async listEntries({ directoryId, signal }: DirectoryOptions): Promise<CloudEntry[]> {
    const entries = await listAllEntries(
      this.driveProtocol,
      this.context.http,
      directoryId,
      signal,
    );
    return entries.map((entry) => ({ ...entry, id: this.protocol.getFileId(entry) }));
  }

  /** Call it before `listEntries`, so that a change between the two is repeated instead of missed. */
  getLatestCursor(options: DirectoryOptions): Promise<string> {
    return this.protocol.getLatestCursor(this.createContext(options));
  }

  /** Follows all pages. Null when only a new listing can give the directory's state. */
  async readChanges(
    startCursor: string,
    options: DirectoryOptions,
  ): Promise<Omit<FeedPage, 'hasMore'> | null> {
    const context = this.createContext(options);
    const changes: DirectoryChange[] = [];
    for (let cursor = startCursor; ;) {
      const page = await this.protocol.readFeed(context, cursor).catch(ignoreInvalidCursor);
      if (!page) return null;
      changes.push(...page.changes);
      cursor = page.cursor;
      if (!page.hasMore) return { changes, cursor };
    }
  }

  /** Returns the ID of the new file, or of the one that already has `name`. */
  createFile(name: string, content: Uint8Array, options: DirectoryOptions): Promise<string> {
    return this.writeQueue.add(() =>
      this.protocol.createFile(this.createContext(options), name, content),
    );
  }

  /** Rejects with `DOWNLOAD_TOO_LARGE` above `MAX_FILE_SIZE_BYTES`. */
  readFile(fileId: string, options: DirectoryOptions): Promise<Uint8Array> {
    const context = this.createContext(options);
    const { http, signal } = context;
    const downloadContent = async (): Promise<Uint8Array> => {
      const chunks: Uint8Array[] = [];
      let sizeBytes = 0;
      const consumeChunk = async (chunk: Uint8Array): Promise<void> => {
        chunks.push(chunk);
        sizeBytes += chunk.length;
        if (sizeBytes > MAX_FILE_SIZE_BYTES)
          throw new CloudError(
            'DOWNLOAD_TOO_LARGE',
            `content exceeds ${MAX_FILE_SIZE_BYTES} bytes`,
          );
      };
      const request = await this.protocol.getContentRequest(context, fileId);
      const { headers } = await http.sendRequestOnce({
        ...request,
        headers: { ...request.headers, 'Accept-Encoding': 'identity' },
        signal,
        openBody: () => consumeChunk,
      });
      const expectedSizeBytes = Number(headers.get('Content-Length'));
      if (sizeBytes < expectedSizeBytes)
        throw new CloudError('NETWORK', `received ${sizeBytes} of ${expectedSizeBytes} bytes`);
      return concatenateBytes(chunks);
    };
    return http.runWithRetries(downloadContent, { signal });
  }

  /** A missing file is not an error. */
  deleteFile(fileId: string, options: DirectoryOptions): Promise<void> {
    return this.writeQueue.add(() =>
      this.protocol.deleteFile(this.createContext(options), fileId).catch(ignoreNotFound),
    );
  }

  /** A missing directory is not an error. */
  deleteDirectory(options: DirectoryOptions): Promise<void> {
    return this.protocol.deleteDirectory(this.createContext(options)).catch(ignoreNotFound);
  }

  private createContext({ directoryId, signal }: DirectoryOptions): DirectoryContext {
    return { ...this.context, directoryId, signal };
  }
}
