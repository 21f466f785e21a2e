import type { Unsubscribe } from '../../domain/task';
import type { CommitSource, CommittedChange } from '../api/commits';

/** Whether a change can alter the name, location, size, dates or page count of an entry. */
const AFFECTS_LISTINGS: Record<CommittedChange['type'], boolean> = {
  entries: true,
  content: true,
  pages: true,
  file: true,
  version: true,
  clip: true,
  readingPosition: true,
  bookmark: false,
  clipField: false,
  recognisedText: false,
  signature: false,
  setting: false,
  verificationFailure: false,
};

/** Forwards the commits that a library listing can show. */
export class ListingNotifier {
  private readonly deferredListeners = new Set<() => void>();
  private deferralCount = 0;

  constructor(private readonly commits: CommitSource) {}

  subscribe(listener: () => void): Unsubscribe {
    const unsubscribe = this.commits.subscribe(({ changes }) => {
      if (!changes.some(({ type }) => AFFECTS_LISTINGS[type])) return;
      if (this.deferralCount > 0) this.deferredListeners.add(listener);
      else listener();
    });
    return () => {
      unsubscribe();
      this.deferredListeners.delete(listener);
    };
  }

  async deferNotifications<Result>(task: () => Promise<Result>): Promise<Result> {
    this.deferralCount++;
    try {
      return await task();
    } finally {
      this.deferralCount--;
      for (const listener of this.deferredListeners) void Promise.resolve().then(listener);
      this.deferredListeners.clear();
    }
  }
}
