import type { Page } from '@playwright/test';
import { createPdf } from '../fixtures/pdf';
import { expect, getButton, TABLET, test } from '../support/app';
import { clickOnPage, dragOnPage, pressAlongPage, waitForPage } from '../support/canvas';
import { pressAction, shareDocument } from '../support/editor';
import {
  getLibraryItem,
  importPdf,
  openLibraryItem,
  selectLibraryItems,
  submitDialogText,
} from '../support/library';
import { readPdfPages } from '../support/pdfReader';
import { openFixturePdf } from '../support/reader';
import { switchToDocument } from '../support/workspace';

const LINES = ['Every cell has a thin outer mem-', 'brane of lipids'];
const SENTENCE = 'Every cell has a thin outer membrane of lipids';
/** From before the first line to after the second. */
const SELECTION_PATH = '0.115,0.12 0.2,0.15 0.295,0.15';

function getToast(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

test('an excerpt goes to the chosen notebook, is exported and opens its source', async ({
  page,
}) => {
  await openFixturePdf(page, { pages: [{ lines: LINES }] });
  await dragOnPage(page, SELECTION_PATH);
  await getButton(page, 'Send to notebook').click();
  await getButton(page, 'New notebook').click();
  await expect(getToast(page, 'Sent to “Notes on Report”')).toBeVisible();
  await dragOnPage(page, SELECTION_PATH);
  await getButton(page, 'Highlight').click();
  await expect(page.getByRole('toolbar', { name: 'Highlight options' })).toBeVisible();
  await clickOnPage(page, [0.2, 0.12]);
  await getButton(page, 'Send to notebook').click();
  await getButton(page, 'Change').click();
  await getButton(page, 'New notebook').click();
  await expect(getToast(page, 'Sent to “Notes on Report (2)”')).toBeVisible();

  await switchToDocument(page, 'Notes on Report');
  const [{ text }] = await readPdfPages(await shareDocument(page));
  expect(text.replace(/\s/g, '')).toBe(`${SENTENCE}Report, page 1`.replace(/\s/g, ''));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await clickOnPage(page, [0.2, 0.06]);
  await expect(page.getByRole('heading', { name: 'Report.pdf' })).toBeVisible();

  await getButton(page, 'Back').click();
  await selectLibraryItems(page, ['Report.pdf']);
  await getButton(page, 'Delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(getLibraryItem(page, 'Report.pdf')).toHaveCount(0);
  await openLibraryItem(page, 'Notes on Report (2)');
  await clickOnPage(page, [0.2, 0.06]);
  await expect(getToast(page, '“Report.pdf” is in the trash.')).toBeVisible();
});

test.describe('in a split view', () => {
  test.use({ viewport: TABLET, permissions: ['clipboard-read', 'clipboard-write'] });

  test('a protected PDF asks before an area is dropped, and its copied text pastes', async ({
    page,
  }) => {
    await page.goto('/');
    await importPdf(
      page,
      'Locked.pdf',
      await createPdf({ pages: [{ lines: LINES }], password: 'key' }),
    );
    await openLibraryItem(page, 'Locked.pdf');
    await submitDialogText(page, 'key');
    await waitForPage(page);
    await pressAction(page, 'Split view');
    await getButton(page, 'New notebook').click();
    const notebookPage = page.getByTestId('pane-1').getByTestId('page-0');
    await expect(notebookPage).toHaveAttribute('aria-busy', 'false');
    const { x, y } = (await notebookPage.boundingBox())!;

    await dragOnPage(page, SELECTION_PATH);
    await getButton(page, 'Copy').click();
    await getButton(page, 'Lasso').click();
    await dragOnPage(page, '0.1,0.135 0.6,0.135 0.6,0.3 0.1,0.3');
    await expect(getButton(page, 'Send to notebook')).toBeVisible();
    await pressAlongPage(page, '0.3,0.2 0.5,0.2');
    await page.mouse.move(x + 200, y + 100);
    await page.mouse.up();
    await expect(page.getByText('Send from a protected PDF?')).toBeVisible();
    await page.getByTestId('dialog-confirm').click();

    await page.getByTestId('pane-1').getByText('Notes on Locked').dispatchEvent('pointerdown');
    await expect(getButton(page, 'Undo')).toBeEnabled();
    await page.keyboard.press('Control+v');
    await pressAction(page, 'Notes');
    await expect(page.getByTestId(/^note-item/)).toHaveText([
      /Excerpt.*“brane of lipids”Locked, page 1/,
      new RegExp(`Text${SENTENCE}`),
    ]);
  });
});
