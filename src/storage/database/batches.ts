/** Each statement is a round trip to another thread, so bulk work passes many rows to each. */
export const BATCH_ROW_COUNT = 1000;

/** Splits `values` in order. A value with more than `BATCH_ROW_COUNT` rows is a batch of its own. */
export function splitIntoBatches<Value>(
  values: readonly Value[],
  countRows: (value: Value) => number,
): Value[][] {
  const batches: Value[][] = [];
  let batchRowCount = Infinity;
  for (const value of values) {
    const rowCount = countRows(value);
    if (batchRowCount + rowCount > BATCH_ROW_COUNT) {
      batches.push([]);
      batchRowCount = 0;
    }
    batches[batches.length - 1].push(value);
    batchRowCount += rowCount;
  }
  return batches;
}
