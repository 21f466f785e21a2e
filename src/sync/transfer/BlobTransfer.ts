/** A blob is a PDF, recording or image on the drive. Any device that has a missing one uploads it. */
import { deriveId } from '../../domain/id';
import { visitInTimeSlices } from '../../domain/timeSlices';
import { sql, type Query } from '../../storage/database/sql';
import { RemoteError } from '../api/RemoteStore';
import { findLocalFile, parseFileRef, registerFile } from '../replica/fileRefs';
import { createFileName, insertOwnFile, SELECT_REMOTE_FILES, type RemoteFile } from './RemoteIndex';
import type { RoundContext } from './RoundContext';

/** Longer than any listing lags, so that a new reference is known before its blob is deleted. */
const UNUSED_BLOB_RETENTION_MS = 60 * 60_000;

const SELECT_USED_REFS = sql`
  SELECT value FROM sync_registers INDEXED BY sync_registers_with_files, json_each(file_refs)
  WHERE file_refs IS NOT NULL`;
const IS_ON_DRIVE = sql`EXISTS (
  SELECT 1 FROM sync_remote_files WHERE owner = sync_blobs.owner AND state NOT IN ('deleted', 'relisted'))`;
const IS_LISTED = sql`EXISTS (
  SELECT 1 FROM sync_remote_files WHERE owner = sync_blobs.owner AND state != 'deleted')`;

/** The blob transfers of one round. Each file is tried once. */
export class BlobTransfer {
  /** The files that `canTransfer` has refused. */
  readonly deferredRefs = new Set<string>();
  /** The files that are needed and that the drive lacks. */
  readonly absentRefs = new Set<string>();
  private readonly downloadsByRef = new Map<string, Promise<boolean>>();
  private readonly uploadsByRef = new Map<string, Promise<boolean>>();

  constructor(private readonly round: RoundContext) {}

  /** Gives each file that a version refers to its name on the drive, which reveals no digest. */
  async updateBlobList(): Promise<void> {
    const { storage, remote } = this.round;
    const fileRefs = await storage.database.selectRows<string>(sql`
      SELECT json_quote(value) FROM (${SELECT_USED_REFS} EXCEPT SELECT file_ref FROM sync_blobs)`);
    if (fileRefs.length === 0) return;
    const rows: string[][] = [];
    await visitInTimeSlices(fileRefs, (fileRef) =>
      rows.push([fileRef, `b.${deriveId(remote.secret, fileRef)}`]),
    );
    await storage.database.writeBookkeeping((session) =>
      session.runStatement(sql`
        INSERT OR IGNORE INTO sync_blobs SELECT value ->> 0, value ->> 1, NULL FROM json_each(${rows})`),
    );
  }

  /** Returns those of `fileRefs` that the drive has and that may be downloaded now. */
  async filterDownloadable(fileRefs: readonly string[]): Promise<Set<string>> {
    if (fileRefs.length === 0) return new Set();
    const presentRefs = new Set(
      await this.round.storage.database.selectRows<string>(sql`
        SELECT json_quote(file_ref) FROM sync_blobs
        WHERE file_ref IN (SELECT value FROM json_each(${fileRefs})) AND ${IS_LISTED}`),
    );
    for (const fileRef of fileRefs) if (!presentRefs.has(fileRef)) this.absentRefs.add(fileRef);
    return new Set([...presentRefs].filter((fileRef) => this.checkNetwork(fileRef)));
  }

  /** Resolves to true once the device has the file. */
  downloadBlob(fileRef: string): Promise<boolean> {
    const download = this.downloadsByRef.get(fileRef) ?? this.runDownload(fileRef);
    this.downloadsByRef.set(fileRef, download);
    return download;
  }

  /** Resolves to false if the drive lacks a file that this device has, and may not upload now. */
  uploadBlob(fileRef: string): Promise<boolean> {
    const upload = this.uploadsByRef.get(fileRef) ?? this.runUpload(fileRef);
    this.uploadsByRef.set(fileRef, upload);
    return upload;
  }

  /** Smallest first, so that a file which the drive rejects delays no other. */
  async uploadMissingBlobs(): Promise<void> {
    const fileRefs = await this.round.storage.database.selectRows<string>(sql`
      SELECT json_quote(file_ref) FROM sync_blobs WHERE NOT ${IS_ON_DRIVE}`);
    const getSize = (fileRef: string): number => parseFileRef(fileRef).sizeBytes;
    fileRefs.sort((first, second) => getSize(first) - getSize(second));
    for (const fileRef of fileRefs) await this.uploadBlob(fileRef);
  }

