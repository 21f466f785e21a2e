import { createScannedPdf, SCANNED_TEXT_ORIGIN } from '../fixtures/scannedPdf';
import { captureDownload, expect, getButton, pressButtons, test } from '../support/app';
import { mapFractions, waitForPage } from '../support/canvas';
import { pressAction } from '../support/editor';
import { importPdf, openLibraryItem } from '../support/library';
import { readPdfPages } from '../support/pdfReader';
import { searchText } from '../support/reader';

const LINES = ['Harbour traffic fell during the winter', 'and the harbour froze over'];

test('recognises a scan, and then searches, highlights and exports its text', async ({ page }) => {
  const assetUrls: string[] = [];
  page.on('request', (request) => /\.bin\b/.test(request.url()) && assetUrls.push(request.url()));
  await page.goto('/');
  await importPdf(page, 'Scan.pdf', await createScannedPdf([{ lines: LINES }]));
  await openLibraryItem(page, 'Scan.pdf');
  await waitForPage(page);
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
  await pressAction(page, 'Share');
  const { bytes } = await captureDownload(page, () => pressButtons(page, 'Open in another app'));
  expect(await readPdfPages(bytes)).toMatchObject([
    { text: LINES.join('\n'), annotations: [{ subtype: 'Highlight' }] },
  ]);
});
