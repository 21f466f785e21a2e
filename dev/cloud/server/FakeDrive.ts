import { randomUUID } from 'node:crypto';
import { ChangeLog } from './ChangeLog';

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
    /** The item that holds the name, for a conflict. */
    readonly itemId?: string,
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
  /** The sustained rate above which the provider throttles writes. */
  readonly writesPerSecond: number;
  computeHash(content: Buffer): string;
}

const LISTING_LAG_MS = 3000;
/** A burst may use this much of the sustained write rate at once. */
const WRITE_BURST_MS = 2000;

function getNameKey(parentId: string, name: string): string {
  return `${parentId}/${name.normalize().toLowerCase()}`;
}

/** One account's files, independent of the wire protocol. */
export class FakeDrive {
  readonly rootId: string;
  freeBytes = Infinity;
  /** Only OneDrive distinguishes them: a work account's URLs need a token, and it keeps deletions. */
  accountType: 'personal' | 'work' = 'personal';
  /** Deleted items that the user could still restore. */
  readonly trashedItems = new Map<string, FakeItem>();
  readonly changeLog = new ChangeLog<FakeItem>(() => this.timeMs);
  private clockOffsetMs = 0;
  private writeIntervalMs = 0;
  private writeBacklogEndMs = 0;
  private readonly idsByNameKey = new Map<string, string>();
  private readonly items = new Map<string, FakeItem>();
  private readonly sessions = new Map<string, FakeUploadSession>();
  private nextItemNumber = 1000;

  constructor(private readonly rules: DriveRules) {
    this.rootId = rules.rootId;
  }

  private get timeMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  /** From now on, listings and feeds lag writes, feeds repeat entries, and writes are throttled. */
  enableServiceLimits(): void {
    this.changeLog.lagMs = LISTING_LAG_MS;
    this.writeIntervalMs = 1000 / this.rules.writesPerSecond;
  }

  advanceClock(durationMs: number): void {
    this.clockOffsetMs += durationMs;
  }

  createItemId(): string {
    return `${this.rules.idPrefix}${this.nextItemNumber++}`;
  }

  /** Adds an item without any check, as test data. */
  addItem(
    parentId: string,
    name: string,
    content: Buffer | null,
    isShared = this.isSharedItem(parentId),
    id = this.createItemId(),
  ): FakeItem {
    const contentHash = content ? this.rules.computeHash(content) : undefined;
    const modifiedAt = new Date(this.timeMs).toISOString().replace(/\.\d+/, '');
    return this.saveItem({ id, parentId, name, content, contentHash, modifiedAt, isShared });
  }

  renameItem(id: string, name: string, parentId = this.getItem(id).parentId): void {
    const item = this.getItem(id);
    this.idsByNameKey.delete(getNameKey(item.parentId, item.name));
    this.saveItem({ ...item, name, parentId });
  }

  /** Only the item itself enters the change log, not its descendants. */
  removeItem(id: string, mode: 'trash' | 'erase'): void {
    const item = this.getItem(id);
    this.dropItem(item);
    if (mode === 'trash') this.trashedItems.set(id, item);
    this.changeLog.recordChange({ item, type: mode });
  }

  /** `removeItem` as a request, which counts towards the write rate. */
  deleteItem(id: string, mode: 'trash' | 'erase'): void {
    this.countWrite();
    this.removeItem(id, mode);
  }

  /** Stores a new version under the same ID. */
  replaceContent(id: string, content: Buffer): void {
    const contentHash = this.rules.computeHash(content);
    this.items.set(id, { ...this.getFile(id), content, contentHash });
  }

  isSharedItem(id: string): boolean {
    return this.items.get(id)?.isShared ?? false;
  }

  getItem(id: string): FakeItem {
    const item = this.items.get(id);
    if (!item) throw new RequestRejectedError('notFound');
    return item;
  }

  getChild(parentId: string, name: string): FakeItem {
    return this.getItem(this.findChild(parentId, name)?.id ?? '');
  }

