import PQueue from 'p-queue';

/** Keeps the engine's workers busy, and bounds the pages in memory. */
const CONCURRENCY = 8;

/** Maps `values` with a few calls running at once. No call starts after one has rejected. */
export function mapConcurrently<Value, Result>(
  values: readonly Value[],
  mapValue: (value: Value) => Promise<Result>,
): Promise<Result[]> {
  const queue = new PQueue({ concurrency: CONCURRENCY });
  return queue.addAll(values.map((value) => () => mapValue(value))).finally(() => queue.clear());
}
