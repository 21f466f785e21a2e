import { expect, expectAccessible, getButton, TABLET, test } from '../support/app';
import { reloadAfterSaving } from '../support/saving';
import { connectPointers, waitForPage } from '../support/canvas';
import { pressAction } from '../support/editor';
import { openFixturePdf } from '../support/reader';
import { pickDocument } from '../support/workspace';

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
  await page.getByTestId('pane-1').getByRole('button', { name: 'Close this side' }).click();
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

  await getButton(page, 'Eraser').click();
  await page.mouse.click(750, 400);
  await expect(notebookPage).toHaveAccessibleName('Page 1 of 1, 0 strokes');
});

test('one document on both sides shares its ink and tool, and the divider resizes them', async ({
  page,
}) => {
  await openFixturePdf(page, { pages: 3 });
  await pressAction(page, 'Split view');
  await pickDocument(page, 'Report.pdf');
  const pages = page.getByTestId('page-0');
  await expect(pages).toHaveCount(2);
  for (const index of [0, 1]) await expect(pages.nth(index)).toHaveAttribute('aria-busy', 'false');
  await getButton(page, 'Pen').click();
  for (const x of [200, 600]) await page.mouse.click(x, 400);
  for (const index of [0, 1]) await expect(pages.nth(index)).toHaveAccessibleName(/ 2 strokes$/);
  await getButton(page, 'Undo').click();
  await expect(pages.first()).toHaveAccessibleName(/ 1 stroke$/);

  const getPaneWidth = async () => (await page.getByTestId('pane-0').boundingBox())!.width;
  const width = await getPaneWidth();
  await page.getByRole('slider', { name: 'Divider' }).hover();
  await page.mouse.down();
  await page.mouse.move(TABLET.width / 2 + 100, 600, { steps: 2 });
  await page.mouse.up();
  await expect.poll(getPaneWidth).toBe(width + 100);
});
