import type { Page } from '@playwright/test';
import { expect, getButton, TALL_PHONE, test } from '../support/app';
import { findChangedBounds, type Bitmap } from '../support/bitmap';
import {
  capturePage,
  dragOnPage,
  expectStrokeCount,
  pressAlongPage,
  waitForPage,
} from '../support/canvas';
import { expectExportToMatchScreen, pressAction, showOrganiser } from '../support/editor';
import { createNotebook, openNewNotebook } from '../support/library';

test.use({ viewport: TALL_PHONE });

let emptyBitmap: Bitmap;

/** Returns the left, top, right and bottom of the ink, in tenths of the page. */
async function measureInk(page: Page, pageIndex = 0) {
  const { width, height } = emptyBitmap;
  const region = { x: 2, y: 2, width: width - 4, height: height - 4 };
  const ink = findChangedBounds(emptyBitmap, await capturePage(page, pageIndex), region)!;
  const edges = [
    ink.x / width,
    ink.y / height,
    (ink.x + ink.width) / width,
    (ink.y + ink.height) / height,
  ];
  return edges.map((fraction) => Math.round(10 * fraction));
}

test.beforeEach(async ({ page }) => {
  await openNewNotebook(page);
  emptyBitmap = await capturePage(page);
});

test('the lasso moves, resizes, recolours, duplicates and pastes into another notebook', async ({
  page,
}) => {
  await dragOnPage(page, '0.2,0.2 0.4,0.4');
  await getButton(page, 'Lasso').click();
  await dragOnPage(page, '0.1,0.1 0.5,0.1 0.5,0.5 0.1,0.5');
  for (const path of ['0.3,0.3 0.4,0.5', '0.52,0.61 0.72,0.81']) {
    await expect(getButton(page, 'Cut')).toBeVisible();
    await dragOnPage(page, path);
  }
  await getButton(page, 'Change colour').click();
  await page.getByRole('radio', { name: 'Red' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Duplicate').click();
  await expectStrokeCount(page, 2);
  await getButton(page, 'Cut').click();
  await expectStrokeCount(page, 1);
  await expect.poll(() => measureInk(page)).toEqual([3, 4, 7, 8]);
  await expectExportToMatchScreen(page);

  await getButton(page, 'Back').click();
  await createNotebook(page);
  await getButton(page, 'Insert').click();
  await getButton(page, 'Paste').click();
  await expectStrokeCount(page, 1);
  await getButton(page, 'Delete').click();
  await expectStrokeCount(page, 0);
});

test('a held stroke snaps to a line, and the partial eraser cuts it in two', async ({ page }) => {
  await pressAlongPage(page, '0.1,0.5 0.3,0.515 0.6,0.485 0.9,0.5');
  const region = { x: 0, y: 0, width: emptyBitmap.width, height: emptyBitmap.height };
  await expect
    .poll(async () => findChangedBounds(emptyBitmap, await capturePage(page), region)?.height)
    .toBeLessThan(4);
  await page.mouse.up();

  await getButton(page, 'Eraser').click();
  await getButton(page, 'Erasing options').click();
  await page.getByRole('radio', { name: 'Partial' }).click();
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await dragOnPage(page, '0.5,0.3 0.5,0.7');
  await expectStrokeCount(page, 2);
  await expect.poll(() => measureInk(page)).toEqual([1, 5, 9, 5]);
  await expectExportToMatchScreen(page);
});

test('the zoom window scales strokes down, advances along the line and wraps', async ({ page }) => {
  await pressAction(page, 'Zoom window');
  const zoomWindow = page.getByTestId('zoom-window');
  await waitForPage(page);
  const { x, y, width, height } = (await zoomWindow.boundingBox())!;
  const readPosition = async () =>
    Number(/(\d+)%/.exec((await zoomWindow.getAttribute('aria-label'))!)![1]);
  const positions = [await readPosition()];
  do {
    await page.mouse.move(x + 0.3 * width, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 0.95 * width, y + height / 2);
    await page.mouse.up();
    await expect.poll(readPosition, { intervals: [100] }).not.toBe(positions.at(-1));
    positions.push(await readPosition());
  } while (positions.at(-1)! > 0);
  expect(positions).toEqual([0, 18, 36, 54, 73, 76, 0]);
  // Escape on a covering screen must not reach the document's features.
  await showOrganiser(page);
  await page.keyboard.press('Escape');
  await getButton(page, 'Back').click();
  await getButton(page, 'Close zoom window').click();
  await expectStrokeCount(page, 6);
  await expect.poll(() => measureInk(page)).toEqual([1, 1, 10, 1]);
  await expectExportToMatchScreen(page);
});
