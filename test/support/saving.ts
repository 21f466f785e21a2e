import { expect, type Page } from '@playwright/test';

/** Waits until every change, draft, bookmark, setting and reading position is stored. */
export async function waitUntilSaved(page: Page) {
  // The canvas passes the end of a gesture to the app in the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(page.getByTestId('save-status')).toHaveAttribute('aria-busy', 'false');
}

export async function reloadAfterSaving(page: Page) {
  await waitUntilSaved(page);
  await page.reload();
}
