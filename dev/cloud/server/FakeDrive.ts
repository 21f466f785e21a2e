import { randomUUID } from 'node:crypto';

export interface FakeItem {
  readonly id: string;
  readonly parentId: string;
  readonly name: string;
  /** Null for a folder. */
  readonly content: Buffer | null;
  /** In the provider's own format. Undefined for a folder. */
  readonly contentHash: string | undefined;
  readonly modifiedAt: string;
  /** Belongs to a team or another person. A request for it needs an extra header or drive ID. */
  readonly isShared: boolean;
}

export interface FakeUploadSession {
  readonly id: string;
  readonly parentId: string;
  readonly name: string;
  readonly totalBytes: number;
  readonly conflictMode: ConflictMode;
  readonly chunks: Buffer[];
  receivedBytes: number;
  committedItem: FakeItem | null;
}

export type ConflictMode = 'fail' | 'replace' | 'rename' | 'duplicate';

/** The rejections that all providers have. Each reports them in its own format. */
type RejectionReason =
  'unauthorized' | 'notFound' | 'conflict' | 'quota' | 'invalidName' | 'badRequest' | 'throttled';

export class RequestRejectedError extends Error {
  constructor(
    readonly reason: RejectionReason,
    message: string = reason,
  ) {
    super(message);
  }
}

export function assertRequest(condition: unknown, message: string): asserts condition {
  if (!condition) throw new RequestRejectedError('badRequest', message);
}

export interface DriveRules {
  readonly rootId: string;
  readonly idPrefix: string;
  readonly invalidNamePattern: RegExp;
  computeHash(content: Buffer): string;
}

/** One account's files, independent of the wire protocol. */
export class FakeDrive {
  readonly rootId: string;
  freeBytes = Infinity;
  /** Only OneDrive distinguishes them: a work account's URLs are not pre-authenticated. */
  accountType: 'personal' | 'work' = 'personal';
  private readonly items = new Map<string, FakeItem>();
  private readonly sessions = new Map<string, FakeUploadSession>();
  private nextItemNumber = 1000;

  constructor(private readonly rules: DriveRules) {
    this.rootId = rules.rootId;
  }

  /** Adds an item without any check, as test data. */
  addItem(
    parentId: string,
    name: string,
    content: Buffer | null,
    isShared = this.isSharedItem(parentId),
  ): FakeItem {
    const id = `${this.rules.idPrefix}${this.nextItemNumber++}`;
    const contentHash = content ? this.rules.computeHash(content) : undefined;
    const modifiedAt = new Date().toISOString().replace(/\.\d+/, '');
    const item = { id, parentId, name, content, contentHash, modifiedAt, isShared };
    this.items.set(id, item);
    return item;
  }

  /** Stores a new version under the same ID. */
  replaceContent(id: string, content: Buffer): void {
    const contentHash = this.rules.computeHash(content);
    this.items.set(id, { ...this.getFile(id), content, contentHash });
  }

  isSharedItem(id: string): boolean {
    return this.items.get(id)?.isShared ?? false;
  }

  getFile(id: string): FakeItem & { content: Buffer } {
    const item = this.items.get(id);
    if (!item?.content) throw new RequestRejectedError('notFound');
    return { ...item, content: item.content };
  }

  listChildren(parentId: string): FakeItem[] {
    if (parentId !== this.rootId && this.items.get(parentId)?.content !== null) {
      throw new RequestRejectedError('notFound');
    }
    return [...this.items.values()].filter((item) => item.parentId === parentId);
  }

  /** Throws if storing this file would be rejected. */
  checkUpload(parentId: string, name: string, sizeBytes: number, mode: ConflictMode): void {
    if (this.rules.invalidNamePattern.test(name)) throw new RequestRejectedError('invalidName');
    if (this.findChild(parentId, name) && mode === 'fail')
      throw new RequestRejectedError('conflict');
    if (sizeBytes > this.freeBytes) throw new RequestRejectedError('quota');
  }

  storeFile(parentId: string, name: string, content: Buffer, mode: ConflictMode): FakeItem {
    this.checkUpload(parentId, name, content.length, mode);
    const existingItem = this.findChild(parentId, name);
    if (existingItem && mode === 'rename') {
      return this.storeFile(parentId, name.replace(/(\.\w+)?$/, ' (1)$1'), content, mode);
    }
    if (existingItem && mode === 'replace') this.items.delete(existingItem.id);
    this.freeBytes -= content.length;
    return this.addItem(parentId, name, content);
  }

  createSession(
    target: Partial<Pick<FakeUploadSession, 'parentId' | 'name' | 'totalBytes' | 'conflictMode'>>,
  ): FakeUploadSession {
    const session: FakeUploadSession = {
      id: randomUUID(),
      parentId: this.rootId,
      name: '',
      totalBytes: 0,
      conflictMode: 'fail',
      ...target,
      chunks: [],
      receivedBytes: 0,
      committedItem: null,
    };
    this.sessions.set(session.id, session);
    return session;
  }

  getSession(id: string): FakeUploadSession {
    const session = this.sessions.get(id);
    if (!session) throw new RequestRejectedError('notFound');
    return session;
  }

  deleteSession(id: string): void {
    this.sessions.delete(id);
  }

  appendChunk(session: FakeUploadSession, chunk: Buffer): void {
    session.chunks.push(chunk);
    session.receivedBytes += chunk.length;
  }

  commitSession(session: FakeUploadSession): FakeItem {
    const { parentId, name, chunks, conflictMode } = session;
    session.committedItem = this.storeFile(parentId, name, Buffer.concat(chunks), conflictMode);
    chunks.length = 0;
    return session.committedItem;
  }

  private findChild(parentId: string, name: string): FakeItem | undefined {
    const foldedName = name.normalize().toLowerCase();
    return this.listChildren(parentId).find(
      (item) => item.name.normalize().toLowerCase() === foldedName,
    );
  }
}
