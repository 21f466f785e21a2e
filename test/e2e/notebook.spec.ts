import { expect, expectAccessible, getButton, TALL_PHONE, test } from '../support/app';
import { reloadAfterSaving } from '../support/saving';
import { capturePage, dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import { expectExportToMatchScreen, pressAction, shareDocument } from '../support/editor';
import {
  getLibraryItem,
  openLibraryItem,
  openNewNotebook,
  submitDialogText,
} from '../support/library';
import { getPixel } from '../support/bitmap';
import { readPdfPages } from '../support/pdfReader';

test.use({ viewport: TALL_PHONE });

test.beforeEach(({ page }) => openNewNotebook(page));

test('undo restores an erased stroke, and ink persists across a reload', async ({ page }) => {
  for (const y of [0.2, 0.4, 0.6]) await dragOnPage(page, `0.2,${y} 0.8,${y}`);
  await expectStrokeCount(page, 3);
  await getButton(page, 'Eraser').click();
  await dragOnPage(page, '0.5,0.33 0.5,0.55');
  await expectStrokeCount(page, 2);
  await getButton(page, 'Undo').click();
  await expectStrokeCount(page, 3);
  await page.keyboard.press('Control+Shift+z');
  await expectStrokeCount(page, 2);
  await page.keyboard.press('Control+z');
  await expectStrokeCount(page, 3);
  await expectAccessible(page);
  await reloadAfterSaving(page);
  await expectStrokeCount(page, 3);
});

test('a two-page notebook exports to a two-page PDF in the same folder', async ({ page }) => {
  await dragOnPage(page, '0.2,0.2 0.8,0.4');
  await expectStrokeCount(page, 1);
  await pressAction(page, 'Add page');
  await pressAction(page, 'Export to PDF');
  const toast = page.getByRole('status').filter({ hasText: 'Saved “Notebook.pdf”' });
  await toast.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Page 1 of 2, 0 strokes' })).toBeVisible();
  await page.goto('/');
  await expect(getLibraryItem(page, 'Notebook.pdf')).toContainText(/\d\s?(kB|KB|bytes)/);
});

test('each tool persists its colour, and the export matches the screen', async ({ page }) => {
  await getButton(page, 'Colour and width').click();
  await page.getByRole('radio', { name: 'Blue' }).click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Highlighter pen').click();
  await dragOnPage(page, '0.1,0.3 0.8,0.3 0.3,0.1 0.3,0.5');
  await expectStrokeCount(page, 1);
  await expectExportToMatchScreen(page);
  await reloadAfterSaving(page);
  await dragOnPage(page, '0.5,0.2 0.5,0.8 0.502,0.2 0.498,0.8');
  await expectStrokeCount(page, 2);
  const bitmap = await capturePage(page);
  const inkColor = getPixel(bitmap, { x: bitmap.width / 2, y: bitmap.height * 0.6 });
  expect(inkColor[2] - inkColor[0]).toBeGreaterThan(80);
  await expectExportToMatchScreen(page);
});

test('page edits are undoable, and the notebook reopens under its new name at its saved position', async ({
  page,
}) => {
  await dragOnPage(page, '0.2,0.2 0.8,0.4');
  await expectStrokeCount(page, 1);
  await pressAction(page, 'Duplicate page 1');
  await expect(page.getByTestId('page-1')).toHaveAccessibleName('Page 2 of 2, 1 stroke');
  await waitForPage(page, 1);
  await pressAction(page, 'Delete page 2');
  await expect(page.getByTestId('page-1')).toBeHidden();
  await page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  await expectStrokeCount(page, 1, 1);

  await pressAction(page, 'Add page');
  await waitForPage(page, 2);
  await pressAction(page, 'Paper for page 3');
  for (const name of ['Grid', 'Letter', 'Landscape'])
    await page.getByRole('radio', { name }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Rename Notebook, 3 of 3').click();
  await submitDialogText(page, 'Biology');
  await getButton(page, 'Back').click();
  await openLibraryItem(page, 'Biology');
  const { width, height } = await waitForPage(page, 2);
  expect(width / height).toBeCloseTo(792 / 612, 2);
  await expect(page.getByTestId('page-0')).toBeHidden();
});

test('the next page is offered near the end and by a pull, and counts once written on', async ({
  page,
}) => {
  const nextPage = page.getByTestId('page-1');
  await dragOnPage(page, '0.2,0.9 0.8,0.9');
  await expect(nextPage).toHaveAccessibleName('New page, 0 strokes');
  await expect(page.getByTestId('page-0')).toHaveAccessibleName('Page 1 of 1, 1 stroke');
  await page.mouse.wheel(0, 2000);
  await expect.poll(async () => (await waitForPage(page, 1)).y).toBeLessThan(300);
  await dragOnPage(page, '0.2,0.2 0.8,0.2', 1);
  await expect(nextPage).toHaveAccessibleName('Page 2 of 2, 1 stroke');
  await page.mouse.wheel(0, 200);
  await expect(page.getByTestId('page-2')).toHaveAccessibleName('New page, 0 strokes');
  await getButton(page, 'Undo').click();
  await expect(nextPage).toHaveAccessibleName('New page, 0 strokes');
  expect(await readPdfPages(await shareDocument(page))).toHaveLength(1);
});
