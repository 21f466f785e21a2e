import * as z from 'zod/mini';
import { hasErrorCode } from '../../cloud/CloudError';
import type { DirectoryClient } from '../../cloud/directory/DirectoryClient';
import type { DirectoryChange } from '../../cloud/directory/DirectoryProtocol';
import { RemoteError, type RemoteChanges } from '../api/RemoteStore';
import { DRIVE_FORMAT, parseMarkerName, parsePartName } from './driveFileNames';
import { LibraryError } from './LibraryError';
import { PartIndex } from './PartIndex';

/** A complete listing this often repairs whatever a feed omitted. */
const LISTING_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

const cursorSchema = z.object({
  directoryId: z.string(),
  markerId: z.string(),
  listingTimeMs: z.number(),
  feedCursor: z.string(),
});

type Cursor = z.infer<typeof cursorSchema>;

/**
 * Follows one library's directory. The index of its files is only in memory, and a restart lists
 * nothing until a change or a request needs a file that the feed has not reported since.
 */
export class DirectoryTracker {
  index: PartIndex;
  /** The cursor at which `index` holds every file. */
  private indexCursor: string | null = null;
  private pendingListing: Promise<void> | null = null;
  private isCursorValid = true;

  constructor(
    private readonly client: DirectoryClient,
    private readonly directoryId: string,
    private readonly libraryId: string,
  ) {
    this.index = new PartIndex(libraryId);
  }

  /** Makes the next `listChanges` a complete listing. */
  invalidateCursor(): void {
    this.isCursorValid = false;
  }

  /** Adds the listed files to `index`, unless it has had a listing. */
  loadIndex(signal?: AbortSignal): Promise<void> {
    this.pendingListing ??= this.client
      .listEntries({ directoryId: this.directoryId, signal })
      .then((entries) => {
        for (const { id, name, modifiedTime } of entries)
          this.index.addFile(id, name, modifiedTime);
      })
      .catch((error: unknown) => {
        this.pendingListing = null;
        throw this.convertError(error);
      });
    return this.pendingListing;
  }

  /** Rejects with `MISSING` for as long as the library's marker file is gone. */
  async listChanges(cursor: string | null, signal?: AbortSignal): Promise<RemoteChanges> {
    const changes = cursor === null ? null : await this.readFeed(cursor, signal);
    if (changes) return changes;
    this.isCursorValid = true;
    return this.listDirectory(signal).catch((error: unknown) => {
      this.invalidateCursor();
      throw this.convertError(error);
    });
  }

  /** Interprets `NOT_FOUND` from a request that names only the directory. */
  convertError(cause: unknown): unknown {
    if (!hasErrorCode(cause, 'NOT_FOUND')) return cause;
    this.invalidateCursor();
    return new LibraryError('MISSING', `directory ${this.directoryId} does not exist`, { cause });
  }

  private async readFeed(cursorText: string, signal?: AbortSignal): Promise<RemoteChanges | null> {
    const { client, directoryId, index } = this;
    const cursor = cursorSchema.safeParse(JSON.parse(cursorText)).data;
    if (!this.isCursorValid || cursor?.directoryId !== directoryId) return null;
    if (Math.abs(Date.now() - cursor.listingTimeMs) > LISTING_INTERVAL_MS) return null;
    const feed = await client.readChanges(cursor.feedCursor, { directoryId, signal });
    const isIndexComplete = cursorText === this.indexCursor;
    if (!feed?.changes.every((change) => canApply(change, cursor, isIndexComplete))) return null;

    const changedNames = new Set<string>();
    const removedNames = new Set<string>();
    for (const { fileId, entry } of feed.changes) {
      const oldPart = index.removeFile(fileId);
      const newPart = entry && index.addFile(fileId, entry.name, entry.modifiedTime);
      if (oldPart && oldPart.name !== newPart?.name) removedNames.add(oldPart.name);
      if (newPart) changedNames.add(newPart.name);
    }
    const nextCursor = JSON.stringify({ ...cursor, feedCursor: feed.cursor } satisfies Cursor);
    if (isIndexComplete) this.indexCursor = nextCursor;
    return {
      cursor: nextCursor,
      isComplete: false,
      addedNames: [...changedNames].filter((name) => index.getCompleteParts(name)),
      deletedNames: [...removedNames].filter((name) => !index.getCompleteParts(name)),
      serverTimeMs: client.serverTimeMs,
    };
  }

  private async listDirectory(signal?: AbortSignal): Promise<RemoteChanges> {
    const { client, directoryId, libraryId } = this;
    const feedCursor = await client.getLatestCursor({ directoryId, signal });
    const entries = await client.listEntries({ directoryId, signal });
    const markers = entries.flatMap(({ id, name }) => {
      const marker = parseMarkerName(name);
      return marker?.libraryId === libraryId ? { id, format: marker.format } : [];
    });
    if (markers.length === 0)
      throw new LibraryError('MISSING', `library ${libraryId} has no marker file`);
    if (markers.some(({ format }) => format > DRIVE_FORMAT))
      throw new RemoteError(
        'NEWER_FORMAT',
        `library ${libraryId} has a format above ${DRIVE_FORMAT}`,
      );

    const index = new PartIndex(libraryId);
    for (const { id, name, modifiedTime } of entries) index.addFile(id, name, modifiedTime);
    const addedNames = index.names.filter((name) => index.getCompleteParts(name));
    const markerId = markers[0].id;
    const cursor: Cursor = { directoryId, markerId, listingTimeMs: Date.now(), feedCursor };
    this.index = index;
    this.indexCursor = JSON.stringify(cursor);
    this.pendingListing = Promise.resolve();
    return {
      cursor: this.indexCursor,
      isComplete: true,
      addedNames,
      deletedNames: [],
      serverTimeMs: client.serverTimeMs,
    };
  }
}

/** A deletion has only an ID, and deleting one part implies nothing about the others. */
function canApply(
  { fileId, entry }: DirectoryChange,
  { markerId }: Cursor,
  isIndexComplete: boolean,
): boolean {
  const isMarker = entry !== null && parseMarkerName(entry.name) !== null;
  // A feed can repeat the marker's creation.
  if (isMarker || fileId === markerId) return isMarker && fileId === markerId;
  return isIndexComplete || (entry !== null && (parsePartName(entry.name)?.partCount ?? 1) === 1);
}
