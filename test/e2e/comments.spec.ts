import { createCommentedPdf } from '../fixtures/commentedPdf';
import { expect, expectAccessible, getButton, pressButtons, test } from '../support/app';
import { clickOnPage, dragOnPage, expectStrokeCount, waitForPage } from '../support/canvas';
import { pressAction, shareDocument } from '../support/editor';
import { chooseFiles, submitDialogText } from '../support/library';
import { readPdfPages } from '../support/pdfReader';
import { openPdf } from '../support/reader';
import { reloadAfterSaving } from '../support/saving';

/** Converts points of the fixture page to fractions of it. */
const getFractions = (x: number, y: number): [number, number] => [x / 400, y / 300];

test('replies to, moves and erases another app’s annotations', async ({ page }) => {
  await openPdf(page, 'Review.pdf', await createCommentedPdf());
  await expectStrokeCount(page, 2);
  await clickOnPage(page, getFractions(40, 36));
  await pressButtons(page, 'Reply');
  const thread = page.getByRole('region', { name: 'Comment' });
  await page.getByTestId('reply-input').fill('Cited now');
  await thread.getByRole('button', { name: 'Reply' }).click();
  await submitDialogText(page, 'Zoë');
  await expect(thread.getByRole('listitem')).toHaveText([/Ann/, /Bob/, /Zoë.*Cited now/]);
  await expectAccessible(page);
  await pressButtons(page, 'Resolve', 'Next comment');
  await expect(getButton(page, 'Resolve')).toBeVisible();
  await thread.getByRole('button', { name: 'Close' }).click();

  await clickOnPage(page, getFractions(200, 190));
  await expect(getButton(page, 'Delete')).toBeVisible();
  await dragOnPage(page, [getFractions(200, 190), getFractions(200, 250)]);
  await pressButtons(page, 'Eraser');
  await dragOnPage(page, [getFractions(60, 90), getFractions(60, 110)]);
  await expectStrokeCount(page, 1);
  await reloadAfterSaving(page);
  await waitForPage(page);
  await expectStrokeCount(page, 1);
  const [{ annotations }] = await readPdfPages(await shareDocument(page));
  const findAnnotation = (name: string) => annotations.find(({ subtype }) => subtype === name)!;
  expect(findAnnotation('Ink').inkLists).toHaveLength(1);
  expect(findAnnotation('Stamp').rect[1]).toBeCloseTo(30, -1);
  expect(annotations.map(({ contents }) => contents)).toContain('Cited now');

  await pressAction(page, 'Notes');
  await expect(page.getByTestId('note-item')).toHaveCount(8);
  await pressButtons(page, 'Unresolved');
  await expect(page.getByTestId('note-item')).toHaveCount(7);
});

test('imports the comments of a returned copy, and filters them by author', async ({ page }) => {
  await openPdf(page, 'Review.pdf', await createCommentedPdf({ hasComments: false }));
  const files = [{ name: 'Returned.pdf', bytes: await createCommentedPdf() }];
  await chooseFiles(page, () => pressAction(page, 'Import comments'), files);
  await expect(page.getByText('Imported 8 comments.')).toBeVisible();
  await pressButtons(page, 'Show', 'Filter by author', 'Bob');
  await expect(page.getByTestId('note-item')).toHaveCount(4);
});
