import type { Page } from '@playwright/test';
import { expect, getButton } from './app';

interface InputFile {
  name: string;
  bytes: Uint8Array;
}

/** The entry of the current folder whose name is exactly `name`. */
export function getLibraryItem(page: Page, name: string) {
  return page.getByTestId('library-item').filter({ has: page.getByText(name, { exact: true }) });
}

/** Presses Import and picks `files`, without waiting for the result. */
export async function pickFiles(page: Page, files: InputFile[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Import').click(),
  ]);
  await fileChooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Imports into the current folder and stays in the library. */
export async function importPdf(page: Page, name: string, bytes: Uint8Array) {
  await pickFiles(page, [{ name, bytes }]);
  await expect(getLibraryItem(page, name)).toBeVisible();
}

/** Opens a folder or a document, without waiting for a page to be drawn. */
export async function openLibraryItem(page: Page, name: string) {
  // After Back, the URL changes later than the screen does.
  await expect(page).toHaveURL(
    ({ pathname }) => pathname === '/' || pathname.startsWith('/folder/'),
  );
  const previousUrl = page.url();
  await getLibraryItem(page, name).click();
  await expect(page).not.toHaveURL(previousUrl);
}

/** Creates "Notebook" (then "Notebook (2)") in the current folder, which opens it. */
export async function createNotebook(page: Page) {
  await getButton(page, 'New notebook').click();
  await expect(page).toHaveURL(/\/notebook\//);
}

export async function submitDialogText(page: Page, text: string) {
  await page.getByTestId('dialog-input').fill(text);
  await page.getByTestId('dialog-confirm').click();
}

export async function createFolder(page: Page, name: string) {
  await getButton(page, 'New folder').click();
  await submitDialogText(page, name);
  await expect(getLibraryItem(page, name)).toBeVisible();
}

/** Enters select mode and selects `names` in order. */
export async function selectLibraryItems(page: Page, names: string[]) {
  await getButton(page, 'Select').click();
  for (const name of names) await getLibraryItem(page, name).click();
}
