import { expect, type Page } from '@playwright/test';

/** Waits until the reviewed page shows its current settings. */
export function waitForScannedPage(page: Page) {
  return expect(page.getByTestId('scan-page')).toHaveAttribute('aria-busy', 'false', {
    timeout: 60_000,
  });
}
