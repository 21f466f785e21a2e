import { DecodeUTF8, strToU8 } from 'fflate';
import { hasErrorCode } from '../../cloud/CloudError';
import { MAX_FILE_SIZE_BYTES, type DirectoryClient } from '../../cloud/directory/DirectoryClient';
import type { DriveFileSystem } from '../../cloud/providers/DriveProtocol';
import { createMemoryReader, runWithReader } from '../../cloud/providers/fileBlocks';
import type { FileReader } from '../../platform/FileSystem';
import {
  RemoteError,
  type RemoteChanges,
  type RemoteStore,
  type TransferOptions,
} from '../api/RemoteStore';
import { DirectoryTracker } from './DirectoryTracker';
import { formatPartName } from './driveFileNames';
import type { StoredPart } from './PartIndex';
import type { LibraryKeys } from './recoveryKey';

/** Reserves space for the nonce and the tag. */
export const PART_SIZE_BYTES = MAX_FILE_SIZE_BYTES - 1024;
/** An upload without a new part for this long is abandoned, and its parts are deleted. */
const UPLOAD_EXPIRY_MS = 14 * 24 * 60 * 60 * 1000;

interface DriveRemoteStoreOptions {
  readonly client: DirectoryClient;
  readonly directoryId: string;
  readonly keys: LibraryKeys;
  readonly fileSystem: DriveFileSystem;
}

/**
 * Stores each file as parts that fit one request, so that memory is bounded, no provider's file size
 * limit applies and an interrupted upload resumes. A file exists once all its parts do. A part's name
 * is its additional authenticated data, which detects swapped, renamed and missing parts.
 */
export class DriveRemoteStore implements RemoteStore {
  readonly secret: string;
  private readonly tracker: DirectoryTracker;

  constructor(private readonly options: DriveRemoteStoreOptions) {
    const { client, directoryId, keys } = options;
    this.secret = keys.nameSecret;
    this.tracker = new DirectoryTracker(client, directoryId, keys.libraryId);
  }

  /** Call it after a sign-in, which may be to another account. */
  invalidateCursor(): void {
    this.tracker.invalidateCursor();
  }

  async listChanges(cursor: string | null, signal?: AbortSignal): Promise<RemoteChanges> {
    const changes = await this.tracker.listChanges(cursor, signal);
    if (changes.isComplete && changes.serverTimeMs !== null)
      await this.deleteAbandonedUploads(changes.serverTimeMs, signal);
    return changes;
  }

  async readText(name: string, signal?: AbortSignal): Promise<string> {
    let text = '';
    const decoder = new DecodeUTF8((decodedText) => (text += decodedText));
    for (const part of await this.findParts(name, signal))
      decoder.push(await this.readPart(part, signal));
    return text;
  }

  writeText(name: string, text: string, signal?: AbortSignal): Promise<void> {
    return this.writeParts(name, createMemoryReader(strToU8(text)), { signal });
  }

  async downloadFile(
    name: string,
    path: string,
    { signal, onProgress, beforePart }: TransferOptions,
  ): Promise<void> {
    const parts = await this.findParts(name, signal);
    const writer = await this.options.fileSystem.openWriter(path);
    try {
      for (const part of parts) {
        await beforePart?.();
        await writer.appendBytes(await this.readPart(part, signal));
        onProgress?.((part.partIndex + 1) / parts.length);
      }
    } finally {
      await writer.close();
    }
  }

  uploadFile(name: string, path: string, options: TransferOptions): Promise<void> {
    return runWithReader(this.options.fileSystem, path, (reader) =>
      this.writeParts(name, reader, options),
    );
  }

  /** Uploads and deletions both start at part 0, so only a deletion leaves a gap in the indexes. */
  async canResumeUpload(name: string, signal?: AbortSignal): Promise<boolean> {
    await this.tracker.loadIndex(signal);
    const partIndexes = new Set(this.tracker.index.listParts(name).map((part) => part.partIndex));
    return partIndexes.size > 0 && [...partIndexes].every((index) => index < partIndexes.size);
  }

  async deleteFile(name: string, signal?: AbortSignal): Promise<void> {
    const { tracker } = this;
    const { client, directoryId } = this.options;
    if (!tracker.index.getCompleteParts(name)) await tracker.loadIndex(signal);
    for (const { fileId } of tracker.index.listParts(name)) {
      await client.deleteFile(fileId, { directoryId, signal });
      tracker.index.removeFile(fileId);
    }
  }

  private async deleteAbandonedUploads(serverTimeMs: number, signal?: AbortSignal): Promise<void> {
    const { index } = this.tracker;
    const isExpired = (part: StoredPart): boolean =>
      serverTimeMs - part.modifiedTimeMs > UPLOAD_EXPIRY_MS;
    for (const name of index.names) {
      if (!index.getCompleteParts(name) && index.listParts(name).every(isExpired))
        await this.deleteFile(name, signal);
    }
  }

  private async findParts(name: string, signal?: AbortSignal): Promise<StoredPart[]> {
    const { tracker } = this;
    if (!tracker.index.getCompleteParts(name)) await tracker.loadIndex(signal);
    const parts = tracker.index.getCompleteParts(name);
    if (!parts) throw new RemoteError('NOT_FOUND', `file ${name} is not listed`);
    return parts;
  }

  private async readPart(part: StoredPart, signal?: AbortSignal): Promise<Uint8Array> {
    const { client, directoryId, keys } = this.options;
    const partName = formatPartName(part);
    const ciphertext = await client
      .readFile(part.fileId, { directoryId, signal })
      .catch((cause: unknown) => {
        if (hasErrorCode(cause, 'DOWNLOAD_TOO_LARGE'))
          throw new RemoteError('DAMAGED', `part ${partName} is too large`, { cause });
        if (!hasErrorCode(cause, 'NOT_FOUND')) throw cause;
        this.invalidateCursor();
        throw new RemoteError('NOT_FOUND', `part ${partName} does not exist`, { cause });
      });
    return keys.cipher.decryptBytes(ciphertext, strToU8(partName)).catch((cause: unknown) => {
      throw new RemoteError('DAMAGED', `part ${partName} failed authentication`, { cause });
    });
  }

  private async writeParts(
    name: string,
    reader: FileReader,
    { signal, onProgress, beforePart }: TransferOptions,
  ): Promise<void> {
    const { tracker } = this;
    const { client, directoryId, keys } = this.options;
    const partCount = Math.max(1, Math.ceil(reader.sizeBytes / PART_SIZE_BYTES));
    if (partCount > 1) await tracker.loadIndex(signal);
    const storedIndexes = new Set(tracker.index.listParts(name).map((part) => part.partIndex));
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      if (storedIndexes.has(partIndex)) continue;
      await beforePart?.();
      const partName = formatPartName({ libraryId: keys.libraryId, name, partIndex, partCount });
      const plaintext = await reader.readBytes(partIndex * PART_SIZE_BYTES, PART_SIZE_BYTES);
      const ciphertext = await keys.cipher.encryptBytes(plaintext, strToU8(partName));
      const fileId = await client
        .createFile(partName, ciphertext, { directoryId, signal })
        .catch((error: unknown) => {
          throw tracker.convertError(error);
        });
      tracker.index.addFile(fileId, partName);
      onProgress?.((partIndex + 1) / partCount);
    }
  }
}
