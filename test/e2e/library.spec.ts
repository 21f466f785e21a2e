import { createPdf } from '../fixtures/pdf';
import { expect, expectAccessible, getButton, pressButtons, TABLET, test } from '../support/app';
import { connectPointers, waitForPage } from '../support/canvas';
import {
  createFolder,
  dropFile,
  getLibraryItem,
  importPdf,
  openLibraryItem,
  pickFiles,
  selectLibraryItems,
  submitDialogText,
} from '../support/library';
import { reloadAfterSaving } from '../support/saving';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(
    page.getByRole('heading', { name: 'Create a notebook or import a PDF' }),
  ).toBeVisible();
});

test('nests folders, shows the breadcrumb and blocks a move into a subfolder', async ({ page }) => {
  await getButton(page, 'New folder').click();
  await submitDialogText(page, 'a/b');
  await expect(page.getByRole('alert')).toHaveText('A name can’t contain “/”.');
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  for (const name of ['Work', 'A', 'B']) {
    await createFolder(page, name);
    await openLibraryItem(page, name);
  }
  await expect(page.getByTestId('breadcrumb')).toHaveText('Work › A › B');
  await expect(page.getByTestId('library-item')).toHaveCount(0);
  await getButton(page, 'Work').click();
  await expect(page.getByTestId('breadcrumb')).toHaveText('Work');
  await getButton(page, 'Back').click();
  await expect(getLibraryItem(page, 'Work')).toContainText('0 files');

  await selectLibraryItems(page, ['Work']);
  await pressButtons(page, 'Move', 'Work', 'A', 'Move here');
  await expect(page.getByRole('alert')).toContainText('into itself or one of its subfolders');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Select')).toBeVisible();
  await expect(getLibraryItem(page, 'Work')).toBeVisible();
});

test('imports by content, reports each invalid file and prompts on a duplicate', async ({
  page,
}) => {
  const items = page.getByTestId('library-item');
  const scanBytes = await createPdf({ pages: 1 });
  await pickFiles(page, [
    { name: 'empty.pdf', bytes: new Uint8Array() },
    { name: 'Scan 10.PDF', bytes: scanBytes },
    { name: 'letter.pdf', bytes: Buffer.from('Dear reader') },
    { name: 'Scan 2', bytes: Buffer.concat([Buffer.from('\r\n'), await createPdf({ pages: 2 })]) },
    { name: 'Cafe\u0301.pdf', bytes: await createPdf({ pages: 1, password: 'secret' }) },
  ]);
  await expect(page.getByRole('alert')).toContainText('“empty.pdf”. The file is empty.');
  await expect(page.getByRole('alert')).toContainText('“letter.pdf”. The file is not a PDF.');
  await expect(items).toHaveCount(3);
  await expectAccessible(page);

  await pickFiles(page, [{ name: 'scan 10.pdf', bytes: scanBytes }]);
  await getButton(page, 'Keep both').click();
  await expect(items).toHaveCount(4);
  await getButton(page, 'Sort').click();
  await getButton(page, 'Name, A to Z').click();
  const expectedNames = ['Café.pdf', 'Scan 2.pdf', 'Scan 10.pdf', 'scan 10 (2).pdf'];
  await expect(items).toContainText(expectedNames);
  await reloadAfterSaving(page);
  await expect(items).toContainText(expectedNames);
  await expect(items).toHaveCount(4);
});

test('renames, copies, deletes, restores and purges', async ({ page }) => {
  await createFolder(page, 'Work');
  await importPdf(page, 'Draft.pdf', await createPdf({ pages: 3 }));
  await getLibraryItem(page, 'Draft.pdf').click({ button: 'right' });
  await expect(page.getByRole('listitem')).toContainText([/Last opened\s*Never/, /Pages\s*3/]);
  await getButton(page, 'Rename').click();
  await submitDialogText(page, ' Report ');
  await selectLibraryItems(page, ['Report.pdf']);
  await pressButtons(page, 'Copy', 'Work', 'Copy here');
  await expect(getLibraryItem(page, 'Work')).toContainText('1 file');

  await selectLibraryItems(page, ['Work', 'Report.pdf']);
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('2 files');
  await page.getByTestId('dialog-confirm').click();
  await pressButtons(page, 'More', 'Trash');
  await getButton(page, 'Delete forever: Report.pdf').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('trash-item')).toHaveCount(1);
  await expectAccessible(page);
  await getButton(page, 'Restore Work').click();
  await expect(page.getByText('The trash is empty')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page.getByTestId('library-item')).toHaveCount(1);
  await openLibraryItem(page, 'Work');
  await openLibraryItem(page, 'Report.pdf');
  await waitForPage(page);
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET, hasTouch: true });

  test('keeps the details open when a long press is released', async ({ page }) => {
    await createFolder(page, 'Work');
    const { x, y } = (await getLibraryItem(page, 'Work').boundingBox())!;
    const { touch } = await connectPointers(page);
    await touch.down({ x: x + 20, y: y + 20 });
    await expect(page.getByText('Files with subfolders')).toBeVisible();
    await touch.up();
    await getButton(page, 'Rename').click();
    await expect(page.getByTestId('dialog-input')).toHaveValue('Work');
  });

  test('closes a menu to open a dropped file, and opens a search hit at its page', async ({
    page,
  }) => {
    const pages = Array.from({ length: 9 }, (_, index) => ({
      lines: [index === 6 ? 'The mitochondria divide' : 'Other text'],
    }));
    await getButton(page, 'More').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await dropFile(page, { name: 'Cells.pdf', bytes: await createPdf({ pages }) });
    await waitForPage(page);
    await expect(page.getByRole('dialog')).toBeHidden();
    await getButton(page, 'Back').click();
    await expect(page.getByTestId('recent-item')).toContainText('Cells.pdf');

    await page.getByRole('textbox', { name: 'Search the library' }).fill('MITOCHONDRIA');
    await expect(page.getByTestId('library-hit')).toContainText('Page 7 · The mitochondria divide');
    await page.getByTestId('library-hit').click();
    await waitForPage(page, 6);
    await getButton(page, 'Return to page 1').click();
    await waitForPage(page, 0);
  });

  test('keeps settings across a reload and shows licences', async ({ page }) => {
    const names = ['Dark', 'Stylus only'];
    await getButton(page, 'Settings').click();
    for (const name of names) {
      await page.getByRole('radio', { name }).click();
      await expect(page.getByRole('radio', { name })).toBeChecked();
    }
    await reloadAfterSaving(page);
    for (const name of names) await expect(page.getByRole('radio', { name })).toBeChecked();
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(17, 24, 21)');
    await expectAccessible(page);

    await getButton(page, 'Third-party licences').click();
    await page.getByRole('button', { name: '@embedpdf/pdfium' }).click();
    await expect(page.getByRole('dialog')).toContainText('PDFium Authors');
    await expectAccessible(page);
  });
});
