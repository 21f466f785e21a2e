import { expect, expectAccessible, getButton, TABLET, test } from '../support/app';
import { reloadAfterSaving } from '../support/saving';
import { connectPointers, waitForPage } from '../support/canvas';
import { pressAction } from '../support/editor';
import { openFixturePdf } from '../support/reader';

test.use({ viewport: TABLET, hasTouch: true });

test('a PDF and a notebook side by side each keep their own position and undo history', async ({
  page,
}) => {
  await openFixturePdf(page, { pages: 12 });
  await pressAction(page, 'Split view');
  await getButton(page, 'New notebook').click();
  const notebookPage = page.getByTestId('pane-1').getByTestId('page-0');
  const pdfPage = page.getByTestId('pane-0').getByTestId('page-8');
  await expect(notebookPage).toHaveAttribute('aria-busy', 'false');
  const notebookBox = await notebookPage.boundingBox();

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 4000);
  await expect(pdfPage).toHaveAttribute('aria-busy', 'false');
  expect(await notebookPage.boundingBox()).toEqual(notebookBox);

  for (const x of [500, 600, 700]) await page.mouse.click(x, 300);
  await expect(notebookPage).toHaveAccessibleName('Page 1 of 1, 3 strokes');
  await page.keyboard.press('Control+z');
  await expect(notebookPage).toHaveAccessibleName('Page 1 of 1, 2 strokes');
  await page.mouse.click(200, 900);
  await page.keyboard.press('Control+z');
  await expectAccessible(page);

  await reloadAfterSaving(page);
  await expect(notebookPage).toHaveAccessibleName('Page 1 of 1, 2 strokes');
  await expect(pdfPage).toBeVisible();
  await getButton(page, 'Close notebook').click();
  await expect(notebookPage).toBeHidden();
  await expect(pdfPage).toBeVisible();
});

test('a palm on the other pane neither moves it nor ends the stylus stroke', async ({ page }) => {
  await openFixturePdf(page, { pages: 12 });
  await pressAction(page, 'Split view');
  await getButton(page, 'New notebook').click();
  const notebookPage = page.getByTestId('pane-1').getByTestId('page-0');
  await expect(notebookPage).toHaveAttribute('aria-busy', 'false');
  const pdfBox = await waitForPage(page);
  const { pen, touch } = await connectPointers(page);
  await touch.down({ x: 200, y: 600 });
  await touch.move({ x: 200, y: 560 });
  await pen.down({ x: 480, y: 400 });
  await pen.move({ x: 520, y: 400 });
  await touch.up();
  await touch.down({ x: 200, y: 600 });
  await touch.move({ x: 200, y: 400 });
  await pen.move({ x: 760, y: 400 });
  await pen.up({ x: 760, y: 400 });
  await touch.up();
  await expect(notebookPage).toHaveAccessibleName('Page 1 of 1, 1 stroke');
  await expect.poll(() => waitForPage(page)).toEqual(pdfBox);

  await page.getByTestId('pane-1').getByRole('button', { name: 'Eraser', exact: true }).click();
  await page.mouse.click(750, 400);
  await expect(notebookPage).toHaveAccessibleName('Page 1 of 1, 0 strokes');
});
