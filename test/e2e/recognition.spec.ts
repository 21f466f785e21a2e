import { createScannedPdf, SCANNED_TEXT_ORIGIN } from '../fixtures/scannedPdf';
import { expect, getButton, pressButtons, test } from '../support/app';
import { mapFractions } from '../support/canvas';
import { shareDocument } from '../support/editor';
import { recordModelRequests } from '../support/modelRequests';
import { readPdfPages } from '../support/pdfReader';
import { openPdf, searchText } from '../support/reader';

const LINES = ['Harbour traffic fell during the winter', 'and the harbour froze over'];

test('recognises a scan, and then searches, highlights and exports its text', async ({ page }) => {
  const assetUrls = recordModelRequests(page);
  await openPdf(page, 'Scan.pdf', await createScannedPdf([{ lines: LINES }]));
  await searchText(page, 'harbour', 'No searchable text');
  expect(assetUrls).toEqual([]);

  await pressButtons(page, 'Recognise text');
  await expect(page.getByTestId('search-status')).toHaveText('2 results', { timeout: 60_000 });
  await expect(getButton(page, 'Recognise text')).toBeHidden();
  await pressButtons(page, 'Back');

  const { x, y } = SCANNED_TEXT_ORIGIN;
  const [point] = await mapFractions(page, [[(x + 20) / 420, (y - 4) / 595]]);
  await page.mouse.dblclick(point.x, point.y);
  await pressButtons(page, 'Highlight');
  await expect(page.getByRole('toolbar', { name: 'Highlight options' })).toBeVisible();
  expect(await readPdfPages(await shareDocument(page))).toMatchObject([
    { text: LINES.join('\n'), annotations: [{ subtype: 'Highlight' }] },
  ]);
});
