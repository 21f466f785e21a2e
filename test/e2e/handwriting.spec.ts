import { writeText } from '../fixtures/handwriting';
import { expect, getButton, pressButtons, test } from '../support/app';
import { connectPointers, dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import { openNewNotebook, submitDialogText } from '../support/library';
import { recordModelRequests } from '../support/modelRequests';
import { searchText } from '../support/reader';
import { waitForTimer } from '../support/recording';

test.use({ permissions: ['clipboard-read', 'clipboard-write', 'microphone'] });

test('finds a handwritten word, plays from it, and converts it to text', async ({ page }) => {
  const assetUrls = recordModelRequests(page);
  await openNewNotebook(page);
  await pressButtons(page, 'Record');
  await expect(getButton(page, 'Stop recording')).toBeVisible();
  const box = await waitForPage(page);
  const { pen } = await connectPointers(page);
  expect(assetUrls).toEqual([]);
  for (const points of writeText('ocean', { x: box.x + 100, y: box.y + 150 }, 16))
    await pen.drawStroke(points);
  await expectStrokeCount(page, 5);
  // A recording of less than a second is discarded.
  await waitForTimer(page, 2);
  await pressButtons(page, 'Stop recording', 'Back');

  await page.getByPlaceholder(/^Search/).fill('ocean');
  await page.getByTestId('library-hit').click({ timeout: 60_000 });
  await expect(page.getByTestId('search-status')).toHaveText('1 result');
  await pressButtons(page, 'List of results', 'Play from here');
  await expect(page.getByTestId('playback-position')).toBeVisible();
  await pressButtons(page, 'Back', 'Lasso');

  const loop = '0.1,0.15 0.8,0.15 0.8,0.45 0.1,0.45 0.1,0.15';
  await dragOnPage(page, loop);
  await pressButtons(page, 'Copy as text');
  await expect(page.getByText('Copied as text')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('ocean');
  await dragOnPage(page, loop);
  await pressButtons(page, 'Convert to text');
  await expect(page.getByTestId('dialog-input')).toHaveValue('ocean');
  await submitDialogText(page, 'Pacific');
  await expectStrokeCount(page, 0);
  await searchText(page, 'ocean', 'No results');
  await page.getByTestId('search-input').fill('pacific');
  await expect(page.getByTestId('search-status')).toHaveText('1 result');
  await pressButtons(page, 'Back', 'Undo');
  await expectStrokeCount(page, 5);
});
