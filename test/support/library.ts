import type { Page } from '@playwright/test';
import { expect, getButton } from './app';
import { waitForPage } from './canvas';

export interface InputFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/** The type is generic, because the app must recognise a file by its content. */
export function buildFilePayload({ name, bytes }: InputFile) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

/** The entry of the current folder whose name is exactly `name`. */
export function getLibraryItem(page: Page, name: string) {
  return page.getByTestId('library-item').filter({ has: page.getByText(name, { exact: true }) });
}

/** Runs `action`, which opens the file chooser, and chooses `files`. */
export async function chooseFiles(page: Page, action: () => Promise<unknown>, files: InputFile[]) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await fileChooser.setFiles(files.map(buildFilePayload));
}

/** Presses Import and picks `files`, without waiting for the result. */
export function pickFiles(page: Page, files: InputFile[]) {
  return chooseFiles(page, () => getButton(page, 'Import').click(), files);
}

/** A drop on the window is the browser's "Open in". */
export function dropFile(page: Page, { name, bytes }: InputFile) {
  return page.evaluate(
    ([fileName, base64]) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([Uint8Array.fromBase64(base64)], fileName));
      dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [name, Buffer.from(bytes).toString('base64')],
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

/** Starts the app, creates a notebook and waits for its page. */
export async function openNewNotebook(page: Page) {
  await page.goto('/');
  await createNotebook(page);
  await waitForPage(page);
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
