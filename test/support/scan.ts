import { expect, type Page } from '@playwright/test';
import { getButton } from './app';

export async function chooseImages(page: Page, label: string, files: Record<string, Buffer>) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, label).click(),
  ]);
  await fileChooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, mimeType: 'image/*', buffer })),
  );
}

/** Waits until the reviewed page shows its current settings. */
export function waitForScannedPage(page: Page) {
  return expect(page.getByTestId('scan-page')).toHaveAttribute('aria-busy', 'false', {
    timeout: 60_000,
  });
}
