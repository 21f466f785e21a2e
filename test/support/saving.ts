import type { Page } from '@playwright/test';

/** Lets a transaction finish that a blocked main thread has delayed, as `expectAccessible` does. */
export async function reloadAfterSaving(page: Page) {
  await page.waitForTimeout(1000);
  await page.reload();
}
