import * as z from 'zod/mini';
import type { DigestFunction } from '../../platform/CloudPlatform';
import type { CloudEntry } from '../CloudDrive';
import { hasErrorCode } from '../CloudError';
import type { HttpRequest } from '../http/fetchWithIdleTimeout';
import type { HttpClient } from '../http/HttpClient';

export interface RequestContext {
  readonly http: HttpClient;
  readonly digestBytes: DigestFunction;
  readonly signal: AbortSignal | undefined;
}

export interface DirectoryContext extends RequestContext {
  /** A `CloudEntry.id`, so a renamed or moved directory stays reachable. */
  readonly directoryId: string;
}

/** `entry` is null for a file that left the directory. An account-wide feed reports others too. */
export interface DirectoryChange {
  readonly fileId: string;
  readonly entry: Omit<CloudEntry, 'id' | 'kind'> | null;
}

export interface FeedPage {
  /** In order, and possibly repeated. */
  readonly changes: DirectoryChange[];
  readonly cursor: string;
  readonly hasMore: boolean;
}

export interface FileSearch {
  /** Letters only. A provider matches the start of any word of a name. */
  readonly word: string;
  readonly extension: string;
  readonly isMatch: (fileName: string) => boolean;
}

/** A provider's calls on one flat directory of small, immutable files with ASCII names. */
export interface DirectoryProtocol {
  /** Creates it at the drive's root and returns its ID. May reject with `NAME_CONFLICT`. */
  createDirectory(context: RequestContext, name: string): Promise<string>;
  /** Returns the directories of the matching files, from one page of an index that lags by minutes. */
  searchDirectoryIds(context: RequestContext, search: FileSearch): Promise<string[]>;
  /** Deletions are permanent where the provider allows it, and may reject with `NOT_FOUND`. */
  deleteDirectory(context: DirectoryContext): Promise<void>;
  /** Converts a listed entry to the ID that the feed and the file methods use. */
  getFileId(entry: CloudEntry): string;
  getLatestCursor(context: DirectoryContext): Promise<string>;
  /** Null when only a new listing can give the directory's state. */
  readFeed(context: DirectoryContext, cursor: string): Promise<FeedPage | null>;
  /** Returns the file's ID. It never overwrites, and a lost response creates no second file. */
  createFile(context: DirectoryContext, name: string, content: Uint8Array): Promise<string>;
  getContentRequest(context: DirectoryContext, fileId: string): Promise<HttpRequest>;
  deleteFile(context: DirectoryContext, fileId: string): Promise<void>;
}

export const createdItemSchema = z.object({ id: z.string() });

/** A rejection handler for a deletion, which may have succeeded in an earlier attempt. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
}

/** A rejection handler for `readFeed`. Providers report an invalid cursor as 400, 404, 409 or 410. */
export function ignoreInvalidCursor(error: unknown): null {
  if (hasErrorCode(error, 'NOT_FOUND', 'UNEXPECTED_REPLY')) return null;
  throw error;
}