  /** Does nothing while a segment is not merged, because that may refer to any blob. */
  async deleteUnusedBlobs(): Promise<void> {
    const { storage, index } = this.round;
    const { serverTimeMs } = index;
    const files = await storage.database.writeCache(async (session) => {
      await session.runStatement(
        sql`DELETE FROM sync_blobs WHERE file_ref NOT IN (${SELECT_USED_REFS})`,
      );
      const hasUnmergedSegment = await session.selectNumber(sql`
        SELECT 1 FROM sync_remote_files WHERE state != 'stored' AND state != 'deleted' AND owner GLOB 's*' LIMIT 1`);
      if (hasUnmergedSegment || serverTimeMs === null) return [];
      const isBlob = sql`owner GLOB 'b*' AND state IN ('stored', 'damaged') AND is_listed`;
      await session.runStatement(sql`
        UPDATE sync_remote_files SET noted_at = iif(noted_at IS NULL, ${serverTimeMs}, NULL)
        WHERE ${isBlob} AND (noted_at IS NULL) = (owner NOT IN (SELECT owner FROM sync_blobs))`);
      return session.selectRows<RemoteFile>(sql`
        ${SELECT_REMOTE_FILES} WHERE ${isBlob} AND noted_at < ${serverTimeMs - UNUSED_BLOB_RETENTION_MS}`);
    });
    await this.round.visitAll(files, (file) => index.deleteFile(file));
  }

  private checkNetwork(fileRef: string): boolean {
    const isAllowed = this.round.canTransfer(parseFileRef(fileRef).sizeBytes);
    if (!isAllowed) this.deferredRefs.add(fileRef);
    return isAllowed;
  }

  private async runDownload(fileRef: string): Promise<boolean> {
    const { storage, remote, index, signal, waitUntilIdle: beforePart } = this.round;
    if (await findLocalFile(storage.database, storage.fileSystem, fileRef)) return true;
    if (!this.checkNetwork(fileRef)) return false;
    const remoteFiles = await storage.database.selectRows<RemoteFile>(sql`
      ${SELECT_REMOTE_FILES} WHERE state != 'deleted'
        AND owner = (SELECT owner FROM sync_blobs WHERE file_ref = ${fileRef})`);
    for (const remoteFile of remoteFiles) {
      const file = await storage.files.createTemporaryFile(parseFileRef(fileRef).extension);
      try {
        await remote.downloadFile(remoteFile.name, file.path, { signal, beforePart });
        if (!(await registerFile(storage, file, fileRef))) {
          throw new RemoteError('DAMAGED', `the content of ${remoteFile.name} has another digest`);
        }
        if (remoteFile.state !== 'stored') await index.setState(remoteFile, 'stored');
        return true;
      } catch (error) {
        await storage.files.discardTemporaryFile(file);
        await index.handleReadError(remoteFile, error);
      }
    }
    this.absentRefs.add(fileRef);
    return false;
  }

  private async runUpload(fileRef: string): Promise<boolean> {
    const { storage, remote, signal, waitUntilIdle: beforePart } = this.round;
    const { database, fileSystem } = storage;
    const row = await database.selectRow<[owner: string, uploadName: string | null]>(sql`
      SELECT json_array(owner, upload_name)
      FROM sync_blobs WHERE file_ref = ${fileRef} AND NOT ${IS_ON_DRIVE}`);
    const file = row && (await findLocalFile(database, fileSystem, fileRef));
    if (!row || !file) return true;
    if (!this.checkNetwork(fileRef)) return false;
    const [owner, uploadName] = row;
    // An unconfirmed upload may have completed and been deleted. Other devices then ignore its name.
    const canResume = uploadName !== null && (await remote.canResumeUpload(uploadName, signal));
    const name = canResume ? uploadName : createFileName(owner);
    const updateName = (newName: string | null): Query =>
      sql`UPDATE sync_blobs SET upload_name = ${newName} WHERE file_ref = ${fileRef}`;
    await database.writeBookkeeping((session) => session.runStatement(updateName(name)));
    await remote.uploadFile(name, file.path, { signal, beforePart });
    await database.writeCache(async (session) => {
      await insertOwnFile(session, owner, name);
      await session.runStatement(updateName(null));
    });
    return true;
  }
}
