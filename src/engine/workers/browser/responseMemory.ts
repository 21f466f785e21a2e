/** Frees the buffers of responses sooner. What helps in Chromium raises WebKit's peak, and vice versa. */
const PRESSURE_FACTOR = 16;
/** A block this large is mapped on first access, so an unused one takes no physical memory. */
const BLOCK_SIZE_BYTES = 8_000_000;
const IS_CHROMIUM = navigator.userAgent.includes('Chrome/');

let unreportedSizeBytes = 0;

/**
 * Makes the garbage collector run sooner after a response of `sizeBytes`. V8 collects after 64 MB
 * of array buffers, and Chromium holds a second copy of each response that V8 does not count.
 * Unused buffers count too, and JavaScript has no other way to report memory pressure.
 */
export function reportMemoryPressure(sizeBytes: number): void {
  unreportedSizeBytes += PRESSURE_FACTOR * sizeBytes;
  if (!IS_CHROMIUM || unreportedSizeBytes < BLOCK_SIZE_BYTES) return;
  unreportedSizeBytes = 0;
  void new ArrayBuffer(BLOCK_SIZE_BYTES);
}

/** Detaches the whole buffer of `bytes`, which WebKit then frees. Safari has `transfer` from 17.4. */
export function freeBytes({ buffer }: Uint8Array): void {
  if (!IS_CHROMIUM) (buffer as { transfer?(sizeBytes: number): unknown }).transfer?.(0);
}
