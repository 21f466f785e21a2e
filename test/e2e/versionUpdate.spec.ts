import { createPdf } from '../fixtures/pdf';
import { expect, expectAccessible, getButton, pressButtons, test } from '../support/app';
import { waitForPage } from '../support/canvas';
import { pressAction, shareDocument } from '../support/editor';
import { chooseFiles, getLibraryItem, importPdf } from '../support/library';
import { readPdfPages } from '../support/pdfReader';
import { openFixturePdf, selectFirstWord } from '../support/reader';

const CELLS = ['Cells are small', 'Every cell has a membrane', 'Usually the nucleus holds genes'];
const REVISED_CELLS = [CELLS[0], 'Life is made of them', CELLS[1], 'the nucleus holds genes'];
const ENERGY = ['Energy', 'Mitochondria make most of the fuel'];
const VIRUSES = ['Viruses', 'They need a host to multiply'];

const listPages = (...pages: string[][]) => pages.map((lines) => ({ lines }));

test('updates a PDF from a file, and then from an import', async ({ page }) => {
  await openFixturePdf(page, { pages: listPages(CELLS, ENERGY) }, 'Slides.pdf');
  for (const lineIndex of [2, 1]) {
    await selectFirstWord(page, lineIndex);
    await getButton(page, 'Highlight').click();
    await expect(page.getByRole('toolbar', { name: 'Highlight options' })).toBeVisible();
    await page.keyboard.press('Escape');
  }
  await pressAction(page, 'Update to new version');
  const bytes = await createPdf({ pages: listPages(REVISED_CELLS, ENERGY, VIRUSES) });
  await chooseFiles(page, () => pressButtons(page, 'Choose file'), [
    { name: 'Slides 2.pdf', bytes },
  ]);
  await expect(page.getByTestId('update-summary')).toHaveText('1 page changed, 1 added');
  await expect(page.getByTestId('missing-mark')).toContainText('“Usually”');
  await expect(page.getByTestId('page-change').first()).toContainText('Life is made of them');
  await expectAccessible(page);
  await getButton(page, 'Update').click();
  await expect(page.getByTestId('page-0')).toHaveAccessibleName(/^Page 1 of 3/);

  await pressButtons(page, 'Back');
  const thirdVersion = await createPdf({ pages: listPages(VIRUSES, REVISED_CELLS, ENERGY) });
  await importPdf(page, 'Slides 3.pdf', thirdVersion);
  await pressButtons(page, 'Update to new version', 'Update');
  await waitForPage(page, 1);
  const [, { annotations }] = await readPdfPages(await shareDocument(page));
  expect(annotations.map(({ subtype, contents }) => `${subtype} ${contents}`).sort()).toEqual([
    'Highlight ',
    'Text Removed text: “Usually”',
  ]);
  await pressButtons(page, 'Back');
  await expect(getLibraryItem(page, 'Slides.pdf')).toBeVisible();
  await expect(page.getByTestId('library-item')).toHaveCount(1);
});
