import { makeAutoObservable, observable, runInAction } from 'mobx';
import PQueue from 'p-queue';
import * as z from 'zod/mini';
import { createId } from '../../domain/id';
import { defineSetting } from '../../domain/settings';
import { isAbortError, type TaskOptions } from '../../domain/task';
import type { SettingsRepository } from '../../storage/api/records';
import { hasErrorCode } from '../CloudError';

const TRANSFERS_SETTING = defineSetting(
  'cloud.transfers',
  z.array(z.looseObject({ failureMessage: z.optional(z.string()) })),
  [],
);
const CONCURRENCY = 2;

type TransferState<Result> =
  | { readonly status: 'queued' }
  /** Left over from an earlier run of the app. Without a message, it was still active then. */
  | { readonly status: 'interrupted'; readonly failureMessage?: string }
  | { readonly status: 'running'; readonly percent: number }
  | { readonly status: 'failed'; readonly error: unknown }
  | { readonly status: 'completed'; readonly result: Result };

export interface Transfer<Job, Result> {
  readonly id: string;
  /** JSON. It is stored until the transfer completes or is removed. */
  job: Job;
  state: TransferState<Result>;
}

export interface JobContext<Job> extends Required<TaskOptions> {
  /** Stores `job` for later attempts. */
  readonly updateJob: (job: Job) => Promise<void>;
}

interface TransferQueueOptions<Job, Result> {
  readonly settings: SettingsRepository;
  runJob(job: Job, context: JobContext<Job>): Promise<Result>;
  /** The result is stored, and shown after a restart. */
  describeFailure(error: unknown, job: Job): string;
  /** Called when a transfer completes or fails. */
  onSettled(transfer: Transfer<Job, Result>): void;
  onSaveError(error: unknown): void;
}

export function isTransferActive({ state }: Transfer<unknown, unknown>): boolean {
  return state.status === 'queued' || state.status === 'running';
}

function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'NETWORK', 'TIMEOUT');
}

/** An observable queue that survives a restart, and waits while the device is offline. */
export class TransferQueue<Job, Result> {
  /** In the order of their creation. */
  readonly transfers = observable<Transfer<Job, Result>>([], { deep: false });
  private latestBatch: readonly Transfer<Job, Result>[];
  private readonly scheduler = new PQueue({ concurrency: CONCURRENCY });
  private readonly controllersById = new Map<string, AbortController>();

  constructor(private readonly options: TransferQueueOptions<Job, Result>) {
    this.latestBatch = options.settings
      .getSetting(TRANSFERS_SETTING)
      .map((job) => this.addTransfer(job as Job, job.failureMessage));
  }

  /** An active transfer, or else an unsuccessful one of those that were added last. */
  get primaryTransfer(): Transfer<Job, Result> | undefined {
    const { transfers } = this;
    return (
      transfers.find(({ state }) => state.status === 'running') ??
      transfers.find(isTransferActive) ??
      transfers.find(
        (transfer) => transfer.state.status !== 'completed' && this.latestBatch.includes(transfer),
      )
    );
  }

  enqueueJobs(jobs: readonly Job[]): void {
    runInAction(() => {
      this.latestBatch = jobs.map((job) => this.addTransfer(job));
      for (const transfer of this.latestBatch) this.startTransfer(transfer);
    });
    void this.saveJobsOrReport();
  }

  /** Also retries a failed or interrupted transfer. */
  startTransfer(transfer: Transfer<Job, Result>): void {
    const { status } = transfer.state;
    if (!this.transfers.includes(transfer) || (status !== 'failed' && status !== 'interrupted'))
      return;
    const controller = new AbortController();
    this.controllersById.set(transfer.id, controller);
    this.setState(transfer, { status: 'queued' });
    void this.scheduler.add(() => this.runTransfer(transfer, controller.signal));
  }

  /** Cancels those that are active. */
  removeTransfers(shouldRemove: (transfer: Transfer<Job, Result>) => boolean): void {
    for (const { id } of this.transfers.filter(shouldRemove)) this.controllersById.get(id)?.abort();
    runInAction(() =>
      this.transfers.replace(this.transfers.filter((transfer) => !shouldRemove(transfer))),
    );
    void this.saveJobsOrReport();
  }

  setOnline(isOnline: boolean): void {
    if (!isOnline) return this.scheduler.pause();
    for (const transfer of this.transfers) {
      const { state } = transfer;
      if (state.status === 'failed' && isConnectionError(state.error)) this.startTransfer(transfer);
    }
    this.scheduler.start();
  }

  private addTransfer(job: Job, failureMessage?: string): Transfer<Job, Result> {
    const fields: Transfer<Job, Result> = {
      id: createId(),
      job,
      state: { status: 'interrupted', failureMessage },
    };
    const transfer = makeAutoObservable(fields, {}, { deep: false });
    runInAction(() => this.transfers.push(transfer));
    return transfer;
  }

  private async runTransfer(transfer: Transfer<Job, Result>, signal: AbortSignal): Promise<void> {
    const state = signal.aborted ? null : await this.runJob(transfer, signal);
    this.controllersById.delete(transfer.id);
    if (!state) return this.removeTransfers((other) => other === transfer);
    this.setState(transfer, state);
    if (state.status === 'failed' && isConnectionError(state.error) && this.scheduler.isPaused) {
      return this.startTransfer(transfer);
    }
    await this.saveJobsOrReport();
    this.options.onSettled(transfer);
  }

  /** Returns the final state, or null when the job was cancelled. */
  private async runJob(
    transfer: Transfer<Job, Result>,
    signal: AbortSignal,
  ): Promise<TransferState<Result> | null> {
    const onProgress = (fraction: number): void => {
      const { state } = transfer;
      const percent = Math.floor(fraction * 100);
      if (state.status === 'running' && state.percent !== percent)
        this.setState(transfer, { ...state, percent });
    };
    const updateJob = (job: Job): Promise<void> => {
      runInAction(() => (transfer.job = job));
      return this.saveJobs();
    };
    this.setState(transfer, { status: 'running', percent: 0 });
    try {
      return {
        status: 'completed',
        result: await this.options.runJob(transfer.job, { signal, onProgress, updateJob }),
      };
    } catch (error) {
      return signal.aborted || isAbortError(error) ? null : { status: 'failed', error };
    }
  }

  private setState(transfer: Transfer<Job, Result>, state: TransferState<Result>): void {
    runInAction(() => (transfer.state = state));
  }

  private getFailureMessage({ job, state }: Transfer<Job, Result>): string | undefined {
    if (state.status === 'failed') return this.options.describeFailure(state.error, job);
    return state.status === 'interrupted' ? state.failureMessage : undefined;
  }

  private saveJobs(): Promise<void> {
    const unfinishedTransfers = this.transfers.filter(({ state }) => state.status !== 'completed');
    return this.options.settings.saveSetting(
      TRANSFERS_SETTING,
      unfinishedTransfers.map((transfer) => ({
        ...transfer.job,
        failureMessage: this.getFailureMessage(transfer),
      })),
    );
  }

  private saveJobsOrReport(): Promise<void> {
    return this.saveJobs().catch((error: unknown) => this.options.onSaveError(error));
  }
}
