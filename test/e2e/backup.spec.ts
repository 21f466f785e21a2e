import type { Page } from '@playwright/test';
import { createPdf } from '../fixtures/pdf';
import {
  captureDownload,
  expect,
  expectAccessible,
  getButton,
  openBlankPage,
  simulateAppSwitch,
  test,
} from '../support/app';
import { dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import { pressAction } from '../support/editor';
import {
  chooseFiles,
  createNotebook,
  getLibraryItem,
  importPdf,
  openLibraryItem,
  submitDialogText,
} from '../support/library';
import { waitUntilSaved } from '../support/saving';

/** SQLite's pool files in the origin private file system start with a header of this size. */
const POOL_HEADER_SIZE_BYTES = 4096;

async function createNotebookWithStroke(page: Page) {
  await createNotebook(page);
  await dragOnPage(page, '0.2,0.2 0.6,0.3');
  await expectStrokeCount(page, 1);
  await getButton(page, 'Back').click();
  await waitUntilSaved(page);
}

function listPoolFiles(page: Page) {
  return page.evaluateHandle(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    return Array.fromAsync(pool.keys(), (name) => pool.getFileHandle(name));
  });
}

/** `createWritable` rejects until the SQLite worker of an unloaded app has terminated. */
async function waitForDatabaseUnlock(page: Page) {
  const poolFiles = await listPoolFiles(page);
  await expect(() =>
    poolFiles.evaluate(async (files) => {
      for (const file of files) await (await file.createWritable()).abort();
    }),
  ).toPass();
}

async function corruptDatabase(page: Page) {
  await waitForDatabaseUnlock(page);
  const poolFiles = await listPoolFiles(page);
  await poolFiles.evaluate(async (files, position) => {
    for (const file of files) {
      const stream = await file.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position, data: 'x'.repeat(4096) });
      await stream.close();
    }
  }, POOL_HEADER_SIZE_BYTES);
}

async function eraseLibrary(page: Page) {
  await openBlankPage(page);
  // The files stay locked until the app's worker has terminated.
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
    }),
  ).toPass();
}

function restoreBackup(page: Page, bytes: Uint8Array) {
  const files = [{ name: 'Backup.zip', bytes }];
  return chooseFiles(page, () => getButton(page, 'Restore from backup').click(), files);
}

async function openSettings(page: Page) {
  await page.goto('/');
  await pressAction(page, 'Settings');
}

test('restores a backup into an empty app, after rejecting a truncated copy', async ({ page }) => {
  await page.goto('/');
  await createNotebookWithStroke(page);
  await importPdf(page, 'Paper.pdf', await createPdf({ pages: 2 }));
  await openSettings(page);
  const backup = await captureDownload(page, () => getButton(page, 'Back up library').click());
  expect(backup.name).toMatch(/^Notes backup \d{4}-\d\d-\d\d\.zip$/);

  await eraseLibrary(page);
  await openSettings(page);
  await restoreBackup(page, backup.bytes.subarray(0, -100));
  await expect(page.getByText('Couldn’t restore')).toBeVisible();
  await restoreBackup(page, backup.bytes);
  await expect(page.getByText('Restored 2 documents.')).toBeVisible();
  await getButton(page, 'Check library').click();
  await expect(page.getByText('No problems found.')).toBeVisible();

  await getButton(page, 'Back').click();
  await openLibraryItem(page, 'Notebook');
  await expectStrokeCount(page, 1);
  await getButton(page, 'Back').click();
  await openLibraryItem(page, 'Paper.pdf');
  await waitForPage(page, 0);
});

test('encrypts the notes of a protected PDF, and restores them only with the password', async ({
  page,
}) => {
  await page.goto('/');
  await importPdf(page, 'Locked.pdf', await createPdf({ pages: 1, password: 'pdf' }));
  await openLibraryItem(page, 'Locked.pdf');
  await submitDialogText(page, 'pdf');
  await waitForPage(page);
  await pressAction(page, 'Pen');
  await dragOnPage(page, '0.2,0.2 0.6,0.3');
  await expectStrokeCount(page, 1);
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await page.getByText('Dark', { exact: true }).click();
  await getButton(page, 'Back up library').click();
  await submitDialogText(page, 'sésame');
  await expect(page.getByText('Repeat the password')).toBeVisible();
  const backup = await captureDownload(page, () => submitDialogText(page, 'sésame'));

  await eraseLibrary(page);
  await openSettings(page);
  await restoreBackup(page, backup.bytes);
  await submitDialogText(page, 'wrong');
  await expect(page.getByText('Incorrect password')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(page.getByText(/Restored 1 document.*of Locked\.pdf are encrypted/)).toBeVisible();
  await getButton(page, 'OK').click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await restoreBackup(page, backup.bytes);
  await submitDialogText(page, 'sésame'.normalize('NFD'));
  await expect(page.getByText('Put back what was missing from 1 document.')).toBeVisible();
  await getButton(page, 'Back').click();
  await openLibraryItem(page, 'Locked.pdf');
  await submitDialogText(page, 'pdf');
  await expectStrokeCount(page, 1);
});

test('recovers a damaged database from the snapshot, with a newer PDF in Recovered', async ({
  page,
}) => {
  await page.goto('/');
  await createNotebookWithStroke(page);
  await simulateAppSwitch(page);
  await expect
    .poll(() =>
      page.evaluate(async () => {
        let directory = await navigator.storage.getDirectory();
        for (const name of ['library', 'snapshot']) {
          directory = await directory.getDirectoryHandle(name, { create: true });
        }
        const handle = await directory.getFileHandle('manifest-a.json').catch(() => null);
        return (await handle?.getFile())?.size ?? 0;
      }),
    )
    .toBeGreaterThan(0);
  await importPdf(page, 'Later.pdf', await createPdf({ pages: 2 }));

  await openBlankPage(page);
  await corruptDatabase(page);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Your library needs repair' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Recover library').click();
  await getButton(page, 'Open library').click();

  await openLibraryItem(page, 'Notebook');
  await expectStrokeCount(page, 1);
  await getButton(page, 'Back').click();
  await openLibraryItem(page, 'Recovered');
  await openLibraryItem(page, 'Document 1.pdf');
  await expect(page.getByTestId('page-0')).toHaveAccessibleName(/^Page 1 of 2/);
});

test('blocks a second tab until the first is closed', async ({ page, context }) => {
  await page.goto('/');
  await createNotebook(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await page.close();
  await waitForDatabaseUnlock(secondTab);
  await getButton(secondTab, 'Try again').click();
  await expect(getLibraryItem(secondTab, 'Notebook')).toBeVisible();
});
