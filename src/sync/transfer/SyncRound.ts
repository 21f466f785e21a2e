import PQueue from 'p-queue';
import { throwIfAborted } from '../../domain/task';
import { sql, type Query } from '../../storage/database/sql';
import { getSyncContext, type SyncContext } from '../../storage/startup/syncContext';
import type { RemoteStore } from '../api/RemoteStore';
import type { SyncServices, SyncStatus } from '../api/SyncEngine';
import { applyScope } from '../merge/applyScope';
import { captureScope } from '../merge/captureScope';
import { createEditGuard } from '../merge/createEditGuard';
import { placeEntries } from '../merge/placeEntries';
import type { EditGuard } from '../merge/ScopeContext';
import { ENTRY_KEYS, LAYOUT_KEY } from '../replica/keys';
import { BlobTransfer } from './BlobTransfer';
import { joinLibrary, listExpiredEntryIds } from './libraryState';
import { RemoteIndex } from './RemoteIndex';
import type { RoundContext } from './RoundContext';
import { compactScopes, publishScope, pullSegments, selectHasSegment } from './segmentTransfer';

interface RoundOptions {
  readonly signal: AbortSignal;
  /** The first round after a start retries everything that waits, and expires the trash. */
  readonly isFirst: boolean;
  readonly waitUntilIdle?: RoundContext['waitUntilIdle'];
  readonly onProgress: (completedCount: number, totalCount: number) => void;
}

const CONCURRENCY = 4;

/** One exchange with the drive: pull, capture, apply, publish, and then delete what is unused. */
export class SyncRound implements RoundContext {
  readonly storage: SyncContext;
  readonly remote: RemoteStore;
  readonly index: RemoteIndex;
  readonly signal: AbortSignal;
  readonly canTransfer: (sizeBytes: number) => boolean;
  readonly waitUntilIdle: () => Promise<unknown>;
  /** The documents that have merged changes, and in which the user was working. */
  readonly deferredIds = new Set<string>();
  private readonly guard: EditGuard;
  private readonly blobs: BlobTransfer;
  private readonly errors: unknown[] = [];
  private hasAppliedChanges = false;
  private completedCount = 0;
  private totalCount = 0;

  constructor(
    private readonly services: Omit<SyncServices, 'lifecycle'>,
    private readonly options: RoundOptions,
  ) {
    this.storage = getSyncContext(services.storage);
    this.remote = services.remote;
    this.canTransfer = services.canTransfer;
    this.signal = options.signal;
    this.waitUntilIdle = options.waitUntilIdle ?? (async () => {});
    this.index = new RemoteIndex(this.storage.database, this.remote, this.signal);
    this.guard = createEditGuard(services.documents);
    this.blobs = new BlobTransfer(this);
  }

  /** Rejects with the first error. One document's error, or a full drive, stops no other step. */
  async run(): Promise<SyncStatus> {
    const { database, files } = this.storage;
    await this.waitUntilIdle();
    await joinLibrary(database, this.remote.secret);
    // Also when offline, so that a version's clock is near the time of its edit.
    await this.captureScopes(sql`scope_id IN (SELECT id FROM sync_scopes WHERE is_attached)`);
    await this.index.refreshListing();
    await pullSegments(this, [
      'missing',
      'damaged',
      ...(this.options.isFirst ? (['newer'] as const) : []),
    ]);
    await this.runStep(() => this.expireTrash());
    await this.applyScopes();
    // Ink and notes sync before any file, which can take minutes.
    await this.runStep(() => this.publishScopes(false));
    await this.runStep(() => this.downloadFiles());
    await this.runStep(() => this.publishScopes(true));
    await this.runStep(() => this.blobs.uploadMissingBlobs());
    await this.runStep(() => compactScopes(this));
    await this.runStep(() => this.blobs.deleteUnusedBlobs());
    if (this.hasAppliedChanges) await files.deleteReleasedFiles();
    if (this.errors.length > 0) throw this.errors[0];
    return this.getStatus();
  }

  async visitAll<Value>(
    values: readonly Value[],
    visitValue: (value: Value) => Promise<void>,
  ): Promise<void> {
    if (values.length === 0) return;
    this.options.onProgress(this.completedCount, (this.totalCount += values.length));
    const queue = new PQueue({ concurrency: CONCURRENCY });
    const errors: unknown[] = [];
    for (const value of values) {
      await queue.onSizeLessThan(1);
      await this.waitUntilIdle();
      if (errors.length > 0 || this.signal.aborted) break;
      void queue.add(() =>
        visitValue(value).then(
          () => this.options.onProgress(++this.completedCount, this.totalCount),
          (error: unknown) => void errors.push(error),
        ),
      );
    }
    await queue.onIdle();
    throwIfAborted(this.signal);
    if (errors.length > 0) throw errors[0];
  }

  private async runStep(step: () => Promise<unknown>): Promise<void> {
    await this.waitUntilIdle();
    throwIfAborted(this.signal);
    await step().catch((error: unknown) => this.errors.push(error));
  }

  private async captureScopes(condition = sql`true`): Promise<void> {
    const scopeIds = await this.storage.database.selectRows<string>(
      sql`SELECT DISTINCT json_quote(scope_id) FROM sync_outbox WHERE ${condition}`,
    );
    for (const scopeId of scopeIds)
      await this.runStep(() => captureScope(this.storage, scopeId, this.waitUntilIdle));
  }

  private async applyScope(scopeId: string): Promise<readonly string[]> {
    const { state, missingFileRefs } = await applyScope(
      this.storage,
      this.guard,
      scopeId,
      this.waitUntilIdle,
    );
    this.hasAppliedChanges = true;
    if (state === 'pending') this.deferredIds.add(scopeId);
    else this.deferredIds.delete(scopeId);
    return missingFileRefs;
  }

