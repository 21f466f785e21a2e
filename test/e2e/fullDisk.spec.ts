import type { Page } from '@playwright/test';
import { createPdf } from '../fixtures/pdf';
import { expect, expectAccessible, getButton, test } from '../support/app';
import { dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import { createNotebook, importPdf, openLibraryItem, pickFiles } from '../support/library';

/** Resolves to a function that frees the space again. */
async function fillDisk(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

test('a full disk is reported, and unsaved ink and pages are stored when space returns', async ({
  page,
}) => {
  const pdf = { name: 'Paper.pdf', bytes: await createPdf({ pages: 1 }) };
  const banner = page.getByRole('alert').filter({ hasText: /^Not saved yet.*storage space/ });
  await page.goto('/');
  await createNotebook(page);
  const freeDisk = await fillDisk(page);

  // The database's open files have some space reserved.
  let strokeCount = 0;
  while (!(await banner.isVisible())) {
    await dragOnPage(page, '0.2,0.2 0.6,0.3');
    await expectStrokeCount(page, ++strokeCount);
  }
  await dragOnPage(page, '0.2,0.5 0.6,0.6');
  await expectStrokeCount(page, ++strokeCount);
  await getButton(page, 'Add page').click();
  await dragOnPage(page, '0.2,0.5 0.6,0.6', 1);
  await expectStrokeCount(page, 1, 1);
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await pickFiles(page, [pdf]);
  await expect(page.getByText(/Couldn’t import “Paper.pdf”.*storage space/)).toBeVisible();
  await expect(banner).toBeVisible();
  await openLibraryItem(page, 'Notebook');
  await expectStrokeCount(page, 1, 1);

  await freeDisk();
  await expect(banner).toBeHidden();
  await page.goto('/');
  await importPdf(page, pdf.name, pdf.bytes);
  await openLibraryItem(page, 'Notebook');
  await expectStrokeCount(page, strokeCount);
  await expectStrokeCount(page, 1, 1);
});

test('the app starts on a full disk and opens a PDF', async ({ page }) => {
  await page.goto('/');
  await importPdf(page, 'Paper.pdf', await createPdf({ pages: 2 }));
  await fillDisk(page);
  await page.reload();
  await openLibraryItem(page, 'Paper.pdf');
  await waitForPage(page);
});
