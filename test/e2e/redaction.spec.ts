import { expect, expectAccessible, getButton, pressButtons, TABLET, test } from '../support/app';
import { clickOnPage, dragOnPage, waitForPage } from '../support/canvas';
import { pressAction, shareDocument } from '../support/editor';
import { readPdfPages } from '../support/pdfReader';
import { openFixturePdf, searchText, selectFirstWord } from '../support/reader';
import { getTab } from '../support/workspace';

test.use({ viewport: TABLET });

test('redacts a selection, a search, an area and a suggestion into a new tab', async ({ page }) => {
  const lines = ['Jansen signed', 'Ref Zq7351 and Zq7351', 'mail ada@example.org', 'Salary'];
  await openFixturePdf(page, { pages: [{ lines: [...lines, '', 'kept'] }] });
  await selectFirstWord(page);
  await pressButtons(page, 'Redact');
  await pressAction(page, 'Mark for redaction');
  await dragOnPage(page, '0.1,0.195 0.4,0.227');
  await dragOnPage(page, '0.1,0.26 0.4,0.29');
  await clickOnPage(page, [0.3, 0.275]);
  await pressButtons(page, 'Remove mark', 'Suggest');
  await expect(page.getByRole('checkbox', { name: 'ada@example.org' })).toBeChecked();
  await pressButtons(page, 'Mark 1 for redaction');
  await searchText(page, 'zq7351', '2 results');
  await pressButtons(page, 'Redact all');
  await expect(page.getByText('5 marks')).toBeVisible();
  await expectAccessible(page);

  await pressButtons(page, 'Apply redactions');
  await expect(getTab(page, 'Report (redacted).pdf')).toBeVisible();
  await expect(getButton(page, 'Apply redactions')).toBeHidden();
  await waitForPage(page);
  const [{ text }] = await readPdfPages(await shareDocument(page));
  expect(text.split(/\s+/)).toEqual(['signed', 'Ref', 'and', 'mail', 'kept']);
});
