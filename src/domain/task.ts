/** Options of work that may last long enough to need progress and cancellation. */
export interface TaskOptions {
  readonly signal?: AbortSignal;
  /** Receives the completed fraction, in [0, 1]. */
  readonly onProgress?: (fraction: number) => void;
}

export type Unsubscribe = () => void;

export class AbortError extends Error {
  override readonly name = 'AbortError';

  constructor() {
    super('signal was aborted');
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

export function isAbortError(error: unknown): boolean {
  return error instanceof Error && error.name === 'AbortError';
}
