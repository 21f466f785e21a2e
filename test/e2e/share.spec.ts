import type { Page } from '@playwright/test';
import { PDFString } from 'pdf-lib';
import { buildPdfDocument, createPdf } from '../fixtures/pdf';
import { createPhotoPdf, drawPhoto } from '../fixtures/photoPdf';
import { createRawPdf } from '../fixtures/rawPdf';
import {
  captureDownload,
  expect,
  expectAccessible,
  getButton,
  pressButtons,
  readPrintPreview,
  test,
} from '../support/app';
import { getPixel } from '../support/bitmap';
import { dragOnPage, expectStrokeCount } from '../support/canvas';
import {
  getLibraryItem,
  importPdf,
  openNewNotebook,
  selectLibraryItems,
  submitDialogText,
} from '../support/library';
import { readPdfPages, renderWithPdfJs } from '../support/pdfReader';
import { dumpPdfObjects } from '../support/pdfStructure';
import { pressAction, shareDocument, showOrganiser } from '../support/editor';
import { openPdf } from '../support/reader';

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
  await openPdf(page, 'Paper.pdf', original);
  await getButton(page, 'Pen').click();
  await drawThroughCenter(page);

  await openShareSheet(page);
  await expect(page.getByRole('radio', { name: 'With notes' })).toBeChecked();
  await expect(page.getByTestId('share-size')).toHaveText(/^2 pages · [\d.]+ KB$/);
  await expect(page.getByTestId('share-finding')).toHaveCount(0);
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
  await openNewNotebook(page);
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
  await openPdf(page, 'Paper.pdf', await pdf.save());
  await showOrganiser(page);
  await page.getByTestId('page-thumbnail-1').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('“source.txt” is attached to this PDF.')).toBeVisible();
  await getButton(page, 'Keep').click();
  await expect(page.getByTestId('page-0')).toHaveAccessibleName(/^Page 1 of 1/);
  expect(await dumpPdfObjects(await shareDocument(page))).toContain('Attached text');
});

test('two pages are sent reduced, with a password and a new name', async ({ page }) => {
  const canvas = drawPhoto(900, 600, 1);
  const original = await createPhotoPdf(
    (['jpeg', 'png', 'jpeg'] as const).map((format) => ({ format, canvas })),
  );
  await page.goto('/');
  await importPdf(page, 'Site.pdf', original);
  await selectLibraryItems(page, ['Site.pdf']);
  await pressButtons(page, 'Share', 'Pages');
  await submitDialogText(page, '2-3');
  await getButton(page, 'Add password').click();
  await submitDialogText(page, 'open sesame');
  await getButton(page, 'Reduce size').click();
  await expect(page.getByRole('button', { name: /^Preview of page/ })).toBeVisible();
  await page.getByTestId('share-name').click();
  await submitDialogText(page, 'Site visit');
  const { name, bytes } = await captureDownload(page, () => getButton(page, 'Email').click());

  expect(name).toBe('Site visit.pdf');
  expect(bytes.length).toBeLessThan(original.length / 10);
  expect(await readPdfPages(bytes, 'open sesame')).toMatchObject([
    { text: 'Page 2' },
    { text: 'Page 3' },
  ]);
  for (const pageIndex of [0, 1]) {
    const expected = await renderWithPdfJs(original, { pageIndex: pageIndex + 1 });
    const actual = await renderWithPdfJs(bytes, { pageIndex, password: 'open sesame' });
    const isDifferent = (value: number, index: number) => Math.abs(value - actual.data[index]) > 40;
    expect(expected.data.filter(isDifferent).length).toBeLessThan(200);
  }
});

test('three documents become one PDF in a dragged order', async ({ page }) => {
  await page.goto('/');
  for (const name of ['A', 'B', 'C'])
    await importPdf(page, `${name}.pdf`, await createPdf({ pages: [{ lines: [name] }] }));
  await selectLibraryItems(page, ['A.pdf', 'B.pdf', 'C.pdf']);
  await expect(page.getByText('Merge takes exactly two PDFs.')).toBeVisible();
  await getButton(page, 'Share').click();
  await page.getByRole('radio', { name: 'One PDF' }).click();
  const handles = page.getByTestId('share-item-handle');
  await handles.last().hover();
  const target = (await handles.first().boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(target.x + 20, target.y + 10, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByTestId('share-item')).toHaveText(['C.pdf', 'A.pdf', 'B.pdf']);
  await getButton(page, 'Save to library').click();

  await expect(getLibraryItem(page, 'C + 2 more.pdf')).toContainText('3 pages');
});

test('the check leads to an empty required field, and a flattened copy loses a covered word', async ({
  page,
}) => {
  const field = {
    Subtype: 'Widget',
    FT: 'Tx',
    Ff: 2,
    T: PDFString.of('City'),
    Rect: [40, 40, 200, 60],
  };
  // The default pen is wide enough for this text.
  const content = 'BT /F 2 Tf 195 149.3 Td (12345678) Tj /F 12 Tf -100 50 Td (Account) Tj ET';
  await openPdf(
    page,
    'Form.pdf',
    await createRawPdf({ content, annotations: [{ entries: field }] }),
  );
  await getButton(page, 'Pen').click();
  await drawThroughCenter(page);
  await openShareSheet(page);
  await getButton(page, 'Fill in').click();
  await page.getByTestId('form-field-input').fill('Oslo');
  await getButton(page, 'Done').click();

  await openShareSheet(page, 'Flattened');
  await expect(page.getByTestId('share-finding')).toHaveText([
    /^1 word that you covered on page 1 will be removed/,
  ]);
  const { bytes } = await captureDownload(page, () => getButton(page, 'Email').click());
  expect((await readPdfPages(bytes))[0].text.trim()).toBe('Account');
  await expectInkAtCenter(bytes);
});
