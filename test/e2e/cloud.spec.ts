import type { Page } from '@playwright/test';
import { getAddressFileName } from '../../dev/cloud/fakeCloudAddress';
import { createPdf } from '../fixtures/pdf';
import { createRawPdf } from '../fixtures/rawPdf';
import { expect, expectAccessible, getButton, TABLET, test } from '../support/app';
import { dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import { signIn, testWithOwnCloud } from '../support/cloudFixture';
import {
  createFolder,
  getLibraryItem,
  importPdf,
  openLibraryItem,
  openNewNotebook,
} from '../support/library';
import { readPdfPages } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { searchText } from '../support/reader';
import { reloadAfterSaving } from '../support/saving';

const OFFLINE_MESSAGE = 'Offline – cloud drives unavailable';

/** Uses the fake cloud that the app's server started. */
const testWithSharedCloud = test.extend({
  allowedOrigins: async ({ request, baseURL }, provideOrigins) => {
    const response = await request.get(`/${getAddressFileName(new URL(baseURL!).port)}`);
    await provideOrigins([(await response.json()).origin]);
  },
});

function getCloudItem(page: Page, name: string) {
  return page.getByTestId('cloud-item').filter({ has: page.getByText(name, { exact: true }) });
}

async function connectAndBrowse(page: Page, driveName: string) {
  await signIn(page, `Connect ${driveName}`);
  await getButton(page, `Browse ${driveName}`).click();
}

async function downloadSample(page: Page) {
  await getCloudItem(page, 'Sample.pdf').click();
  await getButton(page, 'Download').click();
}

async function chooseUpload(page: Page, name: string) {
  await getButton(page, 'Upload here').click();
  await page.getByTestId('upload-item').filter({ hasText: name }).click();
}

test('offline, Cloud shows its offline message and a PDF opens for the first time', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await importPdf(page, 'Local.pdf', await createPdf({ pages: 1 }));
  // The import opened the file in the engine. The reload resets the engine.
  await page.reload({ waitUntil: 'networkidle' });
  await expect(getLibraryItem(page, 'Local.pdf')).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Cloud').click();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Connect Dropbox')).toBeDisabled();
  await getButton(page, 'Back').click();
  await openLibraryItem(page, 'Local.pdf');
  await waitForPage(page);
  await searchText(page, 'Page 1', '1 result');
  await expect(page.getByTestId('search-hit-0')).toBeVisible();
});

testWithSharedCloud.describe('on a tablet', () => {
  testWithSharedCloud.use({ viewport: TABLET });

  testWithSharedCloud(
    'each drive downloads into the current folder, and stays connected after a reload',
    async ({ page }) => {
      await page.goto('/');
      await createFolder(page, 'Papers');
      await openLibraryItem(page, 'Papers');
      await getButton(page, 'Cloud').click();
      await signIn(page, 'Connect Box', 'Deny');
      for (const driveName of ['Dropbox', 'Google Drive', 'OneDrive', 'Box']) {
        await connectAndBrowse(page, driveName);
        await downloadSample(page);
        // Every drive has the same bytes, so each download after the first is a duplicate.
        if (driveName !== 'Dropbox') await getButton(page, 'Keep both').click();
        await expect(page.getByText(`Downloaded from ${driveName}`)).toBeVisible();
      }
      await expectAccessible(page);
      await getButton(page, 'Back').click();
      await expect(getLibraryItem(page, 'Sample (4).pdf')).toBeVisible();

      await page.goto('/cloud');
      await getButton(page, 'Browse Box').click();
      await getCloudItem(page, 'Courses').click();
      await getCloudItem(page, 'Chemistry').click();
      await expect(page.getByText('No PDFs here')).toBeVisible();
      await getButton(page, 'Box').click();
      await expect(page.getByTestId('cloud-item')).toContainText(['Courses', 'Sample.pdf']);
      await getButton(page, 'Disconnect Box').click();
      await page.getByTestId('dialog-confirm').click();
      await expect(getButton(page, 'Connect Box')).toBeEnabled();
      await expect(page.getByTestId('cloud-item')).toHaveCount(0);
    },
  );
});

