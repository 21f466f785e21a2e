import type { Page } from '@playwright/test';
import { createPdf } from '../fixtures/pdf';
import {
  expect,
  expectAccessible,
  getButton,
  pressButtons,
  setDeviceSize,
  TABLET,
  TALL_PHONE,
  test,
} from '../support/app';
import { findChangedBounds } from '../support/bitmap';
import { capturePage, connectPointers, dragOnPage, waitForPage } from '../support/canvas';
import { pressAction } from '../support/editor';
import { getLibraryItem, importPdf, openLibraryItem, submitDialogText } from '../support/library';
import {
  enterSearchQuery,
  locateFixtureText,
  openFixturePdf,
  searchText,
  selectFirstWord,
} from '../support/reader';
import { reloadAfterSaving } from '../support/saving';

/** The pixels of a phone-sized fixture page that hold its text. */
const TEXT_REGION = { x: 4, y: 4, width: 250, height: 200 };

/** Returns those of `markers` that occur in the origin's files or web storage. */
function findStoredMarkers(page: Page, markers: string[]) {
  return page.evaluate(async (markers) => {
    const texts = [JSON.stringify([{ ...localStorage }, { ...sessionStorage }])];
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') directories.push(handle);
        else texts.push(await (await handle.getFile()).text());
      }
    }
    return markers.filter((marker) => texts.some((text) => text.includes(marker)));
  }, markers);
}

async function clickFixtureLine(page: Page, lineIndex: number) {
  // The offsets keep quick clicks on adjacent lines from counting as a double click.
  const { x, y } = await locateFixtureText(page, lineIndex, 20 + 25 * lineIndex);
  await page.mouse.click(x, y);
}

async function expectCurrentPage(page: Page, text: string) {
  await expect(page.getByText(text, { exact: true })).toBeVisible();
}

