/** Writes the images of the README and the manual: `npm run screenshots`. */
import type { Page } from '@playwright/test';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { writeFile } from 'node:fs/promises';
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { expect, getButton, setDeviceSize, test } from '../support/app';
import { dragOnPage } from '../support/canvas';
import { pressAction, showOrganiser } from '../support/editor';
import {
  createFolder,
  createNotebook,
  importPdf,
  openLibraryItem,
  submitDialogText,
} from '../support/library';

const OUTPUT_DIRECTORY = 'docs/images';
const PHONE_SIZE = { width: 360, height: 720 };
const TABLET_SIZE = { width: 820, height: 720 };
const GAP_PX = 24;
/** Neither thumbnails nor sheet animations expose a completion state. */
const CAPTURE_DELAY_MS = 2000;
const PDF_NAME = 'Waves.pdf';
const CHAPTER_TITLES = ['Waves', 'Frequency', 'Harmonics', 'Resonance', 'Damping', 'Exercises'];
const BODY_LINES = [
  'A wave carries energy from one place to another.',
  'Its amplitude is the greatest distance from rest,',
  'and its period is the time that one cycle takes.',
  'A plucked string vibrates at several frequencies',
  'at once. The chart shows how strong each one is.',
];

function sampleCurve(pointCount: number, getPoint: (angle: number) => number[]) {
  return Array.from({ length: pointCount + 1 }, (_, index) =>
    getPoint((2 * Math.PI * index) / pointCount),
  );
}

/** "y = sin x" above its graph, in fractions of the page. */
const NOTEBOOK_STROKES = [
  '0.2,0.085 0.207,0.102 0.222,0.104 0.232,0.085 0.225,0.12 0.203,0.128',
  '0.26,0.091 0.29,0.09',
  '0.26,0.101 0.29,0.1',
  '0.35,0.085 0.33,0.089 0.35,0.1 0.326,0.106',
  '0.37,0.086 0.368,0.106',
  '0.371,0.075 0.372,0.077',
  '0.39,0.085 0.388,0.106 0.398,0.088 0.412,0.087 0.415,0.106',
  '0.45,0.085 0.476,0.106',
  '0.478,0.085 0.448,0.106',
  '0.2,0.17 0.201,0.27 0.199,0.38',
  '0.17,0.275 0.5,0.277 0.86,0.274',
  sampleCurve(30, (angle) => [0.2 + angle / 10, 0.275 - 0.08 * Math.sin(angle)]),
];

async function createCoursePdf() {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  for (const [pageIndex, title] of CHAPTER_TITLES.entries()) {
    const page = pdf.addPage([612, 792]);
    page.drawText(`${pageIndex + 1}  ${title}`, { x: 72, y: 690, size: 40, font });
    page.drawText(BODY_LINES.join('\n'), { x: 72, y: 630, size: 22, lineHeight: 34, font });
    for (let barIndex = 0; barIndex < 6; barIndex++) {
      page.drawRectangle({
        x: 80 + 76 * barIndex,
        y: 120,
        width: 52,
        height: 280 / (1 + Math.abs(barIndex - pageIndex)),
        color: rgb(0.36, 0.55, 0.72),
      });
    }
  }
  return pdf.save();
}

async function captureScreen(page: Page) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(CAPTURE_DELAY_MS);
  return page.screenshot();
}

/** Writes `screenshots`, which have one height, side by side. */
async function writeFigure(name: string, screenshots: Buffer[]) {
  const images = await Promise.all(screenshots.map((screenshot) => loadImage(screenshot)));
  const widthPx = images.reduce((sum, { width }) => sum + width + GAP_PX, GAP_PX);
  const canvas = createCanvas(widthPx, images[0].height + 2 * GAP_PX);
  const context = canvas.getContext('2d');
  context.fillStyle = '#14523c';
  context.fillRect(0, 0, canvas.width, canvas.height);
  let leftPx = GAP_PX;
  for (const image of images) {
    context.drawImage(image, leftPx, GAP_PX);
    leftPx += image.width + GAP_PX;
  }
  await writeFile(`${OUTPUT_DIRECTORY}/${name}.png`, await canvas.encode('png'));
}

test.use({ viewport: PHONE_SIZE });

test('writes the documentation images', async ({ page }) => {
  await page.goto('/');
  await createFolder(page, 'Physics');
  await importPdf(page, PDF_NAME, await createCoursePdf());

  await setDeviceSize(page, TABLET_SIZE);
  await createNotebook(page);
  await page.getByRole('button', { name: /^Rename / }).click();
  await submitDialogText(page, 'Lecture 4');
  await getButton(page, 'Record').click();
  await expect(getButton(page, 'Stop recording')).toBeVisible();
  for (const stroke of NOTEBOOK_STROKES) await dragOnPage(page, stroke);
  await getButton(page, 'Highlighter pen').click();
  await dragOnPage(page, '0.19,0.097 0.49,0.096');
  const notebook = await captureScreen(page);
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Back').click();

  await setDeviceSize(page, PHONE_SIZE);
  await openLibraryItem(page, PDF_NAME);
  await getButton(page, 'Mark text').click();
  await dragOnPage(page, '0.165,0.24 0.78,0.24');
  await getButton(page, 'Pen').click();
  await dragOnPage(
    page,
    sampleCurve(14, (angle) => [0.175 + 0.09 * Math.cos(angle), 0.51 + 0.05 * Math.sin(angle)]),
  );
  await getButton(page, 'Read').click();
  const reader = await captureScreen(page);
  await getButton(page, 'Insert').click();
  const insertMenu = await captureScreen(page);
  await page.keyboard.press('Escape');
  await pressAction(page, 'Share');
  const shareSheet = await captureScreen(page);
  await page.keyboard.press('Escape');
  await showOrganiser(page);
  await page.getByTestId('page-thumbnail-1').click();
  const organiser = await captureScreen(page);

  await page.goto('/');
  await expect(page.getByTestId('library-item')).toHaveCount(3);
  const library = await captureScreen(page);

  await writeFigure('screenshots', [notebook, reader, library]);
  await writeFigure('library', [library]);
  await writeFigure('notebook', [notebook]);
  await writeFigure('marks', [reader, insertMenu]);
  await writeFigure('organiser', [organiser]);
  await writeFigure('share', [shareSheet]);
});