  /** Applies folders first, so that a new document is created in its folder. */
  private async applyMatchingScopes(condition: Query): Promise<void> {
    const scopeIds = await this.storage.database.selectRows<string>(sql`
      SELECT json_quote(id) FROM sync_scopes
      WHERE state != 'applied' AND ${condition} AND NOT ${selectHasSegment(sql`id`, ['newer'])}
      ORDER BY (SELECT instr(entries, 'folder') > 0 FROM sync_registers
        WHERE scope_id = id AND key = ${ENTRY_KEYS.origin}) DESC`);
    for (const scopeId of scopeIds) await this.runStep(() => this.applyScope(scopeId));
  }

  private async applyScopes(): Promise<void> {
    await this.captureScopes();
    // Capturing can revive an erased scope, whose segments then have to be merged again.
    await pullSegments(this);
    await this.applyMatchingScopes(this.options.isFirst ? sql`true` : sql`state = 'pending'`);
    await this.finishApplying();
  }

  private async finishApplying(): Promise<void> {
    // A handwritten insert waits for its notebook.
    if (this.hasAppliedChanges)
      await this.applyMatchingScopes(sql`state = 'partial' AND missing_files = '[]'`);
    await this.runStep(() => placeEntries(this.storage, this.guard));
    // Conflict copies are new documents.
    await this.captureScopes();
    await this.blobs.updateBlobList();
  }

  private async downloadFiles(): Promise<void> {
    const { blobs } = this;
    const scopes = await this.storage.database.selectRows<
      [scopeId: string, fileRefs: string[]]
    >(sql`
      SELECT json_array(id, json(missing_files)) FROM sync_scopes
      WHERE state != 'applied' AND missing_files != '[]' AND NOT ${selectHasSegment(sql`id`, ['newer'])}`);
    const availableRefs = await blobs.filterDownloadable(
      scopes.flatMap(([, fileRefs]) => fileRefs),
    );
    const readyScopes = scopes.filter(([, fileRefs]) =>
      fileRefs.some((ref) => availableRefs.has(ref)),
    );
    if (readyScopes.length === 0) return;
    await this.runStep(() =>
      this.visitAll(readyScopes, (scope) => this.downloadScopeFiles(...scope)),
    );
    await this.finishApplying();
  }

  /** Once a document has its PDF, it can ask for its images and recordings. */
  private async downloadScopeFiles(scopeId: string, missingRefs: readonly string[]): Promise<void> {
    const triedRefs = new Set<string>();
    for (let fileRefs = missingRefs; fileRefs.length > 0;) {
      for (const fileRef of fileRefs) {
        triedRefs.add(fileRef);
        await this.blobs.downloadBlob(fileRef);
      }
      fileRefs = (await this.applyScope(scopeId)).filter((fileRef) => !triedRefs.has(fileRef));
    }
  }

  /** A new PDF is uploaded before the pages that need it. Without `canUpload`, those wait. */
  private async publishScopes(canUpload: boolean): Promise<void> {
    const scopes = await this.storage.database.selectRows<
      [scopeId: string, fileRefs: string[] | null]
    >(sql`
      SELECT json_array(scope.id, json(file_refs))
      FROM (SELECT DISTINCT scope_id AS id FROM sync_registers INDEXED BY sync_registers_unpublished
        WHERE NOT is_published) AS scope
      LEFT JOIN sync_registers ON scope_id = scope.id AND key = ${LAYOUT_KEY} AND NOT is_published
      WHERE (${canUpload} OR file_refs IS NULL) AND NOT ${selectHasSegment(sql`scope.id`, ['unread', 'newer'])}
      ORDER BY CAST(substr(file_refs, instr(file_refs, '-') + 1) AS INTEGER)`);
    await this.visitAll(scopes, async ([scopeId, fileRefs]) => {
      for (const fileRef of fileRefs ?? []) if (!(await this.blobs.uploadBlob(fileRef))) return;
      await publishScope(this, scopeId);
    });
  }

  private async expireTrash(): Promise<void> {
    const { serverTimeMs } = this.index;
    if (serverTimeMs === null) return;
    const entryIds = await listExpiredEntryIds(this.storage.database, serverTimeMs);
    // An expiry vacuums the database, which is tolerable only near the start.
    if (entryIds.length > 0 && this.options.isFirst) {
      await this.services.storage.trash.purgeExpiredEntries(entryIds);
    }
  }

  private async getStatus(): Promise<SyncStatus> {
    const { deferredRefs, absentRefs } = this.blobs;
    const [hasNewerFile, hasWork] = (await this.storage.database.selectRow<number[]>(sql`
      SELECT json_array(
        EXISTS (SELECT 1 FROM sync_remote_files WHERE state != 'stored' AND state = 'newer'),
        EXISTS (SELECT 1 FROM sync_outbox WHERE part != 'entry')
          OR EXISTS (SELECT 1 FROM sync_remote_files WHERE state != 'stored' AND state IN ('unread', 'damaged')
            AND (owner GLOB 's*' OR ${absentRefs.size > 0}))
          OR EXISTS (SELECT 1 FROM sync_registers WHERE NOT is_published))`))!;
    if (hasNewerFile) return { type: 'needsUpdate' };
    if (deferredRefs.size > 0) return { type: 'waitingForNetwork', fileCount: deferredRefs.size };
    if (hasWork || this.deferredIds.size > 0) return { type: 'pending' };
    if (absentRefs.size > 0) return { type: 'waitingForDevice', fileCount: absentRefs.size };
    return { type: 'upToDate' };
  }
}
