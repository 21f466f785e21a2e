import type { Page } from '@playwright/test';
import { createPdf } from '../fixtures/pdf';
import { expect, expectAccessible, getButton, pressButtons, test } from '../support/app';
import { connectPointers, dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import {
  createNotebook,
  getLibraryItem,
  importPdf,
  openLibraryItem,
  selectLibraryItems,
  submitDialogText,
} from '../support/library';
import { shareDocument, showOrganiser } from '../support/editor';
import { readPdfPages } from '../support/pdfReader';

const getThumbnail = (page: Page, index: number) => page.getByTestId(`page-thumbnail-${index}`);

async function getThumbnailCenter(page: Page, index: number) {
  const box = (await getThumbnail(page, index).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function openOrganiser(page: Page, pageCount: number) {
  await importPdf(page, 'Report.pdf', await createPdf({ pages: pageCount }));
  await openLibraryItem(page, 'Report.pdf');
  await waitForPage(page);
  await showOrganiser(page);
}

async function readSharedTexts(page: Page) {
  return (await readPdfPages(await shareDocument(page))).map(({ text }) => text);
}

test.beforeEach(({ page }) => page.goto('/'));

test('drags page 5 to the front, deletes page 2 and saves', async ({ page }) => {
  await openOrganiser(page, 5);
  const [start, end] = [await getThumbnailCenter(page, 4), await getThumbnailCenter(page, 0)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 6 });
  await page.mouse.up();
  await expect(getThumbnail(page, 0)).toHaveAccessibleName('Page 1, was page 5');
  await getThumbnail(page, 1).click();
  await expectAccessible(page);
  await getButton(page, 'Delete').click();
  await getButton(page, 'Save').click();

  await expect(page).toHaveURL(/\/reader\//);
  await expect(page.getByTestId(/^page-\d+$/).first()).toHaveAccessibleName(/ of 4/);
  expect(await readSharedTexts(page)).toEqual(['Page 5', 'Page 2', 'Page 3', 'Page 4']);
});

test('merges a 2-page and a 3-page PDF in the chosen order', async ({ page }) => {
  const texts = { A: ['A1', 'A2'], B: ['B1', 'B2', 'B3'] };
  for (const [name, lines] of Object.entries(texts)) {
    await importPdf(
      page,
      `${name}.pdf`,
      await createPdf({ pages: lines.map((line) => ({ lines: [line] })) }),
    );
  }
  await selectLibraryItems(page, ['B.pdf', 'A.pdf']);
  await getButton(page, 'Merge').click();
  await expect(page.getByTestId('merge-item')).toContainText(['B.pdf', 'A.pdf']);
  await getButton(page, 'Swap order').click();
  await page.getByTestId('dialog-confirm').click();

  await openLibraryItem(page, 'A + B.pdf');
  await waitForPage(page);
  expect(await readSharedTexts(page)).toEqual([...texts.A, ...texts.B]);
});

test('inserts a notebook’s page, with its ink, and a page of another PDF', async ({ page }) => {
  await createNotebook(page);
  await dragOnPage(page, '0.3,0.2 0.7,0.2');
  await expectStrokeCount(page, 1);
  await getButton(page, 'Back').click();
  await importPdf(
    page,
    'B.pdf',
    await createPdf({ pages: [{ lines: ['B1'] }, { lines: ['B2'] }] }),
  );
  await openOrganiser(page, 1);
  for (const name of ['Notebook', 'B.pdf']) {
    await pressButtons(page, 'Insert', 'From another document');
    await page
      .getByTestId('insert-item')
      .filter({ has: page.getByText(name, { exact: true }) })
      .click();
  }
  await submitDialogText(page, '2');
  await expect(getThumbnail(page, 2)).toHaveAccessibleName('Page 3, was page 2 of B.pdf');
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('page-0')).toHaveAccessibleName(/^Page 1 of 3/);
  await page.getByTestId('page-0').hover({ force: true });
  await page.mouse.wheel(0, 400);
  await expectStrokeCount(page, 1, 1);
  expect(await readSharedTexts(page)).toEqual(['Page 1', '', 'B2']);
});

test('extracts without changing the document, and prompts before discarding a draft', async ({
  page,
}) => {
  await openOrganiser(page, 4);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('At least one page must stay.')).toBeVisible();
  for (const index of [0, 3]) await getThumbnail(page, index).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Rotate').click();
  await getButton(page, 'Extract').click();
  await expect(page.getByText('Saved “Report (pages 2-3).pdf”')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Cancel').click();
  await expect(getThumbnail(page, 1)).toHaveAccessibleName('Page 2, rotated 90°');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByTestId('page-0')).toHaveAccessibleName(/Page 1 of 4/);
  await getButton(page, 'Back').click();
  await getLibraryItem(page, 'Report (pages 2-3).pdf').click();
  const { width, height } = await waitForPage(page);
  expect(width).toBeGreaterThan(height);
  expect(await readSharedTexts(page)).toEqual(['Page 2', 'Page 3']);
});

test('a long press drags with auto-scroll, and only nearby thumbnails are mounted', async ({
  page,
}) => {
  await openOrganiser(page, 600);
  const { touch } = await connectPointers(page);
  const start = await getThumbnailCenter(page, 0);
  const grid = (await page.getByTestId('page-grid').boundingBox())!;
  await touch.down(start);
  await expect(page.getByTestId('dragged-page')).toBeVisible();
  for (const fraction of [0.5, 0.99])
    await touch.move({ x: start.x, y: grid.y + fraction * grid.height });
  await expect
    .poll(() => page.getByTestId('page-grid').evaluate((node) => node.scrollTop))
    .toBeGreaterThan(1500);
  await touch.move({ x: start.x, y: grid.y + grid.height / 2 });
  await touch.up();

  await expect(page.getByRole('checkbox', { name: /^Page \d{2,}, was page 1$/ })).toBeInViewport();
  expect(await page.getByTestId(/^page-thumbnail-/).count()).toBeLessThan(30);
});

test('arranges the pages of a notebook without dragging', async ({ page }) => {
  await createNotebook(page);
  await dragOnPage(page, '0.2,0.2 0.6,0.3');
  await expectStrokeCount(page, 1);
  await showOrganiser(page);
  await getButton(page, 'Insert').click();
  await getButton(page, 'Grid page').click();
  await getThumbnail(page, 1).click();
  await getButton(page, 'Move to position').click();
  await submitDialogText(page, '3');
  await expect(page.getByText('Enter a number from 1 to 2.')).toBeVisible();
  await submitDialogText(page, '1');
  await getButton(page, 'Save').click();

  await expectStrokeCount(page, 1, 1);
  await getButton(page, 'Undo').click();
  await expectStrokeCount(page, 0, 1);
});