async function copySelection(page: Page) {
  await getButton(page, 'Copy').click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('opens an encrypted PDF with its password only, and stores neither as plaintext', async ({
  page,
}) => {
  const password = 'sésame-passphrase';
  await openFixturePdf(page, { pages: [{ lines: ['unclassified'] }] });
  await searchText(page, 'unclassified', '1 result');
  await page.goto('/');
  await importPdf(
    page,
    'Locked.pdf',
    await createPdf({ pages: [{ lines: ['confidential'] }], password }),
  );
  await openLibraryItem(page, 'Locked.pdf');
  await submitDialogText(page, 'wrong');
  await expect(page.getByText('Incorrect password')).toBeVisible();
  await submitDialogText(page, password.normalize('NFD'));
  await waitForPage(page);
  await pressAction(page, 'Thumbnails');
  const thumbnailUri = (await page.getByTestId('thumbnail-0').locator('img').getAttribute('src'))!;
  await getButton(page, 'Cancel').click();
  await searchText(page, 'confidential', '1 result');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/');

  await openLibraryItem(page, 'Locked.pdf');
  await getButton(page, 'Cancel').click();
  await expect(getLibraryItem(page, 'Locked.pdf')).toBeVisible();
  // The unencrypted PDF's text shows that the scan includes the cache. A concurrent write fails a read.
  const markers = ['unclassified', 'confidential', 'passphrase', thumbnailUri.slice(1000, 1400)];
  await expect(async () =>
    expect(await findStoredMarkers(page, markers)).toEqual(['unclassified']),
  ).toPass();
});

test('lists, highlights and steps through search hits', async ({ page }) => {
  await openFixturePdf(page, {
    pages: [{ lines: ['Résumé', 'answer'] }, {}, {}, { lines: ['a Resu-', 'me and a resume'] }],
  });
  await pressButtons(page, 'Insert', 'Tape');
  await dragOnPage(page, '0.2,0.6 0.7,0.6');
  await pressButtons(page, 'Done');
  const before = await capturePage(page);
  await searchText(page, 'r', 'Type at least 2 characters');
  await enterSearchQuery(page, 'r.sum.', 'No results');
  await enterSearchQuery(page, 'resume', '3 results');
  await expect(page.getByTestId('search-hit-3')).toHaveText([/a Resume and/, /and a resume/]);
  await expect(page.getByTestId('search-hit-0')).toHaveText(/Résumé…$/);
  await expectAccessible(page);
  await page.getByTestId('search-hit-3').last().click();
  await waitForPage(page, 3);
  await getButton(page, 'Next result').click();
  await expect(page.getByTestId('search-position')).toHaveText('1');
  await expect(async () => {
    const bounds = findChangedBounds(before, await capturePage(page), TEXT_REGION)!;
    const pointsPerPixel = 612 / before.width;
    expect(Math.abs(bounds.x * pointsPerPixel - 72)).toBeLessThan(3);
    expect(Math.abs(bounds.width * pointsPerPixel - 59.6)).toBeLessThan(4);
  }).toPass();
});

test('navigates by outline, link, label and bookmark, and keeps the position', async ({ page }) => {
  await setDeviceSize(page, TABLET);
  const targets = [{ pageIndex: 6, topPt: 300 }, 'https://example.com/guide', 'javascript:void(0)'];
  const links = targets.map((target, index) => ({
    target,
    rect: { x: 72, y: 86 + 24 * index, width: 100, height: 18 },
  }));
  await openFixturePdf(page, {
    pages: [{ lines: ['Internal', 'External', 'Script'], links }, ...new Array(11).fill({})],
    pageLabels: [
      { startIndex: 0, style: 'r' },
      { startIndex: 4, style: 'D', prefix: 'A-' },
    ],
    outline: [
      { title: 'Preface', pageIndex: 0 },
      { title: 'Appendix', pageIndex: 4, children: [{ title: 'Tables', pageIndex: 8 }] },
    ],
  });
  await clickFixtureLine(page, 1);
  await expect(page.getByText('https://example.com/guide')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await clickFixtureLine(page, 2);
  await expect(page.getByText('This link wasn’t opened')).toBeVisible();
  const firstPageBox = await waitForPage(page);
  await clickFixtureLine(page, 0);
  const targetBox = await waitForPage(page, 6);
  expect(targetBox.y + (300 / 792) * targetBox.height).toBeCloseTo(firstPageBox.y, 0);
  await getButton(page, 'Return to page i').click();
  await expectCurrentPage(page, 'i (1 of 12)');

  await pressAction(page, 'Outline');
  const currentSection = page
    .getByTestId('outline-item')
    .and(page.getByRole('button', { pressed: true }));
  await expect(currentSection).toContainText('Preface');
  await getButton(page, 'Expand Appendix').click();
  await page.getByText('Tables').click();
  await expectCurrentPage(page, 'A-5 (9 of 12)');
  await expectAccessible(page);
  await pressAction(page, 'Bookmark page A-5');
  await pressAction(page, 'Go to page');
  await submitDialogText(page, 'a-2');
  await expect(currentSection).toContainText('Appendix');
  await pressAction(page, 'Bookmarks');
  await getButton(page, 'Rename bookmark Page A-5').click();
  await submitDialogText(page, 'Key figures');
  await expect(page.getByTestId('bookmark-8')).toContainText('Key figures');

  await reloadAfterSaving(page);
  await expectCurrentPage(page, 'A-2 (6 of 12)');
  await pressAction(page, 'Bookmarks');
  await page.getByText('Key figures').click();
  await expectCurrentPage(page, 'A-5 (9 of 12)');
});

test('selects text by long press, handle and mouse drag, and copies it', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openFixturePdf(page, { pages: [{ lines: ['Alpha beta', 'gamma delta', 'epsilon'] }] });
  await selectFirstWord(page, 1);
  expect(await copySelection(page)).toBe('gamma');

  await selectFirstWord(page);
  const { touch } = await connectPointers(page);
  await touch.down(await locateFixtureText(page, 0.6, 41));
  await touch.move(await locateFixtureText(page, 1.6, 150));
  await touch.up();
  expect(await copySelection(page)).toBe('Alpha beta\ngamma delta');

  const start = await locateFixtureText(page, 2, 50);
  const end = await locateFixtureText(page, 1, 61);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 3 });
  await page.mouse.up();
  expect(await copySelection(page)).toBe('delta\nepsilon');
});

test('continues at the same position when the engine is killed while scrolling', async ({
  page,
}) => {
  await setDeviceSize(page, TALL_PHONE);
  await openFixturePdf(page, { pages: 60 });
  const pageStridePx = (await waitForPage(page, 1)).y - (await waitForPage(page, 0)).y;
  await page.mouse.move(180, 300);
  for (let pageIndex = 1; pageIndex <= 20; pageIndex++) {
    await page.mouse.wheel(0, pageStridePx);
    if (pageIndex === 10)
      await page.frame('pdf-engine')!.evaluate(() => void setTimeout(() => location.reload()));
  }
  await expectCurrentPage(page, '21 of 60');
  const bitmap = await capturePage(page, 20);
  const blankBitmap = { ...bitmap, data: new Uint8Array(bitmap.data.length).fill(255) };
  expect(findChangedBounds(blankBitmap, bitmap, TEXT_REGION)?.width).toBeGreaterThan(25);
  await expect(page.getByText('Couldn’t show')).toHaveCount(0);
  await searchText(page, 'page', '60 results');
});

test('reports a stored file that no longer opens', async ({ page }) => {
  await openFixturePdf(page, { pages: 2 });
  await page.evaluate(async () => {
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') directories.push(handle);
        else if (handle.name.endsWith('.pdf'))
          await new Blob(['%PDF-1.7']).stream().pipeTo(await handle.createWritable());
      }
    }
  });
  await page.reload();
  await expect(page.getByText('Couldn’t open the PDF')).toBeVisible();
  await expect(page.getByText(/damaged/)).toHaveCount(1);
  await expect(getButton(page, 'Try again')).toBeVisible();
});
