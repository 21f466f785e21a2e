const SLICE_DURATION_MS = 12;

// One deadline for all callers, so that consecutive short jobs also yield.
let sliceEndMs: number | null = null;

function beginSlice(): number {
  setTimeout(() => (sliceEndMs = null), 0);
  return Date.now() + SLICE_DURATION_MS;
}

/** Visits each value, and yields to the event loop whenever a time slice is used up. */
export async function visitInTimeSlices<Value>(
  values: Iterable<Value>,
  visitValue: (value: Value) => void,
): Promise<void> {
  for (const value of values) {
    sliceEndMs ??= beginSlice();
    visitValue(value);
    if (Date.now() > sliceEndMs) await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
}
