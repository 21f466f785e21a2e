import type { Locator, Page } from '@playwright/test';
import { createPaperPdf, PAPER_COLUMNS } from '../fixtures/paperPdf';
import { expect, getButton, pressButtons, setDeviceSize, test } from '../support/app';
import {
  connectPointers,
  dragOnPage,
  expectStrokeCount,
  mapFractions,
  waitForPage,
} from '../support/canvas';
import { pressAction } from '../support/editor';
import { openLibraryItem } from '../support/library';
import { openPdf, searchText } from '../support/reader';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';
const LONG_PRESS_MS = 700;

/** Returns the window position of the left edge of a column of the first page. */
async function getColumnLeft(page: Page, columnIndex: number) {
  const { x, width } = await waitForPage(page);
  return Math.round(x + (width * PAPER_COLUMNS.leftPt[columnIndex]) / 612);
}

async function pressUntilVisible(page: Page, point: { x: number; y: number }, result: Locator) {
  const { touch } = await connectPointers(page);
  await touch.down(point);
  await expect(result).toBeVisible();
  await touch.up();
}

test('previews a citation, fits and steps through columns, and searches across pages', async ({
  page,
}) => {
  await openPdf(page, 'Paper.pdf', await createPaperPdf());
  const [citation, leftColumn] = await mapFractions(page, [
    [114 / 612, 171 / 792],
    [0.25, 0.5],
  ]);
  const preview = page.getByTestId('link-preview');
  await pressUntilVisible(page, citation, preview);
  await expect(preview).toContainText('[2] B. Okafor. Columns on small screens');
  await getButton(page, 'Close preview').click();

  const { touch } = await connectPointers(page);
  // Sent together, so that a slow machine does not separate the two taps.
  await Promise.all([touch.down(leftColumn), touch.up(), touch.down(leftColumn), touch.up()]);
  await expect.poll(() => getColumnLeft(page, 0)).toBe(8);
  const edge = { x: 350, y: 300 };
  await Promise.all([touch.down(edge), touch.up(), touch.down(edge), touch.up()]);
  await expect.poll(() => getColumnLeft(page, 1)).toBe(8);

  await searchText(page, 'here and finishes', '1 result');
});

test('reveals tape and highlights in the text view, and crops and pairs pages without hiding ink', async ({
  page,
}) => {
  await setDeviceSize(page, { width: 1024, height: 768 });
  await openPdf(page, 'Paper.pdf', await createPaperPdf());
  await pressButtons(page, 'Insert', 'Tape');
  await dragOnPage(page, '0.08,0.2 0.3,0.225');
  await pressButtons(page, 'Done');
  await pressAction(page, 'Text view');
  const textView = page.getByTestId('text-view');
  const tapedWord = textView.getByText('Earlier', { exact: true });
  await expect(tapedWord).toHaveCSS('color', TRANSPARENT);
  await tapedWord.click();
  await expect(tapedWord).not.toHaveCSS('color', TRANSPARENT);
  await tapedWord.click({ delay: LONG_PRESS_MS });
  await expect(getButton(page, 'Highlight')).toBeVisible();
  await textView.getByText('survey', { exact: true }).first().click();
  await getButton(page, 'Highlight').click();
  await getButton(page, 'Back').click();
  await openLibraryItem(page, 'Paper.pdf');
  await expect(tapedWord).toHaveCSS('color', TRANSPARENT);
  await getButton(page, 'Page view').click();

  await pressAction(page, 'Two pages');
  await expect(page.getByTestId('page-1')).toBeVisible();
  await pressButtons(page, 'Insert', 'Tape');
  await dragOnPage(page, '0.5,0.28 0.95,0.36', 1);
  await pressButtons(page, 'Done');
  const preview = page.getByTestId('link-preview');
  await pressUntilVisible(page, (await mapFractions(page, [[0.35, 171 / 792]]))[0], preview);
  await expect(preview.getByText('previews')).toHaveCSS('color', TRANSPARENT);
  await pressButtons(page, 'Close preview', 'Pen');
  await dragOnPage(page, '0.01,0.5 0.02,0.55', 1);
  await expectStrokeCount(page, 1, 1);
  await pressAction(page, 'Crop margins');
  // Both pages are cropped alike, except that the second keeps its left margin for the stroke.
  const getHeightRatio = async () =>
    (await waitForPage(page, 0)).height / (await waitForPage(page, 1)).height;
  await expect.poll(getHeightRatio).toBeGreaterThan(1.07);

  await pressAction(page, 'Notes');
  await expect(page.getByText('Earlier work [2] and a survey')).toBeVisible();
});
