import type { SyncContext } from '../../storage/startup/syncContext';
import type { RemoteStore } from '../api/RemoteStore';
import type { RemoteIndex } from './RemoteIndex';

/** What the steps of one round share. */
export interface RoundContext {
  readonly storage: SyncContext;
  readonly remote: RemoteStore;
  readonly index: RemoteIndex;
  readonly signal: AbortSignal;
  readonly canTransfer: (sizeBytes: number) => boolean;
  /** Awaited before each batch and each part of a file, so that none starts during input. */
  readonly waitUntilIdle: () => Promise<unknown>;
  /** Visits a few values at a time, and counts them as progress. Settles after every visit has. */
  visitAll<Value>(
    values: readonly Value[],
    visitValue: (value: Value) => Promise<void>,
  ): Promise<void>;
}
