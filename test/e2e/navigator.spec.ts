import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  getButton,
  pressButtons,
  TALL_PHONE,
  test,
} from '../support/app';
import { getColorDistance, getPixel, type Rgb } from '../support/bitmap';
import {
  capturePage,
  clickOnPage,
  dragOnPage,
  expectStrokeCount,
  waitForPage,
} from '../support/canvas';
import { pressAction, shareDocument } from '../support/editor';
import { getLibraryItem, openNewNotebook, submitDialogText } from '../support/library';
import { readPdfStructure } from '../support/pdfStructure';
import { openFixturePdf, searchText } from '../support/reader';

const TAPE_BLUE: Rgb = [0x38, 0xb6, 0xff];
const TAPE_PINK: Rgb = [0xff, 0x5f, 0xa2];

test.use({ viewport: TALL_PHONE });

/** Tape has stripes, so this samples a short run of pixels. */
async function hasColorAt(page: Page, [x, y]: [number, number], color: Rgb) {
  const bitmap = await capturePage(page);
  return Array.from({ length: 12 }, (_, offset) =>
    getPixel(bitmap, { x: x * bitmap.width + offset, y: y * bitmap.height }),
  ).some((pixel) => getColorDistance(pixel, color) < 8);
}

test('edits a PDF’s outline, shares it, and marks the PDF as a favourite', async ({ page }) => {
  const outline = ['Cells', 'Genes', 'Index'].map((title, pageIndex) => ({ title, pageIndex }));
  await openFixturePdf(page, { pages: 3, outline });
  await pressAction(page, 'Outline');
  const entries = page.getByTestId('outline-item');
  await getButton(page, 'Add entry').click();
  await submitDialogText(page, 'Exam topics');
  await getButton(page, 'Edit').click();
  await entries.filter({ hasText: 'Genes' }).click();
  await pressButtons(page, 'Up', 'Nest', 'Rename');
  await submitDialogText(page, 'DNA');
  await entries.filter({ hasText: 'Index' }).click();
  await getButton(page, 'Delete').click();
  await expect(entries).toHaveText([/^Cells/, /^DNA/, /^Exam topics/]);
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();
  expect((await readPdfStructure(await shareDocument(page))).outline).toEqual([
    { title: 'Cells', depth: 0, pageIndex: 0 },
    { title: 'DNA', depth: 1, pageIndex: 1 },
    { title: 'Exam topics', depth: 0, pageIndex: 0 },
  ]);

  await getButton(page, 'Pen').click();
  await dragOnPage(page, '0.2,0.3 0.6,0.3');
  await expectStrokeCount(page, 1);
  await pressButtons(page, 'Back', 'Details of Report.pdf', 'Favourite');
  await expect(page.getByTestId('favourite-item')).toContainText('Report.pdf');
  await expect(getLibraryItem(page, 'Report.pdf')).toHaveAccessibleName(/, has notes, favourite$/);
});

test('searches a notebook, and returns from the hit', async ({ page }) => {
  await openNewNotebook(page);
  await pressButtons(page, 'Insert', 'Text box');
  await clickOnPage(page, [0.2, 0.1]);
  await page.getByTestId('text-box-input').fill('Krebs cycle');
  await getButton(page, 'Done').click();
  for (const pageIndex of [1, 2]) {
    await pressAction(page, 'Add page');
    await waitForPage(page, pageIndex);
  }
  await searchText(page, 'krebs', '1 result');
  await page.getByTestId('search-hit-0').click();
  await waitForPage(page, 0);
  await getButton(page, 'Return to page 3').click();
  await waitForPage(page, 2);
});

test('reveals tape with any tool, and moves, recolours and deletes it', async ({ page }) => {
  const expectColor = (position: [number, number], color: Rgb, isExpected = true) =>
    expect.poll(() => hasColorAt(page, position, color)).toBe(isExpected);
  await openNewNotebook(page);
  await dragOnPage(page, '0.3,0.3 0.6,0.3');
  await expectStrokeCount(page, 1);
  await pressButtons(page, 'Insert', 'Tape');
  await dragOnPage(page, '0.2,0.3 0.7,0.3');
  await expectColor([0.4, 0.3], TAPE_BLUE);
  await getButton(page, 'Done').click();

  await clickOnPage(page, [0.4, 0.3]);
  await expectColor([0.4, 0.3], TAPE_BLUE, false);
  await getButton(page, 'Eraser').click();
  await clickOnPage(page, [0.5, 0.3]);
  await expectColor([0.4, 0.3], TAPE_BLUE);
  await expectStrokeCount(page, 1);

  await pressButtons(page, 'Insert', 'Tape');
  await dragOnPage(page, '0.4,0.3 0.4,0.4 0.4,0.5');
  await getButton(page, 'Change colour').click();
  await page.getByRole('dialog').getByLabel('Pink', { exact: true }).click();
  await page.keyboard.press('Escape');
  await expectColor([0.4, 0.5], TAPE_PINK);
  await getButton(page, 'Delete').click();
  await expectColor([0.4, 0.5], TAPE_PINK, false);
  await getButton(page, 'Undo').click();
  await expectColor([0.4, 0.5], TAPE_PINK);
});
