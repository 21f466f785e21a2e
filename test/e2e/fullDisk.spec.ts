import type { Page } from '@playwright/test';
import { createPdf } from '../fixtures/pdf';
import { expect, expectAccessible, getButton, pressButtons, test } from '../support/app';
import { dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import {
  createNotebook,
  importPdf,
  openLibraryItem,
  openNewNotebook,
  pickFiles,
  selectLibraryItems,
} from '../support/library';
import { searchText } from '../support/reader';
import { reloadAfterSaving } from '../support/saving';

const RESERVE_SIZE_BYTES = 16 << 20;

async function waitForReserve(page: Page) {
  await expect
    .poll(() => page.evaluate(async () => (await navigator.storage.estimate()).usage))
    .toBeGreaterThan(RESERVE_SIZE_BYTES);
}

/**
 * Sets the storage quota to the current usage. With `isOverQuota` the quota is 1 byte, so deleting
 * a file frees no space. Resolves to a function that resets the quota.
 */
async function fillDisk(page: Page, { isOverQuota = false } = {}) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  const quotaSize = isOverQuota ? 1 : usage;
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

function getStorageBanner(page: Page) {
  return page.getByRole('alert').filter({ hasText: /storage space.*writing/ });
}

/** The database's open files have preallocated space, so several strokes may be saved first. */
async function drawUntilDiskIsFull(page: Page) {
  const savedStatus = page.locator('[data-testid="save-status"][aria-busy="false"]');
  let strokeCount = 0;
  while (!(await getStorageBanner(page).isVisible())) {
    await dragOnPage(page, '0.2,0.5 0.6,0.6');
    await expectStrokeCount(page, ++strokeCount);
    await expect(savedStatus.or(getStorageBanner(page)).first()).toBeAttached();
  }
  return strokeCount;
}

test('a full disk stores pending ink, rejects new ink, and allows searching and deletion', async ({
  page,
}) => {
  await page.goto('/');
  await importPdf(page, 'Paper.pdf', await createPdf({ pages: 2 }));
  await createNotebook(page);
  await waitForReserve(page);
  await fillDisk(page);
  const strokeCount = await drawUntilDiskIsFull(page);
  await expect(getStorageBanner(page)).toContainText('Your notes are saved');
  await dragOnPage(page, '0.2,0.7 0.6,0.7');
  await reloadAfterSaving(page);
  await expectStrokeCount(page, strokeCount);

  // Consumes the space that the save released.
  await fillDisk(page);
  await page.goto('/');
  await openLibraryItem(page, 'Paper.pdf');
  await waitForPage(page);
  await searchText(page, 'Page', '2 results');
  await page.goto('/');
  await expect(getStorageBanner(page)).toBeVisible();
  await selectLibraryItems(page, ['Paper.pdf']);
  await getButton(page, 'Delete').click();
  await page.getByTestId('dialog-confirm').click();
  await pressButtons(page, 'More', 'Trash', 'Delete forever: Paper.pdf');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByText('The trash is empty')).toBeVisible();
});

test('ink and pages that the reserve cannot store are saved after the quota is reset', async ({
  page,
}) => {
  const pdf = { name: 'Paper.pdf', bytes: await createPdf({ pages: 1 }) };
  await openNewNotebook(page);
  await waitForReserve(page);
  const resetQuota = await fillDisk(page, { isOverQuota: true });
  const strokeCount = await drawUntilDiskIsFull(page);
  await expect(getStorageBanner(page)).toContainText('Not saved yet');
  await getButton(page, 'Add page').click();
  await expectStrokeCount(page, 0, 1);
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await pickFiles(page, [pdf]);
  await expect(page.getByText(/Couldn’t import “Paper.pdf”.*storage space/)).toBeVisible();
  await expect(getStorageBanner(page)).toBeVisible();

  await resetQuota();
  await expect(getStorageBanner(page)).toBeHidden();
  await reloadAfterSaving(page);
  await importPdf(page, pdf.name, pdf.bytes);
  await openLibraryItem(page, 'Notebook');
  await expectStrokeCount(page, strokeCount);
  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
});
