import type { StoredFile } from '../../storage/api/files';
import { sql } from '../../storage/database/sql';
import type { Transaction } from '../../storage/database/Transaction';
import type { SyncContext } from '../../storage/startup/syncContext';
import type { SyncNoticeKind } from '../api/SyncEngine';
import { findLocalFile, readFileRef } from '../replica/fileRefs';
import { Replica } from '../replica/Replica';

/** Reports the user's activity in a document. */
export interface EditGuard {
  isOpen(documentId: string): boolean;
  /** Whether a merged change would collide with an edit that is not stored yet. */
  isBusy(documentId: string, changesPages: boolean): boolean;
}

/** What the parts of one scope share within one transaction. */
export class ScopeContext {
  /** The files for which `findFile` has found no local copy. */
  readonly missingFileRefs = new Set<string>();
  /** True once `saveConflictCopy` has run in this transaction. */
  hasConflictCopy = false;
  readonly transaction: Transaction;
  readonly scopeId: string;
  private readonly fileRefsById = new Map<string, string | null>();

  private constructor(
    private readonly storage: SyncContext,
    readonly replica: Replica,
  ) {
    this.transaction = replica.transaction;
    this.scopeId = replica.scopeId;
  }

  static async open(
    storage: SyncContext,
    transaction: Transaction,
    scopeId: string,
  ): Promise<ScopeContext> {
    return new ScopeContext(storage, await Replica.open(storage, transaction, scopeId));
  }

  async getFileRef(fileId: string): Promise<string | null> {
    const fileRef =
      this.fileRefsById.get(fileId) ??
      (await readFileRef(this.transaction, this.storage.fileSystem, fileId));
    this.fileRefsById.set(fileId, fileRef);
    return fileRef;
  }

  /** Returns a durable file with that content. `currentFileId` has priority if it is one. */
  async findFile(fileRef: string, currentFileId?: string | null): Promise<StoredFile['id'] | null> {
    if (currentFileId && (await this.getFileRef(currentFileId)) === fileRef) return currentFileId;
    const file = await findLocalFile(this.transaction, this.storage.fileSystem, fileRef);
    if (file) await this.storage.files.recordFileSize(this.transaction, file.id);
    else this.missingFileRefs.add(fileRef);
    return file?.id ?? null;
  }

  async addNotice(kind: SyncNoticeKind, copyId = ''): Promise<void> {
    await this.transaction.runStatement(sql`
      INSERT OR IGNORE INTO sync_notices (document_id, kind, copy_id)
      SELECT id, ${kind}, ${copyId} FROM documents WHERE id = ${this.scopeId}`);
  }
}
