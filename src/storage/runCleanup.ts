/**
 * Runs cleanup that the next start repeats. Its failure must not fail an operation that has
 * committed, or stop the app from opening on a full disk.
 */
export async function runCleanup(cleanUp: () => Promise<unknown>): Promise<void> {
  try {
    await cleanUp();
  } catch (error) {
    console.warn('Storage cleanup failed and will be retried at the next start', error);
  }
}
