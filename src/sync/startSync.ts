import { action, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import PQueue from 'p-queue';
import type { Unsubscribe } from '../domain/task';
import { waitUntilUserIdle } from '../domain/userActivity';
import type { CommitEvent, CommittedChange } from '../storage/api/commits';
import { getSyncContext } from '../storage/startup/syncContext';
import type { SyncEngine, SyncNotice, SyncServices, SyncStatus } from './api/SyncEngine';
import { createEditGuard } from './merge/createEditGuard';
import { deleteNotices, listNotices } from './merge/notices';
import { SyncRound } from './transfer/SyncRound';

const POLL_INTERVAL_MS = 30_000;
/** After a change in the library, and after a document is closed. */
const CHANGE_DELAY_MS = 2000;
/** After a change while a document is open, so that one segment takes many strokes. */
const EDIT_DELAY_MS = 15_000;
const BUSY_CHECK_INTERVAL_MS = 500;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/** These wait for the next round, or are not synced. */
const UNSCHEDULED_TYPES: readonly CommittedChange['type'][] = [
  'readingPosition',
  'setting',
  'verificationFailure',
];

class ScheduledEngine implements SyncEngine {
  status: SyncStatus = { type: 'pending' };
  notices: readonly SyncNotice[] = [];
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly abortController = new AbortController();
  private readonly disposers: Unsubscribe[];
  /** The round that has not begun yet, which serves every request until it does. */
  private nextRound: Promise<void> | null = null;
  private timer: { readonly id: ReturnType<typeof setTimeout>; readonly dueAtMs: number } | null =
    null;
  private busyTimer: ReturnType<typeof setInterval> | undefined;
  private failureCount = 0;
  /** True if the user has changed something since the latest round began. */
  private hasNewChanges = false;
  private hasCompletedRound = false;
  /** Aborted while the app is in the background, where a round has only seconds and delays no input. */
  private foregroundController = new AbortController();

  constructor(private readonly services: SyncServices) {
    makeObservable<this, 'setStatus'>(this, {
      status: observableRef,
      notices: observableRef,
      setStatus: action,
    });
    const { storage, lifecycle, documents } = services;
    this.disposers = [
      storage.subscribe((event) => this.handleCommit(event)),
      ...(['foreground', 'background'] as const).map((event) =>
        lifecycle.subscribe(event, () => {
          this.foregroundController.abort();
          if (event === 'foreground') this.foregroundController = new AbortController();
          void this.requestRound();
        }),
      ),
      reaction(
        () => documents.openCount,
        (count, previousCount) => count < previousCount && this.scheduleRound(CHANGE_DELAY_MS),
      ),
    ];
  }

  syncNow(): Promise<void> {
    if (this.status.type !== 'syncing')
      this.setStatus({ type: 'syncing', completedCount: 0, totalCount: 0 });
    return this.requestRound();
  }

  async dismissNotice(noticeId: number): Promise<void> {
    await deleteNotices(getSyncContext(this.services.storage).database, [noticeId]);
    await this.loadNotices();
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    this.foregroundController.abort();
    for (const dispose of this.disposers) dispose();
    this.cancelTimers();
    await this.queue.onIdle();
  }

  private requestRound(): Promise<void> {
    this.nextRound ??= this.queue.add(async () => {
      // The queue may start this task before the assignment.
      await Promise.resolve();
      this.nextRound = null;
      if (!this.abortController.signal.aborted) await this.runRound();
    });
    return this.nextRound;
  }

  private setStatus(status: SyncStatus): void {
    this.status = status;
  }

  private async loadNotices(): Promise<void> {
    const notices = await listNotices(getSyncContext(this.services.storage).database);
    if (notices.length + this.notices.length > 0) runInAction(() => (this.notices = notices));
  }

  private handleCommit({ changes, isRemote }: CommitEvent): void {
    const { documents } = this.services;
    // The rest of the round can take minutes, and its end loads the notices again.
    if (
      isRemote &&
      changes.some((change) => change.type === 'pages' && documents.isOpen(change.documentId))
    )
      this.loadNotices().catch(console.warn);
    if (isRemote || changes.every(({ type }) => UNSCHEDULED_TYPES.includes(type))) return;
    this.hasNewChanges = true;
    if (this.status.type === 'upToDate') this.setStatus({ type: 'pending' });
    if (this.failureCount > 0) return;
    this.scheduleRound(documents.openCount > 0 ? EDIT_DELAY_MS : CHANGE_DELAY_MS);
  }

  /** Keeps an earlier round that is scheduled. */
  private scheduleRound(delayMs: number): void {
    const dueAtMs = Date.now() + delayMs;
    if (this.abortController.signal.aborted || (this.timer && this.timer.dueAtMs <= dueAtMs))
      return;
    if (this.timer) clearTimeout(this.timer.id);
    this.timer = { id: setTimeout(() => void this.requestRound(), delayMs), dueAtMs };
  }

  private cancelTimers(): void {
    if (this.timer) clearTimeout(this.timer.id);
    this.timer = null;
    clearInterval(this.busyTimer);
  }

  /** Starts a round as soon as the user pauses in one of the documents that are busy now. */
  private waitForPause(documentIds: ReadonlySet<string>): void {
    const guard = createEditGuard(this.services.documents);
    const busyIds = [...documentIds].filter((id) => guard.isBusy(id, true));
    if (busyIds.length === 0) return;
    this.busyTimer = setInterval(() => {
      if (busyIds.some((id) => !guard.isBusy(id, true))) void this.requestRound();
    }, BUSY_CHECK_INTERVAL_MS);
  }

  private async runRound(): Promise<void> {
    const { signal } = this.abortController;
    this.cancelTimers();
    this.hasNewChanges = false;
    const round = new SyncRound(this.services, {
      signal,
      isFirst: !this.hasCompletedRound,
      waitUntilIdle: () =>
        Promise.allSettled([waitUntilUserIdle(this.foregroundController.signal)]),
      onProgress: (completedCount, totalCount) =>
        this.setStatus({ type: 'syncing', completedCount, totalCount }),
    });
    let status: SyncStatus;
    try {
      status = await round.run().finally(() => this.loadNotices());
      this.failureCount = 0;
      this.hasCompletedRound = true;
    } catch (error) {
      status = { type: 'failed', error };
      this.failureCount++;
    }
    // The round that is waiting reports the status.
    if (signal.aborted || this.nextRound) return;
    this.setStatus(status.type === 'upToDate' && this.hasNewChanges ? { type: 'pending' } : status);
    this.waitForPause(round.deferredIds);
    if (this.failureCount > 0) {
      this.scheduleRound(
        Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** (this.failureCount - 1)),
      );
    } else if (!this.foregroundController.signal.aborted) {
      this.scheduleRound(status.type === 'pending' ? EDIT_DELAY_MS : POLL_INTERVAL_MS);
    }
  }
}

/** Turns sync on, if it is not, and begins the first round. */
export function startSync(services: SyncServices): SyncEngine {
  const engine = new ScheduledEngine(services);
  void engine.syncNow();
  return engine;
}
