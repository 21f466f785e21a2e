import { reaction } from 'mobx';
import PQueue from 'p-queue';
import type { Unsubscribe } from '../domain/task';

export interface ScreenLock {
  preventAutoLock(): Promise<void>;
  allowAutoLock(): Promise<void>;
}

/** Keeps the screen on while it has at least one holder. */
export class WakeLock {
  private readonly holders = new Set<symbol>();
  private readonly queue = new PQueue({ concurrency: 1 });

  /** `reportLockError` receives the error when the system does not keep the screen on. */
  constructor(
    private readonly screenLock: ScreenLock,
    private readonly reportLockError: (error: unknown) => void,
  ) {}

  /** The returned function is idempotent. */
  acquireLock(): Unsubscribe {
    const holder = Symbol();
    if (this.holders.add(holder).size === 1)
      this.queue.add(() => this.screenLock.preventAutoLock()).catch(this.reportLockError);
    return () => {
      if (!this.holders.delete(holder) || this.holders.size > 0) return;
      // It fails only when the lock was denied or its window was destroyed, so no lock is held.
      void Promise.allSettled([this.queue.add(() => this.screenLock.allowAutoLock())]);
    };
  }

  /** Holds the lock whenever the observable `isNeeded` returns true. */
  acquireLockWhile(isNeeded: () => boolean): Unsubscribe {
    let releaseLock: Unsubscribe | undefined;
    const stopReaction = reaction(
      isNeeded,
      (shouldHold) => (shouldHold ? (releaseLock = this.acquireLock()) : releaseLock?.()),
      { fireImmediately: true },
    );
    return () => {
      stopReaction();
      releaseLock?.();
    };
  }
}
