import type { Page } from '@playwright/test';
import { DIRECTORY_NAME } from '../../src/sync/drive/driveFileNames';
import { createPdf } from '../fixtures/pdf';
import {
  captureDownload,
  collectViolations,
  expect,
  expectAccessible,
  getButton,
  PHONE,
  pressButtons,
  setDeviceSize,
} from '../support/app';
import { dragOnPage, expectStrokeCount } from '../support/canvas';
import { routeToCloud, signIn, testWithOwnCloud } from '../support/cloudFixture';
import { pressAction } from '../support/editor';
import {
  chooseFiles,
  createNotebook,
  dropFile,
  getLibraryItem,
  importPdf,
  openLibraryItem,
  pickFiles,
  submitDialogText,
} from '../support/library';
import { reloadAfterSaving } from '../support/saving';

const test = testWithOwnCloud.extend<{ otherPage: Page }>({
  otherPage: async ({ browser, baseURL, cloud }, providePage) => {
    const context = await browser.newContext({ permissions: ['camera'] });
    const violations = collectViolations(context, [baseURL!, cloud.origin]);
    await routeToCloud(context, cloud);
    const page = await context.newPage();
    await setDeviceSize(page, PHONE);
    await providePage(page);
    await context.close();
    expect(violations).toEqual([]);
  },
});

function expectStatus(page: Page, text: string | RegExp) {
  return expect(page.getByTestId('sync-status')).toHaveText(text);
}

async function syncInTurn(...pages: Page[]) {
  for (const page of pages) {
    await getButton(page, 'Sync now').click();
    await expectStatus(page, 'Up to date');
  }
}

/** Starts in the notebook and ends in the library. */
async function drawStroke(page: Page, y: number, expectedCount: number) {
  await dragOnPage(page, `0.2,${y} 0.7,${y}`);
  await expectStrokeCount(page, expectedCount);
  await getButton(page, 'Back').click();
}

/** Makes the camera show `png`. */
function showToCamera(page: Page, png: Buffer) {
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(new Blob([Uint8Array.fromBase64(base64)]));
    const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
    const context = canvas.getContext('2d')!;
    context.setTransform(1.2, 0.15, -0.15, 1.2, 420, -60);
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = canvas.captureStream();
      context.drawImage(image, 0, 0);
      return stream;
    };
  }, png.toString('base64'));
}

test('two devices join by the recovery key, and keep both offline edits of a page', async ({
  page,
  otherPage,
  cloud,
}) => {
  await Promise.all([page.goto('/'), otherPage.goto('/')]);
  await createNotebook(page);
  await drawStroke(page, 0.1, 1);
  await expect(page.getByTestId('sync-status')).toHaveCount(0);
  await pressButtons(page, 'Settings', 'Sync');
  await signIn(page, 'Sync with Dropbox');
  const recoveryKey = await page.getByTestId('sync-recovery-key').innerText();
  await expectAccessible(page);
  const keyScreenshot = await page.screenshot();
  await getButton(page, 'Continue').click();
  await expectStatus(page, 'Up to date');
  await pressButtons(page, 'Back', 'Back');

  await importPdf(otherPage, 'Secret plans.pdf', await createPdf({ pages: 1 }));
  await pressButtons(otherPage, 'Settings', 'Sync');
  await signIn(otherPage, 'Sync with Dropbox');
  await submitDialogText(otherPage, recoveryKey.slice(1));
  await expect(otherPage.getByText('This one has 35.')).toBeVisible();
  await showToCamera(otherPage, keyScreenshot);
  await getButton(otherPage, 'Scan the code').click();
  await expectStatus(otherPage, 'Up to date');
  await pressButtons(otherPage, 'Back', 'Back');

  await page.context().setOffline(true);
  await expectStatus(page, /^Offline/);
  await openLibraryItem(page, 'Notebook');
  await drawStroke(page, 0.2, 2);
  await openLibraryItem(otherPage, 'Notebook');
  await drawStroke(otherPage, 0.3, 2);
  await syncInTurn(otherPage);
  await page.context().setOffline(false);
  await reloadAfterSaving(page);
  await syncInTurn(page, otherPage);
  await expect(getLibraryItem(page, 'Secret plans.pdf')).toBeVisible();
  for (const device of [page, otherPage]) {
    await openLibraryItem(device, 'Notebook');
    await expectStrokeCount(device, 3);
    await getButton(device, 'Back').click();
  }

  const drive = cloud.drives.dropbox;
  for (const { name, content } of drive.listChildren(drive.getChild('', DIRECTORY_NAME).id))
    expect(name + content!.toString('latin1')).not.toMatch(/Secret|Notebook|%PDF-/);

  await pressButtons(page, 'Settings', 'Sync', 'Turn off sync', 'Turn off', 'Erase it');
  await expect(getButton(page, 'Sync with Dropbox')).toBeVisible();
  expect(drive.listChildren('').map(({ name }) => name)).not.toContain(DIRECTORY_NAME);
  await otherPage.reload();
  await expectStatus(otherPage, /^Sync is paused/);
  await expect(otherPage.getByTestId('library-item')).toHaveCount(2);
});

test('an editable copy opens after Import’s refusal, and a later one updates it', async ({
  page,
  otherPage,
}) => {
  async function drawAndSend(y: number, expectedCount: number) {
    await dragOnPage(page, `0.2,${y} 0.7,${y}`);
    await expectStrokeCount(page, expectedCount);
    await pressAction(page, 'Share');
    return captureDownload(page, () => pressButtons(page, 'Send editable copy'));
  }

  await Promise.all([page.goto('/'), otherPage.goto('/')]);
  await createNotebook(page);
  const firstCopy = await drawAndSend(0.1, 1);
  expect(firstCopy.name).toBe('Notebook.pdfnotes');
  await pickFiles(otherPage, [firstCopy]);
  await getButton(otherPage, 'Open editable copy').click();
  await openLibraryItem(otherPage, 'Notebook');
  await drawStroke(otherPage, 0.2, 2);

  const secondCopy = await drawAndSend(0.3, 2);
  await chooseFiles(otherPage, () => pressButtons(otherPage, 'Settings', 'Restore from backup'), [
    secondCopy,
  ]);
  await expect(otherPage.getByText('Updated “Notebook”')).toBeVisible();

  await dropFile(otherPage, { name: 'attachment', bytes: firstCopy.bytes });
  await expectStrokeCount(otherPage, 3);
  await otherPage.goto('/');
  await expect(otherPage.getByTestId('library-item')).toHaveCount(1);
});
