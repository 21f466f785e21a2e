import PQueue from 'p-queue';
import { AbortError, throwIfAborted } from '../../../domain/task';
import { createRpc, isEngineFailure, type Rpc, type RpcPort } from '../../rpc/createRpc';
import { hasPdfErrorCode, PdfError, type RequestPriority } from '../../rpc/types';

export interface EngineWorker extends RpcPort {
  terminate(): void;
}

/** `onError` receives an exception that the worker did not catch. */
export type WorkerFactory = (onError: (message: string) => void) => EngineWorker;

interface WorkerQueueOptions {
  readonly createWorker: WorkerFactory;
  /** The functions that the worker may call. */
  readonly handlers?: object;
  /** Without it, an idle worker keeps running. */
  readonly idleTimeoutMs?: number;
}

interface CallOptions {
  readonly timeoutMs: number;
  /** Higher values run first. */
  readonly priority?: number;
  /** Removes a waiting call. */
  readonly signal?: AbortSignal;
  /** Whether `signal` also ends a running call, by terminating the worker. */
  readonly isInterruptible?: boolean;
  /** A worker that has run only such calls holds no file, and has no idle timeout. */
  readonly isStandby?: boolean;
  /** Receives the call's final error before the next call starts. */
  readonly onError?: (error: unknown) => void;
}

export const PRIORITIES: Record<RequestPriority, number> = {
  visible: 3,
  prefetch: 2,
  thumbnail: 1,
  index: 0,
};

/** Prefers the first of equal queues, so that a light load starts one worker only. */
export function selectShortestQueue<Api extends object>(
  queues: readonly WorkerQueue<Api>[],
): WorkerQueue<Api> {
  return queues.reduce((shortest, queue) =>
    queue.callCount < shortest.callCount ? queue : shortest,
  );
}

/** Work done in advance may fail silently: the request that needs it repeats it and reports. */
export function runSpeculatively(work: Promise<void>): void {
  work.catch(() => undefined);
}

/** Runs calls on one worker in priority order, and replaces the worker after a crash or timeout. */
export class WorkerQueue<Api extends object> {
  private readonly queue = new PQueue({ concurrency: 1 });
  private instance: { worker: EngineWorker; rpc: Rpc<Api> } | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private callTimer: ReturnType<typeof setTimeout> | undefined;
  private callTimeoutMs: number | null = null;
  private isOnStandby = true;

  constructor(private readonly options: WorkerQueueOptions) {}

  get callCount(): number {
    return this.queue.size + this.queue.pending;
  }

  get hasWorker(): boolean {
    return this.instance !== null;
  }

  /** A call that crashes or times out runs once more, on a new worker. */
  async runCall<Result>(
    call: (rpc: Rpc<Api>) => Promise<Result>,
    options: CallOptions,
  ): Promise<Result> {
    // Chromium retains p-queue's promise until a full garbage collection, so it must hold no tile.
    const results: Result[] = [];
    const runTask = (): Promise<unknown> =>
      this.runWithRetry(call, options).then(
        (result) => results.push(result),
        (error: unknown) => {
          options.onError?.(error);
          throw error;
        },
      );
    await this.queue.add(runTask, { priority: options.priority ?? 0 });
    return results.splice(0)[0];
  }

  /** Lets the running call finish. Other calls wait until `resumption` resolves. */
  pauseUntil(resumption: Promise<unknown>): void {
    void this.queue.add(() => resumption, { priority: Number.MAX_SAFE_INTEGER });
  }

  /** Resets the running call's timer to its `timeoutMs`. */
  restartTimeout(): void {
    clearTimeout(this.callTimer);
    const timeoutMs = this.callTimeoutMs;
    if (timeoutMs === null) return;
    this.callTimer = setTimeout(() => {
      this.stopWorker(new PdfError('ENGINE_FAILED', `call exceeded timeoutMs ${timeoutMs}`));
    }, timeoutMs);
  }

  /** Returns the running worker's API, after starting one if needed. */
  private startWorker(): Rpc<Api> {
    if (!this.instance) {
      const worker = this.options.createWorker((message) => {
        if (this.instance?.worker !== worker) return;
        this.stopWorker(new PdfError('ENGINE_FAILED', `uncaught worker error: ${message}`));
      });
      this.instance = { worker, rpc: createRpc<Api>(worker, this.options.handlers ?? {}) };
    }
    return this.instance.rpc;
  }

  /** Rejects the running call with `reason`. */
  stopWorker(reason: Error = new AbortError()): void {
    this.instance?.worker.terminate();
    this.instance?.rpc.$close(reason);
    this.instance = null;
    this.isOnStandby = true;
  }

  private async runWithRetry<Result>(
    call: (rpc: Rpc<Api>) => Promise<Result>,
    options: CallOptions,
    canRetry = true,
  ): Promise<Result> {
    const isNewWorker = !this.hasWorker;
    try {
      return await this.runAttempt(call, options);
    } catch (error) {
      const isHeapExhausted = hasPdfErrorCode(error, 'HEAP_EXHAUSTED');
      // In an older worker, the pages of earlier calls may have filled the heap.
      if (isHeapExhausted && isNewWorker) throw new PdfError('STREAM_TOO_LARGE', String(error));
      if (!canRetry || !(isHeapExhausted || isEngineFailure(error))) throw error;
      return this.runWithRetry(call, options, false);
    }
  }

  private async runAttempt<Result>(
    call: (rpc: Rpc<Api>) => Promise<Result>,
    { timeoutMs, signal, isInterruptible, isStandby = false }: CallOptions,
  ): Promise<Result> {
    throwIfAborted(signal);
    clearTimeout(this.idleTimer);
    this.isOnStandby &&= isStandby;
    this.callTimeoutMs = timeoutMs;
    this.restartTimeout();
    const handleAbort = (): void => this.stopWorker();
    if (isInterruptible) signal?.addEventListener('abort', handleAbort);
    try {
      return await call(this.startWorker());
    } catch (error) {
      // An exception that unwinds through WebAssembly leaves PDFium's state undefined.
      if (hasPdfErrorCode(error, 'ENGINE_FAILED', 'HEAP_EXHAUSTED')) this.stopWorker();
      throw error;
    } finally {
      clearTimeout(this.callTimer);
      this.callTimeoutMs = null;
      signal?.removeEventListener('abort', handleAbort);
      const { idleTimeoutMs } = this.options;
      if (idleTimeoutMs && !this.isOnStandby)
        this.idleTimer = setTimeout(() => this.stopWorker(), idleTimeoutMs);
    }
  }
}
