import type { AppLifecycle } from './system';

/** Android's print and mail calls resolve before their screen appears. */
const LAUNCH_TIMEOUT_MS = 3000;

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** Tracks the pickers and dialogs that the app opens, which Android reports as backgrounding. */
export class SystemUiTracker {
  private pendingCallCount = 0;
  private foregroundCount = 0;
  private launchDeadlineMs = 0;

  constructor(lifecycle: AppLifecycle) {
    lifecycle.subscribe('foreground', () => {
      this.foregroundCount++;
      this.launchDeadlineMs = 0;
    });
  }

  get isSystemUiOpen(): boolean {
    return this.pendingCallCount > 0 || Date.now() < this.launchDeadlineMs;
  }

  /** Returns `adapter` with each of its methods counted as opening system UI. */
  trackAdapter<Adapter extends Partial<Record<keyof Adapter, AsyncMethod>>>(
    adapter: Adapter,
  ): Adapter {
    return new Proxy(adapter, {
      get: (target, name) => {
        const method = target[name as keyof Adapter];
        if (typeof method !== 'function') return method;
        return (...parameters: never[]) => this.trackCall(() => method.apply(target, parameters));
      },
    });
  }

  private async trackCall(openSystemUi: () => Promise<unknown>): Promise<unknown> {
    const { foregroundCount } = this;
    this.pendingCallCount++;
    try {
      return await openSystemUi();
    } finally {
      this.pendingCallCount--;
      if (foregroundCount === this.foregroundCount)
        this.launchDeadlineMs = Date.now() + LAUNCH_TIMEOUT_MS;
    }
  }
}
