import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TEST_LAUNCH_OPTIONS } from '../support/chromium';
import { createJpegPhoto, LOCATION_TEXT, readHeicPhoto } from '../fixtures/photos';
import { expect, expectAccessible, getButton, pressButtons, test } from '../support/app';
import { waitForPage } from '../support/canvas';
import { shareDocument } from '../support/editor';
import { chooseFiles, pickFiles } from '../support/library';
import { readPdfPages } from '../support/pdfReader';
import { searchText } from '../support/reader';
import { waitForScannedPage } from '../support/scan';
import { drawSheet, photographSheet } from '../support/sheetPhotos';

/** Chromium opens it when the camera starts. An MJPEG file is a series of JPEGs. */
const VIDEO_PATH = path.join(tmpdir(), `scan-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: {
    ...TEST_LAUNCH_OPTIONS,
    args: [...TEST_LAUNCH_OPTIONS.args, `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
  },
});

test.beforeAll(() => {
  const photo = photographSheet(drawSheet('Glacier report', 2, 3), { seed: 3, heightPx: 1280 });
  writeFileSync(VIDEO_PATH, photo.jpeg);
});
test.afterAll(() => rmSync(VIDEO_PATH, { force: true }));

test('scans, edits and saves pages, which become searchable', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.goto('/');
  await pressButtons(page, 'Scan', 'Take photo', 'Take photo', 'Take photo');
  await expect(page.getByText('3 pages')).toBeVisible();
  await pressButtons(page, 'Review pages', 'Delete');
  await page.getByTestId('dialog-confirm').click();
  await pressButtons(page, 'Retake', 'Take photo');
  await waitForScannedPage(page);
  await expect(page.getByText('Page 2 of 2')).toBeVisible();

  await pressButtons(page, 'Crop');
  await getButton(page, 'Bottom right corner').hover();
  const handle = (await getButton(page, 'Bottom right corner').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(handle.x + 22, handle.y - 150, { steps: 2 });
  await page.mouse.up();
  await pressButtons(page, 'Done', 'Rotate', 'Move earlier');
  await page.getByRole('radio', { name: 'Black and white' }).click();
  await pressButtons(page, 'Apply to all pages', 'Back');
  await expect(page.getByText('Save this scan?')).toBeVisible();
  await pressButtons(page, 'Cancel');
  await expectAccessible(page);

  await pressButtons(page, 'Save', 'Open');
  await searchText(page, 'Glacier', '2 results');
  await page.keyboard.press('Escape');
  const [editedPage, plainPage] = await readPdfPages(await shareDocument(page));
  expect(plainPage).toMatchObject({ widthPt: 595.28, heightPt: 841.89 });
  expect(editedPage.widthPt).not.toBeCloseTo(841.89);
  expect(editedPage.widthPt).not.toBeCloseTo(595.28);
});

test('makes a PDF from a rejected import and a HEIC photo, without a camera', async ({ page }) => {
  await page.goto('/');
  await pickFiles(page, [{ name: 'Holiday.jpg', bytes: createJpegPhoto() }]);
  await expect(page.getByRole('alert')).toContainText('“Holiday.jpg”. The file is not a PDF');
  await expect(page.getByTestId('library-item')).toHaveCount(0);
  await pressButtons(page, 'Make PDF');
  await waitForScannedPage(page);
  await pressButtons(page, 'Add page');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await chooseFiles(page, () => pressButtons(page, 'Choose photos'), [
    { name: 'Notes.jpg', bytes: Buffer.from('not an image') },
    { name: 'Beach.heic', bytes: readHeicPhoto() },
  ]);
  await expect(page.getByRole('alert')).toContainText('Couldn’t add “Notes.jpg”');
  await waitForScannedPage(page);

  await pressButtons(page, 'Back');
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('library-item').click();
  await waitForPage(page);
  const bytes = await shareDocument(page);
  const aspectRatios = (await readPdfPages(bytes)).map(
    ({ widthPt, heightPt }) => widthPt / heightPt,
  );
  expect(aspectRatios).toEqual([expect.closeTo(0.75), expect.closeTo(0.75)]);
  expect(Buffer.from(bytes).includes(LOCATION_TEXT)).toBe(false);
});
