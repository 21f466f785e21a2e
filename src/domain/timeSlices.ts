const SLICE_DURATION_MS = 12;

// One deadline for all callers, so that consecutive short jobs also yield.
let sliceEndMs: number | null = null;

function beginSlice(): number {
  setTimeout(() => (sliceEndMs = null), 0);
  return Date.now() + SLICE_DURATION_MS;
}

function isSliceExpired(): boolean {
  sliceEndMs ??= beginSlice();
  return Date.now() > sliceEndMs;
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `work` at once if the current time slice has not expired, and otherwise in a later one. */
export async function runInTimeSlice<Result>(work: () => Result): Promise<Awaited<Result>> {
  while (isSliceExpired()) await yieldToEventLoop();
  return await work();
}

/** Visits each value, and yields to the event loop whenever a time slice has expired. */
export async function visitInTimeSlices<Value>(
  values: Iterable<Value>,
  visitValue: (value: Value) => void,
): Promise<void> {
  for (const value of values) {
    if (isSliceExpired()) await yieldToEventLoop();
    visitValue(value);
  }
}