  getFile(id: string): FakeItem & { content: Buffer } {
    const item = this.items.get(id);
    if (!item?.content) throw new RequestRejectedError('notFound');
    return { ...item, content: item.content };
  }

  listChildren(parentId: string): FakeItem[] {
    this.assertFolder(parentId);
    return [...this.items.values()].filter((item) => item.parentId === parentId);
  }

  /** What a listing request returns: the children as of the last change that the feeds report. */
  listIndexedChildren(parentId: string): FakeItem[] {
    const children = this.changeLog.revertPendingChanges(this.listChildren(parentId));
    return children.filter((item) => item.parentId === parentId);
  }

  /** Returns the indexed files in whose name each word of `query` starts a word. */
  searchFiles(query: string): FakeItem[] {
    const patterns = query.split(/\W+/).map((word) => new RegExp(`\\b${word}`, 'i'));
    return this.changeLog
      .revertPendingChanges([...this.items.values()])
      .filter(({ name, content }) => content && patterns.every((pattern) => pattern.test(name)));
  }

  /** The names from the root to the item, each after a slash. Null once an ancestor is deleted. */
  getPath({ name, parentId }: FakeItem): string | null {
    const parent = this.items.get(parentId);
    const parentPath = parentId === this.rootId ? '' : parent && this.getPath(parent);
    return typeof parentPath === 'string' ? `${parentPath}/${name}` : null;
  }

  /** Throws if storing this file would be rejected. */
  checkUpload(parentId: string, name: string, sizeBytes: number, mode: ConflictMode): void {
    if (this.rules.invalidNamePattern.test(name)) throw new RequestRejectedError('invalidName');
    const existingItem = this.findChild(parentId, name);
    if (existingItem && mode === 'fail')
      throw new RequestRejectedError('conflict', undefined, existingItem.id);
    if (sizeBytes > this.freeBytes) throw new RequestRejectedError('quota');
  }

  /** Null `content` creates a folder. */
  storeItem(
    parentId: string,
    name: string,
    content: Buffer | null,
    mode: ConflictMode,
    id?: string,
  ): FakeItem {
    if (id && this.items.has(id)) throw new RequestRejectedError('conflict');
    this.checkUpload(parentId, name, content?.length ?? 0, mode);
    const existingItem = this.findChild(parentId, name);
    if (existingItem && mode === 'rename') {
      return this.storeItem(parentId, name.replace(/(\.\w+)?$/, ' (1)$1'), content, mode);
    }
    this.countWrite();
    if (existingItem && mode === 'replace') this.dropItem(existingItem);
    this.freeBytes -= content?.length ?? 0;
    return this.addItem(parentId, name, content, undefined, id);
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
    session.committedItem = this.storeItem(parentId, name, Buffer.concat(chunks), conflictMode);
    chunks.length = 0;
    return session.committedItem;
  }

  private assertFolder(id: string): void {
    if (id !== this.rootId && this.getItem(id).content) throw new RequestRejectedError('notFound');
  }

  private findChild(parentId: string, name: string): FakeItem | undefined {
    this.assertFolder(parentId);
    return this.items.get(this.idsByNameKey.get(getNameKey(parentId, name)) ?? '');
  }

  private saveItem(item: FakeItem): FakeItem {
    this.changeLog.recordChange({ item, type: this.items.has(item.id) ? 'rename' : 'add' });
    this.items.set(item.id, item);
    this.idsByNameKey.set(getNameKey(item.parentId, item.name), item.id);
    return item;
  }

  private dropItem({ id, content }: FakeItem): void {
    if (!content) for (const child of this.listChildren(id)) this.dropItem(child);
    this.items.delete(id);
  }

  private countWrite(): void {
    const backlogEndMs = Math.max(this.writeBacklogEndMs, this.timeMs) + this.writeIntervalMs;
    if (backlogEndMs > this.timeMs + WRITE_BURST_MS) throw new RequestRejectedError('throttled');
    this.writeBacklogEndMs = backlogEndMs;
  }
}
