import type { Page } from '@playwright/test';
import { expect, expectAccessible, getButton, pressButtons, TABLET, test } from '../support/app';
import { dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import { expectExportToMatchScreen, shareDocument, showOrganiser } from '../support/editor';
import { readPdfPages } from '../support/pdfReader';
import { openFixturePdf } from '../support/reader';

const SLIDE = { widthPt: 600, heightPt: 300 };

async function getAspectRatio(page: Page) {
  const { width, height } = await waitForPage(page);
  return height / width;
}

test.use({ viewport: TABLET });

test('inserts space on a slide, exports it, and keeps the tool', async ({ page }) => {
  await openFixturePdf(page, { pages: [{ ...SLIDE, lines: ['above', 'below'] }, SLIDE] });
  await pressButtons(page, 'Pen');
  await dragOnPage(page, '0.5,0.7 0.8,0.8');
  await pressButtons(page, 'Insert', 'Insert space');
  await dragOnPage(page, '0.5,0.32 0.5,0.82');
  await expect.poll(() => getAspectRatio(page)).toBeCloseTo(450 / 600, 2);
  await pressButtons(page, 'Insert', 'Add margin');
  await page.getByRole('radio', { name: 'Left' }).click();
  await expectAccessible(page);
  await page.getByTestId('dialog-confirm').click();
  await expect.poll(() => getAspectRatio(page)).toBeCloseTo(450 / 900, 2);
  await dragOnPage(page, '0.2,0.3 0.6,0.4');
  await expectStrokeCount(page, 2);
  await expectExportToMatchScreen(page);

  await pressButtons(page, 'Lasso');
  await pressButtons(page, 'Insert', 'Add page');
  await expect(page.getByTestId('page-1')).toHaveAccessibleName(/Page 2 of 3/);
  await showOrganiser(page);
  await page.getByTestId('page-thumbnail-2').click();
  await pressButtons(page, 'Rotate', 'Save');
  await expect(getButton(page, 'Lasso')).toHaveAttribute('aria-pressed', 'true');
  expect(await readPdfPages(await shareDocument(page))).toMatchObject([
    { text: 'above\nbelow', widthPt: 900 },
    { text: '', ...SLIDE },
    { text: 'Page 2', rotation: 90 },
  ]);

  await pressButtons(page, 'Undo', 'Undo', 'Undo', 'Undo');
  await expect.poll(() => getAspectRatio(page)).toBeCloseTo(300 / 600, 2);
  await expect(page.getByTestId('page-0')).toHaveAccessibleName('Page 1 of 2, 1 stroke');
});
