import type { Page } from '@playwright/test';
import { createJpegPhoto, LOCATION_TEXT } from '../fixtures/photos';
import {
  expect,
  expectAccessible,
  getButton,
  pressButtons,
  TALL_PHONE,
  test,
} from '../support/app';
import {
  findChangedBounds,
  getColorDistance,
  getPixel,
  type Bitmap,
  type Rgb,
} from '../support/bitmap';
import { capturePage, dragOnPage, expectStrokeCount, mapFractions } from '../support/canvas';
import { expectExportToMatchScreen } from '../support/editor';
import { chooseFiles, openNewNotebook } from '../support/library';
import { readPdfPages } from '../support/pdfReader';
import { openFixturePdf, searchText } from '../support/reader';
import { reloadAfterSaving } from '../support/saving';

const SENTENCE = 'Zażółć gęślą jaźń, and a sentence that is long enough to wrap at the margin.';

test.use({ viewport: TALL_PHONE, hasTouch: true });

async function tapOnPage(page: Page, fractions: [number, number]) {
  const [{ x, y }] = await mapFractions(page, [fractions]);
  await page.touchscreen.tap(x, y);
}

async function typeInNewBox(page: Page, fractions: [number, number], text: string) {
  await pressButtons(page, 'Insert', 'Text box');
  await tapOnPage(page, fractions);
  await expect(page.getByTestId('text-box-input')).toBeFocused();
  await page.keyboard.type(text);
}

function insertImage(page: Page, bytes: Uint8Array) {
  const files = [{ name: 'IMG_0001.JPG', bytes }];
  return chooseFiles(page, () => pressButtons(page, 'Insert', 'Photo'), files);
}

async function expectColorAt(page: Page, [x, y]: number[], expected: Rgb) {
  await expect(async () => {
    const bitmap = await capturePage(page);
    const actual = getPixel(bitmap, { x: x * bitmap.width, y: y * bitmap.height });
    expect(getColorDistance(actual, expected)).toBeLessThan(60);
  }).toPass({ timeout: 20_000 });
}

async function hasPageChanged(page: Page, before: Bitmap) {
  const region = { x: 2, y: 2, width: before.width - 4, height: before.height - 4 };
  return findChangedBounds(before, await capturePage(page), region) !== null;
}

test('a text box is stored as typed, found by search and exported as text', async ({ page }) => {
  await openNewNotebook(page);
  const blankPage = await capturePage(page);
  await typeInNewBox(page, [0.3, 0.2], `${SENTENCE}\nПривет 你好 👍\nمرحبا بالعالم`);
  await pressButtons(page, 'Larger text', 'Text colour', 'Blue');
  await expectAccessible(page);
  await pressButtons(page, 'Done');
  await expect(getButton(page, 'Duplicate')).toBeVisible();
  await pressButtons(page, 'Undo');
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await expect.poll(() => hasPageChanged(page, blankPage)).toBe(false);
  await pressButtons(page, 'Redo');
  await expect.poll(() => hasPageChanged(page, blankPage)).toBe(true);

  const [{ text }] = await readPdfPages(await expectExportToMatchScreen(page));
  expect(text.replace(/\s+/g, ' ')).toContain(`${SENTENCE} Привет 你好`);

  await pressButtons(page, 'Back');
  await page.getByPlaceholder(/Search/).fill('gesla');
  await expect(page.getByText(/gęślą/).first()).toBeVisible();
});

test('a text box on a rotated PDF page is edited by a tap, and disappears when emptied', async ({
  page,
}) => {
  await openFixturePdf(page, { pages: [{ rotation: 90 }] });
  const blankPage = await capturePage(page);
  const input = page.getByTestId('text-box-input');
  await typeInNewBox(page, [0.2, 0.5], 'Approved');
  await pressButtons(page, 'Done');
  await expect(getButton(page, 'Duplicate')).toBeVisible();
  await tapOnPage(page, [0.24, 0.5]);
  await expect(input).toBeFocused();
  await page.keyboard.type(' twice');
  await expect(input).toHaveValue('Approved twice');
  const [start] = await mapFractions(page, [[0.2, 0.5]]);
  const inputBox = (await input.boundingBox())!;
  expect(Math.hypot(inputBox.x - start.x, inputBox.y + inputBox.height / 2 - start.y)).toBeLessThan(
    4,
  );
  await input.fill('');
  await pressButtons(page, 'Done');
  await expect.poll(() => hasPageChanged(page, blankPage)).toBe(false);
  await pressButtons(page, 'Undo');
  await expect.poll(() => hasPageChanged(page, blankPage)).toBe(true);

  await pressButtons(page, 'Insert', 'Tick');
  await tapOnPage(page, [0.7, 0.7]);
  await expect(getButton(page, 'Duplicate')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Duplicate')).toBeHidden();

  const [{ annotations }] = await readPdfPages(await expectExportToMatchScreen(page));
  expect(annotations).toMatchObject(
    ['Approved', '✔'].map((contents) => ({ subtype: 'FreeText', contents })),
  );

  await searchText(page, 'approved', 'No results');
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(page.getByTestId('search-status')).toHaveText('1 result');
});

test('a photo is upright, can be written over, and is exported without GPS data', async ({
  page,
}) => {
  await openFixturePdf(page, { pages: [{ lines: [], rotation: 270 }] });
  await insertImage(page, createJpegPhoto(400, 200));
  await expectColorAt(page, [0.5, 0.4], [200, 30, 30]);
  await dragOnPage(page, '0.5,0.5 0.25,0.5');
  await pressButtons(page, 'Undo', 'Undo', 'Redo', 'Redo', 'Pen');
  await expectColorAt(page, [0.25, 0.6], [30, 30, 200]);
  const before = await capturePage(page);
  await dragOnPage(page, '0.2,0.3 0.3,0.45');
  await expectStrokeCount(page, 1);
  await expect.poll(() => hasPageChanged(page, before)).toBe(true);

  const bytes = Buffer.from(await expectExportToMatchScreen(page));
  expect(['DCTDecode', 'Exif', LOCATION_TEXT].filter((text) => bytes.includes(text))).toEqual([
    'DCTDecode',
  ]);

  await reloadAfterSaving(page);
  await expectColorAt(page, [0.25, 0.6], [30, 30, 200]);
  await insertImage(page, Buffer.from('plain text'));
  await expect(page.getByText(/isn’t a JPEG, PNG/)).toBeVisible();
});
