import type { Page } from '@playwright/test';
import { captureDownload, getButton } from './app';

export const getThumbnail = (page: Page, index: number) =>
  page.getByTestId(`page-thumbnail-${index}`);

/** Presses an action of the open reader or notebook, which may be under "More". */
export async function pressDocumentAction(page: Page, name: string) {
  await page
    .getByTestId(/^page-\d+$/)
    .first()
    .waitFor();
  if (!(await getButton(page, name).isVisible())) await getButton(page, 'More').click();
  await getButton(page, name).click();
}

/** Returns the bytes that the app shares for the open document. */
export async function downloadOpenPdf(page: Page) {
  await pressDocumentAction(page, 'Share');
  return (await captureDownload(page, () => getButton(page, 'Open in another app').click())).bytes;
}
