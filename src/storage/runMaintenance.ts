/**
 * Runs cleanup or a snapshot, both of which are repeated after the next start. A failure must not
 * fail an operation that has committed, or stop the app from opening on a full disk.
 */
export async function runMaintenance(task: () => Promise<unknown>): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn('Storage maintenance failed and will be retried', error);
  }
}
