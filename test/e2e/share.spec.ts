import type { Page } from '@playwright/test';
import { buildPdfDocument, createPdf } from '../fixtures/pdf';
import {
  captureDownload,
  expect,
  expectAccessible,
  getButton,
  readPrintPreview,
  test,
} from '../support/app';
import { getPixel } from '../support/bitmap';
import { dragOnPage, expectStrokeCount } from '../support/canvas';
import { createNotebook, importPdf, openLibraryItem } from '../support/library';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { pressAction, showOrganiser } from '../support/editor';

async function openShareSheet(page: Page, content?: string) {
  await pressAction(page, 'Share');
  if (content) await page.getByRole('radio', { name: content, exact: true }).click();
}

async function drawThroughCenter(page: Page) {
  await dragOnPage(page, '0.3,0.5 0.7,0.5');
  await expectStrokeCount(page, 1);
}

async function expectInkAtCenter(bytes: Uint8Array) {
  const bitmap = await renderWithPdfJs(bytes, { pixelsPerPoint: 2 });
  const [red] = getPixel(bitmap, { x: bitmap.width / 2, y: bitmap.height / 2 });
  expect(red).toBeLessThan(128);
}

test('a PDF is shared with its ink, and printed without notes as its original bytes', async ({
  page,
}) => {
  const original = await createPdf({ pages: 2 });
  await page.goto('/');
  await importPdf(page, 'Paper.pdf', original);
  await openLibraryItem(page, 'Paper.pdf');
  await getButton(page, 'Pen').click();
  await drawThroughCenter(page);

  await openShareSheet(page);
  await expect(page.getByRole('radio', { name: 'With notes' })).toBeChecked();
  await expectAccessible(page);
  const shared = await captureDownload(page, () => getButton(page, 'Open in another app').click());
  await expect(getButton(page, 'Print')).toBeHidden();
  expect(shared.name).toBe('Paper.pdf');
  expect((await readPdfPages(shared.bytes))[0].annotations).toMatchObject([{ subtype: 'Ink' }]);
  await expectInkAtCenter(shared.bytes);

  await openShareSheet(page, 'Flattened');
  const flattened = await captureDownload(page, () => getButton(page, 'Email').click());
  expect((await readPdfPages(flattened.bytes))[0].annotations).toEqual([]);
  await expectInkAtCenter(flattened.bytes);

  await openShareSheet(page, 'Without notes');
  await getButton(page, 'Print').click();
  expect(await readPrintPreview(page)).toEqual(original);
});

test('a notebook is shared as a PDF', async ({ page }) => {
  await page.goto('/');
  await createNotebook(page);
  await drawThroughCenter(page);
  await openShareSheet(page);
  const shared = await captureDownload(page, () =>
    getButton(page, 'Send to nearby device').click(),
  );
  expect(shared.name).toBe('Notebook.pdf');
  await expectInkAtCenter(shared.bytes);
});

test('deleting a page prompts about attachments, and a kept one is shared', async ({ page }) => {
  const pdf = await buildPdfDocument({ pages: 2 });
  await pdf.attach(new TextEncoder().encode('Attached text'), 'source.txt');
  await page.goto('/');
  await importPdf(page, 'Paper.pdf', await pdf.save());
  await openLibraryItem(page, 'Paper.pdf');
  await showOrganiser(page);
  await page.getByTestId('page-thumbnail-1').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('“source.txt” is attached to this PDF.')).toBeVisible();
  await getButton(page, 'Keep').click();
  await expect(page.getByTestId('page-0')).toHaveAccessibleName(/^Page 1 of 1/);
  await openShareSheet(page);
  const shared = await captureDownload(page, () => getButton(page, 'Open in another app').click());
  expect(await dumpPdfObjects(shared.bytes)).toContain('Attached text');
});
