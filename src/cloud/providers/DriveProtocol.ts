import type { TaskOptions } from '../../domain/task';
import type { DigestFunction } from '../../platform/CloudPlatform';
import type { FileReader, FileSystem } from '../../platform/FileSystem';
import type { OAuthConfig } from '../auth/OAuthCredentials';
import type { CloudEntry } from '../CloudDrive';
import type { HttpRequest } from '../http/fetchWithIdleTimeout';
import type { HttpClient } from '../http/HttpClient';

export type DriveFileSystem = Pick<
  FileSystem,
  'openReader' | 'openWriter' | 'computeDigest' | 'deletePath'
>;

export interface ProtocolContext {
  readonly http: HttpClient;
  readonly fileSystem: DriveFileSystem;
  readonly digestBytes: DigestFunction;
}

interface ListingPage {
  readonly entries: CloudEntry[];
  readonly nextCursor?: string | null;
}

interface RemoteFile extends Pick<CloudEntry, 'sizeBytes' | 'contentHash'> {
  /** Fetches the content, and accepts a `Range` header. It may expire within minutes. */
  readonly contentRequest: HttpRequest;
}

export interface Upload extends TaskOptions {
  readonly reader: FileReader;
  readonly name: string;
  readonly folderId: string;
  readonly contentHash: string;
}

/** What differs between providers. Paging, ranges, verification and naming are built on it. */
export interface DriveProtocol {
  readonly oauth: OAuthConfig;
  readonly rootFolderId: string;
  /** Matches, globally, what the provider forbids in a name. */
  readonly forbiddenNamePattern: RegExp | null;
  listPage(
    http: HttpClient,
    folderId: string,
    cursor: string | undefined,
    signal?: AbortSignal,
  ): Promise<ListingPage>;
  getFile(http: HttpClient, fileId: string, signal?: AbortSignal): Promise<RemoteFile>;
  /** Computes `CloudEntry.contentHash` of a local file. */
  computeContentHash(context: ProtocolContext, path: string): Promise<string>;
  /** Rejects with `NAME_CONFLICT` rather than overwrite, and `NOT_FOUND` if its session is lost. */
  uploadFile(context: ProtocolContext, upload: Upload): Promise<void>;
}

export function getFileKind(name: string, mimeType?: string | null): CloudEntry['kind'] {
  return mimeType === 'application/pdf' || /\.pdf$/i.test(name) ? 'pdf' : 'other';
}