testWithOwnCloud(
  'uploads an annotated download, a notebook and a checked PDF as new files',
  async ({ page, cloud }) => {
    const getRemoteBytes = (name: string) =>
      new Uint8Array(
        cloud.drives.dropbox.listChildren('').find((item) => item.name === name)!.content!,
      );
    const original = getRemoteBytes('Sample.pdf');
    await openNewNotebook(page);
    await dragOnPage(page, '0.3,0.3 0.7,0.3');
    await expectStrokeCount(page, 1);
    await getButton(page, 'Back').click();
    const attachedPdf = await createRawPdf({
      editDocument: (pdf) => pdf.attach(Buffer.from('Salaries'), 'pay.csv'),
    });
    await importPdf(page, 'Pay.pdf', attachedPdf);
    await getButton(page, 'Cloud').click();
    await expect(getButton(page, 'Connect Dropbox')).toBeVisible();
    expect(cloud.faults.requestLines).toEqual([]);
    await connectAndBrowse(page, 'Dropbox');
    await downloadSample(page);

    await getButton(page, 'Open').click();
    await getButton(page, 'Pen').click();
    await dragOnPage(page, '0.3,0.5 0.7,0.5');
    await expectStrokeCount(page, 1);
    await getButton(page, 'Back').click();

    await chooseUpload(page, 'Sample.pdf');
    await expect(page.getByRole('radio', { name: 'With notes' })).toBeChecked();
    await getButton(page, 'Upload').click();
    await expect(getCloudItem(page, 'Sample (2).pdf')).toBeVisible();
    const [firstPage] = await readPdfPages(getRemoteBytes('Sample (2).pdf'));
    expect(firstPage).toMatchObject({
      text: expect.stringContaining('Sample, page 1'),
      annotations: [{ subtype: 'Ink' }],
    });
    expect(getRemoteBytes('Sample.pdf')).toEqual(original);

    await chooseUpload(page, 'Notebook');
    await getButton(page, 'Upload').click();
    await expect(getCloudItem(page, 'Notebook.pdf')).toBeVisible();
    expect(await readPdfPages(getRemoteBytes('Notebook.pdf'))).toHaveLength(1);

    await chooseUpload(page, 'Pay.pdf');
    await getButton(page, 'Remove attachments').click();
    await expect(page.getByTestId('share-finding')).toContainText('“pay.csv” will be left out');
    await getButton(page, 'Upload').click();
    await expect(getCloudItem(page, 'Pay.pdf')).toBeVisible();
    expect(await dumpPdfObjects(getRemoteBytes('Pay.pdf'))).not.toContain('Salaries');
  },
);

testWithOwnCloud(
  'transfers are cancelled and retried, and continue outside the screen',
  async ({ page, context, cloud }) => {
    const transferRow = page.getByTestId('cloud-transfer');
    await page.goto('/cloud');
    await connectAndBrowse(page, 'Google Drive');
    await context.setOffline(true);
    await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
    await context.setOffline(false);

    cloud.faults.injectFault({
      pattern: /^GET .*alt=media/,
      effect: { type: 'stall' },
      failureCount: Infinity,
    });
    await downloadSample(page);
    await expect(transferRow).toContainText(/(49|50)%/);
    await getButton(page, 'Cancel Sample.pdf').click();
    await expect(transferRow).toHaveCount(0);
    await downloadSample(page);
    await expect(transferRow).toContainText(/(49|50)%/);
    await reloadAfterSaving(page);
    await expect(transferRow).toContainText('didn’t finish');

    cloud.faults.clearFaults();
    cloud.oauth.gdrive.revokeAllGrants();
    await getButton(page, 'Retry Sample.pdf').click();
    await signIn(page, 'Reconnect Google Drive');
    // The token exchange ends after the popup closes. Until then, Retry starts another sign-in.
    await expect(getButton(page, 'Browse Google Drive')).toBeVisible();
    const libraryShown = Promise.withResolvers<void>();
    await page.route(/alt=media/, (route) => libraryShown.promise.then(() => route.continue()));
    await getButton(page, 'Retry Sample.pdf').click();
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Import')).toBeVisible();
    libraryShown.resolve();
    await expect(getLibraryItem(page, 'Sample.pdf')).toBeVisible();
  },
);
